import { MOVING_SPEED } from '@/constants/drive';

import type { SpeedSample } from './types';

const WORST_ACCURACY_M = 25;

export function isUsable({ t, speedMps, accuracyM }: SpeedSample): boolean {
  const accurate = accuracyM === null || (accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M);
  return Number.isFinite(t) && Number.isFinite(speedMps) && speedMps >= 0 && accurate;
}

export const isPhoneFix = (sample: SpeedSample) => sample.accuracyM !== null;

export const isMoving = (sample: SpeedSample) => sample.speedMps >= MOVING_SPEED;

/** Moments stay in milliseconds, where they compare exactly. Spans are in seconds. */
export const secondsBetween = (fromMs: number, toMs: number) => (toMs - fromMs) / 1000;
