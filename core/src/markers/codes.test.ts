import { expect, test } from 'vitest';
import { markerCodesSchema } from './codes';

const faultIn = (codes) => markerCodesSchema.safeParse(codes).error.issues[0].message;

test('a marker listed twice counts once, whatever its case or spacing', () => {
  expect(markerCodesSchema.parse(['alt', ' ALT ', 'tsh'])).toEqual(['alt', 'tsh']);
});

test('an empty list is refused', () => {
  expect(faultIn([])).toBe('Choose at least one marker.');
});

test('an unknown code is named', () => {
  expect(faultIn(['alt', 'zinc'])).toBe('Rowan has no marker called “zinc”.');
});
