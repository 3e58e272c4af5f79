import { getMarker } from '@rowan/core/markers/catalogue';
import { changeBetween } from '@rowan/core/markers/change';
import type { DraftMarkerResult } from '@rowan/core/results/marker-result';
import { anyResult } from '../conditions';
import { isFlagged, type EarlierResult, type Facts } from '../facts';
import type { Rule } from '../rule';

function historyOf({ markerCode }: DraftMarkerResult, { history }: Facts): EarlierResult[] {
  return history.filter((earlier) => earlier.markerCode === markerCode);
}

/** The side that a result has really moved towards since the last one, if it has. */
function headingOf(result: DraftMarkerResult, facts: Facts): 'low' | 'high' | null {
  const [previous] = historyOf(result, facts);
  const change = previous && changeBetween(previous, result, facts.sex);
  if (!change || change.kind === 'within_variation') return null;
  return change.kind === 'real_rise' ? 'high' : 'low';
}

function hasMovedAway(result: DraftMarkerResult, facts: Facts): boolean {
  return headingOf(result, facts) === result.flag;
}

function hasMovedBack(result: DraftMarkerResult, facts: Facts): boolean {
  const [previous] = historyOf(result, facts);
  const heading = headingOf(result, facts);
  if (!previous || !isFlagged(previous) || heading === null) return false;
  return heading !== previous.flag && heading !== result.flag;
}

/** Reads back through the whole unbroken run, so that monthly tests add up to a retest interval. */
function isStuck(result: DraftMarkerResult, facts: Facts): boolean {
  const { minRetestDays } = getMarker(result.markerCode);
  if (!isFlagged(result) || minRetestDays === null || headingOf(result, facts)) return false;
  const decider = historyOf(result, facts).find(
    ({ flag, daysAgo }) => flag !== result.flag || daysAgo >= minRetestDays,
  );
  return decider?.flag === result.flag;
}

const movedAway = anyResult('is low after a real fall, or high after a real rise', hasMovedAway);
const movedBack = anyResult(
  'was low or high and has made a real move towards its range, without passing through it',
  hasMovedBack,
);
const stillOutOfRange = anyResult(
  'has stayed low, or stayed high, for its retest interval, with no real change since last time',
  isStuck,
);

export const HISTORY_RULES: Rule[] = [
  {
    id: 'R67',
    when: movedAway,
    about: movedAway,
    says: 'Since your last test, {markers} moved in the wrong direction by more than normal variation.',
    gp: 'routine',
    source: 'NHS-BLOOD-TESTS',
    status: 'unchecked product choice',
  },
  {
    id: 'R68',
    when: stillOutOfRange,
    about: stillOutOfRange,
    says: 'Repeat testing still shows {markers} out of range, so a one-off reading is less likely.',
    gp: 'routine',
    source: 'NHS-BLOOD-TESTS',
    status: 'unchecked product choice',
  },
  {
    id: 'R69',
    when: movedBack,
    about: movedBack,
    says: 'Since your last test, {markers} moved in the right direction by more than normal variation.',
    gp: 'none',
    source: 'NHS-BLOOD-TESTS',
    status: 'unchecked product choice',
  },
];
