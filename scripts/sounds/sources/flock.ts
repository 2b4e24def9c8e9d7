import { equalise, type Colour } from '../dsp/colour';
import type { Loop } from '../dsp/loop';
import type { Random } from '../dsp/random';
import { addAt, duration, mix, silence, type Layer, type Signal } from '../dsp/signal';
import { outdoors, type Space } from '../dsp/space';
import type { Slot } from '../dsp/timing';

export type Caller = (random: Random) => Signal;

type Distance = { levelDb: number; scatteredDb: number; absorption: Colour };

export const NEAR: Distance = { levelDb: 0, scatteredDb: -12, absorption: { 4000: 0, 12_000: -5 } };
export const MIDDLE: Distance = { levelDb: -6, scatteredDb: -4, absorption: { 2500: 0, 12_000: -12 } };
export const FAR: Distance = { levelDb: -14, scatteredDb: 3, absorption: { 1500: 0, 5000: -7, 12_000: -24 } };

/** Birds at one distance. They take turns, one to a bout. */
type Perch = { distance: Distance; callers: readonly Caller[] };

/** Birds that answer each other in bouts. Every bout ends with `pauseS` in which none of them calls. */
export function flock(loop: Loop, space: Space, bouts: Slot[], pauseS: number, perches: Perch[]): Signal {
  const layers = perches.map(({ distance, callers }, perch): Layer => {
    const random = loop.nextRandom();
    const calls = silence(loop.seconds);
    bouts.forEach(({ startS, seconds }, bout) => {
      const call = callers[bout % callers.length]!(random);
      const turn = ((perch + bout) % perches.length) / (perches.length - 1);
      const spareS = Math.max(0, seconds - pauseS - duration(call));
      addAt(calls, call, startS + spareS * turn * random.between(0.8, 1), random.logBetween(0.6, 1));
    });
    return [
      distance.levelDb,
      outdoors(loop, space, distance.scatteredDb, equalise(calls, distance.absorption)),
    ];
  });
  return mix(...layers);
}
