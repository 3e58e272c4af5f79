import type { ReactNode } from 'react';
import { ChangeAddress } from '@/components/subscription/ChangeAddress';
import { WithSubscription } from '@/components/subscription/WithSubscription';

export default function ChangeAddressScreen(): ReactNode {
  return (
    <WithSubscription title="Delivery address">
      {(subscription) => <ChangeAddress subscription={subscription} />}
    </WithSubscription>
  );
}
