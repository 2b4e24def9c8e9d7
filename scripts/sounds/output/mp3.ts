import { SAMPLE_RATE } from '@/constants/sounds';

import { duration, readLoop, rms, scale, toDb, type Signal } from '../dsp/signal';
import { encode } from './ffmpeg';
import { gainToTarget } from './master';

export const FRAME_SAMPLES = 1152;

/** Seconds of the loop's own continuation on each side of it. */
export const MARGIN_S = 0.25;

/** What a decoder that keeps the padding puts before the first sample. */
const PADDING_S = 1105 / SAMPLE_RATE;

const CODEC = ['-c:a', 'libmp3lame', '-b:a', '96k', '-reservoir', '0', '-id3v2_version', '0'];

export function writeMp3(loop: Signal, path: string) {
  const padded = readLoop(loop, -MARGIN_S, duration(loop) + 2 * MARGIN_S);
  // The encoder changes the level a little, so a first pass finds out by how much.
  encode(padded, path, CODEC);
  encode(scale(padded, gainToTarget(path)), path, CODEC);
}

/** How much the two ends of a decoded loop differ, against its level, wherever a decoder puts the seam. */
export function seamErrorDb(decoded: Signal, loopS: number): number {
  const around = (atS: number) => readLoop(decoded, atS - PADDING_S, 2 * PADDING_S);
  const end = around(MARGIN_S + loopS);
  return toDb(rms(around(MARGIN_S).map((value, i) => value - end[i]!)) / rms(decoded));
}
