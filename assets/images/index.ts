import type { Weather, World } from '@/constants/sounds';

/** The four weathers of a world share one composition, so they can be crossfaded. */
export const WORLD_ARTWORK: Record<World, Record<Weather, number>> = {
  forest: {
    clear: require('./worlds/forest-clear.webp'),
    breezy: require('./worlds/forest-breezy.webp'),
    rain: require('./worlds/forest-rain.webp'),
    storm: require('./worlds/forest-storm.webp'),
  },
  ocean: {
    clear: require('./worlds/ocean-clear.webp'),
    breezy: require('./worlds/ocean-breezy.webp'),
    rain: require('./worlds/ocean-rain.webp'),
    storm: require('./worlds/ocean-storm.webp'),
  },
  mountain: {
    clear: require('./worlds/mountain-clear.webp'),
    breezy: require('./worlds/mountain-breezy.webp'),
    rain: require('./worlds/mountain-rain.webp'),
    storm: require('./worlds/mountain-storm.webp'),
  },
};

export const LOGO: number = require('./logo.png');
