import { FREQUENCIES } from '@rowan/core/billing/order';
import type { Payment } from '@rowan/core/billing/payment';
import type { Subscription } from '@rowan/core/billing/subscription';
import { londonDate } from '@rowan/core/calendar';
import type { Kit } from '@rowan/core/kits/kit';
import { toPence } from '@rowan/core/money';
import type { Customer } from '@rowan/dev/harness/customers';
import { dispatchKit } from '@rowan/dev/harness/kits';
import { paidOrder, setPayments } from '@rowan/dev/harness/orders';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newSubscriber } from '../../test/subscribers';
import { testServer } from '../../test/test-server';
import { users } from '../account/account.tables';

const server = await testServer();
const { world } = server;
const { charges } = server.fakes.paymentGateway;

const request = fc.oneof(
  fc.constantFrom({ action: 'resume' }, { action: 'retry' }, { action: 'cancel' }),
  fc.integer({ min: 1, max: 3 }).map((months) => ({ action: 'pause', months })),
  fc.integer({ min: 1, max: 8 }).map((weeks) => ({ action: 'delay', weeks })),
  fc.record({
    action: fc.constant('change'),
    markerCodes: fc.subarray(['vitamin_d', 'hba1c', 'tsh'], { minLength: 1 }),
    frequencyMonths: fc.constantFrom(...FREQUENCIES.slice(0, 3)),
  }),
);

const step = fc.record({
  renewals: fc.constantFrom(
    'approve',
    'approve',
    'approve',
    'decline',
    'decline',
    'unreachable',
    'timeout',
  ),
  deed: fc.oneof(request, fc.constantFrom('order', 'ship', 'wait')),
  days: fc.constantFrom(0, 1, 4, 15, 31, 70),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const ascending = (amounts: number[]) => amounts.toSorted((one, other) => one - other);

async function perform(customer: Customer, deed: Step['deed']) {
  if (typeof deed === 'object') {
    expect((await customer.send('PATCH', '/subscription', deed)).status).not.toBe(500);
  } else if (deed === 'order') {
    expect(
      (await customer.send('POST', '/orders', paidOrder({ frequencyMonths: 1 }))).status,
    ).not.toBe(500);
  } else if (deed === 'ship') {
    const kits = await customer.get<Kit[]>('/kits');
    for (const kit of kits) if (kit.status === 'ordered') await dispatchKit(world, kit);
  }
}

async function expectNoChargeOutOfTurn(customer: Customer, days: number) {
  const { status, pausedUntil, nextDispatch } = await customer.get<Subscription>('/subscription');
  const before = charges.size;
  await world.advanceClock({ days });

  const today = londonDate(await world.now());
  const isPaused = pausedUntil !== null && today <= pausedUntil;
  const mayCharge = status !== 'cancelled' && !isPaused && nextDispatch <= today;
  expect(charges.size - before).toBeLessThanOrEqual(mayCharge ? 1 : 0);
}

async function expectBooksToBalance(customer: Customer) {
  const kits = (await customer.get<Kit[]>('/kits')).filter(({ status }) => status !== 'cancelled');
  const history = await customer.get<Payment[]>('/payments');
  const listed = (kind: Payment['kind']) =>
    history
      .filter((line) => line.kind === kind && line.status === 'succeeded')
      .map((line) => toPence(line.amountGbp));
  const taken = [...charges.values()];

  const kept = taken.map((charge) => charge.amountPence - charge.refundedPence).filter(Boolean);
  expect(ascending(kept)).toEqual(ascending(kits.map((kit) => toPence(kit.priceGbp))));
  expect(ascending(listed('charge'))).toEqual(ascending(taken.map((charge) => charge.amountPence)));
  expect(ascending(listed('refund'))).toEqual(
    ascending(taken.map((charge) => charge.refundedPence).filter(Boolean)),
  );
}

test(
  'over years of random actions and faults, money and kits balance and nothing is charged out of turn',
  { timeout: 240_000 },
  async () => {
    const life = fc.array(step, { minLength: 50, maxLength: 50 });
    const property = fc.asyncProperty(life, async (steps) => {
      await server.db.delete(users);
      charges.clear();
      const { customer } = await newSubscriber(server);

      for (const { renewals, deed, days } of steps) {
        await setPayments(world, { renewals });
        await perform(customer, deed);
        await expectNoChargeOutOfTurn(customer, days);
        // While the gateway is down, a charge or a refund may rightly be waiting for its answer.
        if (renewals === 'approve') await expectBooksToBalance(customer);
      }
    });
    await fc.assert(property, { seed: 2027, numRuns: 2, endOnFailure: true });
  },
);
