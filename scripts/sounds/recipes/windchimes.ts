import type { Loop } from '../dsp/loop';
import { addAt, mix, silence, type Signal } from '../dsp/signal';
import { MEADOW, outdoors } from '../dsp/space';
import { slots } from '../dsp/timing';
import { stillAir } from '../sources/air';
import { strike } from '../sources/tubes';

/** A pentatonic set, in the order in which the tubes hang round the clapper. */
const TUBES_HZ = [880, 1397, 1047, 1568, 1175, 1760];
const PUFFS = 7;
const SETTLE_S = 3;

/** Each puff of air swings the clapper from tube to tube, and then they are left to ring out. */
export function windchimes(loop: Loop): Signal {
  const random = loop.nextRandom();
  const chimes = silence(loop.seconds);
  let tube = 0;
  for (const { startS, seconds } of slots(loop, PUFFS, 0.3)) {
    const puffS = seconds - SETTLE_S;
    const strength = random.between(0.7, 1);
    for (let t = 0; t < puffS;) {
      const swing = strength * (0.35 + 0.65 * Math.sin(Math.PI * (t / puffS) ** 0.7));
      tube = (tube + random.count(1, TUBES_HZ.length - 1)) % TUBES_HZ.length;
      addAt(chimes, strike(random, TUBES_HZ[tube]!, swing * random.logBetween(0.4, 1)), startS + t);
      t += random.logBetween(0.06, 0.55) / swing;
    }
  }
  return mix([0, outdoors(loop, MEADOW, -12, chimes)], [-30, stillAir(loop)]);
}
