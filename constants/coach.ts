export const PRAISE_LINES = ['praise_1', 'praise_2', 'praise_3'] as const;

/** A line is a clip in `assets/voice/<language>/`. */
export type CoachLine = 'brake' | 'low_calm' | (typeof PRAISE_LINES)[number];
