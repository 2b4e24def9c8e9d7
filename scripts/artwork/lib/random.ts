import { randomLcg, randomUniform } from 'd3-random';
import { createNoise2D } from 'simplex-noise';

export type Random = ReturnType<typeof seeded>;

/** Every part takes its own seed, so that what one weather adds never moves the rest. */
export function seeded(seed: number) {
  const source = randomLcg(Math.abs(Math.sin(seed + 1)));
  const uniform = randomUniform.source(source);
  const noise = createNoise2D(source);
  return {
    between: (min: number, max: number) => uniform(min, max)(),
    chance: (probability: number) => source() < probability,
    /** Smooth noise from -1 to 1. */
    noise: (x: number, y = 0.5) => noise(x, y),
    /** Noise with finer detail on top, from about -1 to 1. */
    rough: (x: number, y = 0.5) =>
      [1, 2.1, 4.3, 8.9].reduce((sum, octave) => sum + noise(x * octave, y * octave) / octave, 0) / 1.5,
  };
}

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: Math.round(count) }, (_, index) => make(index));
