import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/rowan_dev`;

const nameOf = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

function withName(url: string, name: string): string {
  const renamed = new URL(url);
  renamed.pathname = name;
  return renamed.href;
}

async function administer(url: string, work: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client(withName(url, 'postgres'));
  await client.connect();
  await work(client).finally(() => client.end());
}

export function createDatabaseIfMissing(url: string): Promise<void> {
  const name = nameOf(url);
  return administer(url, async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${escapeIdentifier(name)}`);
  });
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database on the same PostgreSQL server as `DATABASE_URL`. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `rowan_throwaway_${randomUUID().replaceAll('-', '')}`;
  const url = withName(DATABASE_URL, name);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () => administer(url, (client) => client.query(`drop database ${name} with (force)`)),
  };
}
