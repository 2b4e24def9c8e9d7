import { flutter, surge, tabulate, type Curve } from '../dsp/curves';
import type { Loop } from '../dsp/loop';
import type { Range } from '../dsp/random';
import { times, wrap } from '../dsp/signal';
import { slots } from '../dsp/timing';

type Swell = {
  /** Waves in one loop. */
  waves: number;
  /** A crest breaks in this many sections, one after another along the shore. */
  sections: Range;
  /** Seconds from the first section to the last. */
  peelS: number;
  /** Seconds that a section takes to fall. */
  fallS: number;
  /** The time constant of the run up the beach. */
  runS: number;
  /** The level of the sea between waves, against a breaking section. */
  lull: number;
  /** How roughly the white water tumbles. */
  churnDb: number;
};

/** How loud each stage of the waves is over time. */
type Surf = Record<'rise' | 'plunge' | 'tumble' | 'foam' | 'drain', Curve>;

export function surf(loop: Loop, { waves, sections, peelS, fallS, runS, lull, churnDb }: Swell): Surf {
  const random = loop.nextRandom();
  const breaks = slots(loop, waves, 0.45).flatMap(({ startS }) => {
    const height = random.logBetween(0.55, 1);
    const count = random.count(...sections);
    return times(count, (section) => ({
      atS: startS + (peelS * (section + random.unit())) / count,
      size: height * random.logBetween(0.4, 1),
      pace: random.logBetween(0.7, 1.4),
    }));
  });
  const stage = (delayS: number, riseS: number, decayS: number) => {
    const churn = flutter(loop, churnDb, { hz: 1, octaves: 5, persistence: 0.8 });
    return tabulate(loop, (t) => {
      const levels = breaks.map(
        ({ atS, size, pace }) => size * surge(wrap(t - atS - delayS, loop.seconds) * pace, riseS, decayS),
      );
      return Math.hypot(lull, ...levels) * churn(t);
    });
  };

  return {
    rise: stage(-1.5 * runS, 1.8 * runS, runS),
    plunge: stage(0, 0.7 * fallS, 0.5 * runS),
    tumble: stage(0, fallS, runS),
    foam: stage(0, fallS + 0.4 * runS, 1.3 * runS),
    drain: stage(1.2 * runS, 1.2 * runS, runS),
  };
}
