import type { CalendarDate, Instant } from '@rowan/core/calendar';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A moment reads in the phone's zone. For a London clock, pass it through `inLondon` first. */
type When = CalendarDate | Instant | Date;

// `new Date('2027-01-12')` is midnight UTC, which is the day before in the Americas.
const toDate = (when: When): Date => (typeof when === 'string' ? parseISO(when) : when);

/** "Tue 12 Jan", or "Mon 12 Jan 2026" in any year but this one. */
export function formatDay(when: When, now: Date): string {
  const date = toDate(when);
  return format(date, date.getFullYear() === now.getFullYear() ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** "9:05am" */
export function formatTime(when: Instant | Date): string {
  return format(toDate(when), 'h:mmaaa');
}

/** "Tue 12 Jan, 9:05am" */
export function formatDayAndTime(when: Instant | Date, now: Date): string {
  return `${formatDay(when, now)}, ${formatTime(when)}`;
}

/** "12 January 2027" */
export function formatLongDate(when: When): string {
  return format(toDate(when), 'd MMMM yyyy');
}

/** "Jan 2027" */
export function formatMonth(when: When): string {
  return format(toDate(when), 'MMM yyyy');
}

/** "Tuesday" */
export function formatWeekday(when: When): string {
  return format(toDate(when), 'EEEE');
}

/** "12:05", for minutes and seconds. */
export function formatSeconds(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
