import type { SoundId, World } from '@/constants/sounds';

/** A layer's level in dB at each listed calm, from high calm to low. It is level beyond both ends. */
export type Curve = [calm: number, db: number][];

/** A layer this low is silent. */
export const OFF = -40;

/**
 * Every world is a relay: at each calm, some prominent layer is on a stretch that moves about
 * 0.4 dB a point, so that one harsh brake is heard wherever it happens.
 */
// prettier-ignore
export const WORLD_CURVES: Record<World, Partial<Record<SoundId, Curve>>> = {
  forest: {
    birds:          [[100, 3.7], [86, -2], [60, -2.5], [38, -11.5], [20, OFF]],
    streams:        [[100, -1], [86, 1.3], [32, -1], [8, -11]],
    rain:           [[82, -13], [48, 0.7]],
    wind:           [[100, -14], [96, -11], [68, -0.3], [20, -5], [0, 3]],
    thunder:        [[62, OFF], [54, -12], [20, 1.5]],
  },
  ocean: {
    seagulls:       [[100, 0], [86, -6], [65, -7], [45, -16], [30, OFF]],
    gentle_waves:   [[100, 2.2], [86, 2], [62, 0.5], [34, -11], [10, OFF]],
    sea_breeze:     [[100, -10], [72, 1.2], [50, -4], [20, -12]],
    ocean:          [[96, OFF], [86, -12.5], [50, 2], [0, -1.5]],
    wind:           [[100, -22], [60, -14], [32, -9.5], [0, 3]],
    crashing_waves: [[62, OFF], [52, -10], [20, 2.8]],
  },
  mountain: {
    crickets:       [[100, -1.5], [86, -7.5], [66, -9], [40, OFF]],
    windchimes:     [[100, -1.5], [78, -0.5], [44, -14.5], [15, OFF]],
    waterfall:      [[80, 1], [30, -1.5], [0, -14]],
    wind:           [[100, -12.5], [66, 1.2], [40, 0], [20, -5], [0, 3]],
    ice_creak:      [[72, OFF], [62, -12.5], [40, -3.5], [0, -4.5]],
    blizzard:       [[62, OFF], [52, -9.4], [20, 3.5]],
  },
};
