import { expect, test } from 'vitest';
import { canFillByFingerPrick, tubesFor } from './tubes';

const FOUR_PANELS = ['alt', 'ggt', 'tsh', 'ferritin', 'vitamin_d'];

const caps = (codes, collection = 'home') => tubesFor(codes, collection).map(({ cap }) => cap);

test('purple comes first from a finger', () => {
  expect(caps(['alt', 'hba1c'])).toEqual(['purple', 'yellow']);
});

test('purple comes last from a vein', () => {
  expect(caps(['alt', 'hba1c'], 'clinic')).toEqual(['yellow', 'purple']);
});

test('HbA1c alone needs no yellow tube', () => {
  expect(caps(['hba1c'])).toEqual(['purple']);
});

test('one yellow tube covers four panels', () => {
  expect(caps(FOUR_PANELS)).toEqual(['yellow']);
});

test('a fifth panel needs a second yellow tube', () => {
  expect(caps([...FOUR_PANELS, 'urea'])).toEqual(['yellow', 'yellow']);
});

test('three tubes are too many for a finger-prick', () => {
  expect(canFillByFingerPrick([...FOUR_PANELS, 'urea', 'hba1c'])).toBe(false);
});
