import { emailedLinkToken, newCustomer, newEmail, SAMPLE_PROFILE } from '@/dev/harness/customers';
import { signOut } from '@/services/auth';
import { refresh } from '@/services/sync';
import { profileStore } from '@/stores/profile';
import {
  goOffline,
  killApp,
  launchApp,
  openApp,
  openLink,
  relaunchApp,
  returnToApp,
  settle,
} from '../support/app';
import { disk } from '../support/fakes/asyncStorage';
import { failNext, holdNextReply, interceptNext, loseNextReply } from '../support/network';
import { findHeading, findOpenTab, findWelcome } from '../support/screens';
import { keychain } from '../support/services';
import { world } from '../support/world';

let customer;

beforeEach(async () => {
  customer = await newCustomer(world);
  await openApp(customer);
});

const sealedRows = () => [...disk.keys()].filter((name) => name.startsWith('sealed/'));

test('a 401 signs the customer out', async () => {
  await customer.post('/auth/sign-out');

  await returnToApp();

  expect(await findWelcome()).toBeOnTheScreen();
});

test.each([
  ['a server fault', () => failNext('GET /sync', 500)],
  ['a 403', () => failNext('GET /sync', 403)],
  ['a lost reply', () => loseNextReply('GET /sync')],
  [
    "a Wi-Fi login page's 401",
    () => interceptNext('GET /sync', async () => new Response('<html>', { status: 401 })),
  ],
])('%s signs nobody out', async (_fault, arrange) => {
  arrange();

  await returnToApp();

  expect(await findOpenTab('Home')).toBeOnTheScreen();
});

test('signing out ends the session on the server', async () => {
  await signOut();
  await settle();

  expect((await customer.send('GET', '/profile')).status).toBe(401);
});

test('signing out offline still wipes the cache, its key and the token', async () => {
  await goOffline();

  await signOut();

  expect([...sealedRows(), ...keychain.keys()]).toEqual([]);
});

test('a reply that arrives after sign-out lands nowhere', async () => {
  await customer.put('/profile', SAMPLE_PROFILE);
  const reply = holdNextReply('GET /profile');
  void refresh();
  await reply.answered;

  await signOut();
  reply.release();
  await settle();

  expect(profileStore.getState()).toEqual({ data: undefined, error: null });
  expect(sealedRows()).toEqual([]);
});

test('the next person to sign in sees nothing of the last', async () => {
  await signOut();
  await findWelcome();

  await openLink(`/sign-in?token=${await emailedLinkToken(world, newEmail())}`);

  await findHeading("Let's start with you");
  expect(profileStore.getState().data).toBeNull();
});

test('a token that outlived a reinstall in the keychain is thrown away', async () => {
  await killApp();
  disk.clear();

  await launchApp();

  await findWelcome();
  expect(keychain.size).toBe(0);
});

test('a lost cache key costs only a refetch', async () => {
  keychain.delete('cache-key');

  await relaunchApp();

  expect(await findOpenTab('Home')).toBeOnTheScreen();
});
