import { screen, waitFor } from '@testing-library/react-native';
import { subYears } from 'date-fns/subYears';
import { emailedLinkToken, newCustomer, signIn } from '@/dev/harness/customers';
import {
  foundIn,
  fullJourney,
  MARKER_CHOICES,
  PERSONAL_DETAILS,
  RELEASED_DETAILS,
} from '@/dev/harness/journey';
import { newKit } from '@/dev/harness/kits';
import { newPlan } from '@/dev/harness/plans';
import { releasedResult } from '@/dev/harness/reviews';
import { tickAction } from '@/stores/plans';
import { goOffline, openApp, relaunchApp, settle } from '../support/app';
import { disk } from '../support/fakes/asyncStorage';
import { fill, pickDate, press } from '../support/gestures';
import { failNext } from '../support/network';
import { findOpenTab, findWelcome } from '../support/screens';
import { sharedFiles } from '../support/services';
import { world } from '../support/world';

async function openAsNewCustomer(route) {
  const customer = await newCustomer(world);
  await openApp(customer, route);
  return customer;
}

const statusOf = async (device) => (await device.send('GET', '/account')).status;

describe('editing the profile', () => {
  test('saves the change and shows it on the Account tab', async () => {
    const customer = await openAsNewCustomer('/account');
    const before = await customer.get('/profile');
    await press(/Edit profile/);
    await fill('Full name', 'Sample Renamed');

    await press('Save profile');

    expect(await screen.findByText('Sample Renamed')).toBeOnTheScreen();
    expect(await customer.get('/profile')).toEqual({ ...before, name: 'Sample Renamed' });
  });

  test('keeps the age limit', async () => {
    const customer = await openAsNewCustomer('/account/profile');
    await pickDate('Date of birth', subYears(await world.now(), 17));

    await press('Save profile');

    expect(await screen.findByText('Check the answers marked in red.')).toBeOnTheScreen();
    expect(await customer.get('/profile')).toMatchObject({ dob: '1988-04-12' });
  });

  test('keeps what was typed when the save fails', async () => {
    await openAsNewCustomer('/account/profile');
    await fill('Full name', 'Sample Renamed');
    failNext('PUT /profile', 500);

    await press('Save profile');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Sample Renamed')).toBeOnTheScreen();
  });
});

test('the chosen theme and accent outlast a relaunch', async () => {
  await openAsNewCustomer('/account/appearance');
  await press('Dark', 'radio');
  await press('Plum', 'radio');

  await relaunchApp('/account/appearance');

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Plum' })).toBeChecked();
});

test('a kit in the list opens its tracker', async () => {
  const { customer } = await newKit(world);
  await openApp(customer, '/account/kits');

  await press(/Home kit/);

  expect(await screen.findByText(/1 Sample Street/)).toBeOnTheScreen();
});

describe('devices', () => {
  test('a phone gives its model when it signs in', async () => {
    const customer = await newCustomer(world);

    await openApp(null, `/sign-in?token=${await emailedLinkToken(world, customer.email)}`);
    await findOpenTab('Home');

    expect(await customer.get('/account/devices')).toMatchObject([{ name: 'Sample Phone' }, {}]);
  });

  test('one can be signed out from another, and leaves the list', async () => {
    const customer = await newCustomer(world);
    const lost = await signIn(world, customer.email, 'Pixel 8');
    await openApp(customer, '/account/devices');

    await press(/Pixel 8/);
    await press('Sign out');

    expect(await screen.findByText("You aren't signed in anywhere else.")).toBeOnTheScreen();
    expect(await statusOf(lost)).toBe(401);
  });

  test('all the others can be signed out at once', async () => {
    const customer = await newCustomer(world);
    const others = [await signIn(world, customer.email), await signIn(world, customer.email)];
    await openApp(customer, '/account/devices');

    await press('Sign out all other devices');
    await press('Sign out');
    await settle();

    expect(await Promise.all([customer, ...others].map(statusOf))).toEqual([200, 401, 401]);
  });
});

test("a GP's review is listed under who has seen my data", async () => {
  const customer = await newCustomer(world);
  await releasedResult(customer);
  await openApp(customer, '/account');

  await press('Who has seen my data');

  expect(await screen.findByText('Opened a result for review')).toBeOnTheScreen();
  expect(screen.getAllByText(/^A GP · /)).toHaveLength(2);
});

test('downloading my data shares one indented JSON file', async () => {
  const { email } = await openAsNewCustomer('/account');

  await press('Download my data');

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  const [{ name, bytes }] = sharedFiles;
  expect(name).toMatch(/^Rowan-data-[\d-]+\.json$/);
  expect(Buffer.from(bytes).toString()).toContain(`\n    "email": "${email}"`);
});

describe('signing out', () => {
  test('ends the session on the phone and the server', async () => {
    const customer = await openAsNewCustomer('/account');

    await press('Sign out');
    await press('Yes, sign out');
    await settle();

    expect(await findWelcome()).toBeOnTheScreen();
    expect(await statusOf(customer)).toBe(401);
  });

  test('warns of a change that has not been sent', async () => {
    const { customer, plan } = await newPlan(world);
    await openApp(customer, '/account');
    await goOffline();
    await tickAction(plan.actions[0]);

    await press('Sign out');

    expect(await screen.findByText("1 change hasn't been sent")).toBeOnTheScreen();
  });
});

test("after a full journey, the phone's storage holds no readable health data or token", async () => {
  const { customer, plan } = await fullJourney(world);
  await openApp(customer, '/account');
  await goOffline();
  await tickAction(plan.actions[0]);

  const rows = [...disk].flat();
  const decoded = rows.map((row) => Buffer.from(row, 'base64').toString('latin1'));
  const details = [
    ...PERSONAL_DETAILS,
    ...RELEASED_DETAILS,
    ...MARKER_CHOICES,
    plan.id,
    customer.email,
    customer.token,
  ];

  expect([...disk.keys()].sort().join()).toMatch(/plans.*profile.*results.*write-queue/);
  expect(foundIn([...rows, ...decoded].join('\n'), details)).toEqual([]);
});
