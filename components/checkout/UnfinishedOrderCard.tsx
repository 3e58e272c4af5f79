import { isLive } from '@rowan/core/billing/subscription';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useSynced } from '@/hooks/useSynced';
import { useCheckout } from '@/stores/checkout';
import { subscriptionStore } from '@/stores/subscription';

/** For Home. It draws nothing unless a checkout was cut short after payment began. */
export function UnfinishedOrderCard(): ReactNode {
  const attempt = useCheckout((checkout) => checkout.attempt);
  const subscription = useSynced(subscriptionStore);
  if (!attempt || isLive(subscription)) return null;

  return (
    <Notice
      title="Your order isn't finished"
      message="Pick up where you left off. You won't be charged twice."
      action={{ label: 'Go to checkout', onPress: () => router.push('/checkout') }}
    />
  );
}
