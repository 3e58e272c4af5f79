import { randomUUID } from 'node:crypto';
import type { CalendarDate } from '@rowan/core/calendar';
import type { NewPlan } from '@rowan/core/plans/inputs';
import type { Plan } from '@rowan/core/plans/plan';
import type { ProposedAction } from '@rowan/core/results/guidance';
import { type ApiError, conflict } from '../http/api-error';

export function started(
  userId: string,
  { goal, sourceResultSetId, reminderTime }: NewPlan,
  actions: ProposedAction[],
  today: CalendarDate,
): Plan {
  const planId = randomUUID();
  return {
    id: planId,
    userId,
    goal,
    sourceResultSetId,
    status: 'active',
    isHeld: false,
    startedAt: today,
    endedAt: null,
    periods: [{ from: today, to: null }],
    actions: actions.map((action) => ({ ...action, id: randomUUID(), planId, completions: [] })),
    removedActions: [],
    reminderTime,
  };
}

function checkNotEnded({ status }: Plan): void {
  if (status === 'ended') throw conflict('plan_ended', 'This plan has ended.');
}

export function doctorFirst(): ApiError {
  return conflict('doctor_first', 'One of your results needs a doctor, so plans are on hold.');
}

export function paused(plan: Plan, today: CalendarDate): Plan {
  checkNotEnded(plan);
  const periods = plan.periods.map(({ from, to }) => ({ from, to: to ?? today }));
  return { ...plan, status: 'paused', periods };
}

export function resumed(plan: Plan, today: CalendarDate): Plan {
  checkNotEnded(plan);
  if (plan.isHeld) throw doctorFirst();
  if (plan.status === 'active') return plan;
  // A pause that ends on the day it began leaves no gap.
  const from = plan.periods.find(({ to }) => to === today)?.from ?? today;
  const earlier = plan.periods.filter(({ to }) => to !== today);
  return { ...plan, status: 'active', periods: [...earlier, { from, to: null }] };
}

export function ended(plan: Plan, today: CalendarDate): Plan {
  if (plan.status === 'ended') return plan;
  return { ...paused(plan, today), status: 'ended', endedAt: today };
}

export function withReminder(plan: Plan, reminderTime: string | null): Plan {
  checkNotEnded(plan);
  return { ...plan, reminderTime };
}

/** A plan with nothing left in it ends. */
export function withoutActions(plan: Plan, codes: string[], today: CalendarDate): Plan {
  const actions = plan.actions.filter(({ code }) => !codes.includes(code));
  const removed = plan.actions
    .filter(({ code }) => codes.includes(code))
    .map((action) => ({ ...action, removedOn: today }));
  const rest = { ...plan, actions, removedActions: [...plan.removedActions, ...removed] };
  return actions.length > 0 ? rest : ended(rest, today);
}
