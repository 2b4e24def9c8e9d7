import { surge } from '../dsp/curves';
import type { Loop } from '../dsp/loop';
import type { Range } from '../dsp/random';
import { resonate, RING_OUT } from '../dsp/resonance';
import { energy, sample, scale, type Signal } from '../dsp/signal';
import { scatter, type Shower } from '../dsp/timing';

type Surface = {
  /** Where the things that are hit resonate. */
  hz: Range;
  q: number;
  /** The time constant of the contact: a drop spreading, or a leaf brushing past another. */
  contactS: Range;
};

export const WET_LEAVES: Surface = { hz: [900, 6000], q: 1.6, contactS: [0.001, 0.005] };
export const SOIL: Surface = { hz: [250, 1000], q: 1.8, contactS: [0.002, 0.006] };
export const SPRAY: Surface = { hz: [3000, 11_000], q: 1.2, contactS: [0.0005, 0.003] };
export const OPEN_WATER: Surface = { hz: [400, 3000], q: 0.7, contactS: [0.008, 0.05] };
export const SHINGLE: Surface = { hz: [1500, 6000], q: 5, contactS: [0.0005, 0.002] };
export const ICE_SHEET: Surface = { hz: [250, 3500], q: 0.7, contactS: [0.012, 0.04] };
export const FOLIAGE: Surface = { hz: [1500, 7000], q: 1.2, contactS: [0.004, 0.02] };

/** Small things hitting a surface. Each is a short, rough push on one damped resonance. */
export function impacts(loop: Loop, surface: Surface, shower: Shower): Signal {
  return scatter(loop, shower, (random) => {
    const hz = random.logBetween(...surface.hz);
    const contactS = random.logBetween(...surface.contactS);
    const seconds = RING_OUT * (contactS + surface.q / (Math.PI * hz));
    const push = sample(seconds, (t) => random.between(-1, 1) * surge(t, contactS / 3, contactS));
    const impact = resonate(push, hz, surface.q);
    return scale(impact, energy(impact) ** -0.5);
  });
}
