import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '@/components/shell/App';
import { phoneScreenLock } from '@/services/phoneScreenLock';
import { createPhoneSharing } from '@/services/phoneSharing';
import type { Services } from '@/services/services';
import { keychain } from '@/storage/keychain';
import { browserDownloads } from './browserDownloads';
import { offlineFiles } from '@/storage/offlineFiles';
import { browserServices } from './browserServices';
import { fakeBilling } from './fakeBilling';
import { fetchAndFollowClock, serverClock } from './serverClock';
import { standInPush } from './standInPush';

// The machine that serves this bundle also runs the API.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;

const routes = require.context('../../app');

const services: Services = {
  apiUrl,
  fetch: fetchAndFollowClock,
  clock: serverClock,
  offlineFiles,
  secureStore: keychain,
  screenLock: phoneScreenLock,
  fileSharing: Platform.OS === 'web' ? browserDownloads : createPhoneSharing(),
  push: standInPush,
  billing: fakeBilling,
  ...(Platform.OS === 'web' && browserServices(apiUrl)),
};

registerRootComponent(() => <App routes={routes} services={services} />);
