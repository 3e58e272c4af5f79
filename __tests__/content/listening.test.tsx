import { act, fireEvent, screen } from '@testing-library/react-native';
import { publishSamplePodcast, withdrawContent } from '@/dev/harness/content';
import { newCustomer } from '@/dev/harness/customers';
import { signOut } from '@/services/auth';
import { sealedEntry } from '@/storage/sealed';
import { goOffline, killApp, openApp, relaunchApp, returnToApp } from '../support/app';
import { players } from '../support/fakes/audio';
import { press } from '../support/gestures';
import { world } from '../support/world';

const audio = () => players.at(-1);
const report = (status) => act(async () => audio().report(status));
const writesToFinish = () => sealedEntry('listening', 1).read();

async function startListening() {
  const entry = await publishSamplePodcast(world);
  const route = `/content/${entry.id}`;
  await openApp(await newCustomer(world), route);
  await press('Play');
  return { entry, route };
}

test('an episode plays with its title on the lock screen', async () => {
  const { entry } = await startListening();
  expect(audio()).toMatchObject({
    playing: true,
    source: { uri: world.url + entry.draft.audioUrl },
    lockScreen: { title: entry.draft.title },
  });
});

test('a pause from the lock screen shows in the app', async () => {
  await startListening();
  await report({ playing: false });
  expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
});

test.each([
  ['a finger', 'slidingComplete'],
  ['a screen reader', 'valueChange'],
])('%s can move the slider', async (_what, event) => {
  await startListening();
  fireEvent(screen.getByLabelText('Place in the episode'), event, 75);
  expect(audio().currentStatus.currentTime).toBe(75);
});

test.each([
  ['Forward 15 seconds', 25],
  ['Back 15 seconds', 0],
])('"%s" from ten seconds in goes to %i', async (button, place) => {
  await startListening();
  await report({ currentTime: 10 });
  await press(button);
  expect(audio().currentStatus.currentTime).toBe(place);
});

test('after a kill, an episode resumes at the same place and speed', async () => {
  const { route } = await startListening();
  await press('1.5 times speed', 'radio');
  await report({ currentTime: 42 });
  await writesToFinish();
  await relaunchApp(route);
  await screen.findByText('0:42');
  await press('Play');
  expect(audio().currentStatus).toMatchObject({
    playing: true,
    currentTime: 42,
    playbackRate: 1.5,
  });
});

test('a finished episode starts again from the beginning', async () => {
  await startListening();
  await report({ currentTime: 119 });
  await report({ currentTime: 120, playing: false, didJustFinish: true });
  await press('Play');
  expect(audio().currentStatus).toMatchObject({ playing: true, currentTime: 0 });
});

test('an episode plays on when its screen is left, and can be reached from a tab', async () => {
  await startListening();
  await press('Back');
  await press(/^Now playing: Sample episode/);
  expect(await screen.findByLabelText('Place in the episode')).toBeVisible();
  expect(audio().currentStatus.playing).toBe(true);
});

test('an episode that breaks off can be picked up where it stopped', async () => {
  await startListening();
  await report({ currentTime: 30 });
  await report({ error: 'Source error', playing: false, currentTime: 0 });
  await screen.findByText(/Press play to try again/);
  await press('Play');
  expect(audio().currentStatus).toMatchObject({ playing: true, currentTime: 30 });
});

test('an unsaved episode that fails offline says how to keep it', async () => {
  await startListening();
  await goOffline();
  await report({ error: 'Source error', playing: false });
  expect(screen.getByText(/Save an episode while you have a connection/)).toBeVisible();
});

test('a withdrawn episode stops', async () => {
  const { entry } = await startListening();
  await withdrawContent(world, entry);
  await returnToApp();
  expect(audio().currentStatus.playing).toBe(false);
});

test('signing out stops the episode and clears the lock screen', async () => {
  await startListening();
  await act(signOut);
  expect(audio()).toMatchObject({ playing: false, lockScreen: null });
});

test('the next person to sign in starts from the beginning', async () => {
  const { route } = await startListening();
  await report({ currentTime: 42 });
  await act(signOut);
  await killApp();
  await openApp(await newCustomer(world), route);
  expect(screen.getByText('0:00')).toBeVisible();
});
