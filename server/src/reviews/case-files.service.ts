import { Injectable } from '@nestjs/common';
import type { LabNotes } from '@rowan/core/lab/held-messages';
import type { Profile } from '@rowan/core/profile/profile';
import type { DraftMarkerResult } from '@rowan/core/results/marker-result';
import type { Report } from '@rowan/core/results/result-set';
import type { Contact } from '@rowan/core/reviews/review';
import { and, desc, eq, lt, ne } from 'drizzle-orm';
import type { AdviceInput, EarlierTest } from '../clinical/advice/facts';
import { onlyRow, type Transaction } from '../database/database';
import { Vault } from '../encryption/vault';
import { conflict, notFound } from '../http/api-error';
import { KitsService } from '../kits/kits.service';
import type { KitRow } from '../kits/kits.tables';
import { labNotesOn } from '../lab/lab-notes';
import { ProfileService } from '../profile/profile.service';
import { type ResultSetRow, resultSets } from '../results/results.tables';
import { staff } from '../staff/staff.tables';
import {
  type Call,
  resultRevisions,
  reviewContacts,
  type ReviewRow,
  reviews,
  type Shown,
} from './reviews.tables';

// Two years of monthly tests, which is further back than any rule reads.
const EARLIER_TESTS_READ = 24;

type Evidence = AdviceInput & { profile: Profile; sampledAt: Date };

/** All that is known about a result that is waiting for a GP. */
export interface CaseFile {
  kit: KitRow;
  set: ResultSetRow;
  review: ReviewRow;
  evidence: Evidence & { removedActions: string[] };
  /** The lab's answer before this one. */
  superseded: DraftMarkerResult[];
  /** What the customer can read now. */
  released: Report | null;
  shown: Shown | null;
  calls: (Call & Contact)[];
  lab: LabNotes;
}

@Injectable()
export class CaseFilesService {
  constructor(
    private readonly vault: Vault,
    private readonly kits: KitsService,
    private readonly profiles: ProfileService,
  ) {}

  /** Locks the kit, so that no correction or second GP can get in before the transaction ends. */
  async open(tx: Transaction, resultSetId: string): Promise<CaseFile> {
    const isThisSet = eq(resultSets.id, resultSetId);
    const [found] = await tx.select({ kitId: resultSets.kitId }).from(resultSets).where(isThisSet);
    if (!found) throw notFound('result');
    const kit = await this.kits.lock(tx, found.kitId);
    const { set, review } = await tx
      .select({ set: resultSets, review: reviews })
      .from(resultSets)
      .innerJoin(reviews, eq(reviews.resultSetId, resultSets.id))
      .where(isThisSet)
      .then(onlyRow);
    if (!review.waitingSince) {
      throw set.releasedAt
        ? conflict('already_released', 'This result has already been released.')
        : conflict('nothing_to_review', 'The lab rejected this sample, so it needs no review.');
    }

    const [results = [], superseded = []] = await this.lastTwoAnswers(tx, resultSetId);
    const { sealedShown, sealedRemovedActions } = review;
    const removedActions = sealedRemovedActions
      ? this.vault.open(reviews.sealedRemovedActions, resultSetId, sealedRemovedActions)
      : [];
    return {
      kit,
      set,
      review,
      evidence: { ...(await this.evidenceFor(tx, kit, set, results)), removedActions },
      superseded,
      released: this.reportOf(set),
      shown: sealedShown && this.vault.open(reviews.sealedShown, resultSetId, sealedShown),
      calls: await this.callsAbout(tx, resultSetId),
      lab: await labNotesOn(tx, this.vault, kit.id),
    };
  }

  /** Newest first. */
  async lastTwoAnswers(tx: Transaction, resultSetId: string): Promise<DraftMarkerResult[][]> {
    const rows = await tx
      .select()
      .from(resultRevisions)
      .where(eq(resultRevisions.resultSetId, resultSetId))
      .orderBy(desc(resultRevisions.revision))
      .limit(2);
    return rows.map((row) =>
      this.vault.open(resultRevisions.sealedMarkers, row.id, row.sealedMarkers),
    );
  }

  async evidenceFor(
    tx: Transaction,
    kit: KitRow,
    set: ResultSetRow,
    results: DraftMarkerResult[],
  ): Promise<Evidence> {
    // A phone that was offline can report the collection after the lab has answered.
    const sampledAt = kit.collectedAt ?? set.sampledAt;
    return {
      results,
      sampledAt,
      profile: await this.profiles.get(kit.userId, tx),
      answers: this.kits.answersOf(kit),
      earlier: await this.testsBefore(tx, { ...set, sampledAt }),
    };
  }

  async callsAbout(tx: Transaction, resultSetId: string): Promise<CaseFile['calls']> {
    const rows = await tx
      .select({ contact: reviewContacts, gpName: staff.name })
      .from(reviewContacts)
      .innerJoin(staff, eq(staff.id, reviewContacts.staffId))
      .where(eq(reviewContacts.resultSetId, resultSetId))
      .orderBy(desc(reviewContacts.at));
    return rows.map(({ contact, gpName }) => ({
      ...this.vault.open(reviewContacts.sealedCall, contact.id, contact.sealedCall),
      at: contact.at.toISOString(),
      gpName,
    }));
  }

  private async testsBefore(tx: Transaction, set: ResultSetRow): Promise<EarlierTest[]> {
    const rows = await tx
      .select()
      .from(resultSets)
      .where(
        and(
          eq(resultSets.userId, set.userId),
          lt(resultSets.sampledAt, set.sampledAt),
          eq(resultSets.status, 'ready'),
          ne(resultSets.id, set.id),
        ),
      )
      .orderBy(desc(resultSets.sampledAt))
      .limit(EARLIER_TESTS_READ);
    return rows.map((row) => ({
      sampledAt: row.sampledAt,
      markers: this.reportOf(row)?.markers ?? [],
    }));
  }

  private reportOf({ id, sealedReport }: ResultSetRow): Report | null {
    return sealedReport && this.vault.open(resultSets.sealedReport, id, sealedReport);
  }
}
