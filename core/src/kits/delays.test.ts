import { expect, test } from 'vitest';
import { areResultsLate, isLateToPost } from './delays';
import type { Kit } from './kit';

test.each([
  ['exactly 24 hours later is on time', '2027-01-11T09:00Z', '2027-01-12T09:00Z', false],
  ['a minute past 24 hours is late', '2027-01-11T09:00Z', '2027-01-12T09:01Z', true],
  [
    'counts elapsed hours when the clocks go forward',
    '2027-03-27T09:00Z',
    '2027-03-28T09:30+01:00',
    false,
  ],
  ['with no collection time is never late', null, '2027-01-12T09:00Z', false],
])('posting %s', (_case, collectedAt, postedAt, isLate) => {
  expect(isLateToPost({ collectedAt, postedAt } as Kit)).toBe(isLate);
});

test.each([
  [
    'are on time at exactly 48 hours',
    { status: 'received', receivedAt: '2027-01-11T09:00Z' },
    false,
  ],
  [
    'are late after 48 hours, even with a GP',
    { status: 'awaiting_gp', receivedAt: '2027-01-11T08:59Z' },
    true,
  ],
  [
    'are timed from validation if no arrival was reported',
    { status: 'validating', validatingAt: '2027-01-11T08:00Z' },
    true,
  ],
  [
    'are no longer late once released',
    { status: 'released', receivedAt: '2027-01-01T09:00Z' },
    false,
  ],
  [
    'are not awaited for a rejected kit',
    { status: 'rejected', receivedAt: '2027-01-01T09:00Z' },
    false,
  ],
])('results %s', (_case, kit, areLate) => {
  expect(areResultsLate(kit as Kit, new Date('2027-01-13T09:00Z'))).toBe(areLate);
});
