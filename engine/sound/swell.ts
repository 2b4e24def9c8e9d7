import { RESTING_SWELL } from '@/constants/sounds';

const FULL_SWELL_MPS = 30;

/** The master gain for a speed. With no speed it rests, as for a standing car. */
export function swellTarget(speedMps: number | null): number {
  return RESTING_SWELL + (1 - RESTING_SWELL) * Math.min((speedMps ?? 0) / FULL_SWELL_MPS, 1);
}
