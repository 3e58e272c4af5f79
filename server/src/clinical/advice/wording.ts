import { getMarker } from '@rowan/core/markers/catalogue';
import type { Reading } from '@rowan/core/markers/flag';
import type { Facts } from './facts';

const LIST = new Intl.ListFormat('en-GB');

export const listOf = (parts: string[]): string => LIST.format(parts);

/** A marker's name for the middle of a sentence: "vitamin D", but still "ALT" and "HbA1c". */
export function nameOf({ markerCode }: Pick<Reading, 'markerCode'>): string {
  return getMarker(markerCode).shortName.replace(/^[A-Z][a-z]+\b/, (word) => word.toLowerCase());
}

export function fillIn(template: string, facts: Facts, results: Reading[]): string {
  return template
    .replace('{markers}', listOf(results.map(nameOf)))
    .replace('{units}', String(facts.units))
    .replace('{bmi}', facts.bmi.toFixed(1));
}
