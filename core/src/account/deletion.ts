import { addHours } from 'date-fns/addHours';

export const PURGE_AFTER_DAYS = 28;
export const PURGE_AFTER_HOURS = PURGE_AFTER_DAYS * 24;

export function purgeDueAt(requestedAt: Date): Date {
  return addHours(requestedAt, PURGE_AFTER_HOURS);
}
