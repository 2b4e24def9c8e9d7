import { WEATHERS, type Weather, type World } from '@/constants/sounds';

import { fill, picture, vertical } from '../lib/svg';

const LAND = { forest: '#0B3A36', ocean: '#0A5670', mountain: '#23285A' };

export const drawWorld = (world: World, weather: Weather) =>
  picture(
    1200,
    900,
    fill('M0 0H1200V900H0Z', vertical(0, 900, [0, '#7FD0CB'], [0.45, '#FDEBC0'], [1, LAND[world]])),
    fill('M0 0H1200V900H0Z', '#101828', WEATHERS.indexOf(weather) / 4),
  );
