import { power } from '../dsp/curves';
import type { Loop } from '../dsp/loop';
import { wash } from '../dsp/noise';
import { mix, modulate, type Signal } from '../dsp/signal';
import { BANK, outdoors, SHORE } from '../dsp/space';
import { bubbles, gurgles } from '../sources/bubbles';
import { impacts, OPEN_WATER, SHINGLE, SPRAY } from '../sources/impacts';
import { surf } from '../sources/waves';

const SWELL = { 40: -6, 120: 0, 400: -1, 1200: -10, 6000: -28 };
const PLUNGE = { 40: -10, 110: -1, 300: 0, 800: -7, 3000: -20, 12_000: -36 };
const WHITE_WATER = { 60: -24, 200: -8, 500: 0, 1100: 0, 3000: -6, 8000: -15, 15_000: -28 };
const FOAM = { 200: -30, 1000: -5, 2500: 0, 6000: -2, 10_000: -6, 15_000: -16 };
const BUBBLES = { 250: -6, 500: 0, 1500: 0, 4000: -5, 9000: -12 };

/** Wavelets at arm's length, which lap, gurgle and sink into the sand. */
export function gentleWaves(loop: Loop): Signal {
  const wave = surf(loop, {
    waves: 9,
    sections: [2, 4],
    peelS: 1.5,
    fallS: 0.45,
    runS: 0.75,
    lull: 0.14,
    churnDb: 1.6,
  });
  const water = mix(
    [-15, wash(loop, { 60: -16, 250: 0, 500: 0, 2000: -14, 8000: -30 }, wave.rise)],
    [0, wash(loop, WHITE_WATER, wave.tumble)],
    [-10, wash(loop, FOAM, wave.foam)],
    [-6, gurgles(loop, [220, 800], { rate: 26, density: wave.plunge, spreadDb: 5 })],
    [-6, modulate(bubbles(loop, BUBBLES, { rate: 400, spreadDb: 7 }), wave.foam)],
    [-9, modulate(impacts(loop, OPEN_WATER, { rate: 16, spreadDb: 5 }), wave.plunge)],
    [-20, modulate(impacts(loop, SPRAY, { rate: 600, spreadDb: 6 }), wave.drain)],
  );
  return outdoors(loop, BANK, -12, water);
}

/** The open shore, where one wave is still draining as the next ones spill. */
export function ocean(loop: Loop): Signal {
  const wave = surf(loop, {
    waves: 7,
    sections: [2, 4],
    peelS: 2,
    fallS: 0.7,
    runS: 0.9,
    lull: 0.2,
    churnDb: 1,
  });
  const water = mix(
    [-5, wash(loop, SWELL, wave.rise)],
    [-7, wash(loop, PLUNGE, wave.plunge)],
    [0, wash(loop, WHITE_WATER, wave.tumble)],
    [-6, wash(loop, FOAM, power(wave.foam, 1.6))],
    [-10, modulate(bubbles(loop, BUBBLES, { rate: 500, spreadDb: 7 }), wave.foam)],
    [-12, modulate(impacts(loop, OPEN_WATER, { rate: 25, spreadDb: 5 }), wave.tumble)],
    [-15, modulate(impacts(loop, SPRAY, { rate: 250, spreadDb: 7 }), wave.foam)],
    [-20, modulate(impacts(loop, SHINGLE, { rate: 250, spreadDb: 6 }), wave.drain)],
  );
  return outdoors(loop, SHORE, -12, water);
}

/** Storm breakers, which rear up, plunge with a thud, roar up the beach and drag the shingle back. */
export function crashingWaves(loop: Loop): Signal {
  const wave = surf(loop, {
    waves: 6,
    sections: [2, 4],
    peelS: 1.5,
    fallS: 0.4,
    runS: 1.1,
    lull: 0.17,
    churnDb: 1.3,
  });
  const water = mix(
    [-7, wash(loop, SWELL, wave.rise)],
    [-2, wash(loop, PLUNGE, wave.plunge)],
    [0, wash(loop, WHITE_WATER, wave.tumble)],
    [-10, wash(loop, FOAM, power(wave.foam, 1.4))],
    [-8, modulate(gurgles(loop, [110, 500], { rate: 40, spreadDb: 5 }), wave.tumble)],
    [-10, modulate(impacts(loop, OPEN_WATER, { rate: 30, spreadDb: 5 }), wave.plunge)],
    [-20, modulate(impacts(loop, SPRAY, { rate: 400, spreadDb: 6 }), wave.foam)],
    [-21, modulate(impacts(loop, SHINGLE, { rate: 400, spreadDb: 6 }), wave.drain)],
  );
  return outdoors(loop, SHORE, -10, water);
}
