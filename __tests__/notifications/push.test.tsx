import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';
import { newCustomer } from '@/dev/harness/customers';
import { dispatchKit } from '@/dev/harness/kits';
import { orderKit } from '@/dev/harness/orders';
import { signOut } from '@/services/auth';
import { services } from '@/services/services';
import { useCheckout } from '@/stores/checkout';
import {
  goOffline,
  goOnline,
  killApp,
  openApp,
  openLink,
  relaunchApp,
  returnToApp,
  settle,
} from '../support/app';
import { receive, system, tap } from '../support/fakes/notifications';
import { press } from '../support/gestures';
import { requests } from '../support/network';
import { world } from '../support/world';

const registrations = () => requests.filter((request) => request === 'PUT /notifications/device');

async function openAsNewCustomer(route = '/') {
  const customer = await newCustomer(world);
  await openApp(customer, route);
  return customer;
}

/** What a push carries about a kit that the phone has not yet heard of. */
async function newsOfDispatch(customer) {
  await dispatchKit(world, (await orderKit(customer)).kit);
  const [{ id, route }] = await customer.get('/notifications');
  return { id, route };
}

async function tapWhileOpen(data) {
  await act(async () => tap(data));
  await settle();
}

describe('permission', () => {
  test('is not asked for at launch', async () => {
    await openAsNewCustomer();

    expect(system).toMatchObject({ permission: { canAskAgain: true }, hasToken: false });
  });

  test('is offered on the order confirmation, and a refusal ends the offer', async () => {
    system.willAllow = false;
    useCheckout.setState({ placed: await orderKit(await openAsNewCustomer()) });
    await openLink('/order-confirmed');

    await press('Turn on notifications');
    await settle();

    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });

  test('once given registers the phone once, with a channel for each kind on Android', async () => {
    await openAsNewCustomer('/account/notifications');

    await press('Turn on notifications');
    await settle();
    await returnToApp();

    expect(registrations()).toHaveLength(1);
    expect(system.channels.size).toBe(Platform.OS === 'android' ? 6 : 0);
  });

  test("once refused leads to the phone's settings", async () => {
    system.willAllow = false;
    await openAsNewCustomer('/account/notifications');

    await press('Turn on notifications');

    expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });

  test('that the phone fails to ask for is explained', async () => {
    await openAsNewCustomer('/account/notifications');
    jest.spyOn(services().push, 'askPermission').mockRejectedValueOnce(new Error('No activity'));

    await press('Turn on notifications');

    expect(await screen.findByText(/couldn't turn on notifications/)).toBeOnTheScreen();
  });

  test('whose settings will not open is explained', async () => {
    system.permission.canAskAgain = false;
    await openAsNewCustomer('/account/notifications');
    jest.spyOn(Linking, 'openSettings').mockRejectedValueOnce(new Error('No activity'));

    await press('Open phone settings');

    expect(await screen.findByText(/couldn't open its settings/)).toBeOnTheScreen();
  });

  test("given in the phone's settings registers the phone on return", async () => {
    await openAsNewCustomer();

    system.permission.granted = true;
    await returnToApp();

    expect(registrations()).toHaveLength(1);
  });

  test('given offline registers the phone on reconnecting', async () => {
    await openAsNewCustomer('/account/notifications');
    await goOffline();

    await press('Turn on notifications');
    await goOnline();

    expect(registrations()).toHaveLength(1);
  });
});

test('signing out gives up the token, even when the server cannot be told', async () => {
  system.permission.granted = true;
  await openAsNewCustomer();
  await goOffline();
  expect(system.hasToken).toBe(true);

  await act(signOut);

  expect(system.hasToken).toBe(false);
});

test('a push that arrives while the app is open refreshes it', async () => {
  await newsOfDispatch(await openAsNewCustomer());

  await act(async () => receive());

  expect(await screen.findByRole('button', { name: 'Inbox, 2 unread' })).toBeOnTheScreen();
});

describe('a tap on a push', () => {
  test('opens its screen', async () => {
    await tapWhileOpen(await newsOfDispatch(await openAsNewCustomer()));

    expect(await screen.findByRole('heading', { name: 'Your kit' })).toBeOnTheScreen();
  });

  test('from a cold start opens its screen over Home and marks it read', async () => {
    const customer = await openAsNewCustomer();
    await killApp();

    tap(await newsOfDispatch(customer));
    await relaunchApp();
    await screen.findByRole('heading', { name: 'Your kit' });
    await press('Back');

    expect(await screen.findByRole('button', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
  });

  test('that leads to a tab goes back to the tabs, and stacks no second set', async () => {
    await openAsNewCustomer('/inbox');

    await tapWhileOpen({ id: randomUUID(), route: '/plan' });

    expect(screen.getByRole('tab', { name: 'Plan', selected: true })).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });

  test('is not followed again at the next launch', async () => {
    await tapWhileOpen(await newsOfDispatch(await openAsNewCustomer()));

    await relaunchApp();

    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  test('that names no screen of ours stays where it is', async () => {
    await openAsNewCustomer();

    await tapWhileOpen({ id: randomUUID(), route: 'elsewhere' });

    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });
});
