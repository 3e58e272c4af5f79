import { expect, test } from 'vitest';
import { convertLabValue } from './lab-value';

const convert = (code, value, unit, comparator = null) =>
  convertLabValue(code, { value, unit, comparator });

test.each([30, '30', ' 30.00 ', '+30', '030', '3e1'])(
  'vitamin D of %j ng/mL is 75 nmol/L',
  (value) => {
    expect(convert('vitamin_d', value, 'ng/mL')).toEqual({ value: 75, comparator: null });
  },
);

test('a sign survives conversion', () => {
  expect(convert('vitamin_d', '70', 'ng/mL', '>')).toEqual({ value: 175, comparator: '>' });
});

test('a bound finer than our decimals does not become "below zero"', () => {
  expect(convert('tsh', '0.004', 'mU/L', '<')).toEqual({ value: 0.01, comparator: '<' });
});

test('a bound of "below zero" is refused', () => {
  expect(convert('tsh', '0', 'mU/L', '<')).toEqual({ fault: 'impossible_value' });
});

test.each(['', '1,200', '1 2', 'high', '0x10', '-0.01', '1e999999999', NaN, Infinity, 1001])(
  'a CRP of "%s" is refused',
  (value) => {
    expect(convert('hs_crp', value, 'mg/L')).toEqual({ fault: 'impossible_value' });
  },
);

test('urea in bare mg/dL is refused, because it may mean urea nitrogen', () => {
  expect(convert('urea', 14, 'mg/dL')).toEqual({ fault: 'unsupported_unit' });
});

test('a missing unit is never assumed to be ours', () => {
  expect(convert('vitamin_d', 30, null)).toEqual({ fault: 'unsupported_unit' });
});
