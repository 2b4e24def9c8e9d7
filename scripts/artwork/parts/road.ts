import { box, oval, placed, polygon, smooth, type Point } from '../lib/geometry';
import { blurred, fill, glow, group, vertical, type Markup } from '../lib/svg';
import { CORAL, LAMP, mix, type Scene } from '../scene';

/** How much flat ground is squashed by being seen from the side. */
const FORESHORTENING = 0.3;
const ASPHALT = '#22384C';

/** A road along `course`, from far to near, that widens to `width` as it comes down the picture. */
export function road(scene: Scene, course: Point[], width: number): Markup {
  const centre = smooth(course, 7);
  const [top, bottom] = [course[0]?.[1] ?? 0, course.at(-1)?.[1] ?? 0];
  let travelled = 0;
  const sections = centre.slice(1).map(([x, y], index) => {
    const [fromX, fromY] = centre[index] ?? [x, y];
    const [dx, dy] = [x - fromX, (y - fromY) / FORESHORTENING];
    const length = Math.hypot(dx, dy);
    const half = 5 + (width / 2) * Math.abs((y - top) / (bottom - top)) ** 1.15;
    travelled += length / half;
    const across = (offset: number): Point => [
      x + (dy / length) * half * offset,
      y - (dx / length) * half * offset * FORESHORTENING,
    ];
    return { across, dash: Math.floor(travelled * 1.1) };
  });
  const strip = (from: number, to: number, part = sections) =>
    polygon([...part.map(({ across }) => across(from)), ...part.map(({ across }) => across(to)).reverse()]);
  const dashes = [...new Set(sections.map(({ dash }) => dash))]
    .filter((dash) => dash % 2)
    .map((dash) =>
      strip(
        -0.028,
        0.028,
        sections.filter((section) => section.dash === dash),
      ),
    );
  const sheen = (amount: number) =>
    mix(mix(scene.land(0.85), ASPHALT, 0.5), scene.sky(0.5 + amount * 0.35), amount);
  return [
    fill(strip(-1.14, 1.14), scene.land(0.8), 0.35),
    fill(strip(-1, 1), vertical(top, bottom, [0, sheen(1)], [0.35, sheen(0.6)], [1, sheen(0.08)])),
    fill(strip(-0.92, -0.885) + strip(0.885, 0.92), scene.light, 0.5),
    fill(dashes.join(''), scene.light, 0.85),
  ];
}

const paintwork = (scene: Scene) => mix(CORAL, scene.land(0.8), scene.overcast ? scene.wind * 0.45 : 0);

export const carFromBehind = (scene: Scene, at: Point, scale: number): Markup =>
  group(
    placed(at, scale),
    scene.overcast && [glow(4, -20, 95, 36, LAMP, 0.9), glow(0, 12, 34, 24, CORAL, 0.5)],
    fill(oval(0, 1, 25, 4), scene.land(1), 0.4),
    fill(box(-18, -6, 7, 7) + box(11, -6, 7, 7), scene.land(1)),
    fill(
      'M-20 -5V-15Q-20 -19 -17 -20L-14 -30Q-13 -33 -9 -33H9Q13 -33 14 -30L17 -20Q20 -19 20 -15V-5Z',
      paintwork(scene),
    ),
    fill('M-13.5 -21L-11 -30H11L13.5 -21Z' + box(-20.5, -7, 41, 3), scene.land(0.85)),
    fill(box(-4, -13, 8, 3), scene.light, 0.8),
    [-15, 15].map((x) => [
      scene.overcast && glow(x, -14, 14, 12, '#FF5A3C', 0.9),
      fill(oval(x, -14, 3, 2), LAMP),
    ]),
  );

export const carFromSide = (scene: Scene, at: Point, scale: number): Markup =>
  group(
    placed(at, scale),
    scene.overcast && [
      blurred(4, fill('M30 -14L130 -28V0H70Z', LAMP, 0.35)),
      glow(42, -12, 50, 20, LAMP, 0.9),
    ],
    fill(
      'M-31 -5V-15L-26 -27Q-25 -29 -21 -29H6Q9 -29 11 -26L17 -18L28 -16Q32 -15 32 -11V-5Z',
      paintwork(scene),
    ),
    fill('M-25 -18L-22 -26H-8V-18ZM-5 -18V-26H7L13 -18Z', scene.overcast ? LAMP : scene.light),
    fill(oval(-18, -5, 5.5) + oval(19, -5, 5.5), scene.land(1)),
  );
