import { EventEmitter, once } from 'node:events';
import { orderKit, setPayments } from '@rowan/dev/harness/orders';
import { describe, expect, test, vi } from 'vitest';
import {
  chargesTo,
  newSubscriber,
  NO_RENEWAL,
  noonOn,
  ONE_RENEWAL,
  REFUNDED_RENEWAL,
  setLeaving,
} from '../../test/subscribers';
import { testServer } from '../../test/test-server';
import { RenewalsService } from './renewals.service';

const server = await testServer();
const second = await server.addInstance();
const { world, fakes } = server;
const gateway = fakes.paymentGateway;
const chargeAgain = gateway.chargeAgain.bind(gateway);

const STOPS = [{ action: 'cancel' }, { action: 'pause', months: 1 }];

/** Due today, with no job run yet. */
async function dueSubscriber() {
  const subscriber = await newSubscriber(server);
  fakes.clock.moveTo(noonOn('2027-02-15'));
  return subscriber;
}

/** Starts a renewal and freezes its worker. The function that it gives lets the worker finish. */
async function freezeRenewal(id: string, when: 'before the charge' | 'after the charge') {
  const worker = new EventEmitter();
  vi.spyOn(gateway, 'chargeAgain').mockImplementationOnce(async (charge) => {
    const outcome = when === 'after the charge' ? await chargeAgain(charge) : null;
    worker.emit('frozen');
    await once(worker, 'thawed');
    return outcome ?? chargeAgain(charge);
  });
  const renewal = second.app.get(RenewalsService).renewIfDue(id);
  await once(worker, 'frozen');
  return () => {
    worker.emit('thawed');
    return renewal;
  };
}

async function runJobsWhileGatewayIs(renewals: 'timeout' | 'unreachable') {
  await setPayments(world, { renewals });
  await world.runJobs();
  await setPayments(world, { renewals: 'approve' });
}

describe('one charge and one kit are left by', () => {
  test('workers on two servers starting one renewal together', async () => {
    const { id, renewals } = await dueSubscriber();
    const workers = [server, second, server, second].map(({ app }) => app.get(RenewalsService));
    await Promise.all(workers.map((worker) => worker.renewIfDue(id)));
    expect(await renewals()).toEqual(ONE_RENEWAL);
  });

  test.each(['before the charge', 'after the charge'] as const)(
    'a worker that dies %s',
    async (when) => {
      const { id, renewals } = await dueSubscriber();
      await freezeRenewal(id, when);
      await world.runJobs();
      expect(await renewals()).toEqual(ONE_RENEWAL);
    },
  );

  test.each(['before the charge', 'after the charge'] as const)(
    'a worker that stalls %s and is overtaken',
    async (when) => {
      const { id, renewals } = await dueSubscriber();
      const finish = await freezeRenewal(id, when);
      await world.runJobs();
      await finish();
      expect(await renewals()).toEqual(ONE_RENEWAL);
    },
  );

  test('a gateway that times out after charging', async () => {
    const { renewals } = await dueSubscriber();
    await runJobsWhileGatewayIs('timeout');
    await world.advanceClock({ days: 2 });
    expect(await renewals()).toEqual(ONE_RENEWAL);
  });
});

test('two workers that hear the same decline use up one try', async () => {
  const { id, subscription } = await dueSubscriber();
  await setPayments(world, { renewals: 'decline' });
  const finish = await freezeRenewal(id, 'after the charge');
  await world.runJobs();
  await finish();
  expect(await subscription()).toMatchObject({ declines: 1 });
});

describe.each(STOPS)('a request to $action', (request) => {
  test('while the charge is on its way gets a refund and no kit', async () => {
    const { id, act, renewals } = await dueSubscriber();
    const finish = await freezeRenewal(id, 'before the charge');
    await act(request);
    await world.runJobs();
    await finish();
    await world.runJobs();
    expect(await renewals()).toEqual(REFUNDED_RENEWAL);
  });

  test('after a charge that timed out gets a refund and no kit', async () => {
    const { act, renewals } = await dueSubscriber();
    await runJobsWhileGatewayIs('timeout');
    await act(request);
    await world.runJobs();
    expect(await renewals()).toEqual(REFUNDED_RENEWAL);
  });

  test('after a charge that never arrived leaves it unsent', async () => {
    const { act, renewals } = await dueSubscriber();
    await runJobsWhileGatewayIs('unreachable');
    await act(request);
    await world.advanceClock({ days: 1 });
    expect(await renewals()).toEqual(NO_RENEWAL);
  });
});

test('a cancel just after the renewal gets a refund and no kit', async () => {
  const { act, renewals } = await dueSubscriber();
  await world.runJobs();
  await act({ action: 'cancel' });
  await world.runJobs();
  expect(await renewals()).toEqual(REFUNDED_RENEWAL);
});

test('a deletion request while the charge is on its way gets a refund and no kit', async () => {
  const { id, customer, renewals } = await dueSubscriber();
  const finish = await freezeRenewal(id, 'after the charge');
  await setLeaving(server, customer, true);
  await finish();
  await world.runJobs();
  expect(await renewals()).toEqual(REFUNDED_RENEWAL);
});

test('an edit while the charge is on its way leaves the kit that was paid for', async () => {
  const { id, customer, act } = await dueSubscriber();
  const finish = await freezeRenewal(id, 'before the charge');
  await act({ action: 'change', collection: 'clinic' });
  await world.runJobs();
  await finish();
  expect(await customer.get('/kits')).toMatchObject([{ collection: 'home', priceGbp: 48 }, {}]);
});

test('an edit after a charge that never arrived is charged once, at the new price', async () => {
  const { card, act } = await dueSubscriber();
  await runJobsWhileGatewayIs('unreachable');
  await act({ action: 'change', collection: 'clinic' });
  await world.advanceClock({ hours: 2 });
  expect(chargesTo(server, card).map((charge) => charge.amountPence)).toEqual([4800, 8300]);
});

test("a renewal's reference cannot buy an order", async () => {
  const { customer } = await dueSubscriber();
  await world.runJobs();
  const paymentRef = [...gateway.charges.keys()].at(-1);
  await expect(orderKit(customer, { paymentRef, frequencyMonths: 1 })).rejects.toThrow(
    'payment_used',
  );
});
