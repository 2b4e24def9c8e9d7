import { createNoise2D } from 'simplex-noise';

import type { Loop } from './loop';
import { fromDb, TAU, times, total, wrap } from './signal';

/** A control value at a time in seconds. */
export type Curve = (t: number) => number;

const TABLE_RATE = 500;
const SIMPLEX_DEVIATION = 0.44;

export const steady: Curve = () => 1;

export const product =
  (a: Curve, b: Curve): Curve =>
  (t) =>
    a(t) * b(t);

export const power =
  (curve: Curve, exponent: number): Curve =>
  (t) =>
    curve(t) ** exponent;

/** Eases from 0 to 1 as `x` goes from 0 to 1. */
export const ease = (x: number) => (x <= 0 ? 0 : x >= 1 ? 1 : x * x * (3 - 2 * x));

/** Rises to 1 in `riseS`, then dies away with the time constant `decayS`. */
export const surge = (t: number, riseS: number, decayS: number) =>
  t < riseS ? ease(t / riseS) : Math.exp((riseS - t) / decayS);

/** A periodic copy of `curve` that is cheap enough to read for every sample. */
export function tabulate(loop: Loop, curve: Curve): Curve {
  const size = Math.round(loop.seconds * TABLE_RATE);
  const table = times(size, (i) => curve((i / size) * loop.seconds));
  return (t) => {
    const place = wrap(t / loop.seconds, 1) * size;
    const i = Math.floor(place);
    const before = table[i % size]!;
    return before + (table[(i + 1) % size]! - before) * (place - i);
  };
}

export type Eddies = {
  /** The rate of the slowest change. */
  hz: number;
  /** How many ever faster eddies ride on it. */
  octaves?: number;
  /** Each octave's strength against the one before. */
  persistence?: number;
};

/** Periodic turbulence around 0 with a deviation near 1: simplex noise read along a circle. */
export function turbulence(loop: Loop, { hz, octaves = 1, persistence = 0.7 }: Eddies): Curve {
  const random = loop.nextRandom();
  const eddies = times(octaves, (octave) => ({
    noise: createNoise2D(random.unit),
    radius: (1.5 * hz * 2 ** octave * loop.seconds) / TAU,
    weight: persistence ** octave,
  }));
  const deviation = SIMPLEX_DEVIATION * Math.hypot(...eddies.map(({ weight }) => weight));
  return tabulate(loop, (t) => {
    const angle = (TAU * t) / loop.seconds;
    const [x, y] = [Math.cos(angle), Math.sin(angle)];
    return (
      total(eddies.map(({ noise, radius, weight }) => weight * noise(radius * x, radius * y))) / deviation
    );
  });
}

/** Turbulence as a gain that deviates by `depthDb`. */
export function flutter(loop: Loop, depthDb: number, eddies: Eddies): Curve {
  const wander = turbulence(loop, eddies);
  return tabulate(loop, (t) => fromDb(depthDb * wander(t)));
}
