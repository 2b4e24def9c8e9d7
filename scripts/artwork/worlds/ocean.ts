import {
  below,
  box,
  HEIGHT,
  lens,
  points,
  polygon,
  roughen,
  smooth,
  steps,
  WIDTH,
  type Point,
} from '../lib/geometry';
import { clipped, fill, glow, vertical, type Markup } from '../lib/svg';
import { gusts, mist, rain } from '../parts/air';
import { ceiling, cumulus } from '../parts/clouds';
import { lighthouse } from '../parts/landmarks';
import { treeLine } from '../parts/plants';
import { carFromBehind, road } from '../parts/road';
import { cliff } from '../parts/rock';
import { birds, lightning, sky } from '../parts/sky';
import { glitter, spray, wave } from '../parts/water';
import { mix, type Scene } from '../scene';

const SUN: Point = [400, 366];
const HORIZON = 460;
const TURF = '#3E9C7C';

/** A coast road climbs a headland to its lighthouse, above the open sea. */
export function ocean(scene: Scene): Markup {
  const sea = box(0, HORIZON, WIDTH, HEIGHT);
  const waves = (from: number, to: number) =>
    steps(18, (nearness) => nearness >= from && nearness < to && wave(scene, HORIZON, nearness));
  const coast = (outline: string, depth: number) =>
    fill(
      below(roughen(points(outline), 1.5, 2)),
      vertical(340, HORIZON, [0, scene.land(depth + 0.12)], [1, scene.land(depth)]),
    );
  const surf = (x: number, y: number, size: number) => [
    fill(lens(x + 20, y, size * 1.3, 4), scene.light, 0.7),
    spray(scene, [x, y], size * (0.25 + scene.wind ** 2 * 1.5)),
  ];
  const turf = mix(TURF, scene.land(0.6), scene.overcast ? 0.4 + scene.wind * 0.4 : 0);
  return [
    sky(scene, SUN, HORIZON),
    scene.overcast
      ? ceiling(scene, 290)
      : [cumulus(scene, [110, 440], 330, 80), cumulus(scene, [1000, 350], 440, 130)],
    scene.weather === 'breezy' && [
      cumulus(scene, [270, 290], 420, 140),
      cumulus(scene, [730, 160], 300, 85),
      cumulus(scene, [500, 410], 240, 56),
    ],
    lightning(scene, points('370,170 400,235 372,280 412,340 388,390 402,462')),
    coast('520,462 580,440 630,434 700,404 800,390 1200,360', 0.02),
    coast('-10,432 50,424 110,444 160,448 210,462', 0.1),
    fill(sea, scene.water(0)),
    waves(0, 0.62),
    clipped(sea, glow(SUN[0], HORIZON, 330, 190, scene.sky(1), 0.8 - scene.wind * 0.4)),
    mist(scene, HORIZON, scene.overcast ? 0.5 : 0.2),
    cliff(
      scene,
      points(
        '628,640 640,560 656,520 654,470 676,416 800,400 1210,400 1210,700 800,660 790,580 772,540 742,528 716,552 704,600 702,640',
      ),
      0.52,
      30,
    ),
    fill(treeLine(scene, points('980,388 1100,364 1220,356'), 50), mix(turf, scene.land(0.7), 0.7)),
    fill(
      polygon([
        ...smooth(points('670,420 700,398 800,394 920,404 1060,372 1210,356')),
        ...roughen(points('1210,560 1100,536 1010,500 930,486 860,452 780,440 730,424 670,420'), 2.5, 4),
      ]),
      vertical(370, 560, [0, mix(turf, scene.lit, 0.55)], [0.5, turf], [1, mix(turf, scene.land(0.8), 0.6)]),
    ),
    road(scene, points('790,408 880,414 1010,416 930,444 1010,470 1150,470 1260,520'), 84),
    carFromBehind(scene, [985, 458], 0.55),
    lighthouse(scene, [750, 408], 1.2),
    cliff(scene, points('520,640 532,570 542,524 560,512 574,530 580,580 596,640'), 0.56, 18),
    surf(640, 626, 90),
    surf(530, 626, 44),
    waves(0.62, 0.75),
    glitter(scene, SUN[0], HORIZON, 700),
    cliff(
      scene,
      points('900,790 930,700 968,676 990,620 1040,596 1090,610 1140,570 1210,556 1210,800'),
      0.8,
      40,
    ),
    surf(925, 745, 90),
    waves(0.75, 1.1),
    birds(scene, [470, 290], 1.25, scene.land(0.65)),
    gusts(scene, '130,385 800,245'),
    rain(scene),
  ];
}
