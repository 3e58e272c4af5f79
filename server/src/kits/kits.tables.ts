import type { Address } from '@rowan/core/address';
import type { PreTestAnswers } from '@rowan/core/kits/answers';
import type { KitStatus } from '@rowan/core/kits/status';
import { sql } from 'drizzle-orm';
import { type AnyPgColumn, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/account.tables';
import { subscriptions } from '../billing/billing.tables';
import { moment, sealed } from '../database/columns';

/** A kit keeps the markers, price and address that it was ordered with. */
export const kits = pgTable(
  'kits',
  {
    id: text().primaryKey(),
    userId: owner().notNull(),
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id, { onDelete: 'cascade' }),
    status: text().$type<KitStatus>().notNull(),
    collection: text().$type<'home' | 'clinic'>().notNull(),
    pricePence: integer().notNull(),
    sealedMarkerCodes: sealed<string[]>().notNull(),
    sealedAddress: sealed<Address>().notNull(),
    sealedAnswers: sealed<PreTestAnswers>(),
    orderedAt: moment().notNull(),
    dispatchedAt: moment(),
    deliveredAt: moment(),
    collectedAt: moment(),
    postedAt: moment(),
    receivedAt: moment(),
    validatingAt: moment(),
    rejectedAt: moment(),
    awaitingGpAt: moment(),
    releasedAt: moment(),
    lostAt: moment(),
    replacesKitId: text()
      .unique()
      .references((): AnyPgColumn => kits.id, { onDelete: 'cascade' }),
    freeKitNumber: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.userId, table.orderedAt),
    index().on(table.subscriptionId),
    index('kits_to_send_index')
      .on(table.orderedAt, table.id)
      .where(sql`${table.status} = 'ordered'`),
  ],
);

export type KitRow = typeof kits.$inferSelect;
