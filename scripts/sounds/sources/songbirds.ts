import type { Random, Range } from '../dsp/random';
import { times } from '../dsp/signal';
import { transpose, type Note, type Song, type Throat } from './voice';

export const SONGBIRD: Throat = {
  harmonics: 3,
  gainOf: (harmonic) => 0.06 ** (harmonic - 1),
  tremor: { hz: 110, pitch: 0.011, db: 2 },
  attack: 0.25,
};

/** Slurs up and down, arches, dips and hooks, as ratios to a note's pitch. */
const SLURS = [
  [0.82, 0.97, 1, 1.03, 1.16],
  [1.25, 1.05, 1, 0.97, 0.84],
  [0.8, 1.08, 1.12, 0.86],
  [1.18, 0.9, 0.92, 1.14],
  [0.92, 1.01, 1, 0.99, 0.95],
  [0.9, 1.2, 0.94, 0.9, 1.06],
  [1.3, 1.26, 0.96, 0.92, 0.9],
];

function improvise(random: Random, hz: Range, seconds: Range, warbleChance: number): Note {
  const note: Note = {
    hz: random.pick(SLURS),
    seconds: random.logBetween(...seconds),
    gapS: random.between(0.02, 0.07),
    warble: random.chance(warbleChance)
      ? { hz: random.logBetween(28, 110), depth: random.between(0.03, 0.08) }
      : undefined,
  };
  return transpose(note, random.logBetween(...hz));
}

/** A note repeated, never quite alike, while its pitch slides by the ratio `slide`. */
const trill = (random: Random, note: Note, count: number, slide = 1): Note[] =>
  times(count, (i) => ({
    ...transpose(note, slide ** (i / count) * random.vary(0.015)),
    gapS: note.gapS * random.vary(0.12),
  }));

/** Most songs start softly. */
const swelling = (notes: Note[]): Note[] =>
  notes.map((note, i) => ({ ...note, gain: (note.gain ?? 1) * Math.min(1, 0.3 + 0.14 * i) }));

/** Low, unhurried fluting that ends in a quiet twitter. */
export const blackbird: Song = (random) => [
  ...times(random.count(5, 7), () => improvise(random, [1600, 2800], [0.11, 0.32], 0.25)),
  ...times(random.count(3, 6), () => ({ ...improvise(random, [3600, 6500], [0.04, 0.12], 0.6), gain: 0.3 })),
];

/** Thin high notes that tumble into lower ripples. */
export const robin: Song = (random) =>
  times(random.count(2, 3), () => [
    { ...improvise(random, [5600, 7600], [0.12, 0.3], 0.3), gain: 0.5 },
    ...trill(random, improvise(random, [2900, 4600], [0.035, 0.08], 0), random.count(3, 5), 0.85),
    { ...improvise(random, [2500, 3800], [0.08, 0.2], 0.4), gapS: random.between(0.05, 0.16) },
  ]).flat();

/** Three trills, each lower than the last, and a closing flourish. */
export const chaffinch: Song = (random) =>
  swelling([
    ...trill(random, { hz: [4300, 6400, 5600, 4200], seconds: 0.06, gapS: 0.055 }, random.count(5, 7), 0.95),
    ...trill(random, { hz: [5800, 4200, 3400, 3700], seconds: 0.055, gapS: 0.035 }, random.count(5, 7), 0.95),
    ...trill(random, { hz: [4400, 3000, 2300], seconds: 0.04, gapS: 0.03 }, random.count(4, 6)),
    { hz: [2600, 3500, 5200], seconds: 0.08, gapS: 0.02 },
    { hz: [3600, 5400, 4000, 3000, 2400], seconds: 0.22, gapS: 0.02, warble: { hz: 95, depth: 0.07 } },
  ]);

/** A soft cascade of slurred whistles down the scale. */
export const willowWarbler: Song = (random) =>
  swelling([
    ...trill(random, { hz: [6200, 4900, 4800, 5500], seconds: 0.085, gapS: 0.06 }, random.count(4, 5), 0.93),
    ...trill(random, { hz: [3700, 4100, 5000, 4000], seconds: 0.11, gapS: 0.06 }, random.count(3, 5), 0.9),
    ...trill(random, { hz: [4600, 3400, 2900, 2800], seconds: 0.14, gapS: 0.055 }, random.count(3, 4), 0.9),
    { hz: [2500, 2700, 3900, 3000], seconds: 0.17, gapS: 0.02, gain: 0.6 },
  ]);

/** One short motif, said three or four times. */
export const songThrush: Song = (random) => {
  const motif = [
    improvise(random, [2100, 3200], [0.07, 0.14], 0.1),
    { ...improvise(random, [3000, 4800], [0.05, 0.14], 0.4), gapS: random.between(0.14, 0.22), gain: 0.7 },
  ];
  return times(random.count(3, 4), () => motif.map((note) => transpose(note, random.vary(0.015)))).flat();
};

/** Clipped notes that hop between a few pitches in no fixed order. */
export const chiffchaff: Song = (random) =>
  times(random.count(5, 8), () =>
    transpose(
      { hz: [6600, 4900, 4300, 4200, 3800], seconds: 0.11, gapS: random.between(0.19, 0.26) },
      random.pick([0.86, 0.95, 1.08]),
    ),
  );
