import { equalise } from '../dsp/colour';
import type { Loop } from '../dsp/loop';
import { wash } from '../dsp/noise';
import { addAt, mix, rms, silence, type Signal } from '../dsp/signal';
import { outdoors, VALLEY } from '../dsp/space';
import { slots } from '../dsp/timing';
import { peal } from '../sources/lightning';

const PEALS = 6;
const PAUSE_S = 0.6;

/** A storm some way off, whose peals roll round the hills. */
export function thunder(loop: Loop): Signal {
  const peals = silence(loop.seconds);
  for (const { startS, seconds } of slots(loop, PEALS, 0.4)) {
    const random = loop.nextRandom();
    const sound = peal(random, seconds - PAUSE_S, random.between(1.6, 2.6));
    addAt(peals, sound, startS, random.logBetween(0.65, 1) / rms(sound));
  }
  return mix(
    [0, outdoors(loop, VALLEY, -4, equalise(peals, { 40: -8, 250: 0 }))],
    [-25, wash(loop, { 60: 0, 200: -2, 1000: -13, 8000: -30 })],
  );
}
