import { below, points, roughen, smooth, type Point } from '../lib/geometry';
import { clipped, fill, glow, vertical, type Markup } from '../lib/svg';
import { gusts, mist, rain } from '../parts/air';
import { ceiling, cumulus } from '../parts/clouds';
import { stag } from '../parts/landmarks';
import { fir, grassBank, treeLine, woodedRidge } from '../parts/plants';
import { carFromBehind, road } from '../parts/road';
import { birds, lightning, sky, sunbeams } from '../parts/sky';
import { glitter, lake } from '../parts/water';
import { mix, type Scene } from '../scene';

const SUN: Point = [690, 296];

/** A road winds through a meadow to a lake, under ridge after ridge of firs. */
export function forest(scene: Scene): Markup {
  const slope = (outline: string) => smooth(points(outline));
  const hills = (outline: string, depth: number) =>
    fill(
      below(roughen(smooth(points(outline), 1), 1.4, 3)),
      vertical(290, 480, [0, scene.land(depth)], [1, mix(scene.land(0), scene.sky(1), 0.6)]),
    );
  const meadow = (outline: string, top: number, depth: number) => {
    const ground = below(slope(outline));
    return [
      fill(
        ground,
        vertical(top, top + 240, [0, mix(scene.land(depth), scene.lit, 0.3)], [1, scene.land(depth + 0.25)]),
      ),
      clipped(ground, glow(640, top + 20, 480, 130, scene.lit, 1.25 - depth)),
    ];
  };
  const copse = (outline: string, height: number, depth: number) =>
    fill(treeLine(scene, points(outline), height), scene.land(depth));
  return [
    sky(scene, SUN, 420),
    scene.overcast && ceiling(scene, 250),
    scene.weather === 'breezy' && [
      cumulus(scene, [380, 270], 400, 130),
      cumulus(scene, [850, 325], 360, 100),
      cumulus(scene, [780, 130], 260, 70),
    ],
    hills('-20,350 120,300 230,330 350,282 470,345 560,356 680,392 800,360 930,300 1040,335 1220,290', 0.08),
    hills('-20,380 160,350 300,372 400,352 540,404 660,420 780,398 880,366 1000,384 1220,340', 0.2),
    lightning(scene, points('720,150 690,215 716,250 672,310 694,350 668,440')),
    woodedRidge(scene, slope('-20,420 200,385 420,420 640,462 860,440 1220,400'), 17, 0.22),
    mist(scene, 470, 0.6),
    woodedRidge(scene, slope('-20,500 400,520 600,505 800,470 1000,430 1220,440'), 27, 0.33),
    mist(scene, 515, 0.45),
    woodedRidge(scene, slope('-20,440 180,450 380,505 560,560 700,590'), 40, 0.45),
    lake(scene, 552, 660),
    glitter(scene, SUN[0], 552, 640),
    mist(scene, 552, 0.4),
    copse('850,570 1000,562 1220,550', 62, 0.47),
    fill('M780 588Q860 566 1200 540V600Q900 600 780 588Z', scene.land(0.47)),
    copse('-20,535 200,560 450,586', 78, 0.56),
    meadow('-20,550 240,568 480,592 700,640 950,650 1220,610', 570, 0.45),
    copse('900,665 1050,655 1220,630', 130, 0.66),
    meadow('-20,650 200,660 480,730 800,715 1000,670 1220,650', 670, 0.64),
    road(scene, points('400,588 500,602 540,622 400,650 470,688 740,715 760,790 520,860 470,960'), 400),
    copse('-20,650 150,665 300,690', 150, 0.72),
    !scene.overcast && stag([790, 680], 0.72, scene.land(0.8)),
    carFromBehind(scene, [728, 748], 1.05),
    sunbeams(scene, SUN),
    birds(scene, [430, 280], 1, scene.land(0.7)),
    fir(scene, [250, 850], 440, 0.86, SUN),
    fir(scene, [985, 850], 410, 0.86, SUN),
    fir(scene, [100, 930], 800, 1, SUN),
    fir(scene, [1120, 940], 720, 1, SUN),
    grassBank(scene, slope('-20,810 120,815 250,840 320,880 350,920')),
    grassBank(scene, slope('780,920 860,870 980,835 1100,830 1220,810')),
    gusts(scene, '290,430 620,510', scene.lit),
    rain(scene),
  ];
}
