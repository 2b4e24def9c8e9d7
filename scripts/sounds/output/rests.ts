import { duration, fromDb, readLoop, rms, times, wrap, type Signal } from '../dsp/signal';

const STEPS_PER_S = 20;
const WINDOW_S = 0.5;
const REST_DB = -18;
const SHORTEST_PHRASE_S = 3;

/** The level round each moment of a loop, quietest first. */
function quietestMoments(loop: Signal) {
  return times(Math.floor(duration(loop) * STEPS_PER_S), (step) => {
    const atS = step / STEPS_PER_S;
    return { atS, level: rms(readLoop(loop, atS - WINDOW_S / 2, WINDOW_S)) };
  }).sort((a, b) => a.level - b.level);
}

/** The same loop, turned so that its seam lies at its quietest moment. */
export const startQuietly = (loop: Signal): Signal =>
  readLoop(loop, quietestMoments(loop)[0]!.atS, duration(loop));

/** The quietest moment of each pause between phrases, in ascending seconds. */
export function findRests(loop: Signal): number[] {
  const threshold = rms(loop) * fromDb(REST_DB);
  const apartS = (a: number, b: number) => Math.min(wrap(a - b, duration(loop)), wrap(b - a, duration(loop)));
  const rests: number[] = [];
  for (const { atS, level } of quietestMoments(loop)) {
    if (level < threshold && rests.every((restS) => apartS(restS, atS) >= SHORTEST_PHRASE_S)) rests.push(atS);
  }
  return rests.sort((a, b) => a - b);
}
