import { SOUND_IDS } from '@/constants/sounds';

import type { Layer } from './types';

const STARTING_VOLUME = 50;

export const isAudible = (layer: Layer) => layer.enabled && layer.volume > 0;

/** One layer for each of the fifteen sounds, in the Mixer's order. Those not given are off. */
export const allLayers = (given: Layer[] = []): Layer[] =>
  SOUND_IDS.map(
    (soundId) =>
      given.find((layer) => layer.soundId === soundId) ?? {
        soundId,
        enabled: false,
        volume: STARTING_VOLUME,
      },
  );
