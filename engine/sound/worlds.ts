import type { SoundId, World } from '@/constants/sounds';

/** A layer's level in dB at each listed calm, from high calm to low. It is level beyond both ends. */
export type Curve = [calm: number, db: number][];

/** A layer this low is silent. */
export const OFF = -40;

/**
 * Every world is a relay: at each calm, some prominent layer is on a stretch that moves about
 * 0.45 dB a point, so that one harsh brake is heard wherever it happens.
 */
// prettier-ignore
export const WORLD_CURVES: Record<World, Partial<Record<SoundId, Curve>>> = {
  forest: {
    birds:          [[100, 3], [84, -4], [62, -4], [40, -14], [20, OFF]],
    streams:        [[100, -2], [84, 1], [70, 0], [32, -1], [8, -12]],
    rain:           [[84, -14], [48, 1.5], [0, 1.5]],
    wind:           [[100, -18], [96, -13], [72, -2.5], [20, -3.5], [0, 5]],
    thunder:        [[62, OFF], [54, -12], [20, 2.5]],
  },
  ocean: {
    seagulls:       [[100, -1], [86, -7.5], [65, -8], [45, -17], [30, OFF]],
    gentle_waves:   [[100, 2], [62, 0], [34, -12.5], [10, OFF]],
    sea_breeze:     [[100, -10], [72, 0], [50, -6], [20, -12]],
    ocean:          [[96, OFF], [86, -14], [50, 1.5], [0, -1]],
    wind:           [[80, OFF], [60, -14], [32, -11], [0, 3]],
    crashing_waves: [[62, OFF], [52, -11], [20, 3]],
  },
  mountain: {
    crickets:       [[100, -2], [86, -8.5], [68, -10], [40, OFF]],
    windchimes:     [[100, -2], [76, -1], [44, -15], [15, OFF]],
    waterfall:      [[100, 0], [60, -1], [34, -12], [0, -14]],
    wind:           [[100, -15], [64, 1], [24, -3], [0, 3]],
    ice_creak:      [[72, OFF], [60, -14], [40, -5], [0, -3]],
    blizzard:       [[60, OFF], [46, -11], [10, 5]],
  },
};
