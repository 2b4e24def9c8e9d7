import type { Random } from '../dsp/random';
import { ring, RING_OUT } from '../dsp/resonance';
import { addAt, silence, type Signal } from '../dsp/signal';

/** The bending modes of a tube that hangs free. They are not harmonics, and the high ones die first. */
const MODES = [
  { ratio: 1, gain: 0.7, decayS: 1 },
  { ratio: 2.73, gain: 1, decayS: 0.65 },
  { ratio: 5.27, gain: 0.45, decayS: 0.28 },
  { ratio: 8.55, gain: 0.2, decayS: 0.12 },
];

const LONGEST_S = RING_OUT * Math.max(...MODES.map(({ decayS }) => decayS));
const HIGHEST_HZ = 14_000;

/** A tube tuned to `hz`, hit by a wooden clapper with a `force` up to 1. A harder hit is brighter. */
export function strike(random: Random, hz: number, force: number): Signal {
  const sound = silence(LONGEST_S);
  MODES.forEach(({ ratio, gain, decayS }, mode) => {
    if (hz * ratio > HIGHEST_HZ) return;
    const strength = gain * force ** (1 + 0.3 * mode) * random.gain(2.5);
    // No tube is quite round, so each mode is a close pair that beats, shared out by the angle of the hit.
    const angle = random.between(0.15, 0.7);
    addAt(sound, ring(hz * ratio, decayS), 0, strength * Math.cos(angle));
    addAt(sound, ring(hz * ratio * 1.0011, decayS), 0, strength * Math.sin(angle));
  });
  addAt(sound, ring(random.between(600, 900), 0.005), 0, 0.25 * force);
  return sound;
}
