import type { SoundId } from '@/constants/sounds';

/** The fifteen loops as bundled assets. `loops.json` says where each one repeats. */
export const SOUND_FILES: Record<SoundId, number> = {
  birds: require('./birds.mp3'),
  streams: require('./streams.mp3'),
  rain: require('./rain.mp3'),
  thunder: require('./thunder.mp3'),
  wind: require('./wind.mp3'),
  seagulls: require('./seagulls.mp3'),
  gentle_waves: require('./gentle_waves.mp3'),
  crashing_waves: require('./crashing_waves.mp3'),
  ocean: require('./ocean.mp3'),
  sea_breeze: require('./sea_breeze.mp3'),
  windchimes: require('./windchimes.mp3'),
  waterfall: require('./waterfall.mp3'),
  crickets: require('./crickets.mp3'),
  ice_creak: require('./ice_creak.mp3'),
  blizzard: require('./blizzard.mp3'),
};
