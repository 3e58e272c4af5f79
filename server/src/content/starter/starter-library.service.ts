import { readFile } from 'node:fs/promises';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { type Draft, draftSchema } from '@rowan/core/content/draft';
import { sql } from 'drizzle-orm';
import { cite } from '../../clinical/sources';
import { Database, type Transaction } from '../../database/database';
import { inspect } from '../../media/media-file';
import { MediaService } from '../../media/media.service';
import { serverPath } from '../../paths';
import { Clock } from '../../platform/clock';
import { contentItems } from '../content.tables';
import { toPublication } from '../publication';
import { HABIT_ARTICLES } from './habit-articles';
import { MARKER_ARTICLES } from './marker-articles';
import { RECIPES } from './recipes';
import type { StarterItem } from './starter-item';

const ITEMS = [
  ...[...MARKER_ARTICLES, ...HABIT_ARTICLES].map((item) => ({ ...item, type: 'article' })),
  ...RECIPES.map((item) => ({ ...item, type: 'recipe' })),
];

/** Publishes the starter library into a new database. From then on it is the editors'. */
@Injectable()
export class StarterLibrary implements OnApplicationBootstrap {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly media: MediaService,
  ) {}

  onApplicationBootstrap(): Promise<void> {
    return this.db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('rowan starter library'))`);
      if ((await tx.$count(contentItems)) > 0) return;

      const now = this.clock.now();
      const rows: (typeof contentItems.$inferInsert)[] = [];
      for (const item of ITEMS) {
        const draft = await this.toDraft(tx, item);
        const publication = toPublication(draft);
        rows.push({ status: 'published', draft, publication, publishedAt: now, updatedAt: now });
      }
      await tx.insert(contentItems).values(rows);
    });
  }

  private async toDraft(tx: Transaction, item: StarterItem): Promise<Draft> {
    const bytes = await readFile(serverPath('starter-artwork', `${item.artwork}.webp`));
    const image = await inspect('image', bytes);
    await this.media.store(tx, image);

    const sources = item.sources.map((id) => cite(id).source);
    return draftSchema.parse({ ...item, sources, imageUrl: image.url });
  }
}
