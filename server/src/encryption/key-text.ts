import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import type { EncryptionKey } from './vault';

const SECRET_BYTES = 32;
// A random key has about 30 distinct bytes, and in practice never fewer than this.
const FEWEST_DISTINCT_BYTES = 10;

const ID_RULE = "A key's id is a whole number from 1 to 255.";
const FORMAT_RULE = 'Give each key as make-key prints it, with commas between keys.';

export const keyIdSchema = z.coerce.number(ID_RULE).int(ID_RULE).min(1, ID_RULE).max(255, ID_RULE);

function looksRandom(secret: Buffer): boolean {
  const isTypedText = secret.every((byte) => byte >= 0x20 && byte < 0x7f);
  return !isTypedText && new Set(secret).size >= FEWEST_DISTINCT_BYTES;
}

const secretSchema = z
  .base64(FORMAT_RULE)
  .transform((text) => Buffer.from(text, 'base64'))
  .refine((secret) => secret.length === SECRET_BYTES, { error: FORMAT_RULE, abort: true })
  .refine(looksRandom, 'A key that is not random is for development. Make one with make-key.');

/** Reads `<id>:<32 bytes in base64>`. */
export const keySchema: z.ZodType<EncryptionKey, string> = z
  .string()
  .regex(/^[^:]+:[^:]+$/, FORMAT_RULE)
  .transform((text): unknown => text.split(':'))
  .pipe(z.tuple([keyIdSchema, secretSchema]))
  .transform(([id, secret]) => ({ id, secret }));

export function newKeyText(id: number): string {
  return `${id}:${randomBytes(SECRET_BYTES).toString('base64')}`;
}
