import { element, fill, group, masked, picture, stroke, vertical, type Markup } from './lib/svg';

const SIZE = 1024;
const TEAL = { light: '#3FE9DB', mid: '#14CDBD', dark: '#03A093', shade: '#02756F' };
const WHITE = '#FFFFFF';

const SQUARE = 'M0 0H1024V1024H0Z';
const ROUNDED =
  'M300 0H724C944 0 1024 80 1024 300V724C1024 944 944 1024 724 1024H300C80 1024 0 944 0 724V300C0 80 80 0 300 0Z';
const DISC = 'M0 512a512 512 0 1 0 1024 0a512 512 0 1 0 -1024 0Z';

const FAR_HILL = 'M200 470C420 450 600 384 790 384C880 384 960 398 1024 420V1024H200Z';
const NEAR_HILL = 'M0 440C60 412 120 400 190 406C330 418 400 488 540 508C700 530 860 560 1024 620V1024H0Z';
const ROAD =
  'M520 505C450 522 372 548 372 596C372 668 540 672 540 738C540 810 300 860 150 1024H690C750 930 812 860 806 770C796 632 462 634 462 584C462 552 520 530 556 510Z';
const DASHES =
  'M436 962Q474 928 518 900H552Q510 930 478 962ZM564 872Q602 848 630 822H654Q630 848 594 872ZM656 792Q674 764 664 734H680Q694 764 677 792Z';

const sun = (colour: string) => element('circle', { cx: 650, cy: 350, r: 176, fill: colour });
const GROUND = vertical(420, SIZE, [0, TEAL.dark], [1, TEAL.shade]);

const LANDSCAPE = [
  fill(SQUARE, TEAL.light),
  sun(WHITE),
  fill(FAR_HILL, TEAL.mid),
  fill(NEAR_HILL, GROUND),
  // The road turns teal as it nears, so that the mark keeps its outline on a white page.
  fill(ROAD, vertical(640, SIZE, [0, WHITE], [1, TEAL.light])),
  fill(DASHES, GROUND),
];

const SILHOUETTE = masked(
  [
    sun(WHITE),
    [FAR_HILL, NEAR_HILL].map((hill) => [stroke(hill, 'black', 60), fill(hill, WHITE)]),
    fill(ROAD, 'black'),
    stroke(ROAD, 'black', 6),
    fill(DASHES, WHITE),
  ],
  fill(SQUARE, WHITE),
);

const cutOut = (outline: string, face: Markup) => masked(fill(outline, WHITE), face);

const centred = (scale: number, ...children: Markup[]) => {
  const inset = (SIZE * (1 - scale)) / 2;
  return picture(SIZE, SIZE, group({ transform: `translate(${inset} ${inset}) scale(${scale})` }, children));
};

/** Android keeps a circle of 66/108 of an adaptive icon; this leaves room for the ring inside it. */
const SAFE_SCALE = 0.52;
const medallion = (face: Markup) => centred(SAFE_SCALE, cutOut(DISC, face), stroke(DISC, WHITE, 44));

export const MARK = {
  square: centred(1, LANDSCAPE),
  rounded: centred(1, cutOut(ROUNDED, LANDSCAPE)),
  disc: centred(0.98, cutOut(DISC, LANDSCAPE)),
  adaptive: medallion(LANDSCAPE),
  monochrome: medallion(SILHOUETTE),
};
