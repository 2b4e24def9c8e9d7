import FFT from 'fft.js';

import { SAMPLE_RATE } from '@/constants/sounds';

import type { Stereo } from '../offline-context';

type BandPlan = {
  lowHz: number;
  highHz: number;
  /** How many bands, each the same share of an octave. */
  count: number;
  /** The transform's length and step, in samples. */
  size: number;
  hop: number;
};

/** The amplitude over time of each frequency band of the two sides' sum, lowest band first. */
export function bandEnvelopes(
  [left, right]: Stereo,
  { lowHz, highHz, count, size, hop }: BandPlan,
): Float32Array[] {
  const fft = new FFT(size);
  const hann = Float32Array.from({ length: size }, (_, i) => Math.sin((Math.PI * i) / size) ** 2 / size);
  const edges = Array.from({ length: count + 1 }, (_, band) =>
    Math.round((lowHz * (highHz / lowHz) ** (band / count) * size) / SAMPLE_RATE),
  );
  const frames = Math.floor((left.length - size) / hop) + 1;
  const powers = Array.from({ length: count }, () => new Float32Array(frames));
  const [input, spectrum] = [new Float64Array(size), new Float64Array(2 * size)];

  for (let frame = 0; frame < frames; frame++) {
    for (let i = 0, at = frame * hop; i < size; i++, at++) input[i] = (left[at]! + right[at]!) * hann[i]!;
    fft.realTransform(spectrum, input);
    powers.forEach((band, index) => {
      for (let i = 2 * edges[index]!; i < 2 * edges[index + 1]!; i++) band[frame]! += spectrum[i]! ** 2;
    });
  }
  return powers.map((band) => band.map(Math.sqrt));
}
