import { expect, test } from 'vitest';
import { PANELS } from './catalogue';
import { pricePence } from './price';

test('vitamin D and cholesterol at a clinic cost £83', () => {
  expect(pricePence(['vitamin_d', 'total_cholesterol'], 'clinic')).toBe(8300);
});

test('a home kit has no fee', () => {
  expect(pricePence(['vitamin_d', 'total_cholesterol'], 'home')).toBe(4800);
});

test('calculated markers cost only their inputs, once each', () => {
  expect(pricePence(['ldl', 'non_hdl', 'hdl'], 'home')).toBe(2900);
});

test.each(PANELS)('the whole $name panel costs from £25 to £60', ({ markers }) => {
  const codes = markers.map(({ code }) => code);

  expect(pricePence(codes, 'home')).toSatisfy((pence) => pence >= 2500 && pence <= 6000);
});
