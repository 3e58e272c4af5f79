import type { StaffRole } from '@rowan/core/roles';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, moment, sealed } from '../database/columns';

export const staff = pgTable('staff', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  name: text().notNull(),
  role: text().$type<StaffRole>().notNull(),
  sealedAuthenticatorKey: sealed<string>(),
  /** The 30-second step of the last authenticator code used. Only a later step's code works. */
  lastCodeStep: integer(),
  createdAt: moment().notNull(),
  disabledAt: moment(),
});

export type StaffRow = typeof staff.$inferSelect;

/** A sign-in that has passed the emailed code and waits for the authenticator's. */
export const staffSignIns = pgTable('staff_sign_ins', {
  staffId: uuid()
    .primaryKey()
    .references(() => staff.id),
  ticketHash: bytes().notNull().unique(),
  /** The member's own key or, at enrolment, the one that becomes theirs once a code proves it. */
  sealedKey: sealed<string>().notNull(),
  wrongTries: integer().notNull(),
  expiresAt: moment().notNull(),
});

export const staffSessions = pgTable(
  'staff_sessions',
  {
    tokenHash: bytes().primaryKey(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.staffId)],
);
