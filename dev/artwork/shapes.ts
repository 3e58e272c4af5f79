import {
  DROP,
  DROP_GLINT,
  growingFrom,
  LEAFLET,
  LEAFLET_PLACES,
  PAINTS,
  STEM,
} from '@rowan/core/brand';

/** The brand's paints, with the few more that food and weather need. */
export const INK = {
  ...PAINTS.light,
  forest: '#14523A',
  pea: '#4E9F63',
  mint: '#C4E2CF',
  cream: '#FFF8EA',
  butter: '#F8E2AE',
  oat: '#E8C98F',
  sun: '#F4B63F',
  carrot: '#EC8538',
  crust: '#B9793F',
  blush: '#F7D3CB',
  coral: '#F08A72',
  wine: '#9C2235',
  sky: '#C9E1EA',
  steel: '#86AEC0',
  night: '#24405A',
};

export type Svg = string;

export const circle = (x: number, y: number, radius: number, fill: string): Svg =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const oval = (x: number, y: number, across: number, down: number, fill: string): Svg =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;

/** A rounded rectangle, placed by its centre. */
export const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  corner: number,
  fill: string,
): Svg =>
  `<rect x="${x - width / 2}" y="${y - height / 2}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;

export const shape = (path: string, fill: string): Svg => `<path d="${path}" fill="${fill}"/>`;

export const stroke = (path: string, width: number, colour: string): Svg =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const place = (x: number, y: number, parts: Svg | Svg[], angle = 0, scale = 1): Svg =>
  `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${[parts].flat().join('')}</g>`;

export const mirrored = (...parts: Svg[]): Svg =>
  `${parts.join('')}<g transform="scale(-1 1)">${parts.join('')}</g>`;

export const ring = (count: number, part: Svg): Svg =>
  Array.from({ length: count }, (_, index) => place(0, 0, part, (360 * index) / count)).join('');

const GOLDEN_ANGLE = 137.5;

/** Spreads copies evenly over a disc, as a sunflower does its seeds. */
export const scatter = (count: number, radius: number, ...parts: Svg[]): Svg =>
  Array.from({ length: count }, (_, index) => {
    const distance = radius * Math.sqrt((index + 0.5) / count);
    const part = place(distance, 0, parts[index % parts.length] ?? '', index * 67);
    return place(0, 0, part, index * GOLDEN_ANGLE);
  }).join('');

export const SHADE = '#14201C1A';
export const GLINT = '#FFFFFF8C';

export const leaflet = (fill: string): Svg => shape(LEAFLET, fill);

export function sprig(x: number, y: number, angle: number, scale: number, fill: string): Svg {
  const leaflets = LEAFLET_PLACES.map((at) => `<g transform="${at}">${leaflet(fill)}</g>`);
  return `<g transform="${growingFrom(x, y, angle, scale)}">${shape(STEM, fill)}${leaflets.join('')}</g>`;
}

export const drop = (fill: string): Svg => shape(DROP, fill) + stroke(DROP_GLINT, 2, GLINT);

export const sparkle = (x: number, y: number, scale: number, fill: string): Svg =>
  place(x, y, shape('M0-6Q1-1 6 0Q1 1 0 6Q-1 1-6 0Q-1-1 0-6Z', fill), 0, scale);
