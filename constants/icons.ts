import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { SoundId, Weather } from './sounds';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const SOUND_ICONS: Record<SoundId, IconName> = {
  birds: 'bird',
  streams: 'wave',
  rain: 'weather-pouring',
  thunder: 'weather-lightning',
  wind: 'weather-windy',
  seagulls: 'feather',
  gentle_waves: 'waves',
  crashing_waves: 'tsunami',
  ocean: 'sail-boat',
  sea_breeze: 'windsock',
  windchimes: 'bell-ring-outline',
  waterfall: 'waterfall',
  crickets: 'grass',
  ice_creak: 'snowflake',
  blizzard: 'weather-snowy-heavy',
};

export const WEATHER_ICONS: Record<Weather, IconName> = {
  clear: 'weather-sunny',
  breezy: 'weather-windy',
  rain: 'weather-pouring',
  storm: 'weather-lightning',
};
