import { expect, test } from 'vitest';
import { escalationOf } from './escalation';

test.each([
  ['triglycerides', '>', 20, 'same_day'],
  ['tsh', '>', 100, 'same_day'],
  ['tsh', '<', 0.1, 'soon'],
  ['ferritin', '>', 10, 'none'],
  ['hs_crp', '<', 200, 'none'],
])('%s %s%s is escalated as %s', (markerCode, comparator, value, escalation) => {
  expect(escalationOf({ markerCode, comparator, value }, 'female')).toBe(escalation);
});
