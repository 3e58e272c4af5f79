import { getMarker } from '@rowan/core/markers/catalogue';
import type { PlanOption } from '@rowan/core/plans/plan';
import { GOALS, type Goal } from '@rowan/core/profile/goals';
import type { ProposedAction } from '@rowan/core/results/guidance';
import type { MarkerResult } from '@rowan/core/results/marker-result';
import type { Report } from '@rowan/core/results/result-set';
import { proposeAction, type ActionCode } from './actions';
import type { Guidance } from './advise';
import { GOAL_PLANS } from './goal-table';
import { listOf, nameOf } from './wording';

/** What a release must keep so that plans can be made from it later. */
export type PlanBasis = Pick<Report, 'markers' | 'referral'> &
  Pick<Guidance, 'actions' | 'blockedActions' | 'actionCaution'>;

export const MOST_PLAN_ACTIONS = 6;

function proposedFor(goal: Goal, { actions }: PlanBasis): ProposedAction[] {
  const fitting = new Set<string>(GOAL_PLANS[goal].ifProposed);
  return actions.filter(({ code }) => fitting.has(code));
}

function actionsFor(goal: Goal, basis: PlanBasis): ProposedAction[] {
  const { essential = [], staples } = GOAL_PLANS[goal];
  const propose = (code: ActionCode): ProposedAction => proposeAction(code, basis.actionCaution);
  const proposed = proposedFor(goal, basis);
  // Nothing gains more than stopping smoking, so a long list must not push it out.
  const foremost = proposed.filter(({ code }) => code === 'stop_smoking');
  const candidates = [...essential.map(propose), ...foremost, ...proposed, ...staples.map(propose)];
  return [...new Map(candidates.map((action) => [action.code, action])).values()]
    .filter(({ code }) => !basis.blockedActions.includes(code))
    .slice(0, MOST_PLAN_ACTIONS);
}

function describeFlags(results: MarkerResult[]): string {
  const sentences = ['low', 'high'].flatMap((side) => {
    const names = results.filter(({ flag }) => flag === side).map(nameOf);
    return names.length > 0
      ? `Your ${listOf(names)} ${names.length > 1 ? 'were' : 'was'} ${side}.`
      : [];
  });
  return sentences.join(' ');
}

/** A result suggests a goal only if the rules have something safe to propose for it. */
function reasonFromResults(goal: Goal, basis: PlanBasis): string | null {
  const { suggestedBy } = GOAL_PLANS[goal];
  const results = basis.markers.filter(
    ({ markerCode, flag }) => suggestedBy[getMarker(markerCode).code] === flag,
  );
  return results.length > 0 && proposedFor(goal, basis).length > 0 ? describeFlags(results) : null;
}

function isOffered(goal: Goal, { blockedActions }: PlanBasis): boolean {
  return !GOAL_PLANS[goal].essential?.some((code) => blockedActions.includes(code));
}

/** The plans that a released result allows: goals it suggests, then the profile's, then the rest. */
export function planOptions(basis: PlanBasis, profileGoals: readonly Goal[]): PlanOption[] {
  if (basis.referral === 'same_day') return [];
  const suggested = GOALS.filter((goal) => reasonFromResults(goal, basis));
  return [...new Set([...suggested, ...profileGoals, ...GOALS])]
    .filter((goal) => isOffered(goal, basis))
    .map((goal) => ({
      goal,
      reason:
        reasonFromResults(goal, basis) ??
        (profileGoals.includes(goal) ? 'You chose this goal in your profile.' : null),
      actions: actionsFor(goal, basis),
    }));
}
