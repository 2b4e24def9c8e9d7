export const UNITS = ['kmh', 'mph'] as const;
export type Unit = (typeof UNITS)[number];

/** Metres in the distance that goes with each speed unit. */
export const UNIT_METRES: Record<Unit, number> = { kmh: 1000, mph: 1609.344 };

/** Where road signs are in miles per hour. */
export const MPH_REGIONS = new Set(
  'US GB AG AI AS BS BZ DM FK GD GG GU IM JE KN KY LC LR MH MP MS PR SH TC VC VG VI'.split(' '),
);
