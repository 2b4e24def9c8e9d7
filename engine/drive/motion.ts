import { isPhoneFix, secondsBetween } from './samples';
import type { SpeedSample } from './types';

const REFERENCE_AGE_MS = 1000;
const YOUNGEST_REFERENCE_MS = 600;
const GLITCH_ACCEL = 8;
const UNKNOWN_SPEED_ACCEL = 3;
const JITTER_JERK = 0.1;
const CATCH_UP_RATIO = 4;

/** A kept sample, with what was measured against its reference: the kept sample about a second before it. */
export type Reading = SpeedSample & {
  reference?: SpeedSample;
  /** The acceleration and jerk that the rules act on, with phone jitter taken out. */
  accel?: number;
  jerk?: number;
  plainAccel?: number;
  plainJerk?: number;
  /** The acceleration since the reference's reference. */
  wideAccel?: number;
};

type Motion = {
  reading: Reading;
  /** The readings that may yet serve as a reference, oldest first. */
  recent: Reading[];
};

/** Measures a sample against the readings before it. Gives null for a glitch. */
export function measure(recent: Reading[], sample: SpeedSample): Motion | null {
  const reference = findReference(recent, sample);
  if (!reference) return { reading: sample, recent: [...recent, sample] };
  if (isGlitch(reference, sample)) return null;

  const reading = withoutJitter(reference, plainReading(reference, sample));
  return { reading, recent: [...recent.slice(recent.indexOf(reference)), reading] };
}

function findReference(recent: Reading[], sample: SpeedSample): Reading | undefined {
  const miss = (reading: Reading) => Math.abs(sample.t - reading.t - REFERENCE_AGE_MS);
  return recent
    .filter((reading) => sample.t - reading.t >= YOUNGEST_REFERENCE_MS)
    .reduce<Reading | undefined>((best, next) => (best && miss(best) <= miss(next) ? best : next), undefined);
}

const accelBetween = (from: SpeedSample, to: SpeedSample) =>
  (to.speedMps - from.speedMps) / secondsBetween(from.t, to.t);

function isGlitch(reference: Reading, sample: SpeedSample): boolean {
  // Android reports an unknown speed as exactly 0.
  const maybeUnknown = isPhoneFix(sample) && (sample.speedMps === 0 || reference.speedMps === 0);
  return Math.abs(accelBetween(reference, sample)) > (maybeUnknown ? UNKNOWN_SPEED_ACCEL : GLITCH_ACCEL);
}

const changePerSecond = (from: number | undefined, to: number | undefined, seconds: number) =>
  from === undefined || to === undefined ? undefined : (to - from) / seconds;

function plainReading(reference: Reading, sample: SpeedSample): Reading {
  const accel = accelBetween(reference, sample);
  const jerk = changePerSecond(reference.plainAccel, accel, secondsBetween(reference.t, sample.t));
  return {
    ...sample,
    // A bare copy, so that a reading does not keep the whole drive behind it alive.
    reference: { t: reference.t, speedMps: reference.speedMps, accuracyM: reference.accuracyM },
    accel,
    jerk,
    plainAccel: accel,
    plainJerk: jerk,
    wideAccel: reference.reference && accelBetween(reference.reference, sample),
  };
}

/** A phone's speed stalls for a second and then catches up. Measured over two seconds, the stall cancels out. */
function withoutJitter(reference: Reading, reading: Reading): Reading {
  const { plainJerk: jerkBefore = 0 } = reference;
  if (!isPhoneFix(reading) || Math.abs(jerkBefore) <= JITTER_JERK) return reading;

  const { plainAccel = 0, plainJerk = 0, wideAccel = 0 } = reading;
  const catchesUp =
    plainJerk * jerkBefore < 0 && Math.abs(plainJerk) <= CATCH_UP_RATIO * Math.abs(jerkBefore);
  return {
    ...reading,
    accel: catchesUp && Math.abs(wideAccel) < Math.abs(plainAccel) ? wideAccel : plainAccel,
    jerk: changePerSecond(reference.wideAccel, wideAccel, secondsBetween(reference.t, reading.t)),
  };
}
