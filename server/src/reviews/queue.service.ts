import { Injectable } from '@nestjs/common';
import { ALERT_AFTER_HOURS, QUEUE_ROWS_SHOWN, type QueuedReview } from '@rowan/core/reviews/review';
import { subHours } from 'date-fns/subHours';
import { and, desc, eq, inArray, isNotNull, isNull, lte } from 'drizzle-orm';
import type { Caller } from '../access/allow';
import { Database, type Transaction } from '../database/database';
import { Jobs } from '../jobs/jobs';
import { KitsService } from '../kits/kits.service';
import { StaffAlertsService } from '../notifications/staff-alerts.service';
import { Clock } from '../platform/clock';
import { ProfileService } from '../profile/profile.service';
import { resultSets } from '../results/results.tables';
import { staff } from '../staff/staff.tables';
import { isClaimLive } from './claims';
import { toSummary } from './review-view';
import { reviews } from './reviews.tables';
import { RevisionsService } from './revisions.service';

@Injectable()
export class QueueService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly alerts: StaffAlertsService,
    jobs: Jobs,
    kits: KitsService,
    profiles: ProfileService,
    revisions: RevisionsService,
  ) {
    jobs.everyMinute('alert_late_reviews', () => db.transaction((tx) => this.alertLate(tx)));

    // A job, because a profile's save locks the customer's plans, and a release locks the kit first.
    const reassess = jobs.define('reassess_reviews', (userId) =>
      db.transaction(async (tx) => {
        for (const { kitId } of await this.waitingKits(tx, userId)) {
          await revisions.reassess(tx, await kits.lock(tx, kitId));
        }
      }),
    );
    profiles.onSave((tx, userId) => reassess.add(tx, [userId]));
  }

  /** The most urgent first, then those with least time left. */
  async list(gp: Caller): Promise<QueuedReview[]> {
    const now = this.clock.now();
    const rows = await this.db
      .select({
        review: reviews,
        set: { kitId: resultSets.kitId, releasedAt: resultSets.releasedAt },
        gpName: staff.name,
      })
      .from(reviews)
      .innerJoin(resultSets, eq(resultSets.id, reviews.resultSetId))
      .leftJoin(staff, eq(staff.id, reviews.claimedBy))
      .where(isNotNull(reviews.waitingSince))
      .orderBy(desc(reviews.urgency), reviews.waitingSince)
      .limit(QUEUE_ROWS_SHOWN);
    return rows.map(({ review, set, gpName }) => ({
      ...toSummary(review, set, now),
      claim: gpName
        ? { gpName, isMine: review.claimedBy === gp.id, isStale: !isClaimLive(review, now) }
        : null,
    }));
  }

  private waitingKits(tx: Transaction, userId: string): Promise<{ kitId: string }[]> {
    return tx
      .select({ kitId: resultSets.kitId })
      .from(reviews)
      .innerJoin(resultSets, eq(resultSets.id, reviews.resultSetId))
      .where(and(eq(reviews.userId, userId), isNotNull(reviews.waitingSince)))
      .orderBy(resultSets.kitId);
  }

  private async alertLate(tx: Transaction): Promise<void> {
    const now = this.clock.now();
    const late = tx
      .select({ id: reviews.resultSetId })
      .from(reviews)
      .where(
        and(
          lte(reviews.waitingSince, subHours(now, ALERT_AFTER_HOURS)),
          isNull(reviews.lateAlertAt),
        ),
      )
      .for('update', { skipLocked: true });
    const { rowCount } = await tx
      .update(reviews)
      .set({ lateAlertAt: now })
      .where(inArray(reviews.resultSetId, late));
    if (!rowCount) return;

    const howMany = rowCount === 1 ? 'A result has' : `${rowCount} results have`;
    const alert = {
      subject: `${howMany} waited ${ALERT_AFTER_HOURS} hours`,
      text: `${howMany} waited ${ALERT_AFTER_HOURS} hours or more without a GP's release. Please clear the review queue.`,
    };
    await this.alerts.alert(tx, 'gp', alert);
    await this.alerts.alert(tx, 'operations', alert);
  }
}
