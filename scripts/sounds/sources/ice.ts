import { createNoise2D } from 'simplex-noise';

import { ease, surge } from '../dsp/curves';
import type { Random } from '../dsp/random';
import { resonate } from '../dsp/resonance';
import { addAt, fromDb, mix, sample, silence, TAU, times, type Layer, type Signal } from '../dsp/signal';

const PLATE_MODES = 14;
const RING_S = 0.3;

/** Two faces of a crack stick and slip, faster as the strain grows, and each slip knocks on the sheet. */
export function creak(random: Random, seconds: number): Signal {
  const noise = createNoise2D(random.unit);
  const slipsPerS = random.logBetween(45, 170);
  const slips = silence(seconds + RING_S);
  for (let atS = 0; atS < seconds;) {
    const strain = Math.sin((Math.PI * atS) / seconds);
    const catching = fromDb(13 * noise(7 * atS, 0.5));
    const slip = sample(0.005, (t) => (1 + 0.5 * random.normal()) * surge(t, 0.0001, 0.0006));
    addAt(slips, slip, atS, strain * catching * random.gain(3));
    atS += random.logBetween(0.7, 1.4) / (slipsPerS * (0.3 + strain) * 2 ** noise(2.5 * atS, 9.5));
  }
  const lowestHz = random.logBetween(260, 400);
  return mix(
    ...times(PLATE_MODES, (mode): Layer => {
      const hz = lowestHz * 1.29 ** mode * random.vary(0.1);
      return [3 * random.normal() - 0.8 * Math.abs(mode - 4), resonate(slips, hz, random.between(6, 14))];
    }),
  );
}

const CHIRP_TOP_HZ = 7000;
const CHIRP_BOTTOM_HZ = 220;

/**
 * A crack heard through the sheet. Bending waves travel as the root of their frequency, so the pitch that
 * arrives falls as 1/t², and the further the crack the longer the fall.
 */
export function chirp(random: Random, seconds: number): Signal {
  const noise = createNoise2D(random.unit);
  const firstS = seconds / (Math.sqrt(CHIRP_TOP_HZ / CHIRP_BOTTOM_HZ) - 1);
  const path = (detour: number) =>
    sample(seconds * detour, (t) => {
      const progress = t / (seconds * detour);
      const leadS = firstS * detour;
      const gain = ease(progress / 0.2) * (1 - progress) ** 1.5 * (1 + 0.6 * noise(40 * t, 50 * detour));
      return gain * Math.sin((TAU * CHIRP_TOP_HZ * leadS ** 2) / (leadS + t));
    });
  return mix([0, path(1)], [-6, path(random.between(1.08, 1.25))], [-11, path(random.between(1.3, 1.7))]);
}
