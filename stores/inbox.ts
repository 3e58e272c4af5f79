import type { InboxItem, MarkRead } from '@rowan/core/notifications/notification';
import type { NotificationPreferences } from '@rowan/core/notifications/preferences';
import { api } from '@/services/api';
import { now } from '@/services/clock';
import { createSyncedStore } from './createSyncedStore';

export const isUnread = (item: InboxItem): boolean => item.readAt === null;

export const inboxStore = createSyncedStore<InboxItem[], MarkRead>({
  area: 'inbox',
  load: () => api.get('/notifications'),
  queued: {
    request: (body) => ({ method: 'POST', path: '/notifications/read', body }),
    apply: (items, { ids }) =>
      items.map((item) =>
        isUnread(item) && ids.includes(item.id) ? { ...item, readAt: now().toISOString() } : item,
      ),
  },
});

export const notificationPreferencesStore = createSyncedStore<
  NotificationPreferences,
  NotificationPreferences
>({
  area: 'inbox',
  name: 'notification-preferences',
  load: () => api.get('/notifications/preferences'),
  queued: {
    request: (body) => ({ method: 'PUT', path: '/notifications/preferences', body }),
    apply: (_saved, chosen) => chosen,
  },
});

export function markRead(items: Pick<InboxItem, 'id'>[]): Promise<void> {
  return inboxStore.queue({ ids: items.map(({ id }) => id) });
}
