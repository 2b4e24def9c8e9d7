/** Returns a number from 0 up to 1, like `Math.random`. */
export type Random = () => number;

/** What keeps a loop from sounding like one. */
export type Motion = {
  /** Schedules the next change, no earlier than `from`, and returns when it is over. */
  planNext(from: number): number;
};

/** How far a layer's level strays from its gain, either way. */
export const LEVEL_DRIFT = 0.15;

export const between = (random: Random, low: number, high: number) => low + (high - low) * random();

export const around = (random: Random, centre: number, reach: number) =>
  between(random, centre - reach, centre + reach);
