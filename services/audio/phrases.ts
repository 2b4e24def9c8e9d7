import { SAMPLE_RATE } from '@/constants/sounds';
import type { Loop } from './loops';
import { around, LEVEL_DRIFT, type Motion, type Random } from './motion';
import type { Track } from './track';
import type { PhraseVoicing } from './voicing';

const WIDEST_PAN = 0.5;
const EDGE_S = 0.2;
const SHORTEST_GAP_S = 0.05;
const BLOCK_S = 128 / SAMPLE_RATE;

/** Speed is read once a block. Changes made mid-block are all equally late, so no error builds up. */
const midBlock = (time: number) => (Math.floor(time / BLOCK_S) + 0.5) * BLOCK_S;

/**
 * Holds the source still for a random time at each rest, then plays the next phrase at a new speed,
 * level and direction. A source cannot be asked where it is, so its position is worked out here.
 */
export function wirePhrases(
  track: Track,
  loop: Loop,
  offsetS: number,
  voicing: PhraseVoicing,
  random: Random,
): Motion {
  const { context, source, level } = track;
  const { loopS } = loop;
  const rests = loop.rests.length > 0 ? loop.rests : [0];
  const gate = context.createGain();
  const panner = context.createStereoPanner();
  source.connect(gate);
  gate.connect(panner);
  panner.connect(level.node);
  panner.pan.value = around(random, 0, WIDEST_PAN);

  const toNextRest = (position: number) =>
    Math.min(...rests.map((rest) => (rest - position + loopS) % loopS || loopS));

  let phrase = { time: context.currentTime, position: offsetS, speed: 1, gain: 1 };
  const positionAt = (time: number) => (phrase.position + (time - phrase.time) * phrase.speed) % loopS;

  const nextRestAfter = (time: number) => midBlock(time + toNextRest(positionAt(time)) / phrase.speed);

  return {
    planNext(from) {
      const rest = nextRestAfter(from + EDGE_S + BLOCK_S);
      gate.gain.setValueAtTime(phrase.gain, rest - EDGE_S);
      gate.gain.linearRampToValueAtTime(0, rest);
      source.playbackRate.setValueAtTime(0, rest);

      phrase = {
        time: midBlock(rest + SHORTEST_GAP_S + voicing.gapS * random() ** 2),
        position: positionAt(rest),
        speed: around(random, 1, voicing.drift),
        gain: around(random, 1, LEVEL_DRIFT),
      };
      source.playbackRate.setValueAtTime(phrase.speed, phrase.time);
      panner.pan.setValueAtTime(around(random, 0, WIDEST_PAN), phrase.time);
      gate.gain.setValueAtTime(0, phrase.time);
      gate.gain.linearRampToValueAtTime(phrase.gain, phrase.time + EDGE_S);
      return phrase.time + EDGE_S;
    },
  };
}
