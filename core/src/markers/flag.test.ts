import { expect, test } from 'vitest';
import { bandFor, flagFor } from './flag';
import { rangeFor } from './range';

test.each([
  ['tsh', '<', 0.01, 'low'],
  ['hs_crp', '<', 0.3, 'normal'],
  ['vitamin_d', '>', 175, 'high'],
  ['vitamin_d', '>=', 175, 'undecided'],
  ['vitamin_d', '<', 50, 'low'],
  ['vitamin_d', '<=', 50, 'undecided'],
  ['tsh', '<', 1, 'undecided'],
  ['hs_crp', '<', 5, 'undecided'],
  ['hs_crp', '<=', 3, 'normal'],
  ['folate', '>', 20, 'normal'],
  ['folate', '>', 2, 'undecided'],
])('%s %s%s is %s', (markerCode, comparator, value, flag) => {
  expect(flagFor({ markerCode, comparator, value }, rangeFor(markerCode, 'female'))).toBe(flag);
});

test("a woman's testosterone gets none of the bands meant for men", () => {
  expect(bandFor({ markerCode: 'testosterone', value: 1, comparator: null }, 'female')).toBeNull();
});

test('a bound that spans a limit gets no band', () => {
  expect(bandFor({ markerCode: 'hs_crp', value: 5, comparator: '<' }, 'female')).toBeNull();
});
