import type { Sex } from '../profile/profile';
import { getMarker } from './catalogue';
import type { Range } from './marker';

export function rangeFor(markerCode: string, sex: Sex): Range {
  const { range } = getMarker(markerCode);
  return 'female' in range ? range[sex] : range;
}

/** A figure that names no sex holds for both. */
export function holdsFor(figure: { sex?: Sex }, sex: Sex): boolean {
  return figure.sex === undefined || figure.sex === sex;
}
