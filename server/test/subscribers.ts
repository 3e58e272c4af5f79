import type { PaidOrder } from '@rowan/core/billing/order';
import type { Kit } from '@rowan/core/kits/kit';
import type { InboxItem } from '@rowan/core/notifications/notification';
import { type Customer, newCustomer } from '@rowan/dev/harness/customers';
import { orderKit, setPayments } from '@rowan/dev/harness/orders';
import type { ThrowawayServer } from '@rowan/dev/server/throwaway-server';
import { eq } from 'drizzle-orm';
import { onTestFinished } from 'vitest';
import { users } from '../src/account/account.tables';

export const noonOn = (date: string) => new Date(`${date}T12:00:00Z`);

/** What the gateway, not our own ledger, says was taken from a card and given back. */
export function chargesTo({ fakes }: ThrowawayServer, card: string) {
  return [...fakes.paymentGateway.charges.values()].filter((charge) => charge.card === card);
}

export async function setLeaving({ db }: ThrowawayServer, customer: Customer, isLeaving: boolean) {
  const deletionRequestedAt = isLeaving ? noonOn('2027-02-14') : null;
  await db.update(users).set({ deletionRequestedAt }).where(eq(users.email, customer.email));
}

/** Orders on 15 January 2027, at £48 a month. They are gone when the test ends. */
export async function newSubscriber(server: ThrowawayServer, order: Partial<PaidOrder> = {}) {
  server.fakes.clock.moveTo(noonOn('2027-01-15'));
  const customer = await newCustomer(server.world);
  const { subscription, kit } = await orderKit(customer, { frequencyMonths: 1, ...order });
  onTestFinished(async () => {
    await server.db.delete(users).where(eq(users.id, subscription.userId));
    await setPayments(server.world, { renewals: 'approve' });
  });

  return {
    customer,
    id: subscription.id,
    card: subscription.paymentRef,
    firstKit: kit,
    subscription: () => customer.get('/subscription'),
    act: (request: object) => customer.send('PATCH', '/subscription', request),

    async messages(title: string) {
      const inbox = await customer.get<InboxItem[]>('/notifications');
      return inbox.filter((message) => message.title === title).map(({ body }) => body);
    },

    /** Everything since the first order. */
    async renewals() {
      const charges = chargesTo(server, subscription.paymentRef).slice(1);
      const kits = await customer.get<Kit[]>('/kits');
      return {
        charges: charges.length,
        refunds: charges.filter((charge) => charge.refundedPence === charge.amountPence).length,
        kits: kits.filter(({ id, status }) => id !== kit.id && status !== 'cancelled').length,
      };
    },
  };
}

export const NO_RENEWAL = { charges: 0, refunds: 0, kits: 0 };
export const ONE_RENEWAL = { charges: 1, refunds: 0, kits: 1 };
export const REFUNDED_RENEWAL = { charges: 1, refunds: 1, kits: 0 };
