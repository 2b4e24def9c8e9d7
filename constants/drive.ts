// Speeds are in m/s, accelerations in m/s² and jerk in m/s³.

export const SENSITIVITIES = ['gentle', 'normal', 'strict'] as const;
export type Sensitivity = (typeof SENSITIVITIES)[number];
export const SENSITIVITY_SCALE: Record<Sensitivity, number> = { gentle: 1.2, normal: 1, strict: 0.8 };

export const HARSH_BRAKE = -3;
export const HARSH_ACCEL = 2.5;
export const HARD_ACCEL = 1.8;
export const SMOOTH_ACCEL = 1;
export const JOLT = 2;

export const MOVING_SPEED = 1;
export const UNLOCK_SPEED = 3;

export const RESTING_CALM = 70;
export const CALM_SERIES_STEP_S = 10;

/** Longer than this with nothing kept, and the next sample starts afresh. */
export const GAP_S = 6;
export const LOST_SIGNAL_S = 15;
export const IDLE_END_S = 10 * 60;
/** Longer than any tunnel. */
export const SILENT_END_S = 30 * 60;

export const MIN_TRIP_S = 120;
export const MIN_TRIP_M = 300;
export const CHECKPOINT_S = 30;
