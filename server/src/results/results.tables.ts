import type { Report, ResultStatus } from '@rowan/core/results/result-set';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/account.tables';
import { moment, sealed } from '../database/columns';
import { kits } from '../kits/kits.tables';

/** All that a customer may know of a test. Values reach this table only by a GP's release. */
export const resultSets = pgTable(
  'result_sets',
  {
    id: uuid().primaryKey(),
    userId: owner().notNull(),
    kitId: text()
      .notNull()
      .unique()
      .references(() => kits.id, { onDelete: 'cascade' }),
    status: text().$type<ResultStatus>().notNull(),
    collection: text().$type<'home' | 'clinic'>().notNull(),
    sampledAt: moment().notNull(),
    receivedAt: moment().notNull(),
    releasedAt: moment(),
    sealedReport: sealed<Report>(),
  },
  (table) => [index().on(table.userId, table.sampledAt)],
);

export type ResultSetRow = typeof resultSets.$inferSelect;
