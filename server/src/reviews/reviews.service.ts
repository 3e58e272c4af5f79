import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { ClaimInput, ContactInput } from '@rowan/core/reviews/decisions';
import type { Review } from '@rowan/core/reviews/review';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../access/allow';
import { AuditService } from '../audit/audit.service';
import { urgencyOf } from '../clinical/advice/time-frames';
import { Database, onlyRow } from '../database/database';
import { Vault } from '../encryption/vault';
import { conflict } from '../http/api-error';
import { NotificationsService } from '../notifications/notifications.service';
import { Clock } from '../platform/clock';
import { type CaseFile, CaseFilesService } from './case-files.service';
import { checkClaim, isClaimLive } from './claims';
import { MISSED_CALL } from './messages';
import { digestOf, propose, sameDayValues } from './proposal';
import { toReview } from './review-view';
import { reviewContacts, reviews } from './reviews.tables';

/** True when the profile, the answers, an earlier result or the rules have altered the proposal. */
function hasChangedSinceShown({ shown, evidence }: CaseFile): boolean {
  return shown !== null && shown.digest !== digestOf(propose(evidence, shown.flags));
}

@Injectable()
export class ReviewsService {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly clock: Clock,
    private readonly files: CaseFilesService,
    private readonly audit: AuditService,
    private readonly notifications: NotificationsService,
  ) {}

  /** The only way to read a draft. Claiming again renews the claim. */
  claim(gp: Caller, resultSetId: string, { flags }: ClaimInput): Promise<Review> {
    return this.db.transaction(async (tx) => {
      const file = await this.files.open(tx, resultSetId);
      const now = this.clock.now();
      if (file.review.claimedBy !== gp.id && isClaimLive(file.review, now)) {
        throw conflict('claimed', 'Another GP is reviewing this result.');
      }

      const proposal = propose(file.evidence, flags);
      const shown = {
        flags,
        digest: digestOf(proposal),
        lab: file.lab,
        sameDayValues: sameDayValues(proposal),
      };
      const review = await tx
        .update(reviews)
        .set({
          revision: file.review.revision + (hasChangedSinceShown(file) ? 1 : 0),
          urgency: urgencyOf(proposal.guidance.referral),
          claimedBy: gp.id,
          claimedAt: now,
          sealedShown: this.vault.seal(reviews.sealedShown, resultSetId, shown),
        })
        .where(eq(reviews.resultSetId, resultSetId))
        .returning()
        .then(onlyRow);
      await this.audit.record(tx, gp, 'result_viewed', { userId: review.userId });
      return toReview({ ...file, review }, proposal, now);
    });
  }

  async handBack(gp: Caller, resultSetId: string): Promise<void> {
    await this.db
      .update(reviews)
      .set({ claimedBy: null, claimedAt: null })
      .where(and(eq(reviews.resultSetId, resultSetId), eq(reviews.claimedBy, gp.id)));
  }

  recordContact(gp: Caller, resultSetId: string, input: ContactInput): Promise<void> {
    return this.db.transaction(async (tx) => {
      const file = await this.files.open(tx, resultSetId);
      const shown = checkClaim(file, gp, input.revision);

      const id = randomUUID();
      const { userId } = file.kit;
      const call = { reached: input.reached, note: input.note, about: shown.sameDayValues };
      await tx.insert(reviewContacts).values({
        id,
        userId,
        resultSetId,
        staffId: gp.id,
        at: this.clock.now(),
        sealedCall: this.vault.seal(reviewContacts.sealedCall, id, call),
      });
      if (!input.reached) await this.notifications.notify(tx, userId, MISSED_CALL);
      await this.audit.record(tx, gp, 'contact_recorded', { userId });
    });
  }
}
