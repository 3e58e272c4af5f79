import type { Instant } from '../calendar';

export const PAYMENTS_NOT_SET_UP =
  "Payments are not set up yet, so we can't take your order. You have not been charged.";

export interface Declined {
  declined: true;
  /** Fit to show to the customer. */
  reason: string;
}

/** One line of the payment history. */
export interface Payment {
  id: string;
  kind: 'charge' | 'refund';
  status: 'pending' | 'succeeded' | 'declined';
  amountGbp: number;
  at: Instant;
  kitId: string | null;
  /** Why a charge was declined or a refund was made. */
  reason: string | null;
}
