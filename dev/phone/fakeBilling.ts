import { type BillingService, billingWithoutWallet } from '@/services/billing';
import { services } from '@/services/services';
import { behave, CARD_DECLINED, tokenIn, WALLET_HEADER } from '../fakes/payment-behaviour';

/** A phone cannot call the `/dev` routes, so every reply of the dev server carries the switch. */
async function walletSwitch(): Promise<string | null> {
  const { apiUrl, fetch } = services();
  const reply = await fetch(`${apiUrl}/health/live`, { method: 'GET' });
  return reply.headers.get(WALLET_HEADER);
}

/** Obeys a test token typed as the address's second line, or else `POST /dev/payments`. */
export const fakeBilling: BillingService = {
  ...billingWithoutWallet,
  canPay: true,

  async pay({ attemptId, address }) {
    const behaviour = tokenIn(address.line2) ?? tokenIn(await walletSwitch()) ?? 'approve';
    return behave(behaviour, () =>
      behaviour === 'decline' ? CARD_DECLINED : { paymentRef: `wallet-${attemptId}` },
    );
  },
};
