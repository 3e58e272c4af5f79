import { Injectable } from '@nestjs/common';
import {
  DEFAULT_PREFERENCES,
  type NotificationPreferences,
} from '@rowan/core/notifications/preferences';
import { eq } from 'drizzle-orm';
import { Database, type Executor } from '../database/database';
import { notificationPreferences } from './notifications.tables';

@Injectable()
export class PreferencesService {
  constructor(private readonly db: Database) {}

  async get(userId: string, db: Executor = this.db): Promise<NotificationPreferences> {
    const [row] = await db
      .select()
      .from(notificationPreferences)
      .where(eq(notificationPreferences.userId, userId));
    return row?.chosen ?? DEFAULT_PREFERENCES;
  }

  async save(userId: string, chosen: NotificationPreferences): Promise<NotificationPreferences> {
    await this.db
      .insert(notificationPreferences)
      .values({ userId, chosen })
      .onConflictDoUpdate({ target: notificationPreferences.userId, set: { chosen } });
    return chosen;
  }
}
