import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runMigrations as createJobQueue } from 'graphile-worker';
import { Client } from 'pg';
import { startFakes } from '../fakes/fakes';
import { MovableClock } from '../fakes/movable-clock';
import { World } from '../harness/world';
import { createDevServer } from '../server/create-dev-server';
import { createThrowawayDatabase } from '../server/databases';
import type { Instance } from '../server/throwaway-server';

/** Every copy is saved and read at this moment, so that no answer depends on today's date. */
export const SAVED_AT = new Date('2027-01-06T12:00:00Z');

class StoppedClock extends MovableClock {
  override now(): Date {
    return new Date(SAVED_AT);
  }
}

export interface OpenCopy extends Instance {
  stop(): Promise<void>;
}

export function pathIn(version: string, name = ''): string {
  return join(import.meta.dirname, 'versions', version, name);
}

export async function serveAsSaved(databaseUrl: string): Promise<OpenCopy> {
  const fakes = { ...(await startFakes()), clock: new StoppedClock() };
  const app = await createDevServer({ databaseUrl }, fakes, { write: () => undefined });
  await app.listen(0, '127.0.0.1');
  const stop = (): Promise<void> => app.close().then(() => fakes.mailbox.close());
  return { app, world: new World(await app.getUrl()), stop };
}

/** Restores a version's database, then migrates and serves it with today's code. */
export async function openCopy(version: string): Promise<OpenCopy> {
  const dump = await readFile(pathIn(version, 'database.sql'), 'utf8');
  const { url, drop } = await createThrowawayDatabase();
  await createJobQueue({ connectionString: url });
  const client = new Client(url);
  await client.connect();
  await client.query(dump).finally(() => client.end());

  const server = await serveAsSaved(url).catch(async (error: unknown) => {
    await drop();
    throw error;
  });
  return { ...server, stop: () => server.stop().then(drop) };
}
