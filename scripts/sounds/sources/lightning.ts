import { createNoise2D } from 'simplex-noise';

import { ease } from '../dsp/curves';
import type { Random } from '../dsp/random';
import { addAt, sample, silence, times, total, type Signal } from '../dsp/signal';

const SEGMENTS = 2600;
const TAIL_S = 0.2;

/** The N-shaped pressure wave of one segment, its two shocks rounded over `blurS` by the air. */
function shock(widthS: number, blurS: number): Signal {
  const marginS = 5 * blurS;
  return sample(widthS + 2 * marginS, (t) => {
    const since = t - marginS;
    return (1 - (2 * since) / widthS) * (Math.tanh(since / blurS) - Math.tanh((since - widthS) / blurS));
  });
}

/**
 * Every segment of a crooked channel bangs at once, and the bangs arrive over `seconds`, the furthest last
 * and dullest. Stretches that lie side-on arrive together as claps; those that point away make the rumble.
 * The first `buildS` swell from nothing, so that no peal startles.
 */
export function peal(random: Random, seconds: number, buildS: number): Signal {
  const bend = createNoise2D(random.unit);
  const recessions = times(SEGMENTS, (i) => {
    const along = i / SEGMENTS;
    return Math.exp(1.1 * bend(along * 8, 0.5) + 1.1 * bend(along * 28, 9.5) + 0.9 * bend(along * 90, 19.5));
  });
  const depth = total(recessions);
  const nearBlurS = random.logBetween(0.00007, 0.0004);
  const sound = silence(seconds + TAIL_S);
  let progress = 0;
  for (const recession of recessions) {
    progress += recession / depth;
    const atS = progress * seconds + random.between(0, 0.02);
    const blurS = nearBlurS * 6 ** progress * random.logBetween(0.6, 2.5);
    const fade = ease(atS / buildS) * Math.exp(-1.4 * progress) * ease((1 - progress) / 0.35);
    addAt(
      sound,
      shock(random.logBetween(0.001, 0.011) + 2 * blurS, blurS),
      atS,
      (fade * random.gain(5)) / recession ** 0.45,
    );
  }
  return sound;
}
