import { hoursBetween } from '@rowan/core/calendar';
import { REFERRALS } from '@rowan/core/results/guidance';
import type { DraftMarkerResult } from '@rowan/core/results/marker-result';
import {
  type QueuedReview,
  RESULTS_TARGET_HOURS,
  type Review,
  type ReviewedMarker,
} from '@rowan/core/reviews/review';
import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { gatherFacts } from '../clinical/advice/facts';
import type { CaseFile } from './case-files.service';
import { needsContact, type Proposal } from './proposal';
import { isSameReading } from './report';
import type { ReviewRow } from './reviews.tables';

const EARLIER_VALUES_SHOWN = 3;

export function toSummary(
  review: ReviewRow,
  set: Pick<CaseFile['set'], 'kitId' | 'releasedAt'>,
  now: Date,
): Omit<QueuedReview, 'claim'> {
  const waitingSince = review.waitingSince ?? now;
  return {
    resultSetId: review.resultSetId,
    kitId: set.kitId,
    urgency: REFERRALS[review.urgency ?? 0] ?? 'none',
    waitingSince: waitingSince.toISOString(),
    minutesLeft: differenceInMinutes(addHours(waitingSince, RESULTS_TARGET_HOURS), now),
    isCorrection: set.releasedAt !== null,
  };
}

function toReviewedMarker(
  marker: DraftMarkerResult,
  { released, superseded, evidence }: CaseFile,
  { sameDay }: Proposal,
): ReviewedMarker {
  const isThisMarker = ({ markerCode }: DraftMarkerResult): boolean =>
    markerCode === marker.markerCode;
  const before = (released?.markers ?? superseded).find(isThisMarker);
  const earlier = evidence.earlier.flatMap(({ sampledAt, markers }) =>
    markers
      .filter((result) => isThisMarker(result) && result.value !== null)
      .map((result) => ({ ...result, sampledAt: new Date(sampledAt).toISOString() })),
  );
  return {
    ...marker,
    isSameDay: sameDay.some(isThisMarker),
    replaces: before && !isSameReading(before, marker) ? before : null,
    earlier: earlier.slice(0, EARLIER_VALUES_SHOWN),
  };
}

function toSample({ kit: { collection, collectedAt }, set }: CaseFile): Review['sample'] {
  return {
    collection,
    collectedAt: collectedAt && collectedAt.toISOString(),
    receivedAt: set.receivedAt.toISOString(),
    ageHours: collectedAt && Math.max(0, Math.round(hoursBetween(collectedAt, set.receivedAt))),
  };
}

export function toReview(file: CaseFile, proposal: Proposal, now: Date): Review {
  const { evidence, calls } = file;
  const { age, bmi } = gatherFacts(evidence);
  const { advice, insights, actions } = proposal.guidance;
  return {
    ...toSummary(file.review, file.set, now),
    revision: file.review.revision,
    customer: { ...evidence.profile, age, bmi },
    answers: evidence.answers,
    sample: toSample(file),
    lab: file.lab,
    markers: proposal.markers.map((marker) => toReviewedMarker(marker, file, proposal)),
    advice,
    insights,
    actions,
    contacts: calls.map(({ at, gpName, reached, note }) => ({ at, gpName, reached, note })),
    needsContact: needsContact(proposal, calls),
    releasedComment: file.released?.gpComment ?? null,
  };
}
