import loops from '@/assets/sounds/loops.json';
import type { SoundId } from '@/constants/sounds';

export type Loop = {
  /** Where the loop begins in its file. The margin either side absorbs a decoder's MP3 padding. */
  startS: number;
  loopS: number;
  /** Quiet moments between phrases, in seconds from `startS`. An unbroken sound has none. */
  rests: number[];
  /** Moments at which the sound is heard at once, so that a tap never starts it in a lull. */
  openings: number[];
};

export const LOOPS: Record<SoundId, Loop> = loops;
