import { inLondon } from '@rowan/core/calendar';
import {
  formatDay,
  formatDayAndTime,
  formatLongDate,
  formatMonth,
  formatTime,
} from '@/utils/dates';

const MID_2027 = new Date(2027, 5, 15);

test('a day in this year leaves the year out', () => {
  expect(formatDay('2027-01-12', MID_2027)).toBe('Tue 12 Jan');
});

test('a day in another year names the year', () => {
  expect(formatDay('2026-12-31', MID_2027)).toBe('Thu 31 Dec 2026');
});

test('a long date spells out its month', () => {
  expect(formatLongDate('1988-02-29')).toBe('29 February 1988');
});

test('the first of a month stays in that month', () => {
  expect(formatMonth('2027-01-01')).toBe('Jan 2027');
});

test('five past midnight reads on a twelve-hour clock', () => {
  expect(formatTime(new Date(2027, 0, 12, 0, 5))).toBe('12:05am');
});

test('a London moment reads in summer time wherever the phone is', () => {
  expect(formatDayAndTime(inLondon('2027-07-01T23:30:00Z'), MID_2027)).toBe('Fri 2 Jul, 12:30am');
});
