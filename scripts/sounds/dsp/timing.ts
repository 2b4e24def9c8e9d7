import type { Curve } from './curves';
import type { Loop } from './loop';
import type { Random } from './random';
import { addAt, silence, times, total, type Signal } from './signal';

const STEP_S = 0.001;

export type Shower = {
  /** Events a second where `density` is 1. */
  rate: number;
  density?: Curve;
  /** How much the events differ in level, as they do in size and distance. */
  spreadDb: number;
};

/** Scatters events over the loop as a Poisson process. */
export function scatter(loop: Loop, shower: Shower, makeEvent: (random: Random) => Signal): Signal {
  const random = loop.nextRandom();
  const sum = silence(loop.seconds);
  let wait = random.exponential();
  for (let t = 0; t < loop.seconds; t += STEP_S) {
    wait -= shower.rate * (shower.density?.(t) ?? 1) * STEP_S;
    for (; wait < 0; wait += random.exponential()) {
      addAt(sum, makeEvent(random), t + random.between(0, STEP_S), random.gain(shower.spreadDb));
    }
  }
  return sum;
}

export type Slot = { startS: number; seconds: number };

/** Divides the loop into `count` slots whose lengths differ from the mean by up to `unevenness`. */
export function slots(loop: Loop, count: number, unevenness: number): Slot[] {
  const random = loop.nextRandom();
  const shares = times(count, () => random.vary(unevenness));
  const unitS = loop.seconds / total(shares);
  return shares.map((share, i) => ({ startS: total(shares.slice(0, i)) * unitS, seconds: share * unitS }));
}
