import { createPrivateKey, type KeyType } from 'node:crypto';
import { z } from 'zod';
import { keySchema } from '../encryption/key-text';

// Loopback, and the names that RFC 2606 keeps for examples and tests.
const DEV_HOST = /(^|\.)(localhost|example|test|invalid|example\.(com|net|org))$|^127\.|^\[::1]$/i;

const splitAtCommas = (text: string): string[] => text.split(/[\s,]+/).filter(Boolean);

export function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `Give an address like ${example}.`, abort: true });
}

export function wholeNumber(least: number, most: number): z.ZodCoercedNumber {
  return z.coerce
    .number(`Give a whole number from ${least} to ${most}.`)
    .int()
    .min(least)
    .max(most);
}

export const databaseAddress = address(
  /^postgres(ql)?$/,
  'postgres://user:password@host/database',
).refine(
  (url) => !new URL(url).searchParams.has('application_name'),
  "Leave out application_name: key rotation relies on the server's own.",
);

export const httpsOrigin = address(/^https$/, 'https://host')
  .transform((text) => new URL(text))
  .refine(({ href, origin }) => href === `${origin}/`, 'Leave out everything after the host.')
  .refine(({ hostname }) => !DEV_HOST.test(hostname), 'That is a development address.')
  .transform(({ origin }) => origin);

const emailIn = (sender: string): string => /<(.*)>$/.exec(sender)?.[1] ?? sender;

export const sender = z
  .string()
  .refine((text) => z.regexes.html5Email.test(emailIn(text)), {
    error: 'Give a sender like Rowan <hello@your-domain>.',
    abort: true,
  })
  .refine(
    (text) => !DEV_HOST.test(emailIn(text).replace(/.*@/, '')),
    'That is a development address.',
  );

export const encryptionKeys = z
  .string()
  .transform(splitAtCommas)
  .refine((keys) => keys.length > 0, 'Give at least one key.')
  .pipe(z.tuple([keySchema], keySchema))
  .refine((keys) => new Set(keys.map(({ id }) => id)).size === keys.length, {
    error: 'Two keys have the same id.',
    when: ({ issues }) => issues.length === 0,
  });

const proxy = z
  .union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    'Give IP addresses or CIDR ranges with commas between them, or the word none.',
  )
  .refine((range) => !range.endsWith('/0'), 'That range lets any caller choose its own address.');

export const proxies = z
  .string()
  .transform((text) => (text.toLowerCase() === 'none' ? [] : splitAtCommas(text)))
  .pipe(z.array(proxy));

function typeOfPrivateKey(pem: string): KeyType | undefined {
  try {
    return createPrivateKey(pem).asymmetricKeyType;
  } catch {
    return undefined;
  }
}

/** Many hosts keep a setting on one line, so `\n` may stand for a line end. */
export function privateKey(type: KeyType): z.ZodString {
  return z
    .string()
    .overwrite((pem) => pem.replaceAll('\\n', '\n'))
    .refine((pem) => typeOfPrivateKey(pem) === type, "Give the key file's whole text.");
}

export const json = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue("Give the JSON file's whole text.");
    return z.NEVER;
  }
});
