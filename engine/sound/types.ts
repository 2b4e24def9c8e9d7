import type { SoundId } from '@/constants/sounds';

/** Linear gain for each sound in use. A sound at 0 is silent now but kept ready. */
export type LayerGains = Partial<Record<SoundId, number>>;

/** What the driving does to a soundscape. */
export type Conditions = {
  /** 0 to 100, fractional. */
  calm: number;
  /** The latest acceleration in m/s², or 0 when there is none. */
  accel: number;
};
