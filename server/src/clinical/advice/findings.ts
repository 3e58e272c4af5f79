import type { DraftMarkerResult } from '@rowan/core/results/marker-result';
import { escalationOf } from '../escalation';
import { isFlagged, reportedOf, type Facts } from './facts';
import type { Rule } from './rule';
import { RULES } from './rulebook';
import { THRESHOLD_RULES } from './rules/thresholds';
import { urgencyOf } from './time-frames';

/** A rule that fired, and the results that it speaks of. */
export interface Finding {
  id: string;
  rule: Rule;
  results: DraftMarkerResult[];
}

/** Of a fixed list of markers, advice is pinned to the one that most needs attention. */
function subjectsOf({ about = [] }: Rule, facts: Facts): DraftMarkerResult[] {
  if (!Array.isArray(about)) return about.find(facts);
  const concern = (result: DraftMarkerResult): number =>
    urgencyOf(escalationOf(result, facts.sex)) + Number(isFlagged(result));
  return reportedOf(facts, about)
    .sort((one, other) => concern(other) - concern(one))
    .slice(0, 1);
}

/** A value past a threshold gets its own item, unless advice that is as urgent already names it. */
function thresholdFindings(facts: Facts, found: Finding[]): Finding[] {
  return THRESHOLD_RULES.flatMap((rule) => {
    const covered = found
      .filter((finding) => urgencyOf(finding.rule.gp) >= urgencyOf(rule.gp))
      .flatMap(({ results }) => results);
    return subjectsOf(rule, facts)
      .filter((result) => !covered.includes(result))
      .map((result) => ({ id: `${rule.id}-${result.markerCode}`, rule, results: [result] }));
  });
}

/** An everyday remark about a same-day value could talk someone out of getting help. */
function playsDownUrgency({ rule, results }: Finding, facts: Facts): boolean {
  const isEveryday = rule.gp === 'none' && !rule.warning;
  return isEveryday && results.some((result) => escalationOf(result, facts.sex) === 'same_day');
}

/** Most urgent first. */
export function findingsFor(facts: Facts): Finding[] {
  const fired = RULES.filter((rule) => rule.when.holds(facts));
  const found = fired
    .map((rule) => ({ id: rule.id, rule, results: subjectsOf(rule, facts) }))
    .filter((finding) => !playsDownUrgency(finding, facts));
  return [...found, ...thresholdFindings(facts, found)].sort(
    (one, other) => urgencyOf(other.rule.gp) - urgencyOf(one.rule.gp),
  );
}
