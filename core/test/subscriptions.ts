import { NOT_DECLINED, NOT_PAUSED } from '../src/billing/schedule';
import type { Subscription } from '../src/billing/subscription';

/** Active, monthly, £29 and next due on 15 March 2027. */
export function subscription(changes: Partial<Subscription> = {}): Subscription {
  return {
    id: 'subscription',
    userId: 'user',
    status: 'active',
    markerCodes: ['vitamin_d'],
    collection: 'home',
    frequencyMonths: 1,
    address: { line1: '1 Sample Street', line2: null, town: 'London', postcode: 'N1C 4AG' },
    priceGbp: 29,
    paymentRef: 'payment',
    nextDispatch: '2027-03-15',
    anchorDay: 15,
    createdAt: '2027-02-15T09:00:00.000Z',
    ...NOT_PAUSED,
    ...NOT_DECLINED,
    ...changes,
  };
}
