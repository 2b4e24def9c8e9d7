import type { Day } from 'date-fns';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfWeek } from 'date-fns/startOfWeek';

import { PROGRESS_WEEKS } from '@/constants/limits';
import type { Trip } from '@/engine/drive/types';
import { sumBy } from '@/utils/numbers';

export type Week = {
  startMs: number;
  /** The mean of the trips' scores, weighted by measured driving time. Null in a week with no trip. */
  score: number | null;
  distanceM: number;
  smoothMinutes: number;
};

/** The last eight calendar weeks, ending with this one. A trip belongs to the week in which it began. */
export function recentWeeks(trips: Trip[], nowMs: number, weekStartsOn: Day): Week[] {
  const thisWeek = startOfWeek(nowMs, { weekStartsOn });
  return Array.from({ length: PROGRESS_WEEKS }, (_, index) => {
    const start = addWeeks(thisWeek, index + 1 - PROGRESS_WEEKS);
    const [from, until] = [start.toISOString(), addWeeks(start, 1).toISOString()];
    const own = trips.filter(({ startedAt }) => startedAt >= from && startedAt < until);
    const seconds = sumBy(own, (trip) => trip.ratedS);
    return {
      startMs: start.getTime(),
      score: seconds > 0 ? Math.round(sumBy(own, (trip) => trip.overall * trip.ratedS) / seconds) : null,
      distanceM: sumBy(own, (trip) => trip.distanceM),
      smoothMinutes: sumBy(own, (trip) => trip.smoothMinutes),
    };
  });
}
