import { setTimeout as sleep } from 'node:timers/promises';
import type { Declined } from '@rowan/core/billing/payment';
import type { Pence } from '@rowan/core/money';
import type {
  Confirmation,
  Outcome,
  PaymentGateway,
  Transfer,
} from '@rowan/server/billing/payment-gateway';
import {
  CARD_DECLINED,
  type PaymentBehaviour,
  type PaymentSwitches,
  SLOW_MS,
} from './payment-behaviour';

/** Money that left a card. */
export interface Charge {
  /** The reference of the checkout payment, which stands for the card. */
  card: string;
  userId: string | null;
  amountPence: Pence;
  refundedPence: Pence;
}

const NOT_YOURS: Declined = { declined: true, reason: 'We couldn’t find that payment.' };

const hasToken = (paymentRef: string, token: string): boolean =>
  paymentRef.toLowerCase().replaceAll('_', '-').includes(token);

const TOKENS: PaymentBehaviour[] = ['decline', 'unreachable', 'slow'];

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
    const behaviour = TOKENS.find((token) => hasToken(paymentRef, token)) ?? 'approve';
    return answer(behaviour, () => {
      if (behaviour === 'decline') return CARD_DECLINED;
      const amountPence = expectedPence - (hasToken(paymentRef, 'wrong-amount') ? 100 : 0);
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
    return answer(this.switches.renewals, () => {
      const outcome = this.outcomes.get(charge.key) ?? this.take(charge);
      this.outcomes.set(charge.key, outcome);
      return outcome;
    });
  }

  lookUp(key: string): Promise<Outcome | null> {
    return answer(this.switches.renewals, () => this.outcomes.get(key) ?? null);
  }

  refund({ key, paymentRef, amountPence }: Transfer): Promise<void> {
    return answer(this.switches.renewals, () => {
      const charge = this.charges.get(paymentRef);
      if (charge && !this.refundKeys.has(key)) charge.refundedPence += amountPence;
      this.refundKeys.add(key);
    });
  }

  private take({ key, paymentRef: card, amountPence }: Transfer): Outcome {
    if (hasToken(card, 'expiring')) return { declined: true, reason: 'Your card has expired.' };
    if (this.switches.renewals === 'decline') return CARD_DECLINED;

    const paymentRef = `renewal-${key}`;
    this.charges.set(paymentRef, { card, userId: null, amountPence, refundedPence: 0 });
    return { paymentRef, amountPence };
  }
}

async function answer<Answer>(behaviour: PaymentBehaviour, work: () => Answer): Promise<Answer> {
  if (behaviour === 'unreachable') throw new Error('The fake payment gateway is unreachable');
  if (behaviour === 'slow') await sleep(SLOW_MS);
  const result = work();
  if (behaviour === 'timeout') throw new Error('The fake payment gateway timed out');
  return result;
}
