import { readdirSync, readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { newCustomer, SAMPLE_PROFILE } from '@/dev/harness/customers';
import { refresh } from '@/services/sync';
import { profileStore, saveProfile } from '@/stores/profile';
import { goOffline, goOnline, openApp, relaunchApp, returnToApp, settle } from '../support/app';
import { pullDown } from '../support/gestures';
import { failNext, holdNextReply, requests } from '../support/network';
import { world } from '../support/world';

let customer;

beforeEach(async () => {
  customer = await newCustomer(world);
  await openApp(customer);
});

const shownWeight = () => profileStore.getState().data.weightKg;
const weighElsewhere = (weightKg) => customer.put('/profile', { ...SAMPLE_PROFILE, weightKg });

async function startSlowRefresh() {
  const reply = holdNextReply('GET /profile');
  const refreshed = refresh();
  await reply.answered;
  return async function finish() {
    reply.release();
    await refreshed;
  };
}

test('a launch with nothing new reads only the versions', async () => {
  await relaunchApp();

  expect(requests.filter((request) => request.startsWith('GET'))).toEqual(['GET /sync']);
});

test.each([
  ['launching', () => relaunchApp()],
  ['returning to the app', returnToApp],
  ['reconnecting', () => goOffline().then(goOnline)],
  ['pulling down', pullDown],
])('%s brings in a change made elsewhere', async (_when, act) => {
  await weighElsewhere(70);

  await act();

  expect(shownWeight()).toBe(70);
});

test('pulling down offline says so, and keeps what was shown', async () => {
  await goOffline();

  await pullDown();

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(shownWeight()).toBe(SAMPLE_PROFILE.weightKg);
});

test('an area that failed to load is asked for again at the next refresh', async () => {
  await weighElsewhere(70);
  failNext('GET /profile');
  await refresh();

  await refresh();

  expect(shownWeight()).toBe(70);
});

test('a slow reply does not overwrite a newer one', async () => {
  await weighElsewhere(70);
  const finishSlowRefresh = await startSlowRefresh();
  await weighElsewhere(71);
  await refresh();

  await finishSlowRefresh();

  expect(shownWeight()).toBe(71);
});

test('a slow reply does not undo a save', async () => {
  await weighElsewhere(70);
  const finishSlowRefresh = await startSlowRefresh();
  failNext('GET /sync');
  await saveProfile({ ...SAMPLE_PROFILE, weightKg: 71 });

  await finishSlowRefresh();

  expect(shownWeight()).toBe(71);
});

test('offline, a write fails without being tried', async () => {
  await goOffline();

  await expect(saveProfile(SAMPLE_PROFILE)).rejects.toThrow("You're offline");

  await settle();
  expect(requests).not.toContain('PUT /profile');
});

test('every synced store is loaded at launch', () => {
  const read = (file) => readFileSync(`stores/${file}`, 'utf8');
  const synced = readdirSync('stores').filter((file) => read(file).includes('= createSyncedStore'));

  const unlisted = synced.filter((file) => !read('all.ts').includes(`'./${file.slice(0, -3)}'`));

  expect(synced).toContain('profile.ts');
  expect(unlisted).toEqual([]);
});
