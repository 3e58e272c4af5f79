import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { db } = await testServer();

test('a connection that is lost as a transaction begins gives up its place in the pool', async () => {
  const pool = db.$client;
  pool.once('acquire', (client) => client.end());

  await expect(db.transaction(async () => undefined)).rejects.toThrow('begin');

  expect(pool.totalCount - pool.idleCount).toBe(0);
});
