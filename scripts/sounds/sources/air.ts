import { toSpectrum, type Colour } from '../dsp/colour';
import { flutter, tabulate, turbulence, type Curve, type Eddies } from '../dsp/curves';
import type { Loop } from '../dsp/loop';
import { movingNoise, wash } from '../dsp/noise';
import type { Signal } from '../dsp/signal';

/** Wind speed against its mean. Gusts level off, so that none leaps out. */
export function gusts(loop: Loop, gustiness: number, eddies: Eddies): Curve {
  const wander = turbulence(loop, eddies);
  return tabulate(loop, (t) => Math.exp(2 * gustiness * Math.tanh(wander(t) / 2)));
}

/** Air tumbling over the land, with `colour` at the mean speed. Faster air is both louder and higher. */
export function rush(loop: Loop, speed: Curve, colour: Colour): Signal {
  const gainAt = toSpectrum(colour);
  return movingNoise(loop, (t) => {
    const now = speed(t);
    const gain = now ** 1.5;
    return (hz) => gain * gainAt(hz / now);
  });
}

/**
 * Branches and rock edges shed vortices at a pitch that follows the wind. Each stands in its own eddies and
 * is a band of noise, so that together they sigh and never hold a siren's clean tone.
 */
export function sough(loop: Loop, speed: Curve, pitchesHz: readonly number[], q: number): Signal {
  const random = loop.nextRandom();
  const lowestHz = Math.min(...pitchesHz);
  const obstacles = pitchesHz.map((hz) => ({
    hz,
    lagS: random.between(0, 0.9),
    eddy: flutter(loop, 0.5, { hz: 0.4, octaves: 3 }),
    exposure: flutter(loop, 3.5, { hz: 0.12, octaves: 3 }),
  }));
  return movingNoise(loop, (t) => {
    const tones = obstacles.map(({ hz, lagS, eddy, exposure }) => {
      const local = speed(t - lagS) * eddy(t);
      return { centreHz: hz * local ** 0.45, strength: ((local ** 2 * exposure(t) * lowestHz) / hz) ** 2 };
    });
    return (hz) => {
      let sum = 0;
      for (const { centreHz, strength } of tones) {
        sum += strength / (1 + (q * (hz / centreHz - centreHz / hz)) ** 2) ** 2;
      }
      return Math.sqrt(sum);
    };
  });
}

/** The hush of a calm day outdoors, which keeps the pauses between calls from being dead silence. */
export const stillAir = (loop: Loop): Signal =>
  wash(loop, { 60: 0, 200: -2, 600: -3, 2000: -8, 6000: -15, 14_000: -26 }, flutter(loop, 0.8, { hz: 0.2 }));
