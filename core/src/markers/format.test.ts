import { expect, test } from 'vitest';
import { formatRange, formatValueWithUnit } from './format';
import { rangeFor } from './range';

test.each([
  ['total_cholesterol', '5.0 mmol/L', 5, null],
  ['tsh', '<0.01 mIU/L', 0.01, '<'],
  ['egfr', '≥90 mL/min/1.73m²', 90, '>='],
  ['hs_crp', '0.0 mg/L', 0, null],
  ['transferrin_saturation', '45%', 45, null],
  ['chol_hdl_ratio', '4.2', 4.2, null],
  ['alt', 'Not reported', null, null],
])('a result for %s reads "%s"', (markerCode, text, value, comparator) => {
  expect(formatValueWithUnit({ markerCode, value, comparator })).toBe(text);
});

test.each([
  ['tsh', '0.27 to 4.20'],
  ['total_cholesterol', '5.0 or below'],
  ['hdl', '1.2 or above'],
])('a woman\'s range for %s reads "%s"', (markerCode, text) => {
  expect(formatRange({ markerCode, ...rangeFor(markerCode, 'female') })).toBe(text);
});
