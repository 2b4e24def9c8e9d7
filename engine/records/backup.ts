import { z } from 'zod';

import { FORMAT_VERSION } from '@/constants/storage';
import type { Trip } from '@/engine/drive/types';
import type { Mix } from '@/engine/mix/types';
import type { Settings } from '@/engine/settings';

import { parseJson, salvageMixes, salvageSettings, salvageTrips, type Salvaged } from './salvage';

const SIGNATURE = 'stillroad';

export type Backup = { settings: Settings; mixes: Mix[]; trips: Trip[] };
type BackupProblem = 'notBackup' | 'cutOff' | 'tooNew';

const envelope = z.object({ app: z.literal(SIGNATURE), format: z.int().positive() });
const contents = z.object({
  settings: z.unknown().default({}),
  mixes: z.array(z.unknown()),
  trips: z.array(z.unknown()),
});

export const writeBackup = (backup: Backup) =>
  JSON.stringify({ app: SIGNATURE, format: FORMAT_VERSION, ...backup });

/** `settings` stand in for any that the file lacks. */
export function readBackup(text: string, settings: Settings): Salvaged<Backup> | BackupProblem {
  // Trimming also drops the byte order mark that some editors add.
  const data = parseJson(text.trim());
  if (data === undefined) return text.includes(`"${SIGNATURE}"`) ? 'cutOff' : 'notBackup';

  const format = envelope.safeParse(data).data?.format;
  if (format === undefined) return 'notBackup';
  if (format > FORMAT_VERSION) return 'tooNew';

  const file = contents.safeParse(data).data;
  if (!file) return 'cutOff';

  const restored = salvageSettings(file.settings, settings);
  const mixes = salvageMixes(file.mixes);
  const trips = salvageTrips(file.trips);
  return {
    value: { settings: restored.value, mixes: mixes.value, trips: trips.value },
    damaged: restored.damaged + mixes.damaged + trips.damaged,
  };
}
