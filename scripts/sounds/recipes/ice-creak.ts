import { equalise } from '../dsp/colour';
import { ease, flutter, product, tabulate } from '../dsp/curves';
import type { Loop } from '../dsp/loop';
import { addAt, mix, silence, total, type Signal } from '../dsp/signal';
import { LAKE, outdoors } from '../dsp/space';
import { slots } from '../dsp/timing';
import { stillAir } from '../sources/air';
import { chirp, creak } from '../sources/ice';
import { ICE_SHEET, impacts, SPRAY } from '../sources/impacts';

const SHIFTS = 8;
const PAUSE_S = 1.6;
const SHORTEST_CREAK_S = 0.3;

/** A frozen lake. Each shift of the sheet creaks, crazes the surface and sets off cracks further out. */
export function iceCreak(loop: Loop): Signal {
  const random = loop.nextRandom();
  const shifts = slots(loop, SHIFTS, 0.35).map(({ startS, seconds }) => ({
    startS,
    seconds: seconds - PAUSE_S,
  }));
  const creaks = silence(loop.seconds);
  const chirps = silence(loop.seconds);
  for (const { startS, seconds } of shifts) {
    for (let t = 0; t < seconds - SHORTEST_CREAK_S;) {
      const creakS = Math.min(random.logBetween(SHORTEST_CREAK_S, 1.1), seconds - t);
      addAt(creaks, creak(random, creakS), startS + t, ease(0.4 + t) * random.logBetween(0.45, 1));
      t += creakS + random.logBetween(0.2, 0.9);
    }
    for (let cracks = random.count(2, 3); cracks > 0; cracks--) {
      const atS = startS + seconds * random.between(0.25, 0.9);
      addAt(chirps, chirp(random, random.logBetween(0.25, 0.9)), atS, random.logBetween(0.35, 1));
    }
  }
  const strain = tabulate(loop, (t) =>
    total(shifts.map(({ startS, seconds }) => ease(t - startS) * ease(startS + seconds - t))),
  );
  const close = mix(
    [0, creaks],
    [-7, impacts(loop, ICE_SHEET, { rate: 5, density: strain, spreadDb: 4 })],
    [
      -16,
      impacts(loop, SPRAY, {
        rate: 60,
        density: product(strain, flutter(loop, 9, { hz: 3, octaves: 2 })),
        spreadDb: 5,
      }),
    ],
  );
  return mix(
    [0, outdoors(loop, LAKE, -11, equalise(close, { 80: -12, 300: 0, 7000: 0, 10_000: -5, 13_000: -30 }))],
    [-2, outdoors(loop, LAKE, -5, chirps)],
    [-28, stillAir(loop)],
  );
}
