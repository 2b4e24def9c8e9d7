export type SpeedSample = {
  /** The fix's own time, in milliseconds since the epoch. */
  t: number;
  /** Negative or NaN when the source does not know it. */
  speedMps: number;
  /** Null from a source that is not a phone fix, such as the car's speedometer. */
  accuracyM: number | null;
};

export type Pillar = 'smoothness' | 'eco' | 'anticipation' | 'comfort' | 'focus';
export type Pillars = Record<Pillar, number>;

/** `t` is seconds into the trip. */
export type CalmPoint = { t: number; calm: number };

/** `t` is seconds into the trip. The speeds are those before and after the whole manoeuvre. */
export type HarshEvent = { kind: 'brake' | 'accel'; t: number; fromMps: number; toMps: number };

/** The counts that the five pillars are worked from. */
export type ScoreFacts = {
  harshBrakes: number;
  harshAccels: number;
  /** Measured time from the first movement to the last. */
  ratedS: number;
  /** Time spent speeding up by more than 1.8 m/s². */
  hardAccelS: number;
  jerks: number;
  unlocks: number;
};

export type Trip = Pillars &
  ScoreFacts & {
    id: string;
    startedAt: string;
    endedAt: string;
    source: 'phone_gps' | 'car_speed';
    soundscapeRef: string;
    distanceM: number;
    durationS: number;
    overall: number;
    smoothMinutes: number;
    /** Every 10 s, except while the signal was lost. */
    calmSeries: CalmPoint[];
    status: 'recording' | 'completed' | 'discarded';
    /** Time with the signal lost. */
    unmeasuredS: number;
    events: HarshEvent[];
  };
