import { readdirSync } from 'node:fs';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { newCustomer, signIn } from '@/dev/harness/customers';
import { orderKit } from '@/dev/harness/orders';
import { useAppearance } from '@/stores/appearance';
import { goOffline, goOnline, killApp, launchApp, openApp, relaunchApp } from '../support/app';
import { press } from '../support/gestures';
import { failNext, holdNextReply } from '../support/network';
import { findHeading, findOpenTab, findWelcome } from '../support/screens';
import { world } from '../support/world';

test('a link opens its screen from a cold start', async () => {
  await openApp(await newCustomer(world), '/plan');

  expect(await findOpenTab('Plan')).toBeOnTheScreen();
});

test('a screen that a link opens from a cold start has Home beneath it', async () => {
  const customer = await newCustomer(world);
  const { kit } = await orderKit(customer);
  await openApp(customer, `/kits/${kit.id}`);
  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();

  act(() => router.back());

  expect(await findOpenTab('Home')).toBeOnTheScreen();
});

test('a link leads someone who is signed out to the welcome screen', async () => {
  await openApp(null, '/results');

  expect(await findWelcome()).toBeOnTheScreen();
});

test('a link leads someone with no profile to onboarding', async () => {
  await openApp(await signIn(world), '/results');

  expect(await findHeading("Let's start with you")).toBeOnTheScreen();
});

test('every other route is in the folder that needs a session', () => {
  const open = [
    '+not-found.tsx',
    '_layout.tsx',
    'keep-account.tsx',
    'onboarding.tsx',
    'sign-in.tsx',
    'welcome.tsx',
  ];

  const others = readdirSync('app').filter((name) => !open.includes(name) && name[0] !== '.');

  expect(others).toEqual(['(signed-in)']);
});

test.each([
  ['a customer', () => newCustomer(world), () => findOpenTab('Home')],
  ['someone who is signed out', () => null, findWelcome],
])('a link to nowhere gives %s a way on', async (_who, person, findFirstScreen) => {
  await openApp(await person(), '/nowhere');

  await press('Continue to Rowan');

  expect(await findFirstScreen()).toBeOnTheScreen();
});

test('Home is painted without waiting for any reply', async () => {
  await openApp(await newCustomer(world));
  await killApp();
  holdNextReply('GET /sync');

  await launchApp();

  expect(await findOpenTab('Home')).toBeOnTheScreen();
});

test('a cold start with no network shows Home, marked offline', async () => {
  await openApp(await newCustomer(world));
  await goOffline();

  await relaunchApp();

  await findOpenTab('Home');
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('with nothing cached and no network, the app says so and recovers by itself', async () => {
  await goOffline();
  await openApp(await newCustomer(world));
  await findHeading("You're offline");

  await goOnline();

  expect(await findOpenTab('Home')).toBeOnTheScreen();
});

test('a profile that fails to load is tried again, and not taken as a new customer', async () => {
  failNext('GET /profile');
  await openApp(await newCustomer(world));

  await press('Try again');

  expect(await findOpenTab('Home')).toBeOnTheScreen();
});

test('the chosen appearance outlasts a restart', async () => {
  await openApp(null);
  useAppearance.setState({ mode: 'dark', accent: 'plum' });

  await relaunchApp();

  expect(useAppearance.getState()).toEqual({ mode: 'dark', accent: 'plum' });
});
