import { describe, expect, test } from 'vitest';
import type { Client, Reply } from '../../../dev/harness/client';
import { fullJourney, reviewDrafts, sendDrafts } from '../../../dev/harness/journey';
import { JSON_BODY_LIMIT } from '../../src/http/bodies';
import { testServer } from '../test-server';
import { damaged } from './damage';
import { pathOf, requestsFor, send } from './requests';
import { type Route, routesOf } from './routes';
import { samplesFrom } from './samples';

const server = await testServer();
const { world, app } = server;
const routes = await routesOf(server);
const journey = await fullJourney(world);
await sendDrafts(journey);
await reviewDrafts(journey);
const samples = await samplesFrom(journey);

async function callerFor({ allowed }: Route): Promise<Client> {
  if (allowed === 'anyone' || !allowed[0]) return world;
  return allowed[0] === 'customer' ? journey.customer : world.as(allowed[0]);
}

const isRefusal = ({ status, body }: Reply) =>
  status >= 400 && status < 500 && Boolean(body.code && body.message);

// The console's files take no input, and an unknown address there gives its one page.
describe.each(routes.filter(({ url }) => !url.startsWith('/console/')))('$method $url', (route) => {
  const requests = requestsFor([route], samples);
  const first = requests[0]!;
  const damages = requests.filter(({ id }) => id === first.id).flatMap(damaged);
  // A lab's message that can be read is never refused: an impossible value is held, with its cause.
  const isLabMessage = route.url.startsWith('/lab/results');

  if (damages.length > 0) {
    test('refuses a bad value in any field, and never fails', async () => {
      const caller = await callerFor(route);

      const faults = [];
      for (const { what, value, mayPass } of damages) {
        const reply = await send(caller, value);
        const isRight = isRefusal(reply) || ((mayPass || isLabMessage) && reply.status < 400);
        if (!isRight) faults.push(`${what} gave ${reply.status}`);
      }

      expect(faults).toEqual([]);
    });
  }

  // Fastify reads no body on a GET.
  const takesBody = route.method !== 'GET';
  async function statusFor(payload: string | Buffer) {
    const { token } = await callerFor(route);
    // Over a socket, a refusal that comes mid-upload can reach the sender as a broken pipe.
    const reply = await app.inject({
      method: route.method as 'POST',
      url: pathOf(first),
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      payload,
    });
    return reply.statusCode;
  }

  if (takesBody) {
    test('refuses deep nesting', async () => {
      const status = await statusFor(`${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`);

      expect([400, 415]).toContain(status);
    });

    test('refuses a body one byte over its limit', async () => {
      const limit = route.rawBodyLimit ?? JSON_BODY_LIMIT;

      expect(await statusFor(Buffer.alloc(limit + 1, ' '))).toBe(413);
    });
  } else {
    test('does not fail on a body that it has no use for', async () => {
      expect(await statusFor('\0{')).toBeLessThan(500);
    });
  }
});
