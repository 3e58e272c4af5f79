import { Injectable } from '@nestjs/common';
import {
  LAB_MESSAGES_SHOWN,
  type LabMessageEntry,
  UNMATCHED_MESSAGE_DAYS,
} from '@rowan/core/lab/held-messages';
import { subHours } from 'date-fns/subHours';
import { and, eq, isNull, lt, type SQL } from 'drizzle-orm';
import { Database, type Executor, type Transaction } from '../../database/database';
import { Vault } from '../../encryption/vault';
import { notFound } from '../../http/api-error';
import { Jobs } from '../../jobs/jobs';
import { partners } from '../../partners/partners.tables';
import { Clock } from '../../platform/clock';
import { type LabMessageRow, labMessages } from '../lab.tables';

/** For the audit trail: the customer, if the message is anyone's. */
export function aboutWhom({ userId }: LabMessageRow): { userId: string } | { subject: string } {
  return userId ? { userId } : { subject: 'A message for an unknown kit' };
}

@Injectable()
export class StoredMessagesService {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.everyMinute('delete_unmatched_lab_messages', () => this.deleteUnmatched());
  }

  async lock(tx: Transaction, id: string): Promise<LabMessageRow> {
    const [row] = await tx.select().from(labMessages).where(eq(labMessages.id, id)).for('update');
    if (!row) throw notFound('lab message');
    return row;
  }

  async entry(db: Executor, id: string): Promise<LabMessageEntry> {
    const [entry] = await this.entries(db, eq(labMessages.id, id), []);
    if (!entry) throw notFound('lab message');
    return entry;
  }

  async entries(db: Executor, where: SQL, order: SQL[]): Promise<LabMessageEntry[]> {
    const { id, kitId, status, isSameDay, receivedAt, sealedSummary, sealedDismissal } =
      labMessages;
    const lab = { id: partners.id, name: partners.name };
    const rows = await db
      .select({
        id,
        lab,
        kitId,
        status,
        isSameDay,
        receivedAt,
        summary: sealedSummary,
        dismissal: sealedDismissal,
      })
      .from(labMessages)
      .innerJoin(partners, eq(partners.id, labMessages.labId))
      .where(where)
      .orderBy(...order)
      .limit(LAB_MESSAGES_SHOWN);
    return rows.map(({ summary, ...row }) => {
      const { messageId, orderId, causes } = this.vault.open(sealedSummary, row.id, summary);
      const dismissal = row.dismissal && this.vault.open(sealedDismissal, row.id, row.dismissal);
      return {
        ...row,
        messageId,
        orderId,
        causes,
        dismissal,
        receivedAt: row.receivedAt.toISOString(),
      };
    });
  }

  private async deleteUnmatched(): Promise<void> {
    const oldest = subHours(this.clock.now(), UNMATCHED_MESSAGE_DAYS * 24);
    await this.db
      .delete(labMessages)
      .where(and(isNull(labMessages.userId), lt(labMessages.receivedAt, oldest)));
  }
}
