import { isLive } from '@rowan/core/billing/subscription';
import { Redirect, router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { CheckoutForm } from '@/components/checkout/CheckoutForm';
import { Screen } from '@/components/ui/Screen';
import { useSynced } from '@/hooks/useSynced';
import { useCheckout } from '@/stores/checkout';
import { subscriptionStore } from '@/stores/subscription';

const NO_ADDRESS = { line1: '', line2: '', town: '', postcode: '' };

export default function CheckoutScreen(): ReactNode {
  const subscription = useSynced(subscriptionStore);
  const { choices, address, isOrdering, placed } = useCheckout();

  useEffect(() => {
    if (!placed) return;
    // Going back from the confirmation must not lead into the builder.
    router.dismissAll();
    router.push('/order-confirmed');
  }, [placed]);

  if (placed) return <Screen title="Checkout" />;
  if (isLive(subscription) && !isOrdering) return <Redirect href="/subscription" />;
  if (!choices) return <Redirect href="/builder" />;
  return (
    <CheckoutForm
      choices={choices}
      startingAddress={address ?? subscription?.address ?? NO_ADDRESS}
    />
  );
}
