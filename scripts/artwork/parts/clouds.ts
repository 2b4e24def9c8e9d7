import { box, heightOf, lens, oval, points, smooth, steps, WIDTH, type Point } from '../lib/geometry';
import { seeded, times, type Random } from '../lib/random';
import { blurred, clipped, fill, group, vertical, type Markup } from '../lib/svg';
import { mix, type Scene } from '../scene';

/** A round of cloud with smaller rounds along its edge. */
const billow = ({ between }: Random, x: number, y: number, radius: number, stretch: number) =>
  oval(x, y, radius * stretch, radius) +
  times(9, () => {
    const angle = between(0, 2 * Math.PI);
    const size = radius * between(0.25, 0.45);
    return oval(
      x + Math.cos(angle) * radius * stretch * 0.78,
      y + Math.sin(angle) * radius * 0.78,
      size * stretch,
      size,
    );
  }).join('');

/** A fair-weather cloud standing on its flat base. */
export function cumulus(scene: Scene, [x, y]: Point, width: number, height: number): Markup {
  const random = seeded(x + y);
  const heap = (rise: number, shift: number) =>
    steps(15, (t) => {
      const radius = rise * (0.08 + 0.5 * Math.sin(Math.PI * t ** 1.2) ** 2) * random.between(0.6, 1.1);
      return billow(
        random,
        x + shift + (t - 0.5) * width,
        y - radius * random.between(0.2, 0.9),
        radius,
        1.2,
      );
    }).join('');
  const tone = (top: number, base: number) =>
    vertical(y - height, y, [0, scene.cloud(top)], [1, scene.cloud(base)]);
  return group(
    { opacity: 0.92 },
    clipped(
      box(0, 0, WIDTH, y),
      fill(heap(height, 0), tone(0, 0.4)),
      fill(heap(height * 0.55, width * 0.06), tone(0, 0.75)),
    ),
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

/** A ceiling of cloud in banks, darker overhead and lifting over the middle of the picture. */
export function ceiling(scene: Scene, base: number): Markup {
  const arch = heightOf(smooth(points('0,30 300,10 600,-40 900,0 1200,40')));
  return steps(4, (nearness) => {
    const random = seeded(20 + nearness * 4);
    const y = base - 30 - nearness ** 1.2 * (base - 30);
    const radius = 22 + nearness * 42;
    const bank =
      box(-50, -100, WIDTH + 100, y + 60) +
      steps(WIDTH / radius, (t) => {
        const x = t * WIDTH;
        const top = y + arch(x) + random.noise(t * 3) * 30;
        return (
          billow(random, x, top, radius * random.between(0.7, 1.2), 1.8) +
          box(x - radius, -100, radius * 2, top + 100)
        );
      }).join('');
    const body = mix(scene.sky(0.6), scene.cloud(0.35 + nearness * 0.65), 0.4 + nearness * 0.6);
    const belly = mix(body, scene.cloud(0), 0.4);
    return blurred(
      scene.weather === 'rain' ? 4 : 1.2,
      fill(bank, vertical(y - 30, y + radius * 1.8, [0, body], [1, belly])),
    );
  });
}
