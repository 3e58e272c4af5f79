import { Injectable } from '@nestjs/common';
import { desc, eq, inArray, sql } from 'drizzle-orm';
import { Database } from '../../database/database';
import {
  contentItems,
  notifications,
  pushDevices,
  savedContent,
  sessions,
} from '../../database/schema';
import { Vault } from '../../encryption/vault';
import { PreferencesService } from '../../notifications/preferences.service';

/** What a customer has saved, been sent and signed in on. */
@Injectable()
export class AppRecords {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly preferences: PreferencesService,
  ) {}

  async of(userId: string): Promise<object> {
    return {
      savedContent: await this.savedContent(userId),
      notifications: await this.notifications(userId),
      notificationPreferences: await this.preferences.get(userId),
      devices: await this.devices(userId),
    };
  }

  private async savedContent(userId: string): Promise<object[]> {
    const [row] = await this.db.select().from(savedContent).where(eq(savedContent.userId, userId));
    const saved = row ? this.vault.open(savedContent.sealedItems, userId, row.sealedItems) : [];
    const ids = saved.map(({ contentId }) => contentId);
    const items = await this.db
      .select({ id: contentItems.id, title: sql`${contentItems.publication} #>> '{page,title}'` })
      .from(contentItems)
      .where(inArray(contentItems.id, ids));
    const titles = new Map(items.map(({ id, title }) => [id, title]));
    return saved.map((item) => ({ ...item, title: titles.get(item.contentId) }));
  }

  private notifications(userId: string): Promise<object[]> {
    const { title, body, createdAt, readAt } = notifications;
    return this.db
      .select({ title, body, createdAt, readAt })
      .from(notifications)
      .where(eq(notifications.userId, userId))
      .orderBy(desc(notifications.position));
  }

  private devices(userId: string): Promise<object[]> {
    return this.db
      .select({
        name: sessions.deviceName,
        signedInAt: sessions.createdAt,
        getsNotifications: sql`${pushDevices.sessionId} is not null`,
      })
      .from(sessions)
      .leftJoin(pushDevices, eq(pushDevices.sessionId, sessions.id))
      .where(eq(sessions.userId, userId))
      .orderBy(desc(sessions.createdAt));
  }
}
