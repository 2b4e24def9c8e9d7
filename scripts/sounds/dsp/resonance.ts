import { SAMPLE_RATE } from '@/constants/sounds';

import { sample, TAU, type Signal } from './signal';

/** Time constants after which a ringing mode is 60 dB down. */
export const RING_OUT = 7;

/** A struck mode: a sine that dies away with the time constant `decayS`. */
export const ring = (hz: number, decayS: number): Signal =>
  sample(RING_OUT * decayS, (t) => Math.sin(TAU * hz * t) * Math.exp(-t / decayS));

/** A driven mode: a two-pole band-pass filter with a gain of 1 at `hz`. */
export function resonate(drive: Signal, hz: number, q: number): Signal {
  const angle = (TAU * hz) / SAMPLE_RATE;
  const alpha = Math.sin(angle) / (2 * q);
  const feedback = 2 * Math.cos(angle);
  let last = 0;
  let beforeLast = 0;
  return drive.map((value, i) => {
    const input = alpha * (value - (i < 2 ? 0 : drive[i - 2]!));
    const output = (input + feedback * last - (1 - alpha) * beforeLast) / (1 + alpha);
    beforeLast = last;
    last = output;
    return output;
  });
}
