import type { Scheme } from './theme';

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
} satisfies Record<Scheme, Record<string, string>>;

export type Paints = (typeof PAINTS)[Scheme];
