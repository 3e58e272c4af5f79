import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Log } from '../platform/log';

const PAUSE_BEFORE_RESTART_MS = 1_000;

// Only in batches is the saving of a job's outcome waited for at a stop, and its failure caught.
const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** graphile-worker ends for good when it cannot save a job's outcome. This starts it again. */
export class Worker {
  private readonly stopping = new AbortController();
  private readonly stopRequested = once(this.stopping.signal, 'abort');
  private working?: Promise<void>;
  /** What the last runner locked its jobs with. */
  private lockId?: string;

  constructor(
    private readonly options: RunnerOptions,
    private readonly pool: Pool,
    private readonly log: Log,
  ) {}

  start(): void {
    this.working = this.keepRunning();
  }

  /** Takes no more jobs, and waits for those under way. */
  async stop(): Promise<void> {
    this.stopping.abort();
    await this.working;
  }

  private async keepRunning(): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      await this.runUntilEnded().catch((err) => this.log.warn({ err }, 'The worker cannot run'));
      if (!signal.aborted) await sleep(PAUSE_BEFORE_RESTART_MS);
    }
  }

  private async runUntilEnded(): Promise<void> {
    if (this.lockId) {
      await this.pool.query('select graphile_worker.force_unlock_workers($1)', [[this.lockId]]);
    }
    const events = new EventEmitter() as WorkerEvents;
    events.on('pool:create', ({ workerPool }) => (this.lockId = workerPool.id));

    const runner = await run({ ...this.options, events, preset });
    await Promise.race([runner.promise, this.stopRequested]);
    if (this.stopping.signal.aborted) await runner.stop();
  }
}
