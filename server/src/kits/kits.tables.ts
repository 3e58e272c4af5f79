import type { Address } from '@rowan/core/address';
import type { PreTestAnswers } from '@rowan/core/kits/answers';
import type { Delay } from '@rowan/core/kits/delays';
import type { KitStatus } from '@rowan/core/kits/status';
import { type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/account.tables';
import { subscriptions } from '../billing/billing.tables';
import { moment, sealed } from '../database/columns';

/** The stages at which a kit waits on someone else. Each has an index of only the kits now there. */
export const WAITS: Record<Delay, { applies: SQL; since: SQL }> = {
  not_dispatched: { applies: sql`status = 'ordered'`, since: sql`ordered_at` },
  not_delivered: {
    applies: sql`status = 'dispatched' and lost_at is null`,
    since: sql`dispatched_at`,
  },
  not_received: {
    applies: sql`(status = 'posted' or (status = 'collected' and collection = 'clinic')) and lost_at is null`,
    since: sql`coalesce(posted_at, collected_at)`,
  },
  not_released: {
    applies: sql`status in ('received', 'validating', 'awaiting_gp')`,
    since: sql`coalesce(received_at, validating_at)`,
  },
};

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
    /** When operations were told that the lab is slow to answer. */
    lateAlertAt: moment(),
    replacesKitId: text()
      .unique()
      .references((): AnyPgColumn => kits.id, { onDelete: 'cascade' }),
    freeKitNumber: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.userId, table.orderedAt),
    index().on(table.subscriptionId),
    ...Object.entries(WAITS).map(([delay, { applies, since }]) =>
      index(`kits_${delay}_index`).on(since, table.id).where(applies),
    ),
  ],
);

export type KitRow = typeof kits.$inferSelect;
