import { expect, test } from 'vitest';
import { addressSchema } from './address';

const { postcode } = addressSchema.shape;

test.each([
  ['w1d3qu', 'W1D 3QU'],
  ['n1c 4ag', 'N1C 4AG'],
  ['M11AE', 'M1 1AE'],
  [' m1\u00a01ae\n', 'M1 1AE'],
])('the postcode %j is tidied to %s', (typed, tidy) => {
  expect(postcode.parse(typed)).toBe(tidy);
});

test('a postcode with no district number is refused', () => {
  expect(postcode.safeParse('LS 4AP').success).toBe(false);
});
