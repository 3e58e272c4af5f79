import type { Order } from '@rowan/core/billing/order';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/account.tables';
import { moment, sealed } from '../database/columns';
import { kits } from '../kits/kits.tables';
import { subscriptions } from './billing.tables';

/**
 * One row a charge, committed as `pending` before the gateway hears of it. Money that was taken
 * ends as `paid`, with its kit, or as `refunded`.
 */
export const payments = pgTable(
  'payments',
  {
    /** Also the idempotency key that the gateway is given. */
    id: uuid().primaryKey(),
    userId: owner().notNull(),
    /** Null for a checkout that has not become an order. */
    subscriptionId: uuid().references(() => subscriptions.id, { onDelete: 'cascade' }),
    kitId: text()
      .unique()
      .references(() => kits.id, { onDelete: 'cascade' }),
    status: text().$type<'pending' | 'declined' | 'paid' | 'refund_due' | 'refunded'>().notNull(),
    amountPence: integer().notNull(),
    /** The gateway's name for the charge. It is unique, so it buys one kit at most. */
    paymentRef: text().unique(),
    sealedOrder: sealed<Order>().notNull(),
    /** The cycle that a renewal pays for. */
    dispatchDate: date(),
    reason: text(),
    attemptedAt: moment().notNull(),
    refundRequestedAt: moment(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.subscriptionId),
    uniqueIndex('payments_one_pending_index')
      .on(table.subscriptionId)
      .where(sql`${table.status} = 'pending'`),
    index('payments_refund_due_index')
      .on(table.id)
      .where(sql`${table.status} = 'refund_due'`),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;
