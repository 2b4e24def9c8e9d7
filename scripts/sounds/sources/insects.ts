import { ease, turbulence } from '../dsp/curves';
import type { Loop } from '../dsp/loop';
import type { Random, Range } from '../dsp/random';
import { addAt, mix, sample, silence, TAU, times, type Layer, type Signal } from '../dsp/signal';
import { slots } from '../dsp/timing';

type Insect = {
  /** The resonance of the wings. */
  hz: Range;
  strokesPerS: number;
  strokesPerChirp: Range;
  chirpsPerS: Range;
};

export const FIELD_CRICKET: Insect = {
  hz: [4000, 5200],
  strokesPerS: 29,
  strokesPerChirp: [4, 5],
  chirpsPerS: [1.5, 2.7],
};
export const TREE_CRICKET: Insect = {
  hz: [2200, 3200],
  strokesPerS: 46,
  strokesPerChirp: [14, 22],
  chirpsPerS: [0.9, 1.5],
};
export const GROUND_CRICKET: Insect = {
  hz: [6500, 10_500],
  strokesPerS: 62,
  strokesPerChirp: [25, 45],
  chirpsPerS: [0.8, 1.3],
};

/** One closing of the wings. The scraper slows along the file, so the pitch sags. */
const stroke = (random: Random, hz: number, seconds: number): Signal =>
  sample(seconds, (t) => {
    const progress = t / seconds;
    const phase = TAU * hz * t * (1.02 - 0.025 * progress ** 2);
    const overtone = hz < 7000 ? 0.04 * Math.sin(2 * phase) : 0;
    const scrape = random.between(-0.05, 0.05);
    return ease(progress / 0.35) * ease((1 - progress) / 0.45) * (Math.sin(phase) + overtone + scrape);
  });

function singer(loop: Loop, insect: Insect): Signal {
  const random = loop.nextRandom();
  const hz = random.between(...insect.hz);
  const strokeS = random.vary(0.1) / insect.strokesPerS;
  const eagerness = turbulence(loop, { hz: 0.12, octaves: 2 });
  const song = silence(loop.seconds);
  const offsetS = random.between(0, loop.seconds);
  for (const { startS } of slots(
    loop,
    Math.round(loop.seconds * random.between(...insect.chirpsPerS)),
    0.16,
  )) {
    const strokes = random.count(...insect.strokesPerChirp);
    const effort = ease(0.8 + 0.25 * eagerness(startS));
    for (let i = 0; i < strokes; i++) {
      const gain = effort * Math.sin((Math.PI * (i + 0.7)) / (strokes + 1)) ** 0.6 * random.gain(1);
      addAt(
        song,
        stroke(random, hz * random.vary(0.006), 0.62 * strokeS),
        offsetS + startS + i * strokeS,
        gain,
      );
    }
  }
  return song;
}

/** Insects of one kind, each with its own pitch and tempo, and each further off than the last. */
export const chorus = (loop: Loop, insect: Insect, singers: number): Signal =>
  mix(...times(singers, (i): Layer => [-7 * Math.log(1 + i), singer(loop, insect)]));
