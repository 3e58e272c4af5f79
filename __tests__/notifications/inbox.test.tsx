import { screen } from '@testing-library/react-native';
import { newCustomer } from '@/dev/harness/customers';
import { deliverKit } from '@/dev/harness/kits';
import { orderKit } from '@/dev/harness/orders';
import { goOffline, goOnline, openApp, relaunchApp, settle } from '../support/app';
import { press } from '../support/gestures';
import { world } from '../support/world';

/** They have three messages: the order, the dispatch and the delivery. */
async function customerWithNews() {
  const customer = await newCustomer(world);
  await deliverKit(world, (await orderKit(customer)).kit);
  return customer;
}

test.each(['/', '/results', '/plan', '/content', '/account'])(
  'the bell on %s counts the unread messages',
  async (tab) => {
    await openApp(await customerWithNews(), tab);

    expect(screen.getByRole('button', { name: 'Inbox, 3 unread' })).toBeOnTheScreen();
  },
);

test('an empty inbox says what will come to it', async () => {
  await openApp(await newCustomer(world));

  await press('Inbox');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('a message opens its screen and is then no longer unread', async () => {
  await openApp(await customerWithNews(), '/inbox');

  await press(/^Unread\. Your kit has arrived/);
  await screen.findByRole('heading', { name: 'Your kit' });
  await press('Back');

  expect(await screen.findByText('2 unread')).toBeOnTheScreen();
});

test('messages marked read offline reach the server after a restart', async () => {
  const customer = await customerWithNews();
  await openApp(customer, '/inbox');
  await goOffline();

  await press('Mark all as read');
  await settle();
  await relaunchApp();
  await goOnline();

  expect((await customer.get('/notifications')).filter(({ readAt }) => !readAt)).toEqual([]);
});

test('turning one channel off saves that and nothing else', async () => {
  const customer = await newCustomer(world);
  const before = await customer.get('/notifications/preferences');
  await openApp(customer, '/inbox');

  await press('Notification settings');
  await press('Kits: Email', 'switch');
  await settle();

  expect(await customer.get('/notifications/preferences')).toEqual({
    ...before,
    kit: { push: true, email: false },
  });
});
