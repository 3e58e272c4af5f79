import { Injectable } from '@nestjs/common';
import type { Account } from '@rowan/core/account/account';
import { purgeDueAt } from '@rowan/core/account/deletion';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { Database, type Executor } from '../database/database';
import { notFound } from '../http/api-error';
import { NotificationsService } from '../notifications/notifications.service';
import { Clock } from '../platform/clock';
import { sessions } from '../sign-in/sign-in.tables';
import { users } from './account.tables';
import { DELETION_CANCELLED, deletionRequested } from './messages';

@Injectable()
export class AccountService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
  ) {}

  async get(id: string, db: Executor = this.db): Promise<Account> {
    const [user] = await db.select().from(users).where(eq(users.id, id));
    if (!user) throw notFound('account');
    const { email, createdAt, deletionRequestedAt } = user;
    return {
      id,
      email,
      createdAt: createdAt.toISOString(),
      deletionRequestedAt: deletionRequestedAt && deletionRequestedAt.toISOString(),
      purgeDueAt: deletionRequestedAt && purgeDueAt(deletionRequestedAt).toISOString(),
    };
  }

  /** Billing and dispatch hold while `deletionRequestedAt` is set. Asking again keeps the date. */
  requestDeletion(id: string): Promise<Account> {
    return this.db.transaction(async (tx) => {
      const now = this.clock.now();
      const { rowCount } = await tx
        .update(users)
        .set({ deletionRequestedAt: now })
        .where(and(eq(users.id, id), isNull(users.deletionRequestedAt)));
      await tx.delete(sessions).where(eq(sessions.userId, id));
      if (rowCount) await this.notifications.notify(tx, id, deletionRequested(purgeDueAt(now)));
      return this.get(id, tx);
    });
  }

  cancelDeletion(id: string): Promise<Account> {
    return this.db.transaction(async (tx) => {
      const { rowCount } = await tx
        .update(users)
        .set({ deletionRequestedAt: null, woundUpAt: null })
        .where(and(eq(users.id, id), isNotNull(users.deletionRequestedAt)));
      if (rowCount) await this.notifications.notify(tx, id, DELETION_CANCELLED);
      return this.get(id, tx);
    });
  }
}
