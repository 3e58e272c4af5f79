import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A day with no time or zone, as `2027-01-31`. These sort and compare as text. */
export type CalendarDate = string;

/** A moment in UTC, as `2027-01-31T09:00:00.000Z`. */
export type Instant = string;

export const LONDON = 'Europe/London';

const MS_PER_HOUR = 3_600_000;

/** The day that `date` falls on in its own zone, which for a plain Date is the device's. */
export function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

/** The same moment, whose getters read a London clock. */
export function inLondon(moment: Date | Instant): TZDate {
  return new TZDate(new Date(moment), LONDON);
}

export function londonDate(moment: Date | Instant): CalendarDate {
  return toCalendarDate(inLondon(moment));
}

/** The moment at which a London clock shows this time on this day. */
export function londonTime(date: CalendarDate, hour: number, minute = 0): Date {
  const day = parseISO(date);
  return new Date(
    +new TZDate(day.getFullYear(), day.getMonth(), day.getDate(), hour, minute, LONDON),
  );
}

export function plusDays(date: CalendarDate, days: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), days));
}

/** A day that the later month lacks becomes that month's last. */
export function plusMonths(date: CalendarDate, months: number): CalendarDate {
  return toCalendarDate(addMonths(parseISO(date), months));
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** Elapsed hours with their fraction, whatever the clocks did in between. */
export function hoursBetween(from: Date | Instant, to: Date | Instant): number {
  return (new Date(to).getTime() - new Date(from).getTime()) / MS_PER_HOUR;
}
