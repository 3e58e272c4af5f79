import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/account.tables';
import { moment } from '../database/columns';

export const subscriptions = pgTable(
  'subscriptions',
  {
    id: uuid().primaryKey(),
    userId: owner().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);
