import { flagFor, nearestValue, type Reading } from '@rowan/core/markers/flag';
import { rangeFor } from '@rowan/core/markers/range';
import type { Sex } from '@rowan/core/profile/profile';
import type { Comparator } from '@rowan/core/results/marker-result';
import type { Threshold } from './lab-facts';

export const COMPARE: Record<Comparator, (value: number, limit: number) => boolean> = {
  '<': (value, limit) => value < limit,
  '<=': (value, limit) => value <= limit,
  '>': (value, limit) => value > limit,
  '>=': (value, limit) => value >= limit,
};

/** A bound that spans a range limit, such as CRP <5, says little about where the value lies. */
export function isLooseBound(reading: Reading, sex: Sex): boolean {
  return flagFor(reading, rangeFor(reading.markerCode, sex)) === 'undecided';
}

/** A loose bound meets a threshold only if every value it allows would: CRP <5 is not "over 3". */
export function meets(reading: Reading, { is, limit }: Threshold, sex: Sex): boolean {
  const nearest = nearestValue(reading);
  if (nearest === null || !COMPARE[is](nearest, limit)) return false;
  const pointsTheSameWay = reading.comparator?.[0] === is[0];
  return pointsTheSameWay || !isLooseBound(reading, sex);
}
