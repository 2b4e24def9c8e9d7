import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { format, resolveConfig } from 'prettier';

import { SOUND_IDS, type SoundId } from '@/constants/sounds';

import { makeSound, type LoopEntry } from './make-sound';

function toSoundId(name: string): SoundId {
  const id = SOUND_IDS.find((known) => known === name);
  if (!id) throw new Error(`There is no sound "${name}". Choose from: ${SOUND_IDS.join(', ')}.`);
  return id;
}

/** Replaces one sound's entry in loops.json and keeps the others. */
async function saveEntry(folder: string, id: SoundId, entry: LoopEntry) {
  const filepath = join(folder, 'loops.json');
  const saved: Partial<Record<SoundId, LoopEntry>> = existsSync(filepath)
    ? JSON.parse(readFileSync(filepath, 'utf8'))
    : {};
  const entries = Object.fromEntries(SOUND_IDS.map((other) => [other, other === id ? entry : saved[other]]));
  writeFileSync(
    filepath,
    await format(JSON.stringify(entries), { ...(await resolveConfig(filepath)), filepath }),
  );
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string', default: 'assets/sounds' }, wav: { type: 'boolean', default: false } },
  });
  const ids = positionals.length > 0 ? positionals.map(toSoundId) : SOUND_IDS;
  const folder = resolve(values.out);
  mkdirSync(folder, { recursive: true });
  for (const id of ids) {
    const { entry, lufs, truePeakDb, seamErrorDb } = makeSound(id, folder, values.wav);
    await saveEntry(folder, id, entry);
    console.log(
      `${id.padEnd(15)}${entry.loopS.toFixed(1)} s, ${lufs.toFixed(1)} LUFS, ${truePeakDb.toFixed(1)} dBTP,`,
      `seam error ${seamErrorDb.toFixed(0)} dB, ${entry.rests.length} rests`,
    );
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
