import { screen } from '@testing-library/react-native';
import { newCustomer } from '@/dev/harness/customers';
import { addHistory } from '@/dev/harness/history';
import { orderKit, setPayments } from '@/dev/harness/orders';
import { releasedResult } from '@/dev/harness/reviews';
import { goOffline, openApp, relaunchApp, returnToApp } from '../support/app';
import asyncStorage from '../support/fakes/asyncStorage';
import { press } from '../support/gestures';
import { findProgress, findWalk, openWithPlan, pressWalk, savedWalks } from '../support/plans';
import { findHeading } from '../support/screens';
import { world } from '../support/world';

test('a new customer is led to build their first test', async () => {
  await openApp(await newCustomer(world));
  await press('Build your first test');
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('“Retry now” pays for a declined renewal, and the next test takes its place', async () => {
  const customer = await newCustomer(world);
  await world.setClock('2027-01-15T12:00:00Z');
  await orderKit(customer, { frequencyMonths: 1 });
  await setPayments(world, { renewals: 'decline' });
  await world.setClock('2027-02-15T12:00:00Z');
  await setPayments(world, { renewals: 'approve' });
  await openApp(customer);
  await press('Retry now');
  expect(await screen.findByText('£48 on Mon 15 Mar')).toBeVisible();
  expect(screen.queryByText('Retry now')).toBeNull();
});

test('a same-day result has no everyday reading beside it', async () => {
  const customer = await newCustomer(world);
  await releasedResult(customer, { vitamin_d: 420 });
  await openApp(customer);
  await screen.findByText('Please speak to a doctor today.');
  expect(screen.queryByText('Picked for you')).toBeNull();
});

test('a same-day result says who to call without being opened', async () => {
  const customer = await newCustomer(world);
  await releasedResult(customer, { vitamin_d: 420 });
  await openApp(customer);
  expect(await screen.findByRole('button', { name: /Call NHS 111/ })).toBeVisible();
});

test('a clinic kit with no visit offers to book one', async () => {
  const customer = await newCustomer(world);
  await orderKit(customer, { collection: 'clinic' });
  await openApp(customer);
  expect(await screen.findByRole('button', { name: 'Book a clinic visit' })).toBeVisible();
});

test("today's actions can be ticked on Home", async () => {
  const { customer } = await openWithPlan('/');
  await pressWalk();
  await findProgress(7);
  await returnToApp();
  expect(await savedWalks(customer)).toEqual(['2027-01-05']);
});

test('a cold start offline shows all of Home', async () => {
  await openWithPlan('/');
  await goOffline();
  await relaunchApp();
  expect(await findWalk(false)).toBeVisible();
  for (const label of ['Next test', 'Newest result', 'Picked for you']) {
    expect(await screen.findByText(label)).toBeVisible();
  }
});

test('a cold start offline shows the plan, though it was never opened', async () => {
  await openWithPlan('/');
  await goOffline();
  await relaunchApp();
  await press('Plan', 'tab');
  expect(await findHeading('Once this week · 1 to do')).toBeVisible();
});

describe('while the cached history is still being read', () => {
  const { multiGet } = asyncStorage;
  afterEach(() => void (asyncStorage.multiGet = multiGet));

  test('Home paints, with the newest result', async () => {
    const customer = await newCustomer(world);
    await addHistory(customer, { count: 3 });
    await openApp(customer);
    const stalled = [];
    asyncStorage.multiGet = (names) =>
      names[0].includes('cache/results') ? new Promise(() => stalled.push(names)) : multiGet(names);
    await relaunchApp();
    expect(await screen.findByText('Newest result')).toBeVisible();
    expect(stalled).toHaveLength(1);
  });
});
