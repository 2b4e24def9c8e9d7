import { createHash } from 'node:crypto';

import { createRandom, type Random } from './random';

/** The span of time that a sound fills. Everything made for it repeats exactly after `seconds`. */
export type Loop = {
  seconds: number;
  /** The next independent random stream, so that tuning one layer does not reshuffle the others. */
  nextRandom: () => Random;
};

export function createLoop(seed: string, seconds: number): Loop {
  let streams = 0;
  const nextSeed = () => createHash('sha256').update(`${seed}/${streams++}`).digest().readUInt32BE();
  return { seconds, nextRandom: () => createRandom(nextSeed()) };
}
