import { Database } from '@rowan/server/database/database';
import { Jobs } from '@rowan/server/jobs/jobs';
import type { Services } from '@rowan/server/platform/services';
import type { Settings } from '@rowan/server/platform/settings';
import { startFakes } from '../fakes/fakes';
import { World } from '../harness/world';
import { addOutsideWorld } from '../outside-world/routes';
import { createDevServer } from './create-dev-server';
import { DATABASE_URL } from './databases';
import { keepClockInDatabase } from './lasting-clock';
import { requireDatabase, requireFreePort } from './preflight';
import { addSampleStaff } from './sample-tokens';

export const PORT = Number(process.env.PORT ?? 3000);

interface RunningServer {
  world: World;
  stop(): Promise<void>;
}

/** The API, its jobs, the mailbox and the outside-world page, on `PORT` and `DATABASE_URL`. */
export async function startDevServer(
  settings: Partial<Settings>,
  logOutput: Services['logOutput'],
): Promise<RunningServer> {
  await requireFreePort(PORT, 'PORT');
  await requireDatabase(DATABASE_URL);

  const fakes = await startFakes();
  const world = new World(`http://127.0.0.1:${PORT}`);
  const app = await createDevServer({ ...settings, databaseUrl: DATABASE_URL }, fakes, logOutput);
  addOutsideWorld(app, fakes, world);
  await keepClockInDatabase(app, fakes.clock);
  await addSampleStaff(app.get(Database));
  await app.listen(PORT, '0.0.0.0');
  app.get(Jobs).start();

  return { world, stop: () => app.close().then(() => fakes.mailbox.close()) };
}
