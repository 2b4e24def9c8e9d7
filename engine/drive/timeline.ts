import { GAP_S } from '@/constants/drive';

import { secondsBetween } from './samples';
import type { SpeedSample } from './types';

/** Timestamps that stay further than this from where they belong come from a clock that was changed. */
const CLOCK_CHANGE_S = 30;

/** Turns the samples' own timestamps into time since the trip began, and decides which of them to believe. */
export type Timeline = {
  /** The timestamp that stands for the start of the trip. */
  originMs: number;
  /** The first sample after a gap, waiting for the next one to vouch for its time. */
  held: { sample: SpeedSample; arrivedMs: number | null } | null;
  /** An unbroken run of samples from far in the past. */
  strays: { firstMs: number; lastMs: number } | null;
};

type Admission = { timeline: Timeline; admitted: SpeedSample[] };

export const startTimeline = (originMs: number): Timeline => ({ originMs, held: null, strays: null });

/**
 * `keptMs` is the trip time of the last sample kept. `arrivedMs` is the trip time on a clock that nobody can set;
 * a recorded drive has none.
 */
export function admit(
  timeline: Timeline,
  sample: SpeedSample,
  keptMs: number | null,
  arrivedMs: number | null,
): Admission {
  const { originMs, held } = timeline;

  if (held && sample.t >= held.sample.t) {
    const heldMs = believedTime(held.sample.t - originMs, held.arrivedMs, keptMs ?? 0);
    const first = place(held.sample, heldMs);
    const second = admit(first.timeline, sample, heldMs, arrivedMs);
    return { timeline: second.timeline, admitted: [...first.admitted, ...second.admitted] };
  }

  const t = sample.t - originMs;
  const sinceKeptS = secondsBetween(keptMs ?? 0, t);
  if (sinceKeptS < -CLOCK_CHANGE_S) return followStrays(timeline, sample, keptMs ?? 0, arrivedMs);
  if (sinceKeptS > GAP_S)
    return { timeline: { originMs, held: { sample, arrivedMs }, strays: null }, admitted: [] };

  const isLater = keptMs === null ? t >= 0 : t > keptMs;
  return isLater ? place(sample, t) : { timeline: startTimeline(originMs), admitted: [] };
}

/** Admits a sample at trip time `t`. The samples after it are timed from there. */
const place = (sample: SpeedSample, t: number): Admission => ({
  timeline: startTimeline(sample.t - t),
  admitted: [{ ...sample, t }],
});

/** A sample cannot come from the future, so one that seems to was stamped by a clock that has been put forward. */
function believedTime(stampedMs: number, arrivedMs: number | null, keptMs: number): number {
  if (arrivedMs === null || secondsBetween(arrivedMs, stampedMs) <= CLOCK_CHANGE_S) return stampedMs;
  return Math.max(arrivedMs, keptMs + 1);
}

/** Samples that march on in the past for longer than a gap come from a clock that has been put back. */
function followStrays(
  { originMs, strays }: Timeline,
  sample: SpeedSample,
  keptMs: number,
  arrivedMs: number | null,
): Admission {
  const runsOn = strays && sample.t >= strays.lastMs && secondsBetween(strays.lastMs, sample.t) <= GAP_S;
  const firstMs = runsOn ? strays.firstMs : sample.t;
  if (secondsBetween(firstMs, sample.t) > GAP_S) {
    return place(sample, Math.max(arrivedMs ?? 0, keptMs + sample.t - firstMs));
  }
  return { timeline: { originMs, held: null, strays: { firstMs, lastMs: sample.t } }, admitted: [] };
}
