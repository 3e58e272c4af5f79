import { type CalendarDate, londonDate, plusDays } from '@rowan/core/calendar';
import type { Plan } from '@rowan/core/plans/plan';
import { adherence } from '@rowan/core/plans/progress';
import type { Span } from './spans';

/** The part of a plan that a graph covers. */
export interface PlanInSpan extends Pick<Plan, 'id' | 'goal'> {
  /** Both days are included. */
  periods: { from: CalendarDate; to: CalendarDate }[];
  percentDone: number;
}

/** Days from the last sample onwards are left out, as they have no bearing on it. */
export function plansInSpan(plans: Plan[], { first, last }: Span): PlanInSpan[] {
  const firstDay = londonDate(first.sampledAt);
  const lastDay = plusDays(londonDate(last.sampledAt), -1);

  return plans.flatMap((plan) => {
    const periods = plan.periods
      .map(({ from, to }) => ({
        from: from > firstDay ? from : firstDay,
        to: to && to < lastDay ? to : lastDay,
      }))
      .filter(({ from, to }) => from <= to);
    if (periods.length === 0) return [];
    const percentDone = adherence(plan, firstDay, lastDay).percent;
    return { id: plan.id, goal: plan.goal, periods, percentDone };
  });
}
