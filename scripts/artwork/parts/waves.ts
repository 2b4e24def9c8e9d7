import {
  below,
  HEIGHT,
  lerp,
  oval,
  placed,
  points,
  polygon,
  smooth,
  steps,
  WIDTH,
  type Point,
} from '../lib/geometry';
import { seeded, times } from '../lib/random';
import { clipped, fill, glow, group, vertical, type Markup } from '../lib/svg';
import { mix, type Scene } from '../scene';

/** One wave across the whole sea; `nearness` runs from 0 at the horizon to 1 at the foot of the picture. */
export function wave(scene: Scene, horizon: number, nearness: number, shoreX = Infinity): Markup {
  const { between, noise, rough } = seeded(nearness * 97);
  const scale = 0.03 + nearness ** 2;
  const level = horizon + 4 + nearness ** 2.1 * (HEIGHT - horizon);
  const [length, height] = [60 + scale * 470, scale * (34 + scene.wind ** 1.5 * 52)];
  const offset = between(0, 9);
  const samples = steps(600, (t) => {
    const x = lerp(-150, WIDTH + 150, t);
    const phase = (x / length + offset + noise(x / length / 2) * 0.2) * 2 * Math.PI;
    const lift = ((1 + Math.cos(phase)) / 2) * (0.75 + noise(x / length / 1.5, 4) * 0.3);
    const lean = lift ** 3 * height * 0.6 - Math.sin(phase) * length * 0.05;
    const whitecap = Math.max(0, lift - 0.58 + scene.wind * 0.36) * height * (0.3 - scene.wind * 0.11);
    const wash = Math.max(0, Math.min(5, (x - shoreX) / 10));
    return {
      x: x + lean,
      y: level - lift * height + noise(x / 500, 7) * scale * 22,
      foam: (whitecap + wash) * (1 + rough(x / (scale * 60 + 6), 9) * 0.8),
    };
  });
  type Drop = (sample: (typeof samples)[number]) => number;
  const contour = (drop: Drop) =>
    samples.map((sample): Point => [sample.x - drop(sample) * scene.wind * 1.4, sample.y + drop(sample)]);
  const band = (from: Drop, to: Drop) => polygon([...contour(from), ...contour(to).reverse()]);
  const foam = (reach: number) =>
    band(
      () => 0,
      (sample) => sample.foam * reach,
    );
  const veins = times(3, (index) => {
    const drop: Drop = ({ x, y }) =>
      (index + 1) * (scale * 13 + (level - y) * 0.2) + noise(x / 120, index * 3) * scale * 7;
    return band(
      drop,
      (sample) => drop(sample) + Math.max(0, noise(sample.x / (length * 0.4), 20 + index * 3)) * scale * 5,
    );
  });
  const body = below(contour(() => 0));
  return [
    fill(
      body,
      vertical(
        level - height,
        level + scale * 50,
        [0, scene.water(nearness * 0.68 - 0.05)],
        [1, scene.water(nearness * 0.95 + 0.06)],
      ),
    ),
    clipped(
      body,
      fill(veins.join(''), scene.light, 0.2),
      fill(foam(2.4), scene.light, 0.18),
      fill(foam(1), scene.light, 0.55 + nearness * 0.35),
    ),
  ];
}

const CREST = smooth(points('-330,50 -190,10 -90,-76 0,-130 78,-120 108,-66'));
const HOLLOW = smooth(points('108,-66 76,-92 36,-78 30,-30 100,16 260,50'));

/** A curling storm wave. */
export function breaker(scene: Scene, foot: Point, scale: number): Markup {
  if (scene.weather !== 'storm') return false;
  const { between } = seeded(foot[0]);
  const body = polygon([...CREST, ...HOLLOW]);
  const stripes = times(7, (index) => {
    const shifted = (by: number) =>
      HOLLOW.map(([x, y]): Point => [x - by * (1 + (y + 90) / 110), y - by * 0.3]);
    return polygon([...shifted(8 + index * 19), ...shifted(10 + index * 19 + between(0, 4)).reverse()]);
  });
  const lip = CREST.slice(Math.round(CREST.length * 0.34));
  const froth = (count: number, size: number, scatter: Point) =>
    lip
      .flatMap(([x, y], index) => {
        const swell = Math.sin((index / lip.length) * 2.3);
        return times(count, () => {
          const flight = between(0, 1);
          return oval(
            x + (scatter[0] * flight + between(-9, 9)) * swell,
            y + scatter[1] * flight * swell,
            0.6 + size * swell * (1.1 - flight) * between(0.4, 1),
          );
        });
      })
      .join('');
  return group(
    placed(foot, scale),
    glow(50, -110, 150, 80, scene.light, 0.22),
    fill(
      body,
      vertical(
        -125,
        50,
        [0, mix(scene.water(0.1), '#5FD0D0', 0.4)],
        [0.45, scene.water(0.4)],
        [0.8, scene.water(0.7)],
        [1, scene.water(0.7), 0],
      ),
    ),
    clipped(body, fill(stripes.join(''), vertical(-120, 20, [0, scene.light, 0.35], [1, scene.light, 0]))),
    fill(froth(7, 11, [-16, 36]), mix(scene.light, scene.water(0.1), 0.5)),
    fill(froth(6, 12, [4, 16]) + froth(5, 2.2, [46, -30]), scene.light),
  );
}
