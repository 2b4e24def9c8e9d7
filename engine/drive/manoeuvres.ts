import { extend, type Chain } from '@/utils/chain';

import type { Reading } from './motion';
import { secondsBetween } from './samples';

const SAME_MANOEUVRE_S = 2.5;

export type Manoeuvre = { firstMs: number; lastMs: number; fromMps: number; toMps: number };

/** Every time that one limit was passed. */
export type Manoeuvres = { count: number; log: Chain<Manoeuvre> };

export const NO_MANOEUVRES: Manoeuvres = { count: 0, log: null };

/** Notes a reading that is over the limit. It belongs to the last manoeuvre if that one has only just ended. */
export function noteOverLimit({ count, log }: Manoeuvres, reading: Reading): Manoeuvres {
  const end = { lastMs: reading.t, toMps: reading.speedMps };
  if (log && secondsBetween(log.newest.lastMs, reading.t) <= SAME_MANOEUVRE_S) {
    return { count, log: extend(log.older, { ...log.newest, ...end }) };
  }
  const start = { firstMs: reading.t, fromMps: (reading.reference ?? reading).speedMps };
  return { count: count + 1, log: extend(log, { ...start, ...end }) };
}
