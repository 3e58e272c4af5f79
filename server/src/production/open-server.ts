import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { destination } from 'pino';
import { noPaymentGateway } from '../billing/payment-gateway';
import { createServer } from '../create-server';
import { migrateDatabase } from '../database/migrate';
import { createPushGateway } from '../notifications/push/create-push-gateway';
import { systemClock } from '../platform/clock';
import type { Configuration } from './environment';

/** The server with its real services, on an up-to-date database that its keys can open. */
export async function openServer({
  settings,
  pushKeys,
}: Configuration): Promise<NestFastifyApplication> {
  await migrateDatabase(settings.databaseUrl);
  const app = await createServer(settings, {
    clock: systemClock,
    paymentGateway: noPaymentGateway,
    push: createPushGateway(pushKeys, systemClock),
    // Pino writes whatever is left in the buffer as the process exits.
    logOutput: destination({ sync: false, minLength: 4096, periodicFlush: 250 }),
  });
  return app.init();
}
