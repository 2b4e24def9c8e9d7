import { surge } from '../dsp/curves';
import type { Random } from '../dsp/random';
import { resonate, ring, RING_OUT } from '../dsp/resonance';
import { addAt, sample, silence, type Signal } from '../dsp/signal';

/** The bending modes of a tube that hangs free. They are not harmonics, and the high ones die first. */
const MODES = [
  { ratio: 1, gain: 0.6, decayS: 1.05 },
  { ratio: 2.73, gain: 1, decayS: 0.5 },
  { ratio: 5.27, gain: 0.7, decayS: 0.2 },
  { ratio: 8.55, gain: 0.35, decayS: 0.09 },
];

const LONGEST_S = RING_OUT * Math.max(...MODES.map(({ decayS }) => decayS));
const HIGHEST_HZ = 14_000;

/** Bending along the cord dies this much sooner than bending across it. */
const CORD_DAMPING = 3;

/** A tube tuned to `hz`, hit by a wooden clapper with a `force` up to 1. A harder hit is brighter. */
export function strike(random: Random, hz: number, force: number): Signal {
  const sound = silence(LONGEST_S);
  MODES.forEach(({ ratio, gain, decayS }, mode) => {
    if (hz * ratio > HIGHEST_HZ) return;
    const strength = gain * force ** (1 + 0.3 * mode) * random.gain(2.5);
    // No tube is quite round, so each mode is a close pair that beats, shared out by the angle of the hit.
    const angle = random.between(0.5, 1.2);
    addAt(sound, ring(hz * ratio, decayS), 0, strength * Math.cos(angle));
    addAt(sound, ring(hz * ratio * 1.0016, decayS / CORD_DAMPING), 0, strength * Math.sin(angle));
  });
  const knock = sample(0.03, (t) => random.normal() * surge(t, 0.0005, 0.004));
  addAt(sound, resonate(knock, random.between(900, 1800), 0.6), 0, 1.5 * force);
  return sound;
}
