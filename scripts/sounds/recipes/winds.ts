import { flutter, power, product } from '../dsp/curves';
import type { Loop } from '../dsp/loop';
import { wash } from '../dsp/noise';
import { mix, modulate, type Signal } from '../dsp/signal';
import { gusts, rush, sough } from '../sources/air';
import { FOLIAGE, impacts, SPRAY } from '../sources/impacts';

/** Wind through trees. The leaves rustle in the gusts. */
export function wind(loop: Loop): Signal {
  const speed = gusts(loop, 0.17, { hz: 0.09, octaves: 6, persistence: 0.5 });
  const leaves = impacts(loop, FOLIAGE, { rate: 1500, spreadDb: 4 });
  return mix(
    [0, rush(loop, speed, { 40: -6, 130: -1, 500: 0, 800: -2, 1300: -8, 3000: -17, 8000: -27, 15_000: -36 })],
    [-4, sough(loop, speed, [290, 430, 610, 830], 4)],
    [-25, modulate(leaves, power(speed, 3))],
  );
}

/** Light, even air off the water, which hisses through dune grass and lifts a little sand. */
export function seaBreeze(loop: Loop): Signal {
  const speed = gusts(loop, 0.1, { hz: 0.14, octaves: 5, persistence: 0.5 });
  return mix(
    [0, rush(loop, speed, { 60: -28, 150: -7, 280: 0, 1500: -1, 4000: -6, 10_000: -9, 15_000: -18 })],
    [-13, sough(loop, speed, [420, 700, 1400], 3)],
    [-17, impacts(loop, FOLIAGE, { rate: 600, density: power(speed, 4), spreadDb: 5 })],
    [-17, impacts(loop, SPRAY, { rate: 2500, density: power(speed, 4), spreadDb: 4 })],
  );
}

/** A gale over bare rock, which buffets, howls and drives sheets of snow. */
export function blizzard(loop: Loop): Signal {
  const speed = gusts(loop, 0.15, { hz: 0.13, octaves: 6, persistence: 0.6 });
  const buffeting = product(speed, flutter(loop, 2, { hz: 1, octaves: 4 }));
  const sheets = product(power(speed, 2), flutter(loop, 2, { hz: 0.7, octaves: 4 }));
  return mix(
    [0, rush(loop, speed, { 40: -2, 100: 0, 400: -2, 1200: -9, 3500: -17, 9000: -23, 15_000: -32 })],
    [-4, wash(loop, { 40: -2, 80: 0, 200: -10, 600: -34, 2000: -60 }, buffeting)],
    [-4, sough(loop, speed, [330, 410, 590, 1010, 1460, 2150], 10)],
    [-24, modulate(impacts(loop, SPRAY, { rate: 4000, spreadDb: 3 }), sheets)],
  );
}
