import { expect, test } from 'vitest';
import { isMorningSlot, kitExpectedBy } from './timing';

const THURSDAY = new Date('2027-01-14T12:00:00Z');

test.each([
  ['not yet sent', {}, '2027-01-20'],
  ['sent on Wednesday', { dispatchedAt: '2027-01-13T16:00:00Z' }, '2027-01-18'],
  ['sent on Monday', { dispatchedAt: '2027-01-11T16:00:00Z' }, null],
  [
    'delivered early',
    { dispatchedAt: '2027-01-13T16:00:00Z', deliveredAt: '2027-01-14T09:00:00Z' },
    null,
  ],
])('on Thursday, a kit %s (%j) is still to be waited for until %s', (_state, kit, day) => {
  expect(kitExpectedBy(kit, THURSDAY)).toBe(day);
});

test.each([
  ['2027-01-14T10:30:00Z', true],
  ['2027-01-14T11:00:00Z', false],
  ['2027-07-14T06:00:00Z', true],
  ['2027-07-14T10:30:00Z', false],
])('whether %s is a morning slot goes by a London clock', (slot, isMorning) => {
  expect(isMorningSlot(slot)).toBe(isMorning);
});
