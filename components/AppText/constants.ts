/** `maxScale` caps how far the system's text size enlarges what is already large. */
export const TYPE_SCALE = {
  speed: { size: 72, maxScale: 1 },
  score: { size: 38, maxScale: 1 },
  title: { size: 24, maxScale: 1.5 },
  subtitle: { size: 21, maxScale: 1.6 },
  heading: { size: 18, maxScale: 1.8 },
  body: { size: 16, maxScale: 2 },
  small: { size: 14, maxScale: 2 },
  label: { size: 12, maxScale: 2 },
} as const;
