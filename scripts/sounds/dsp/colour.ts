import { scaleLog } from 'd3-scale';
import FFT from 'fft.js';

import { SAMPLE_RATE } from '@/constants/sounds';

import { convolve, fromBins } from './fourier';
import { duration, fromDb, modulate, readLoop, type Signal } from './signal';

/** Decibels at whole frequencies in hertz, joined by straight lines on a log axis. */
export type Colour = Readonly<Record<number, number>>;

/** A linear gain at a frequency. */
export type Spectrum = (hz: number) => number;

const TAPS = 2048;

export function toSpectrum(colour: Colour): Spectrum {
  const dbAt = scaleLog(Object.keys(colour).map(Number), Object.values(colour)).clamp(true);
  const gains = Float32Array.from({ length: SAMPLE_RATE / 2 }, (_, hz) => fromDb(dbAt(hz)));
  return (hz) => gains[Math.min(Math.round(hz), gains.length - 1)]!;
}

/** Filters a loop by `colour` without delaying it. */
export function equalise(loop: Signal, colour: Colour): Signal {
  const gainAt = toSpectrum(colour);
  const spanS = TAPS / SAMPLE_RATE;
  const zeroPhase = fromBins(new FFT(TAPS), (bin) => [gainAt(bin / spanS), 0]);
  const taps = modulate(readLoop(zeroPhase, spanS / 2, spanS), (t) => Math.sin((Math.PI * t) / spanS) ** 2);
  return readLoop(convolve(loop, taps), spanS / 2, duration(loop));
}
