import { z } from 'zod';

import { SENSITIVITIES } from '@/constants/drive';
import { LANGUAGES } from '@/constants/languages';
import { SOUND_IDS } from '@/constants/sounds';
import { UNITS } from '@/constants/units';
import type { CalmPoint, Trip } from '@/engine/drive/types';
import { nameProblem } from '@/engine/mix/names';
import type { Mix } from '@/engine/mix/types';
import type { Settings } from '@/engine/settings';

/** About five days without a stop. Together these keep one trip under the 2 MB that Android can read back. */
const MAX_CALM_POINTS = 45_000;
const MAX_EVENTS = 10_000;

const id = z.string().min(1).max(100);
const percent = z.int().min(0).max(100);
const count = z.int().nonnegative();
const amount = z.number().nonnegative();
/** Always in UTC with milliseconds, so that moments sort as text. */
const moment = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());

const isCalmPoint = (point: CalmPoint | null) =>
  point !== null &&
  Number.isInteger(point.t) &&
  point.t >= 0 &&
  Number.isInteger(point.calm) &&
  point.calm >= 0 &&
  point.calm <= 100;

/** Checked where it lies: these points are nearly all of what is stored, and a schema for each would copy them. */
const calmSeries = z.custom<CalmPoint[]>(
  (points) => Array.isArray(points) && points.length <= MAX_CALM_POINTS && points.every(isCalmPoint),
);

export const mixSchema: z.ZodType<Mix> = z.object({
  id,
  name: z
    .string()
    .trim()
    .refine((name) => nameProblem(name) === null),
  layers: z
    .array(z.object({ soundId: z.enum(SOUND_IDS), enabled: z.boolean(), volume: percent }))
    .max(SOUND_IDS.length),
  coachEnabled: z.boolean(),
  createdAt: moment,
  updatedAt: moment,
});

export const tripSchema: z.ZodType<Trip> = z
  .object({
    id,
    status: z.enum(['recording', 'completed', 'discarded']),
    startedAt: moment,
    endedAt: moment,
    source: z.enum(['phone_gps', 'car_speed']),
    soundscapeRef: id,
    distanceM: amount,
    durationS: count,
    overall: percent,
    smoothness: percent,
    eco: percent,
    anticipation: percent,
    comfort: percent,
    focus: percent,
    harshBrakes: count,
    harshAccels: count,
    ratedS: amount,
    hardAccelS: amount,
    jerks: count,
    unlocks: count,
    smoothMinutes: count,
    unmeasuredS: amount,
    events: z
      .array(z.object({ kind: z.enum(['brake', 'accel']), t: count, fromMps: amount, toMps: amount }))
      .max(MAX_EVENTS),
    calmSeries,
  })
  // A frozen trip is one that the store need not walk through to freeze.
  .readonly();

export const settingSchemas: { [Name in keyof Settings]: z.ZodType<Settings[Name]> } = {
  unit: z.enum(UNITS),
  coachVolume: percent,
  sensitivity: z.enum(SENSITIVITIES),
  lastSoundscapeRef: id.nullable(),
  language: z.enum(LANGUAGES),
  backgroundAnswer: z.enum(['continue', 'notNow']).nullable(),
  reloadedFor: z.enum(['ltr', 'rtl']).nullable(),
};
