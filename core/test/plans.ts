import type { Plan, PlanAction } from '../src/plans/plan';

/** Days of January 2027, in which the 4th, 11th and 18th are Mondays. */
export const january = (day: number) => `2027-01-${String(day).padStart(2, '0')}`;

function action(cadence: PlanAction['cadence'], days: number[]): PlanAction {
  return {
    id: cadence,
    planId: 'plan',
    code: 'walk',
    text: 'A sample action',
    caution: null,
    cadence,
    completions: days.map(january),
  };
}

export const daily = (...days: number[]) => action('daily', days);
export const weekly = (...days: number[]) => action('weekly', days);

/** Active since Monday 4 January. */
export function planOf(actions: PlanAction[], changes: Partial<Plan> = {}): Plan {
  return {
    id: 'plan',
    userId: 'customer',
    goal: 'energy',
    sourceResultSetId: 'source',
    status: 'active',
    isHeld: false,
    startedAt: january(4),
    endedAt: null,
    periods: [{ from: january(4), to: null }],
    actions,
    removedActions: [],
    reminderTime: null,
    ...changes,
  };
}
