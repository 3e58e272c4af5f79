import type { MediaKind } from '@rowan/core/content/media';
import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { bytes } from '../database/columns';

export const media = pgTable('media', {
  /** Made from a hash of the bytes, so a file is stored once and can be cached for ever. */
  url: text().primaryKey(),
  kind: text().$type<MediaKind>().notNull(),
  contentType: text().notNull(),
  size: integer().notNull(),
  seconds: integer(),
});

export type MediaRow = typeof media.$inferSelect;

/** A file is kept in pieces, so that any part of it can be read without the rest. */
export const mediaChunks = pgTable(
  'media_chunks',
  {
    url: text()
      .notNull()
      .references(() => media.url, { onDelete: 'cascade' }),
    firstByte: integer().notNull(),
    bytes: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.url, table.firstByte] })],
);
