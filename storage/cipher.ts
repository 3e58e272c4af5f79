import {
  aesDecryptAsync,
  aesEncryptAsync,
  type AESEncryptionKey,
  AESSealedData,
} from 'expo-crypto';

// The 12 bytes of the nonce are exactly this much base64.
const NONCE_CHARACTERS = 16;

const bytesOf = (text: string): Uint8Array => new TextEncoder().encode(text);

/** AES-256-GCM, as base64. It decrypts only with the same `label`. */
export async function encrypt(text: string, key: AESEncryptionKey, label: string): Promise<string> {
  const sealed = await aesEncryptAsync(bytesOf(text), key, { additionalData: bytesOf(label) });
  return sealed.combined('base64');
}

export async function decrypt(
  base64: string,
  key: AESEncryptionKey,
  label: string,
): Promise<string> {
  // Not `fromCombined`, which takes no base64 on Android.
  const sealed = AESSealedData.fromParts(
    base64.slice(0, NONCE_CHARACTERS),
    base64.slice(NONCE_CHARACTERS),
  );
  const bytes = await aesDecryptAsync(sealed, key, { additionalData: bytesOf(label) });
  // Android gives its whole output buffer, which its cipher is free to make too long.
  const length = sealed.combinedSize - sealed.ivSize - sealed.tagSize;
  return new TextDecoder().decode(bytes.subarray(0, length));
}
