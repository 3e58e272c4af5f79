import { readFile } from 'node:fs/promises';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { conflict, notFound } from '@rowan/server/http/api-error';
import { parseInput } from '@rowan/server/http/validation';
import { z } from 'zod';
import type { Fakes } from '../fakes/fakes';
import type { World } from '../harness/world';
import { LOOPBACK_ONLY } from '../server/dev-routes';
import { renderBoard } from './Board';
import { KIT_MOVES } from './kit-moves';
import { newestKits, viewWorld } from './view';

const kitMove = z.object({ kitId: z.string(), move: z.string() });
const clockStep = z.object({
  hours: z
    .int()
    .min(1)
    .max(366 * 24),
});

const fileBeside = (name: string): Promise<string> =>
  readFile(new URL(name, import.meta.url), 'utf8');

/** The page at /dev. */
export function addOutsideWorld(app: NestFastifyApplication, fakes: Fakes, world: World): void {
  const fastify = app.getHttpAdapter().getInstance();

  fastify.get('/dev', LOOPBACK_ONLY, async (_request, reply) =>
    reply.type('text/html').send(await fileBeside('page.html')),
  );

  fastify.get('/dev/page.js', LOOPBACK_ONLY, async (_request, reply) =>
    reply.type('text/javascript').send(await fileBeside('page.js')),
  );

  fastify.get('/dev/world', { ...LOOPBACK_ONLY, logLevel: 'warn' }, async () =>
    renderBoard(await viewWorld(app, fakes)),
  );

  fastify.post('/dev/world/kits', LOOPBACK_ONLY, async ({ body }) => {
    const asked = parseInput(kitMove, body);
    const kit = (await newestKits(app)).find(({ id }) => id === asked.kitId);
    const move = KIT_MOVES.find(({ label }) => label === asked.move);
    if (!kit || !move) throw notFound('kit or move');
    await move.play(world, kit).catch(({ message }: Error) => {
      throw conflict('refused', message);
    });
  });

  // One jump would play an outage, which bills a single cycle however many it spans.
  fastify.post('/dev/world/clock', LOOPBACK_ONLY, async ({ body }) => {
    for (let { hours } = parseInput(clockStep, body); hours > 0; hours -= 24) {
      await world.advanceClock({ hours: Math.min(hours, 24) });
    }
  });
}
