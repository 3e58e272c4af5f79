import { afterAll, expect, test } from 'vitest';
import { CLOCK_HEADER } from '../fakes/movable-clock';
import { startThrowawayServer } from './throwaway-server';

const { world, stop } = await startThrowawayServer();
afterAll(stop);

async function originAllowedFor(origin) {
  const { headers } = await world.send('GET', '/profile', undefined, { origin });
  return headers.get('access-control-allow-origin');
}

test("a reply gives the server's moved clock", async () => {
  await world.setClock('2031-05-04T12:00:00Z');

  const { headers } = await world.send('GET', '/health/live');

  expect(headers.get(CLOCK_HEADER)).toMatch(/^2031-05-04T/);
});

test('a preview on this machine can read a refusal', async () => {
  expect(await originAllowedFor('http://localhost:8081')).toBe('http://localhost:8081');
});

test('a page from anywhere else can read nothing', async () => {
  expect(await originAllowedFor('http://localhost.example.com')).toBeNull();
});
