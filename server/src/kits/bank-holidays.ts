import type { CalendarDate } from '@rowan/core/calendar';
import Holidays from 'date-holidays';

type Nation = 'ENG' | 'SCT' | 'NIR';

const SCOTTISH_POSTCODE = /^(AB|DD|DG|EH|FK|G|HS|IV|KA|KW|KY|ML|PA|PH|TD|ZE)\d/;

/** Working out a year takes milliseconds, which is too slow for every request. */
const workedOut = new Map<string, CalendarDate[]>();

/** Wales keeps England's holidays. */
function nationOf(postcode: string): Nation {
  if (postcode.startsWith('BT')) return 'NIR';
  return SCOTTISH_POSTCODE.test(postcode) ? 'SCT' : 'ENG';
}

function holidaysIn(nation: Nation, year: number): CalendarDate[] {
  const key = `${nation} ${year}`;
  const days =
    workedOut.get(key) ??
    new Holidays('GB', nation, { types: ['public', 'bank'] })
      .getHolidays(year)
      .map(({ date }) => date.slice(0, 10));
  workedOut.set(key, days);
  return days;
}

/**
 * From a day to the end of the following year. England's always count, as a sample's way to the
 * lab may lie through it.
 */
export function bankHolidaysFrom(start: CalendarDate, postcode: string): CalendarDate[] {
  const year = Number(start.slice(0, 4));
  const days = (['ENG', nationOf(postcode)] as const).flatMap((nation) => [
    ...holidaysIn(nation, year),
    ...holidaysIn(nation, year + 1),
  ]);
  return [...new Set(days)].filter((day) => day >= start).sort();
}

export function isBankHoliday(day: CalendarDate, postcode: string): boolean {
  return holidaysIn(nationOf(postcode), Number(day.slice(0, 4))).includes(day);
}
