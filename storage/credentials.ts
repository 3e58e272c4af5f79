import AsyncStorage from '@react-native-async-storage/async-storage';
import { AESEncryptionKey } from 'expo-crypto';
import { services } from '@/services/services';
import { unlockSealed, wipeSealed } from './sealed';

const TOKEN = 'session-token';
const KEY = 'cache-key';

// The iOS Keychain outlives the app. This mark does not, so without it the token is a leftover.
const SIGNED_IN_HERE = 'signed-in-here';

async function createKey(): Promise<AESEncryptionKey> {
  const key = await AESEncryptionKey.generate();
  await services().secureStore.set(KEY, await key.encoded('base64'));
  return key;
}

/** Gives the cache a new key. The token is saved last, so a kill cannot leave half a session. */
export async function saveCredentials(token: string): Promise<void> {
  unlockSealed(await createKey());
  await AsyncStorage.setItem(SIGNED_IN_HERE, 'yes');
  await services().secureStore.set(TOKEN, token);
}

/** Gives the saved token, if there is one, and unlocks the cache. */
export async function loadCredentials(): Promise<string | null> {
  const { secureStore } = services();
  const [token, key, signedInHere] = await Promise.all([
    secureStore.get(TOKEN),
    secureStore.get(KEY),
    AsyncStorage.getItem(SIGNED_IN_HERE),
  ]);
  if (!token || !signedInHere) return null;
  unlockSealed(await (key ? AESEncryptionKey.import(key, 'base64') : createKey()));
  return token;
}

export async function wipeCredentials(): Promise<void> {
  const { secureStore } = services();
  await Promise.all([
    secureStore.remove(TOKEN),
    secureStore.remove(KEY),
    AsyncStorage.removeItem(SIGNED_IN_HERE),
    wipeSealed(),
  ]);
}
