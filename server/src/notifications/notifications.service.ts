import { Injectable } from '@nestjs/common';
import { INBOX_SIZE, type InboxItem, type Message } from '@rowan/core/notifications/notification';
import { channelsFor } from '@rowan/core/notifications/preferences';
import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import { Database, type Executor, onlyRow } from '../database/database';
import { Clock } from '../platform/clock';
import { EmailChannelService } from './email-channel.service';
import { notifications } from './notifications.tables';
import { holdPushUntil } from './overnight';
import { PreferencesService } from './preferences.service';
import { PushChannelService } from './push-channel.service';

@Injectable()
export class NotificationsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly preferences: PreferencesService,
    private readonly push: PushChannelService,
    private readonly email: EmailChannelService,
  ) {}

  /** Pass the transaction of whatever caused the message, so that both happen or neither does. */
  async notify(tx: Executor, userId: string, message: Message): Promise<void> {
    const createdAt = this.clock.now();
    const channels = channelsFor(message.kind, await this.preferences.get(userId, tx));
    const pushHeldUntil = channels.push ? holdPushUntil(message.kind, createdAt) : null;
    const { id } = await tx
      .insert(notifications)
      .values({ ...message, userId, createdAt, pushHeldUntil })
      .returning({ id: notifications.id })
      .then(onlyRow);
    if (channels.push && !pushHeldUntil) await this.push.queue(tx, userId, id);
    if (channels.email) await this.email.queue(tx, id);
  }

  async inbox(userId: string): Promise<InboxItem[]> {
    const rows = await this.db
      .select()
      .from(notifications)
      .where(eq(notifications.userId, userId))
      .orderBy(desc(notifications.position))
      .limit(INBOX_SIZE);
    return rows.map(({ id, kind, title, body, route, createdAt, readAt }) => ({
      id,
      kind,
      title,
      body,
      route,
      createdAt: createdAt.toISOString(),
      readAt: readAt?.toISOString() ?? null,
    }));
  }

  async markRead(userId: string, ids: string[]): Promise<void> {
    const isUnread = and(eq(notifications.userId, userId), isNull(notifications.readAt));
    await this.db
      .update(notifications)
      .set({ readAt: this.clock.now() })
      .where(and(isUnread, inArray(notifications.id, ids)));
  }
}
