import type { ReactNode } from 'react';
import { Manager } from '@/components/subscription/Manager';
import { WithSubscription } from '@/components/subscription/WithSubscription';

export default function SubscriptionScreen(): ReactNode {
  return (
    <WithSubscription title="Subscription">
      {(subscription) => <Manager subscription={subscription} />}
    </WithSubscription>
  );
}
