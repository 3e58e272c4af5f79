import { expect, test } from 'vitest';
import { measuredCodes, reportedCodes, withMarkers, withoutMarkers } from './selection';

test('a calculated marker brings its inputs, even from another panel', () => {
  expect(measuredCodes(['free_testosterone'])).toEqual(['albumin', 'testosterone', 'shbg']);
});

test('cholesterol alone brings nothing else', () => {
  expect(reportedCodes(['total_cholesterol'])).toEqual(['total_cholesterol']);
});

test('calculated markers appear once all their inputs are chosen', () => {
  expect(withMarkers(['total_cholesterol'], ['hdl'])).toEqual([
    'total_cholesterol',
    'hdl',
    'non_hdl',
    'chol_hdl_ratio',
  ]);
});

test('removing an input removes what was calculated from it', () => {
  expect(withoutMarkers(['ldl'], ['hdl'])).toEqual(['total_cholesterol', 'triglycerides']);
});
