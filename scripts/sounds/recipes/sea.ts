import { equalise } from '../dsp/colour';
import { flutter, power } from '../dsp/curves';
import type { Loop } from '../dsp/loop';
import { wash } from '../dsp/noise';
import { mix, modulate, type Signal } from '../dsp/signal';
import { BEACH, CLIFFS, outdoors } from '../dsp/space';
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
    waves: 8,
    sections: [3, 4],
    peelS: 2.2,
    fallS: 0.6,
    runS: 0.7,
    lull: 0.13,
    churnDb: 1.3,
  });
  const ripples = flutter(loop, 9, { hz: 0.9 });
  const water = mix(
    [-10, wash(loop, { 60: -20, 250: 0, 500: 0, 2000: -14, 8000: -30 }, wave.rise)],
    [0, wash(loop, WHITE_WATER, wave.tumble)],
    [-10, wash(loop, FOAM, power(wave.foam, 1.3))],
    [-7, gurgles(loop, [220, 800], { rate: 30, density: wave.plunge, spreadDb: 4 })],
    [-14, gurgles(loop, [260, 1000], { rate: 9, density: ripples, spreadDb: 4 })],
    [-8, modulate(bubbles(loop, BUBBLES, { rate: 400, spreadDb: 7 }), wave.foam)],
    [-14, modulate(impacts(loop, OPEN_WATER, { rate: 16, spreadDb: 5 }), wave.plunge)],
    [-23, modulate(impacts(loop, SPRAY, { rate: 900, spreadDb: 5 }), wave.drain)],
  );
  return outdoors(loop, BEACH, -12, equalise(water, { 60: -9, 200: 0, 4000: 0, 12_000: -11 }));
}

/** The open shore, where one wave is still draining as the next ones spill. */
export function ocean(loop: Loop): Signal {
  const wave = surf(loop, {
    waves: 5,
    sections: [3, 5],
    peelS: 3.4,
    fallS: 0.7,
    runS: 0.95,
    lull: 0.22,
    churnDb: 1.5,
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
  return outdoors(loop, BEACH, -12, water);
}

/** Storm breakers, which rear up, plunge with a thud, roar up the beach and drag the shingle back. */
export function crashingWaves(loop: Loop): Signal {
  const wave = surf(loop, {
    waves: 6,
    sections: [3, 4],
    peelS: 2.2,
    fallS: 0.35,
    runS: 1.1,
    lull: 0.12,
    churnDb: 1.4,
  });
  const water = mix(
    [-7, wash(loop, SWELL, wave.rise)],
    [-2, wash(loop, PLUNGE, wave.plunge)],
    [0, wash(loop, WHITE_WATER, wave.tumble)],
    [-10, wash(loop, FOAM, power(wave.foam, 1.2))],
    [-6, modulate(gurgles(loop, [110, 700], { rate: 40, spreadDb: 5 }), wave.tumble)],
    [-13, modulate(impacts(loop, OPEN_WATER, { rate: 40, spreadDb: 5 }), wave.plunge)],
    [-24, modulate(impacts(loop, SPRAY, { rate: 600, spreadDb: 5 }), wave.foam)],
    [-22, modulate(impacts(loop, SHINGLE, { rate: 700, spreadDb: 5 }), wave.drain)],
  );
  return outdoors(loop, CLIFFS, -8, water);
}
