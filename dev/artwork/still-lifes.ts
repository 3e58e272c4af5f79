import { citrus, greenLeaf } from './food';
import {
  box,
  circle,
  drop,
  GLINT,
  INK,
  mirrored,
  oval,
  place,
  ring,
  SHADE,
  shape,
  sparkle,
  sprig,
  stroke,
  type Svg,
} from './shapes';

const { berry, blush, butter, carrot, coral, cream, forest, leaf, line, mint, oat } = INK;
const { paper, pea, sky, steel, sun, wine, youngLeaf } = INK;

/** A pale disc between rowan leaves, for one object to stand in front of. */
function backdrop(ground: string): Svg {
  return [
    box(0, 0, 320, 200, 0, ground),
    circle(0, 0, 82, '#FFFFFF73'),
    sprig(-128, 106, -8, 1.5, youngLeaf),
    sprig(-112, 112, 24, 1.05, leaf),
    sprig(134, 108, 4, 1.75, leaf),
    sprig(112, 114, -26, 0.95, youngLeaf),
    sparkle(-108, -52, 1.2, paper),
    sparkle(-128, -30, 0.6, paper),
    sparkle(104, -62, 0.8, paper),
  ].join('');
}

const FLOOR = oval(0, 66, 52, 5, SHADE);
const RED_CELL = circle(0, 0, 8, berry) + circle(0, 0, 4, wine);
const DAYS = Array.from({ length: 15 }, (_, day) =>
  circle(-36 + (day % 5) * 18, -6 + Math.floor(day / 5) * 19, 5.5, day < 11 ? coral : line),
);
const SNOWFLAKE = ring(6, stroke('M0 0V-10M-3-8.5L0-6L3-8.5', 1.5, steel));

