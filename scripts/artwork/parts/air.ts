import { HEIGHT, oval, placed, points, WIDTH } from '../lib/geometry';
import { seeded, times } from '../lib/random';
import { fill, glow, group, stroke, type Markup } from '../lib/svg';
import { mix, type Scene } from '../scene';

/** Drifts of mist that lie around the height `y`. */
export function mist(scene: Scene, y: number, opacity: number): Markup {
  const { between } = seeded(y);
  const colour = mix(scene.sky(1), scene.light, 0.25);
  return times(6, (index) =>
    glow(
      index * 240 + between(-90, 90),
      y + between(-16, 16),
      between(220, 380),
      between(26, 56),
      colour,
      opacity * between(0.5, 1),
    ),
  );
}

export function rain(scene: Scene): Markup {
  if (!scene.overcast) return false;
  const { between } = seeded(11);
  const sheet = (count: number, length: number) =>
    times(count, () => {
      const fall = length * between(0.6, 1.3);
      return `M${between(-60, WIDTH)} ${between(-40, HEIGHT)}l${fall * scene.wind * 0.55} ${fall}`;
    }).join('');
  return [
    stroke(sheet(520, 34), scene.light, 1.1, 0.18),
    stroke(sheet(130, 62), scene.light, 1.9, 0.42 - scene.wind * 0.16),
  ];
}

export function blizzard(scene: Scene): Markup {
  const { between } = seeded(12);
  const anywhere = () => [between(-100, WIDTH + 300), between(-400, HEIGHT)] as const;
  const flakes = (count: number, size: number, stretch: number) =>
    times(count, () => {
      const radius = size * between(0.5, 1.2);
      return oval(...anywhere(), radius * stretch, radius);
    }).join('');
  return group(
    { transform: 'rotate(17)' },
    times(30, () => glow(...anywhere(), between(260, 520), between(20, 80), scene.water(0), 0.32)),
    fill(flakes(1900, 1.3, 2), scene.light, 0.5),
    fill(flakes(150, 0.9, 34), scene.light, 0.3),
    fill(flakes(380, 2.6, 1.8), scene.light, 0.85),
    times(60, () => glow(...anywhere(), 17, 9, scene.light, 0.7)),
  );
}

const GUST =
  'M0 0C70 -22 130 14 210 -4C262 -16 256 -62 226 -58C206 -55 206 -32 224 -31C202 -28 200 -57 225 -61C262 -65 268 -13 211 0C130 18 70 -20 0 0Z';
const GUST_TAIL = 'M60 16C130 14 170 34 300 8C170 39 130 16 60 16Z';
const LEAF = 'M-9 0Q0 -8 9 0Q0 6 -9 0Z';

/** Curls of wind starting at each of `starts`, which carry leaves if given their colour. */
export function gusts(scene: Scene, starts: string, leaves?: string): Markup {
  if (scene.weather !== 'breezy') return false;
  const { between } = seeded(13);
  return points(starts).map((start) =>
    group(
      placed(start, between(0.75, 1.1), -3),
      fill(GUST + GUST_TAIL, scene.light, 0.75),
      leaves !== undefined &&
        times(8, () =>
          group(
            placed([between(0, 380), between(-60, 60)], between(0.5, 1.1), between(-70, 70)),
            fill(LEAF, leaves),
          ),
        ),
    ),
  );
}
