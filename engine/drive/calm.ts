import { HARD_ACCEL, SMOOTH_ACCEL } from '@/constants/drive';
import type { Weather } from '@/constants/sounds';
import { clamp } from '@/utils/numbers';

const PER_SMOOTH_SECOND = 0.5;
const PER_HARD_SECOND = -1;
const PER_HARSH_EVENT = -12;

/** Many small steps must add up to the same whole number as a few large ones. */
const ROUNDING_SLACK = 1e-6;

/** The calm at which each weather is played to someone who asks to hear it. */
export const TYPICAL_CALM: Record<Weather, number> = { clear: 100, breezy: 62, rain: 37, storm: 5 };

export function nextCalm(calm: number, accel: number, seconds: number, harshEvents: number): number {
  const perSecond =
    Math.abs(accel) < SMOOTH_ACCEL ? PER_SMOOTH_SECOND : accel > HARD_ACCEL ? PER_HARD_SECOND : 0;
  return clamp(calm + perSecond * seconds + PER_HARSH_EVENT * harshEvents, 0, 100);
}

export const shownCalm = (calm: number) => Math.floor(calm + ROUNDING_SLACK);

export function weatherOf(calm: number): Weather {
  const shown = shownCalm(calm);
  if (shown >= 75) return 'clear';
  if (shown >= 50) return 'breezy';
  return shown >= 25 ? 'rain' : 'storm';
}
