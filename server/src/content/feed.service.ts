import { Injectable } from '@nestjs/common';
import type { ContentItem, SavedState } from '@rowan/core/content/item';
import { and, desc, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import { Database } from '../database/database';
import { notFound } from '../http/api-error';
import { contentItems, type Publication } from './content.tables';
import { isSuitable, matchOf, scoreOf } from './ranking';
import { ReadersService } from './readers.service';
import { SavedService } from './saved.service';

type Published = Publication & Pick<ContentItem, 'id' | 'publishedAt'>;

/** The customers' side of content. What is unsafe for someone reaches them by no route. */
@Injectable()
export class FeedService {
  constructor(
    private readonly db: Database,
    private readonly readers: ReadersService,
    private readonly saved: SavedService,
  ) {}

  async list(userId: string, only?: SQL): Promise<ContentItem[]> {
    const [published, reader, savedIds] = await Promise.all([
      this.published(only),
      this.readers.get(userId),
      this.saved.idsOf(userId),
    ]);
    return published
      .filter(({ audience }) => isSuitable(audience, reader))
      .sort((one, other) => scoreOf(other.audience, reader) - scoreOf(one.audience, reader))
      .map(({ id, publishedAt, page, audience }) => ({
        id,
        publishedAt,
        ...page,
        ...matchOf(audience, reader),
        saved: savedIds.has(id),
      }));
  }

  async get(userId: string, id: string): Promise<ContentItem> {
    const [item] = await this.list(userId, eq(contentItems.id, id));
    if (!item) throw notFound('item');
    return item;
  }

  /** Anything can be removed, even if it has been withdrawn since it was saved. */
  async setSaved(userId: string, id: string, saved: boolean): Promise<SavedState> {
    if (saved) {
      await this.get(userId, id);
      await this.saved.add(userId, id);
    } else {
      await this.saved.remove(userId, id);
    }
    return { saved };
  }

  /** Newest first, which is how equal matches stay. */
  private async published(only?: SQL): Promise<Published[]> {
    const { id, publication, publishedAt } = contentItems;
    const rows = await this.db
      .select({ id, publication, publishedAt })
      .from(contentItems)
      .where(and(isNotNull(publication), only))
      .orderBy(desc(publishedAt), sql`${publication} #>> '{page,title}'`);
    return rows.flatMap((row) =>
      row.publication && row.publishedAt
        ? { ...row.publication, id: row.id, publishedAt: row.publishedAt.toISOString() }
        : [],
    );
  }
}
