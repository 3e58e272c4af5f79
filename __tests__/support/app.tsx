import { setImmediate as nextTurn } from 'node:timers/promises';
import { act, cleanup, render, screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Linking } from 'react-native';
import { App } from '@/components/shell/App';
import { provideServices, type Services, services } from '@/services/services';
import { saveCredentials } from '@/storage/credentials';
import appState from './fakes/appState';
import { disk } from './fakes/asyncStorage';
import { linking, links } from './fakes/linking';
import { loseMemory } from './fakes/memory';
import { isConnected, setConnected } from './fakes/netInfo';
import { dropRequestsInFlight, forgetInterceptions, isNetworkIdle, requests } from './network';
import { createServices, keychain } from './services';

const routes = getMockContext('app');

/** Waits until the app has no request under way, and has drawn what the last one brought. */
export async function settle() {
  do {
    await waitFor(() => expect(isNetworkIdle()).toBe(true), { interval: 10 });
    await act(() => nextTurn());
  } while (!isNetworkIdle());
}

/** Starts the app from what is on the phone, as a link to `route` would. Resolves at first paint. */
export async function launchApp(route = '/') {
  requests.length = 0;
  links.launchedWith = linking.createURL(route);
  // On Android the router asks React Native, not Expo.
  jest.mocked(Linking.getInitialURL).mockImplementation(linking.getInitialURL);
  render(<App routes={routes} services={services()} />);
  await act(() => nextTurn());
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
}

/** Opens the app, signed in as `customer` unless that is null, and waits for its first sync. */
export async function openApp(
  customer: { token: string } | null,
  route = '/',
  ownServices: Partial<Services> = {},
) {
  provideServices({ ...services(), ...ownServices });
  if (customer) await saveCredentials(customer.token);
  await launchApp(route);
  await settle();
}

/** Copies the disk and the keychain, and gives the way to put them back as they are now. */
export function copyStorage() {
  const kept = [disk, keychain].map((place) => ({ place, entries: [...place] }));
  return () => {
    for (const { place, entries } of kept) {
      place.clear();
      entries.forEach(([name, value]) => place.set(name, value));
    }
  };
}

/** Only what had reached the disk and the keychain is left. */
export async function killApp() {
  const restoreStorage = copyStorage();
  const wasConnected = isConnected();
  cleanup();
  setConnected(false);
  dropRequestsInFlight();
  await nextTurn();
  loseMemory();
  await nextTurn();
  setConnected(wasConnected);
  restoreStorage();
}

export async function relaunchApp(route = '/') {
  await killApp();
  await launchApp(route);
  await settle();
}

export async function goOffline() {
  act(() => setConnected(false));
  dropRequestsInFlight();
  await settle();
}

export async function goOnline() {
  act(() => setConnected(true));
  await settle();
}

export function setAppState(state: 'active' | 'inactive' | 'background') {
  appState.currentState = state;
  act(() => void appState.emit('change', state));
}

/** Leaves the app and comes back to it, which refreshes it. */
export async function returnToApp() {
  setAppState('background');
  setAppState('active');
  await settle();
}

/** Follows a link while the app is running. */
export async function openLink(route) {
  await act(async () => void links.emit('url', { url: linking.createURL(route) }));
  await settle();
}

beforeEach(() => provideServices(createServices()));

afterEach(async () => {
  await killApp();
  disk.clear();
  keychain.clear();
  forgetInterceptions();
  setConnected(true);
  appState.currentState = 'active';
});
