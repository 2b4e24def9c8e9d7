import FFT from 'fft.js';

import { SAMPLE_RATE } from '@/constants/sounds';

import type { Stereo } from '../offline-context';
import { bandEnvelopes } from './bands';
import { mean } from './level';

const FRAMES_PER_S = 20;
const OCTAVES = { lowHz: 90, highHz: 11_520, count: 7, size: 2048, hop: SAMPLE_RATE / FRAMES_PER_S };
const SHORTEST_LAG_S = 10;

/** For lags up to half the length, corrected for the overlap, so that a plain loop gives 1. */
function autocorrelation(envelope: Float32Array): number[] {
  const { length } = envelope;
  const centre = mean([...envelope]);
  const fft = new FFT(2 ** Math.ceil(Math.log2(2 * length)));
  const centred = Array.from({ length: fft.size }, (_, i) => (envelope[i] ?? centre) - centre);
  const [spectrum, sums]: [number[], number[]] = [fft.createComplexArray(), fft.createComplexArray()];
  fft.realTransform(spectrum, centred);
  fft.completeSpectrum(spectrum);
  const powers = spectrum.map((part, i) => (i % 2 ? 0 : part ** 2 + spectrum[i + 1]! ** 2));
  fft.inverseTransform(sums, powers);
  return Array.from({ length: length / 2 }, (_, lag) => sums[2 * lag]! / sums[0]! / (1 - lag / length));
}

const highest = (values: number[]) => values.reduce((a, b) => Math.max(a, b));

/** The peak autocorrelation of octave-band envelopes past a 10 s lag: of all bands averaged, and of the worst. */
export function repetition(audio: Stereo): { overall: number; worstBand: number } {
  const bands = bandEnvelopes(audio, OCTAVES).map((envelope) =>
    autocorrelation(envelope).slice(SHORTEST_LAG_S * FRAMES_PER_S),
  );
  const averaged = bands[0]!.map((_, lag) => mean(bands.map((band) => band[lag]!)));
  return { overall: highest(averaged), worstBand: highest(bands.map(highest)) };
}
