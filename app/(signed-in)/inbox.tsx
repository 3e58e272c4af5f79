import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { InboxRow } from '@/components/notifications/InboxRow';
import { Awaiting } from '@/components/ui/Awaiting';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSynced } from '@/hooks/useSynced';
import { pullToRefresh } from '@/services/sync';
import { inboxStore, isUnread, markRead } from '@/stores/inbox';

export default function InboxScreen(): ReactNode {
  const items = useSynced(inboxStore);
  const unread = items?.filter(isUnread) ?? [];
  return (
    <Screen
      title="Inbox"
      onRefresh={pullToRefresh}
      right={
        <IconButton
          variant="raised"
          icon="options-outline"
          label="Notification settings"
          onPress={() => router.navigate('/account/notifications')}
        />
      }
      list={{
        data: items,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <InboxRow item={item} />,
        ListEmptyComponent: items ? (
          <EmptyState
            drawing="inbox"
            title="No messages yet"
            message="News of your kits, results, payments and clinic visits will be kept here."
          />
        ) : (
          <Awaiting store={inboxStore} />
        ),
      }}
    >
      {unread.length > 0 && (
        <Section
          title={`${unread.length} unread`}
          action={{ label: 'Mark all as read', onPress: () => markRead(unread) }}
        />
      )}
    </Screen>
  );
}
