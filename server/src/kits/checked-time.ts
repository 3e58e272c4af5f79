import type { Instant } from '@rowan/core/calendar';
import { type Earliest, timeFault } from '@rowan/core/kits/step-time';
import { clamp } from 'date-fns/clamp';
import { invalidField } from '../http/api-error';

/** The time that a caller gave for a step, provided that it could be true. */
export function checkedTime(field: string, given: Instant, earliest: Earliest, now: Date): Date {
  const time = new Date(given);
  const fault = timeFault(time, earliest, now);
  if (fault) throw invalidField(field, fault);
  return clamp(time, { start: earliest.at, end: now });
}
