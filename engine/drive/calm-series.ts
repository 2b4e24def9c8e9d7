import { CALM_SERIES_STEP_S, RESTING_CALM } from '@/constants/drive';
import { extend, type Chain } from '@/utils/chain';

import { shownCalm } from './calm';
import type { CalmPoint } from './types';

const STEP_MS = CALM_SERIES_STEP_S * 1000;

/** Adds a point for each ten-second mark after `fromMs`, up to and including `toMs`. */
export function markCalm(
  series: Chain<CalmPoint>,
  fromMs: number,
  toMs: number,
  calm: number,
): Chain<CalmPoint> {
  let marked = series;
  for (let step = Math.floor(fromMs / STEP_MS) + 1; step * STEP_MS <= toMs; step++) {
    marked = extend(marked, { t: step * CALM_SERIES_STEP_S, calm: shownCalm(calm) });
  }
  return marked;
}

/** Splits a series wherever lost signal left a mark out. */
export function unbrokenRuns(series: CalmPoint[]): CalmPoint[][] {
  const runs: CalmPoint[][] = [];
  let previousT = -Infinity;
  for (const point of series) {
    if (point.t - previousT > CALM_SERIES_STEP_S) runs.push([]);
    runs.at(-1)?.push(point);
    previousT = point.t;
  }
  return runs;
}

/** Where a moment lies on the line: between the points either side of it, or level with the one that there is. */
export function onCalmLine(series: CalmPoint[], moments: { t: number }[]): CalmPoint[] {
  const calmAt = new Map(series.map(({ t, calm }) => [t, calm]));
  return moments.map(({ t }) => {
    const sinceMark = t % CALM_SERIES_STEP_S;
    const next = calmAt.get(t - sinceMark + CALM_SERIES_STEP_S);
    const before = calmAt.get(t - sinceMark) ?? next ?? RESTING_CALM;
    return { t, calm: before + (((next ?? before) - before) * sinceMark) / CALM_SERIES_STEP_S };
  });
}
