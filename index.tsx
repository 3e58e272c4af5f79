import { registerRootComponent } from 'expo';
import { App } from '@/components/shell/App';
import { billingWithoutWallet } from '@/services/billing';
import { createPhonePush } from '@/services/phonePush';
import { phoneScreenLock } from '@/services/phoneScreenLock';
import { createPhoneSharing } from '@/services/phoneSharing';
import type { Services } from '@/services/services';
import { keychain } from '@/storage/keychain';
import { offlineFiles } from '@/storage/offlineFiles';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, and build again.");

const routes = require.context('./app');

const services: Services = {
  apiUrl: apiUrl.replace(/\/$/, ''),
  fetch,
  clock: { now: () => new Date() },
  offlineFiles,
  secureStore: keychain,
  screenLock: phoneScreenLock,
  fileSharing: createPhoneSharing(),
  push: createPhonePush(),
  billing: billingWithoutWallet,
};

registerRootComponent(() => <App routes={routes} services={services} />);
