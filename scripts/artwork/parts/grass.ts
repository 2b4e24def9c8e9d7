import { below, heightOf, HEIGHT, oval, WIDTH, type Point } from '../lib/geometry';
import { seeded, times, type Random } from '../lib/random';
import { clipped, fill, glow, vertical, type Markup } from '../lib/svg';
import { mix, type Scene } from '../scene';

const tuft = (scene: Scene, { between }: Random, [x, y]: Point, size: number) =>
  times(4, () => {
    const height = size * between(0.3, 1);
    const width = 1 + size * 0.06;
    const lean = (between(-0.4, 0.4) + scene.wind * 0.7) * height;
    return `M${x + between(-0.25, 0.25) * size} ${y}q0 ${-height * 0.6} ${lean} ${-height}q${width - lean} ${height * 0.4} ${width - lean} ${height}Z`;
  }).join('');

/** Open ground at a `depth` of the land's ramp, with a pool of light and drifts of grass and flowers. */
export function meadow(scene: Scene, ground: Point[], depth: number): Markup {
  const random = seeded(depth);
  const groundAt = heightOf(ground);
  const top = Math.min(...groundAt.range());
  const spots = times(520, (): Point => [random.between(0, WIDTH), random.between(top, HEIGHT)]).filter(
    ([x, y]) => y > groundAt(x) + 2 && random.noise(x / 170, y / 45) > 0.1,
  );
  const sizeAt = (y: number) => 26 * (y / HEIGHT) ** 3;
  const flowers = spots.flatMap(([x, y]) =>
    times(2, () =>
      oval(x + random.between(-16, 16), y + random.between(-4, 4), sizeAt(y) * random.between(0.05, 0.11)),
    ),
  );
  return [
    fill(
      below(ground),
      vertical(top, top + 260, [0, mix(scene.land(depth), scene.lit, 0.25)], [1, scene.land(depth + 0.25)]),
    ),
    clipped(below(ground), glow(WIDTH / 2, groundAt(WIDTH / 2) - 25, 500, 130, scene.lit, 1.3 - depth)),
    fill(
      spots.map((spot) => tuft(scene, random, spot, sizeAt(spot[1]))).join(''),
      scene.land(depth + 0.2),
      0.6,
    ),
    fill(flowers.join(''), scene.sky(1), scene.overcast ? 0.35 : 0.85),
  ];
}

/** A dark bank of long grass that closes the foot of a picture. */
export function grassBank(scene: Scene, ground: Point[]): Markup {
  const random = seeded(ground.length);
  const blades = ground.map(([x, y]) => tuft(scene, random, [x, y + 8], 50));
  return [below(ground), blades.join('')].map((shape) => fill(shape, scene.land(1)));
}
