import {
  type CalendarDate,
  type Instant,
  londonDate,
  londonTime,
  plusDays,
} from '@rowan/core/calendar';

/** Takes slots in order. It asks the time zone once a day, as a month of slots would stall a phone. */
export function slotsByDay(slots: Instant[]): Map<CalendarDate, Instant[]> {
  const days = new Map<CalendarDate, Instant[]>();
  let rest = slots;
  while (rest[0]) {
    const day = londonDate(rest[0]);
    const midnight = londonTime(plusDays(day, 1), 0).toISOString();
    const ofDay = rest.filter((slot) => slot < midnight);
    days.set(day, ofDay);
    rest = rest.slice(ofDay.length);
  }
  return days;
}
