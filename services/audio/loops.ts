import loops from '@/assets/sounds/loops.json';
import type { SoundId } from '@/constants/sounds';

export type Loop = {
  /** Where the loop begins in its file. The margin either side absorbs a decoder's MP3 padding. */
  startS: number;
  loopS: number;
  /** Quiet moments between phrases, in seconds from `startS`. An unbroken sound has none. */
  rests: number[];
};

export const LOOPS: Record<SoundId, Loop> = loops;
