import Big from 'big.js';
import type { Sex } from '../profile/profile';
import { getMarker } from './catalogue';
import type { Reading } from './flag';
import { holdsFor } from './range';
import { reportingStep, roundHalfUp } from './rounding';

/** Real means more than the body and the lab vary by themselves, not better or worse. */
export interface Change {
  kind: 'real_rise' | 'real_fall' | 'within_variation';
  difference: number;
  percent: number;
}

export const CHANGE_NAMES: Record<Change['kind'], string> = {
  real_rise: 'A real rise',
  real_fall: 'A real fall',
  within_variation: 'Within normal variation',
};

const exactValue = ({ value, comparator }: Reading): number | null => (comparator ? null : value);

/**
 * `null` when there is nothing to say: a value is missing or only a bound, the earlier one is zero,
 * or the marker's variation is not known for this sex.
 */
export function changeBetween(previous: Reading, current: Reading, sex: Sex): Change | null {
  const { referenceChange, decimals } = getMarker(current.markerCode);
  const from = exactValue(previous);
  const to = exactValue(current);
  if (from === null || from === 0 || to === null || !holdsFor(referenceChange, sex)) return null;

  const difference = new Big(to).minus(from);
  const percent = roundHalfUp(difference.times(100).div(from), 1);
  const size = { difference: difference.toNumber(), percent };
  // Rounding alone can move a value by one step, however large that is as a percentage.
  const isBeyondRounding = difference.abs().gt(reportingStep(decimals));
  if (isBeyondRounding && percent > referenceChange.risePct) return { kind: 'real_rise', ...size };
  if (isBeyondRounding && percent < referenceChange.fallPct) return { kind: 'real_fall', ...size };
  return { kind: 'within_variation', ...size };
}

/** Whether a repeat came before the marker has usually had time to move. */
export function isRetestTooSoon(markerCode: string, daysApart: number): boolean {
  const { minRetestDays } = getMarker(markerCode);
  return minRetestDays !== null && daysApart < minRetestDays;
}
