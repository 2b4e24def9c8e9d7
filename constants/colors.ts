export const TEAL = { light: '#3FE9DB', mid: '#14CDBD', deep: '#03A093', ink: '#00201D' } as const;

export const RED = '#DD2626';
const AMBER = '#E8A33D';
export const WHITE = '#FFFFFF';

/** Toast backgrounds, each dark enough for white text. */
export const TONE_COLORS = { success: '#14705F', warning: '#8A5200', error: '#C21F1F' } as const;
export type Tone = keyof typeof TONE_COLORS;

export const LIGHT = {
  page: '#FFFFFF',
  sheet: '#FFFFFF',
  fill: '#F7F7F7',
  rule: '#E8E8E8',
  border: '#D0D0D0',
  /** A switch or slider that is off. */
  off: '#B8B8BD',
  text: '#000000',
  muted: '#717171',
  /** Teal that is readable as text on the page. */
  accent: '#23837B',
  /** A teal wash, and what is drawn on it. */
  tint: '#D6FAF6',
  onTint: '#0B5F58',
  /** Red as text. The buttons' red falls just short of 4.5:1 on the fill. */
  danger: '#D42020',
  caution: '#FFF4E0',
  onCaution: '#6B4000',
};

export type Palette = typeof LIGHT;

export const DARK: Palette = {
  page: '#101212',
  sheet: '#161919',
  fill: '#1C1F1F',
  rule: '#2A2E2E',
  border: '#3D4242',
  off: '#565C5C',
  text: '#F7F7F7',
  muted: '#A0A0A0',
  accent: '#3FE9DB',
  tint: '#0E3532',
  onTint: '#7FF2E8',
  danger: '#FF7373',
  caution: '#33260F',
  onCaution: '#FFD699',
};

/** The colour of a calm value or a score. It turns with the weather: amber in rain, red in a storm. */
export const levelColor = (value: number) => (value >= 50 ? TEAL.mid : value >= 25 ? AMBER : RED);
