import { fakeBilling } from '@/dev/phone/fakeBilling';
import { memoryFiles } from '@/dev/phone/memoryFiles';
import { serverClock } from '@/dev/phone/serverClock';
import { createPhonePush } from '@/services/phonePush';
import type { Services, SharedFile } from '@/services/services';
import { resetSystem } from './fakes/notifications';
import { phoneFetch } from './network';
import { world } from './world';

export const sharedFiles: SharedFile[] = [];
export const keychain = new Map<string, string>();

/** Made afresh for each test, and kept across its relaunches. */
export function createServices(): Services {
  resetSystem();
  sharedFiles.length = 0;
  return {
    apiUrl: world.url,
    fetch: phoneFetch,
    clock: serverClock,
    fileSharing: { share: async (file) => void sharedFiles.push(file) },
    push: createPhonePush(),
    billing: fakeBilling,
    offlineFiles: memoryFiles(phoneFetch, (_file, name) => `file:///saved/${name}`),
    secureStore: {
      get: async (name) => keychain.get(name) ?? null,
      set: async (name, value) => void keychain.set(name, value),
      remove: async (name) => void keychain.delete(name),
    },
  };
}
