import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { Jobs } from '../jobs/jobs';
import { Log } from '../platform/log';
import { readConfiguration } from './environment';
import { openServer } from './open-server';

// Within the 30 seconds that most supervisors allow before they kill.
const LONGEST_STOP_MS = 25_000;

export async function serve({ only }: { only?: 'api' | 'worker' }): Promise<void> {
  const configuration = readConfiguration(process.env);
  const app = await openServer(configuration);
  const log = app.get(Log);

  // Node's own report would print the whole error, with the values of a query that failed.
  process.on('uncaughtException', (err) => {
    log.error({ err }, 'Rowan failed');
    process.exit(1);
  });
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  if (only !== 'api') app.get(Jobs).start();
  if (only !== 'worker') await app.listen(configuration.port, configuration.host);
  log.info({ only, address: app.getHttpServer().address() }, 'Rowan has started');

  await stopSignal;
  await stop(app, log);
}

/** Takes no new work, and finishes the requests and jobs that are under way. */
async function stop(app: NestFastifyApplication, log: Log): Promise<void> {
  log.info('Rowan is stopping');
  setTimeout(() => {
    log.error('Rowan stopped with work unfinished');
    process.exit(1);
  }, LONGEST_STOP_MS).unref();
  // Node closes only the connections that are idle now, and a proxy keeps the others alive.
  setInterval(() => app.getHttpServer().closeIdleConnections(), 100).unref();

  await app.close();
  log.info('Rowan has stopped');
}
