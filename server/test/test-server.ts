import { startThrowawayServer } from '@rowan/dev/server/throwaway-server';
import { afterAll } from 'vitest';

/** A server and database for one test file. Await it at the top of the file. */
export async function testServer(settings = {}) {
  const server = await startThrowawayServer(settings);
  afterAll(server.stop);
  return server;
}
