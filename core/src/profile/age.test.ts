import { expect, test } from 'vitest';
import { isOldEnough } from './age';

test.each([
  ['2009-01-08', '2027-01-07', false],
  ['2009-01-07', '2027-01-07', true],
  ['2008-02-29', '2026-02-28', false],
  ['2008-02-29', '2026-03-01', true],
])('born on %s, old enough on %s: %s', (dob, today, expected) => {
  expect(isOldEnough(dob, today)).toBe(expected);
});
