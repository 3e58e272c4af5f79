import type { ReactNode } from 'react';
import { PaymentLine } from '@/components/subscription/PaymentLine';
import { Awaiting } from '@/components/ui/Awaiting';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSynced } from '@/hooks/useSynced';
import { pullToRefresh } from '@/services/sync';
import { paymentsStore } from '@/stores/subscription';

export default function PaymentHistoryScreen(): ReactNode {
  const payments = useSynced(paymentsStore);
  const empty = (
    <EmptyState
      drawing="inbox"
      title="No payments yet"
      message="Every charge and refund will be listed here."
    />
  );
  return (
    <Screen
      title="Payment history"
      onRefresh={pullToRefresh}
      list={{
        data: payments,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <PaymentLine payment={item} />,
        ListEmptyComponent: payments ? empty : <Awaiting store={paymentsStore} />,
      }}
    />
  );
}
