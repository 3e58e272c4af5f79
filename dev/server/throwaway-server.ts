import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { Database } from '@rowan/server/database/database';
import type { Settings } from '@rowan/server/platform/settings';
import { type Fakes, startFakes } from '../fakes/fakes';
import { World } from '../harness/world';
import { createDevServer } from './create-dev-server';
import { createThrowawayDatabase } from './databases';

export interface Instance {
  world: World;
  app: NestFastifyApplication;
}

export interface ThrowawayServer extends Instance {
  db: Database;
  databaseUrl: string;
  fakes: Fakes;
  logLines: string[];
  /** One more server on the same database and fakes. */
  addInstance(settings?: Partial<Settings>): Promise<Instance>;
  stop(): Promise<void>;
}

/** A dev server on its own database and a free port. Its jobs run only when the world asks. */
export async function startThrowawayServer(
  settings: Partial<Settings> = {},
): Promise<ThrowawayServer> {
  const { url: databaseUrl, drop } = await createThrowawayDatabase();
  const fakes = await startFakes();
  const logLines: string[] = [];
  const apps = new Set<NestFastifyApplication>();

  async function addInstance(own: Partial<Settings> = {}): Promise<Instance> {
    const app = await createDevServer({ ...settings, ...own, databaseUrl }, fakes, {
      write: (line) => logLines.push(line),
    });
    apps.add(app);
    app.getHttpServer().once('close', () => apps.delete(app));
    await app.listen(0, '127.0.0.1');
    return { app, world: new World(await app.getUrl()) };
  }

  async function stop(): Promise<void> {
    await Promise.all([...apps].map((app) => app.close()));
    await fakes.mailbox.close();
    await drop();
  }

  const first = await addInstance();
  return { ...first, db: first.app.get(Database), databaseUrl, fakes, logLines, addInstance, stop };
}
