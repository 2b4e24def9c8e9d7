import { flutter } from '../dsp/curves';
import type { Loop } from '../dsp/loop';
import { wash } from '../dsp/noise';
import { mix, type Signal } from '../dsp/signal';
import { BANK, MEADOW, outdoors } from '../dsp/space';
import { bubbles, gurgles } from '../sources/bubbles';
import { impacts, OPEN_WATER, SOIL, SPRAY, WET_LEAVES } from '../sources/impacts';

/** A brook over stones: nearly all of its sound is bubbles, which come in spurts. */
export function streams(loop: Loop): Signal {
  const density = flutter(loop, 5, { hz: 2.5, octaves: 4, persistence: 1 });
  const sizes = { 300: -10, 550: 0, 2500: 0, 5000: -3, 11_000: -14 };
  const water = mix(
    [0, bubbles(loop, sizes, { rate: 650, density, spreadDb: 7 })],
    [-2, gurgles(loop, [330, 1500], { rate: 22, spreadDb: 5 })],
    [-19, impacts(loop, SPRAY, { rate: 150, density, spreadDb: 7 })],
    [-6, wash(loop, { 50: -16, 200: -5, 600: 0, 3000: -1, 8000: -9, 15_000: -20 })],
  );
  return outdoors(loop, BANK, -11, water);
}

/** Rain in a wood: single drops close by on leaves, soil and puddles, before the hiss of all the rest. */
export function rain(loop: Loop): Signal {
  const density = flutter(loop, 0.7, { hz: 0.15, octaves: 4 });
  const drops = mix(
    [-2, impacts(loop, WET_LEAVES, { rate: 420, density, spreadDb: 7 })],
    [-8, impacts(loop, SPRAY, { rate: 1100, density, spreadDb: 6 })],
    [-10, impacts(loop, SOIL, { rate: 110, density, spreadDb: 6 })],
    [-16, bubbles(loop, { 900: -4, 2000: 0, 6000: -4 }, { rate: 14, spreadDb: 5 })],
    [0, wash(loop, { 50: -16, 150: -6, 500: -2, 1500: 0, 4000: -2, 9000: -4, 15_000: -12 }, density)],
  );
  return outdoors(loop, MEADOW, -10, drops);
}

/** A fall into a pool: the roar of the bubble cloud, slabs of water landing, and spray on the rocks. */
export function waterfall(loop: Loop): Signal {
  const pour = flutter(loop, 0.5, { hz: 0.6, octaves: 6, persistence: 1 });
  const water = mix(
    [0, wash(loop, { 40: -8, 100: -1, 300: 0, 1100: 0, 4000: -4, 9000: -8, 15_000: -16 }, pour)],
    [-6, bubbles(loop, { 200: -6, 700: 0, 2000: -1, 9000: -9 }, { rate: 900, spreadDb: 7 })],
    [-10, impacts(loop, OPEN_WATER, { rate: 60, spreadDb: 5 })],
    [-17, impacts(loop, SPRAY, { rate: 600, spreadDb: 6 })],
  );
  return outdoors(loop, BANK, -7, water);
}
