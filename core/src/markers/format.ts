import type { Comparator } from '../results/marker-result';
import { getMarker } from './catalogue';
import type { Reading } from './flag';
import type { Range } from './marker';
import { roundHalfUp } from './rounding';

const SIGNS: Record<Comparator, string> = { '<': '<', '>': '>', '<=': '≤', '>=': '≥' };

export function formatNumber(markerCode: string, value: number): string {
  const { decimals } = getMarker(markerCode);
  return roundHalfUp(value, decimals).toFixed(decimals);
}

/** "5.0", "<0.01", "≥90" or "Not reported". */
export function formatValue({ markerCode, value, comparator }: Reading): string {
  if (value === null) return 'Not reported';
  return `${comparator ? SIGNS[comparator] : ''}${formatNumber(markerCode, value)}`;
}

/** A ratio has no unit to show. */
export function formatUnit(unit: string): string {
  return unit === 'ratio' ? '' : unit.replace(/m2$/, 'm²');
}

/** "20 nmol/L", "45%" or, for a ratio, "4.2". */
export function formatValueWithUnit(reading: Reading): string {
  const unit = reading.value === null ? '' : formatUnit(getMarker(reading.markerCode).unit);
  const gap = unit === '' || unit === '%' ? '' : ' ';
  return `${formatValue(reading)}${gap}${unit}`;
}

/** "50 to 175", "5.0 or below" or "60 or above", because a value on a limit is in range. */
export function formatRange({
  markerCode,
  refLow,
  refHigh,
}: Range & { markerCode: string }): string {
  const low = refLow === null ? null : formatNumber(markerCode, refLow);
  const high = refHigh === null ? null : formatNumber(markerCode, refHigh);
  if (low && high) return `${low} to ${high}`;
  if (low) return `${low} or above`;
  return high ? `${high} or below` : 'No range';
}

/** "Vitamin D, Ferritin" */
export function listMarkers(markerCodes: readonly string[]): string {
  return markerCodes.map((code) => getMarker(code).shortName).join(', ');
}
