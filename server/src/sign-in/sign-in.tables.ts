import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/account.tables';
import { bytes, moment, sealed } from '../database/columns';

export type Audience = 'customer' | 'staff';

export const signInCodes = pgTable('sign_in_codes', {
  /** The audience and the email address: each pair has one live code. */
  id: text().primaryKey(),
  audience: text().$type<Audience>().notNull(),
  email: text().notNull(),
  /** Sealed as well as hashed, because a million guesses would undo the hash alone. */
  sealedCodeHash: sealed<string>().notNull(),
  linkHash: bytes().notNull().unique(),
  wrongTries: integer().notNull(),
  expiresAt: moment().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner().notNull(),
    tokenHash: bytes().notNull().unique(),
    /** The phone's model, and not the name that its owner gave it. */
    deviceName: text(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The columns that rate-limiter-flexible expects, in its order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
