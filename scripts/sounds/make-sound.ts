import { join } from 'node:path';

import { SAMPLE_RATE, type SoundId } from '@/constants/sounds';

import { CATALOGUE } from './catalogue';
import { createLoop } from './dsp/loop';
import { peak } from './dsp/signal';
import { decode, encode, measureLoudness } from './output/ffmpeg';
import { master } from './output/master';
import { FRAME_SAMPLES, MARGIN_S, seamErrorDb, writeMp3 } from './output/mp3';
import { findOpenings } from './output/openings';
import { findRests, startQuietly } from './output/rests';

/** A sound's entry in loops.json. */
export type LoopEntry = { startS: number; loopS: number; peak: number; rests: number[]; openings: number[] };

const FEWEST_RESTS = 4;

/** Synthesises one sound into `folder`, and measures the file that it wrote. */
export function makeSound(id: SoundId, folder: string, keepWav: boolean) {
  const { recipe, frames, phrased } = CATALOGUE[id];
  const loopS = (frames * FRAME_SAMPLES) / SAMPLE_RATE;
  const sound = startQuietly(master(recipe(createLoop(id, loopS))));
  const rests = phrased ? findRests(sound) : [];
  if (phrased && rests.length < FEWEST_RESTS) {
    throw new Error(`${id} has ${rests.length} rests and needs ${FEWEST_RESTS}. Lengthen its pauses.`);
  }

  const path = join(folder, `${id}.mp3`);
  writeMp3(sound, path);
  if (keepWav) encode(sound, join(folder, `${id}.wav`), ['-c:a', 'pcm_f32le']);

  const decoded = decode(path);
  const entry: LoopEntry = {
    startS: MARGIN_S,
    loopS,
    peak: Math.ceil(peak(decoded) * 1e4) / 1e4,
    rests,
    openings: findOpenings(sound),
  };
  return { entry, ...measureLoudness(path), seamErrorDb: seamErrorDb(decoded, loopS) };
}
