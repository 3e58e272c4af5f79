import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { feedItem, publishSamplePodcast } from '@/dev/harness/content';
import { newCustomer } from '@/dev/harness/customers';
import { signOut } from '@/services/auth';
import { services } from '@/services/services';
import { goOffline, goOnline, openApp, relaunchApp, returnToApp, settle } from '../support/app';
import { players } from '../support/fakes/audio';
import { press } from '../support/gestures';
import { holdNextReply } from '../support/network';
import { world } from '../support/world';

beforeAll(() => publishSamplePodcast(world));

const filesOnPhone = () => services().offlineFiles.list();

async function openItem(title) {
  const customer = await newCustomer(world);
  const route = `/content/${(await feedItem(customer, title)).id}`;
  await openApp(customer, route);
  return { customer, route };
}

async function saveItem(title) {
  const { route } = await openItem(title);
  await press(/^Save: /);
  await screen.findByText('Available offline');
  await settle();
  return route;
}

test('a cold start offline shows a saved article with its picture', async () => {
  const route = await saveItem(/British year/);
  await goOffline();
  await relaunchApp(route);
  expect(await screen.findByText(/helps you absorb calcium/)).toBeVisible();
  expect(screen.UNSAFE_getAllByType(Image).at(-1).props.source.uri).toMatch(/^file:.*webp$/);
});

test('a cold start offline plays a saved podcast from the phone', async () => {
  const route = await saveItem(/Sample episode/);
  await goOffline();
  await relaunchApp(route);
  await press('Play');
  expect(players.at(-1)).toMatchObject({
    playing: true,
    source: { uri: expect.stringMatching(/^file:.*wav$/) },
  });
});

test('a save made offline survives a kill, then reaches the server and downloads', async () => {
  const { customer, route } = await openItem(/British year/);
  await goOffline();
  await press(/^Save: /);
  await screen.findByRole('button', { name: /^Remove from saved/, busy: false });
  await relaunchApp(route);
  await goOnline();
  expect(await screen.findByText('Available offline')).toBeVisible();
  expect((await customer.get(route)).saved).toBe(true);
});

test('a download that fails is owned up to, and tried again at the next refresh', async () => {
  const { customer, route } = await openItem(/Sample episode/);
  await customer.put(`${route}/saved`);
  const fullDisk = jest
    .spyOn(services().offlineFiles, 'download')
    .mockRejectedValue(new Error('No space left'));
  await returnToApp();
  expect(await screen.findByText('Not downloaded yet')).toBeVisible();
  fullDisk.mockRestore();
  await returnToApp();
  expect(await screen.findByText('Available offline')).toBeVisible();
});

test('removing a saved item deletes its files', async () => {
  await saveItem(/Sample episode/);
  await press(/^Remove from saved/);
  expect(filesOnPhone()).toEqual([]);
});

test('signing out deletes the files and empties the picture cache', async () => {
  await saveItem(/Sample episode/);
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await act(signOut);
  expect(filesOnPhone()).toEqual([]);
  expect(clearDiskCache).toHaveBeenCalled();
});

test('a download that finishes after sign-out is not kept', async () => {
  await openItem(/Sample episode/);
  const download = holdNextReply(/\.wav$/);
  await press(/^Save: /);
  await download.answered;
  await act(signOut);
  download.release();
  await settle();
  expect(filesOnPhone()).toEqual([]);
});
