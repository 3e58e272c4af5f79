import type { Services } from '@/services/services';
import { memoryFiles } from './memoryFiles';

/** Stand-ins for the parts of a phone that a browser lacks. */
export function browserServices(apiUrl: string): Partial<Services> {
  return {
    // Each run of the screenshots has its own server, but they all share one export.
    apiUrl: localStorage.getItem('preview.apiUrl') ?? apiUrl,
    offlineFiles: memoryFiles(fetch, (file) => URL.createObjectURL(file)),
    screenLock: {
      isSetUp: async () => true,
      ask: async (prompt) => confirm(prompt),
      hideFromSwitcher: async () => undefined,
    },
    secureStore: {
      get: async (name) => localStorage.getItem(`secure.${name}`),
      set: async (name, value) => localStorage.setItem(`secure.${name}`, value),
      remove: async (name) => localStorage.removeItem(`secure.${name}`),
    },
  };
}
