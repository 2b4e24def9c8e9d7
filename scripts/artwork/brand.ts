import { clipped, element, fill, group, masked, picture, stroke, vertical, type Markup } from './lib/svg';

const SIZE = 1024;
const TEAL = { light: '#3FE9DB', mid: '#14CDBD', dark: '#03A093', shade: '#02756F' };
const WHITE = '#FFFFFF';

const SQUARE = 'M0 0H1024V1024H0Z';
const ROUNDED =
  'M300 0H724C944 0 1024 80 1024 300V724C1024 944 944 1024 724 1024H300C80 1024 0 944 0 724V300C0 80 80 0 300 0Z';
const DISC = 'M0 512a512 512 0 1 0 1024 0a512 512 0 1 0 -1024 0Z';

const FAR_HILL = 'M300 560C560 540 700 392 860 392C930 392 980 410 1024 432V1024H300Z';
const NEAR_HILL = 'M0 452C70 416 130 402 200 408C330 420 400 492 540 508C700 526 860 560 1024 620V1024H0Z';
const ROAD =
  'M528 506C470 530 366 548 366 604C366 672 548 684 548 752C548 830 330 880 150 1024H690C760 930 812 850 790 770C756 648 470 644 462 594C458 562 530 540 560 510Z';

const sun = (colour: string) => element('circle', { cx: 540, cy: 290, r: 124, fill: colour });

const LANDSCAPE = [
  fill(SQUARE, TEAL.light),
  sun(WHITE),
  fill(FAR_HILL, TEAL.mid),
  fill(NEAR_HILL, vertical(420, SIZE, [0, TEAL.dark], [1, TEAL.shade])),
  fill(ROAD, WHITE),
];

const SILHOUETTE = masked(
  [
    sun(WHITE),
    fill(FAR_HILL, WHITE),
    stroke(NEAR_HILL, 'black', 56),
    fill(NEAR_HILL, WHITE),
    fill(ROAD, 'black'),
  ],
  fill(SQUARE, WHITE),
);

const centred = (scale: number, ...children: Markup[]) => {
  const inset = (SIZE * (1 - scale)) / 2;
  return picture(SIZE, SIZE, group({ transform: `translate(${inset} ${inset}) scale(${scale})` }, children));
};

/** Android keeps a circle of 66/108 of an adaptive icon; this leaves room for the ring inside it. */
const SAFE_SCALE = 0.52;
const medallion = (face: Markup) => centred(SAFE_SCALE, clipped(DISC, face), stroke(DISC, WHITE, 44));

export const MARK = {
  square: centred(1, LANDSCAPE),
  rounded: centred(1, clipped(ROUNDED, LANDSCAPE)),
  disc: centred(0.96, clipped(DISC, LANDSCAPE)),
  adaptive: medallion(LANDSCAPE),
  monochrome: medallion(SILHOUETTE),
};