export const STILL_LIFES: Record<string, Svg[]> = {
  range: [
    backdrop(mint),
    place(
      -8,
      0,
      [
        box(3, 4, 104, 128, 10, SHADE),
        box(0, 0, 104, 128, 10, paper),
        place(-33, -53, drop(berry), 0, 0.6),
        stroke('M-16-46H30M-16-36H10', 4, line),
        ...[
          [-10, -8],
          [16, 10],
          [42, -14],
        ].map(
          ([y = 0, x = 0]) =>
            box(0, y, 80, 8, 4, butter) +
            box(-2, y, 44, 8, 4, youngLeaf) +
            circle(x, y, 7, paper) +
            circle(x, y, 5, leaf),
        ),
      ],
      -6,
    ),
    stroke('M54 38L74 60', 10, forest),
    circle(34, 16, 31, forest),
    circle(34, 16, 25, cream),
    box(34, 16, 46, 14, 7, youngLeaf),
    circle(34, 16, 12, paper),
    circle(34, 16, 9, leaf),
  ],
  heart: [
    backdrop(blush),
    FLOOR,
    shape('M0 58C-30 36-62 12-62-18C-62-54-16-62 0-30C16-62 62-54 62-18C62 12 30 36 0 58Z', berry),
    shape('M0 58C30 36 62 12 62-18C62-34 53-44 42-48C58-16 34 26 0 58Z', wine),
    stroke('M-50-20Q-49-36-34-39', 4, GLINT),
    stroke('M-40 4H-20L-11-14L3 24L13-4L19 4H38', 5, cream),
  ],
  calendar: [
    backdrop(sky),
    FLOOR,
    place(-6, 0, [
      box(0, 2, 108, 108, 12, paper),
      shape('M-54-22V-40Q-54-52-42-52H42Q54-52 54-40V-22Z', leaf),
      stroke('M-28-60V-44M0-60V-44M28-60V-44', 6, sun),
      ...DAYS,
    ]),
    place(48, -2, drop(berry), 0, 1.95),
  ],
  liver: [
    backdrop(butter),
    FLOOR,
    place(-8, 30, oval(0, 0, 9, 16, pea) + stroke('M-4 2Q-4 9-1 11', 2, GLINT), 20),
    shape('M8-38C30-40 52-42 68-36C78-30 54 4 26 14C16 17 8 14 4 12Z', wine),
    shape(
      'M16-38C-6-48-44-54-60-32C-74-12-68 20-62 42C-58 54-44 46-32 36C-18 24 2 26 12 12C20 0 20-22 16-38Z',
      berry,
    ),
    stroke('M-56-14Q-52-34-32-36', 4, GLINT),
  ],
  butterfly: [
    backdrop(sky),
    place(
      0,
      2,
      mirrored(
        shape('M3 2C30-4 58 8 54 34C50 60 12 62 3 18Z', coral),
        shape('M3 0C8-40 44-62 64-52C80-42 66 8 3 8Z', berry),
        circle(46, -30, 11, cream),
        circle(46, -30, 5, sun),
        circle(24, -12, 4, blush),
        circle(32, 30, 8, cream),
        circle(17, 19, 3, wine),
        stroke('M1-28Q5-46 15-52', 2.4, forest),
      ) +
        box(0, 8, 11, 60, 5.5, forest) +
        circle(0, -25, 7.5, forest),
      -8,
    ),
  ],
  'alarm-clock': [
    backdrop(butter),
    FLOOR,
    mirrored(
      stroke('M26 46L38 63', 7, forest),
      place(
        35,
        -42,
        shape('M-20 4A20 20 0 0 1 20 4Z', berry) +
          stroke('M0 6V14', 5, forest) +
          circle(0, -17, 3.5, wine),
        36,
      ),
    ),
    stroke('M0-44V-54M-7-55H7', 4.5, forest),
    place(0, 8, [
      circle(0, 0, 53, leaf),
      circle(0, 0, 43, cream),
      shape('M0 0L-21.5 37.2A43 43 0 0 1-21.5-37.2Z', butter),
      ring(12, stroke('M0-38V-34', 2.2, leaf)),
      stroke('M0-28V0L-18 10.5', 4.5, forest),
      circle(0, 0, 4.5, berry),
    ]),
  ],
  magnet: [
    backdrop(mint),
    place(
      -12,
      12,
      [
        shape('M-46-34V8A46 46 0 0 0 46 8V-34H20V8A20 20 0 0 1-20 8V-34Z', berry),
        shape('M0 54A46 46 0 0 0 46 8V-34H38V8Q38 46 0 54Z', wine),
        mirrored(box(33, -38, 26, 20, 2, paper)),
        stroke('M-38-16V8Q-38 22-29 32', 3.5, GLINT),
        stroke('M-30-56Q0-78 30-56M-16-52Q0-62 16-52', 2.2, youngLeaf),
      ],
      36,
    ),
    place(44, -58, RED_CELL),
    place(66, -34, RED_CELL, 0, 0.8),
    place(18, -68, RED_CELL, 0, 0.65),
  ],
  kidneys: [
    backdrop(sky),
    mirrored(
      stroke('M30-6Q11-2 11 24V62', 5, sun),
      shape(
        'M38-52C60-52 72-28 72-6C72 20 58 38 40 38C22 38 18 20 26 10C32 2 32-10 25-18C16-30 20-52 38-52Z',
        berry,
      ),
      shape('M52-48C66-39 72-22 72-6C72 20 58 38 40 38C62 22 68-18 52-48Z', wine),
      stroke('M29-34Q31-43 39-43', 3.5, GLINT),
    ),
    place(0, -68, drop(steel), 0, 0.95),
  ],
  flame: [
    backdrop(blush),
    FLOOR,
    place(-18, 0, [
      shape(
        'M0-66C6-40 44-22 44 18C44 46 24 62 0 62C-26 62-44 44-44 18C-44 2-36-12-27-22C-25-12-21-8-17-6C-20-30-14-52 0-66Z',
        berry,
      ),
      shape(
        'M4-22C10-4 29 8 29 32C29 52 14 62 0 62C-16 62-29 50-28 28C-22 32-18 32-14 32C-16 10-8-10 4-22Z',
        carrot,
      ),
      place(1, 21, drop(sun), 0, 1.2),
    ]),
    place(
      52,
      4,
      [
        box(0, -10, 20, 92, 10, paper),
        circle(0, 42, 17, paper),
        circle(0, 42, 11, leaf),
        stroke('M0 40V-22', 7, leaf),
        stroke('M-3-44H3M-3-35H3', 2, line),
      ],
      8,
    ),
  ],
  'milk-and-greens': [
    backdrop(blush),
    oval(0, 64, 68, 5, SHADE),
    place(-38, 6, greenLeaf(pea), -14, 4),
    place(-48, 32, greenLeaf(forest), -36, 2.9),
    shape(
      'M-13-56H13V-42C13-30 26-24 26-6V54Q26 64 16 64H-16Q-26 64-26 54V-6C-26-24-13-30-13-42Z',
      paper,
    ),
    box(0, -58, 32, 10, 4, berry),
    box(0, 20, 52, 38, 0, sky),
    place(0, 8, drop(paper), 0, 0.7),
    shape('M54 14C66 14 73 34 73 45A19 19 0 0 1 35 45C35 34 42 14 54 14Z', oat),
    shape('M32 24C42 24 48 40 48 49A16 16 0 0 1 16 49C16 40 22 24 32 24Z', cream),
    circle(32, 49, 9, sun),
  ],
  winter: [
    backdrop(sky),
    FLOOR,
    box(0, -34, 44, 14, 2, carrot),
    box(0, 17, 72, 96, 15, sun),
    box(0, -48, 56, 20, 5, leaf),
    stroke('M-18-53V-43M-9-53V-43M0-53V-43M9-53V-43M18-53V-43', 2, pea),
    box(0, 18, 72, 56, 0, cream),
    place(0, 18, circle(0, 0, 11, carrot) + ring(10, stroke('M0-16V-21', 3, sun))),
    place(-58, -22, SNOWFLAKE, 10, 1.2),
    place(58, -34, SNOWFLAKE, 0, 0.9),
    place(60, 14, SNOWFLAKE, 20, 1.1),
    place(-56, 26, SNOWFLAKE, 0, 0.7),
    oval(52, 61, 9, 5.5, carrot),
  ],
  'tall-glass': [
    backdrop(blush),
    FLOOR,
    shape('M-36-46H36L29 58Q28 66 20 66H-20Q-28 66-29 58Z', paper),
    shape('M-30-28H30L24.5 54Q24 58 20 58H-20Q-24 58-24.5 54Z', mint),
    stroke('M6 50L-16-60L-36-70', 5, berry),
    place(10, -12, box(0, 0, 21, 21, 5, GLINT), 16),
    place(-9, 14, box(0, 0, 20, 20, 5, GLINT), -14),
    circle(14, 26, 2.6, paper),
    circle(-12, 44, 2.2, paper),
    circle(16, 44, 1.6, paper),
    circle(-20, -14, 2, paper),
    place(36, -44, citrus(leaf, youngLeaf), 0, 1.65),
  ],
  kettlebell: [
    backdrop(butter),
    oval(0, 65, 70, 5, SHADE),
    place(-16, 0, [
      stroke('M-24-4L-31-36Q-33-54-14-54H14Q33-54 31-36L24-4', 12, forest),
      shape('M-24 64A46 46 0 1 1 24 64Z', leaf),
      stroke('M-35 18Q-32 0-17-7', 4, GLINT),
      sprig(0, 50, 0, 0.78, mint),
    ]),
    place(44, 50, [
      box(0, 0, 44, 9, 2, wine),
      mirrored(box(21, 0, 15, 30, 5, berry), box(31, 0, 7, 18, 3, wine)),
    ]),
  ],
};
