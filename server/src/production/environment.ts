import { z } from 'zod';
import type { PushKeys } from '../notifications/push/create-push-gateway';
import type { Settings } from '../platform/settings';
import * as rules from './setting-rules';

export interface Configuration {
  settings: Settings;
  pushKeys: PushKeys;
  host: string;
  port: number;
}

const serviceAccount = z.object({
  project_id: z.string('The file has no project_id.'),
  client_email: z.string('The file has no client_email.'),
  private_key: rules.privateKey('rsa'),
  token_uri: z.url('The file has no token_uri.'),
});

export const environmentSchema = z.object({
  DATABASE_URL: rules.databaseAddress,
  PUBLIC_URL: rules.httpsOrigin,
  SMTP_URL: rules.address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: rules.sender,
  ENCRYPTION_KEYS: rules.encryptionKeys,
  // No default: behind a proxy that is not named, every customer would share one rate limit.
  TRUSTED_PROXIES: rules.proxies,

  HOST: z.union([z.ipv4(), z.ipv6()], 'Give an IP address.').default('0.0.0.0'),
  PORT: rules.wholeNumber(0, 65_535).default(3000),
  CODE_REQUESTS_PER_CALLER_PER_HOUR: rules.wholeNumber(1, 1_000_000).default(60),
  REQUEST_TIMEOUT_SECONDS: rules.wholeNumber(1, 3_600).default(120),

  APNS_URL: rules.httpsOrigin.optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_PRIVATE_KEY: rules.privateKey('ec').optional(),
  APNS_BUNDLE_ID: z.string().optional(),

  FCM_URL: rules.httpsOrigin.optional(),
  FCM_SERVICE_ACCOUNT: rules.json.pipe(serviceAccount).optional(),
});

type Environment = z.infer<typeof environmentSchema>;
type Given<Group> = { [Name in keyof Group]: NonNullable<Group[Name]> };

/** Names every setting that is wrong, and never quotes a value, which may be a secret. */
function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const given = Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const parsed = environmentSchema.safeParse(given);
  if (parsed.success) return parsed.data;

  const faults = Object.entries(z.flattenError(parsed.error).fieldErrors).map(
    ([name, [fault]]) => `${name}: ${given[name] ? fault : 'This setting is missing.'}`,
  );
  throw new Error(faults.join('\n'));
}

/** Half a gateway's settings would otherwise mean that pushes silently never went. */
function allOrNone<Group>(
  env: Environment,
  prefix: string,
  group: Group,
): Given<Group> | undefined {
  const names = environmentSchema.keyof().options.filter((name) => name.startsWith(prefix));
  const missing = names.filter((name) => env[name] === undefined);
  if (missing.length === names.length) return undefined;
  if (missing.length === 0) return group as Given<Group>;
  throw new Error(`${missing.join(', ')}: Give all of the ${prefix} settings, or none.`);
}

export function readConfiguration(variables: NodeJS.ProcessEnv): Configuration {
  const env = parseEnvironment(variables);
  return {
    host: env.HOST,
    port: env.PORT,
    settings: {
      databaseUrl: env.DATABASE_URL,
      publicUrl: env.PUBLIC_URL,
      appLink: 'rowan://',
      smtpUrl: env.SMTP_URL,
      mailFrom: env.MAIL_FROM,
      encryptionKeys: env.ENCRYPTION_KEYS,
      trustedProxies: env.TRUSTED_PROXIES,
      codeRequestsPerCallerPerHour: env.CODE_REQUESTS_PER_CALLER_PER_HOUR,
      requestTimeoutSeconds: env.REQUEST_TIMEOUT_SECONDS,
    },
    pushKeys: {
      apns: allOrNone(env, 'APNS', {
        url: env.APNS_URL,
        teamId: env.APNS_TEAM_ID,
        keyId: env.APNS_KEY_ID,
        privateKey: env.APNS_PRIVATE_KEY,
        bundleId: env.APNS_BUNDLE_ID,
      }),
      fcm: allOrNone(env, 'FCM', { url: env.FCM_URL, serviceAccount: env.FCM_SERVICE_ACCOUNT }),
    },
  };
}
