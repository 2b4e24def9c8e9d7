import { LOST_SIGNAL_S, MIN_TRIP_M, MIN_TRIP_S } from '@/constants/drive';
import { oldestFirst } from '@/utils/chain';
import { sumBy } from '@/utils/numbers';

import type { Drive } from './drive';
import type { Manoeuvres } from './manoeuvres';
import { secondsBetween } from './samples';
import { overallScore, scorePillars } from './score';
import type { HarshEvent, ScoreFacts, Trip } from './types';

type TripLabel = Pick<Trip, 'id' | 'source' | 'soundscapeRef'>;

/** The drive scored up to now, still marked as recording. */
export function tripSoFar(drive: Drive, { id, source, soundscapeRef }: TripLabel): Trip {
  const { conduct } = drive;
  const endMs = drive.endMs ?? Math.max(drive.elapsedMs, drive.last?.t ?? 0);
  const durationS = Math.floor(endMs / 1000);
  const facts: ScoreFacts = {
    harshBrakes: conduct.brakes.count,
    harshAccels: conduct.accels.count,
    ratedS: conduct.ratedMs / 1000,
    hardAccelS: conduct.hardAccelMs / 1000,
    jerks: conduct.jerks.count,
    unlocks: drive.unlocks,
  };
  const pillars = scorePillars(facts);
  return {
    id,
    status: 'recording',
    startedAt: new Date(drive.startedAtMs).toISOString(),
    endedAt: new Date(drive.startedAtMs + endMs).toISOString(),
    source,
    soundscapeRef,
    distanceM: toTenths(drive.distanceM),
    durationS,
    overall: overallScore(pillars),
    ...pillars,
    ...facts,
    smoothMinutes: conduct.smoothMinutes,
    unmeasuredS: unmeasuredSeconds(drive, endMs),
    events: [...eventsOf('brake', conduct.brakes), ...eventsOf('accel', conduct.accels)].sort(
      (a, b) => a.t - b.t,
    ),
    calmSeries: oldestFirst(drive.calmSeries).filter((point) => point.t <= durationS),
  };
}

/** Completes a trip, or discards one that is too short or was never measured. */
export function closeTrip(trip: Trip): Trip {
  const counts = trip.durationS >= MIN_TRIP_S && trip.distanceM >= MIN_TRIP_M && trip.ratedS > 0;
  return { ...trip, status: counts ? 'completed' : 'discarded' };
}

const toTenths = (value: number) => Math.round(value * 10) / 10;

const eventsOf = (kind: HarshEvent['kind'], { log }: Manoeuvres): HarshEvent[] =>
  oldestFirst(log).map(({ firstMs, fromMps, toMps }) => ({
    kind,
    t: Math.floor(firstMs / 1000),
    fromMps: toTenths(fromMps),
    toMps: toTenths(toMps),
  }));

function unmeasuredSeconds(drive: Drive, endMs: number): number {
  const outages = [...oldestFirst(drive.outages), { fromMs: drive.last?.t ?? 0, toMs: endMs }];
  return Math.round(
    sumBy(outages, ({ fromMs, toMs }) => {
      const seconds = secondsBetween(fromMs, Math.min(toMs, endMs));
      return seconds >= LOST_SIGNAL_S ? seconds : 0;
    }),
  );
}
