import { WORLDS, type World } from '@/constants/sounds';

import type { Mix } from './mix/types';
import { mixWorld } from './sound/mix-world';

/** Something to play: one of the six bundled soundscapes, or a saved mix with the world whose weather it takes. */
export type Soundscape = { id: string; world: World; coachEnabled: boolean; mix?: Mix };

export const worldSoundscape = (world: World, coachEnabled: boolean): Soundscape => ({
  id: `${world}-${coachEnabled ? 'coach' : 'sound'}`,
  world,
  coachEnabled,
});

export const mixSoundscape = (mix: Mix): Soundscape => ({
  id: mix.id,
  world: mixWorld(mix.layers),
  coachEnabled: mix.coachEnabled,
  mix,
});

/** The three with the coach come first, so that Next changes the world. */
export const SOUNDSCAPES = [true, false].flatMap((coach) =>
  WORLDS.map((world) => worldSoundscape(world, coach)),
);

export const DEFAULT_SOUNDSCAPE = worldSoundscape('forest', true);

export function findSoundscape(ref: string | null, mixes: Mix[]): Soundscape | undefined {
  const mix = mixes.find(({ id }) => id === ref);
  return mix ? mixSoundscape(mix) : SOUNDSCAPES.find(({ id }) => id === ref);
}

/** Next and Previous wrap, and walk the mixes while a mix plays. */
export function neighbourId(current: Soundscape, mixes: Mix[], step: 1 | -1): string {
  const ids = (current.mix ? mixes : SOUNDSCAPES).map(({ id }) => id);
  return ids.at((ids.indexOf(current.id) + step) % ids.length) ?? current.id;
}
