export type SpeedSample = {
  /** The fix's own time, in milliseconds since the epoch. */
  t: number;
  /** Negative or NaN when the source does not know it. */
  speedMps: number;
  /** Null from a source that is not a phone fix, such as the car's speedometer. */
  accuracyM: number | null;
};
