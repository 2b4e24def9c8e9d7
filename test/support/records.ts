import { sampleTrips } from '@/dev/sample-data';
import { allLayers } from '@/engine/mix/layers';

import { NOW } from './launch';

const HOUR_MS = 3_600_000;
const [TEMPLATE] = sampleTrips(NOW, 1, 0);

export function makeMix(name, volumes = { rain: 60 }, fields = {}) {
  const savedAt = new Date(NOW - HOUR_MS).toISOString();
  const layers = Object.entries(volumes).map(([soundId, volume]) => ({ soundId, enabled: true, volume }));
  return {
    id: `id-${name}`,
    name,
    layers: allLayers(layers),
    coachEnabled: true,
    createdAt: savedAt,
    updatedAt: savedAt,
    ...fields,
  };
}

export const makeMixes = (count) => Array.from({ length: count }, (_, index) => makeMix(`Mix ${index}`));

/** A trip of about half an hour that began this many hours ago. */
export function makeTrip(hoursAgo, fields = {}) {
  const startMs = NOW - hoursAgo * HOUR_MS;
  return {
    ...TEMPLATE,
    id: `trip-${hoursAgo}`,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + TEMPLATE.durationS * 1000).toISOString(),
    ...fields,
  };
}

/** Two a day, newest first. */
export const makeTrips = (count) => Array.from({ length: count }, (_, index) => makeTrip(12 * (index + 1)));

export const idsOf = (records) => records.map(({ id }) => id);
