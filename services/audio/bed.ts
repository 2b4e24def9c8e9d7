import { around, between, LEVEL_DRIFT, type Motion, type Random } from './motion';
import type { Track } from './track';
import type { BedVoicing } from './voicing';
import type { GraphNode, Param } from './web-audio';

const SIDE_PAN = 0.85;
/** Two sides at this gain are as loud as the file. */
const PER_SIDE = Math.SQRT1_2;
const SHORTEST_GLIDE_S = 15;
const LONGEST_GLIDE_S = 45;

/**
 * Makes a mono source wide by letting one side trail the other. Both branches begin with a panner,
 * because natively a gain or a delay writes over its input, which the other branch shares.
 */
function widen({ context, source }: Track, lagS: number, into: GraphNode) {
  const [leading, trailing] = [context.createStereoPanner(), context.createStereoPanner()];
  const delay = context.createDelay();
  leading.pan.value = -Math.sign(lagS) * SIDE_PAN;
  trailing.pan.value = Math.sign(lagS) * SIDE_PAN;
  delay.delayTime.value = Math.abs(lagS);
  source.connect(leading);
  source.connect(trailing);
  leading.connect(into);
  trailing.connect(delay);
  delay.connect(into);
}

/** Returns what glides a parameter on to its next value. */
function wander(param: Param, draw: () => number) {
  let value = draw();
  param.value = value;
  return (from: number, until: number) => {
    param.setValueAtTime(value, from);
    value = draw();
    param.linearRampToValueAtTime(value, until);
  };
}

/** Spreads an unbroken sound over both sides, and lets its speed and level wander slowly. */
export function wireBed(track: Track, voicing: BedVoicing, random: Random): Motion {
  const breath = track.context.createGain();
  widen(track, voicing.lagS, breath);
  breath.connect(track.level.node);
  const glides = [
    wander(track.source.playbackRate, () => around(random, 1, voicing.drift)),
    wander(breath.gain, () => PER_SIDE * around(random, 1, LEVEL_DRIFT)),
  ];

  return {
    planNext(from) {
      const until = from + between(random, SHORTEST_GLIDE_S, LONGEST_GLIDE_S);
      glides.forEach((glide) => glide(from, until));
      return until;
    },
  };
}
