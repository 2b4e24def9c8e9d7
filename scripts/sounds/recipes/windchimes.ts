import type { Loop } from '../dsp/loop';
import { addAt, mix, silence, type Signal } from '../dsp/signal';
import { MEADOW, outdoors } from '../dsp/space';
import { slots } from '../dsp/timing';
import { stillAir } from '../sources/air';
import { strike } from '../sources/tubes';

/** Notes of F major pentatonic, so that any two ring well together. */
const TUBES_HZ = [880, 1568, 1175, 2093, 1397, 1760];
const PUFFS = 7;
const SETTLE_S = 2.8;
const REBOUND_CHANCE = 0.3;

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
      const force = swing * random.logBetween(0.4, 1);
      addAt(chimes, strike(random, TUBES_HZ[tube]!, force), startS + t);
      if (random.chance(REBOUND_CHANCE)) {
        addAt(chimes, strike(random, TUBES_HZ[tube]!, force / 2), startS + t + random.between(0.05, 0.14));
      }
      t += random.logBetween(0.06, 0.55) / swing;
    }
  }
  return mix([0, outdoors(loop, MEADOW, -12, chimes)], [-28, stillAir(loop)]);
}
