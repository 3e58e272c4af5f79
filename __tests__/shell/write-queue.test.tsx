import { screen } from '@testing-library/react-native';
import { emailedLinkToken, newCustomer, SAMPLE_PROFILE } from '@/dev/harness/customers';
import { api } from '@/services/api';
import { signOut } from '@/services/auth';
import { refresh } from '@/services/sync';
import { useWriteQueue } from '@/storage/writeQueue';
import { createSyncedStore } from '@/stores/createSyncedStore';
import { goOffline, goOnline, openApp, openLink, relaunchApp, settle } from '../support/app';
import { disk } from '../support/fakes/asyncStorage';
import { failNext, holdNextReply, loseNextReply, requests } from '../support/network';
import { world } from '../support/world';

// The smallest store that can queue a change against a real route.
const weightStore = createSyncedStore({
  area: 'profile',
  name: 'weight',
  isLarge: true,
  load: () => api.get('/profile'),
  queued: {
    request: (weightKg) => ({
      method: 'PUT',
      path: '/profile',
      body: { ...SAMPLE_PROFILE, weightKg },
    }),
    apply: (profile, weightKg) => ({ ...profile, weightKg }),
  },
});

let customer;

beforeEach(async () => {
  customer = await newCustomer(world);
  await openApp(customer);
});

const shown = () => weightStore.getState().data.weightKg;
const saved = async (owner = customer) => (await owner.get('/profile')).weightKg;
const timesSent = () => requests.filter((request) => request === 'PUT /profile').length;

async function weigh(...weights) {
  for (const weight of weights) await weightStore.queue(weight);
  await settle();
}

async function weighOffline(...weights) {
  await goOffline();
  await weigh(...weights);
}

test('a write shows before anything is stored or sent', () => {
  void weightStore.queue(70);

  expect(shown()).toBe(70);
});

test('a write made offline still shows after the app is killed', async () => {
  await weighOffline(70);

  await relaunchApp();

  expect(shown()).toBe(70);
});

test('writes outlast a kill, and are sent once each, in order', async () => {
  await weighOffline(70, 72, 71);
  await relaunchApp();

  await goOnline();
  await refresh();

  expect([timesSent(), await saved()]).toEqual([3, 71]);
  expect(useWriteQueue.getState().writes).toEqual([]);
});

test('a write waits for the answer to the one before it', async () => {
  const first = holdNextReply('PUT /profile');

  await weightStore.queue(70);
  await weightStore.queue(71);
  await first.answered;

  expect(timesSent()).toBe(1);
});

test.each([
  ['a 429', () => failNext('PUT /profile', 429)],
  ['a 503', () => failNext('PUT /profile', 503)],
  ['a lost reply', () => loseNextReply('PUT /profile')],
])('after %s, a write is sent again', async (_fault, arrange) => {
  arrange();
  await weigh(70);

  await refresh();

  expect([timesSent(), await saved()]).toEqual([2, 70]);
});

test('a refused write is taken back, with the reason', async () => {
  await weigh(1);

  expect(screen.getByText(/A change wasn't saved.*Enter a weight/)).toBeOnTheScreen();
  expect(shown()).toBe(SAMPLE_PROFILE.weightKg);
});

test('a refused write blocks nothing behind it', async () => {
  await weighOffline(1, 70);

  await goOnline();

  expect(await saved()).toBe(70);
});

test('a refresh that lands before a write is sent does not undo it', async () => {
  await customer.put('/profile', { ...SAMPLE_PROFILE, heightCm: 180 });
  failNext('PUT /profile');

  await weigh(70);

  expect(weightStore.getState().data).toMatchObject({ heightCm: 180, weightKg: 70 });
});

test('a write does not flicker as it leaves the queue', async () => {
  const seen = new Set();
  const stop = weightStore.subscribe(() => seen.add(shown()));

  await weigh(70);
  stop();

  expect([...seen]).toEqual([70]);
});

test('a write that was sent but not yet fetched back outlasts a kill, and is not resent', async () => {
  failNext('GET /sync');
  await weigh(70);
  failNext('GET /sync');

  await relaunchApp();

  expect([shown(), timesSent()]).toEqual([70, 0]);
});

test('a damaged cache is refetched, and takes no queued write with it', async () => {
  await weighOffline(70);
  for (const name of disk.keys()) if (name.includes('cache/')) disk.set(name, 'damaged');
  await relaunchApp();
  expect(weightStore.getState().data).toBeUndefined();

  await goOnline();

  expect([shown(), await saved()]).toEqual([70, 70]);
});

test("one customer's unsent write is never sent as the next customer's", async () => {
  const next = await newCustomer(world);
  await weighOffline(70);
  await signOut();
  await goOnline();

  await openLink(`/sign-in?token=${await emailedLinkToken(world, next.email)}`);
  await relaunchApp();

  expect([shown(), await saved(next)]).toEqual([64, 64]);
});
