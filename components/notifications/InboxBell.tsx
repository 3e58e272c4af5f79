import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import { inboxStore, isUnread } from '@/stores/inbox';

export function InboxBell(): ReactNode {
  const unread = useStore(inboxStore, ({ data = [] }) => data.filter(isUnread).length);
  return (
    <IconButton
      variant="raised"
      icon="notifications-outline"
      label={unread > 0 ? `Inbox, ${unread} unread` : 'Inbox'}
      count={unread}
      onPress={() => router.navigate('/inbox')}
    />
  );
}
