import { createHash } from 'node:crypto';

export type Markup = string | false | readonly Markup[];
type Attributes = Record<string, string | number | undefined>;

/** A gradient stop: its offset from 0 to 1, its colour and its opacity. */
export type Stop = readonly [offset: number, colour: string, opacity?: number];

/** Something that other elements refer to by `url`, such as a gradient or a filter. */
type Definition = { markup: string; url: string };
type Paint = string | Definition;

const flatten = (markup: Markup): string =>
  typeof markup === 'string' ? markup : (markup || []).map(flatten).join('');

export function element(tag: string, attributes: Attributes, ...children: Markup[]): string {
  const pairs = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${name}="${value}"`);
  return `<${tag}${pairs.join('')}>${flatten(children)}</${tag}>`;
}

/** The id comes from the content, so parts can define what they need without a shared registry. */
function define(tag: string, attributes: Attributes, ...children: Markup[]): Definition {
  const id = `d${createHash('sha1')
    .update(element(tag, attributes, children))
    .digest('hex')}`;
  return { markup: element(tag, { id, ...attributes }, children), url: `url(#${id})` };
}

const stopsOf = (stops: readonly Stop[]) =>
  stops.map(([offset, colour, opacity]) =>
    element('stop', { offset, 'stop-color': colour, 'stop-opacity': opacity }),
  );

export const vertical = (y1: number, y2: number, ...stops: Stop[]) =>
  define('linearGradient', { gradientUnits: 'userSpaceOnUse', x1: 0, x2: 0, y1, y2 }, stopsOf(stops));

export const group = (attributes: Attributes, ...children: Markup[]) => element('g', attributes, children);

export const fill = (d: string, paint: Paint, opacity?: number): string =>
  typeof paint === 'string'
    ? element('path', { d, fill: paint, 'fill-opacity': opacity })
    : paint.markup + fill(d, paint.url, opacity);

export const stroke = (d: string, colour: string, width: number, opacity?: number) =>
  element('path', {
    d,
    fill: 'none',
    stroke: colour,
    'stroke-width': width,
    'stroke-opacity': opacity,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });

/** An ellipse of colour that fades to nothing at its edge. */
export function glow(cx: number, cy: number, rx: number, ry: number, colour: string, opacity: number) {
  const stops = [0, 0.15, 0.3, 0.45, 0.6, 0.75, 0.9, 1].map((offset): Stop => [
    offset,
    colour,
    opacity * (1 - offset ** 2) ** 3,
  ]);
  const { markup, url } = define('radialGradient', {}, stopsOf(stops));
  return markup + element('ellipse', { cx, cy, rx, ry, fill: url });
}

export function blurred(radius: number, ...children: Markup[]) {
  const { markup, url } = define(
    'filter',
    { x: '-50%', y: '-50%', width: '200%', height: '200%', 'color-interpolation-filters': 'sRGB' },
    element('feGaussianBlur', { stdDeviation: radius }),
  );
  return markup + group({ filter: url }, children);
}

export function clipped(d: string, ...children: Markup[]) {
  const { markup, url } = define('clipPath', {}, element('path', { d }));
  return markup + group({ 'clip-path': url }, children);
}

/** Shows the children where `mask` is white and hides them where it is black. */
export function masked(mask: Markup, ...children: Markup[]) {
  const { markup, url } = define('mask', {}, mask);
  return markup + group({ mask: url }, children);
}

export const picture = (width: number, height: number, ...children: Markup[]) =>
  element('svg', { xmlns: 'http://www.w3.org/2000/svg', width, height }, children);
