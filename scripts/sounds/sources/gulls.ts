import { toSpectrum } from '../dsp/colour';
import type { Random } from '../dsp/random';
import { times } from '../dsp/signal';
import { transpose, type Note, type Song, type Throat } from './voice';

const formants = toSpectrum({
  350: -22,
  800: -8,
  1200: 0,
  1800: -9,
  2400: -6,
  3000: -12,
  3600: -9,
  5000: -21,
  8000: -33,
  12_000: -48,
});

/** A gull's voice doubles its period, so weaker odd harmonics lie between the even ones and make it hoarse. */
export function gullThroat(random: Random): Throat {
  const hoarseness = random.logBetween(0.12, 0.45);
  const size = random.vary(0.08);
  return {
    harmonics: 20,
    gainOf: (harmonic, hz) => formants(hz * size) * (harmonic % 2 ? hoarseness : 1),
    tremor: { hz: 220, pitch: 0.012, db: 3 },
  };
}

/** The voice breaks upwards, holds, and sags. */
const cry = (random: Random, seconds: number, gapS: number): Note => ({
  hz: [400, 640, 650, 600, 560, 520, 410].map((hz) => hz * random.vary(0.025)),
  seconds,
  gapS,
});

/** "Kyow", a few times over. */
export const kyow: Song = (random) =>
  times(random.count(2, 4), () =>
    transpose(cry(random, random.between(0.3, 0.48), random.between(0.15, 0.5)), random.vary(0.04)),
  );

/** The long call: two drawn-out cries, then a laugh that slows, sinks and fades. */
export const longCall: Song = (random) => {
  const laughs = random.count(5, 8);
  return [
    { ...transpose(cry(random, 0.3, 0.14), 0.88), gain: 0.45 },
    transpose(cry(random, random.between(0.45, 0.6), 0.1), 1.12),
    ...times(laughs, (i) => ({
      ...transpose(cry(random, 0.19 + 0.008 * i, (0.06 + 0.01 * i) * random.vary(0.2)), 1.06 - 0.022 * i),
      gain: 1 - (0.55 * i) / laughs,
    })),
  ];
};

/** A plaintive, drawn-out mew. */
export const mew: Song = (random) =>
  times(random.count(1, 2), () => ({
    hz: [380, 560, 610, 615, 595, 570, 545, 500, 420].map((hz) => hz * random.vary(0.015)),
    seconds: random.between(0.6, 0.8),
    gapS: random.between(0.3, 0.6),
    gain: 0.7,
  }));

/** A low "ga-ga-ga". */
export const chuckle: Song = (random) =>
  times(random.count(3, 5), () => ({
    ...transpose(cry(random, random.between(0.09, 0.12), random.between(0.08, 0.11)), 0.72),
    gain: 0.7,
  }));
