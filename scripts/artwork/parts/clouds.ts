import { box, lens, lerp, oval, steps, WIDTH, type Point } from '../lib/geometry';
import { seeded, times, type Random } from '../lib/random';
import { clipped, fill, group, vertical, type Markup } from '../lib/svg';
import type { Scene } from '../scene';

/** A round of cloud with smaller rounds along its upper edge. */
const billow = ({ between }: Random, x: number, y: number, radius: number) =>
  oval(x, y, radius * 1.2, radius) +
  steps(7, (t) => {
    const angle = Math.PI * t + between(-0.15, 0.15);
    return oval(
      x + Math.cos(angle) * radius,
      y - Math.sin(angle) * radius * 0.8,
      radius * between(0.24, 0.46),
    );
  }).join('');

/** Billows piled on a base, highest near the middle. */
const heap = (random: Random, [x, y]: Point, width: number, height: number) =>
  steps((width / height) * 3.6, (t) => {
    const radius = height * (0.1 + 0.42 * Math.sin(Math.PI * t ** 1.2) ** 2) * random.between(0.6, 1.05);
    return billow(random, x + (t - 0.5) * width, y - radius * random.between(0.2, 0.9), radius);
  }).join('');

/** A fair-weather cloud standing on its flat base. */
export function cumulus(scene: Scene, [x, y]: Point, width: number, height: number): Markup {
  const random = seeded(x + y);
  const layer = (shift: number, rise: number) =>
    fill(
      heap(random, [x + shift, y], width, rise),
      vertical(y - rise, y, [0.1, scene.cloud(0)], [1, scene.cloud(0.7)]),
    );
  return group(
    { opacity: 0.94 },
    clipped(box(0, 0, WIDTH, y), layer(0, height), layer(width * 0.06, height * 0.55)),
    fill(lens(x, y - 1, width * 0.75, 5) + lens(x + width * 0.25, y + 14, width * 0.4, 3), scene.cloud(0.7)),
  );
}

export function wisps(scene: Scene, horizon: number): Markup {
  const { between } = seeded(4);
  return times(9, (index) => {
    const [x, y] = [(index * 470 + 200) % WIDTH, 70 + (index / 9) * (horizon - 130)];
    const strands = times(3, (row) =>
      lens(x + between(-80, 80), y + row * 6, between(70, 190), between(3, 7)),
    );
    return fill(strands.join(''), scene.cloud(0), between(0.18, 0.4));
  });
}

/** A heavy cloud, pale on top and dark beneath, whose base dissolves into rain. */
function nimbus(scene: Scene, [x, y]: Point, height: number, gloom: number): Markup {
  const belly = scene.cloud(gloom);
  return fill(
    heap(seeded(x + y), [x, y], 700, height) + lens(x, y - 6, 500, height * 0.36),
    vertical(y - height, y + 6, [0, scene.cloud(gloom - 0.6)], [0.62, belly, 0.95], [1, belly, 0]),
  );
}

/** Banks of heavy cloud down to `base`. `within` is drawn behind the lowest bank. */
export function ceiling(scene: Scene, base: number, within: Markup = false): Markup {
  const { between } = seeded(31);
  const banks = times(4, (row) =>
    times(4 - (row % 2), (column) => {
      const x = (column + (row % 2) / 2) * 460 - 90 + between(-50, 50);
      return nimbus(scene, [x, lerp(80, base, row / 3) + between(-22, 22)], 180 - row * 20, 1 - row * 0.08);
    }),
  );
  return [banks.slice(0, -1), within, banks.slice(-1)];
}
