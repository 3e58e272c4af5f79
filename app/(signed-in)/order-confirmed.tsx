import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Confirmation } from '@/components/checkout/Confirmation';
import { useCheckout } from '@/stores/checkout';

export default function OrderConfirmedScreen(): ReactNode {
  const placed = useCheckout((checkout) => checkout.placed);
  return placed ? <Confirmation {...placed} /> : <Redirect href="/subscription" />;
}
