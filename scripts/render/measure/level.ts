import { SAMPLE_RATE } from '@/constants/sounds';
import { sumBy } from '@/utils/numbers';

import type { Stereo } from '../offline-context';

type Biquad = readonly [b0: number, b1: number, b2: number, a1: number, a2: number];

/** The two stages of ITU-R BS.1770's K-weighting, worked out for 32 kHz. */
const HEAD_SHELF: Biquad = [1.5111779, -2.46488941, 1.04163327, -1.5390451, 0.62696686];
const HIGH_PASS: Biquad = [1, -2, 1, -1.98508967, 0.98514532];

const STEP = SAMPLE_RATE / 10;
const STEPS_PER_BLOCK = 4;
const SILENCE_LUFS = -70;

export const mean = (values: number[]) => sumBy(values, (value) => value) / values.length;

function meanProduct(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i]! * b[i]!;
  return sum / a.length;
}

export const power = (samples: Float32Array) => meanProduct(samples, samples);

export function excerpt([left, right]: Stereo, fromS: number, toS: number): Stereo {
  const [from, to] = [Math.round(fromS * SAMPLE_RATE), Math.round(toS * SAMPLE_RATE)];
  return [left.subarray(from, to), right.subarray(from, to)];
}

export function peak(audio: Stereo): number {
  let highest = 0;
  for (const channel of audio) {
    for (let i = 0; i < channel.length; i++) if (channel[i]! ** 2 > highest) highest = channel[i]! ** 2;
  }
  return Math.sqrt(highest);
}

/** 1 for mono, 0 for two unrelated sides. */
export const sideCorrelation = ([left, right]: Stereo) =>
  meanProduct(left, right) / Math.sqrt(power(left) * power(right));

function filter(input: Float32Array, [b0, b1, b2, a1, a2]: Biquad): Float32Array {
  const output = new Float32Array(input.length);
  for (let i = 0, z1 = 0, z2 = 0; i < input.length; i++) {
    const x = input[i]!;
    const y = b0 * x + z1;
    z1 = b1 * x - a1 * y + z2;
    z2 = b2 * x - a2 * y;
    output[i] = y;
  }
  return output;
}

const toLufs = (meanSquare: number) => -0.691 + 10 * Math.log10(meanSquare);

/** Gated loudness in LUFS, after ITU-R BS.1770. Needs 0.4 s or more. */
export function loudness(audio: Stereo): number {
  const weighted = audio.map((channel) => filter(filter(channel, HEAD_SHELF), HIGH_PASS));
  const steps = Array.from({ length: Math.floor(audio[0].length / STEP) }, (_, i) =>
    sumBy(weighted, (channel) => power(channel.subarray(i * STEP, (i + 1) * STEP))),
  );
  const blocks = steps
    .slice(STEPS_PER_BLOCK - 1)
    .map((_, i) => mean(steps.slice(i, i + STEPS_PER_BLOCK)))
    .filter((block) => toLufs(block) > SILENCE_LUFS);
  const gate = mean(blocks) / 10;
  return blocks.length === 0 ? -Infinity : toLufs(mean(blocks.filter((block) => block > gate)));
}
