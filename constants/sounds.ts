export const WORLDS = ['forest', 'ocean', 'mountain'] as const;
export type World = (typeof WORLDS)[number];

/** Each world's five sounds, which are also the Mixer's groups. */
export const WORLD_SOUNDS = {
  forest: ['birds', 'streams', 'rain', 'thunder', 'wind'],
  ocean: ['seagulls', 'gentle_waves', 'crashing_waves', 'ocean', 'sea_breeze'],
  mountain: ['windchimes', 'waterfall', 'crickets', 'ice_creak', 'blizzard'],
} as const;

export const SOUND_IDS = WORLDS.flatMap((world) => WORLD_SOUNDS[world]);
export type SoundId = (typeof SOUND_IDS)[number];

export const WEATHERS = ['clear', 'breezy', 'rain', 'storm'] as const;
export type Weather = (typeof WEATHERS)[number];

/** The rate of every bundled sound and clip, and of the audio context. */
export const SAMPLE_RATE = 32_000;

/** Seconds that layers take to follow the weather or a change of soundscape. */
export const CROSSFADE_S = 3;

/** Seconds that a layer takes to follow its slider. */
export const SLIDER_FADE_S = 0.05;

/** The master gain when there is no speed. */
export const RESTING_SWELL = 0.6;
