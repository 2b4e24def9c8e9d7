import { PRAISE_LINES, type CoachLine } from '@/constants/coach';
import { shownCalm } from '@/engine/drive/calm';
import { wholeMinutes } from '@/engine/drive/conduct';
import type { Drive } from '@/engine/drive/drive';
import { secondsBetween } from '@/engine/drive/samples';

const QUIET_GAP_S = 45;
const LOW_CALM = 40;

export type Coach = {
  /** The last thing said, and when in the drive. */
  cue: { line: CoachLine; atMs: number } | null;
  /** Whether this fall of calm has had its line. */
  soothed: boolean;
  praises: number;
};

export const QUIET_COACH: Coach = { cue: null, soothed: false, praises: 0 };

/** Decides what the coach says about one step of a drive. A new `cue` is a line to speak now. */
export function advise(coach: Coach, before: Drive, after: Drive, maySpeak: boolean): Coach {
  const calmIsLow = shownCalm(after.conduct.calm) < LOW_CALM;
  const silent = { ...coach, soothed: coach.soothed && calmIsLow };
  const rested = !coach.cue || secondsBetween(coach.cue.atMs, after.elapsedMs) >= QUIET_GAP_S;
  if (!maySpeak || !rested) return silent;

  const say = (line: CoachLine) => ({ ...silent, cue: { line, atMs: after.elapsedMs } });
  if (calmIsLow && !coach.soothed) return { ...say('low_calm'), soothed: true };
  if (after.conduct.brakes.count > before.conduct.brakes.count) return say('brake');

  const praise = earnsPraise(before, after) && PRAISE_LINES[coach.praises % PRAISE_LINES.length];
  return praise ? { ...say(praise), praises: coach.praises + 1 } : silent;
}

/** The 1st, 5th and 15th minute of a streak, then every 15th: an hour of motorway must not bring sixty. */
function earnsPraise(before: Drive, after: Drive): boolean {
  const minute = wholeMinutes(after.conduct.streakMs);
  return (
    minute > wholeMinutes(before.conduct.streakMs) && (minute === 1 || minute === 5 || minute % 15 === 0)
  );
}
