import { type CalendarDate, londonDate, londonTime, plusDays } from '@rowan/core/calendar';
import {
  type ClinicDetails,
  type Period,
  type Weekday,
  WEEKDAYS,
} from '@rowan/core/clinics/clinic';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { getISODay } from 'date-fns/getISODay';
import { isEqual } from 'date-fns/isEqual';
import { parseISO } from 'date-fns/parseISO';
import { isBankHoliday } from '../kits/bank-holidays';

const DAYS_AHEAD = 28;
const HOURS_OF_NOTICE = 1;

function momentOf(day: CalendarDate, time: string): Date {
  return londonTime(day, Number(time.slice(0, 2)), Number(time.slice(3)));
}

/** A slot has to end by closing time. */
function slotsIn({ opens, closes }: Period, day: CalendarDate, slotMinutes: number): Date[] {
  const start = momentOf(day, opens);
  const length = Math.floor(differenceInMinutes(momentOf(day, closes), start) / slotMinutes);
  return Array.from({ length }, (_, index) => addMinutes(start, index * slotMinutes));
}

/** When each slot of a London day starts, whether or not it is free. */
export function slotsOn(clinic: ClinicDetails, day: CalendarDate): Date[] {
  const isClosed =
    !clinic.isOpen ||
    clinic.closedDates.includes(day) ||
    isBankHoliday(day, clinic.address.postcode);
  if (isClosed) return [];
  const weekday = WEEKDAYS[getISODay(parseISO(day)) - 1] as Weekday;
  return clinic.hours[weekday].flatMap((period) => slotsIn(period, day, clinic.slotMinutes));
}

export function hasSlot(clinic: ClinicDetails, start: Date): boolean {
  return slotsOn(clinic, londonDate(start)).some((slot) => isEqual(slot, start));
}

function bookingWindow(now: Date): { soonest: Date; lastDay: CalendarDate } {
  return {
    soonest: addHours(now, HOURS_OF_NOTICE),
    lastDay: plusDays(londonDate(now), DAYS_AHEAD),
  };
}

/** Soonest first, and worked out only as far as the caller reads. */
export function* slotsOnOffer(
  clinic: ClinicDetails,
  now: Date,
  from: CalendarDate = londonDate(now),
): Generator<Date> {
  const { soonest, lastDay } = bookingWindow(now);
  for (let day = londonDate(soonest); day <= lastDay; day = plusDays(day, 1)) {
    if (day >= from) yield* slotsOn(clinic, day).filter((slot) => slot >= soonest);
  }
}

export function isOnOffer(clinic: ClinicDetails, start: Date, now: Date): boolean {
  const { soonest, lastDay } = bookingWindow(now);
  return start >= soonest && londonDate(start) <= lastDay && hasSlot(clinic, start);
}
