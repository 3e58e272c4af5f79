// The logo, as SVG paths and transforms on a 100 by 100 square.

/** One leaflet, growing upwards from the origin. */
export const LEAFLET = 'M0 0C-7-6-7.4-23 0-30C7.4-23 7-6 0 0Z';

/** A rowan leaf has facing pairs of leaflets and one at the tip. */
export const LEAFLET_PLACES = [
  'translate(50 22) scale(0.76)',
  ...[
    { y: 28, scale: 0.78 },
    { y: 41, scale: 0.88 },
    { y: 54.5, scale: 0.88 },
  ].flatMap(({ y, scale }) => [
    `translate(50 ${y}) rotate(-60) scale(${scale})`,
    `translate(50 ${y}) rotate(60) scale(${scale})`,
  ]),
];

export const STEM = 'M48.9 18h2.2v45a1.1 1.1 0 0 1-2.2 0Z';

/** The transform that plants a leaf with the foot of its stem at a point. */
export const growingFrom = (x: number, y: number, angle: number, scale = 0.9): string =>
  `translate(${x} ${y}) rotate(${angle}) scale(${scale}) translate(-50 -64)`;

/** A drop 34 tall, hanging from the origin. */
export const DROP = 'M0 0C3.5 7 12 13.5 12 22A12 12 0 0 1-12 22C-12 13.5-3.5 7 0 0Z';
export const DROP_GLINT = 'M-7 22A7 7 0 0 0-2 28.7';

export const LEAF_PLACE = growingFrom(30.5, 56, 42, 1.1);

/** The drop hangs from the stem, where the berries would. */
export const DROP_PLACE = 'translate(30.5 57.5) scale(1.2)';

/** The paints of the logo and drawings. They are the brand's, so they never follow the accent. */
export const PAINTS = {
  light: {
    halo: '#E3F1E8',
    paper: '#FFFFFF',
    line: '#C3D6CB',
    leaf: '#1B6B45',
    youngLeaf: '#7DBF98',
    berry: '#CE2B3F',
  },
  dark: {
    halo: '#1A2B23',
    paper: '#2F3A36',
    line: '#53665D',
    leaf: '#74D3A0',
    youngLeaf: '#3E8660',
    berry: '#EE5566',
  },
};

export type Paints = typeof PAINTS.light;
