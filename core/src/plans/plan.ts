import type { CalendarDate } from '../calendar';
import type { Goal } from '../profile/goals';
import type { ProposedAction } from '../results/guidance';

export type PlanStatus = 'active' | 'paused' | 'ended';

/** London days, both included. `to` is null while the period runs. */
export interface ActivePeriod {
  from: CalendarDate;
  to: CalendarDate | null;
}

export interface PlanAction extends ProposedAction {
  id: string;
  planId: string;
  /** Oldest first: at most one a day or, for a weekly action, one a week. */
  completions: CalendarDate[];
}

/** An action that later results or a changed profile ruled out. */
export interface RemovedAction extends PlanAction {
  removedOn: CalendarDate;
}

export interface Plan {
  id: string;
  userId: string;
  goal: Goal;
  sourceResultSetId: string;
  status: PlanStatus;
  /** A same-day result keeps the plan paused. */
  isHeld: boolean;
  startedAt: CalendarDate;
  endedAt: CalendarDate | null;
  /** Oldest first. */
  periods: ActivePeriod[];
  actions: PlanAction[];
  removedActions: RemovedAction[];
  /** On a London clock, as `18:30`. Null for no reminder. */
  reminderTime: string | null;
}

export interface PlanWithProgress extends Plan {
  /** This week's, in per cent, at the time of asking. The phone works out its own. */
  progress: number;
}

export interface PlanOption {
  goal: Goal;
  /** Why this goal is suggested, or `null` if it is merely available. */
  reason: string | null;
  actions: ProposedAction[];
}

/** A customer has at most one plan that has not ended. */
export function currentPlan(plans: Plan[]): Plan | undefined {
  return plans.find(({ status }) => status !== 'ended');
}

export function everyActionOf(plan: Plan): (PlanAction | RemovedAction)[] {
  return [...plan.actions, ...plan.removedActions];
}
