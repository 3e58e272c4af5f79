import type { StaffRole } from '@rowan/core/roles';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, moment } from '../database/columns';

export const staff = pgTable('staff', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  name: text().notNull(),
  role: text().$type<StaffRole>().notNull(),
  createdAt: moment().notNull(),
  disabledAt: moment(),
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
