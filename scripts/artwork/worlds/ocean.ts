import {
  below,
  box,
  HEIGHT,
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
import { lighthouse, sailboat } from '../parts/landmarks';
import { carFromSide, road } from '../parts/road';
import { cliff } from '../parts/rock';
import { birds, lightning, sky } from '../parts/sky';
import { treeLine } from '../parts/trees';
import { glitter, spray } from '../parts/water';
import { breaker, wave } from '../parts/waves';
import { mix, type Scene } from '../scene';

const SUN: Point = [400, 366];
const HORIZON = 460;
const TURF = '#3E9C7C';

/** A coast road climbs a headland to its lighthouse, above the open sea. */
export function ocean(scene: Scene): Markup {
  const sea = box(0, HORIZON, WIDTH, HEIGHT);
  const waves = (from: number, to: number, shoreX?: number) =>
    steps(18, (nearness) => nearness >= from && nearness < to && wave(scene, HORIZON, nearness, shoreX));
  const coast = (outline: string, depth: number) =>
    fill(
      below(roughen(points(outline), 1.5, 2)),
      vertical(340, HORIZON, [0, scene.land(depth + 0.12)], [1, scene.land(depth)]),
    );
  const surf = (at: Point, size: number) =>
    scene.wind > 0.5 && spray(scene, at, size * (0.3 + scene.wind ** 2));
  const turf = mix(TURF, scene.land(0.6), scene.overcast ? 0.4 + scene.wind * 0.4 : 0);
  const grove = (ground: string, height: number, depth: number) =>
    fill(treeLine(scene, points(ground), height), mix(turf, scene.land(depth), 0.7));
  return [
    sky(scene, SUN, HORIZON),
    scene.overcast
      ? ceiling(
          scene,
          250,
          lightning(scene, points('250,150 290,228 262,270 312,322 286,366 330,410 322,462')),
        )
      : [cumulus(scene, [110, 440], 330, 80), cumulus(scene, [1000, 350], 440, 130)],
    scene.weather === 'breezy' && [cumulus(scene, [270, 290], 420, 140), cumulus(scene, [730, 160], 300, 85)],
    coast('520,462 580,440 630,434 700,404 800,390 1200,360', 0.02),
    coast('-10,432 50,424 110,444 160,448 210,462', 0.1),
    fill(sea, scene.water(0)),
    waves(0, 0.62),
    clipped(sea, glow(SUN[0], HORIZON, 330, 190, scene.sky(1), 0.8 - scene.wind * 0.4)),
    mist(scene, HORIZON, scene.overcast ? 0.5 : 0.2),
    cliff(
      scene,
      points(
        '624,672 640,560 656,520 654,470 676,416 800,400 1210,400 1210,700 800,680 790,580 772,540 742,528 716,552 704,600 702,672',
      ),
      { depth: 0.56, grain: 30, light: 0.6 },
    ),
    grove('900,402 980,390 1100,370 1220,356', 36, 0.4),
    grove('980,394 1100,374 1220,362', 54, 0.65),
    fill(
      polygon([
        ...smooth(points('670,420 700,398 800,394 920,404 1060,372 1210,356')),
        ...roughen(points('1210,560 1100,536 1010,500 930,486 860,452 780,440 730,424 670,420'), 2.5, 4),
      ]),
      vertical(370, 560, [0, mix(turf, scene.lit, 0.55)], [0.5, turf], [1, mix(turf, scene.land(0.8), 0.6)]),
    ),
    road(scene, points('790,408 880,414 1010,416 930,444 1010,470 1150,470 1260,520'), 84),
    carFromSide(scene, [1022, 470], 0.55),
    grove('1075,428 1220,432', 58, 0.75),
    lighthouse(scene, [750, 408], 1.2),
    cliff(scene, points('516,672 532,570 542,524 560,512 574,530 580,580 602,672'), {
      depth: 0.56,
      grain: 18,
      light: 0.6,
    }),
    surf([650, 646], 90),
    surf([540, 646], 44),
    waves(0.62, 0.7, 470),
    breaker(scene, [170, 630], 0.62),
    waves(0.7, 0.75),
    !scene.overcast && sailboat(scene, [250, 528]),
    glitter(scene, SUN[0], HORIZON, 700),
    cliff(scene, points('900,790 930,700 968,676 990,620 1040,596 1090,610 1140,570 1210,556 1210,800'), {
      depth: 0.8,
      grain: 40,
      light: 0.24,
    }),
    surf([950, 722], 80),
    waves(0.75, 0.8, 860),
    breaker(scene, [420, 735], 1.25),
    waves(0.8, 0.92),
    breaker(scene, [840, 850], 1.05),
    waves(0.92, 1.1),
    birds(scene, [470, 290], 1.25, scene.land(0.65)),
    gusts(scene, '60,345 800,260'),
    rain(scene),
  ];
}
