import { SAMPLE_RATE } from '@/constants/sounds';

import { equalise } from './colour';
import { ease, surge } from './curves';
import { convolve } from './fourier';
import type { Loop } from './loop';
import { addAt, fromDb, mix, sample, TAU, total, type Signal } from './signal';

export type Space = {
  /** Seconds for the scattered sound to fall by 60 dB. */
  decayS: number;
  /** What is left of the treble by then, since air and leaves absorb it first. */
  dullHz: number;
  /** Delays of the blurred echoes from tree lines, cliffs and hills. */
  echoesS: readonly number[];
  /** How strongly the ground and the nearest rocks or trunks reflect, which colours the direct sound. */
  hardness: number;
};

export const BANK: Space = { decayS: 0.4, dullHz: 3000, echoesS: [], hardness: 0.13 };
export const MEADOW: Space = { decayS: 0.8, dullHz: 3000, echoesS: [0.09], hardness: 0.08 };
export const WOOD: Space = { decayS: 1.7, dullHz: 2200, echoesS: [0.07, 0.16], hardness: 0.25 };
export const BEACH: Space = { decayS: 1, dullHz: 1200, echoesS: [], hardness: 0.09 };
export const CLIFFS: Space = { decayS: 1.4, dullHz: 1200, echoesS: [0.13, 0.29], hardness: 0.33 };
export const LAKE: Space = { decayS: 2.4, dullHz: 700, echoesS: [0.21, 0.47], hardness: 0.2 };
export const VALLEY: Space = { decayS: 4.5, dullHz: 150, echoesS: [0.37, 0.83, 1.45], hardness: 0.2 };

const BRIGHT_HZ = 12_000;
const BUILD_UP_S = 0.012;
const REFLECTIONS_S = [0.0057, 0.0023, 0.0101];

/** Rough ground mirrors only long waves, and scatters the rest. */
const MIRRORED = { 400: 0, 1200: -9, 3000: -24 };

function scatteredResponse(loop: Loop, { decayS, dullHz, echoesS }: Space): Signal {
  const random = loop.nextRandom();
  let dulled = 0;
  return sample(decayS, (t) => {
    const cutoffHz = BRIGHT_HZ * (dullHz / BRIGHT_HZ) ** Math.sqrt(t / decayS);
    dulled += (1 - Math.exp((-TAU * cutoffHz) / SAMPLE_RATE)) * (random.normal() - dulled);
    const echoes = total(echoesS.map((delayS) => surge(t - delayS, delayS / 20, delayS / 10)));
    return dulled * ease(t / BUILD_UP_S) * (1 + 1.5 * echoes) * fromDb(-60 * (t / decayS) ** 0.7);
  });
}

/** Sets a loop outdoors. The further off its source, the higher `scatteredDb` against the direct sound. */
export function outdoors(loop: Loop, space: Space, scatteredDb: number, direct: Signal): Signal {
  const early = direct.slice();
  const mirrored = equalise(direct, MIRRORED);
  REFLECTIONS_S.forEach((delayS, i) => addAt(early, mirrored, delayS, space.hardness / (i + 1)));
  return mix([0, early], [scatteredDb, convolve(direct, scatteredResponse(loop, space))]);
}
