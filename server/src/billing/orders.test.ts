import { newCustomer } from '@rowan/dev/harness/customers';
import { orderKit } from '@rowan/dev/harness/orders';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world } = await testServer();

test('an order gives an active subscription and an ordered kit', async () => {
  const customer = await newCustomer(world);
  const placed = await orderKit(customer);
  expect(placed).toMatchObject({
    subscription: { status: 'active', priceGbp: 48 },
    kit: { status: 'ordered' },
  });
  await world.advanceClock({ days: 95 });
  await customer.patch('/subscription', { action: 'cancel' });
  await world.runJobs();
  expect(await customer.get('/payments')).toHaveLength(4);
});
