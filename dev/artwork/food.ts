import {
  box,
  circle,
  GLINT,
  INK,
  leaflet,
  oval,
  place,
  ring,
  SHADE,
  shape,
  stroke,
  type Svg,
} from './shapes';

export const citrus = (rind: string, flesh: string): Svg =>
  circle(0, 0, 13, rind) +
  circle(0, 0, 11.2, INK.cream) +
  ring(8, shape('M0-1.6L-3.2-9.2Q0-10.6 3.2-9.2Z', flesh));

export const LEMON = citrus(INK.sun, '#F9D567');

export const TOMATO =
  circle(0, 0, 7.5, INK.berry) + stroke('M-4.5-1.5A5 5 0 0 1-1.5-4.5', 1.4, GLINT);

export const CUT_TOMATO =
  circle(0, 0, 7.5, INK.berry) +
  circle(0, 0, 5.4, INK.coral) +
  ring(5, oval(0, -3, 0.8, 1.3, INK.butter));

export const greenLeaf = (fill: string): Svg =>
  shape('M0 11C-10 5-8-7 0-13C8-7 10 5 0 11Z', fill) +
  stroke('M0 9V-7M0 3L-3.4-1M0 0L3.4-4', 0.8, '#FFFFFF59');

export const HERB = [-55, 0, 55]
  .map((angle) => place(0, 0, leaflet(INK.leaf), angle, 0.26))
  .join('');

export const BROCCOLI = [
  shape('M-3 13L-2 5L-7-1H7L2 5L3 13Z', INK.youngLeaf),
  circle(-7, -2, 5.5, INK.leaf),
  circle(7, -2, 5.5, INK.leaf),
  circle(0, -6, 7, INK.leaf),
  circle(-2, -8, 1, INK.pea),
  circle(3, -5, 1, INK.pea),
  circle(-8, -2, 1, INK.pea),
  circle(8, -2, 1, INK.pea),
].join('');

export const fork = (fill: string): Svg =>
  stroke('M0-28V56', 6, fill) +
  stroke('M-7-56V-38M0-56V-38M7-56V-38', 3.2, fill) +
  shape('M-8.6-40H8.6Q8.6-26 0-25Q-8.6-26-8.6-40Z', fill);

export const spoon = (fill: string): Svg =>
  stroke('M0-28V56', 6, fill) + oval(0, -40, 12, 17, fill) + oval(0, -40, 8.5, 13, SHADE);

export const plate = (rim: string, well: string, wellRadius = 62): Svg =>
  circle(4, 5, 77, SHADE) + circle(0, 0, 76, rim) + circle(0, 0, wellRadius, well);

export const napkin = (cloth: string, stripe: string): Svg =>
  place(
    -84,
    44,
    [
      box(0, 0, 118, 150, 4, cloth),
      ...[-48, -41].map((x) => box(x, 0, 2.5, 150, 0, stripe)),
      ...[-64, -57].map((y) => box(0, y, 118, 2.5, 0, stripe)),
    ],
    -14,
  );
