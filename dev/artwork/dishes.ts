import {
  BROCCOLI,
  citrus,
  CUT_TOMATO,
  fork,
  greenLeaf,
  HERB,
  LEMON,
  napkin,
  plate,
  spoon,
  TOMATO,
} from './food';
import {
  box,
  circle,
  GLINT,
  INK,
  oval,
  place,
  ring,
  scatter,
  SHADE,
  shape,
  stroke,
  type Svg,
} from './shapes';

const { berry, blush, butter, carrot, coral, cream, crust, forest, leaf, mint, night, oat } = INK;
const { paper, pea, sky, steel, sun, wine, youngLeaf } = INK;

const table = (fill: string): Svg => box(0, 0, 320, 200, 0, fill);

const RASPBERRY = ring(7, circle(0, -5, 3, berry)) + circle(0, 0, 3, wine);
const BLUEBERRY = circle(0, 0, 6, night) + circle(1.5, -1.5, 1.5, steel);
const ALMOND = shape('M0-7Q6 2 0 6Q-6 2 0-7Z', crust) + shape('M0-5Q4 2 0 4.6Q-4 2 0-5Z', cream);
const POTATO = oval(0, 0, 11, 8.5, crust) + oval(-0.5, -0.5, 9.4, 7, butter);
const FILLET =
  box(0, 0, 34, 84, 11, coral) +
  [-28, -15, -2, 11, 24]
    .map((y) => stroke(`M-11 ${y + 6}L0 ${y}L11 ${y + 6}`, 1.8, blush))
    .join('');
const EGG =
  shape('M-19-4C-20-18-4-21 6-18C20-16 22-2 18 8C13 21-4 20-12 15C-19 11-18 4-19-4Z', cream) +
  circle(0, 0, 8.5, sun) +
  stroke('M-5-1A5 5 0 0 1-1-5', 1.5, GLINT);
const SLICE = 'M-26 36V-14C-38-38 38-38 26-14V36Q26 40 22 40H-22Q-26 40-26 36Z';
const TOAST = shape(SLICE, crust) + place(0, 1, shape(SLICE, oat), 0, 0.87);
const SARDINE =
  shape('M0-36C11-24 9 8 2 25L8 36L0 32L-8 36L-2 25C-9 8-11-24 0-36Z', steel) +
  shape('M0-36C11-24 9 8 2 25L8 36L0 32Q4-8 0-36Z', night) +
  circle(-2, -26, 1.4, paper) +
  stroke('M-6-19Q-2-16 1-19', 1, sky);
const CARROT = circle(0, 0, 7.5, carrot) + circle(0, 0, 3.2, sun);
const LEEK = circle(0, 0, 7, pea) + circle(0, 0, 5, mint) + circle(0, 0, 2.4, youngLeaf);
const NEST =
  circle(0, 0, 23, '#D9A653') +
  [21, 15.5, 10, 4.5]
    .map((radius, turn) =>
      place(
        0,
        0,
        stroke(
          `M${radius} 0A${radius} ${radius} 0 1 1 ${radius * 0.8} ${-radius * 0.6}`,
          3.8,
          '#F5D488',
        ),
        turn * 100,
      ),
    )
    .join('');
const CHICKEN = box(0, 0, 21, 18, 6, '#E2A55C') + stroke('M-6-1L0-5M-3 5L6-2', 1.8, '#96582B');
const SKEWER = [
  stroke('M0-68V72', 2.6, crust),
  ...[-44, -2, 40].map((y) => place(0, y, CHICKEN, y / 5)),
  ...[-29, 13].map((y) => box(0, y, 22, 9, 3, berry) + box(0, y + 11, 23, 10, 5, leaf)),
];
const TOFU =
  box(0, 0, 17, 17, 4, crust) +
  box(-1, -1, 14, 14, 3, sun) +
  oval(-3, -2, 0.9, 1.6, cream) +
  oval(2, 2, 1.6, 0.9, cream);
const POD =
  shape('M-19 0Q0-13 19 0Q0 10-19 0Z', leaf) +
  [-7, 0, 7].map((x) => circle(x, -1, 2.8, youngLeaf)).join('');
const CHILLI =
  shape('M-5-20C-8 0-2 16 12 26C5 10 6-4 5-20Z', berry) +
  stroke('M-4-20H4M0-21Q0-28 5-29', 3, leaf);

