import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import {
  Logger,
  parseCronItems,
  type RunnerOptions,
  runOnce,
  type TaskList,
} from 'graphile-worker';
import type { Pool } from 'pg';
import { createPool, Database, type Executor } from '../database/database';
import { Log, withoutQueryValues } from '../platform/log';
import { Settings } from '../platform/settings';
import { Worker } from './worker';

const CONCURRENT_JOBS = 4;
const BURST = 500;
// With at most five minutes between tries, a job outlasts an outage of about a week.
const MOST_TRIES = 2_000;
const LONGEST_WAIT = sql`interval '5 minutes'`;

/** A job carries only the id of the record to work on, so the queue holds no personal data. */
export interface Job {
  /** Queues the job once for each id. In a transaction, it is queued only if that commits. */
  add(db: Executor, ids: string[]): Promise<void>;
}

/**
 * Work on the PostgreSQL queue. Nothing is queued for a later date: a sweep compares the records
 * with the Clock each minute, so a changed date needs no job to be found and moved.
 */
@Injectable()
export class Jobs {
  private readonly tasks: TaskList = {};
  private readonly sweeps = new Map<string, Job>();
  private readonly pool: Pool;
  private worker?: Worker;

  constructor(
    settings: Settings,
    private readonly db: Database,
    private readonly log: Log,
  ) {
    this.pool = createPool({ connectionString: settings.databaseUrl, max: CONCURRENT_JOBS }, log);
    this.everyMinute('hurry_stalled_jobs', () => this.hurryStalledJobs());
  }

  /** `work` is retried if it throws, and may run twice for one id, even at the same time. */
  define(name: string, work: (id: string) => Promise<void>): Job {
    this.tasks[name] = (payload) =>
      work((payload as { id: string }).id).catch((error: unknown) => {
        throw withoutQueryValues(error);
      });
    return {
      async add(db, ids) {
        await db.execute(sql`
          select from graphile_worker.add_jobs(array(
            select json_populate_record(null::graphile_worker.job_spec, json_build_object(
              'identifier', ${name}::text,
              'payload', json_build_object('id', id),
              'max_attempts', ${MOST_TRIES}::int,
              'job_key', ${name}::text || ':' || id))
            from unnest(${sql.param([...new Set(ids)])}::text[]) as id
          ), job_key_preserve_run_at => true)`);
        // The queue is mostly empty, and plans made for an empty table read all of it for each job.
        if (ids.length >= BURST) {
          await db.execute(sql`analyze (skip_locked) graphile_worker._private_jobs`);
        }
      },
    };
  }

  everyMinute(name: string, sweep: () => Promise<void>): void {
    this.sweeps.set(name, this.define(name, sweep));
  }

  /** Makes this instance a worker. */
  start(): void {
    const schedule = [...this.sweeps.keys()].map((task) => ({
      task,
      match: '* * * * *',
      options: { backfillPeriod: 0, jobKey: `${task}:all` },
    }));
    const options = { ...this.options(), parsedCronItems: parseCronItems(schedule) };
    this.worker = new Worker(options, this.pool, this.log);
    this.worker.start();
  }

  async stop(): Promise<void> {
    await this.worker?.stop();
    await this.pool.end();
  }

  /** Runs every sweep and every queued job now, failed ones too, and waits for them. */
  async runDue(): Promise<void> {
    await this.db.execute(sql`
      select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`);
    await this.drain();
    for (const sweep of this.sweeps.values()) {
      await sweep.add(this.db, ['all']);
      await this.drain();
    }
  }

  /** Left alone, the queue keeps a dead worker's jobs for four hours, and backs off for up to six. */
  private async hurryStalledJobs(): Promise<void> {
    await this.db.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - ${LONGEST_WAIT}))`);
    await this.db.execute(sql`
      select from graphile_worker.reschedule_jobs(array(
        select id from graphile_worker.jobs where run_at > now() + ${LONGEST_WAIT}
      ), run_at => now() + ${LONGEST_WAIT})`);
  }

  private async drain(): Promise<void> {
    await runOnce(this.options());
    while (await this.isBusy()) {
      await sleep(5);
      await runOnce(this.options());
    }
  }

  /** A lock held for longer than any job takes belongs to a worker that died. */
  private async isBusy(): Promise<boolean> {
    const { rowCount } = await this.pool.query(
      `select from graphile_worker.jobs
       where attempts = 0 or locked_at > now() - interval '20 seconds' limit 1`,
    );
    return rowCount === 1;
  }

  private options(): RunnerOptions {
    const logger = new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') this.log.warn(message);
    });
    return {
      pgPool: this.pool,
      taskList: this.tasks,
      concurrency: CONCURRENT_JOBS,
      noHandleSignals: true,
      logger,
    };
  }
}
