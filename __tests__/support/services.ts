import { fakeBilling } from '@/dev/phone/fakeBilling';
import { memoryFiles } from '@/dev/phone/memoryFiles';
import { serverClock } from '@/dev/phone/serverClock';
import { createPhonePush } from '@/services/phonePush';
import { phoneScreenLock } from '@/services/phoneScreenLock';
import type { Services, SharedFile } from '@/services/services';
import { resetSystem } from './fakes/notifications';
import { resetScreenLock } from './fakes/screenLock';
import { phoneFetch } from './network';
import { world } from './world';

export const sharedFiles: SharedFile[] = [];
export const keychain = new Map<string, string>();

/** Made afresh for each test, and kept across its relaunches. */
export function createServices(): Services {
  resetSystem();
  resetScreenLock();
  sharedFiles.length = 0;
  return {
    apiUrl: world.url,
    fetch: phoneFetch,
    clock: serverClock,
    fileSharing: { share: async (file) => void sharedFiles.push(file) },
    push: createPhonePush(),
    billing: fakeBilling,
    offlineFiles: memoryFiles(phoneFetch, (_file, name) => `file:///saved/${name}`),
    screenLock: phoneScreenLock,
    secureStore: {
      get: async (name) => keychain.get(name) ?? null,
      set: async (name, value) => void keychain.set(name, value),
      remove: async (name) => void keychain.delete(name),
    },
  };
}
