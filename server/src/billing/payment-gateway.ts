import { type Declined, PAYMENTS_NOT_SET_UP } from '@rowan/core/billing/payment';
import type { Pence } from '@rowan/core/money';

export interface Approved {
  paymentRef: string;
  amountPence: Pence;
}

export type Outcome = Approved | Declined;

export interface Confirmation {
  paymentRef: string;
  userId: string;
  expectedPence: Pence;
}

export interface Transfer {
  /** A second call of the same method with this key moves no money and gives the first answer. */
  key: string;
  paymentRef: string;
  amountPence: Pence;
}

/** A method that gets no definite answer rejects, and does so within a few seconds. */
export abstract class PaymentGateway {
  /** Gives the amount really taken on the phone. Declines a payment that is not this customer's. */
  abstract confirm(payment: Confirmation): Promise<Outcome>;

  /** Charges the card that made the payment `paymentRef`. */
  abstract chargeAgain(charge: Transfer): Promise<Outcome>;

  /** What became of the `chargeAgain` with this key, or null if it never arrived. */
  abstract lookUp(key: string): Promise<Outcome | null>;

  abstract refund(refund: Transfer): Promise<void>;
}

const notSetUp = (): Promise<never> => Promise.reject(new Error('No payment gateway is set up'));

/** A renewal gets no answer rather than a decline, which would in time cancel the subscription. */
export const noPaymentGateway: PaymentGateway = {
  confirm: () => Promise.resolve({ declined: true, reason: PAYMENTS_NOT_SET_UP }),
  chargeAgain: notSetUp,
  lookUp: notSetUp,
  refund: notSetUp,
};
