import { newCustomer, SAMPLE_PROFILE, signIn } from '@rowan/dev/harness/customers';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world } = await testServer();
await world.setClock('2027-01-07T12:00:00Z');

test('a new customer has no profile', async () => {
  const customer = await signIn(world);
  expect((await customer.send('GET', '/profile')).status).toBe(404);
});

test.each([
  ['dob', '2009-01-08', /18 or older/],
  ['dob', '1990-02-30', /real date/],
  ['consent', false, /consent/],
  ['heightCm', 1.68, /between 100 and 250/],
  ['phone', '900123', /phone number/],
])('a profile whose %s is %j is refused by name', async (field, value, cause) => {
  const customer = await signIn(world);
  const reply = await customer.send('PUT', '/profile', { ...SAMPLE_PROFILE, [field]: value });
  expect(reply).toMatchObject({
    status: 400,
    body: { fields: { [field]: expect.stringMatching(cause) } },
  });
});

test.each([
  ['07700 900-123', '07700900123'],
  ['+44 (0)7700 900123', '+447700900123'],
])('the phone number %s is stored as %s', async (phone, stored) => {
  const customer = await newCustomer(world, { phone });
  expect((await customer.get('/profile')).phone).toBe(stored);
});

test('an edit keeps the time of the first consent', async () => {
  const customer = await newCustomer(world);
  const { consentAt } = await customer.get('/profile');
  expect(await customer.put('/profile', { ...SAMPLE_PROFILE, weightKg: 70 })).toMatchObject({
    weightKg: 70,
    consentAt,
  });
});
