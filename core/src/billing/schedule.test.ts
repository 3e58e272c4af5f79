import { expect, test } from 'vitest';
import { subscription } from '../../test/subscriptions';
import type { Frequency } from './order';
import { afterCharge, afterDecline, firstRenewal, lastRetry } from './schedule';

function renewalDates(orderedOn: string, frequencyMonths: Frequency, count: number) {
  let current = subscription({ frequencyMonths, ...firstRenewal(orderedOn, frequencyMonths) });
  return Array.from({ length: count }, () => {
    const date = current.nextDispatch;
    current = afterCharge(current, date);
    return date;
  });
}

const declinedOn = (...days: string[]) =>
  days.reduce((current, day) => afterDecline(current, 'No funds.', day), subscription());

test.each([
  ['2026-12-31', 1, ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
  ['2027-01-30', 1, ['2027-02-28', '2027-03-30']],
  ['2027-02-28', 1, ['2027-03-28', '2027-04-28']],
  ['2027-08-31', 6, ['2028-02-29', '2028-08-31']],
  ['2028-02-29', 12, ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
] as const)('an order on %s every %i months keeps its anchor day', (orderedOn, months, dates) => {
  expect(renewalDates(orderedOn, months, dates.length)).toEqual(dates);
});

test('cycles missed during an outage are skipped', () => {
  expect(afterCharge(subscription(), '2027-07-20').nextDispatch).toBe('2027-08-15');
});

test('a late charge is not followed by another before its reminder could go out', () => {
  expect(afterCharge(subscription(), '2027-07-14').nextDispatch).toBe('2027-08-15');
});

test.each([
  [['2027-03-15'], '2027-03-16'],
  [['2027-03-15', '2027-03-16'], '2027-03-18'],
  [['2027-03-15', '2027-03-16', '2027-03-18'], '2027-03-22'],
])('after declines on %j the next retry is on %s', (days, nextRetry) => {
  expect(declinedOn(...days)).toMatchObject({ status: 'payment_failed', nextRetry });
});

test('the third declined retry cancels', () => {
  const ended = declinedOn('2027-03-15', '2027-03-16', '2027-03-18', '2027-03-22');
  expect(ended).toMatchObject({ status: 'cancelled', nextRetry: null });
});

test('a retry that an outage made late keeps the wait before the next', () => {
  expect(declinedOn('2027-03-15', '2027-03-25').nextRetry).toBe('2027-03-27');
});

test('the last retry is seven days after the first decline', () => {
  expect(lastRetry(declinedOn('2027-03-15'))).toBe('2027-03-22');
});

test('a retry that succeeds keeps the usual day', () => {
  const renewed = afterCharge(declinedOn('2027-03-15'), '2027-03-16');
  expect(renewed).toMatchObject({ status: 'active', nextDispatch: '2027-04-15', declines: 0 });
});
