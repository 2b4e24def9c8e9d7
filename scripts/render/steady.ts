import { CROSSFADE_S, type World } from '@/constants/sounds';
import { worldGains } from '@/engine/sound/gains';
import type { LayerGains } from '@/engine/sound/types';

import { perform, type PerformOptions } from './perform';

/** Layers held steady at full swell, as at 30 m/s. */
export const renderLayers = (gains: LayerGains, seconds: number, options?: PerformOptions) =>
  perform(
    seconds,
    (player) => {
      player.setSwell(1);
      player.play(gains, CROSSFADE_S);
    },
    options,
  );

export const renderWorld = (world: World, calm: number, seconds: number, options?: PerformOptions) =>
  renderLayers(worldGains(world, { calm, accel: 0 }), seconds, options);
