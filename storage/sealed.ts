import type { AESEncryptionKey } from 'expo-crypto';
import { decrypt, encrypt } from './cipher';
import { readLongText, removeAllUnder, writeLongText } from './longText';

const PREFIX = 'sealed/';

let sessionKey: AESEncryptionKey | null = null;
let lastChange: Promise<unknown> = Promise.resolve();

/** Changes reach the disk in the order they were asked for, so none can outlive a wipe. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const done = lastChange.then(change);
  lastChange = done.catch(() => undefined);
  return done;
}

export function unlockSealed(key: AESEncryptionKey): void {
  sessionKey = key;
}

export function wipeSealed(): Promise<void> {
  sessionKey = null;
  return inTurn(() => removeAllUnder(PREFIX));
}

export interface SealedEntry<Value> {
  /** Null when the entry is missing, damaged or in another format. */
  read(): Promise<Value | null>;
  /** Does nothing once the customer has signed out. */
  write(value: Value | null): Promise<void>;
}

/** One encrypted value that lasts until sign-out. Raise `format` when the value's shape changes. */
export function sealedEntry<Value>(name: string, format: number): SealedEntry<Value> {
  return {
    async read() {
      const key = sessionKey;
      await lastChange;
      const text = await readLongText(PREFIX + name);
      if (!key || !text) return null;
      const stored = await decrypt(text, key, name).then(JSON.parse, () => null);
      return stored?.format === format && key === sessionKey ? stored.value : null;
    },

    async write(value) {
      const key = sessionKey;
      if (!key) return;
      const text = JSON.stringify({ format, value });
      await inTurn(async () => writeLongText(PREFIX + name, await encrypt(text, key, name)));
    },
  };
}
