import { flutter } from '../dsp/curves';
import type { Loop } from '../dsp/loop';
import { wash } from '../dsp/noise';
import { mix, type Signal } from '../dsp/signal';
import { BANK, MEADOW, outdoors } from '../dsp/space';
import { bubbles, gurgles } from '../sources/bubbles';
import { impacts, OPEN_WATER, SOIL, SPRAY, WET_LEAVES } from '../sources/impacts';

/** A brook over stones: nearly all of its sound is bubbles, which come in spurts. */
export function streams(loop: Loop): Signal {
  const density = flutter(loop, 4, { hz: 3, octaves: 4, persistence: 1 });
  const sizes = { 300: -10, 550: -1, 1400: 0, 5000: -4, 11_000: -21 };
  const water = mix(
    [0, bubbles(loop, sizes, { rate: 1300, density, spreadDb: 7.5 })],
    [-5, gurgles(loop, [330, 1500], { rate: 30, spreadDb: 5 })],
    [-22, impacts(loop, SPRAY, { rate: 150, density, spreadDb: 7 })],
    [-2.5, wash(loop, { 50: -16, 200: -7, 600: -1, 3000: -1, 8000: -10, 15_000: -24 })],
  );
  return outdoors(loop, BANK, -11, water);
}

/** Rain in a wood: single drops close by on leaves, soil and puddles, before the hiss of all the rest. */
export function rain(loop: Loop): Signal {
  const density = flutter(loop, 0.7, { hz: 0.15, octaves: 4 });
  const drops = mix(
    [-6, impacts(loop, WET_LEAVES, { rate: 240, density, spreadDb: 7.5 })],
    [-10, impacts(loop, SPRAY, { rate: 900, density, spreadDb: 6 })],
    [-14, impacts(loop, SOIL, { rate: 70, density, spreadDb: 6 })],
    [-18, bubbles(loop, { 900: -4, 2000: 0, 6000: -4 }, { rate: 14, spreadDb: 5 })],
    [0, wash(loop, { 50: -19, 150: -8, 500: -2, 1500: 0, 4000: -2, 9000: -4, 15_000: -12 }, density)],
  );
  return outdoors(loop, MEADOW, -10, drops);
}

/** A fall into a pool: the roar of the bubble cloud, slabs of water landing, and spray on the rocks. */
export function waterfall(loop: Loop): Signal {
  const pour = flutter(loop, 0.4, { hz: 0.6, octaves: 6, persistence: 1 });
  const water = mix(
    [0, wash(loop, { 40: -20, 130: -5, 300: -1, 900: 0, 2000: -1, 4000: -4, 9000: -8, 15_000: -16 }, pour)],
    [-4, bubbles(loop, { 120: -8, 700: 0, 2000: -1, 9000: -8 }, { rate: 1400, spreadDb: 7 })],
    [-16, impacts(loop, OPEN_WATER, { rate: 60, spreadDb: 5 })],
    [-20, impacts(loop, SPRAY, { rate: 600, spreadDb: 6 })],
  );
  return outdoors(loop, BANK, -12, water);
}
