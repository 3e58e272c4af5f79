import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';
import { Jobs } from './jobs';

const { app, db, logLines } = await testServer();
const jobs = app.get(Jobs);

function recordingJob(name) {
  const done = [];
  return { done, job: jobs.define(name, async (id) => void done.push(id)) };
}

test('a job queued twice for one record runs once', async () => {
  const { job, done } = recordingJob('queued_twice');
  await job.add(db, ['a', 'b']);
  await job.add(db, ['a']);
  await jobs.runDue();
  expect(done.sort()).toEqual(['a', 'b']);
});

test('a job is dropped with the transaction that queued it', async () => {
  const { job, done } = recordingJob('rolled_back');
  await db.transaction((tx) => job.add(tx, ['a']).then(() => tx.rollback())).catch(() => {});
  await jobs.runDue();
  expect(done).toEqual([]);
});

test('a failed job is tried again until it succeeds', async () => {
  let tries = 0;
  const job = jobs.define('fails_once', async () => {
    if (++tries === 1) throw new Error('Not this time');
  });
  await job.add(db, ['a']);
  for (let run = 0; run < 3; run++) await jobs.runDue();
  expect(tries).toBe(2);
});

test('a job that has failed for days still waits no more than five minutes', async () => {
  const job = jobs.define('keeps_failing', () => Promise.reject(new Error('Still down')));
  await job.add(db, ['a']);
  await db.execute(sql`update graphile_worker._private_jobs set attempts = 500`);
  await jobs.runDue();
  const { rows } = await db.execute(sql`
    select attempts, run_at <= now() + interval '5 minutes' as soon from graphile_worker.jobs`);
  expect(rows).toEqual([{ attempts: 501, soon: true }]);
});

test("a failed query's values stay out of the log", async () => {
  const job = jobs.define(
    'bad_query',
    async () => void (await db.execute(sql`select ${'vitamin_d'}::int`)),
  );
  await job.add(db, ['a']);
  await jobs.runDue();
  expect(logLines.find((line) => line.includes('SQLSTATE 22P02'))).not.toContain('vitamin_d');
});

test('a worker takes a job without being asked', async () => {
  const { job, done } = recordingJob('in_background');
  jobs.start();
  await job.add(db, ['a']);
  await expect.poll(() => done, { timeout: 20_000 }).toEqual(['a']);
});

test('queueing a job behind a burst does not read the whole queue', async () => {
  const { job } = recordingJob('burst');
  const burst = Array.from({ length: 5_000 }, (_, index) => String(index));
  const scanned = sql`select seq_tup_read from pg_stat_xact_user_tables where relname = '_private_jobs'`;
  const readings = [];
  await db.execute(sql`vacuum analyze graphile_worker._private_jobs`);

  const rolledBack = db.transaction(async (tx) => {
    // PostgreSQL settles on a plan after five uses.
    for (const id of 'abcdefg') await job.add(tx, [id]);
    await job.add(tx, burst);
    readings.push((await tx.execute(scanned)).rows);
    await job.add(tx, ['last']);
    readings.push((await tx.execute(scanned)).rows);
    tx.rollback();
  });

  await expect(rolledBack).rejects.toThrow('Rollback');
  expect(readings[1]).toEqual(readings[0]);
});
