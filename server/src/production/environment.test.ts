import { generateKeyPairSync } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { SAMPLE_ENVIRONMENT } from '../../test/production';
import { newKeyText } from '../encryption/key-text';
import { serverPath } from '../paths';
import { environmentSchema, readConfiguration } from './environment';

const read = (settings) => readConfiguration({ ...SAMPLE_ENVIRONMENT, ...settings });
const keyOf = (bytes) => `1:${bytes.toString('base64')}`;
const pemOf = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });

const APPLE_KEY = pemOf(generateKeyPairSync('ec', { namedCurve: 'P-256' }));
const APPLE = {
  APNS_URL: 'https://push.internal',
  APNS_TEAM_ID: 'SAMPLETEAM',
  APNS_KEY_ID: 'SAMPLEKEY1',
  APNS_PRIVATE_KEY: APPLE_KEY,
  APNS_BUNDLE_ID: 'uk.rowan.app',
};

test.each(Object.keys(SAMPLE_ENVIRONMENT))('a blank %s is named as missing', (name) => {
  expect(() => read({ [name]: ' ' })).toThrow(`${name}: This setting is missing.`);
});

test.each([
  ['DATABASE_URL', 'mysql://host/rowan'],
  ['DATABASE_URL', 'postgres://host/rowan?application_name=mine'],
  ['PUBLIC_URL', 'rowan.internal'],
  ['PUBLIC_URL', 'http://rowan.internal'],
  ['PUBLIC_URL', 'https://rowan.internal/api'],
  ['SMTP_URL', 'mail.internal:25'],
  ['MAIL_FROM', 'Rowan'],
  ['ENCRYPTION_KEYS', 'secret'],
  ['ENCRYPTION_KEYS', ','],
  ['ENCRYPTION_KEYS', '1:c2hvcnQ='],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['PORT', '70000'],
  ['REQUEST_TIMEOUT_SECONDS', '0'],
  ['APNS_PRIVATE_KEY', 'AuthKey.p8'],
  ['FCM_SERVICE_ACCOUNT', 'account.json'],
  ['FCM_SERVICE_ACCOUNT', '{}'],
])('a %s of "%s" is refused by name', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name}: .+\\.$`));
});

test.each([
  ['PUBLIC_URL', 'https://localhost:3000'],
  ['PUBLIC_URL', 'https://127.0.0.1'],
  ['MAIL_FROM', 'Rowan <hello@rowan.example>'],
  ['MAIL_FROM', 'hello@Example.com'],
  ['ENCRYPTION_KEYS', keyOf(Buffer.alloc(32))],
  ['ENCRYPTION_KEYS', keyOf(Buffer.alloc(32, 'deadbeef', 'hex'))],
  ['ENCRYPTION_KEYS', keyOf(Buffer.from('change-me-before-you-deploy-this'))],
])('a %s of "%s" is refused as a development value', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name}: .*development`));
});

test('two keys with one id are refused, and neither is quoted', () => {
  expect(() => read({ ENCRYPTION_KEYS: `${newKeyText(1)},${newKeyText(1)}` })).toThrow(
    /^ENCRYPTION_KEYS: Two keys have the same id.$/,
  );
});

test('spaces, line ends and a trailing slash make no difference', () => {
  const { settings } = read({
    PUBLIC_URL: 'https://Rowan.internal/\r\n',
    ENCRYPTION_KEYS: ` ${newKeyText(2)}, ${newKeyText(1)}\n`,
    TRUSTED_PROXIES: '10.0.0.0/8, ::1,',
  });
  expect(settings).toMatchObject({
    publicUrl: 'https://rowan.internal',
    encryptionKeys: [{ id: 2 }, { id: 1 }],
    trustedProxies: ['10.0.0.0/8', '::1'],
  });
});

test("Apple's key may be given on one line", () => {
  const { pushKeys } = read({ ...APPLE, APNS_PRIVATE_KEY: APPLE_KEY.replaceAll('\n', '\\n') });
  expect(pushKeys).toMatchObject({ apns: { privateKey: APPLE_KEY }, fcm: undefined });
});

test("Google's key file is read as it is issued", () => {
  const serviceAccount = {
    project_id: 'sample',
    client_email: 'sample@example.com',
    private_key: pemOf(generateKeyPairSync('rsa', { modulusLength: 2048 })),
    token_uri: 'https://push.internal/token',
  };
  const file = JSON.stringify({ type: 'service_account', ...serviceAccount }, null, 2);
  const { pushKeys } = read({ FCM_URL: 'https://push.internal', FCM_SERVICE_ACCOUNT: file });
  expect(pushKeys.fcm).toEqual({ url: 'https://push.internal', serviceAccount });
});

test("half of a push gateway's settings is refused, naming the rest", () => {
  expect(() => read({ ...APPLE, APNS_KEY_ID: undefined })).toThrow(/^APNS_KEY_ID: /);
});

test('the docs give every setting', async () => {
  const page = await readFile(serverPath('..', 'docs', 'operations.md'), 'utf8');
  const names = Object.keys(environmentSchema.shape);
  expect(names.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});
