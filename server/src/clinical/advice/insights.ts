import { formatValueWithUnit } from '@rowan/core/markers/format';
import type { Insight } from '@rowan/core/results/guidance';
import type { DraftMarkerResult } from '@rowan/core/results/marker-result';
import { cite } from '../sources';
import { isFlagged, reportedOf, type Facts } from './facts';
import { HABIT_LINKS } from './habit-links';
import { fillIn, listOf, nameOf } from './wording';

const PLACES: Partial<Record<DraftMarkerResult['flag'], string>> = {
  low: ' (low)',
  normal: ' (in range)',
  high: ' (high)',
};

function quote(result: DraftMarkerResult): string {
  return `${nameOf(result)} at ${formatValueWithUnit(result)}${PLACES[result.flag] ?? ''}`;
}

/** Those that touch a low or high result come first. */
export function insightsFor(facts: Facts): Insight[] {
  return HABIT_LINKS.filter((link) => link.when.holds(facts))
    .map((link) => ({ link, results: reportedOf(facts, link.markers) }))
    .filter(({ results }) => results.length > 0)
    .sort(
      (one, other) => Number(other.results.some(isFlagged)) - Number(one.results.some(isFlagged)),
    )
    .map(({ link, results }) => ({
      id: link.id,
      title: link.title,
      text: `${fillIn(link.says, facts, results)} This test shows ${listOf(results.map(quote))}. ${link.outlook}`,
      markerCodes: results.map(({ markerCode }) => markerCode),
      ...cite(link.source),
    }));
}
