import { PAINTS, type Paints } from '@rowan/core/brand';
import { useTheme } from '@/hooks/useTheme';

/** Real things keep their colours in the dark, so that a cap on screen matches the one in hand. */
export const THINGS = {
  skin: '#DDA57E',
  crease: '#B57A55',
  purple: '#8E5FD0',
  yellow: '#F2BE2E',
  water: '#62B8E6',
  lancet: '#3D8FD1',
  plaster: '#F7E3C8',
  white: '#FFFFFF',
  plastic: '#F3F8F6',
  edge: '#9DB5A8',
  print: '#25332D',
  red: PAINTS.light.berry,
  deepRed: '#A31E2F',
};

export function usePaints(): Paints {
  return PAINTS[useTheme().scheme];
}
