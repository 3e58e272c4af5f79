import type { LabNotes } from '@rowan/core/lab/held-messages';
import type { DraftMarkerResult } from '@rowan/core/results/marker-result';
import type { Report } from '@rowan/core/results/result-set';
import type { FlagDecisions } from '@rowan/core/reviews/decisions';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, smallint, unique, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/account.tables';
import type { Guidance } from '../clinical/advice/advise';
import { moment, sealed } from '../database/columns';
import { resultSets } from '../results/results.tables';
import { staff } from '../staff/staff.tables';

const resultSet = () => uuid().references(() => resultSets.id, { onDelete: 'cascade' });
const author = () =>
  uuid()
    .notNull()
    .references(() => staff.id);

/** Each complete answer from the lab: the first, then one a correction. Only a GP reads these. */
export const resultRevisions = pgTable(
  'result_revisions',
  {
    id: uuid().primaryKey(),
    userId: owner().notNull(),
    resultSetId: resultSet().notNull(),
    revision: integer().notNull(),
    sealedMarkers: sealed<DraftMarkerResult[]>().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [unique().on(table.resultSetId, table.revision), index().on(table.userId)],
);

/** What a GP was last shown of a revision. Nothing else can be released. */
export interface Shown {
  flags: FlagDecisions;
  digest: string;
  lab: LabNotes;
  sameDayValues: string[];
}

/** Where a result set stands with the GPs. It changes only while its kit is locked. */
export const reviews = pgTable(
  'reviews',
  {
    resultSetId: resultSet().primaryKey(),
    userId: owner().notNull(),
    revision: integer().notNull(),
    /** The plan actions that GPs took out of its releases. A correction does not bring them back. */
    sealedRemovedActions: sealed<string[]>(),
    /** Set while the result is in the queue, as are the columns below. */
    waitingSince: moment(),
    /** A place in REFERRALS. It is not sealed, because the queue is sorted by it. */
    urgency: smallint(),
    lateAlertAt: moment(),
    claimedBy: uuid().references(() => staff.id),
    claimedAt: moment(),
    sealedShown: sealed<Shown>(),
  },
  (table) => [
    index().on(table.userId),
    index('reviews_queue')
      .on(table.urgency.desc().nullsFirst(), table.waitingSince)
      .where(sql`${table.waitingSince} is not null`),
    index('reviews_not_yet_alerted')
      .on(table.waitingSince)
      .where(sql`${table.waitingSince} is not null and ${table.lateAlertAt} is null`),
  ],
);

export type ReviewRow = typeof reviews.$inferSelect;

export const OUT_OF_QUEUE = {
  waitingSince: null,
  urgency: null,
  lateAlertAt: null,
  claimedBy: null,
  claimedAt: null,
  sealedShown: null,
} satisfies Partial<ReviewRow>;

export interface Call {
  reached: boolean;
  note: string;
  /** The same-day values that were known at the time. */
  about: string[];
}

export const reviewContacts = pgTable(
  'review_contacts',
  {
    id: uuid().primaryKey(),
    userId: owner().notNull(),
    resultSetId: resultSet().notNull(),
    staffId: author(),
    at: moment().notNull(),
    sealedCall: sealed<Call>().notNull(),
  },
  (table) => [index().on(table.resultSetId), index().on(table.userId)],
);

/** The clinical record: each report as a GP released it, kept when a correction replaces it. */
export const releases = pgTable(
  'releases',
  {
    id: uuid().primaryKey(),
    userId: owner().notNull(),
    resultSetId: resultSet().notNull(),
    revision: integer().notNull(),
    staffId: author(),
    at: moment().notNull(),
    sealedReport: sealed<Report>().notNull(),
  },
  (table) => [unique().on(table.resultSetId, table.revision), index().on(table.userId)],
);

export type PlanGuidance = Pick<Guidance, 'actions' | 'blockedActions' | 'actionCaution'>;

/** What plans and content picks must obey for a released result. Written only by a release. */
export const releasedGuidance = pgTable(
  'released_guidance',
  {
    resultSetId: resultSet().primaryKey(),
    userId: owner().notNull(),
    sealedGuidance: sealed<PlanGuidance>().notNull(),
  },
  (table) => [index().on(table.userId)],
);
