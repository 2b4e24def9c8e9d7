import { WaveFile } from 'wavefile';

import { SAMPLE_RATE } from '@/constants/sounds';
import { clamp } from '@/utils/numbers';

import type { Stereo } from './offline-context';

const FULL_SCALE = 2 ** 15 - 1;

/** A 16-bit stereo WAV file's bytes. */
export function toWav(audio: Stereo): Uint8Array {
  const frames = new Int16Array(audio[0].length * 2);
  audio.forEach((channel, side) =>
    channel.forEach((sample, i) => (frames[2 * i + side] = Math.round(clamp(sample, -1, 1) * FULL_SCALE))),
  );
  const wav = new WaveFile();
  wav.fromScratch(2, SAMPLE_RATE, '16', frames);
  return wav.toBuffer();
}
