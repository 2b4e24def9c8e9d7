import { toSpectrum } from '../dsp/colour';
import type { Random } from '../dsp/random';
import { times } from '../dsp/signal';
import { transpose, type Note, type Song, type Throat } from './voice';

const formants = toSpectrum({
  350: -20,
  800: -8,
  1200: 0,
  1800: -9,
  2400: -7,
  3000: -13,
  3600: -10,
  4800: -20,
  6000: -33,
  12_000: -46,
});

/** A clear gull sounds only its even harmonics. A hoarse one doubles its period and fills in the odd ones. */
export function gullThroat(random: Random): Throat {
  const size = random.vary(0.08);
  return {
    harmonics: 20,
    gainOf: (harmonic, hz, rasp) =>
      formants(hz * size) * (harmonic % 2 ? 0.015 + 0.45 * rasp : 1 - 0.5 * rasp),
    tremor: { hz: 140, pitch: 0.009, db: 2 },
    attack: 0.1,
  };
}

/** The voice starts as a croak, breaks upwards into a clear tone, sags, and turns hoarse again. */
const cry = (random: Random, seconds: number, gapS: number): Note => ({
  hz: [360, 470, 655, 650, 625, 600, 575, 545, 490, 400].map((hz) => hz * random.vary(0.015)),
  rasp: [1, 1, random.between(0.2, 0.8), 0, 0, 0, random.between(0, 0.6), random.between(0.4, 0.8), 0.7, 0.8],
  seconds,
  gapS,
});

/** One arched note of the laugh. */
const yelp = (random: Random, seconds: number, gapS: number): Note => ({
  hz: [430, 590, 600, 630, 640, 575, 530, 450].map((hz) => hz * random.vary(0.015)),
  rasp: [1, random.between(0.5, 0.9), 0, 0, 0, 0, 0.2, 0.7],
  seconds,
  gapS,
});

/** "Kyow", a few times over. */
export const kyow: Song = (random) =>
  times(random.count(2, 4), (i) => ({
    ...transpose(cry(random, random.between(0.3, 0.48), random.between(0.15, 0.5)), random.vary(0.04)),
    gain: i === 0 ? 0.5 : 1,
  }));

/** The long call: two drawn-out cries, then a laugh that slows, sinks and fades. */
export const longCall: Song = (random) => {
  const laughs = random.count(5, 8);
  return [
    { ...transpose(cry(random, 0.3, 0.14), 0.88), gain: 0.45 },
    transpose(cry(random, random.between(0.45, 0.6), 0.1), 1.12),
    ...times(laughs, (i) => ({
      ...transpose(yelp(random, 0.2 + 0.008 * i, (0.06 + 0.01 * i) * random.vary(0.2)), 1.06 - 0.022 * i),
      gain: 1 - (0.55 * i) / laughs,
    })),
  ];
};

/** A plaintive, drawn-out mew. */
export const mew: Song = (random) =>
  times(random.count(1, 2), () => ({
    hz: [380, 560, 610, 615, 595, 570, 545, 500, 420].map((hz) => hz * random.vary(0.015)),
    rasp: [1, 0.4, 0, 0, 0.1, random.between(0.1, 0.6), 0.9],
    seconds: random.between(0.55, 0.75),
    gapS: random.between(0.3, 0.6),
    gain: 0.7,
  }));

/** A low "ga-ga-ga". */
export const chuckle: Song = (random) =>
  times(random.count(3, 5), () => ({
    ...transpose(cry(random, random.between(0.09, 0.12), random.between(0.08, 0.11)), 0.72),
    rasp: [1, 0.6, 1],
  }));
