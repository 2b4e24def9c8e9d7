import {
  HARD_ACCEL,
  HARSH_ACCEL,
  HARSH_BRAKE,
  JOLT,
  RESTING_CALM,
  SENSITIVITY_SCALE,
  SMOOTH_ACCEL,
  type Sensitivity,
} from '@/constants/drive';

import { nextCalm } from './calm';
import { NO_MANOEUVRES, noteOverLimit, type Manoeuvres } from './manoeuvres';
import type { Reading } from './motion';
import { isMoving } from './samples';

/** How the car has been driven so far. */
export type Conduct = {
  calm: number;
  brakes: Manoeuvres;
  accels: Manoeuvres;
  jerks: Manoeuvres;
  hardAccelMs: number;
  streakMs: number;
  smoothMinutes: number;
  ratedMs: number;
  /** Time stood since the last movement. It is rated only if the car moves again. */
  stoodMs: number;
};

export const FRESH_CONDUCT: Conduct = {
  calm: RESTING_CALM,
  brakes: NO_MANOEUVRES,
  accels: NO_MANOEUVRES,
  jerks: NO_MANOEUVRES,
  hardAccelMs: 0,
  streakMs: 0,
  smoothMinutes: 0,
  ratedMs: 0,
  stoodMs: 0,
};

export const wholeMinutes = (ms: number) => Math.floor(ms / 60_000);

/** Takes in one reading, which stands for the `spanMs` since the one before. */
export function judge(conduct: Conduct, reading: Reading, spanMs: number, sensitivity: Sensitivity): Conduct {
  const { accel, jerk = 0 } = reading;
  if (accel === undefined) return conduct;

  const noteIf = (over: boolean, manoeuvres: Manoeuvres) =>
    over ? noteOverLimit(manoeuvres, reading) : manoeuvres;
  const scale = SENSITIVITY_SCALE[sensitivity];
  const brakes = noteIf(accel < HARSH_BRAKE * scale, conduct.brakes);
  const accels = noteIf(accel > HARSH_ACCEL * scale, conduct.accels);
  const newHarshEvents = brakes.count - conduct.brakes.count + accels.count - conduct.accels.count;

  return {
    calm: nextCalm(conduct.calm, accel, spanMs / 1000, newHarshEvents),
    brakes,
    accels,
    jerks: noteIf(Math.abs(jerk) > JOLT, conduct.jerks),
    hardAccelMs: conduct.hardAccelMs + (accel > HARD_ACCEL ? spanMs : 0),
    ...nextStreak(conduct, accel, isMoving(reading) ? spanMs : 0),
    ...nextRatedTime(conduct, isMoving(reading), spanMs),
  };
}

function nextStreak({ streakMs, smoothMinutes }: Conduct, accel: number, movingMs: number) {
  if (Math.abs(accel) >= SMOOTH_ACCEL) return { streakMs: 0, smoothMinutes };
  const longer = streakMs + movingMs;
  return { streakMs: longer, smoothMinutes: smoothMinutes + wholeMinutes(longer) - wholeMinutes(streakMs) };
}

function nextRatedTime({ ratedMs, stoodMs }: Conduct, moving: boolean, spanMs: number) {
  if (moving) return { ratedMs: ratedMs + stoodMs + spanMs, stoodMs: 0 };
  return { ratedMs, stoodMs: ratedMs > 0 ? stoodMs + spanMs : 0 };
}
