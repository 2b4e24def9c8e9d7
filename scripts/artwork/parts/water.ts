import { below, box, HEIGHT, lens, lerp, oval, polygon, steps, WIDTH, type Point } from '../lib/geometry';
import { seeded, times } from '../lib/random';
import { clipped, fill, glow, masked, vertical, type Markup } from '../lib/svg';
import { mix, type Scene } from '../scene';

/** The path of light that the sun, or the brightest cloud, lays on water beneath `x`. */
export function glitter(scene: Scene, x: number, top: number, bottom: number): Markup {
  const { between } = seeded(top);
  const strength = { clear: 1, breezy: 0.55, rain: 0.2, storm: 0.5 }[scene.weather];
  return times((bottom - top) * 0.6, () => {
    const t = between(0, 1) ** 1.6;
    const stray = between(-1, 1) * between(0.2, 1) * (50 + t * 130);
    const spark = lens(x + stray, lerp(top + 2, bottom, t), between(8, 34 + t * 20), 0.9 + t * 1.8);
    return fill(spark, scene.light, strength * (1 - t * 0.7) * between(0.5, 1));
  });
}

export function lake(scene: Scene, top: number, bottom: number): Markup {
  const { between } = seeded(bottom);
  const ripples = times(50 + scene.wind * 110, () =>
    lens(between(0, WIDTH), between(top + 3, bottom), between(14, 70), between(0.6, 1.5)),
  );
  return [
    fill(
      box(0, top, WIDTH, HEIGHT),
      vertical(top, bottom, [0, scene.water(0)], [0.5, scene.water(0.5)], [1, scene.water(1)]),
    ),
    fill(ripples.join(''), scene.light, 0.3),
  ];
}

/** One wave across the whole sea; `nearness` runs from 0 at the horizon to 1 at the foot of the picture. */
export function wave(scene: Scene, horizon: number, nearness: number): Markup {
  const { between, noise, rough } = seeded(nearness * 97);
  const scale = 0.03 + nearness ** 2;
  const level = horizon + 4 + nearness ** 2.1 * (HEIGHT - horizon);
  const [length, height] = [50 + scale * 430, scale * (34 + scene.wind ** 1.5 * 100)];
  const offset = between(0, 9);
  const samples = steps(500, (t) => {
    const x = lerp(-150, WIDTH + 150, t);
    const phase = (x / length + offset + noise(x / length / 1.7) * 0.26) * 2 * Math.PI;
    const lift = ((1 + Math.cos(phase)) / 2) * (0.75 + noise(x / length, 4) * 0.35);
    const lean = lift ** 3 * height * 0.5 - Math.sin(phase) * length * (0.04 + scene.wind * 0.04);
    const froth = Math.max(0, lift - 0.58 + scene.wind * 0.3) * (1 + rough(x / (scale * 60 + 6), 9) * 0.8);
    return {
      x: x + lean,
      y: level - lift * height + noise(x / 500, 7) * scale * 22,
      foam: froth * height * (0.25 + scene.wind * 0.3),
    };
  });
  const contour = (drop: (sample: (typeof samples)[number]) => number) =>
    samples.map((sample): Point => [sample.x, sample.y + drop(sample)]);
  const crest = contour(() => 0);
  const foam = polygon([...crest, ...contour((sample) => sample.foam).reverse()]);
  const holes = samples
    .filter((sample) => sample.foam > 7 && between(0, 1) < 0.5)
    .map(({ x, y, foam: depth }) => {
      const down = between(0.35, 1);
      const radius = depth * down * between(0.05, 0.15);
      return oval(x, y + depth * down, radius * 2, radius);
    });
  const veins = times(3, (index) => {
    const drop = ({ x, y }: { x: number; y: number }) =>
      (index + 1) * (scale * 13 + (level - y) * 0.2) + noise(x / 120, index * 3) * scale * 7;
    const swell = (x: number) => Math.max(0, noise(x / (length * 0.4), 20 + index * 3)) * scale * 5;
    return polygon([...contour(drop), ...contour((sample) => drop(sample) + swell(sample.x)).reverse()]);
  });
  return [
    fill(
      below(crest),
      vertical(
        level - height,
        level + scale * 50,
        [0, scene.water(nearness * 0.72 - 0.03)],
        [1, scene.water(nearness * 0.95 + 0.06)],
      ),
    ),
    fill(veins.join(''), scene.light, 0.2),
    masked(
      [fill(foam, 'white'), fill(holes.join(''), 'black')],
      fill(foam, mix(scene.light, scene.water(0), scene.overcast ? 0.25 : 0.05), 0.92),
    ),
  ];
}

/** A burst of white water, `size` tall, where a wave or a fall strikes. */
export function spray(scene: Scene, [x, y]: Point, size: number): Markup {
  const { between, noise } = seeded(x);
  const drops = times(size * 7, () => {
    const angle = between(0, Math.PI);
    const flight = between(0, 1);
    const reach = flight * size * (0.75 + noise(angle * 2.6) * 0.3);
    return oval(
      x + Math.cos(angle) * reach * 0.85 + scene.wind * reach * flight * 0.25,
      y - Math.sin(angle) * reach,
      0.7 + (1 - flight) ** 1.6 * size * between(0.02, 0.11),
    );
  });
  return [
    glow(x, y - size * 0.3, size * 1.5, size * 1.1, scene.light, 0.4),
    fill(
      drops.join(''),
      vertical(y - size, y + 8, [0, scene.light, 0.7], [0.85, scene.light, 0.9], [1, scene.light, 0]),
    ),
  ];
}

export function waterfall(scene: Scene, [x, top]: Point, bottom: number, width: number): Markup {
  const { between } = seeded(top);
  const edge = (side: number) =>
    steps(16, (t): Point => [
      x + side * width * (0.38 + 0.2 * Math.sqrt(t)) + between(-1.2, 1.2),
      lerp(top, bottom, t),
    ]);
  const sheet = polygon([...edge(-1), ...edge(1).reverse()]);
  const streaks = (count: number) =>
    times(count, () =>
      oval(x + between(-0.6, 0.6) * width, between(top, bottom), between(0.6, 2.4), between(16, 60)),
    ).join('');
  return [
    fill(
      sheet,
      vertical(
        top,
        bottom,
        [0, scene.light],
        [0.1, mix(scene.water(0.5), scene.light, 0.45)],
        [1, scene.light],
      ),
    ),
    clipped(sheet, fill(streaks(34), scene.water(0.6), 0.4), fill(streaks(40), scene.light, 0.85)),
  ];
}
