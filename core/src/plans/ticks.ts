import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { type CalendarDate, plusDays, toCalendarDate } from '../calendar';
import type { Tick } from './inputs';
import type { Plan, PlanAction } from './plan';

export function mondayOf(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfISOWeek(parseISO(date)));
}

/** Monday to Sunday. */
export function weekOf(date: CalendarDate): CalendarDate[] {
  const monday = mondayOf(date);
  return Array.from({ length: 7 }, (_, days) => plusDays(monday, days));
}

/** The days on which a tick is the same tick as one on `date`. */
function slotOf({ cadence }: PlanAction, date: CalendarDate): CalendarDate[] {
  return cadence === 'daily' ? [date] : weekOf(date);
}

/** On that day or, for a weekly action, in that day's week. */
export function isDone(action: PlanAction, date: CalendarDate): boolean {
  return slotOf(action, date).some((day) => action.completions.includes(day));
}

export function actionsLeft(plan: Plan, date: CalendarDate): PlanAction[] {
  return plan.actions.filter((action) => !isDone(action, date));
}

function completionsAfter(action: PlanAction, date: CalendarDate, done: boolean): CalendarDate[] {
  if (isDone(action, date) === done) return action.completions;
  if (done) return [...action.completions, date].sort();
  const slot = slotOf(action, date);
  return action.completions.filter((day) => !slot.includes(day));
}

/** Ticks an action or, when `done` is false, undoes it. Doing either again changes nothing. */
export function withTick(plan: Plan, { actionId, date }: Omit<Tick, 'id'>, done: boolean): Plan {
  const mark = <Action extends PlanAction>(action: Action): Action =>
    action.id === actionId
      ? { ...action, completions: completionsAfter(action, date, done) }
      : action;
  return {
    ...plan,
    actions: plan.actions.map(mark),
    removedActions: plan.removedActions.map(mark),
  };
}
