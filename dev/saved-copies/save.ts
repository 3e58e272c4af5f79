// Saves what this version of Rowan stores, for later versions' tests to open.
import { mkdir, writeFile } from 'node:fs/promises';
import type { Database } from '@rowan/server/database/database';
import * as schema from '@rowan/server/database/schema';
import { subMinutes } from 'date-fns/subMinutes';
import { getTableName, is, ne, sql } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { execa } from 'execa';
import { Client } from '../harness/client';
import { fillEveryTable } from '../harness/every-table';
import type { Journey } from '../harness/journey';
import { startThrowawayServer } from '../server/throwaway-server';
import { pathIn, SAVED_AT, serveAsSaved } from './copy';

const CUSTOMER_ROUTES = [
  '/account',
  '/account/export',
  '/content',
  '/kits',
  '/notifications',
  '/plans',
  '/profile',
  '/results',
  '/subscription',
];

// Comments, commands that only psql knows, and a setting that PostgreSQL before 17 refuses.
const NOT_PLAIN_SQL = /^(--|\\|SET transaction_timeout).*\n+/gm;

/** The rest of the starter library and its pictures would be most of the dump. */
async function keepOneItem(db: Database, { contentId }: Journey): Promise<void> {
  const { contentItems, media } = schema;
  await db.delete(contentItems).where(ne(contentItems.id, contentId));
  await db.delete(media).where(sql`url <> (select draft->>'imageUrl' from ${contentItems})`);
}

async function refuseEmptyTables(db: Database): Promise<void> {
  for (const table of Object.values<unknown>(schema).filter((each) => is(each, PgTable))) {
    if ((await db.$count(table)) === 0) {
      throw new Error(`Make fillEveryTable put a row in ${getTableName(table)}.`);
    }
  }
}

/** The queue's tables and functions are its library's to migrate, so only its jobs are saved. */
async function queuedJobs(db: Database): Promise<string[]> {
  const { rows } = await db.execute<{ statement: string }>(sql`
    select format('SELECT graphile_worker.add_job(%L, %L, job_key => %L);', identifier, payload, key) as statement
    from graphile_worker._private_jobs job join graphile_worker._private_tasks task on task.id = task_id
    order by job.id`);
  return rows.map(({ statement }) => statement);
}

async function saveDatabase(version: string, db: Database, databaseUrl: string): Promise<void> {
  const options = [
    '--inserts',
    '--no-owner',
    '--no-privileges',
    '--exclude-schema=graphile_worker',
  ];
  const { stdout } = await execa`pg_dump ${options} ${databaseUrl}`;
  const dump = [stdout, ...(await queuedJobs(db)), ''].join('\n');
  await writeFile(pathIn(version, 'database.sql'), dump.replace(NOT_PLAIN_SQL, ''));
}

async function saveAnswers(version: string, databaseUrl: string, journey: Journey): Promise<void> {
  const { token } = journey.customer;
  const { world, stop } = await serveAsSaved(databaseUrl);
  const customer = new Client(world.url, token);
  const paths = [...CUSTOMER_ROUTES, `/results/${journey.released.resultSetId}`];
  const pairs = await Promise.all(
    paths.map(async (path) => [path, await customer.get(path)]),
  ).finally(stop);
  const answers = Object.fromEntries(pairs);
  await writeFile(pathIn(version, 'answers.json'), JSON.stringify({ token, answers }));
}

/** Only Jest can run the phone's code. */
async function savePhone(version: string): Promise<void> {
  await execa({
    cwd: new URL('../..', import.meta.url),
    env: { SAVE_VERSION: version },
    preferLocal: true,
    stdio: 'inherit',
  })`jest --selectProjects ios --testMatch **/saved-copies/savePhone.ts`;
}

const [version] = process.argv.slice(2);
if (!version) throw new Error('Give the number of the version to save.');

const { world, db, databaseUrl, stop } = await startThrowawayServer();
try {
  await world.setClock(subMinutes(SAVED_AT, 30));
  const journey = await fillEveryTable(world);
  await keepOneItem(db, journey);
  await refuseEmptyTables(db);
  await mkdir(pathIn(version), { recursive: true });
  await saveDatabase(version, db, databaseUrl);
  await saveAnswers(version, databaseUrl, journey);
} finally {
  await stop();
}
await savePhone(version);
