// The logo, as SVG paths and transforms on a 100 by 100 square.

/** One leaflet, growing upwards from the origin. */
export const LEAFLET = 'M0 0C-8.5-7-8.5-20 0-30C8.5-20 8.5-7 0 0Z';

/** A rowan leaf has facing pairs of leaflets and one at the tip. */
export const LEAFLET_PLACES = [
  'translate(50 27) scale(0.88)',
  ...[
    { y: 31, angle: 52, scale: 0.92 },
    { y: 44, angle: 66, scale: 1.08 },
    { y: 56, angle: 82, scale: 1.04 },
  ].flatMap(({ y, angle, scale }) => [
    `translate(49.5 ${y}) rotate(${-angle}) scale(${scale})`,
    `translate(50.5 ${y}) rotate(${angle}) scale(${scale})`,
  ]),
];

export const STEM = 'M48.8 24h2.4v39a1.2 1.2 0 0 1-2.4 0Z';

/** A drop 34 tall, hanging from the origin. */
export const DROP = 'M0 0C3.5 7 12 13.5 12 22A12 12 0 0 1-12 22C-12 13.5-3.5 7 0 0Z';
export const DROP_GLINT = 'M-7 22A7 7 0 0 0-2 28.7';

/** The drop hangs from the stem, where the berries would. */
export const DROP_PLACE = 'translate(50 65)';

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
