import type { World } from '@/constants/sounds';
import type { Layer } from '@/engine/mix/types';
import { trim } from './headroom';
import { combinedGain, fromDb, mapGains } from './levels';
import { mixWorld } from './mix-world';
import type { Conditions, LayerGains } from './types';
import { weatherGains } from './weather';

/** One sound at volume 100 is about as loud as a clear world. */
const FULL_VOLUME_GAIN = fromDb(3);

const STILL: Conditions = { calm: 100, accel: 0 };

/** A world always gives the same keys, with its silent layers at 0. */
export function worldGains(world: World, conditions: Conditions): LayerGains {
  return trim(weatherGains(world, conditions));
}

/** Adds what the weather has raised since perfect calm, scaled so that a quiet mix gets a quiet storm. */
function withWeather(own: LayerGains, world: World, conditions: Conditions): LayerGains {
  const still = weatherGains(world, STILL);
  const scale = Math.min(1, combinedGain(own) / combinedGain(still));
  const weathered = mapGains(weatherGains(world, conditions), (gain, sound) => {
    const raised = Math.max(0, gain - (still[sound] ?? 0));
    return Math.hypot(own[sound] ?? 0, raised * scale);
  });
  return { ...own, ...weathered };
}

/** With no scored drive (`null`) a mix plays as saved. On one it also gets its world's weather. */
export function mixGains(layers: Layer[], conditions: Conditions | null): LayerGains {
  const own: LayerGains = Object.fromEntries(
    layers
      .filter(({ enabled }) => enabled)
      .map(({ soundId, volume }) => [soundId, (volume / 100) * FULL_VOLUME_GAIN]),
  );
  return trim(conditions ? withWeather(own, mixWorld(layers), conditions) : own);
}
