import { below, box, heightOf, lerp, polygon, roughen, steps, WIDTH, type Point } from '../lib/geometry';
import { seeded, times } from '../lib/random';
import { clipped, fill, vertical, type Markup } from '../lib/svg';
import { mix, type Scene } from '../scene';

function boundsOf(outline: Point[]) {
  const [xs, ys] = [outline.map(([x]) => x), outline.map(([, y]) => y)];
  return { left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(...ys) };
}

/** A mountain lit from the left, with snow down to `snowLine` and its foot lost in haze. */
export function peak(scene: Scene, skyline: Point[], snowLine: number, depth: number): Markup {
  const { left, right, top, bottom } = boundsOf(skyline);
  const { between, rough } = seeded(top + left);
  const summitX = skyline.find(([, y]) => y === top)?.[0] ?? left;
  const rise = bottom - top;
  const spine = times(9, (index): Point => [
    summitX + index * 5 + Math.min(index, 3) * (index % 2 ? 1 : -1) * between(0.012, 0.035) * rise,
    top + (index / 7) * rise,
  ]);
  const shadedSide = polygon([...roughen(spine, 3, top), [right, bottom + 400], [right, top - 10]]);

  /** A wedge that runs downhill from a point, leaning left (-1) or right (1). */
  const gully = ([x, y]: Point, lean: number, length: number) => {
    const run = lean * length * between(0.3, 0.6);
    const knee: Point = [x + run * 0.3 - lean * length * between(0.06, 0.16), y + length * between(0.3, 0.5)];
    return polygon(
      roughen([[x, y], knee, [x + run, y + length], [x + run * 0.45, y + length * 0.42], [x, y]], 2.2, x),
    );
  };
  const skylineAt = heightOf(skyline);
  const gullies = (edge: number, lean: number) => [
    ...skyline
      .filter(([x]) => (x - summitX) * lean > 0)
      .map((corner) => gully(corner, lean * 0.5, rise * between(0.3, 0.6))),
    ...times(22, () => {
      const x = lerp(summitX, edge, between(0.02, 0.7));
      return gully([x, skylineAt(x) + between(0.04, 0.5) * rise], lean, rise * between(0.07, 0.26));
    }),
  ];
  const [hollows, ribs] = [gullies(left, -1), gullies(right, 1)];
  const faces = (lit: string, shade: string) => [
    fill(below(skyline.map(([x]) => [x, top - 10])), lit),
    hollows.map((shape) => fill(shape, shade, 0.75)),
    fill(shadedSide, shade),
    clipped(
      shadedSide,
      ribs.map((shape, index) =>
        fill(shape, index % 3 ? scene.land(depth + 0.2) : lit, index % 3 ? 0.55 : 0.3),
      ),
    ),
  ];
  const snowEdge = times((right - left) / 15, (index): Point => {
    const x = left + index * 15;
    const drop = (rough(x / 110) * 0.12 + (index % 2 ? between(0, 0.15) : -between(0, 0.08))) * rise;
    return [x + Math.sign(x - summitX) * drop * 0.5, snowLine + drop];
  });
  const haze = mix(scene.land(depth - 0.2), scene.sky(0.9), 0.55);
  return clipped(
    below(roughen(skyline, 2.4, top)),
    faces(mix(scene.land(depth), scene.lit, 0.35), scene.land(depth + 0.14)),
    clipped(
      polygon([[left, 0], ...roughen(snowEdge, 2.5, left), [right, 0]]),
      faces(mix(scene.lit, scene.light, 0.8), mix(scene.land(depth * 0.7), scene.water(0.4), 0.45)),
    ),
    fill(
      box(0, top, WIDTH, rise + 600),
      vertical(
        top,
        bottom,
        [0, haze, Math.max(0, 0.6 - depth * 2)],
        [0.5, haze, Math.max(0.1, 0.7 - depth * 2)],
        [1, haze, 1],
      ),
    ),
  );
}

type Stone = {
  depth: number;
  /** The width of a buttress. */
  grain: number;
  /** How much light the faces catch, from 0 to 1. */
  light: number;
};

/** A cliff that fills `outline` with tiers of buttresses, lit from the left. */
export function cliff(scene: Scene, outline: Point[], { depth, grain, light }: Stone): Markup {
  const { left, right, top, bottom } = boundsOf(outline);
  const { between, noise } = seeded(left + top);
  const shape = polygon(roughen(outline, 2, left));
  const buttress = (x: number, y: number) => {
    const [width, height] = [grain * between(0.5, 1.3), grain * between(3, 5.5)];
    const crown: Point = [x, y];
    const edge = roughen(
      [crown, [x + width * between(-0.15, 0.15), y + height * 0.4], [x - width * 0.2, y + height]],
      2,
      x,
    );
    const flank = (side: number) =>
      polygon([
        ...edge,
        ...roughen(
          [
            [x + side * width * 1.2, y + height],
            [x + side * width * 0.8, y + width * between(0.3, 0.8)],
            crown,
          ],
          2,
          y,
        ),
      ]);
    const fading = (colour: string) =>
      vertical(y, y + height, [0, colour], [0.45, colour, 0.8], [1, colour, 0]);
    const sunlight =
      light * (1 + noise(x / 130, y / 200) * 0.35) * (1.2 - (0.8 * (y - top)) / (bottom - top));
    return [
      fill(flank(-1), fading(mix(scene.land(depth), scene.lit, sunlight))),
      fill(flank(1), fading(scene.land(depth + between(0.02, 0.14)))),
    ];
  };
  return clipped(
    shape,
    fill(shape, scene.land(depth)),
    steps((bottom - top) / (grain * 2), (down) =>
      steps((right - left) / (grain * 1.7), (along) =>
        buttress(
          lerp(left, right, along) + between(-0.6, 0.6) * grain,
          lerp(top - grain, bottom - grain, down) + between(-1, 1) * grain,
        ),
      ),
    ),
    fill(
      shape,
      vertical(top, bottom, [0.4, scene.land(depth + 0.15), 0], [1, scene.land(depth + 0.15), 0.7]),
    ),
  );
}
