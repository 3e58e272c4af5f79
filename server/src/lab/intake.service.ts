import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Receipt } from '@rowan/core/lab/intake';
import { measuredCodes } from '@rowan/core/markers/selection';
import type { RejectReason } from '@rowan/core/results/marker-result';
import { eq, max, sql } from 'drizzle-orm';
import { hashOf } from '../access/tokens';
import { Database, type Transaction } from '../database/database';
import { Vault } from '../encryption/vault';
import { KitsService } from '../kits/kits.service';
import type { KitRow } from '../kits/kits.tables';
import { Clock } from '../platform/clock';
import { LabAlertsService } from './lab-alerts.service';
import { LabRecordsService } from './lab-records.service';
import { labMessages } from './lab.tables';
import { MessageRunnerService } from './message-runner.service';
import { readJson } from './readers/json';
import type { LabMessage } from './readers/message';
import { worstOf } from './receipts';
import type { KitMessage } from './rules/by-kit';
import type { Lab } from './rules/judge';

/** Leaves out what a resend may change: its layout and, in HL7, the time that it is stamped with. */
function contentOf({ format, orders, damage }: KitMessage): string {
  const restamped = format === 'hl7v2' ? { issuedAt: null } : {};
  return JSON.stringify([orders.map((order) => ({ ...order, ...restamped })), damage]);
}

@Injectable()
export class IntakeService {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly clock: Clock,
    private readonly kits: KitsService,
    private readonly records: LabRecordsService,
    private readonly runner: MessageRunnerService,
    private readonly alerts: LabAlertsService,
  ) {}

  /** Gives a receipt for each message, once all are stored. */
  async receive(labId: string, messages: LabMessage[]): Promise<Receipt[]> {
    const lab = await this.records.lab(this.db, labId);
    const receipts: Receipt[] = [];
    for (const parts of await this.records.byKit(messages)) {
      const ofKits: Receipt[] = [];
      for (const part of parts)
        ofKits.push(await this.db.transaction((tx) => this.take(tx, lab, part)));
      receipts.push({ ...worstOf(ofKits), isResend: ofKits.every(({ isResend }) => isResend) });
    }
    return receipts;
  }

  /** A lab's `rejected` event is taken as a message that rejects every marker of the locked kit. */
  rejectKit(
    tx: Transaction,
    labId: string,
    kit: KitRow,
    rejectReason: RejectReason,
  ): Promise<Receipt> {
    const codes = measuredCodes(this.kits.markerCodesOf(kit));
    const observations = codes.map((code) => ({ code, rejectReason }));
    const message = {
      ...readJson({ messageId: randomUUID(), kitId: kit.id, observations }),
      receivedAt: this.clock.now().toISOString(),
      kitId: kit.id,
      namesSeveralKits: false,
    };
    return this.take(tx, { id: labId, codeMap: new Map() }, message);
  }

  private async take(tx: Transaction, lab: Lab, sent: KitMessage): Promise<Receipt> {
    const { messageId, kitId, orders } = sent;
    const resendKey = hashOf(JSON.stringify([lab.id, messageId, kitId ?? orders[0]?.ids]));
    // Copies that arrive together take turns, also when there is no kit to lock.
    await tx.execute(sql`select pg_advisory_xact_lock(${resendKey.readBigInt64BE()})`);
    const earlier = await this.earlierReceipt(tx, resendKey, sent);
    if (earlier) return earlier;

    const kit = kitId ? await this.kits.lock(tx, kitId) : null;
    const message = await this.inTurn(tx, sent);
    const { status, isSameDay, summary } = await this.runner.run(tx, lab, message, kit);
    if (isSameDay) await this.alerts.sameDay(tx, status);
    else if (status === 'held') await this.alerts.held(tx, lab.id);

    const id = randomUUID();
    await tx.insert(labMessages).values({
      id,
      labId: lab.id,
      userId: message.namesSeveralKits ? null : kit?.userId,
      kitId,
      resendKey,
      status,
      isSameDay,
      needsGp: isSameDay,
      sealedMessage: this.vault.seal(labMessages.sealedMessage, id, message),
      sealedSummary: this.vault.seal(labMessages.sealedSummary, id, summary),
      receivedAt: new Date(message.receivedAt),
    });
    return { status, isResend: false, causes: summary.causes };
  }

  /** Stamps it later than its kit's last message, even within a batch or on a clock that is behind. */
  private async inTurn(tx: Transaction, message: KitMessage): Promise<KitMessage> {
    if (!message.kitId) return message;
    const [last] = await tx
      .select({ at: max(labMessages.receivedAt) })
      .from(labMessages)
      .where(eq(labMessages.kitId, message.kitId));
    if (!last?.at || last.at < new Date(message.receivedAt)) return message;
    return { ...message, receivedAt: new Date(last.at.getTime() + 1).toISOString() };
  }

  private async earlierReceipt(
    tx: Transaction,
    resendKey: Buffer,
    message: KitMessage,
  ): Promise<Receipt | null> {
    const namesakes = await tx
      .select()
      .from(labMessages)
      .where(eq(labMessages.resendKey, resendKey));
    const same = namesakes.find(
      ({ id, sealedMessage }) =>
        contentOf(this.vault.open(labMessages.sealedMessage, id, sealedMessage)) ===
        contentOf(message),
    );
    if (!same) return null;

    const { causes } = this.vault.open(labMessages.sealedSummary, same.id, same.sealedSummary);
    return { status: same.status, isResend: true, causes: same.status === 'applied' ? [] : causes };
  }
}
