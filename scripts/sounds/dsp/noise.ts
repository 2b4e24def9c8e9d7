import FFT from 'fft.js';

import { SAMPLE_RATE } from '@/constants/sounds';

import { toSpectrum, type Colour, type Spectrum } from './colour';
import { steady, type Curve } from './curves';
import { fromBins } from './fourier';
import type { Loop } from './loop';
import { addAt, modulate, sample, silence, type Signal } from './signal';

const FRAME = 2048;
const FRAME_S = FRAME / SAMPLE_RATE;
const WINDOW = sample(FRAME_S, (t) => Math.sin((Math.PI * t) / FRAME_S));

/** Pink noise through a filter that moves in time, made by overlapping frames of random phase. */
export function movingNoise(loop: Loop, spectrumAt: (t: number) => Spectrum): Signal {
  const random = loop.nextRandom();
  const fft = new FFT(FRAME);
  const sum = silence(loop.seconds);
  const frames = Math.round((2 * loop.seconds) / FRAME_S);
  for (let frame = 0; frame < frames; frame++) {
    const t = (frame / frames) * loop.seconds;
    const gainAt = spectrumAt(t);
    const grain = fromBins(fft, (bin) => {
      const gain = bin && gainAt(bin / FRAME_S) / Math.sqrt(bin);
      return [gain * random.normal(), gain * random.normal()];
    }).map((value, i) => value * WINDOW[i]!);
    addAt(sum, grain, t - FRAME_S / 2);
  }
  return sum;
}

/** Sources too many and too far to tell apart: noise with `colour` as its level in each octave. */
export function wash(loop: Loop, colour: Colour, gainAt: Curve = steady): Signal {
  const spectrum = toSpectrum(colour);
  const noise = movingNoise(loop, () => spectrum);
  return modulate(noise, gainAt);
}
