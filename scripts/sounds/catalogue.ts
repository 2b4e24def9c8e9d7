import type { SoundId } from '@/constants/sounds';

import type { Loop } from './dsp/loop';
import type { Signal } from './dsp/signal';
import { rain, streams, waterfall } from './recipes/fresh-water';
import { iceCreak } from './recipes/ice-creak';
import { crashingWaves, gentleWaves, ocean } from './recipes/sea';
import { thunder } from './recipes/thunder';
import { birds, crickets, seagulls } from './recipes/wildlife';
import { windchimes } from './recipes/windchimes';
import { blizzard, seaBreeze, wind } from './recipes/winds';

type Entry = {
  recipe: (loop: Loop) => Signal;
  /** The loop's length in MP3 frames. Primes with no simple ratio, so that no two loops fall into step. */
  frames: number;
  /** The sound comes in phrases, with rests between them. */
  phrased?: true;
};

export const CATALOGUE: Record<SoundId, Entry> = {
  birds: { recipe: birds, frames: 1699, phrased: true },
  streams: { recipe: streams, frames: 599 },
  rain: { recipe: rain, frames: 659 },
  thunder: { recipe: thunder, frames: 1601, phrased: true },
  wind: { recipe: wind, frames: 1009 },
  seagulls: { recipe: seagulls, frames: 1229, phrased: true },
  gentle_waves: { recipe: gentleWaves, frames: 1091 },
  crashing_waves: { recipe: crashingWaves, frames: 947 },
  ocean: { recipe: ocean, frames: 863 },
  sea_breeze: { recipe: seaBreeze, frames: 701 },
  windchimes: { recipe: windchimes, frames: 1373, phrased: true },
  waterfall: { recipe: waterfall, frames: 479 },
  crickets: { recipe: crickets, frames: 557 },
  ice_creak: { recipe: iceCreak, frames: 1163, phrased: true },
  blizzard: { recipe: blizzard, frames: 787 },
};
