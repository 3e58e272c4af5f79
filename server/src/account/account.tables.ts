import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    createdAt: moment().notNull(),
    deletionRequestedAt: moment(),
    /** When the purge began, by ending the subscription and promising any refund. */
    woundUpAt: moment(),
  },
  (table) => [
    index()
      .on(table.deletionRequestedAt)
      .where(sql`${table.deletionRequestedAt} is not null`),
  ],
);

/** The `userId` column of every table that holds a customer's data. Its rows go when they do. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from it.
export const owner = () => uuid().references(() => users.id, { onDelete: 'cascade' });
