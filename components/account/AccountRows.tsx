import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StatusBadge } from '@/components/subscription/StatusBadge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSynced } from '@/hooks/useSynced';
import { downloadMyData } from '@/stores/account';
import { subscriptionStore } from '@/stores/subscription';
import { AppLockRow } from './AppLockRow';

const opens = (route: string) => (): void => router.push(route);

export function AccountRows(): ReactNode {
  const subscription = useSynced(subscriptionStore);
  return (
    <>
      <ListGroup title="Your tests">
        <ListRow
          icon="repeat-outline"
          title="Subscription"
          value={subscription && <StatusBadge status={subscription.status} />}
          onPress={opens('/subscription')}
        />
        <ListRow icon="cube-outline" title="Kits" onPress={opens('/account/kits')} />
        <ListRow
          icon="card-outline"
          title="Payment history"
          onPress={opens('/subscription/payments')}
        />
      </ListGroup>
      <ListGroup title="Settings">
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          onPress={opens('/account/notifications')}
        />
        <ListRow
          icon="color-palette-outline"
          title="Appearance"
          onPress={opens('/account/appearance')}
        />
        <ListRow
          icon="phone-portrait-outline"
          title="Devices"
          onPress={opens('/account/devices')}
        />
        <AppLockRow />
      </ListGroup>
      <ListGroup title="Your data">
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={opens('/account/privacy')}
        />
        <ListRow
          icon="eye-outline"
          title="Who has seen my data"
          onPress={opens('/account/staff-access')}
        />
        <ListRow icon="download-outline" title="Download my data" onPress={downloadMyData} />
        <ListRow
          danger
          icon="trash-outline"
          title="Delete my account"
          onPress={opens('/account/delete')}
        />
      </ListGroup>
    </>
  );
}
