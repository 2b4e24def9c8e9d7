import { scaleLinear } from 'd3-scale';

import type { Weather, World } from '@/constants/sounds';

import { steps } from './lib/geometry';
import { PALETTES } from './palettes';

const CONDITIONS: Record<Weather, { wind: number; overcast: boolean }> = {
  clear: { wind: 0, overcast: false },
  breezy: { wind: 0.6, overcast: false },
  rain: { wind: 0.35, overcast: true },
  storm: { wind: 1, overcast: true },
};

/** The two warm notes of every world: painted things, and lamps in bad weather. */
export const CORAL = '#EE5F48';
export const LAMP = '#FFDF94';

const ramp = (colours: string[]) =>
  scaleLinear(
    steps(colours.length - 1, (t) => t),
    colours,
  ).clamp(true);

export const mix = (from: string, to: string, t: number) => ramp([from, to])(t);

/** All that a part may know of the weather. Its ramps take a position from 0 to 1. */
export type Scene = ReturnType<typeof sceneOf>;

export function sceneOf(world: World, weather: Weather) {
  const { sky, cloud, land, water, ...colours } = PALETTES[world][weather];
  return {
    weather,
    ...CONDITIONS[weather],
    snowing: world === 'mountain' && weather === 'storm',
    ...colours,
    sky: ramp(sky),
    cloud: ramp(cloud),
    land: ramp(land),
    water: ramp(water),
  };
}
