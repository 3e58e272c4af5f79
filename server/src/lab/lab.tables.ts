import type { Cause, LabMessageStatus } from '@rowan/core/lab/intake';
import type { Reading } from '@rowan/core/markers/flag';
import { inArray, sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/account.tables';
import { bytes, moment, sealed } from '../database/columns';
import { kits } from '../kits/kits.tables';
import { partners } from '../partners/partners.tables';
import type { Answers } from './rules/answers';
import type { KitMessage } from './rules/by-kit';

/** What came of a message's last run. Only `causes` and the two references are for operations. */
export interface Summary {
  messageId: string | null;
  orderId: string | null;
  causes: Cause[];
  notesForGp: string[];
  sameDay: Reading[];
}

const lab = () =>
  uuid()
    .notNull()
    .references(() => partners.id);

/** One row for each kit that a message is about. If it is unclear whose it is, it has no owner. */
export const labMessages = pgTable(
  'lab_messages',
  {
    id: uuid().primaryKey(),
    labId: lab(),
    userId: owner(),
    kitId: text().references(() => kits.id, { onDelete: 'cascade' }),
    /** A hash of the lab, message ID and kit. Values stay out of it, as they could be guessed. */
    resendKey: bytes().notNull(),
    status: text().$type<LabMessageStatus>().notNull(),
    /** It holds a same-day value that is not in the review queue. */
    isSameDay: boolean().notNull(),
    /** Stays set, whatever becomes of the message, until a GP says what they did about that value. */
    needsGp: boolean().notNull(),
    sealedMessage: sealed<KitMessage>().notNull(),
    sealedSummary: sealed<Summary>().notNull(),
    sealedDismissal: sealed<string>(),
    sealedGpNote: sealed<string>(),
    receivedAt: moment().notNull(),
    dismissedAt: moment(),
  },
  (table) => [
    index().on(table.userId, table.receivedAt),
    index().on(table.kitId, table.receivedAt),
    index().on(table.resendKey),
    index('lab_messages_open_index')
      .on(table.isSameDay.desc().nullsFirst(), table.status, table.receivedAt)
      .where(sql`${table.status} in ('held', 'waiting')`),
    index('lab_messages_dismissed_index')
      .on(table.dismissedAt)
      .where(sql`${table.status} = 'dismissed'`),
    index('lab_messages_needs_gp_index')
      .on(table.receivedAt)
      .where(sql`${table.needsGp}`),
  ],
);

export const IS_OPEN = inArray(labMessages.status, ['held', 'waiting']);

export type LabMessageRow = typeof labMessages.$inferSelect;

/** What the labs have said of a kit so far. It becomes a revision once it is complete. */
export const labAnswers = pgTable(
  'lab_answers',
  {
    kitId: text()
      .primaryKey()
      .references(() => kits.id, { onDelete: 'cascade' }),
    userId: owner().notNull(),
    sealedAnswers: sealed<Answers>().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const labCodes = pgTable(
  'lab_codes',
  {
    labId: lab(),
    /** In capitals. */
    labCode: text().notNull(),
    /** `null` for a test that Rowan does not report, which reaches the GP as a note. */
    markerCode: text(),
  },
  (table) => [primaryKey({ columns: [table.labId, table.labCode] })],
);
