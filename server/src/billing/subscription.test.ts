import { dispatchKit } from '@rowan/dev/harness/kits';
import { orderKit, SAMPLE_ORDER, setPayments } from '@rowan/dev/harness/orders';
import { describe, expect, test } from 'vitest';
import { chargesTo, newSubscriber, NO_RENEWAL, noonOn, ONE_RENEWAL } from '../../test/subscribers';
import { testServer } from '../../test/test-server';

const server = await testServer();
const { world } = server;

const NEW_ADDRESS = { line1: '2 Sample Road', line2: null, town: 'Manchester', postcode: 'M1 1AE' };

test('an edit reaches the next kit and leaves the present one as it was ordered', async () => {
  const { customer, act } = await newSubscriber(server);
  await act({
    action: 'change',
    markerCodes: ['vitamin_d'],
    collection: 'clinic',
    address: NEW_ADDRESS,
  });
  await world.setClock(noonOn('2027-02-15'));
  expect(await customer.get('/kits')).toMatchObject([
    { markerCodes: ['vitamin_d'], collection: 'clinic', priceGbp: 64, address: NEW_ADDRESS },
    { collection: 'home', priceGbp: 48, address: SAMPLE_ORDER.address },
  ]);
});

test('a new frequency counts from the next dispatch', async () => {
  const { act, subscription } = await newSubscriber(server);
  await act({ action: 'change', frequencyMonths: 6 });
  await world.setClock(noonOn('2027-02-15'));
  expect(await subscription()).toMatchObject({ nextDispatch: '2027-08-15' });
});

test('a delay sent twice from the same date moves it once', async () => {
  const { act, subscription } = await newSubscriber(server);
  const delay = { action: 'delay', weeks: 2, from: '2027-02-15' };
  await Promise.all([act(delay), act(delay)]);
  expect(await subscription()).toMatchObject({ nextDispatch: '2027-03-01' });
});

test('the cut-off for a delay falls at midnight in London, not UTC', async () => {
  const { act } = await newSubscriber(server, { frequencyMonths: 6 });
  await world.setClock('2027-07-12T23:30:00Z');
  expect(await act({ action: 'delay', weeks: 1 })).toMatchObject({
    status: 409,
    body: { code: 'too_late_to_delay' },
  });
});

test.each([
  ['weeks', { action: 'delay', weeks: 9 }],
  ['weeks', { action: 'delay', weeks: 1.5 }],
  ['months', { action: 'pause', months: 0 }],
  ['months', { action: 'pause', months: 7 }],
  ['markerCodes', { action: 'change', markerCodes: [] }],
  ['action', { action: 'change' }],
  ['action', { action: 'skip' }],
])('a bad %s is refused by that name: %j', async (field, request) => {
  const { status, body } = await (await newSubscriber(server)).act(request);
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

describe('a pause', () => {
  async function pausedForTwoMonths() {
    const subscriber = await newSubscriber(server);
    await subscriber.act({ action: 'pause', months: 2 });
    return subscriber;
  }

  test('is confirmed in writing, with the next payment', async () => {
    const { messages } = await pausedForTwoMonths();
    expect(await messages('Your subscription is paused')).toEqual([
      expect.stringContaining('£48 on 15 April 2027'),
    ]);
  });

  test('stops charges and kits', async () => {
    const { renewals } = await pausedForTwoMonths();
    await world.setClock(noonOn('2027-03-14'));
    expect(await renewals()).toEqual(NO_RENEWAL);
  });

  test('ends by itself on its last day', async () => {
    const { subscription } = await pausedForTwoMonths();
    await world.setClock(noonOn('2027-03-15'));
    expect(await subscription()).toMatchObject({
      status: 'active',
      pausedUntil: null,
      nextDispatch: '2027-04-15',
    });
  });

  test('that ran out during an outage is followed by one renewal', async () => {
    const { renewals } = await pausedForTwoMonths();
    await world.setClock(noonOn('2027-07-01'));
    expect(await renewals()).toEqual(ONE_RENEWAL);
  });

  test('that is ended early brings back the old date', async () => {
    const { body } = await (await pausedForTwoMonths()).act({ action: 'resume' });
    expect(body).toMatchObject({ status: 'active', nextDispatch: '2027-02-15' });
  });
});

describe('cancelling', () => {
  test('voids a kit that has not been sent', async () => {
    const { customer, act } = await newSubscriber(server);
    await act({ action: 'cancel' });
    expect(await customer.get('/kits')).toMatchObject([{ status: 'cancelled' }]);
  });

  test('puts the refund above its charge in the payment history', async () => {
    const { customer, act, firstKit } = await newSubscriber(server);
    await act({ action: 'cancel' });
    await world.runJobs();
    expect(await customer.get('/payments')).toMatchObject([
      { kind: 'refund', status: 'succeeded', amountGbp: 48, kitId: firstKit.id },
      { kind: 'charge', status: 'succeeded', amountGbp: 48, kitId: firstKit.id },
    ]);
  });

  test.each(['unreachable', 'timeout'] as const)(
    "refunds once after the gateway's fault “%s” clears",
    async (renewals) => {
      const { act, card } = await newSubscriber(server);
      await setPayments(world, { renewals });
      await act({ action: 'cancel' });
      await world.runJobs();
      await setPayments(world, { renewals: 'approve' });
      await world.runJobs();
      expect(chargesTo(server, card)).toMatchObject([{ refundedPence: 4800 }]);
    },
  );

  test('leaves a dispatched kit to run, and refunds nothing', async () => {
    const { customer, act, firstKit } = await newSubscriber(server);
    await dispatchKit(world, firstKit);
    await act({ action: 'cancel' });
    expect(await customer.get('/kits')).toMatchObject([{ status: 'dispatched' }]);
    expect(await customer.get('/payments')).toMatchObject([{ kind: 'charge' }]);
  });

  test('leaves a free replacement owed, with nothing to refund', async () => {
    const { customer, act, firstKit } = await newSubscriber(server);
    await dispatchKit(world, firstKit);
    await world.advanceClock({ days: 14 });
    await customer.post(`/kits/${firstKit.id}/lost`);
    await customer.post(`/kits/${firstKit.id}/replacement`, {});
    await act({ action: 'cancel' });
    expect((await customer.get('/kits'))[0]).toMatchObject({ status: 'ordered', priceGbp: 0 });
    expect(await customer.get('/payments')).toMatchObject([{ kind: 'charge' }]);
  });

  test.each([
    { action: 'change', frequencyMonths: 6 },
    { action: 'delay', weeks: 1 },
    { action: 'pause', months: 1 },
    { action: 'resume' },
    { action: 'retry' },
    { action: 'cancel' },
  ])('blocks a later $action', async (request) => {
    const { act } = await newSubscriber(server);
    await act({ action: 'cancel' });
    expect(await act(request)).toMatchObject({
      status: 409,
      body: { code: 'subscription_cancelled' },
    });
  });

  test('sent late for an old subscription leaves the new one alone', async () => {
    const { id, customer, act, subscription } = await newSubscriber(server);
    await act({ action: 'cancel', subscriptionId: id });
    await orderKit(customer);
    await act({ action: 'cancel', subscriptionId: id });
    expect(await subscription()).toMatchObject({ status: 'active' });
  });

  test('lets the customer come back to a new subscription', async () => {
    const { customer, act, subscription } = await newSubscriber(server);
    await act({ action: 'cancel' });
    const returned = await orderKit(customer);
    expect(await subscription()).toEqual(returned.subscription);
  });
});
