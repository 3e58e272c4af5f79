import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { Database } from '@rowan/server/database/database';
import type { MovableClock } from '../fakes/movable-clock';

/** Keeps a moved clock moved across restarts, so that no stored record lies in the future. */
export async function keepClockInDatabase(
  app: NestFastifyApplication,
  clock: MovableClock,
): Promise<void> {
  const pool = app.get(Database).$client;
  await pool.query(`
    select pg_advisory_xact_lock(hashtext('dev clock'));
    create schema if not exists dev;
    create table if not exists dev.clock as select 0::float8 as offset_ms`);
  const { rows } = await pool.query('select offset_ms from dev.clock');
  clock.moveTo(new Date(Date.now() + rows[0].offset_ms));

  const fastify = app.getHttpAdapter().getInstance();
  fastify.addHook('onSend', async ({ method, url }) => {
    if (method !== 'POST' || url !== '/dev/clock') return;
    await pool.query('update dev.clock set offset_ms = $1', [clock.now().getTime() - Date.now()]);
  });
}
