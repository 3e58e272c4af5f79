import type { ContentItem } from '@rowan/core/content/item';
import { type ReactNode, useState } from 'react';
import { ContentCard } from '@/components/content/ContentCard';
import { EmptyFeed } from '@/components/content/EmptyFeed';
import { FeedFilters, NO_FILTER, passes } from '@/components/content/FeedFilters';
import { SavedFootnote } from '@/components/content/SavedFootnote';
import { Awaiting } from '@/components/ui/Awaiting';
import { TabScreen } from '@/components/ui/TabScreen';
import { useSynced } from '@/hooks/useSynced';
import { pullToRefresh } from '@/services/sync';
import { contentStore } from '@/stores/content';

export default function ContentTab(): ReactNode {
  const [filter, setFilter] = useState(NO_FILTER);
  const items = useSynced(contentStore)?.filter((item) => passes(item, filter));
  const isSavedList = filter.shelf === 'saved';
  return (
    <TabScreen<ContentItem>
      title="Content"
      onRefresh={pullToRefresh}
      list={
        items && {
          data: items,
          keyExtractor: ({ id }) => id,
          renderItem: ({ item, index }) => (
            <ContentCard item={item} isLead={index === 0 && !isSavedList} />
          ),
          ListEmptyComponent: <EmptyFeed filter={filter} onChange={setFilter} />,
          ListFooterComponent: isSavedList && items.length > 0 ? SavedFootnote : null,
        }
      }
    >
      {items ? (
        <FeedFilters filter={filter} onChange={setFilter} />
      ) : (
        <Awaiting store={contentStore} />
      )}
    </TabScreen>
  );
}
