import { points, smooth, type Point } from '../lib/geometry';
import { fill, glow, type Markup } from '../lib/svg';
import { blizzard, gusts, mist, rain } from '../parts/air';
import { ceiling, cumulus } from '../parts/clouds';
import { grassBank } from '../parts/grass';
import { viaduct } from '../parts/landmarks';
import { carFromSide } from '../parts/road';
import { cliff, peak } from '../parts/rock';
import { birds, sky } from '../parts/sky';
import { fir, treeLine, woodedRidge } from '../parts/trees';
import { glitter, lake, reflection, spray, waterfall } from '../parts/water';
import type { Scene } from '../scene';

const SUN: Point = [352, 300];
const FALL_X = 590;
const DECK = 632;
const SHORE = 770;
const PIER_FOOT = 788;

/** A viaduct carries the road past a waterfall, under snowy peaks. */
export function mountain(scene: Scene): Markup {
  const bluff = (rim: string, flanks: string, treeHeight: number, depth: number) => [
    fill(treeLine(scene, points(rim), treeHeight), scene.land(depth + 0.08)),
    cliff(scene, points(`${rim} ${flanks}`), { depth, grain: treeHeight * 0.85, light: 0.8 - depth }),
  ];
  const bridge = viaduct(scene, FALL_X, DECK, PIER_FOOT);
  return [
    sky(scene, SUN, 430),
    scene.overcast && ceiling(scene, 250),
    scene.weather === 'breezy' && [
      cumulus(scene, [960, 225], 400, 120),
      cumulus(scene, [230, 200], 340, 100),
    ],
    peak(scene, points('-120,480 20,350 90,330 180,268 240,322 290,338 360,390 520,480'), 350, 0.16),
    peak(scene, points('700,480 850,340 900,322 980,252 1040,310 1090,300 1170,360 1320,480'), 345, 0.2),
    peak(
      scene,
      points(
        '180,530 330,410 400,372 450,318 492,322 560,266 590,256 640,204 684,246 716,260 760,312 806,304 880,390 950,420 1100,530',
      ),
      345,
      0.34,
    ),
    scene.wind > 0 && mist(scene, 400, 0.5),
    woodedRidge(scene, smooth(points('-20,440 200,455 420,490 600,500 800,486 1000,452 1220,440')), 22, 0.34),
    mist(scene, 500, 0.4),
    cliff(scene, points('480,486 700,486 700,780 480,780'), { depth: 0.66, grain: 26, light: 0.1 }),
    waterfall(scene, [FALL_X, 484], SHORE, 84),
    bluff('240,500 380,490 460,472 530,470', '558,482 548,560 532,620 524,780 240,780', 36, 0.44),
    bluff('652,466 720,472 800,494 960,506', '960,780 660,780 650,630 634,570 622,482', 36, 0.44),
    mist(scene, 625, 0.45),
    mist(scene, 700, 0.6),
    mist(scene, 750, 0.8),
    bluff('-10,420 120,436 220,474 290,484', '312,500 322,556 366,576 384,660 410,780 -10,780', 62, 0.62),
    bluff('900,516 980,500 1070,456 1210,436', '1210,780 800,780 822,670 836,596 872,578 880,526', 62, 0.62),
    mist(scene, 735, 0.4),
    lake(scene, SHORE, 900, reflection(scene, PIER_FOOT, bridge)),
    glow(FALL_X, 740, 260, 120, scene.light, 0.6),
    [-30, 0, 30].map((offset) => spray(scene, [FALL_X + offset, SHORE], 52)),
    glitter(scene, FALL_X, SHORE, 890),
    carFromSide(scene, [690, DECK - 1], 0.85),
    bridge,
    woodedRidge(scene, smooth(points('-20,680 120,720 260,810 400,950')), 105, 1),
    woodedRidge(scene, smooth(points('800,950 940,820 1080,730 1220,690')), 105, 1),
    birds(scene, [775, 272], 0.9, scene.land(0.7)),
    fir(scene, [80, 940], 660, 1, SUN),
    fir(scene, [210, 950], 330, 1, SUN),
    fir(scene, [1130, 950], 620, 1, SUN),
    grassBank(scene, smooth(points('-20,850 140,850 300,870 420,890 480,920'))),
    grassBank(scene, smooth(points('720,920 800,885 940,870 1100,850 1220,850'))),
    gusts(scene, '340,215 690,420'),
    scene.snowing ? blizzard(scene) : rain(scene),
  ];
}
