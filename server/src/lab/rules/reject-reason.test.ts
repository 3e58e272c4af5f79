import { REJECT_REASONS } from '@rowan/core/results/marker-result';
import { expect, test } from 'vitest';
import { findRejectReason } from './reject-reason';

test.each(REJECT_REASONS)('our own word "%s" is understood', (reason) => {
  expect(findRejectReason([reason])).toBe(reason);
});

test.each([
  ['Grossly HEMOLYZED', 'haemolysed'],
  ['QNS', 'insufficient'],
  ['Unlabelled tube', 'mislabelled'],
  ['Sample over 72 hours old', 'too_old'],
  ['Tube broken in transit', 'leaked'],
  ['Sample rejected: RC.', 'clotted'],
  ['Not haemolysed, but clotted', 'clotted'],
  ['Not tested due to haemolysis', 'haemolysed'],
  ['No result haemolysed', 'haemolysed'],
  ['No visible haemolysis', null],
  ['Fasting sample', null],
])('"%s" gives %s', (text, reason) => {
  expect(findRejectReason([text])).toBe(reason);
});

test('a named fault in a note is preferred to a bare "not performed"', () => {
  expect(findRejectReason(['Could not be performed', 'Blood was clotted'])).toBe('clotted');
});
