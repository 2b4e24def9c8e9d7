import { AudioBuffer } from 'node-web-audio-api';

import { SAMPLE_RATE } from '@/constants/sounds';
import { decodeSound } from '@/scripts/render/files';
import { excerpt, power } from '@/scripts/render/measure/level';
import { createOfflineRecorder } from '@/scripts/render/offline-context';

import { createNativeRecorder } from './native/recorder';

/** For `describe.each`: what holds in Web Audio must also hold with the native library's quirks. */
export const OUTPUTS = [
  ['Web Audio', createOfflineRecorder],
  ['the native stand-in', createNativeRecorder],
];

export const BRAKE_CLIP = { language: 'en', line: 'brake' };

export const toDb = (gain) => 20 * Math.log10(gain);

export const layersOf = (volumes) =>
  Object.entries(volumes).map(([soundId, volume]) => ({ soundId, volume, enabled: true }));

export function level(audio, fromS, toS) {
  const [left, right] = excerpt(audio, fromS, toS);
  return Math.sqrt(power(left) + power(right));
}

/** Two renders with one seed differ only by their gains. Gives their ratio over the 8 ms before a moment. */
export const gainAgainst = (reference, audio) => (time) =>
  level(audio, time - 0.008, time) / level(reference, time - 0.008, time);

export const range = (from, to, step) =>
  Array.from({ length: Math.round((to - from) / step) + 1 }, (_, i) => from + i * step);

export const largestStep = (values) =>
  values.reduce((largest, value, i) => Math.max(largest, Math.abs(value - (values[i - 1] ?? value))), 0);

export function bufferOf(samples) {
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE });
  buffer.copyToChannel(Float32Array.from(samples), 0);
  return buffer;
}

export const muted = ({ length }) => new AudioBuffer({ length, sampleRate: SAMPLE_RATE });

/** A loader under which only these sounds are heard, while the rest play on in silence. */
export const onlyHearing =
  (...sounds) =>
  async (sound) =>
    sounds.includes(sound) ? decodeSound(sound) : muted(await decodeSound(sound));
