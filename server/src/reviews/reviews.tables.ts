import type { DraftMarkerResult } from '@rowan/core/results/marker-result';
import { index, integer, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/account.tables';
import { moment, sealed } from '../database/columns';
import { resultSets } from '../results/results.tables';

/** Each complete answer from the lab: the first, then one a correction. Only a GP reads these. */
export const resultRevisions = pgTable(
  'result_revisions',
  {
    id: uuid().primaryKey(),
    userId: owner().notNull(),
    resultSetId: uuid()
      .notNull()
      .references(() => resultSets.id, { onDelete: 'cascade' }),
    revision: integer().notNull(),
    sealedMarkers: sealed<DraftMarkerResult[]>().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [unique().on(table.resultSetId, table.revision), index().on(table.userId)],
);
