import type { Order } from '@rowan/core/billing/order';
import type { SubscriptionStatus } from '@rowan/core/billing/subscription';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/account.tables';
import { moment, sealed } from '../database/columns';

export const isNotReminded = sql`reminded_for is distinct from next_dispatch`;

export const subscriptions = pgTable(
  'subscriptions',
  {
    id: uuid().primaryKey(),
    userId: owner().notNull(),
    status: text().$type<SubscriptionStatus>().notNull(),
    sealedOrder: sealed<Order>().notNull(),
    pricePence: integer().notNull(),
    paymentRef: text().notNull(),
    nextDispatch: date().notNull(),
    anchorDay: integer().notNull(),
    pausedUntil: date(),
    dispatchBeforePause: date(),
    declines: integer().notNull().default(0),
    declineReason: text(),
    nextRetry: date(),
    /** The dispatch date of the last charge that the customer was reminded of. */
    remindedFor: date(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('subscriptions_one_live_index')
      .on(table.userId)
      .where(sql`${table.status} <> 'cancelled'`),
    index().on(table.status, table.nextDispatch),
    index('subscriptions_not_reminded_index').on(table.nextDispatch).where(isNotReminded),
    index()
      .on(table.pausedUntil)
      .where(sql`${table.pausedUntil} is not null`),
    index()
      .on(table.nextRetry)
      .where(sql`${table.nextRetry} is not null`),
  ],
);
