import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { createServer } from '@rowan/server/create-server';
import { migrateDatabase } from '@rowan/server/database/migrate';
import type { Services } from '@rowan/server/platform/services';
import type { Settings } from '@rowan/server/platform/settings';
import type { Fakes } from '../fakes/fakes';
import { addDevHeaders } from './dev-headers';
import { addDevRoutes } from './dev-routes';

const DEV_SETTINGS: Omit<Settings, 'databaseUrl' | 'smtpUrl'> = {
  publicUrl: 'http://localhost:3000',
  appLink: 'rowan://',
  mailFrom: 'Rowan <hello@rowan.example>',
  encryptionKeys: [{ id: 1, secret: Buffer.alloc(32) }],
  trustedProxies: [],
  // Every sample customer signs in from this one machine.
  codeRequestsPerCallerPerHour: 2_000,
  // Moving the clock by years answers only when every job has run.
  requestTimeoutSeconds: 900,
};

/** The real server with the fakes handed in and the dev routes added, not yet listening. */
export async function createDevServer(
  settings: Partial<Settings> & Pick<Settings, 'databaseUrl'>,
  fakes: Fakes,
  logOutput: Services['logOutput'],
): Promise<NestFastifyApplication> {
  await migrateDatabase(settings.databaseUrl);
  const app = await createServer(
    { ...DEV_SETTINGS, smtpUrl: fakes.smtpUrl, ...settings },
    { ...fakes, logOutput },
  );
  addDevHeaders(app, fakes);
  addDevRoutes(app, fakes);
  return app;
}
