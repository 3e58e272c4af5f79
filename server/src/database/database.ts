import { drizzle, NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Log } from '../platform/log';

export abstract class Database extends NodePgDatabase {
  abstract readonly $client: Pool;
}

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Inside a transaction always pass the transaction: waiting for a second connection can deadlock. */
export type Executor = Database | Transaction;

export function createPool(url: string, log: Log, max: number): Pool {
  const pool = new Pool({ connectionString: url, max, connectionTimeoutMillis: 10_000 });
  // Without listeners a cut connection ends the process. The pool replaces it by itself.
  const report = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return pool;
}

export function connect(url: string, log: Log): Database {
  return drizzle({ client: createPool(url, log, 10), casing: 'snake_case' });
}

/** The row of a query that always gives one, such as an insert with `returning`. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected the query to give a row');
  return row;
}
