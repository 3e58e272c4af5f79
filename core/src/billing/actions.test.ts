import { expect, test } from 'vitest';
import { subscription } from '../../test/subscriptions';
import { afterAction, refusalOf } from './actions';
import { afterCharge, afterDecline } from './schedule';

const pausedOn = (today: string, months: number, before = subscription()) =>
  afterAction(before, { action: 'pause', months }, today);

const failed = afterDecline(subscription(), 'No funds.', '2027-03-15');

test('a pause moves the next dispatch by its own length', () => {
  expect(pausedOn('2027-03-01', 2)).toMatchObject({
    status: 'paused',
    pausedUntil: '2027-05-01',
    nextDispatch: '2027-05-15',
  });
});

test('the next dispatch is never before the day after a pause', () => {
  expect(pausedOn('2027-03-15', 2).nextDispatch).toBe('2027-05-16');
});

test('a pause stops the retries of a failed payment', () => {
  expect(pausedOn('2027-03-15', 1, failed)).toMatchObject({ nextRetry: null, declines: 0 });
});

test.each([
  ['2027-03-10', '2027-03-15'],
  ['2027-03-15', '2027-03-16'],
  ['2027-04-20', '2027-04-21'],
])('resuming on %s sends the next kit on %s', (today, nextDispatch) => {
  const resumed = afterAction(pausedOn('2027-03-01', 2), { action: 'resume' }, today);
  expect(resumed).toMatchObject({ status: 'active', pausedUntil: null, nextDispatch });
});

test('the kit after a delayed one comes a whole period later', () => {
  const delayed = afterAction(subscription(), { action: 'delay', weeks: 8 }, '2027-03-01');
  const dates = [delayed, afterCharge(delayed, delayed.nextDispatch)].map(
    (each) => each.nextDispatch,
  );
  expect(dates).toEqual(['2027-05-10', '2027-06-10']);
});

test('a delay is allowed three days before dispatch', () => {
  expect(refusalOf(subscription(), { action: 'delay', weeks: 1 }, '2027-03-12')).toBeNull();
});

test('a delay is refused two days before dispatch', () => {
  const refusal = refusalOf(subscription(), { action: 'delay', weeks: 1 }, '2027-03-13');
  expect(refusal?.code).toBe('too_late_to_delay');
});

test('a new package changes the price and keeps the date', () => {
  const changed = afterAction(
    subscription(),
    { action: 'change', collection: 'clinic' },
    '2027-03-01',
  );
  expect(changed).toMatchObject({ priceGbp: 64, nextDispatch: '2027-03-15' });
});

test('a new frequency keeps the agreed price', () => {
  const agreed = subscription({ priceGbp: 25 });
  expect(afterAction(agreed, { action: 'change', frequencyMonths: 6 }, '2027-03-01').priceGbp).toBe(
    25,
  );
});

test.each([
  [{ action: 'resume' }, subscription(), 'not_paused'],
  [{ action: 'retry' }, subscription(), 'nothing_to_retry'],
  [{ action: 'pause', months: 1 }, pausedOn('2027-03-01', 2), 'already_paused'],
  [{ action: 'delay', weeks: 1 }, pausedOn('2027-03-01', 2), 'already_paused'],
] as const)('%j is refused when the status rules it out', (request, current, code) => {
  expect(refusalOf(current, request, '2027-03-02')?.code).toBe(code);
});
