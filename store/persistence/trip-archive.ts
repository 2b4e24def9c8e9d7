import { lruMemoize } from '@reduxjs/toolkit';

import { STORAGE_KEYS } from '@/constants/storage';
import type { Trip } from '@/engine/drive/types';
import { salvageTrips } from '@/engine/records/salvage';
import { orderTrips, overflowPages } from '@/engine/records/trip-pages';

import type { Desk } from './desk';
import { createEntry, type Entry } from './entry';

const PAGE_KEY = new RegExp(`^${STORAGE_KEYS.trips}\\.(\\d+)$`);

const startMs = (trip: Trip) => Date.parse(trip.startedAt);

const without = (ids: { has(id: string): boolean }) => (trips: Trip[]) =>
  trips.some(({ id }) => ids.has(id)) ? trips.filter(({ id }) => !ids.has(id)) : trips;

export type TripArchive = ReturnType<typeof createTripArchive>;

/**
 * The newest trips under `trips`, and older ones in pages. A page's number is a time, in milliseconds, that none of
 * its trips began after. So the keys alone tell which pages hold a period, and the others are never read.
 */
export function createTripArchive(desk: Desk) {
  const entryAt = (key: string) => createEntry<Trip[]>(desk, key, [], salvageTrips);
  const pageAt = (number: number) => entryAt(`${STORAGE_KEYS.trips}.${number}`);

  const recent = entryAt(STORAGE_KEYS.trips);
  const opened = new Map<number, Entry<Trip[]>>();
  /** Newest first. Null until the keys have been listed. */
  let unopened: number[] | null = null;
  const deleted = new Map<string, Trip>();

  const entries = () => [recent, ...opened.values()];
  const merge = lruMemoize((...lists: Trip[][]) => orderTrips(lists.flat()));

  /** A page is written before its trips leave `trips`. If the app died in between, they leave it here. */
  function adopt(number: number, page: Entry<Trip[]>) {
    opened.set(number, page);
    recent.edit(without(new Set(page.value().map(({ id }) => id))));
    page.edit(without(deleted));
  }

  async function readSince(sinceMs: number) {
    await recent.read();
    unopened ??= (await desk.keys())
      .flatMap((key) => PAGE_KEY.exec(key)?.[1] ?? [])
      .map(Number)
      .sort((a, b) => b - a);

    const reachMs = Math.min(sinceMs, ...[...recent.value(), ...deleted.values()].map(startMs));
    for (const number of unopened.filter((candidate) => candidate >= reachMs)) {
      const page = pageAt(number);
      await page.read();
      unopened.shift();
      adopt(number, page);
    }
  }

  async function movePage(trips: Trip[]) {
    let number = Math.max(0, ...trips.map(startMs));
    while (opened.has(number) || unopened?.includes(number)) number++;
    const page = pageAt(number);
    page.edit(() => trips);
    await page.flush();
    adopt(number, page);
  }

  /** Counts changes, so that the recent trips are measured only when there has been one. */
  let [changes, settled] = [0, 0];

  return {
    /** Every trip that has been read, newest first. */
    trips: () => merge(...entries().map((entry) => entry.value())),
    hasOlder: () => Boolean(unopened?.length),
    read: () => readSince(Infinity),
    readSince,
    readOlder: () => readSince(unopened?.[0] ?? Infinity),

    put(trips: Trip[]) {
      changes++;
      trips.forEach(({ id }) => deleted.delete(id));
      recent.edit((others) => orderTrips([...trips, ...others]));
    },

    remove(trip: Trip) {
      changes++;
      deleted.set(trip.id, trip);
      entries().forEach((entry) => entry.edit(without(new Set([trip.id]))));
    },

    async flush() {
      if (settled < changes) {
        const settling = changes;
        await readSince(Infinity);
        for (const trips of overflowPages(recent.value())) await movePage(trips);
        settled = settling;
      }
      for (const entry of entries().reverse()) await entry.flush();
    },
  };
}
