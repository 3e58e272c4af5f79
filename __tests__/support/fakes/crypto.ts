import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const getRandomBytes = (count) => new Uint8Array(randomBytes(count));

const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
};

const sealedOf = (nonce, tagged) => ({
  nonce,
  tagged,
  ivSize: nonce.length,
  tagSize: TAG_BYTES,
  combinedSize: nonce.length + tagged.length,
  combined: async (encoding) => Buffer.concat([nonce, tagged]).toString(encoding),
});

export const AESSealedData = {
  fromParts: (nonce, tagged) =>
    sealedOf(Buffer.from(nonce, 'base64'), Buffer.from(tagged, 'base64')),
};

export async function aesEncryptAsync(plain, key, { additionalData }) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce).setAAD(additionalData);
  return sealedOf(
    nonce,
    Buffer.concat([cipher.update(plain), cipher.final(), cipher.getAuthTag()]),
  );
}

export async function aesDecryptAsync({ nonce, tagged }, key, { additionalData }) {
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, nonce)
    .setAAD(additionalData)
    .setAuthTag(tagged.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(tagged.subarray(0, -TAG_BYTES)), decipher.final()]);
}
