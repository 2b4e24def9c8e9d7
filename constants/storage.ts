/** The version of what is stored and of the backup file. docs/storage.md describes it. */
export const FORMAT_VERSION = 1;

export const STORAGE_KEYS = {
  format: 'format',
  settings: 'settings',
  mixes: 'mixes',
  trips: 'trips',
} as const;

/** Android cannot read back a value over about 2 MB, so the oldest trips move to pages long before that. */
export const RECENT_TRIPS_BYTES = 256 * 1024;
export const TRIP_PAGE_BYTES = 128 * 1024;
