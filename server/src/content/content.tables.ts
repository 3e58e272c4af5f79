import type { Audience, ContentStatus, Draft } from '@rowan/core/content/draft';
import type { ContentPage } from '@rowan/core/content/item';
import { integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/account.tables';
import { moment, sealed } from '../database/columns';

export interface Publication {
  page: ContentPage;
  audience: Audience;
}

/** Items are withdrawn and never deleted, so an empty table means a new database. */
export const contentItems = pgTable('content_items', {
  id: uuid().primaryKey().defaultRandom(),
  revision: integer().notNull().default(1),
  status: text().$type<ContentStatus>().notNull(),
  draft: json().$type<Draft>().notNull(),
  /** All that customers can see. It is null unless the item is published. */
  publication: json().$type<Publication>(),
  /** When it was first published. */
  publishedAt: moment(),
  updatedAt: moment().notNull(),
});

export type ContentRow = typeof contentItems.$inferSelect;

export interface SavedItem {
  contentId: string;
  savedAt: string;
}

/** What someone saves hints at their health, so the whole list is sealed as one value. */
export const savedContent = pgTable('saved_content', {
  userId: owner().primaryKey(),
  sealedItems: sealed<SavedItem[]>().notNull(),
});
