import { randomExponential, randomInt, randomLcg, randomNormal } from 'd3-random';

import { fromDb } from './signal';

export type Range = readonly [low: number, high: number];
export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  const unit = randomLcg(seed);
  const normal = randomNormal.source(unit)();
  const between = (low: number, high: number) => low + (high - low) * unit();
  const count = (low: number, high: number) => randomInt.source(unit)(low, high + 1)();
  return {
    unit,
    normal,
    between,
    /** A whole number, both ends included. */
    count,
    exponential: randomExponential.source(unit)(1),
    /** Every octave of the range is equally likely. */
    logBetween: (low: number, high: number) => low * (high / low) ** unit(),
    /** A factor within `share` of 1. */
    vary: (share: number) => between(1 - share, 1 + share),
    /** A gain that is normal in decibels, with no outlier loud enough to startle. */
    gain: (spreadDb: number) => fromDb(spreadDb * Math.min(normal(), 2.5)),
    chance: (probability: number) => unit() < probability,
    pick: <T>(items: readonly T[]) => items[count(0, items.length - 1)]!,
  };
}
