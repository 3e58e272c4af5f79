import { CLAIM_MINUTES } from '@rowan/core/reviews/review';
import { addMinutes } from 'date-fns/addMinutes';
import type { Caller } from '../access/allow';
import { type ApiError, conflict } from '../http/api-error';
import type { CaseFile } from './case-files.service';
import type { ReviewRow, Shown } from './reviews.tables';

export function isClaimLive({ claimedAt }: ReviewRow, now: Date): boolean {
  return claimedAt !== null && now < addMinutes(claimedAt, CLAIM_MINUTES);
}

export function reviewChanged(): ApiError {
  return conflict('review_changed', 'This result has changed since you opened it. Read it again.');
}

/** A GP acts only on a result that they hold, and only on the revision that they were shown. */
export function checkClaim({ review, shown }: CaseFile, gp: Caller, revision: number): Shown {
  if (review.claimedBy !== gp.id) {
    throw conflict('not_claimed', "You don't hold this result. Open it from the queue first.");
  }
  if (review.revision !== revision || !shown) throw reviewChanged();
  return shown;
}
