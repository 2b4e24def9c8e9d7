import type { SoundId } from '@/constants/sounds';
import { wireBed } from './bed';
import { LOOPS } from './loops';
import type { Random } from './motion';
import { wirePhrases } from './phrases';
import type { Track } from './track';
import { VOICINGS } from './voicing';

/** Motion is scheduled this far ahead, so late ticks go unheard. With no ticks a layer just loops. */
const PLAN_AHEAD_S = 5;

export type LoopingLayer = Track & { planAhead(): void };

/** Starts a track looping from one of its openings, chosen at random. */
export function startLayer(sound: SoundId, track: Track, random: Random): LoopingLayer {
  const { context, source } = track;
  const loop = LOOPS[sound];
  const voicing = VOICINGS[sound];
  source.loop = true;
  source.loopStart = loop.startS;
  source.loopEnd = loop.startS + loop.loopS;

  const offsetS = loop.openings[Math.floor(random() * loop.openings.length)] ?? 0;
  const motion =
    voicing.kind === 'bed'
      ? wireBed(track, voicing, random)
      : wirePhrases(track, loop, offsetS, voicing, random);
  source.start(context.currentTime, loop.startS + offsetS);

  let plannedUntil = 0;
  function planAhead() {
    const now = context.currentTime;
    while (plannedUntil < now + PLAN_AHEAD_S) plannedUntil = motion.planNext(Math.max(now, plannedUntil));
  }

  planAhead();
  return { ...track, planAhead };
}
