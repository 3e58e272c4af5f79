import { newCustomer, signIn } from '@rowan/dev/harness/customers';
import { orderKit, paidOrder, SAMPLE_ORDER } from '@rowan/dev/harness/orders';
import { describe, expect, test, vi } from 'vitest';
import { chargesTo, noonOn, setLeaving } from '../../test/subscribers';
import { testServer } from '../../test/test-server';
import { noPaymentGateway } from './payment-gateway';

const server = await testServer();
const { world } = server;
const gateway = server.fakes.paymentGateway;
await world.setClock(noonOn('2027-01-31'));

/** The gateway confirms the payment, but its answer never reaches the server. */
function loseNextConfirmation() {
  const confirm = gateway.confirm.bind(gateway);
  vi.spyOn(gateway, 'confirm').mockImplementationOnce(async (payment) => {
    await confirm(payment);
    throw new Error('Timed out');
  });
}

async function refundedTo(card: string) {
  await world.runJobs();
  return chargesTo(server, card).map((charge) => charge.refundedPence);
}

test("markers come with their price and the range for the customer's sex", async () => {
  const customer = await newCustomer(world, { sexAtBirth: 'male' });
  expect(await customer.get('/markers')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ code: 'vitamin_d', unit: 'nmol/L', refLow: 50, priceGbp: 29 }),
      expect.objectContaining({
        code: 'testosterone',
        sexSpecific: true,
        refLow: expect.any(Number),
      }),
    ]),
  );
});

test('vitamin D and cholesterol at a clinic are quoted at £83', async () => {
  const customer = await newCustomer(world);
  const testPackage = { markerCodes: ['vitamin_d', 'total_cholesterol'], collection: 'clinic' };
  expect(await customer.post('/orders/quote', testPackage)).toEqual({ priceGbp: 83 });
});

test('an order gives an active subscription, due one period later, and an ordered kit', async () => {
  expect(await orderKit(await newCustomer(world))).toMatchObject({
    subscription: { ...SAMPLE_ORDER, status: 'active', priceGbp: 48, nextDispatch: '2027-04-30' },
    kit: { status: 'ordered', priceGbp: 48 },
  });
});

test('a price sent with the order is ignored', async () => {
  const customer = await newCustomer(world);
  const { subscription } = await customer.post('/orders', { ...paidOrder(), priceGbp: 1 });
  expect(subscription.priceGbp).toBe(48);
});

