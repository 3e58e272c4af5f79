import { getMarker } from '@rowan/core/markers/catalogue';
import type { Marker, MarkerCode } from '@rowan/core/markers/marker';
import { reportingStep, roundHalfUp } from '@rowan/core/markers/rounding';
import type { Comparator } from '@rowan/core/results/marker-result';
import Big from 'big.js';
import { LAB_FACTS, type Conversion } from './lab-facts';
import { isSameUnit } from './units';

export interface LabValue {
  value: string | number;
  comparator: Comparator | null;
  unit: string | null;
}

export type ConvertedValue =
  | { value: number; comparator: Comparator | null }
  | { fault: 'unsupported_unit' | 'impossible_value' };

/** No marker can be negative. The lengths are capped so that the arithmetic stays instant. */
const DECIMAL = /^(\d{1,20}(\.\d{0,30})?|\.\d{1,30})(e[+-]?\d{1,2})?$/i;

export function isPossible(markerCode: MarkerCode, value: number): boolean {
  const { below, above } = LAB_FACTS[markerCode].impossible;
  return value >= below && value <= above;
}

function findConversion(marker: Marker, unit: string): Conversion | undefined {
  const conversions = [{ from: marker.unit, factor: 1 }, ...LAB_FACTS[marker.code].conversions];
  return conversions.find(({ from }) => isSameUnit(from, unit));
}

/** Converts to our unit and rounds, or names what is wrong. It never guesses or clamps. */
export function convertLabValue(
  markerCode: string,
  { value, comparator, unit }: LabValue,
): ConvertedValue {
  const marker = getMarker(markerCode);
  const conversion = findConversion(marker, unit ?? '');
  if (!conversion) return { fault: 'unsupported_unit' };

  const digits = String(value).trim().replace(/^\+/, '');
  if (!DECIMAL.test(digits)) return { fault: 'impossible_value' };
  const exact = new Big(digits).minus(conversion.subtract ?? 0).times(conversion.factor);
  if (comparator === '<' && exact.eq(0)) return { fault: 'impossible_value' };

  // A sensitive assay's TSH <0.004 is <0.01 here, because <0.00 would be nonsense.
  const least = comparator === '<' ? reportingStep(marker.decimals).toNumber() : -Infinity;
  const rounded = Math.max(roundHalfUp(exact, marker.decimals), least);
  return isPossible(marker.code, rounded)
    ? { value: rounded, comparator }
    : { fault: 'impossible_value' };
}
