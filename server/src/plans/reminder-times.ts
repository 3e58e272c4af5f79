import { type CalendarDate, londonDate, londonTime, plusDays } from '@rowan/core/calendar';
import type { Plan } from '@rowan/core/plans/plan';

function reminderOn(day: CalendarDate, { status, reminderTime }: Plan): Date | null {
  if (status !== 'active' || !reminderTime) return null;
  const [hour, minute] = reminderTime.split(':');
  return londonTime(day, Number(hour), Number(minute));
}

export function isPastReminderTime(plan: Plan, now: Date): boolean {
  const todays = reminderOn(londonDate(now), plan);
  return todays !== null && todays <= now;
}

export function nextReminder(plan: Plan, now: Date): Date | null {
  return reminderOn(plusDays(londonDate(now), isPastReminderTime(plan, now) ? 1 : 0), plan);
}
