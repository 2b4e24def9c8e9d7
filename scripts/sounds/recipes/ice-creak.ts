import { ease, tabulate } from '../dsp/curves';
import type { Loop } from '../dsp/loop';
import { addAt, mix, silence, total, type Signal } from '../dsp/signal';
import { LAKE, outdoors } from '../dsp/space';
import { slots } from '../dsp/timing';
import { stillAir } from '../sources/air';
import { chirp, creak } from '../sources/ice';
import { impacts, SPRAY } from '../sources/impacts';

const SHIFTS = 8;
const PAUSE_S = 2;

/** A frozen lake. Each shift of the sheet creaks, crazes the surface and sets off cracks further out. */
export function iceCreak(loop: Loop): Signal {
  const random = loop.nextRandom();
  const shifts = slots(loop, SHIFTS, 0.25).map(({ startS, seconds }) => ({
    startS,
    seconds: seconds - PAUSE_S,
  }));
  const creaks = silence(loop.seconds);
  const chirps = silence(loop.seconds);
  for (const { startS, seconds } of shifts) {
    addAt(creaks, creak(random, seconds * random.between(0.35, 0.55)), startS, random.logBetween(0.6, 1));
    addAt(
      creaks,
      creak(random, seconds * random.between(0.15, 0.35)),
      startS + 0.6 * seconds,
      random.logBetween(0.3, 0.8),
    );
    for (let cracks = random.count(2, 4); cracks > 0; cracks--) {
      const atS = startS + seconds * random.between(0.25, 0.9);
      addAt(chirps, chirp(random, random.logBetween(0.25, 0.9)), atS, random.logBetween(0.35, 1));
    }
  }
  const strain = tabulate(loop, (t) =>
    total(shifts.map(({ startS, seconds }) => ease(t - startS) * ease(startS + seconds - t))),
  );
  const crazing = impacts(loop, SPRAY, { rate: 30, density: strain, spreadDb: 6 });
  return mix(
    [0, outdoors(loop, LAKE, -10, mix([0, creaks], [-16, crazing]))],
    [-3, outdoors(loop, LAKE, -3, chirps)],
    [-32, stillAir(loop)],
  );
}
