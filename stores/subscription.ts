import type { SubscriptionAction } from '@rowan/core/billing/actions';
import type { Payment } from '@rowan/core/billing/payment';
import type { Subscription } from '@rowan/core/billing/subscription';
import { api } from '@/services/api';
import { nullIfNotFound } from '@/services/apiError';
import { services } from '@/services/services';
import { createSyncedStore } from './createSyncedStore';

/** Null until the customer's first order. */
export const subscriptionStore = createSyncedStore<Subscription | null>({
  area: 'subscription',
  load: () => api.get<Subscription>('/subscription').catch(nullIfNotFound),
});

export const paymentsStore = createSyncedStore<Payment[]>({
  area: 'subscription',
  name: 'payments',
  isLarge: true,
  load: () => api.get('/payments'),
});

function send(id: string, request: SubscriptionAction): Promise<Subscription> {
  if (request.action === 'retry') return services().billing.retry(id);
  if (request.action === 'cancel') return services().billing.cancel(id);
  return api.patch('/subscription', request);
}

export function actOnSubscription(id: string, request: SubscriptionAction): Promise<Subscription> {
  return subscriptionStore.write(send(id, request), (saved) => saved);
}