/** Each is seen from above, on a laid table. */
export const DISHES: Record<string, Svg[]> = {
  oats: [
    table(blush),
    napkin(coral, cream),
    plate(paper, butter, 65),
    scatter(90, 60, oval(0, 0, 2, 3.4, oat), oval(0, 0, 2, 3.4, cream)),
    circle(-10, -6, 25, paper),
    stroke('M-24-4A14 14 0 1 1-10 8A8 8 0 1 1-4-6', 2, butter),
    place(27, -22, scatter(7, 24, RASPBERRY)),
    place(20, 29, scatter(10, 23, BLUEBERRY)),
    place(-28, 32, scatter(7, 18, ALMOND)),
    place(6, -6, greenLeaf(pea), -40),
    place(18, 2, greenLeaf(leaf), 70, 0.8),
    place(108, 4, spoon(leaf), 8),
    place(-112, -66, RASPBERRY),
    place(-94, -76, BLUEBERRY),
    place(136, 62, BLUEBERRY),
  ],
  salmon: [
    table(mint),
    napkin(cream, youngLeaf),
    place(
      0,
      0,
      [
        box(4, 5, 190, 136, 18, SHADE),
        box(0, 0, 212, 50, 10, forest),
        box(0, 0, 190, 136, 18, forest),
        box(0, 0, 174, 120, 12, cream),
        place(-59, -24, scatter(5, 21, POTATO), 30),
        place(62, 28, scatter(4, 21, POTATO)),
        ...[0, 1, 2, 3].map((row) =>
          stroke(`M${48 + row * 8} ${-50 + row * 2}q8 20 -1 42`, 5, row % 2 ? leaf : pea),
        ),
        ...[0, 1, 2].map((row) =>
          stroke(`M-78 ${30 + row * 8}q18 -4 34 6`, 5, row % 2 ? leaf : pea),
        ),
        place(-19, -4, FILLET, 4),
        place(21, 2, FILLET, 4),
        place(-18, -18, LEMON),
        place(20, 18, LEMON),
        place(-52, 18, TOMATO),
        place(-20, 49, TOMATO),
        place(14, -50, TOMATO),
        place(-2, 50, CUT_TOMATO),
        place(22, -14, HERB),
        place(-20, 22, HERB, 80),
      ],
      -6,
    ),
    place(130, -62, LEMON, 0, 1.3),
    place(128, 62, TOMATO),
  ],
  'baked-eggs': [
    table(butter),
    napkin(cream, steel),
    place(
      0,
      0,
      [box(108, 4, 84, 19, 9, SHADE), box(104, 0, 84, 19, 9, night), circle(135, 0, 4, butter)],
      22,
    ),
    plate(night, '#D9472F', 67),
    scatter(
      34,
      59,
      stroke('M-5 0Q0-4 5 0', 3.4, carrot),
      circle(0, 0, 3, wine),
      stroke('M-4 0Q0-3 4 0', 3, coral),
    ),
    place(0, 0, ring(4, place(24, -24, EGG, 20)), 12),
    place(0, 0, ring(4, place(0, -52, HERB, 40, 1.2)), 12),
    place(0, 4, HERB, 0, 1.4),
    place(112, -56, oval(2, 2, 13, 17, SHADE) + oval(0, 0, 13, 17, cream), 30),
    place(-116, -66, TOMATO, 0, 1.3),
    place(134, -24, HERB, 30, 1.6),
  ],
  sardines: [
    table(sky),
    napkin(butter, paper),
    plate(paper, cream),
    ...[-70, -25, 20, 150, 200].map((angle) =>
      place(0, 0, place(0, -54, greenLeaf(angle % 2 ? pea : leaf), 30, 1.1), angle),
    ),
    place(
      -2,
      -2,
      [TOAST, place(-11, 4, SARDINE, 0, 0.9), place(11, 6, SARDINE, 180, 0.9)],
      18,
      1.3,
    ),
    place(52, 10, LEMON),
    place(-52, 6, CUT_TOMATO),
    place(40, 36, CUT_TOMATO),
    place(48, -22, CUT_TOMATO),
    place(108, 2, fork(night), 6),
    place(-114, -66, LEMON, 0, 1.2),
  ],
  soup: [
    table(leaf),
    napkin(mint, paper),
    box(0, 0, 180, 30, 12, cream),
    plate(cream, '#EBB95E', 64),
    scatter(80, 60, oval(0, 0, 1.8, 3, cream)),
    scatter(17, 55, CARROT, LEEK, box(0, 0, 11, 11, 3, butter), CARROT),
    place(0, 0, scatter(6, 48, HERB), 70),
    place(116, 4, spoon(oat), 8),
    place(-116, -68, LEEK, 0, 1.3),
    place(-96, -78, CARROT),
  ],
  'green-pasta': [
    table(coral),
    napkin(blush, paper),
    plate(paper, mint),
    ring(5, place(0, -31, NEST)),
    NEST,
    place(0, 0, scatter(26, 56, circle(0, 0, 3.4, pea)), 40),
    place(0, 0, ring(4, place(0, -40, BROCCOLI, 40, 1.1)), 30),
    place(-6, -4, greenLeaf(leaf), -45),
    place(8, -3, greenLeaf(pea), 50),
    place(108, 2, fork(cream), 6),
    place(-112, -68, POD, -20, 1.2),
  ],
  skewers: [
    table(steel),
    napkin(night, sky),
    plate(paper, butter),
    scatter(
      170,
      59,
      circle(0, 0, 1.8, oat),
      circle(0, 0, 1.6, cream),
      circle(0, 0, 1.8, oat),
      box(0, 0, 3.4, 2, 1, pea),
    ),
    place(-17, -10, SKEWER, 32),
    place(15, 8, SKEWER, 32),
    place(42, 36, LEMON),
    circle(116, -42, 25, SHADE),
    circle(114, -45, 25, leaf),
    circle(114, -45, 19, paper),
    place(114, -42, HERB),
    place(112, 52, greenLeaf(forest), 40, 1.2),
    place(130, 36, greenLeaf(mint), 80),
  ],
  'tofu-bowl': [
    table(sun),
    napkin(cream, berry),
    plate(forest, cream, 67),
    scatter(150, 63, oval(0, 0, 1.3, 3.4, oat)),
    ...[0, 1, 2, 3].map((row) => place(-36 + row * 3, -30 + row * 13, POD, -20 - row * 6)),
    ...[0, 1, 2, 3].map((row) =>
      stroke(`M${-26 + row * 12} ${28 + row}q-6 14 4 25`, 6, row % 2 ? coral : berry),
    ),
    place(24, -12, scatter(8, 35, TOFU)),
    place(38, 38, citrus(pea, youngLeaf)),
    stroke('M100-70L108 74M120-68L116 74', 4.5, wine),
    place(-114, -68, citrus(leaf, youngLeaf), 0, 1.15),
  ],
  dal: [
    table(night),
    napkin(sky, steel),
    plate(cream, '#F0A536', 65),
    scatter(120, 61, circle(0, 0, 2.2, carrot), circle(0, 0, 2, butter)),
    scatter(9, 54, greenLeaf(leaf), greenLeaf(pea)),
    place(0, 0, scatter(8, 52, box(0, 0, 6, 5, 2, berry)), 75),
    place(34, 30, LEMON, 0, 1.3),
    place(108, 4, spoon(oat), 8),
    place(-112, -68, CHILLI, -70, 0.9),
  ],
  portions: [
    table(youngLeaf),
    napkin(leaf, mint),
    plate(paper, paper),
    shape('M-2-65A65 65 0 0 0-2 65Z', mint),
    shape('M2-65A65 65 0 0 1 65-2H2Z', blush),
    shape('M2 65A65 65 0 0 0 65 2H2Z', butter),
    place(-20, -42, BROCCOLI, -10, 1.15),
    place(-46, 12, BROCCOLI, -70),
    place(-44, -20, greenLeaf(pea), -40, 1.2),
    place(-18, 46, greenLeaf(leaf), 200, 1.1),
    place(-18, -12, CUT_TOMATO, 0, 1.15),
    place(-18, 16, CARROT, 0, 1.1),
    place(-38, 37, TOMATO),
    place(28, -27, FILLET, -45, 0.58),
    place(28, 28, scatter(48, 22, oval(0, 0, 1.5, 3.6, crust), oval(0, 0, 1.5, 3.6, cream))),
    place(108, 2, fork(forest), 6),
  ],
};
