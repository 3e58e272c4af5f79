import type { PushDevice } from '@rowan/core/notifications/device';
import type { NotificationKind } from '@rowan/core/notifications/notification';
import type { NotificationPreferences } from '@rowan/core/notifications/preferences';
import type { StaffRole } from '@rowan/core/roles';
import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/account.tables';
import { bytes, moment, sealed } from '../database/columns';
import { sessions } from '../sign-in/sign-in.tables';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner().notNull(),
    /** Orders the inbox, since one cause can write two messages in the same millisecond. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    kind: text().$type<NotificationKind>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    route: text().notNull(),
    createdAt: moment().notNull(),
    readAt: moment(),
    pushHeldUntil: moment(),
  },
  (table) => [
    index().on(table.userId, table.position),
    index()
      .on(table.pushHeldUntil)
      .where(sql`${table.pushHeldUntil} is not null`),
  ],
);

/** A customer with no row has the defaults. */
export const notificationPreferences = pgTable('notification_preferences', {
  userId: owner().primaryKey(),
  chosen: jsonb().$type<NotificationPreferences>().notNull(),
});

/** A device goes with its session, so a phone that is signed out gets no more pushes. */
export const pushDevices = pgTable(
  'push_devices',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: owner().notNull(),
    tokenHash: bytes().notNull().unique(),
    sealedDevice: sealed<PushDevice>().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** An alert is kept only until everyone in its role has been emailed. */
export const staffAlerts = pgTable('staff_alerts', {
  id: uuid().primaryKey().defaultRandom(),
  role: text().$type<StaffRole>().notNull(),
  subject: text().notNull(),
  text: text().notNull(),
  sentTo: uuid().array().notNull().default([]),
});
