import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { emailedLinkToken, newCustomer } from '@/dev/harness/customers';
import { openApp, openLink, relaunchApp, returnToApp, setAppState, settle } from '../support/app';
import { phoneLock } from '../support/fakes/screenLock';
import { press } from '../support/gestures';
import { findOpenTab, findWelcome } from '../support/screens';
import { world } from '../support/world';

const theirName = () => screen.queryByText('Sample Customer');
const lockSwitch = () => screen.getByRole('switch', { name: 'App lock' });
const heldByOwner = () => (phoneLock.answer = async () => true);
const heldByStranger = () => (phoneLock.answer = async () => false);

async function pressLockSwitch() {
  await press('App lock', 'switch');
  await settle();
}

async function turnOnAndHandOver() {
  const customer = await newCustomer(world);
  await openApp(customer, '/account');
  await pressLockSwitch();
  heldByStranger();
  return customer;
}

test('the app starts locked, and opens only for the owner', async () => {
  await turnOnAndHandOver();

  await relaunchApp('/account');
  expect(screen.getByText('Rowan is locked')).toBeOnTheScreen();
  expect(theirName()).toBeNull();

  heldByOwner();
  await press('Unlock');
  expect(await screen.findByText('Sample Customer')).toBeOnTheScreen();
});

test('an open sheet is hidden after the app has been left, and is still open once unlocked', async () => {
  await turnOnAndHandOver();
  await press('Sign out');

  await returnToApp();
  expect(screen.queryByText('Sign out of Rowan?')).toBeNull();
  // The sheet is a window of its own, so it draws a second cover.
  expect(screen.getAllByText('Rowan is locked', { includeHiddenElements: true })).toHaveLength(2);

  heldByOwner();
  await returnToApp();
  expect(await screen.findByText('Sign out of Rowan?')).toBeOnTheScreen();
});

test('the app switcher is shown nothing, and a glance at it needs no unlocking', async () => {
  await turnOnAndHandOver();

  setAppState('inactive');
  expect(theirName()).toBeNull();
  expect(phoneLock.canBeCaptured).toBe(Platform.OS === 'ios');

  setAppState('active');
  expect(theirName()).toBeOnTheScreen();
});

test("backing out of Android's passcode screen does not bring it straight back", async () => {
  await turnOnAndHandOver();
  phoneLock.answer = async () => {
    setAppState('background');
    return false;
  };
  await returnToApp();

  setAppState('active');
  await settle();

  expect(phoneLock.prompts).toEqual(['Turn on app lock', 'Unlock Rowan']);
});

test('only the owner can turn the lock off', async () => {
  await turnOnAndHandOver();

  await pressLockSwitch();
  expect(lockSwitch()).toBeChecked();

  heldByOwner();
  await pressLockSwitch();
  await relaunchApp('/account');
  expect(lockSwitch()).not.toBeChecked();
});

test('a phone with no passcode is told to set one', async () => {
  phoneLock.hasPasscode = false;

  await turnOnAndHandOver();

  expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
  expect(lockSwitch()).not.toBeChecked();
});

test("removing the phone's passcode turns the lock off", async () => {
  await turnOnAndHandOver();
  phoneLock.hasPasscode = false;

  await relaunchApp('/account');

  expect(lockSwitch()).not.toBeChecked();
});

test('someone who cannot unlock gets back in by email', async () => {
  const { email } = await turnOnAndHandOver();
  await relaunchApp();

  await press('Sign out');
  await press('Yes, sign out');
  await findWelcome();
  await openLink(`/sign-in?token=${await emailedLinkToken(world, email)}`);

  expect(await findOpenTab('Home')).toBeOnTheScreen();
});
