import type { Subscription } from '@rowan/core/billing/subscription';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Awaiting } from '@/components/ui/Awaiting';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSynced } from '@/hooks/useSynced';
import { pullToRefresh } from '@/services/sync';
import { subscriptionStore } from '@/stores/subscription';

interface Props {
  title: string;
  children: (subscription: Subscription) => ReactNode;
}

/** Draws the screen's loading, error and empty states until there is a subscription to show. */
export function WithSubscription({ title, children }: Props): ReactNode {
  const subscription = useSynced(subscriptionStore);
  if (subscription) return children(subscription);

  return (
    <Screen title={title} onRefresh={pullToRefresh}>
      {subscription === null ? (
        <EmptyState
          drawing="kit"
          title="No subscription yet"
          message="Choose what to test and how often, and we'll post you a kit."
          action={{ label: 'Build your first test', onPress: () => router.push('/builder') }}
        />
      ) : (
        <Awaiting store={subscriptionStore} />
      )}
    </Screen>
  );
}
