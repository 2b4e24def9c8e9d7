import type { Weather, World } from '@/constants/sounds';

import { HEIGHT, WIDTH } from '../lib/geometry';
import { picture } from '../lib/svg';
import { sceneOf } from '../scene';
import { forest } from './forest';
import { mountain } from './mountain';
import { ocean } from './ocean';

const COMPOSITIONS = { forest, ocean, mountain };

export const drawWorld = (world: World, weather: Weather) =>
  picture(WIDTH, HEIGHT, COMPOSITIONS[world](sceneOf(world, weather)));
