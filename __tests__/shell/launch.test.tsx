import { screen } from '@testing-library/react-native';
import { newCustomer } from '@/dev/harness/customers';
import { goOffline, openApp, relaunchApp } from '../support/app';
import { requests } from '../support/network';
import { world } from '../support/world';

test('a link opens its screen from a cold start', async () => {
  await openApp(await newCustomer(world), '/plan');

  expect(screen.getByRole('heading', { name: 'Plan' })).toBeOnTheScreen();
});

test('a cold start with no network shows the tabs, marked offline', async () => {
  await openApp(await newCustomer(world));
  await goOffline();

  await relaunchApp();

  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('a launch with nothing new reads only the versions', async () => {
  await openApp(await newCustomer(world));

  await relaunchApp();

  expect(requests.filter((request) => request.startsWith('GET'))).toEqual(['GET /sync']);
});
