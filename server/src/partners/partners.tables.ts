import type { PartnerRole } from '@rowan/core/roles';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, moment } from '../database/columns';

/** The labs and shippers whose systems call Rowan. */
export const partners = pgTable('partners', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  role: text().$type<PartnerRole>().notNull(),
  keyHash: bytes().notNull().unique(),
  createdAt: moment().notNull(),
  disabledAt: moment(),
});

export type PartnerRow = typeof partners.$inferSelect;
