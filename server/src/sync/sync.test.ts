import { newCustomer, SAMPLE_PROFILE } from '@rowan/dev/harness/customers';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world } = await testServer();

async function areasChangedBy(customer, change) {
  const before = await customer.get('/sync');
  await change();
  const after = await customer.get('/sync');
  return Object.keys(after).filter((area) => after[area] !== before[area]);
}

test('a change gives a new version to the areas made from it and to no other', async () => {
  const customer = await newCustomer(world);
  const edit = () => customer.put('/profile', { ...SAMPLE_PROFILE, goals: ['heart'] });
  expect(await areasChangedBy(customer, edit)).toEqual(['profile', 'content']);
});

test("another customer's changes leave the versions alone", async () => {
  const customer = await newCustomer(world);
  expect(await areasChangedBy(customer, () => newCustomer(world))).toEqual([]);
});
