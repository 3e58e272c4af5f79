import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { orderOf, type PaidOrder } from '@rowan/core/billing/order';
import { firstRenewal } from '@rowan/core/billing/schedule';
import type { Schedule, Subscription } from '@rowan/core/billing/subscription';
import { londonDate } from '@rowan/core/calendar';
import { type Pence, toPence, toPounds } from '@rowan/core/money';
import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { users } from '../account/account.tables';
import { type Executor, onlyRow, type Transaction } from '../database/database';
import { Vault } from '../encryption/vault';
import { Clock } from '../platform/clock';
import { isNotReminded, subscriptions } from './billing.tables';

export interface Payer {
  /** The customer has asked for their account to be deleted, so nothing may be charged. */
  isLeaving: boolean;
}

export interface LockedSubscription extends Payer {
  subscription: Subscription;
}

function scheduleOf(from: Schedule): Schedule {
  return {
    status: from.status,
    nextDispatch: from.nextDispatch,
    anchorDay: from.anchorDay,
    pausedUntil: from.pausedUntil,
    dispatchBeforePause: from.dispatchBeforePause,
    declines: from.declines,
    declineReason: from.declineReason,
    nextRetry: from.nextRetry,
  };
}

/** Every write to a customer's subscriptions or payments first locks their row in `users`. */
@Injectable()
export class SubscriptionRecords {
  constructor(
    private readonly vault: Vault,
    private readonly clock: Clock,
  ) {}

  lockCustomer(tx: Transaction, userId: string): Promise<Payer> {
    return this.lockUsers(tx, eq(users.id, userId)).then(onlyRow);
  }

  /** Null once the customer has been purged. */
  async lock(tx: Transaction, id: string): Promise<LockedSubscription | null> {
    const owner = tx
      .select({ id: subscriptions.userId })
      .from(subscriptions)
      .where(eq(subscriptions.id, id));
    const [payer] = await this.lockUsers(tx, inArray(users.id, owner));
    return payer ? { ...payer, subscription: await this.get(tx, id) } : null;
  }

  async get(db: Executor, id: string): Promise<Subscription> {
    const rows = await db.select().from(subscriptions).where(eq(subscriptions.id, id));
    return this.open(onlyRow(rows));
  }

  async list(db: Executor, userId: string): Promise<Subscription[]> {
    const rows = await db
      .select()
      .from(subscriptions)
      .where(eq(subscriptions.userId, userId))
      .orderBy(desc(subscriptions.createdAt));
    return rows.map((row) => this.open(row));
  }

  /** The live subscription or, failing that, the newest cancelled one. */
  async latest(db: Executor, userId: string): Promise<Subscription | null> {
    const [row] = await db
      .select()
      .from(subscriptions)
      .where(eq(subscriptions.userId, userId))
      .orderBy(eq(subscriptions.status, 'cancelled'), desc(subscriptions.createdAt))
      .limit(1);
    return row ? this.open(row) : null;
  }

  async create(
    tx: Transaction,
    userId: string,
    order: PaidOrder,
    pricePence: Pence,
  ): Promise<Subscription> {
    const id = randomUUID();
    const createdAt = this.clock.now();
    const rows = await tx
      .insert(subscriptions)
      .values({
        id,
        userId,
        status: 'active',
        sealedOrder: this.vault.seal(subscriptions.sealedOrder, id, orderOf(order)),
        pricePence,
        paymentRef: order.paymentRef,
        ...firstRenewal(londonDate(createdAt), order.frequencyMonths),
        createdAt,
      })
      .returning();
    return this.open(onlyRow(rows));
  }

  async save(tx: Transaction, subscription: Subscription): Promise<void> {
    const { id } = subscription;
    const pricePence = toPence(subscription.priceGbp);
    await tx
      .update(subscriptions)
      .set({
        ...scheduleOf(subscription),
        sealedOrder: this.vault.seal(subscriptions.sealedOrder, id, orderOf(subscription)),
        pricePence,
        // A reminder that named another amount no longer counts.
        remindedFor: sql`case when ${eq(subscriptions.pricePence, pricePence)} then ${subscriptions.remindedFor} end`,
      })
      .where(eq(subscriptions.id, id));
  }

  /** False if the customer had already been reminded of the next charge. */
  async markReminded(tx: Transaction, { id, nextDispatch }: Subscription): Promise<boolean> {
    const { rowCount } = await tx
      .update(subscriptions)
      .set({ remindedFor: nextDispatch })
      .where(and(eq(subscriptions.id, id), isNotReminded));
    return rowCount === 1;
  }

  private async lockUsers(tx: Transaction, where: SQL): Promise<Payer[]> {
    const isLeaving = sql<boolean>`${users.deletionRequestedAt} is not null`;
    return tx.select({ isLeaving }).from(users).where(where).for('no key update');
  }

  private open(row: typeof subscriptions.$inferSelect): Subscription {
    const { id, userId, paymentRef, sealedOrder, pricePence, createdAt } = row;
    return {
      id,
      userId,
      paymentRef,
      ...scheduleOf(row),
      ...this.vault.open(subscriptions.sealedOrder, id, sealedOrder),
      priceGbp: toPounds(pricePence),
      createdAt: createdAt.toISOString(),
    };
  }
}
