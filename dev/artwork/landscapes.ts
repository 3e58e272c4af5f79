import { box, circle, INK, place, shape, sparkle, sprig, stroke, type Svg } from './shapes';

const {
  berry,
  butter,
  carrot,
  cream,
  forest,
  leaf,
  night,
  paper,
  pea,
  sky,
  steel,
  sun,
  youngLeaf,
} = INK;

const cloud = (fill: string): Svg =>
  box(0, 0, 60, 16, 8, fill) + circle(-8, -8, 13, fill) + circle(10, -6, 10, fill);

const FAR_HILL = 'M-160 40Q-90 4-10 36T160 22V100H-160Z';
const NEAR_HILL = 'M-160 62Q-80 84 10 62T160 64V100H-160Z';

const RAYS = [-100, -75, -50, -25, 0, 25, 50, 75, 100].map((angle) =>
  place(0, 0, stroke('M0-55V-69', 5, carrot), angle),
);

const BERRIES = circle(-2.4, 0, 2.4, berry) + circle(2.4, 0, 2.4, berry) + circle(0, 4, 2.4, berry);
const ROWAN_TREE = [
  circle(0, -62, 22, leaf),
  circle(-17, -42, 19, leaf),
  circle(17, -42, 19, leaf),
  stroke('M0 0V-46M0-22L-11-35M0-29L10-41', 4, INK.crust),
  place(-20, -48, BERRIES),
  place(3, -68, BERRIES),
  place(22, -44, BERRIES),
];

export const LANDSCAPES: Record<string, Svg[]> = {
  sunrise: [
    box(0, 0, 320, 200, 0, butter),
    circle(0, 4, 86, '#FFFFFF59'),
    place(0, -2, circle(0, 0, 44, sun) + RAYS.join('')),
    place(-108, -46, cloud(paper)),
    place(112, -24, cloud(paper), 0, 0.75),
    shape(FAR_HILL, youngLeaf),
    shape(NEAR_HILL, leaf),
    sprig(-126, 108, -8, 1.2, forest),
    sprig(130, 108, 10, 1.35, forest),
  ],
  footpath: [
    box(0, 0, 320, 200, 0, sky),
    circle(-38, -38, 22, sun),
    place(-104, -52, cloud(paper)),
    place(116, -58, cloud(paper), 0, 0.7),
    place(0, -26, shape(FAR_HILL, youngLeaf)),
    shape('M-160 44Q-70 14 10 36T160 34V100H-160Z', pea),
    shape(
      'M-22 6C-50 18 6 24-6 38C-16 50-74 62-64 100H14C-20 72 30 58 22 36C16 20-34 16-16 8Z',
      cream,
    ),
    place(58, 52, ROWAN_TREE, 0, 1.35),
    place(-108, 36, ROWAN_TREE, 0, 0.6),
    sprig(-134, 112, -6, 0.9, forest),
    sprig(132, 114, 12, 0.9, forest),
  ],
  moon: [
    box(0, 0, 320, 200, 0, night),
    circle(0, -8, 76, '#FFFFFF12'),
    shape('M6-58A50 50 0 1 0 48 12A42 42 0 0 1 6-58Z', butter),
    sparkle(38, -30, 1.8, sun),
    sparkle(-96, -56, 1.1, cream),
    sparkle(104, -58, 0.9, cream),
    sparkle(-126, -12, 0.7, sky),
    sparkle(128, -14, 0.7, sky),
    sparkle(70, -72, 0.5, sky),
    place(-48, 30, cloud(steel)),
    place(0, 26, shape(FAR_HILL, leaf)),
    place(0, 14, shape(NEAR_HILL, forest)),
    sprig(-128, 110, -8, 1.1, youngLeaf),
    sprig(130, 110, 10, 1.25, youngLeaf),
  ],
};
