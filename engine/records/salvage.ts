import { z } from 'zod';

import type { Settings } from '@/engine/settings';

import { mixSchema, settingSchemas, tripSchema } from './schemas';

/** What was valid in some data, and how many of its parts were not. One bad record costs only itself. */
export type Salvaged<T> = { value: T; damaged: number };

/** Undefined when the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function salvageList<T>(schema: z.ZodType<T>, data: unknown): Salvaged<T[]> {
  if (!Array.isArray(data)) return { value: [], damaged: 1 };
  const value = data.flatMap((record) => schema.safeParse(record).data ?? []);
  return { value, damaged: data.length - value.length };
}

export const salvageMixes = (data: unknown) => salvageList(mixSchema, data);

export const salvageTrips = (data: unknown) => salvageList(tripSchema, data);

/** Lays each valid setting over the defaults. */
export function salvageSettings(data: unknown, defaults: Settings): Salvaged<Settings> {
  const stored = z.record(z.string(), z.unknown()).safeParse(data).data;
  if (!stored) return { value: defaults, damaged: 1 };

  const present = Object.entries(settingSchemas).filter(([name]) => name in stored);
  const valid = present.filter(([name, schema]) => schema.safeParse(stored[name]).success);
  return {
    value: { ...defaults, ...Object.fromEntries(valid.map(([name]) => [name, stored[name]])) },
    damaged: present.length - valid.length,
  };
}
