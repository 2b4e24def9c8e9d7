const RESTING_GAIN = 0.6;
const FULL_SWELL_MPS = 30;

/** The master gain for a speed. With no speed it rests, as for a standing car. */
export function swellTarget(speedMps: number | null): number {
  return RESTING_GAIN + (1 - RESTING_GAIN) * Math.min((speedMps ?? 0) / FULL_SWELL_MPS, 1);
}
