import FFT from 'fft.js';

import { addAt, type Signal } from './signal';

/** Circular convolution: the response to the end of the loop rings on into its start. */
export function convolve(loop: Signal, response: Signal): Signal {
  const fft = new FFT(2 ** Math.ceil(Math.log2(loop.length + response.length)));
  const transform = (signal: Signal) => {
    const padded = new Float64Array(fft.size);
    padded.set(signal);
    const bins = new Float64Array(2 * fft.size);
    fft.realTransform(bins, padded);
    return bins;
  };
  const [a, b] = [transform(loop), transform(response)];
  const linear = fromBins(fft, (bin) => {
    const [re, im] = [2 * bin, 2 * bin + 1];
    return [a[re]! * b[re]! - a[im]! * b[im]!, a[re]! * b[im]! + a[im]! * b[re]!];
  });
  const folded = new Float32Array(loop.length);
  addAt(folded, linear, 0);
  return folded;
}

/** The real signal with the given bins from 0 up to the Nyquist frequency. */
export function fromBins(fft: FFT, binAt: (bin: number) => readonly [re: number, im: number]): Signal {
  const bins = new Float64Array(2 * fft.size);
  for (let bin = 0; bin <= fft.size / 2; bin++) [bins[2 * bin], bins[2 * bin + 1]] = binAt(bin);
  fft.completeSpectrum(bins);
  const complex = new Float64Array(2 * fft.size);
  fft.inverseTransform(complex, bins);
  const signal = new Float32Array(fft.size);
  fft.fromComplexArray(complex, signal);
  return signal;
}
