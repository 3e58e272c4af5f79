import type { Order, Quote, TestPackage } from '@rowan/core/billing/order';
import { type Declined, PAYMENTS_NOT_SET_UP } from '@rowan/core/billing/payment';
import type { Subscription } from '@rowan/core/billing/subscription';
import { api } from './api';

export interface OrderToPay extends Order, Quote {
  /** Paying again with the same id takes no more money, and gives the same `paymentRef`. */
  attemptId: string;
}

export interface BillingService {
  canPay: boolean;
  quote(order: TestPackage): Promise<Quote>;
  /** Takes the money through the phone's wallet. Rejects when it cannot tell whether it did. */
  pay(order: OrderToPay): Promise<{ paymentRef: string } | Declined>;
  retry(subscriptionId: string): Promise<Subscription>;
  cancel(subscriptionId: string): Promise<Subscription>;
}

/** All that needs only our own server. A wallet replaces `canPay` and `pay`. */
export const billingWithoutWallet: BillingService = {
  canPay: false,
  quote: ({ markerCodes, collection }) => api.post('/orders/quote', { markerCodes, collection }),
  pay: async () => ({ declined: true, reason: PAYMENTS_NOT_SET_UP }),
  retry: (subscriptionId) => api.patch('/subscription', { action: 'retry', subscriptionId }),
  cancel: (subscriptionId) => api.patch('/subscription', { action: 'cancel', subscriptionId }),
};
