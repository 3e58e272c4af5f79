import { NO_ANSWERS } from '@rowan/core/kits/answers';
import type { AdviceItem, Insight, ProposedAction, Referral } from '@rowan/core/results/guidance';
import type { MarkerResult } from '@rowan/core/results/marker-result';
import { cite } from '../sources';
import { PREGNANCY_CAUTION, proposeAction } from './actions';
import { blockedBy } from './blocks';
import {
  gatherFacts,
  type AdviceInput,
  type EarlierTest,
  type Facts,
  type HealthProfile,
} from './facts';
import { findingsFor, type Finding } from './findings';
import { insightsFor } from './insights';
import { RULES_VERSION } from './rulebook';
import { wordingOf } from './time-frames';
import { fillIn } from './wording';

export interface Guidance {
  referral: Referral;
  /** Most urgent first. */
  advice: AdviceItem[];
  insights: Insight[];
  /** What the rules propose, less what the blocks remove. */
  actions: ProposedAction[];
  /** Every action that is unsafe for this person. Plans and content picks obey it too. */
  blockedActions: string[];
  /** The line that a weight, alcohol or supplement action must carry for this person. */
  actionCaution: string | null;
  rulesVersion: string;
}

function toAdviceItem(
  { id, rule, results }: Finding,
  facts: Facts,
  referral: Referral,
): AdviceItem {
  const [subject, ...others] = results;
  return {
    id,
    markerCode: subject && others.length === 0 ? subject.markerCode : null,
    text: fillIn(wordingOf(rule, referral), facts, results),
    ...cite(rule.source),
  };
}

/** All that the rules say about one test. Run it again once a GP has decided any open flag. */
export function advise(input: AdviceInput): Guidance {
  const facts = gatherFacts(input);
  const findings = findingsFor(facts);
  const referral = findings[0]?.rule.gp ?? 'none';
  const pooled = new Set(findings.flatMap(({ rule }) => rule.actions ?? []));
  const blockedActions = blockedBy(facts);
  const actionCaution = PREGNANCY_CAUTION.when.holds(facts) ? PREGNANCY_CAUTION.text : null;
  return {
    referral,
    advice: findings.map((finding) => toAdviceItem(finding, facts, referral)),
    // An everyday explanation beside an urgent value could talk someone out of getting help.
    insights: referral === 'same_day' ? [] : insightsFor(facts),
    actions: [...pooled]
      .filter((code) => !blockedActions.includes(code))
      .map((code) => proposeAction(code, actionCaution)),
    blockedActions,
    actionCaution,
    rulesVersion: RULES_VERSION,
  };
}

/**
 * The blocks for the profile as it is today. With no results, they include the actions that need
 * one, such as iron; so to recheck a released result against a newer profile, pass its markers.
 */
export function blockedActionsForProfile(
  profile: HealthProfile,
  now: Date,
  results: readonly MarkerResult[] = [],
  earlier: readonly EarlierTest[] = [],
): string[] {
  return blockedBy(gatherFacts({ results, earlier, profile, answers: NO_ANSWERS, sampledAt: now }));
}
