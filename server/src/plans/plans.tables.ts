import type { Plan, PlanStatus } from '@rowan/core/plans/plan';
import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner } from '../account/account.tables';
import { moment, sealed } from '../database/columns';
import { resultSets } from '../results/results.tables';

type PlanDetails = Omit<Plan, 'id' | 'userId' | 'sourceResultSetId' | 'status'>;

export const plans = pgTable(
  'plans',
  {
    id: uuid().primaryKey(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: owner().notNull(),
    sourceResultSetId: uuid()
      .notNull()
      .references(() => resultSets.id, { onDelete: 'cascade' }),
    status: text().$type<PlanStatus>().notNull(),
    sealedDetails: sealed<PlanDetails>().notNull(),
    remindAt: moment(),
    remindedOn: date(),
  },
  (table) => [
    index().on(table.userId, table.position),
    index().on(table.sourceResultSetId),
    index()
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
    uniqueIndex('plans_one_current')
      .on(table.userId)
      .where(sql`${table.status} <> 'ended'`),
  ],
);

/** The id of every tick and undo that has been applied, so that one sent again does nothing. */
export const planTicks = pgTable(
  'plan_ticks',
  { userId: owner().notNull(), id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
