import { WORLD_SOUNDS, WORLDS, type World } from '@/constants/sounds';
import type { Layer } from '@/engine/mix/types';
import { sumBy } from '@/utils/numbers';

function volumeIn(world: World, layers: Layer[]): number {
  const own = layers.filter(
    ({ enabled, soundId }) => enabled && WORLD_SOUNDS[world].some((sound) => sound === soundId),
  );
  return sumBy(own, ({ volume }) => volume);
}

/** The world that most of a mix's volume belongs to, or Forest on any tie. */
export function mixWorld(layers: Layer[]): World {
  const leads = (world: World) =>
    WORLDS.every((other) => other === world || volumeIn(world, layers) > volumeIn(other, layers));
  return WORLDS.find(leads) ?? 'forest';
}
