import { below, heightOf, polygon, steps, type Point } from '../lib/geometry';
import { seeded, times, type Random } from '../lib/random';
import { fill, group, vertical, type Markup } from '../lib/svg';
import { mix, type Scene } from '../scene';

/** Maps a place on a tree, in fractions of its height, to the picture. The wind bends the top most. */
const swaying =
  (scene: Scene, [x, y]: Point, height: number) =>
  (across: number, up: number): Point => [
    x + (across + scene.wind * 0.1 * up * up) * height,
    y - (up - scene.wind * across * up * 0.25) * height,
  ];

function distantFir(scene: Scene, { between }: Random, foot: Point, height: number) {
  const at = swaying(scene, foot, height);
  const tiers = Math.round(Math.min(11, 3 + height / 11));
  const spread = between(0.19, 0.25);
  const side = (sign: number) =>
    times(tiers, (tier) => {
      const up = 0.1 + (0.88 * tier) / tiers;
      const reach = sign * spread * (1.02 - up) * between(0.8, 1.2);
      return [at(reach, up), at(reach * 0.42, up + 0.95 / tiers)];
    }).flat();
  const trunk = (sign: number) => [at(sign * 0.018, -0.05), at(sign * 0.018, 0.12)];
  return polygon([...trunk(-1), ...side(-1), at(0, 1.04), ...[...trunk(1), ...side(1)].reverse()]);
}

/** The outlines of firs about `height` tall, standing along a line. */
export function treeLine(scene: Scene, ground: Point[], height: number) {
  const groundAt = heightOf(ground);
  const [left, right] = [Math.min(...groundAt.domain()), Math.max(...groundAt.domain())];
  const random = seeded(height + left);
  return steps((right - left) / (height * 0.2), (t) => {
    const x = left + t * (right - left) + random.between(-0.1, 0.1) * height;
    const size = height * (random.between(0.65, 1.15) + random.noise(x / (height * 2.5)) * 0.22);
    return distantFir(scene, random, [x, groundAt(x) + random.between(0.08, 0.3) * height], size);
  }).join('');
}

/** A wooded ridge at a `depth` of the land's ramp, paling into the valley beneath it. */
export function woodedRidge(scene: Scene, ground: Point[], treeHeight: number, depth: number): Markup {
  const top = Math.min(...ground.map(([, y]) => y));
  return times(3, (row) => {
    const line = ground.map(([x, y]): Point => [x, y + row * treeHeight * 0.55]);
    const haze = mix(scene.land(depth - 0.12), scene.sky(1), 0.24 * (1 - depth));
    const paint = vertical(
      top - treeHeight * 0.4,
      top + 110 + treeHeight * 1.6,
      [0, scene.land(depth + row * 0.045)],
      [1, haze],
    );
    return fill(below(line) + treeLine(scene, line, treeHeight + row), paint);
  });
}

/** A near fir, drawn bough by bough, with a rim of light or snow on the side that faces `sun`. */
export function fir(scene: Scene, foot: Point, height: number, depth: number, sun: Point): Markup {
  const { between } = seeded(foot[0] + height);
  const at = swaying(scene, foot, height);
  const bough = (up: number, sign: number) => {
    const reach = (0.002 + 0.23 * (1 - up)) * between(0.62, 1.15);
    const droop = reach * (between(0.5, 0.75) - up ** 3 * 0.5);
    const spine = (t: number) => up - droop * Math.sin(t * 1.95);
    const needles = steps(2 + (reach * height) / 7, (back) => {
      const t = 1 - back;
      const hang = (0.004 + reach * 0.27) * Math.min(1, back * 2.6);
      return [
        at(sign * reach * t, spine(t) - hang * between(0.7, 1.35)),
        at(sign * (reach * t - Math.min(0.009, reach * 0.2)), spine(t) - hang * 0.45),
      ];
    });
    return polygon([...steps(6, (t) => at(sign * reach * t, spine(t))), ...needles.flat()]);
  };
  const shapes = [
    polygon([...steps(10, (t) => at(-0.014 * (1 - t), t)), ...steps(10, (t) => at(0.014 * t, 1 - t))]),
    ...steps(17 + height / 80, (t) =>
      [-1, 1].map((sign) => bough(0.97 - 0.74 * t ** 1.25 + between(-0.014, 0.014) * t, sign)),
    ).flat(),
  ];
  const body = scene.land(depth);
  const rim = mix(scene.land(depth - 0.25), scene.lit, scene.snowing ? 0.8 : 0.22);
  return [
    group(
      { transform: `translate(${Math.sign(sun[0] - foot[0]) * 1.5} ${scene.snowing ? -5 : -2})` },
      shapes.map((shape) => fill(shape, rim)),
    ),
    shapes.map((shape) => fill(shape, body)),
  ];
}
