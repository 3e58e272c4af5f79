import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { reportedCodes } from '@rowan/core/markers/selection';
import { and, eq } from 'drizzle-orm';
import { buildKitResults } from '../clinical/kit-results';
import type { Transaction } from '../database/database';
import { Vault } from '../encryption/vault';
import { KitsService } from '../kits/kits.service';
import type { KitRow } from '../kits/kits.tables';
import { Clock } from '../platform/clock';
import { RevisionsService } from '../reviews/revisions.service';
import { labNotesOn } from './lab-notes';
import { LabRecordsService } from './lab-records.service';
import { labAnswers, labMessages, type Summary } from './lab.tables';
import type { KitMessage } from './rules/by-kit';
import {
  type Donor,
  hasNewsForGp,
  notesForGp,
  sameDayOutsideReview,
  toMeasurements,
} from './rules/for-gp';
import { judge, type Lab, type Verdict } from './rules/judge';

interface Run {
  status: Verdict['status'];
  isSameDay: boolean;
  summary: Summary;
}

const LONGEST_REFERENCE = 60;

@Injectable()
export class MessageRunnerService {
  constructor(
    private readonly vault: Vault,
    private readonly clock: Clock,
    private readonly records: LabRecordsService,
    private readonly kits: KitsService,
    private readonly revisions: RevisionsService,
  ) {}

  /** Judges a message against its locked kit and, unless it is held, applies all of it. */
  async run(tx: Transaction, lab: Lab, message: KitMessage, kit: KitRow | null): Promise<Run> {
    const state = kit && (await this.records.stateOf(tx, kit));
    const verdict = judge(message, lab, state);
    const donor = kit && (await this.records.donorOf(tx, kit));
    const isRepeat = state?.isAnswered && isDeepStrictEqual(state.answers, verdict.answers);
    if (kit && donor && verdict.status !== 'held' && !isRepeat) {
      await this.apply(tx, kit, donor, verdict);
    }
    if (kit?.status === 'released') {
      const { notes } = await labNotesOn(tx, this.vault, kit.id);
      if (hasNewsForGp(message, verdict, notes)) await this.revisions.reopen(tx, kit);
    }

    const reviewed = state && verdict.status === 'applied' ? reportedCodes(state.ordered) : [];
    const sameDay = sameDayOutsideReview(verdict.findings, reviewed, donor);
    const summary = {
      messageId: message.messageId?.slice(0, LONGEST_REFERENCE) ?? null,
      orderId: message.orders[0]?.ids[0]?.slice(0, LONGEST_REFERENCE) ?? null,
      causes: verdict.causes,
      notesForGp: notesForGp(message, verdict),
      sameDay,
    };
    return { status: verdict.status, isSameDay: sameDay.length > 0, summary };
  }

  private async apply(
    tx: Transaction,
    kit: KitRow,
    donor: Donor,
    { status, answers }: Verdict,
  ): Promise<void> {
    const sealedAnswers = this.vault.seal(labAnswers.sealedAnswers, kit.id, answers);
    await tx
      .insert(labAnswers)
      .values({ kitId: kit.id, userId: kit.userId, sealedAnswers })
      .onConflictDoUpdate({ target: labAnswers.kitId, set: { sealedAnswers } });
    // Only a kit's newest message waits, as only it knows what is still missing.
    await tx
      .update(labMessages)
      .set({ status: 'applied' })
      .where(and(eq(labMessages.kitId, kit.id), eq(labMessages.status, 'waiting')));
    const received = await this.kits.receivedBy(tx, kit, this.clock.now());
    if (status === 'waiting') return;

    const markerCodes = this.kits.markerCodesOf(kit);
    const markers = buildKitResults({
      ...donor,
      markerCodes,
      measurements: toMeasurements(answers),
    });
    await this.revisions.submit(tx, received, markers);
  }
}
