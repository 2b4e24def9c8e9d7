import { SAMPLE_RATE } from '@/constants/sounds';

import { ease, surge } from './curves';
import { convolve } from './fourier';
import type { Loop } from './loop';
import { fromDb, mix, sample, TAU, total, type Signal } from './signal';

export type Space = {
  /** Seconds for the scattered sound to fall by 60 dB. */
  decayS: number;
  /** What is left of the treble by then, since air and leaves absorb it first. */
  dullHz: number;
  /** Delays of the blurred echoes from tree lines, cliffs and hills. */
  echoesS: readonly number[];
};

export const BANK: Space = { decayS: 0.35, dullHz: 3000, echoesS: [] };
export const MEADOW: Space = { decayS: 0.7, dullHz: 3000, echoesS: [0.09] };
export const WOOD: Space = { decayS: 1.4, dullHz: 2200, echoesS: [0.07, 0.16] };
export const SHORE: Space = { decayS: 1.3, dullHz: 1200, echoesS: [0.13, 0.29] };
export const LAKE: Space = { decayS: 2.2, dullHz: 700, echoesS: [0.21, 0.47] };
export const VALLEY: Space = { decayS: 4, dullHz: 120, echoesS: [0.37, 0.83, 1.45] };

const BRIGHT_HZ = 12_000;
const BUILD_UP_S = 0.02;

function scatteredResponse(loop: Loop, { decayS, dullHz, echoesS }: Space): Signal {
  const random = loop.nextRandom();
  let dulled = 0;
  return sample(decayS, (t) => {
    const cutoffHz = BRIGHT_HZ * (dullHz / BRIGHT_HZ) ** Math.sqrt(t / decayS);
    dulled += (1 - Math.exp((-TAU * cutoffHz) / SAMPLE_RATE)) * (random.normal() - dulled);
    const echoes = total(echoesS.map((delayS) => surge(t - delayS, delayS / 20, delayS / 10)));
    return dulled * ease(t / BUILD_UP_S) * (1 + 1.5 * echoes) * fromDb((-60 * t) / decayS);
  });
}

/** Sets a loop outdoors. The further off its source, the higher `scatteredDb` against the direct sound. */
export const outdoors = (loop: Loop, space: Space, scatteredDb: number, direct: Signal): Signal =>
  mix([0, direct], [scatteredDb, convolve(direct, scatteredResponse(loop, space))]);
