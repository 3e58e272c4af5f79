import { londonDate } from '@rowan/core/calendar';
import { isCalculated } from '@rowan/core/markers/catalogue';
import { formatValue } from '@rowan/core/markers/format';
import { ageOn } from '@rowan/core/profile/age';
import type { DraftMarkerResult, RejectReason } from '@rowan/core/results/marker-result';
import type { FlagDecisions } from '@rowan/core/reviews/decisions';
import { withFlags } from '@rowan/core/reviews/open-flags';
import { hashOf } from '../access/tokens';
import { advise, type Guidance } from '../clinical/advice/advise';
import { type AdviceInput, gatherFacts } from '../clinical/advice/facts';
import { findingsFor } from '../clinical/advice/findings';
import { buildKitResults, type Measurement } from '../clinical/kit-results';
import { blocking } from './report';
import type { Call } from './reviews.tables';

/** What would be released if the GP changed nothing. */
export interface Proposal {
  markers: DraftMarkerResult[];
  guidance: Guidance;
  sameDay: DraftMarkerResult[];
}

function toMeasurement(result: DraftMarkerResult): Measurement {
  const { markerCode, value, comparator, rejectReason } = result;
  return value === null
    ? { markerCode, rejectReason: rejectReason as RejectReason }
    : { markerCode, value, comparator };
}

/** Ranges and calculated markers follow the profile and answers, which may be newer than the lab's. */
function judgeAfresh({ results, profile, answers, sampledAt }: AdviceInput): DraftMarkerResult[] {
  return buildKitResults({
    markerCodes: results.map(({ markerCode }) => markerCode),
    measurements: results.filter(({ markerCode }) => !isCalculated(markerCode)).map(toMeasurement),
    sex: profile.sexAtBirth,
    age: ageOn(profile.dob, londonDate(sampledAt)),
    answers,
  });
}

export function propose(
  evidence: AdviceInput & { removedActions?: string[] },
  flags: FlagDecisions = {},
): Proposal {
  const markers = judgeAfresh(evidence);
  const decided = { ...evidence, results: withFlags(markers, flags) };
  const sameDay = findingsFor(gatherFacts(decided))
    .filter(({ rule }) => rule.gp === 'same_day')
    .flatMap(({ results }) => results);
  return { markers, guidance: blocking(advise(decided), evidence.removedActions ?? []), sameDay };
}

export function digestOf({ markers, guidance }: Proposal): string {
  return hashOf(JSON.stringify([markers, guidance])).toString('base64');
}

export function sameDayValues({ sameDay }: Proposal): string[] {
  return sameDay.map((result) => `${result.markerCode} ${formatValue(result)}`);
}

/** Whether there is a same-day value that no GP has yet spoken to the customer about. */
export function needsContact(proposal: Proposal, calls: Call[]): boolean {
  const discussed = calls.flatMap(({ reached, about }) => (reached ? about : []));
  return sameDayValues(proposal).some((value) => !discussed.includes(value));
}
