import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { Client } from 'pg';
import { serverPath } from '../paths';

/** Brings Rowan's tables and the job queue up to date. Instances that start together take turns. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new Client({ connectionString });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`DATABASE_URL: Could not connect (${cause.message || cause.code}).`, { cause });
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('rowan migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: serverPath('migrations') });
    await runMigrations({ connectionString });
  } finally {
    await client.end();
  }
}
