import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** A uuid. Hermes has no global `crypto`, so the random bytes are passed in. */
export function newId(): string {
  return v4({ random: getRandomBytes(16) });
}
