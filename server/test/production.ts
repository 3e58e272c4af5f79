import { createInterface } from 'node:readline';
import { Client } from '@rowan/dev/harness/client';
import { runBuiltServer } from '@rowan/dev/server/production-build';
import { Client as Connection } from 'pg';
import { expect, onTestFinished, vi } from 'vitest';
import { keySchema, newKeyText } from '../src/encryption/key-text';
import { testServer } from './test-server';

export const PATIENTLY = { timeout: 120_000 };

export const SAMPLE_ENVIRONMENT = {
  DATABASE_URL: 'postgres://rowan@127.0.0.1/rowan',
  PUBLIC_URL: 'https://rowan.internal',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Rowan <hello@rowan.internal>',
  ENCRYPTION_KEYS: newKeyText(1),
  TRUSTED_PROXIES: 'none',
};

/**
 * Runs the production build in real processes, each of which ends with its test. A dev server
 * shares their database, key and mailbox, to arrange what production has no stand-ins for.
 */
export async function testDeployment() {
  const encryptionKeys = [keySchema.parse(SAMPLE_ENVIRONMENT.ENCRYPTION_KEYS)];
  const server = await testServer({ encryptionKeys });
  const environment = {
    ...SAMPLE_ENVIRONMENT,
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: server.fakes.smtpUrl,
    HOST: '127.0.0.1',
    PORT: '0',
  };

  function run(args, settings = {}) {
    const child = runBuiltServer(args, { ...environment, ...settings });
    onTestFinished(async () => {
      child.kill('SIGKILL');
      await child;
    });
    return child;
  }

  async function serve(args = [], settings = {}) {
    const child = run(['serve', ...args], settings);
    const log = [];
    createInterface(child.stdout).on('line', (line) => log.push(JSON.parse(line)));
    const logged = (words) =>
      vi.waitUntil(() => log.find(({ msg }) => msg?.includes(words)), PATIENTLY);

    const exited = child.then(({ stderr }) => Promise.reject(new Error(stderr)));
    const { address } = await Promise.race([logged('Rowan has started'), exited]);
    const url = address && `http://127.0.0.1:${address.port}`;
    return {
      child,
      log,
      logged,
      visitor: new Client(url),
      as: ({ token }) => new Client(url, token),
    };
  }

  /** Locks a table, so that a request or job that needs it stays under way until `release`. */
  async function holdUp(table) {
    const connection = new Connection(server.databaseUrl);
    await connection.connect();
    onTestFinished(() => connection.end());
    await connection.query(`begin; lock table ${table}`);
    const waiters = `select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    const countWaiters = async () => (await connection.query(waiters)).rowCount;
    return {
      reached: async () => await expect.poll(countWaiters, PATIENTLY).toBeGreaterThan(0),
      release: () => connection.query('commit'),
    };
  }

  return { ...server, run, serve, holdUp };
}
