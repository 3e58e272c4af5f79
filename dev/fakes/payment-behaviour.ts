import type { Declined } from '@rowan/core/billing/payment';
import { z } from 'zod';

/** `unreachable` fails before doing anything. `timeout` does the work and then loses the reply. */
const behaviour = z.enum(['approve', 'decline', 'slow', 'unreachable', 'timeout']);
export type PaymentBehaviour = z.infer<typeof behaviour>;

/** `wallet` is the phone's fake. `renewals` is the gateway's charges, look-ups and refunds. */
export const paymentSwitchesSchema = z.object({ wallet: behaviour, renewals: behaviour });
export type PaymentSwitches = z.infer<typeof paymentSwitchesSchema>;

const SLOW_MS = 3_000;

export const CARD_DECLINED: Declined = { declined: true, reason: 'Your card was declined.' };

export const WALLET_HEADER = 'x-dev-wallet';

/** A test token is the name of a behaviour, anywhere in some text. */
export function tokenIn(text: string | null): PaymentBehaviour | undefined {
  return behaviour.options.find((token) => text?.toLowerCase().includes(token));
}

export async function behave<Answer>(how: PaymentBehaviour, work: () => Answer): Promise<Answer> {
  if (how === 'unreachable') throw new Error('The fake payment service is unreachable');
  if (how === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
  const answer = work();
  if (how === 'timeout') throw new Error('The fake payment service timed out');
  return answer;
}
