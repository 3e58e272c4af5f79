import type { SyncArea } from '@rowan/core/sync';
import { eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import * as tables from '../database/schema';

const rowsOwnedBy = (owner: AnyPgColumn): SQL =>
  sql`${owner.table} where ${eq(owner, sql.placeholder('userId'))}`;

const bookings = rowsOwnedBy(tables.clinicBookings.userId);
const bookedClinics = sql`${tables.clinics} where id in (select clinic_id from ${bookings})`;

/** The rows that each area's answer is made from. A change to any of them gives a new version. */
export const SYNC_SOURCES: Record<SyncArea, SQL[]> = {
  account: [rowsOwnedBy(tables.users.id)],

  profile: [rowsOwnedBy(tables.profiles.userId)],

  subscription: [rowsOwnedBy(tables.subscriptions.userId), rowsOwnedBy(tables.payments.userId)],

  kits: [rowsOwnedBy(tables.kits.userId), bookings, bookedClinics],

  results: [rowsOwnedBy(tables.resultSets.userId)],

  plans: [rowsOwnedBy(tables.plans.userId)],

  content: [
    rowsOwnedBy(tables.profiles.userId),
    rowsOwnedBy(tables.resultSets.userId),
    rowsOwnedBy(tables.savedContent.userId),
    sql`${tables.contentItems} where ${isNotNull(tables.contentItems.publication)}`,
  ],

  inbox: [
    rowsOwnedBy(tables.notifications.userId),
    rowsOwnedBy(tables.notificationPreferences.userId),
  ],
};
