import { expect, test } from 'vitest';
import { getMarker, isCalculated, isMarkerCode, MARKERS } from './catalogue';

test('the catalogue has 39 different markers', () => {
  expect(new Set(MARKERS.map(({ code }) => code)).size).toBe(39);
});

test('a marker carries its panel, range and price in pounds', () => {
  expect(getMarker('vitamin_d')).toMatchObject({
    panel: 'vitamins',
    unit: 'nmol/L',
    refLow: 50,
    refHigh: 175,
    sexSpecific: false,
    priceGbp: 29,
  });
});

test('calculated markers are worked out only from measured ones', () => {
  expect(MARKERS.flatMap(({ inputs }) => inputs).filter(isCalculated)).toEqual([]);
});

test('the name of a built-in property is not a marker code', () => {
  expect(isMarkerCode('constructor')).toBe(false);
});
