import type { Flag, MarkerResult } from './marker-result';

export const FLAG_WORDS: Record<Flag, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
  not_reported: 'Not reported',
};

export function countFlagged(markers: readonly MarkerResult[], ...flags: Flag[]): number {
  return markers.filter(({ flag }) => flags.includes(flag)).length;
}
