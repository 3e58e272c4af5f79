import type { Instant } from '@rowan/core/calendar';
import { addMinutes, clamp, subMinutes } from 'date-fns';
import { invalidField } from '../http/api-error';

/** Other people's clocks drift, and a time picker drops the seconds. */
const LEEWAY_MINUTES = 5;

export interface Earliest {
  at: Date;
  /** Completes "That time is before…". */
  event: string;
}

export const whenOrdered = (kit: { orderedAt: Date }): Earliest => ({
  at: kit.orderedAt,
  event: 'the kit was ordered',
});

/** The time that a caller gave for a step, provided that it could be true. */
export function checkedTime(field: string, given: Instant, earliest: Earliest, now: Date): Date {
  const time = new Date(given);
  if (time > addMinutes(now, LEEWAY_MINUTES)) {
    throw invalidField(field, 'That time is in the future.');
  }
  if (time < subMinutes(earliest.at, LEEWAY_MINUTES)) {
    throw invalidField(field, `That time is before ${earliest.event}.`);
  }
  return clamp(time, { start: earliest.at, end: now });
}
