import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database, onlyRow } from '../database/database';
import { type Sealed, Vault } from '../encryption/vault';
import { Clock } from '../platform/clock';
import { savedContent, type SavedItem } from './content.tables';

@Injectable()
export class SavedService {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly clock: Clock,
  ) {}

  async idsOf(userId: string): Promise<Set<string>> {
    const rows = await this.db.select().from(savedContent).where(eq(savedContent.userId, userId));
    return new Set(rows.flatMap((row) => this.open(row)).map(({ contentId }) => contentId));
  }

  add(userId: string, contentId: string): Promise<void> {
    const savedAt = this.clock.now().toISOString();
    return this.change(userId, (items) =>
      items.some((item) => item.contentId === contentId)
        ? items
        : [...items, { contentId, savedAt }],
    );
  }

  remove(userId: string, contentId: string): Promise<void> {
    return this.change(userId, (items) => items.filter((item) => item.contentId !== contentId));
  }

  private change(userId: string, revise: (items: SavedItem[]) => SavedItem[]): Promise<void> {
    return this.db.transaction(async (tx) => {
      // This locks the row, new or not, so that saves which arrive together take turns.
      const row = await tx
        .insert(savedContent)
        .values({ userId, sealedItems: this.seal(userId, []) })
        .onConflictDoUpdate({ target: savedContent.userId, set: { userId } })
        .returning()
        .then(onlyRow);
      await tx
        .update(savedContent)
        .set({ sealedItems: this.seal(userId, revise(this.open(row))) })
        .where(eq(savedContent.userId, userId));
    });
  }

  private open({ userId, sealedItems }: typeof savedContent.$inferSelect): SavedItem[] {
    return this.vault.open(savedContent.sealedItems, userId, sealedItems);
  }

  private seal(userId: string, items: SavedItem[]): Sealed<SavedItem[]> {
    return this.vault.seal(savedContent.sealedItems, userId, items);
  }
}
