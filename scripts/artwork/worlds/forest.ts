import { below, points, roughen, smooth, type Point } from '../lib/geometry';
import { fill, vertical, type Markup } from '../lib/svg';
import { gusts, mist, rain } from '../parts/air';
import { ceiling, cumulus } from '../parts/clouds';
import { grassBank, meadow } from '../parts/grass';
import { stag } from '../parts/landmarks';
import { carFromBehind, road } from '../parts/road';
import { birds, lightning, sky, sunbeams } from '../parts/sky';
import { fir, treeLine, woodedRidge } from '../parts/trees';
import { glitter, lake, reflection } from '../parts/water';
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
  const copse = (outline: string, height: number, depth: number) =>
    fill(treeLine(scene, points(outline), height), scene.land(depth));
  const farShore = copse('420,548 900,548', 24, 0.36);
  const spit = [
    copse('860,574 1000,570 1220,566', 62, 0.5),
    fill('M790 588Q860 572 1200 560V590Z', scene.land(0.5)),
  ];
  return [
    sky(scene, SUN, 420),
    scene.overcast &&
      ceiling(scene, 205, lightning(scene, points('700,130 664,205 706,246 660,300 694,335 672,400'))),
    scene.weather === 'breezy' && [
      cumulus(scene, [380, 270], 400, 130),
      cumulus(scene, [930, 285], 340, 110),
      cumulus(scene, [780, 130], 260, 70),
    ],
    hills('-20,350 120,300 230,330 350,282 470,345 560,356 680,392 800,360 930,300 1040,335 1220,290', 0.08),
    hills('-20,380 160,350 300,372 400,352 540,404 660,420 780,398 880,366 1000,384 1220,340', 0.2),
    woodedRidge(scene, slope('-20,420 200,385 420,420 640,462 860,440 1220,400'), 17, 0.22),
    mist(scene, 470, 0.6),
    woodedRidge(scene, slope('-20,500 400,520 600,505 800,470 1000,430 1220,440'), 27, 0.33),
    mist(scene, 515, 0.45),
    woodedRidge(scene, slope('-20,440 180,450 380,505 560,560 700,590'), 40, 0.45),
    farShore,
    lake(scene, 552, 660, [reflection(scene, 552, farShore), reflection(scene, 589, spit)]),
    glitter(scene, SUN[0], 552, 640),
    mist(scene, 552, 0.3),
    spit,
    copse('-20,536 200,558 400,580', 66, 0.5),
    copse('-20,550 200,570 440,590', 84, 0.58),
    meadow(scene, slope('-20,550 240,568 480,588 700,622 950,640 1220,610'), 0.45),
    copse('930,665 1050,655 1220,630', 130, 0.66),
    meadow(scene, slope('-20,650 200,670 480,740 800,745 1000,680 1220,650'), 0.64),
    road(scene, points('410,584 500,594 530,610 410,628 480,648 660,660 700,730 520,810 560,970'), 430),
    copse('-20,650 150,665 290,690', 150, 0.68),
    !scene.overcast && stag([830, 668], 0.68, scene.land(0.8)),
    carFromBehind(scene, [684, 692], 0.9),
    sunbeams(scene, SUN),
    birds(scene, [430, 280], 1, scene.land(0.7)),
    fir(scene, [250, 850], 440, 0.9, SUN),
    fir(scene, [985, 850], 410, 0.9, SUN),
    fir(scene, [100, 930], 800, 1, SUN),
    fir(scene, [1120, 940], 720, 1, SUN),
    grassBank(scene, slope('-20,810 120,815 250,840 320,880 350,920')),
    grassBank(scene, slope('780,920 860,870 980,835 1100,830 1220,810')),
    gusts(scene, '290,430 620,510', scene.lit),
    rain(scene),
  ];
}
