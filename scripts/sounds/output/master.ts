import { equalise } from '../dsp/colour';
import { ease } from '../dsp/curves';
import { fromDb, scale, toSamples, wrap, type Signal } from '../dsp/signal';
import { measureLoudness } from './ffmpeg';

const TARGET_LUFS = -24;

const CEILING = fromDb(-7.5);
const DIP = toSamples(0.012);

/** Rumble below hearing only spends headroom. */
const AUDIBLE = { 15: -40, 45: 0 };

/** The gain that brings a file or samples to the common loudness. */
export const gainToTarget = (source: string | Signal) => fromDb(TARGET_LUFS - measureLoudness(source).lufs);

/** Dips the gain smoothly round each of the few peaks above the ceiling. */
function limit(loop: Signal): Signal {
  const gains = new Float32Array(loop.length).fill(1);
  loop.forEach((value, at) => {
    const excess = 1 - CEILING / Math.abs(value);
    if (excess <= 0) return;
    for (let offset = -DIP; offset <= DIP; offset++) {
      const i = wrap(at + offset, loop.length);
      gains[i] = Math.min(gains[i]!, 1 - excess * ease(1 - Math.abs(offset) / DIP));
    }
  });
  return loop.map((value, i) => value * gains[i]!);
}

export function master(loop: Signal): Signal {
  const audible = equalise(loop, AUDIBLE);
  return limit(scale(audible, gainToTarget(audible)));
}
