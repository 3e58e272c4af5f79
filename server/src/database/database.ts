import { drizzle, NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient, type PoolConfig } from 'pg';
import type { Log } from '../platform/log';
import type { Settings } from '../platform/settings';

export abstract class Database extends NodePgDatabase {
  abstract readonly $client: Pool;
}

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Inside a transaction always pass the transaction: waiting for a second connection can deadlock. */
export type Executor = Database | Transaction;

export function createPool(config: PoolConfig, log: Log): Pool {
  const pool = new Pool({
    connectionTimeoutMillis: 10_000,
    // Finds out about a host that has gone without closing its connections, as in a failover.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // And PostgreSQL frees the locks of a server that has gone in the same way.
    idle_in_transaction_session_timeout: 120_000,
    ...config,
  });
  // Without listeners a cut connection ends the process. The pool replaces it by itself.
  const report = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return pool;
}

/** Key rotation reads this name, on the connection that every server keeps open. */
export const connectionName = (keyId: number | '%'): string => `rowan, sealing with key ${keyId}`;

const casing = 'snake_case';

/** Drizzle's own never gives back a connection whose `begin` fails, so outages drain the pool. */
function transactionsOn(pool: Pool): Database['transaction'] {
  const sessions = new WeakMap<PoolClient, NodePgDatabase>();
  return async (work, config) => {
    const client = await pool.connect();
    const session = sessions.get(client) ?? drizzle({ client, casing });
    sessions.set(client, session);
    return session.transaction(work, config).finally(() => client.release());
  };
}

export function connect({ databaseUrl, encryptionKeys: [key] }: Settings, log: Log): Database {
  const pool = createPool(
    { connectionString: databaseUrl, application_name: connectionName(key.id), min: 1, max: 10 },
    log,
  );
  return Object.assign(drizzle({ client: pool, casing }), { transaction: transactionsOn(pool) });
}

/** The row of a query that always gives one, such as an insert with `returning`. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected the query to give a row');
  return row;
}
