import { toSpectrum, type Colour } from '../dsp/colour';
import { ease } from '../dsp/curves';
import type { Loop } from '../dsp/loop';
import type { Random, Range } from '../dsp/random';
import { RING_OUT } from '../dsp/resonance';
import { addAt, sample, silence, TAU, type Signal } from '../dsp/signal';
import { scatter, type Shower } from '../dsp/timing';

/**
 * Trapped air rings at a pitch set by its size, loses energy to heat and radiation, and sharpens as it
 * nears the surface. `strength` is the root of its energy.
 */
function bubble(random: Random, hz: number, strength: number): Signal {
  const damping = (20 + 0.043 * hz + 0.0014 * hz ** 1.5) * random.logBetween(0.8, 1.8);
  const rise = 0.12 * random.unit() ** 2 * damping;
  const gain = strength * Math.sqrt(damping);
  return sample(
    RING_OUT / damping,
    (t) => gain * ease(t * hz) * Math.exp(-damping * t) * Math.sin(TAU * hz * t * (1 + (rise * t) / 2)),
  );
}

/** Separate bubbles of every size that `colour` spans, with `colour` as their level in each octave. */
export function bubbles(loop: Loop, colour: Colour, shower: Shower): Signal {
  const strengthAt = toSpectrum(colour);
  const pitches = Object.keys(colour).map(Number);
  return scatter(loop, shower, (random) => {
    const hz = random.logBetween(Math.min(...pitches), Math.max(...pitches));
    return bubble(random, hz, strengthAt(hz));
  });
}

const GURGLE_S = 0.5;

/** Water folds over a pocket of air, which rings at a pitch within `hz` and breaks into smaller bubbles. */
export function gurgles(loop: Loop, hz: Range, shower: Shower): Signal {
  return scatter(loop, shower, (random) => {
    const gurgle = silence(GURGLE_S);
    const pocketHz = random.logBetween(...hz);
    const breakUpS = random.logBetween(0.015, 0.12);
    addAt(gurgle, bubble(random, pocketHz, 1), 0);
    for (let pieces = random.count(3, 9); pieces > 0; pieces--) {
      const ratio = random.logBetween(1.1, 6);
      const piece = bubble(random, pocketHz * ratio, (0.6 * random.gain(4)) / Math.sqrt(ratio));
      addAt(gurgle, piece, breakUpS * random.unit() ** 2);
    }
    return gurgle;
  });
}
