import { isLive, type Subscription } from '@rowan/core/billing/subscription';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { pullToRefresh } from '@/services/sync';
import { PackageDetails } from './PackageDetails';
import { PaymentFailedCard } from './PaymentFailedCard';
import { ScheduleActions } from './ScheduleActions';
import { StatusCard } from './StatusCard';

export function Manager({ subscription }: { subscription: Subscription }): ReactNode {
  const orderAgain = <Button label="Order a new test" onPress={() => router.push('/builder')} />;
  return (
    <Screen
      title="Subscription"
      onRefresh={pullToRefresh}
      footer={!isLive(subscription) && orderAgain}
    >
      <PaymentFailedCard />
      <StatusCard subscription={subscription} />
      {isLive(subscription) && (
        <>
          <PackageDetails subscription={subscription} />
          <ScheduleActions subscription={subscription} />
        </>
      )}
      <ListGroup>
        <ListRow
          icon="receipt-outline"
          title="Payment history"
          onPress={() => router.push('/subscription/payments')}
        />
      </ListGroup>
    </Screen>
  );
}
