import { Injectable } from '@nestjs/common';
import type { LabMessageEntry, LabMessageFilter } from '@rowan/core/lab/held-messages';
import { asc, desc, eq } from 'drizzle-orm';
import type { Caller } from '../../access/allow';
import { AuditService } from '../../audit/audit.service';
import { Database, type Transaction } from '../../database/database';
import { Vault } from '../../encryption/vault';
import { conflict } from '../../http/api-error';
import { KitsService } from '../../kits/kits.service';
import type { KitRow } from '../../kits/kits.tables';
import { Clock } from '../../platform/clock';
import { LabAlertsService } from '../lab-alerts.service';
import { LabRecordsService } from '../lab-records.service';
import { IS_OPEN, type LabMessageRow, labMessages } from '../lab.tables';
import { MessageRunnerService } from '../message-runner.service';
import { aboutWhom, StoredMessagesService } from './stored-messages.service';

@Injectable()
export class HeldMessagesService {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly kits: KitsService,
    private readonly records: LabRecordsService,
    private readonly runner: MessageRunnerService,
    private readonly alerts: LabAlertsService,
    private readonly stored: StoredMessagesService,
  ) {}

  /** Open messages come same-day first, then held before waiting, then oldest first. */
  list({ show }: LabMessageFilter): Promise<LabMessageEntry[]> {
    const { isSameDay, status, receivedAt, dismissedAt } = labMessages;
    return show === 'open'
      ? this.stored.entries(this.db, IS_OPEN, [desc(isSameDay), asc(status), asc(receivedAt)])
      : this.stored.entries(this.db, eq(status, 'dismissed'), [desc(dismissedAt)]);
  }

  /** A message whose values are already on its kit is left as it is. */
  rerun(member: Caller, id: string): Promise<LabMessageEntry> {
    return this.db.transaction(async (tx) => {
      const { kitId } = await this.stored.entry(tx, id);
      const kit = kitId ? await this.kits.lock(tx, kitId) : null;
      const row = await this.stored.lock(tx, id);
      if (row.status === 'held' || row.status === 'dismissed') await this.run(tx, row, kit);
      await this.audit.record(tx, member, 'lab_message_rerun', aboutWhom(row));
      return this.stored.entry(tx, id);
    });
  }

  /** In the order they came, as a correction must follow what it corrects. */
  async rerunHeld(member: Caller): Promise<LabMessageEntry[]> {
    const held = (await this.list({ show: 'open' }))
      .filter(({ status, kitId }) => status === 'held' && kitId !== null)
      .sort((one, other) => one.receivedAt.localeCompare(other.receivedAt));
    const entries: LabMessageEntry[] = [];
    for (const { id } of held) entries.push(await this.rerun(member, id));
    return entries;
  }

  dismiss(member: Caller, id: string, reason: string): Promise<LabMessageEntry> {
    return this.db.transaction(async (tx) => {
      const row = await this.stored.lock(tx, id);
      if (row.status === 'applied' || row.status === 'dismissed') {
        throw conflict('message_closed', `This message has already been ${row.status}.`);
      }
      const sealedDismissal = this.vault.seal(labMessages.sealedDismissal, id, reason);
      await tx
        .update(labMessages)
        .set({ status: 'dismissed', sealedDismissal, dismissedAt: this.clock.now() })
        .where(eq(labMessages.id, id));
      await this.audit.record(tx, member, 'lab_message_dismissed', aboutWhom(row));
      return this.stored.entry(tx, id);
    });
  }

  private async run(tx: Transaction, row: LabMessageRow, kit: KitRow | null): Promise<void> {
    const { id } = row;
    const message = this.vault.open(labMessages.sealedMessage, id, row.sealedMessage);
    const before = this.vault.open(labMessages.sealedSummary, id, row.sealedSummary);
    const lab = await this.records.lab(tx, row.labId);
    const { status, isSameDay, summary } = await this.runner.run(tx, lab, message, kit);

    const isNews = isSameDay && JSON.stringify(summary.sameDay) !== JSON.stringify(before.sameDay);
    if (isNews) await this.alerts.sameDay(tx, status);
    await tx
      .update(labMessages)
      .set({
        status,
        isSameDay,
        needsGp: isNews || (isSameDay && row.needsGp),
        sealedSummary: this.vault.seal(labMessages.sealedSummary, id, summary),
        sealedDismissal: null,
        dismissedAt: null,
      })
      .where(eq(labMessages.id, id));
  }
}
