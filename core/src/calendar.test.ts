import { expect, test } from 'vitest';
import { daysBetween, hoursBetween, londonDate, londonTime, plusMonths } from './calendar';

test('late on a summer evening in UTC it is already tomorrow in London', () => {
  expect(londonDate('2027-06-30T23:30:00Z')).toBe('2027-07-01');
});

test('nine on a London summer morning is eight in UTC', () => {
  expect(londonTime('2027-07-01', 9).toISOString()).toBe('2027-07-01T08:00:00.000Z');
});

test('the night the clocks go forward is an hour short', () => {
  expect(hoursBetween(londonTime('2027-03-27', 9), londonTime('2027-03-28', 9, 30))).toBe(23.5);
});

test('a month after 31 January is the last day of February', () => {
  expect(plusMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('days are counted whole across a change of clocks', () => {
  expect(daysBetween('2027-03-27', '2027-03-29')).toBe(2);
});
