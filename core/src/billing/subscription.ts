import type { CalendarDate, Instant } from '../calendar';
import type { Kit } from '../kits/kit';
import type { Order } from './order';

export type SubscriptionStatus = 'active' | 'paused' | 'cancelled' | 'payment_failed';

export interface Schedule {
  status: SubscriptionStatus;
  /** The day on which the next kit is charged for and ordered. */
  nextDispatch: CalendarDate;
  /** The day of the month to go back to after a month too short to have it. */
  anchorDay: number;
  pausedUntil: CalendarDate | null;
  dispatchBeforePause: CalendarDate | null;
  /** How many scheduled charges for the next kit were declined. */
  declines: number;
  declineReason: string | null;
  nextRetry: CalendarDate | null;
}

export interface Subscription extends Order, Schedule {
  id: string;
  userId: string;
  priceGbp: number;
  /** The payment made at checkout. Renewals are charged to the same card. */
  paymentRef: string;
  createdAt: Instant;
}

export interface PlacedOrder {
  subscription: Subscription;
  kit: Kit;
}

/** A customer has one live subscription at most. */
export function isLive(subscription: Subscription | null | undefined): boolean {
  return Boolean(subscription) && subscription?.status !== 'cancelled';
}
