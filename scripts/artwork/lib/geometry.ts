import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import { seeded, times } from './random';

export type Point = [x: number, y: number];

export const WIDTH = 1200;
export const HEIGHT = 900;

export const lerp = (from: number, to: number, t: number) => from + (to - from) * t;

/** `count` + 1 values, for t from 0 to 1. */
export const steps = <T>(count: number, at: (t: number) => T): T[] =>
  times(Math.ceil(count) + 1, (index) => at(index / Math.ceil(count)));

/** Reads SVG's "x,y x,y" notation, which keeps an outline on one line. */
export const points = (text: string) => text.split(' ').map((pair) => pair.split(',').map(Number) as Point);

export const polyline = (outline: Point[]) => line().digits(1)(outline) ?? '';
export const polygon = (outline: Point[]) => `${polyline(outline)}Z`;
export const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}Z`;
export const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 1 ${2 * rx} 0a${rx} ${ry} 0 1 1 ${-2 * rx} 0Z`;

/** A level sliver, pointed at both ends. */
export const lens = (x: number, y: number, rx: number, ry: number) =>
  `M${x - rx} ${y}q${rx} ${-2 * ry} ${2 * rx} 0q${-rx} ${ry} ${-2 * rx} 0Z`;

export const FRAME = box(0, 0, WIDTH, HEIGHT);

/** Everything under a line that runs from left to right. */
export const below = (outline: Point[]) => `${polyline(outline)}V${HEIGHT}H${outline[0]?.[0]}Z`;

/** The y of a left-to-right line at any x. */
export const heightOf = (outline: Point[]) =>
  scaleLinear(
    outline.map(([x]) => x),
    outline.map(([, y]) => y),
  ).clamp(true);

const eachEdge = (outline: Point[], expand: (from: Point, to: Point) => Point[]) =>
  outline.flatMap((from, index) => {
    const to = outline[index + 1];
    return to ? expand(from, to) : [from];
  });

const partWay = (from: Point, to: Point, t: number): Point => [
  lerp(from[0], to[0], t),
  lerp(from[1], to[1], t),
];

/** Rounds a line by cutting its corners. */
export const smooth = (outline: Point[], rounds = 4): Point[] =>
  rounds === 0
    ? outline
    : smooth(
        [
          ...outline.slice(0, 1),
          ...eachEdge(outline, (from, to) => [partWay(from, to, 0.25), partWay(from, to, 0.75)]),
        ],
        rounds - 1,
      );

/** Breaks a line into rocky edges that stray by up to `amount`. */
export function roughen(outline: Point[], amount: number, seed: number): Point[] {
  const { between } = seeded(seed);
  return eachEdge(outline, (from, to) => {
    const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
    return steps(length / (amount * 4), (t): Point => {
      const [x, y] = partWay(from, to, t);
      return t === 0 ? from : [x + between(-amount, amount), y + between(-amount, amount)];
    }).slice(0, -1);
  });
}

export const placed = ([x, y]: Point, scale = 1, degrees = 0) => ({
  transform: `translate(${x} ${y}) scale(${scale}) rotate(${degrees})`,
});
