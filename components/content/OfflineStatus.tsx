import type { ContentItem } from '@rowan/core/content/item';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { progressOf, useDownloads } from '@/stores/downloads';

const BADGES = {
  done: { label: 'Available offline', tone: 'normal' },
  underWay: { label: 'Downloading', tone: 'neutral', icon: 'cloud-download-outline' },
  waiting: { label: 'Not downloaded yet', tone: 'caution', icon: 'cloud-offline-outline' },
} as const;

export function OfflineStatus({ item }: { item: ContentItem }): ReactNode {
  const progress = useDownloads((downloads) => progressOf(item, downloads));
  return item.saved ? <Badge {...BADGES[progress]} /> : null;
}
