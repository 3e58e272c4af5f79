import type { Declined } from '@rowan/core/billing/payment';
import type { Pence } from '@rowan/core/money';
import type {
  Confirmation,
  Outcome,
  PaymentGateway,
  Transfer,
} from '@rowan/server/billing/payment-gateway';
import { behave, CARD_DECLINED, type PaymentSwitches, tokenIn } from './payment-behaviour';

/** Money that left a card. */
export interface Charge {
  /** The reference of the checkout payment, which stands for the card. */
  card: string;
  userId: string | null;
  amountPence: Pence;
  refundedPence: Pence;
}

const NOT_YOURS: Declined = { declined: true, reason: "We couldn't find that payment." };

/**
 * Any reference is a good payment unless it holds a test token (docs/billing.md lists them).
 * Nothing has to be registered first, so subscriptions keep renewing after a restart.
 */
export class FakePaymentGateway implements PaymentGateway {
  readonly switches: PaymentSwitches = { wallet: 'approve', renewals: 'approve' };
  readonly charges = new Map<string, Charge>();
  private readonly outcomes = new Map<string, Outcome>();
  private readonly refundKeys = new Set<string>();

  confirm({ paymentRef, userId, expectedPence }: Confirmation): Promise<Outcome> {
    const behaviour = tokenIn(paymentRef) ?? 'approve';
    return behave(behaviour, () => {
      if (behaviour === 'decline') return CARD_DECLINED;
      const amountPence = expectedPence - (paymentRef.includes('wrong-amount') ? 100 : 0);
      const charge = this.charges.get(paymentRef) ?? {
        card: paymentRef,
        userId,
        amountPence,
        refundedPence: 0,
      };
      this.charges.set(paymentRef, charge);
      return charge.userId === userId ? { paymentRef, amountPence: charge.amountPence } : NOT_YOURS;
    });
  }

  chargeAgain(charge: Transfer): Promise<Outcome> {
    return behave(this.switches.renewals, () => {
      const outcome = this.outcomes.get(charge.key) ?? this.take(charge);
      this.outcomes.set(charge.key, outcome);
      return outcome;
    });
  }

  lookUp(key: string): Promise<Outcome | null> {
    return behave(this.switches.renewals, () => this.outcomes.get(key) ?? null);
  }

  refund({ key, paymentRef, amountPence }: Transfer): Promise<void> {
    return behave(this.switches.renewals, () => {
      const charge = this.charges.get(paymentRef);
      if (charge && !this.refundKeys.has(key)) charge.refundedPence += amountPence;
      this.refundKeys.add(key);
    });
  }

  private take({ key, paymentRef: card, amountPence }: Transfer): Outcome {
    if (card.includes('expiring')) return { declined: true, reason: 'Your card has expired.' };
    if (this.switches.renewals === 'decline') return CARD_DECLINED;

    const paymentRef = `renewal-${key}`;
    this.charges.set(paymentRef, { card, userId: null, amountPence, refundedPence: 0 });
    return { paymentRef, amountPence };
  }
}
