import type { TFunction } from 'i18next';

import type { Mix } from '@/engine/mix/types';
import { mixSoundscape, SOUNDSCAPES, type Soundscape } from '@/engine/soundscapes';

import type { CarCatalogue, CarItem } from './types';

export const soundscapeName = ({ mix, world }: Soundscape, t: TFunction) =>
  mix?.name ?? t(`worlds.${world}.name`);

export const carItem = (soundscape: Soundscape, t: TFunction): CarItem => ({
  id: soundscape.id,
  title: soundscapeName(soundscape, t),
  subtitle: t(soundscape.coachEnabled ? 'soundscape.withCoach' : 'soundscape.soundOnly'),
  artwork: soundscape.world,
});

/** Mixes stay newest first, since a car may cut a long list short. */
export const buildCatalogue = (mixes: Mix[], t: TFunction): CarCatalogue => ({
  tabs: [
    {
      id: 'worlds',
      title: t('car.worlds'),
      grid: true,
      emptyText: '',
      items: SOUNDSCAPES.map((soundscape) => carItem(soundscape, t)),
    },
    {
      id: 'mixes',
      title: t('mixes.title'),
      grid: false,
      emptyText: t('mixes.empty'),
      items: mixes.map((mix) => carItem(mixSoundscape(mix), t)),
    },
  ],
});
