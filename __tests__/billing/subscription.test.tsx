import { screen } from '@testing-library/react-native';
import { newCustomer } from '@/dev/harness/customers';
import { setPayments } from '@/dev/harness/orders';
import { goOffline, openApp, settle } from '../support/app';
import { fill, press } from '../support/gestures';
import { loseNextReply } from '../support/network';
import { newSubscriber } from '../support/ordering';
import { world } from '../support/world';

async function openManager() {
  const customer = await newSubscriber();
  await openApp(customer, '/subscription');
  return customer;
}

test('a customer with no subscription is led to the builder', async () => {
  await openApp(await newCustomer(world), '/subscription');
  await press('Build your first test');
  expect(await screen.findByRole('heading', { name: 'Choose markers' })).toBeVisible();
});

test('a delay shows the new date beside the old before it is confirmed', async () => {
  await openManager();
  await press(/^Delay next kit/);
  await press('Increase: Length of delay');
  expect(screen.getByText('Mon 1 Mar')).toBeOnTheScreen();
  expect(screen.getByText('Was: Mon 15 Feb')).toBeOnTheScreen();
});

test('a delay confirmed again after a lost reply moves the date once', async () => {
  const customer = await openManager();
  loseNextReply('PATCH /subscription');
  await press(/^Delay next kit/);
  await press('Delay by 1 week');
  await settle();
  await press('Delay by 1 week');
  await settle();
  expect(await customer.get('/subscription')).toMatchObject({ nextDispatch: '2027-02-22' });
});

test('two days before dispatch, the manager says why a delay is not offered', async () => {
  const customer = await newSubscriber();
  await world.setClock('2027-02-13T12:00:00Z');
  await openApp(customer, '/subscription');
  expect(screen.getByText(/can't be delayed in the last 2 days/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Delay/ })).toBeNull();
});

test('resuming makes a paused subscription active', async () => {
  const customer = await newSubscriber();
  await customer.patch('/subscription', { action: 'pause', months: 3 });
  await openApp(customer, '/subscription');
  await press(/^Resume/);
  await press('Resume now');
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('a change shows the old price before it is confirmed, and is then saved', async () => {
  const customer = await openManager();
  await press(/^How and when/);
  await press(/Nurse at a clinic/, 'radio');
  await press('Every 6 months', 'radio');
  await press('Review changes');
  expect(screen.getByText('Was: £48')).toBeOnTheScreen();
  await press('Save changes');
  await settle();
  expect(await customer.get('/subscription')).toMatchObject({ priceGbp: 83, frequencyMonths: 6 });
});

test('a new address shows in the manager once it is saved', async () => {
  await openManager();
  await press(/^Delivery address/);
  await fill('Postcode', 'w1d3qu');
  await press('Save address');
  expect(await screen.findByText('1 Sample Street, London, W1D 3QU')).toBeVisible();
});

test('offline, a new address is refused at once and kept', async () => {
  await openManager();
  await press(/^Delivery address/);
  await fill('Postcode', 'w1d3qu');
  await goOffline();
  await press('Save address');
  expect(await screen.findByText(/^You.re offline/)).toBeVisible();
  expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('w1d3qu');
});

test('offline, a pause is refused at once and keeps its length', async () => {
  await openManager();
  await goOffline();
  await press(/^Pause/);
  await press('Increase: Length of pause');
  await press('Pause for 2 months');
  expect(await screen.findByText(/^You.re offline/)).toBeOnTheScreen();
  expect(screen.getByText('2 months')).toBeOnTheScreen();
});

test('cancelling names the refund first, and takes two taps', async () => {
  await openManager();
  await press('Cancel subscription');
  expect(screen.getByText("We'll refund £48")).toBeOnTheScreen();
  await press('Yes, cancel it');
  expect(await screen.findByText('Cancelled')).toBeVisible();
});

test('the payment history lists a refund and its charge', async () => {
  const customer = await newSubscriber();
  await customer.patch('/subscription', { action: 'cancel' });
  await world.runJobs();
  await openApp(customer, '/subscription/payments');
  expect(screen.getAllByText(/£48$/).map((amount) => amount.props.children)).toEqual([
    '+£48',
    '£48',
  ]);
});

test('“Retry now” pays for a renewal that was declined', async () => {
  const customer = await newSubscriber();
  await setPayments(world, { renewals: 'decline' });
  await world.setClock('2027-02-15T12:00:00Z');
  await setPayments(world, { renewals: 'approve' });
  await openApp(customer, '/subscription');
  await press('Retry now');
  expect(await screen.findByText('Active')).toBeVisible();
});
