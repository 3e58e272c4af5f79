import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Receipt } from '@rowan/core/lab/intake';
import { eq, sql } from 'drizzle-orm';
import { hashOf } from '../access/tokens';
import { Database, type Transaction } from '../database/database';
import { Vault } from '../encryption/vault';
import { KitsService } from '../kits/kits.service';
import { LabAlertsService } from './lab-alerts.service';
import { LabRecordsService } from './lab-records.service';
import { labMessages } from './lab.tables';
import { MessageRunnerService } from './message-runner.service';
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

  private async take(tx: Transaction, lab: Lab, message: KitMessage): Promise<Receipt> {
    const { messageId, kitId, orders } = message;
    const resendKey = hashOf(JSON.stringify([lab.id, messageId, kitId ?? orders[0]?.ids]));
    // Copies that arrive together take turns, also when there is no kit to lock.
    await tx.execute(sql`select pg_advisory_xact_lock(${resendKey.readBigInt64BE()})`);
    const earlier = await this.earlierReceipt(tx, resendKey, message);
    if (earlier) return earlier;

    const kit = kitId ? await this.kits.lock(tx, kitId) : null;
    const { status, isSameDay, summary } = await this.runner.run(tx, lab, message, kit);
    if (isSameDay) await this.alerts.sameDay(tx, status);
    else if (status === 'held') await this.alerts.held(tx, lab.id);

    const id = randomUUID();
    await tx.insert(labMessages).values({
      id,
      labId: lab.id,
      userId: kit?.userId,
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
