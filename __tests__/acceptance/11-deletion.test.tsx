import { newCustomer, signIn } from '@/dev/harness/customers';
import { openApp } from '../support/app';
import { fill, press } from '../support/gestures';
import { findWelcome } from '../support/screens';
import { world } from '../support/world';

test('asking for deletion with DELETE typed signs the customer out and records the request', async () => {
  const customer = await newCustomer(world);
  await openApp(customer, '/account');
  await press('Delete my account');
  await fill('Type DELETE to confirm', 'DELETE');
  await press('Delete my account');

  expect(await findWelcome()).toBeOnTheScreen();
  expect((await customer.send('GET', '/account')).status).toBe(401);
  const back = await signIn(world, customer.email);
  expect(await back.get('/account')).toMatchObject({ deletionRequestedAt: expect.any(String) });
});