test.each([
  ['markerCodes', { markerCodes: [] }],
  ['markerCodes.0', { markerCodes: ['midichlorians'] }],
  ['frequencyMonths', { frequencyMonths: 4 }],
  ['collection', { collection: 'drone' }],
  ['address.postcode', { address: { ...SAMPLE_ORDER.address, postcode: 'LS 4AP' } }],
  ['paymentRef', { paymentRef: ' ' }],
])('an order with a bad %s is refused by that name', async (field, fault) => {
  const customer = await newCustomer(world);
  const { status, body } = await customer.send('POST', '/orders', { ...paidOrder(), ...fault });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('a declined payment gives its reason', async () => {
  const customer = await newCustomer(world);
  const reply = await customer.send('POST', '/orders', paidOrder({ paymentRef: 'a-decline' }));
  expect(reply).toMatchObject({ status: 402, body: { message: 'Your card was declined.' } });
});

test.each(['decline', 'unreachable'])('the test token “%s” creates nothing', async (paymentRef) => {
  const customer = await newCustomer(world);
  await customer.send('POST', '/orders', paidOrder({ paymentRef }));
  const { status } = await customer.send('GET', '/subscription');
  expect([status, await customer.get('/kits'), await customer.get('/payments')]).toEqual([
    404,
    [],
    [],
  ]);
});

test('with no gateway set up, an order is refused and says why', async () => {
  vi.spyOn(gateway, 'confirm').mockImplementationOnce(noPaymentGateway.confirm);
  await expect(orderKit(await newCustomer(world))).rejects.toThrow(/402.*Payments are not set up/);
});

describe('one payment buys one kit', () => {
  test('a double tap, even across two servers, gives every tap the same kit', async () => {
    const customer = await newCustomer(world);
    const elsewhere = await signIn((await server.addInstance()).world, customer.email);
    const order = paidOrder();
    const taps = await Promise.all(
      [customer, elsewhere, customer, elsewhere].map((each) => orderKit(each, order)),
    );
    expect([...new Set(taps.map(({ kit }) => kit.id))]).toHaveLength(1);
    expect(await customer.get('/kits')).toHaveLength(1);
    expect(await refundedTo(order.paymentRef)).toEqual([0]);
  });

  test('an order sent again after a lost reply gets the same answer', async () => {
    const customer = await newCustomer(world);
    const order = paidOrder();
    const first = await orderKit(customer, order);
    const reordered = { ...order, markerCodes: order.markerCodes.toReversed() };
    expect(await orderKit(customer, reordered)).toEqual(first);
  });

  test('an order sent again after the gateway timed out goes through', async () => {
    const customer = await newCustomer(world);
    const order = paidOrder();
    loseNextConfirmation();
    const first = await customer.send('POST', '/orders', order);
    const second = await customer.send('POST', '/orders', order);
    expect([first.status, second.status]).toEqual([503, 201]);
  });

  test('the same reference on a different order is refused', async () => {
    const customer = await newCustomer(world);
    const order = paidOrder();
    await orderKit(customer, order);
    await expect(orderKit(customer, { ...order, frequencyMonths: 6 })).rejects.toThrow(
      /409.*payment_used/,
    );
  });

  test('another customer cannot use the reference', async () => {
    const order = paidOrder();
    await orderKit(await newCustomer(world), order);
    await expect(orderKit(await newCustomer(world), order)).rejects.toThrow(/409.*payment_used/);
  });

  test('of two different payments at once, one orders and the other is refunded', async () => {
    const customer = await newCustomer(world);
    const [one, other] = [paidOrder(), paidOrder()];
    await Promise.allSettled([orderKit(customer, one), orderKit(customer, other)]);
    const refunds = [
      ...(await refundedTo(one.paymentRef)),
      ...(await refundedTo(other.paymentRef)),
    ];
    expect(refunds.sort()).toEqual([0, 4800]);
  });
});

describe('a confirmed payment that ends in no order is refunded', () => {
  test('when the amount is wrong', async () => {
    const order = paidOrder({ paymentRef: 'wrong-amount' });
    await expect(orderKit(await newCustomer(world), order)).rejects.toThrow(
      "didn't match the price",
    );
    expect(await refundedTo(order.paymentRef)).toEqual([4700]);
  });

  test('when the customer has no profile', async () => {
    const order = paidOrder();
    await expect(orderKit(await signIn(world), order)).rejects.toThrow('health profile');
    expect(await refundedTo(order.paymentRef)).toEqual([4800]);
  });

  test('when the account is being deleted', async () => {
    const customer = await newCustomer(world);
    const order = paidOrder();
    await setLeaving(server, customer, true);
    await expect(orderKit(customer, order)).rejects.toThrow('being deleted');
    expect(await refundedTo(order.paymentRef)).toEqual([4800]);
  });

  test('when the checkout was cut short and the phone never came back', async () => {
    const order = paidOrder();
    loseNextConfirmation();
    await (await newCustomer(world)).send('POST', '/orders', order);
    await world.advanceClock({ minutes: 61 });
    expect(await refundedTo(order.paymentRef)).toEqual([4800]);
  });

  test('and its reference cannot buy an order later', async () => {
    const customer = await newCustomer(world);
    const second = paidOrder();
    await orderKit(customer);
    await customer.send('POST', '/orders', second);
    await customer.patch('/subscription', { action: 'cancel' });
    await expect(orderKit(customer, second)).rejects.toThrow(/409.*order_refunded/);
  });
});

test('a customer whose account is being deleted is stopped at the quote, before paying', async () => {
  const customer = await newCustomer(world);
  await setLeaving(server, customer, true);
  await expect(customer.post('/orders/quote', SAMPLE_ORDER)).rejects.toThrow('deletion_requested');
});
