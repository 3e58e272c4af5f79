import { type CalendarDate, daysBetween } from '@rowan/core/calendar';
import type { Plan, RemovedAction } from '@rowan/core/plans/plan';

const NEWS_FOR_DAYS = 14;

export function recentlyRemoved(plan: Plan | undefined, today: CalendarDate): RemovedAction[] {
  const removed = plan?.removedActions ?? [];
  return removed.filter(({ removedOn }) => daysBetween(removedOn, today) < NEWS_FOR_DAYS);
}
