import { once } from 'node:events';
import { createServer } from 'node:net';
import { createDatabaseIfMissing } from './databases';

function stop(advice: string): never {
  console.error(advice);
  process.exit(1);
}

export async function requireFreePort(port: number, setting: string): Promise<void> {
  const probe = createServer().listen(port, '0.0.0.0');
  await once(probe, 'listening').catch(() =>
    stop(`Port ${port} is taken: stop what is using it, or set ${setting} to a free port.`),
  );
  await once(probe.close(), 'close');
}

export async function requireDatabase(url: string): Promise<void> {
  const example = 'postgres://user:password@localhost:5432/rowan_dev';
  if (!URL.canParse(url)) stop(`Set DATABASE_URL to an address like ${example}.`);

  const { host } = new URL(url);
  await createDatabaseIfMissing(url).catch(({ code, message }: NodeJS.ErrnoException) =>
    stop(
      code === 'ECONNREFUSED'
        ? `PostgreSQL is not running at ${host}: start it, or set DATABASE_URL to where it runs.`
        : `PostgreSQL at ${host} can't be used (${message}): set DATABASE_URL for a user who may create databases, like ${example}.`,
    ),
  );
}
