import { RECENT_TRIPS_BYTES, TRIP_PAGE_BYTES } from '@/constants/storage';
import type { Trip } from '@/engine/drive/types';
import { sumBy } from '@/utils/numbers';

/** Newest first. Of trips that share an id, the first given is kept. */
export function orderTrips(trips: Trip[]): Trip[] {
  const seen = new Set<string>();
  return trips
    .filter(({ id }) => !seen.has(id) && seen.add(id))
    .sort((a, b) => Number(a.startedAt < b.startedAt) - Number(a.startedAt > b.startedAt));
}

/**
 * The oldest of `recent` (newest first), in pages, that must move out for the rest to fit their key.
 * A trip that is still recording stays.
 */
export function overflowPages(recent: Trip[]): Trip[][] {
  const sized = recent.map((trip) => ({ trip, bytes: JSON.stringify(trip).length + 1 }));
  let excess = sumBy(sized, ({ bytes }) => bytes) + 1 - RECENT_TRIPS_BYTES;

  const pages: Trip[][] = [];
  let room = 0;
  for (const { trip, bytes } of sized.reverse()) {
    if (trip.status === 'recording') continue;
    if (bytes > room) {
      if (excess <= 0) break;
      pages.push([]);
      room = TRIP_PAGE_BYTES;
    }
    pages.at(-1)?.unshift(trip);
    room -= bytes;
    excess -= bytes;
  }
  return pages;
}
