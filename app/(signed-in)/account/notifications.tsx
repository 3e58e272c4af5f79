import type { ReactNode } from 'react';
import { PreferenceGroups } from '@/components/notifications/PreferenceGroups';
import { PushOffNotice } from '@/components/notifications/PushOffNotice';
import { Awaiting } from '@/components/ui/Awaiting';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSynced } from '@/hooks/useSynced';
import { notificationPreferencesStore } from '@/stores/inbox';

export default function NotificationsScreen(): ReactNode {
  const chosen = useSynced(notificationPreferencesStore);
  return (
    <Screen title="Notifications">
      <Text color="muted">
        Every message goes to your inbox in the app. Notifications and emails never say what you
        tested or what was found.
      </Text>
      <PushOffNotice />
      {chosen ? (
        <PreferenceGroups chosen={chosen} />
      ) : (
        <Awaiting store={notificationPreferencesStore} />
      )}
    </Screen>
  );
}
