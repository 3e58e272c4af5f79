import type { Address } from '@rowan/core/address';
import type { BookingStatus } from '@rowan/core/clinics/booking';
import type { ClinicDetails } from '@rowan/core/clinics/clinic';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner } from '../account/account.tables';
import { moment } from '../database/columns';
import { kits } from '../kits/kits.tables';

export const clinics = pgTable('clinics', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  address: jsonb().$type<Address>().notNull(),
  slotMinutes: integer().notNull(),
  capacity: integer().notNull(),
  hours: jsonb().$type<ClinicDetails['hours']>().notNull(),
  closedDates: jsonb().$type<ClinicDetails['closedDates']>().notNull(),
  isOpen: boolean().notNull(),
});

export const clinicBookings = pgTable(
  'clinic_bookings',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner().notNull(),
    kitId: text()
      .notNull()
      .references(() => kits.id, { onDelete: 'cascade' }),
    clinicId: uuid()
      .notNull()
      .references(() => clinics.id),
    slotStart: moment().notNull(),
    status: text().$type<BookingStatus>().notNull(),
    code: text().notNull().unique(),
    /** When it took its present slot. */
    bookedAt: moment().notNull(),
    /** When the customer is next due a message: the reminder, then word that they missed it. */
    followUpAt: moment(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.kitId),
    uniqueIndex('one_booking_a_kit')
      .on(table.kitId)
      .where(sql`${table.status} <> 'cancelled'`),
    index()
      .on(table.clinicId, table.slotStart)
      .where(sql`${table.status} = 'booked'`),
    index()
      .on(table.followUpAt)
      .where(sql`${table.status} = 'booked'`),
  ],
);

export type ClinicRow = typeof clinics.$inferSelect;
export type BookingRow = typeof clinicBookings.$inferSelect;
