import type { Payment } from '@rowan/core/billing/payment';
import { plusDays } from '@rowan/core/calendar';
import { setPayments } from '@rowan/dev/harness/orders';
import { describe, expect, test } from 'vitest';
import { newSubscriber, NO_RENEWAL, noonOn, ONE_RENEWAL, setLeaving } from '../../test/subscribers';
import { testServer } from '../../test/test-server';

const server = await testServer();
const { world } = server;

const REMINDER = 'Your next kit is coming up';

async function liveThrough(firstDay: string, lastDay: string) {
  for (let day = firstDay; day <= lastDay; day = plusDays(day, 1))
    await world.setClock(noonOn(day));
}

test('nothing is charged the day before dispatch', async () => {
  const { renewals } = await newSubscriber(server);
  await world.setClock('2027-02-14T23:50:00Z');
  expect(await renewals()).toEqual(NO_RENEWAL);
});

test('the dispatch day brings one charge and one kit', async () => {
  const { renewals } = await newSubscriber(server);
  await liveThrough('2027-02-15', '2027-02-16');
  expect(await renewals()).toEqual(ONE_RENEWAL);
});

test('five cycles missed in an outage bring one charge and one kit', async () => {
  const { renewals } = await newSubscriber(server);
  await liveThrough('2027-07-14', '2027-07-16');
  expect(await renewals()).toEqual(ONE_RENEWAL);
});

test('one reminder with the amount goes out seven days before the charge', async () => {
  const { messages } = await newSubscriber(server);
  await world.setClock(noonOn('2027-02-07'));
  expect(await messages(REMINDER)).toEqual([]);
  await world.setClock(noonOn('2027-02-08'));
  await world.runJobs();
  expect(await messages(REMINDER)).toEqual([expect.stringContaining('£48 on 15 February 2027')]);
});

test('a new price after the reminder brings a new reminder', async () => {
  const { act, messages } = await newSubscriber(server);
  await world.setClock(noonOn('2027-02-08'));
  await act({ action: 'change', collection: 'clinic' });
  await world.runJobs();
  expect((await messages(REMINDER))[0]).toContain('£83');
});

test('a customer who has asked for deletion is not charged', async () => {
  const { customer, renewals } = await newSubscriber(server);
  await setLeaving(server, customer, true);
  await world.setClock(noonOn('2027-02-20'));
  expect(await renewals()).toEqual(NO_RENEWAL);
});

test('billing picks up when a deletion request is withdrawn', async () => {
  const { customer, renewals } = await newSubscriber(server);
  await setLeaving(server, customer, true);
  await world.setClock(noonOn('2027-02-20'));
  await setLeaving(server, customer, false);
  await world.runJobs();
  expect(await renewals()).toEqual(ONE_RENEWAL);
});

describe('a declined renewal', () => {
  async function declinedOn15February() {
    const subscriber = await newSubscriber(server);
    await setPayments(world, { renewals: 'decline' });
    await world.setClock(noonOn('2027-02-15'));
    return subscriber;
  }

  test('marks the payment as failed, with the reason', async () => {
    const { subscription } = await declinedOn15February();
    expect(await subscription()).toMatchObject({
      status: 'payment_failed',
      declineReason: 'Your card was declined.',
    });
  });

  test('is retried 1, 3 and 7 days later, and then cancelled', async () => {
    const { customer, subscription } = await declinedOn15February();
    await liveThrough('2027-02-16', '2027-02-24');
    const history = await customer.get<Payment[]>('/payments');
    const tries = history.filter(({ status }) => status === 'declined');
    expect(tries.map(({ at }) => at.slice(5, 10))).toEqual(['02-22', '02-18', '02-16', '02-15']);
    expect(await subscription()).toMatchObject({ status: 'cancelled' });
  });

  test('sends the kit when a retry is approved', async () => {
    const { renewals } = await declinedOn15February();
    await setPayments(world, { renewals: 'approve' });
    await liveThrough('2027-02-16', '2027-02-18');
    expect(await renewals()).toEqual(ONE_RENEWAL);
  });

  test('can be retried at once, and a double tap pays once', async () => {
    const { act, renewals } = await declinedOn15February();
    await setPayments(world, { renewals: 'approve' });
    await Promise.all([act({ action: 'retry' }), act({ action: 'retry' })]);
    expect(await renewals()).toEqual(ONE_RENEWAL);
  });

  test("keeps its three retries when the customer's own is declined", async () => {
    const { act, subscription } = await declinedOn15February();
    expect(await act({ action: 'retry' })).toMatchObject({ status: 402 });
    expect(await subscription()).toMatchObject({ declines: 1, nextRetry: '2027-02-16' });
  });

  test('can be retried by the customer only ten times an hour', async () => {
    const { act } = await declinedOn15February();
    for (let tries = 0; tries < 10; tries++) await act({ action: 'retry' });
    expect(await act({ action: 'retry' })).toMatchObject({ status: 429 });
  });

  test('uses up no retry while the gateway is unreachable', async () => {
    const { subscription } = await declinedOn15February();
    await setPayments(world, { renewals: 'unreachable' });
    await liveThrough('2027-02-16', '2027-02-24');
    expect(await subscription()).toMatchObject({ status: 'payment_failed', declines: 1 });
  });

  test('is not retried once the customer cancels', async () => {
    const { act, renewals } = await declinedOn15February();
    await act({ action: 'cancel' });
    await setPayments(world, { renewals: 'approve' });
    await world.setClock(noonOn('2027-02-22'));
    expect(await renewals()).toEqual(NO_RENEWAL);
  });

  test('cannot be retried while the account is being deleted', async () => {
    const { customer, act } = await declinedOn15February();
    await setLeaving(server, customer, true);
    expect((await act({ action: 'retry' })).body.code).toBe('deletion_requested');
  });
});
