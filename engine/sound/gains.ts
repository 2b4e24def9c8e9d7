import type { World } from '@/constants/sounds';
import type { Layer } from '@/engine/mix/types';
import { trim } from './headroom';
import { combinedGain, fromDb, gainEntries } from './levels';
import { mixWorld } from './mix-world';
import type { Conditions, LayerGains } from './types';
import { weatherGains } from './weather';

/** One sound at volume 100 is about as loud as a clear world. */
const FULL_VOLUME_GAIN = fromDb(3);

const STILL: Conditions = { calm: 100, accel: 0 };
const STORMY: Conditions = { calm: 0, accel: 0 };

/** A world always gives the same keys, with its silent layers at 0. */
export function worldGains(world: World, conditions: Conditions): LayerGains {
  return trim(weatherGains(world, conditions));
}

/** Adds the layers that a storm raises, by as much as they have risen, scaled to the mix's own level. */
function withWeather(own: LayerGains, world: World, conditions: Conditions): LayerGains {
  const still = weatherGains(world, STILL);
  const stormy = weatherGains(world, STORMY);
  const scale = Math.min(1, combinedGain(own) / combinedGain(still));
  const weather = gainEntries(weatherGains(world, conditions))
    .filter(([sound]) => (stormy[sound] ?? 0) > (still[sound] ?? 0))
    .map(([sound, gain]) => [sound, Math.hypot(own[sound] ?? 0, scale * (gain - (still[sound] ?? 0)))]);
  return { ...own, ...Object.fromEntries(weather) };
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
