import type { BillingService } from './billing';
import type { PushService } from './pushService';

export interface SecureStore {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileSharing {
  /** Offers a temporary copy to the phone's share sheet, and deletes it afterwards. */
  share(file: SharedFile): Promise<void>;
}

/** The pictures and audio of saved content. */
export interface OfflineFiles {
  /** Finished files only. */
  list(): { name: string; uri: string }[];
  download(url: string, name: string): Promise<void>;
  remove(name: string): void;
  removeAll(): void;
}

/** The phone's own face, fingerprint or passcode check. */
export interface ScreenLock {
  isSetUp(): Promise<boolean>;
  /** Resolves to whether the phone's owner answered. */
  ask(prompt: string): Promise<boolean>;
  hideFromSwitcher(isHidden: boolean): Promise<void>;
}

/** Everything that an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  clock: { now(): Date };
  offlineFiles: OfflineFiles;
  secureStore: SecureStore;
  push: PushService;
  fileSharing: FileSharing;
  screenLock: ScreenLock;
  billing: BillingService;
}

let provided: Services | undefined;

export function provideServices(handedIn: Services): void {
  provided = handedIn;
}

/** Call this where a service is used. At the top of a module, nothing has been handed in yet. */
export function services(): Services {
  if (!provided) throw new Error('A service was used before the app was launched');
  return provided;
}
