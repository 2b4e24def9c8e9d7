import { MOVING_SPEED } from '@/constants/drive';

import type { SpeedSample, Trip } from './types';

const WORST_ACCURACY_M = 25;
/** Faster than any road car. With no earlier sample to expose it as a glitch, it would count as distance. */
const IMPOSSIBLE_SPEED = 150;

export function isUsable({ t, speedMps, accuracyM }: SpeedSample): boolean {
  const accurate = accuracyM === null || (accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M);
  return Number.isFinite(t) && speedMps >= 0 && speedMps < IMPOSSIBLE_SPEED && accurate;
}

export const isPhoneFix = (sample: SpeedSample) => sample.accuracyM !== null;

export const sourceOf = (sample: SpeedSample): Trip['source'] =>
  isPhoneFix(sample) ? 'phone_gps' : 'car_speed';

export const isMoving = (sample: SpeedSample) => sample.speedMps >= MOVING_SPEED;

/** Moments stay in milliseconds, where they compare exactly. Spans are in seconds. */
export const secondsBetween = (fromMs: number, toMs: number) => (toMs - fromMs) / 1000;
