import { points, smooth, type Point } from '../lib/geometry';
import { fill, glow, type Markup } from '../lib/svg';
import { blizzard, gusts, mist, rain } from '../parts/air';
import { ceiling, cumulus } from '../parts/clouds';
import { viaduct } from '../parts/landmarks';
import { fir, grassBank, treeLine, woodedRidge } from '../parts/plants';
import { carFromSide } from '../parts/road';
import { cliff, peak } from '../parts/rock';
import { birds, sky } from '../parts/sky';
import { glitter, lake, spray, waterfall } from '../parts/water';
import type { Scene } from '../scene';

const SUN: Point = [372, 272];
const FALL_X = 590;
const DECK = 632;
const SHORE = 770;

/** A viaduct carries the road past a waterfall, under snowy peaks. */
export function mountain(scene: Scene): Markup {
  return [
    sky(scene, SUN, 430),
    scene.overcast && ceiling(scene, 250),
    scene.weather === 'breezy' && [
      cumulus(scene, [900, 260], 440, 150),
      cumulus(scene, [230, 200], 340, 100),
    ],
    peak(scene, points('-120,480 20,350 90,330 180,268 240,322 290,338 360,390 520,480'), 350, 0.16),
    peak(scene, points('700,480 850,340 900,322 980,252 1040,310 1090,300 1170,360 1320,480'), 345, 0.2),
    peak(
      scene,
      points(
        '180,530 330,410 400,372 450,318 492,322 560,250 590,238 640,176 684,226 716,244 760,312 806,304 880,390 950,420 1100,530',
      ),
      345,
      0.34,
    ),
    scene.wind > 0 && mist(scene, 400, 0.5),
    woodedRidge(scene, smooth(points('-20,440 200,455 420,490 600,500 800,486 1000,452 1220,440')), 22, 0.34),
    mist(scene, 500, 0.4),
    cliff(scene, points('480,502 700,502 700,780 480,780'), 0.68, 26),
    waterfall(scene, [FALL_X, 500], SHORE, 84),
    fill(
      treeLine(scene, points('-10,470 200,478 400,494 530,490'), 44) +
        treeLine(scene, points('650,490 800,496 1000,474 1210,466'), 44),
      scene.land(0.6),
    ),
    cliff(scene, points('-10,474 200,482 400,498 520,490 556,498 548,560 532,620 524,780 -10,780'), 0.52, 36),
    cliff(
      scene,
      points('624,498 660,490 800,500 1000,478 1210,470 1210,780 660,780 650,630 634,570'),
      0.52,
      36,
    ),
    mist(scene, 730, 0.6),
    lake(scene, SHORE, 900),
    glow(FALL_X, 740, 260, 120, scene.light, 0.6),
    [-30, 0, 30].map((offset) => spray(scene, [FALL_X + offset, SHORE], 52)),
    glitter(scene, FALL_X, SHORE, 890),
    carFromSide(scene, [690, DECK - 1], 0.85),
    viaduct(scene, FALL_X, DECK, SHORE + 16),
    woodedRidge(scene, smooth(points('-20,640 120,670 260,770 400,930')), 105, 0.84),
    woodedRidge(scene, smooth(points('800,930 940,780 1080,680 1220,650')), 105, 0.84),
    birds(scene, [760, 236], 0.9, scene.land(0.7)),
    fir(scene, [80, 940], 560, 1, SUN),
    fir(scene, [210, 950], 330, 1, SUN),
    fir(scene, [1130, 950], 500, 1, SUN),
    grassBank(scene, smooth(points('-20,850 140,850 300,870 420,890 480,920'))),
    grassBank(scene, smooth(points('720,920 800,885 940,870 1100,850 1220,850'))),
    gusts(scene, '200,400 720,430'),
    scene.weather === 'storm' ? blizzard(scene) : rain(scene),
  ];
}
