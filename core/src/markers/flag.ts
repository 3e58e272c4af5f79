import type { Sex } from '../profile/profile';
import type { DraftMarkerResult, MarkerResult } from '../results/marker-result';
import { getMarker } from './catalogue';
import type { Band, Range } from './marker';
import { holdsFor, rangeFor } from './range';
import { reportingStep } from './rounding';

/** A rounded value in Rowan's unit. Any MarkerResult is one. */
export type Reading = Pick<MarkerResult, 'markerCode' | 'value' | 'comparator'>;

/** The nearest value that a reading allows, which is what limits are compared with: >20 is 20.1. */
export function nearestValue({ markerCode, value, comparator }: Reading): number | null {
  if (value === null || (comparator !== '<' && comparator !== '>')) return value;
  const step = reportingStep(getMarker(markerCode).decimals);
  return (comparator === '<' ? step.neg() : step).plus(value).toNumber();
}

function placeIn({ refLow, refHigh }: Range, value: number): 'low' | 'normal' | 'high' {
  if (refLow !== null && value < refLow) return 'low';
  if (refHigh !== null && value > refHigh) return 'high';
  return 'normal';
}

/** A value on a limit is normal. A bound that spans a limit, such as TSH <1, is undecided. */
export function flagFor(reading: Reading, range: Range): DraftMarkerResult['flag'] {
  const nearest = nearestValue(reading);
  if (nearest === null) return 'not_reported';
  const flag = placeIn(range, nearest);
  if (reading.comparator === null) return flag;
  const furthest = reading.comparator.startsWith('<') ? -Infinity : Infinity;
  return placeIn(range, furthest) === flag ? flag : 'undecided';
}

export function bandFor(reading: Reading, sex: Sex): Band | null {
  const nearest = nearestValue(reading);
  if (nearest === null) return null;
  // The GP chose this flag, and a band taken from the bound could contradict them.
  if (flagFor(reading, rangeFor(reading.markerCode, sex)) === 'undecided') return null;
  const bands = getMarker(reading.markerCode).bands.filter((band) => holdsFor(band, sex));
  return bands.find(({ upTo }) => upTo === null || nearest <= upTo) ?? null;
}
