import { isLive } from '@rowan/core/billing/subscription';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { Builder } from '@/components/builder/Builder';
import { useSynced } from '@/hooks/useSynced';
import { startCheckout, type TestChoices, useCheckout } from '@/stores/checkout';
import { subscriptionStore } from '@/stores/subscription';

const FIRST_TEST: TestChoices = { markerCodes: [], collection: 'home', frequencyMonths: 3 };

function goToCheckout(choices: TestChoices): void {
  startCheckout(choices);
  router.navigate('/checkout');
}

export default function BuilderScreen(): ReactNode {
  const subscription = useSynced(subscriptionStore);
  const choices = useCheckout((checkout) => checkout.choices);

  if (isLive(subscription)) return <Redirect href="/subscription/change" />;
  return (
    <Builder
      initial={choices ?? subscription ?? FIRST_TEST}
      finishLabel="Continue to checkout"
      onFinish={goToCheckout}
    />
  );
}
