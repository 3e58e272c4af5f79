import { type CalendarDate, plusDays } from '../calendar';
import { everyActionOf, type Plan, type PlanAction } from './plan';
import { mondayOf, weekOf } from './ticks';

interface Progress {
  done: number;
  expected: number;
  /** A whole number, and 0 when nothing was expected. */
  percent: number;
}

/** For each tick that these days call for, whether it was made. */
function ticksDue({ cadence, completions }: PlanAction, days: CalendarDate[]): boolean[] {
  const slotsOf = (dates: CalendarDate[]): Set<CalendarDate> =>
    new Set(cadence === 'daily' ? dates : dates.map(mondayOf));
  const done = slotsOf(completions);
  return [...slotsOf(days)].map((slot) => done.has(slot));
}

function progressOf(ticks: boolean[]): Progress {
  const done = ticks.filter(Boolean).length;
  const expected = ticks.length;
  return { done, expected, percent: expected > 0 ? Math.round((100 * done) / expected) : 0 };
}

/** Out of seven ticks for each daily action and one for each weekly, whenever the plan began. */
export function weekProgress(plan: Plan, today: CalendarDate): Progress {
  const week = weekOf(today);
  return progressOf(plan.actions.flatMap((action) => ticksDue(action, week)));
}

/** Of the daily actions alone. */
export function dayProgress(plan: Plan, day: CalendarDate): Progress {
  const daily = plan.actions.filter(({ cadence }) => cadence === 'daily');
  return progressOf(daily.flatMap((action) => ticksDue(action, [day])));
}

function activeDays({ periods }: Plan, first: CalendarDate, last: CalendarDate): CalendarDate[] {
  const days = [];
  for (const { from, to } of periods) {
    const end = to && to < last ? to : last;
    for (let day = from > first ? from : first; day <= end; day = plusDays(day, 1)) days.push(day);
  }
  return days;
}

/** How much was done on the days from `first` to `last`, both included, when the plan was active. */
export function adherence(plan: Plan, first: CalendarDate, last: CalendarDate): Progress {
  const days = activeDays(plan, first, last);
  return progressOf(
    everyActionOf(plan).flatMap((action) =>
      ticksDue(action, 'removedOn' in action ? days.filter((day) => day < action.removedOn) : days),
    ),
  );
}

/** Days in a row with at least one tick. Only a whole active day without one ends the run. */
export function streakOf(plan: Plan, today: CalendarDate): number {
  const ticked = new Set(everyActionOf(plan).flatMap(({ completions }) => completions));
  const wasActiveAll = (day: CalendarDate): boolean =>
    plan.periods.some(({ from, to }) => from < day && day < (to ?? today));

  let streak = 0;
  // West of London, a plan's first day can be the one before it started.
  const earliest = plusDays(plan.startedAt, -1);
  for (let day = today; day >= earliest; day = plusDays(day, -1)) {
    if (ticked.has(day)) streak += 1;
    else if (wasActiveAll(day)) break;
  }
  return streak;
}
