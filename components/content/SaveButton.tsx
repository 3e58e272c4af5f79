import type { ContentItem } from '@rowan/core/content/item';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { contentStore } from '@/stores/content';

interface Props {
  item: ContentItem;
  variant?: 'plain' | 'raised';
}

export function SaveButton({ item: { id, title, saved }, variant }: Props): ReactNode {
  return (
    <IconButton
      variant={variant}
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      color={saved ? 'accent' : 'muted'}
      label={saved ? `Remove from saved: ${title}` : `Save: ${title}`}
      onPress={() => contentStore.queue({ id, saved: !saved })}
    />
  );
}
