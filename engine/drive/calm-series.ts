import { CALM_SERIES_STEP_S } from '@/constants/drive';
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
