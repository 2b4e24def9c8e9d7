import { FRAME, oval, placed, polygon, polyline, roughen, steps, type Point } from '../lib/geometry';
import { seeded, times } from '../lib/random';
import { blurred, fill, glow, group, stroke, vertical, type Markup, type Stop } from '../lib/svg';
import type { Scene } from '../scene';
import { wisps } from './clouds';

export function sky(scene: Scene, [x, y]: Point, horizon: number): Markup {
  const strength = 1 - scene.wind;
  return [
    fill(FRAME, vertical(0, horizon, ...steps(3, (t): Stop => [t ** 0.8, scene.sky(t)]))),
    glow(x, y, 460, 320, scene.light, scene.overcast ? 0.2 : 0.5 * strength),
    !scene.overcast && [
      [150, 108, 76].map((radius) => fill(oval(x, y, radius), scene.light, 0.13 * strength)),
      glow(x, y, 130, 130, scene.light, 0.7),
      fill(oval(x, y, 50), '#FFFFFA'),
      wisps(scene, horizon),
    ],
  ];
}

export function sunbeams(scene: Scene, [x, y]: Point): Markup {
  if (scene.weather !== 'clear') return false;
  const { between } = seeded(8);
  const reach = (angle: number): Point => [x + Math.cos(angle) * 900, y + Math.sin(angle) * 900];
  const beams = steps(8, (t) => {
    const angle = 0.5 + t * 2.2 + between(-0.06, 0.06);
    return polygon([[x, y], reach(angle), reach(angle + between(0.05, 0.14))]);
  });
  return blurred(4, fill(beams.join(''), vertical(y, y + 460, [0, scene.light, 0.3], [1, scene.sky(1), 0])));
}

/** A flock that trails up and to the right of its nearest bird. Birds keep out of the rain. */
export function birds(scene: Scene, [x, y]: Point, size: number, colour: string): Markup {
  if (scene.overcast) return false;
  const { between } = seeded(x);
  return times(scene.wind ? 2 : 6, (index) => {
    const tip = between(-11, 1);
    const wings = `M-20 ${tip}Q-9 -13 0 -1Q9 -13 20 ${tip}Q9 -7 2 2L0 4L-2 2Q-9 -7 -20 ${tip}Z`;
    const at: Point = [x + index * 32 * size, y + (index % 2 ? -26 : 4) * size - index * between(2, 8)];
    return group(placed(at, size * (1 - index * 0.1), between(-18, 12)), fill(wings, colour));
  });
}

export function lightning(scene: Scene, trunk: Point[]): Markup {
  if (scene.weather !== 'storm') return false;
  const { between } = seeded(5);
  const bolt = polyline(roughen(trunk, 4, 1));
  const forks = trunk.slice(1, -2).map(([x, y], index) => {
    const reach = between(50, 110) * (index % 2 ? 1 : -1);
    return polyline(
      roughen(
        [
          [x, y],
          [x + reach * 0.6, y + between(15, 40)],
          [x + reach, y + between(70, 110)],
        ],
        3.5,
        index,
      ),
    );
  });
  return [
    trunk.map(([x, y]) => glow(x, y, 280, 170, '#A9CCFF', 0.13)),
    blurred(9, stroke(bolt, '#B9D8FF', 14, 0.8)),
    stroke(forks.join(''), scene.light, 1.5, 0.75),
    stroke(bolt, '#FFFFFF', 4),
  ];
}
