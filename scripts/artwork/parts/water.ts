import { box, HEIGHT, lens, lerp, oval, polygon, steps, WIDTH, type Point } from '../lib/geometry';
import { seeded, times } from '../lib/random';
import { clipped, fill, glow, group, vertical, type Markup } from '../lib/svg';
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

/** The mirror image of what stands at `waterline`, fainter as the wind rises. */
export const reflection = (scene: Scene, waterline: number, subject: Markup) =>
  group({ transform: `matrix(1 0 0 -0.7 0 ${waterline * 1.7})`, opacity: 0.45 - scene.wind * 0.2 }, subject);

export function lake(scene: Scene, top: number, bottom: number, reflections: Markup): Markup {
  const { between } = seeded(bottom);
  const ripples = times(50 + scene.wind * 110, () =>
    lens(between(0, WIDTH), between(top + 3, bottom), between(14, 70), between(0.6, 1.5)),
  );
  const surface = box(0, top, WIDTH, HEIGHT);
  return [
    fill(surface, vertical(top, bottom, [0, scene.water(0)], [0.5, scene.water(0.5)], [1, scene.water(1)])),
    clipped(surface, reflections),
    fill(ripples.join(''), scene.light, 0.3),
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
