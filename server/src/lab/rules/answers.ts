import { isDeepStrictEqual } from 'node:util';
import type { Instant } from '@rowan/core/calendar';
import type { Outcome } from '@rowan/core/lab/intake';
import type { Standing } from './standing';

/** What one message says of one marker. */
export interface Claim {
  outcome: Outcome;
  standing: Standing;
  labId: string;
  messageId: string | null;
  reportStatus: string | null;
  issuedAt: Instant | null;
  receivedAt: Instant;
}

/** The claim that stands for a marker, and the outcomes that it took the place of. */
export interface Answer extends Claim {
  replaced: Outcome[];
}

/** By marker code. */
export type Answers = Partial<Record<string, Answer>>;

type Ruling = 'replaces' | 'is_stale' | 'unmarked_change' | 'other_lab';

function wasIssuedBefore(one: Claim, other: Claim): boolean {
  return one.issuedAt !== null && other.issuedAt !== null && one.issuedAt < other.issuedAt;
}

/** By the lab's times or, failing those, by arrival: a held message may be run days after it came. */
function cameFirst(claim: Claim, answer: Answer): boolean {
  if (wasIssuedBefore(answer, claim)) return false;
  return wasIssuedBefore(claim, answer) || claim.receivedAt < answer.receivedAt;
}

/** A FHIR report keeps its ID from one version to the next. */
function isNewVersion(claim: Claim, answer: Answer): boolean {
  const isRestated = claim.reportStatus !== answer.reportStatus || wasIssuedBefore(answer, claim);
  return claim.messageId !== answer.messageId || isRestated;
}

function wasReplaced(claim: Claim, answer: Answer): boolean {
  return answer.replaced.some((outcome) => isDeepStrictEqual(outcome, claim.outcome));
}

function isDeliberate({ standing }: Claim): boolean {
  return standing === 'corrected' || standing === 'withdrawn';
}

/** JSON with no status, where a new message ID is the only mark of a correction. */
function isPlain({ standing, reportStatus }: Claim): boolean {
  return standing === 'latest' && reportStatus === null;
}

/** Labs stamp a correction with its original's time, so time only orders two changes. */
function ruleOnCorrection(claim: Claim, answer: Answer): Ruling {
  const mayBeChange =
    isDeliberate(answer) || answer.standing === 'latest' || answer.replaced.length > 0;
  if (mayBeChange && cameFirst(claim, answer)) return 'is_stale';
  const isSameMoment = claim.issuedAt !== null && claim.issuedAt === answer.issuedAt;
  return isSameMoment && wasReplaced(claim, answer) ? 'unmarked_change' : 'replaces';
}

/** For a claim that differs from the standing answer. */
function ruleOn(claim: Claim, answer: Answer): Ruling {
  const hasValue = 'value' in answer.outcome;
  if (claim.labId !== answer.labId && hasValue) return 'other_lab';
  if (isDeliberate(claim)) return ruleOnCorrection(claim, answer);
  const mayGoBack = hasValue && isPlain(claim) && isPlain(answer);
  if (wasReplaced(claim, answer) && !mayGoBack) {
    return claim.standing === 'latest' ? 'unmarked_change' : 'is_stale';
  }

  // A correction can overtake the message that it corrects.
  const wasOvertaken = isDeliberate(answer) && answer.replaced.length === 0;
  if (wasOvertaken && !wasIssuedBefore(answer, claim)) return 'is_stale';
  if (cameFirst(claim, answer)) return claim.standing === 'early' ? 'is_stale' : 'unmarked_change';
  if (!hasValue || answer.standing === 'early') return 'replaces';

  const namesFault = 'rejectReason' in claim.outcome && claim.outcome.rejectReason !== 'unsuitable';
  return (namesFault || claim.standing === 'latest') && isNewVersion(claim, answer)
    ? 'replaces'
    : 'unmarked_change';
}

/** The answer that stands after a claim, or why the claim must be held. */
export function settle(claim: Claim, answer?: Answer): Answer | 'unmarked_change' | 'other_lab' {
  if (!answer) return { ...claim, replaced: [] };
  if (isDeepStrictEqual(claim.outcome, answer.outcome)) {
    const isFirmer =
      answer.standing === 'early' || (isDeliberate(claim) && !cameFirst(claim, answer));
    return isFirmer ? { ...answer, ...claim } : answer;
  }
  const ruling = ruleOn(claim, answer);
  if (ruling === 'replaces') return { ...claim, replaced: [...answer.replaced, answer.outcome] };
  if (ruling !== 'is_stale') return ruling;
  return wasReplaced(claim, answer)
    ? answer
    : { ...answer, replaced: [...answer.replaced, claim.outcome] };
}
