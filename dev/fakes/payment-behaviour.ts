import type { Declined } from '@rowan/core/billing/payment';
import { z } from 'zod';

/** `unreachable` fails before doing anything. `timeout` does the work and then loses the reply. */
const behaviour = z.enum(['approve', 'decline', 'slow', 'unreachable', 'timeout']);
export type PaymentBehaviour = z.infer<typeof behaviour>;

/** `wallet` is the phone's fake. `renewals` is the gateway's charges, look-ups and refunds. */
export const paymentSwitchesSchema = z.object({ wallet: behaviour, renewals: behaviour });
export type PaymentSwitches = z.infer<typeof paymentSwitchesSchema>;

export const SLOW_MS = 3_000;

export const CARD_DECLINED: Declined = { declined: true, reason: 'Your card was declined.' };
