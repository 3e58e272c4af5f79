import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { DraftMarkerResult } from '@rowan/core/results/marker-result';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { urgencyOf } from '../clinical/advice/time-frames';
import { onlyRow, type Transaction } from '../database/database';
import { Vault } from '../encryption/vault';
import { KitsService } from '../kits/kits.service';
import type { KitRow } from '../kits/kits.tables';
import { NotificationsService } from '../notifications/notifications.service';
import { StaffAlertsService } from '../notifications/staff-alerts.service';
import { Clock } from '../platform/clock';
import { type ResultSetRow, resultSets } from '../results/results.tables';
import { CaseFilesService } from './case-files.service';
import { resultNews, SAME_DAY_ALERT } from './messages';
import { needsContact, propose } from './proposal';
import { isAllRejected, isSameReading, retestReport } from './report';
import { OUT_OF_QUEUE, resultRevisions, type ReviewRow, reviews } from './reviews.tables';

@Injectable()
export class RevisionsService {
  constructor(
    private readonly vault: Vault,
    private readonly clock: Clock,
    private readonly kits: KitsService,
    private readonly files: CaseFilesService,
    private readonly notifications: NotificationsService,
    private readonly alerts: StaffAlertsService,
  ) {}

  /** Takes the lab's whole answer for a locked kit. An answer that repeats the last does nothing. */
  async submit(tx: Transaction, kit: KitRow, markers: DraftMarkerResult[]): Promise<void> {
    const set = await this.resultSetOf(tx, kit);
    const [last = []] = await this.files.lastTwoAnswers(tx, set.id);
    if (markers.every((marker) => last.some((was) => isSameReading(was, marker)))) return;

    const review = await this.addRevision(tx, set, markers);
    // Values that a customer has read are withdrawn only by a GP.
    if (isAllRejected(markers) && !set.releasedAt) return this.askForRetest(tx, kit, set, markers);

    if (!set.releasedAt) await this.awaitGp(tx, kit, set);
    await this.joinQueue(tx, kit, set, review, markers);
  }

  /** Brings a released result back to the GPs, because the lab has said more about it. */
  async reopen(tx: Transaction, kit: KitRow): Promise<void> {
    if (await this.waitingReview(tx, kit)) return;
    const set = await this.resultSetOf(tx, kit);
    const [markers = []] = await this.files.lastTwoAnswers(tx, set.id);
    await this.joinQueue(tx, kit, set, await this.addRevision(tx, set, markers), markers);
  }

  /** A profile edit, or a collection that an offline phone reports late, can change the urgency. */
  async reassess(tx: Transaction, kit: KitRow): Promise<void> {
    if (kit.collectedAt) {
      await tx
        .update(resultSets)
        .set({ sampledAt: kit.collectedAt })
        .where(and(eq(resultSets.kitId, kit.id), isNull(resultSets.releasedAt)));
    }
    const waiting = await this.waitingReview(tx, kit);
    if (!waiting) return;

    const { set, review } = waiting;
    const [markers = []] = await this.files.lastTwoAnswers(tx, set.id);
    const { guidance } = propose(await this.files.evidenceFor(tx, kit, set, markers));
    if (urgencyOf(guidance.referral) !== review.urgency) {
      await this.joinQueue(tx, kit, set, review, markers);
    }
  }

  private async waitingReview(
    tx: Transaction,
    kit: KitRow,
  ): Promise<{ set: ResultSetRow; review: ReviewRow } | undefined> {
    const [waiting] = await tx
      .select({ set: resultSets, review: reviews })
      .from(resultSets)
      .innerJoin(reviews, eq(reviews.resultSetId, resultSets.id))
      .where(and(eq(resultSets.kitId, kit.id), isNotNull(reviews.waitingSince)));
    return waiting;
  }

  private async resultSetOf(tx: Transaction, kit: KitRow): Promise<ResultSetRow> {
    const [existing] = await tx.select().from(resultSets).where(eq(resultSets.kitId, kit.id));
    if (existing) return existing;

    const receivedAt = kit.receivedAt ?? this.clock.now();
    return tx
      .insert(resultSets)
      .values({
        id: randomUUID(),
        userId: kit.userId,
        kitId: kit.id,
        status: 'awaiting_gp',
        collection: kit.collection,
        sampledAt: kit.collectedAt ?? receivedAt,
        receivedAt,
      })
      .returning()
      .then(onlyRow);
  }

  private async addRevision(
    tx: Transaction,
    { id: resultSetId, userId }: ResultSetRow,
    markers: DraftMarkerResult[],
  ): Promise<ReviewRow> {
    const review = await tx
      .insert(reviews)
      .values({ resultSetId, userId, revision: 1 })
      .onConflictDoUpdate({
        target: reviews.resultSetId,
        set: { revision: sql`${reviews.revision} + 1`, sealedShown: null },
      })
      .returning()
      .then(onlyRow);
    const id = randomUUID();
    await tx.insert(resultRevisions).values({
      id,
      userId,
      resultSetId,
      revision: review.revision,
      sealedMarkers: this.vault.seal(resultRevisions.sealedMarkers, id, markers),
      createdAt: this.clock.now(),
    });
    return review;
  }

  private async askForRetest(
    tx: Transaction,
    kit: KitRow,
    { id, userId, status }: ResultSetRow,
    markers: DraftMarkerResult[],
  ): Promise<void> {
    const sealedReport = this.vault.seal(resultSets.sealedReport, id, retestReport(markers));
    await tx
      .update(resultSets)
      .set({ status: 'retest', sealedReport })
      .where(eq(resultSets.id, id));
    await tx.update(reviews).set(OUT_OF_QUEUE).where(eq(reviews.resultSetId, id));
    await this.kits.setVerdict(tx, kit, 'rejected');
    if (status !== 'retest') await this.notifications.notify(tx, userId, resultNews('retest', id));
  }

  private async awaitGp(tx: Transaction, kit: KitRow, set: ResultSetRow): Promise<void> {
    await this.kits.setVerdict(tx, kit, 'awaiting_gp');
    if (set.status !== 'retest') return;

    await tx
      .update(resultSets)
      .set({ status: 'awaiting_gp', sealedReport: null })
      .where(eq(resultSets.id, set.id));
    await this.notifications.notify(tx, set.userId, resultNews('testedAfterAll', set.id));
  }

  private async joinQueue(
    tx: Transaction,
    kit: KitRow,
    set: ResultSetRow,
    review: ReviewRow,
    markers: DraftMarkerResult[],
  ): Promise<void> {
    const proposal = propose(await this.files.evidenceFor(tx, kit, set, markers));
    await tx
      .update(reviews)
      .set({
        urgency: urgencyOf(proposal.guidance.referral),
        waitingSince: review.waitingSince ?? (set.releasedAt ? this.clock.now() : set.receivedAt),
      })
      .where(eq(reviews.resultSetId, set.id));
    if (needsContact(proposal, await this.files.callsAbout(tx, set.id))) {
      await this.alerts.alert(tx, 'gp', SAME_DAY_ALERT);
    }
  }
}
