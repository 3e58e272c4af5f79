import type { ContentItem } from '@rowan/core/content/item';
import { api } from '@/services/api';
import { createSyncedStore } from './createSyncedStore';

/** The whole feed, best match first, so any item opens with no wait. Saving works offline. */
export const contentStore = createSyncedStore<ContentItem[], Pick<ContentItem, 'id' | 'saved'>>({
  area: 'content',
  isLarge: true,
  load: () => api.get('/content'),
  queued: {
    request: ({ id, saved }) => ({ method: 'PUT', path: `/content/${id}/saved`, body: { saved } }),
    apply: (items, { id, saved }) =>
      items.map((item) => (item.id === id ? { ...item, saved } : item)),
  },
});
