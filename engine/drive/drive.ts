import {
  GAP_S,
  IDLE_END_S,
  LOST_SIGNAL_S,
  RESTING_CALM,
  SILENT_END_S,
  UNLOCK_SPEED,
  type Sensitivity,
} from '@/constants/drive';
import type { Conditions } from '@/engine/sound/types';
import { extend, type Chain } from '@/utils/chain';

import { markCalm } from './calm-series';
import { FRESH_CONDUCT, judge, type Conduct } from './conduct';
import { measure, type Reading } from './motion';
import { isMoving, isUsable, secondsBetween } from './samples';
import { admit, startTimeline, type Timeline } from './timeline';
import type { CalmPoint, SpeedSample } from './types';

/** A drive in progress. Apart from `startedAtMs`, its moments are milliseconds since it began. */
export type Drive = {
  startedAtMs: number;
  /** The present, and when a sample was last kept, on the steady clock. */
  elapsedMs: number;
  heardMs: number;
  timeline: Timeline;
  last: Reading | null;
  recent: Reading[];
  conduct: Conduct;
  calmSeries: Chain<CalmPoint>;
  distanceM: number;
  /** Each time that the signal was lost and came back. */
  outages: Chain<{ fromMs: number; toMs: number }>;
  unlocks: number;
  idleSinceMs: number | null;
  /** Set once the drive has ended by itself. */
  endMs: number | null;
};

export const startDrive = (startedAtMs: number): Drive => ({
  startedAtMs,
  elapsedMs: 0,
  heardMs: 0,
  timeline: startTimeline(startedAtMs),
  last: null,
  recent: [],
  conduct: FRESH_CONDUCT,
  calmSeries: extend(null, { t: 0, calm: RESTING_CALM }),
  distanceM: 0,
  outages: null,
  unlocks: 0,
  idleSinceMs: null,
  endMs: null,
});

/** `arrivedMs` is the steady clock's time into the drive. Without one, as in a replay, the samples keep the time. */
export function feedSample(
  drive: Drive,
  sample: SpeedSample,
  sensitivity: Sensitivity,
  arrivedMs: number | null = null,
): Drive {
  if (drive.endMs !== null || !isUsable(sample)) return drive;

  const { timeline, admitted } = admit(drive.timeline, sample, drive.last?.t ?? null, arrivedMs);
  const clockChanged = Math.abs(secondsBetween(drive.timeline.originMs, timeline.originMs)) > GAP_S;
  return admitted.reduce((sofar, next) => keep(passTime(sofar, arrivedMs ?? next.t), next, sensitivity), {
    ...(clockChanged ? startAfresh(drive) : drive),
    timeline,
  });
}

/** Moves the drive on to `elapsedMs`, which ends it if nothing has been kept for too long. */
export function passTime(drive: Drive, elapsedMs: number): Drive {
  if (drive.endMs !== null) return drive;
  const later = { ...drive, elapsedMs };
  return silenceS(later) >= SILENT_END_S ? endByItself(later) : later;
}

/** After a gap, a glitch or a change of provider, no earlier sample is a reference and the streak is over. */
export const startAfresh = (drive: Drive): Drive => ({
  ...drive,
  recent: [],
  conduct: { ...drive.conduct, streakMs: 0 },
});

export function noteUnlock(drive: Drive): Drive {
  const counts = hasSignal(drive) && drive.last !== null && drive.last.speedMps > UNLOCK_SPEED;
  return counts ? { ...drive, unlocks: drive.unlocks + 1 } : drive;
}

export const hasSignal = (drive: Drive) => silenceS(drive) < LOST_SIGNAL_S;

export const conditionsOf = (drive: Drive): Conditions => ({
  calm: drive.conduct.calm,
  accel: silenceS(drive) > GAP_S ? 0 : (drive.recent.at(-1)?.accel ?? 0),
});

const silenceS = (drive: Drive) => secondsBetween(drive.heardMs, drive.elapsedMs);

const endByItself = (drive: Drive): Drive => ({ ...drive, endMs: drive.idleSinceMs ?? drive.last?.t ?? 0 });

function keep(before: Drive, sample: SpeedSample, sensitivity: Sensitivity): Drive {
  if (before.endMs !== null) return before;

  const lastMs = before.last?.t ?? 0;
  const spanS = secondsBetween(lastMs, sample.t);
  const drive = spanS > GAP_S ? startAfresh(before) : before;

  const motion = measure(drive.recent, sample);
  if (!motion) return startAfresh(drive);

  const idleSinceMs = isMoving(sample) ? null : (drive.idleSinceMs ?? sample.t);
  if (idleSinceMs !== null && secondsBetween(idleSinceMs, sample.t) >= IDLE_END_S) return endByItself(drive);

  const conduct = judge(drive.conduct, motion.reading, sample.t - lastMs, sensitivity);
  const signalWasLost = spanS >= LOST_SIGNAL_S;
  return {
    ...drive,
    heardMs: drive.elapsedMs,
    last: motion.reading,
    recent: motion.recent,
    conduct,
    calmSeries: markCalm(drive.calmSeries, signalWasLost ? sample.t - 1 : lastMs, sample.t, conduct.calm),
    distanceM: drive.distanceM + (drive.last ? distanceBetween(drive.last, sample) : 0),
    outages: signalWasLost ? extend(drive.outages, { fromMs: lastMs, toMs: sample.t }) : drive.outages,
    idleSinceMs,
  };
}

function distanceBetween(from: SpeedSample, to: SpeedSample): number {
  const seconds = secondsBetween(from.t, to.t);
  const moved = seconds < IDLE_END_S ? isMoving(from) || isMoving(to) : isMoving(from) && isMoving(to);
  return moved ? ((from.speedMps + to.speedMps) / 2) * seconds : 0;
}
