import { box, lens, oval, placed, WIDTH, type Point } from '../lib/geometry';
import { times } from '../lib/random';
import { blurred, clipped, fill, glow, group, masked, stroke, vertical, type Markup } from '../lib/svg';
import { CORAL, LAMP, mix, type Scene } from '../scene';

const TOWER = 'M-19 0L-12 -104H12L19 0Z';

export function lighthouse(scene: Scene, foot: Point, scale: number): Markup {
  const gloom = scene.overcast ? 0.15 + scene.wind * 0.3 : 0;
  const [wall, trim] = [mix(scene.light, scene.land(0.4), gloom), mix(CORAL, scene.land(0.7), gloom)];
  const iron = scene.land(0.85);
  return group(
    placed(foot, scale),
    scene.overcast &&
      blurred(
        3,
        clipped(
          'M0 -119L-480 -170V-62L0 -113L480 -62V-170Z',
          glow(0, -116, 480, 400, mix(LAMP, scene.light, 0.3), 0.8),
        ),
      ),
    fill(box(14, -22, 56, 24), mix(wall, scene.land(0.4), 0.25)),
    fill('M10 -21L18 -38H54V-45H60V-38H65L75 -21Z', trim),
    fill(TOWER, wall),
    clipped(
      TOWER,
      fill(box(-20, -84, 40, 20) + box(-20, -44, 40, 20), trim),
      fill('M3 -104H20V0H5Z', scene.land(0.6), 0.35),
    ),
    fill(box(-9, -126, 18, 20), LAMP),
    stroke('M-9 -126V-106M0 -126V-106M9 -126V-106M-17 -105V-113H17V-105M0 -138V-146', iron, 1.3),
    fill('M-18 -107H18L13 -101H-13Z', iron),
    fill('M-13 -125Q-9 -137 0 -140Q9 -137 13 -125Z', trim),
    fill(
      box(-4, -59, 5, 9) + box(-5, -14, 7, 14) + box(31, -15, 7, 8) + box(51, -15, 7, 8),
      scene.overcast ? LAMP : iron,
    ),
    scene.overcast && [glow(0, -116, 60, 60, LAMP, 0.85), fill(oval(0, -117, 6), '#FFFFFF')],
  );
}

/** A stone viaduct across the picture, with one arch centred on `middle`. */
export function viaduct(scene: Scene, middle: number, deck: number, foot: number): Markup {
  const [span, radius] = [164, 68];
  const centres = times(9, (index) => middle + (index - 4) * span);
  const arches = (shift: number) =>
    centres
      .map(
        (x) =>
          `M${x - radius + shift} ${foot + 9}V${deck + 22 + radius}a${radius} ${radius} 0 0 1 ${2 * radius} 0V${foot + 9}Z`,
      )
      .join('');
  const wall = box(0, deck, WIDTH, foot - deck);
  const pierced = (shift: number, ...face: Markup[]) =>
    masked([fill(wall, 'white'), fill(arches(shift), 'black')], face);
  const stone = (sunlight: number) => mix(scene.land(0.78), scene.lit, sunlight);
  return [
    pierced(-7, fill(wall, stone(0.5))),
    pierced(
      0,
      fill(wall, vertical(deck, foot, [0, stone(0)], [1, stone(0.08)])),
      group({ 'stroke-dasharray': '1 9' }, stroke(arches(0), stone(0.2), 9)),
    ),
    fill(box(0, deck - 2, WIDTH, 4), stone(0.75)),
    fill(box(0, deck + 9, WIDTH, 2), stone(0.25)),
    fill(
      centres.map((x) => box(x + radius - 3, deck + 22 + radius, span - 2 * radius + 6, 4)).join(''),
      stone(0.25),
    ),
  ];
}

const STAG =
  'M-24 -42Q-14 -47 0 -44Q10 -45 13 -50L17 -62L12 -68L19 -66L24 -66L34 -59L33 -56L25 -56Q24 -42 17 -30L15 -16L15 0H12.5L11 -16L9 -27L6 -15L6 0H3.5L3 -16L4 -27Q-6 -26 -12 -29L-16 -17L-13 0H-15.5L-20 -17L-19 -25L-25 -16L-25 0H-27.5L-29 -17L-26 -28Q-28 -35 -27 -38L-31 -37Z';
const ANTLERS =
  'M20 -66Q11 -73 11 -86M14 -73L6 -77M12 -79L17 -85M22 -66Q28 -75 26 -87M25 -72L32 -76M27 -80L22 -84';

export const stag = (foot: Point, scale: number, colour: string): Markup =>
  group(
    placed(foot, scale),
    fill(oval(-6, 1, 30, 3), colour, 0.3),
    fill(STAG, colour),
    stroke(ANTLERS, colour, 1.7),
  );

export const sailboat = (scene: Scene, at: Point): Markup => [
  fill(lens(at[0] - 12, at[1] + 1, 48, 2.5), scene.light, 0.6),
  group(
    placed(at, 1, scene.wind * 14),
    fill('M-2 -12V-78Q-12 -40 -28 -12Z', scene.light),
    fill('M1 -12V-70Q22 -42 25 -12Z', CORAL),
    fill('M-28 -9H31L21 0H-23ZM-1.5 -80H0.5V-9H-1.5Z', scene.land(0.8)),
  ),
];
