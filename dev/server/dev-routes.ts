import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { email, instant } from '@rowan/core/fields';
import { PARTNER_ROLES, STAFF_ROLES } from '@rowan/core/roles';
import { Database } from '@rowan/server/database/database';
import { Vault } from '@rowan/server/encryption/vault';
import { notFound } from '@rowan/server/http/api-error';
import { parseInput } from '@rowan/server/http/validation';
import { Jobs } from '@rowan/server/jobs/jobs';
import type { RouteShorthandOptions } from 'fastify';
import { z } from 'zod';
import type { Fakes } from '../fakes/fakes';
import { paymentSwitchesSchema } from '../fakes/payment-behaviour';
import { authenticatorCode } from './authenticator-code';
import { addSampleHistory, sampleHistorySchema } from './sample-history';
import { sampleToken } from './sample-tokens';

const LOOPBACK = /^(::1|(::ffff:)?127\..+)$/;

/** The dev server listens on the network for phones, but these routes are for this machine alone. */
export const LOOPBACK_ONLY: RouteShorthandOptions = {
  config: { allowed: 'anyone' },
  onRequest: async (request) => {
    if (!LOOPBACK.test(request.socket.remoteAddress ?? '')) throw notFound('address');
  },
};

const mailQuery = z.object({ to: z.string().optional() });
const clockMove = z.object({ now: instant });
const staffQuery = z.object({ email });
const tokenRequest = z.object({ role: z.enum([...STAFF_ROLES, ...PARTNER_ROLES]) });

export function addDevRoutes(
  app: NestFastifyApplication,
  { clock, mailbox, paymentGateway }: Fakes,
): void {
  const fastify = app.getHttpAdapter().getInstance();

  fastify.get('/dev/mail', LOOPBACK_ONLY, async ({ query }) =>
    mailbox.read(parseInput(mailQuery, query).to),
  );

  fastify.get('/dev/authenticator', LOOPBACK_ONLY, async ({ query }) => {
    const member = parseInput(staffQuery, query);
    return { code: await authenticatorCode(app.get(Database), app.get(Vault), member.email) };
  });

  fastify.get('/dev/clock', LOOPBACK_ONLY, async () => ({ now: clock.now() }));

  fastify.post('/dev/clock', LOOPBACK_ONLY, async ({ body }) => {
    clock.moveTo(new Date(parseInput(clockMove, body).now));
    await app.get(Jobs).runDue();
    return { now: clock.now() };
  });

  fastify.post('/dev/history', LOOPBACK_ONLY, ({ body }) =>
    addSampleHistory(app, parseInput(sampleHistorySchema, body)),
  );

  fastify.post('/dev/jobs', LOOPBACK_ONLY, async () => {
    await app.get(Jobs).runDue();
    return { now: clock.now() };
  });

  fastify.get('/dev/payments', LOOPBACK_ONLY, async () => paymentGateway.switches);

  fastify.post('/dev/payments', LOOPBACK_ONLY, async ({ body }) =>
    Object.assign(paymentGateway.switches, parseInput(paymentSwitchesSchema.partial(), body)),
  );

  fastify.post('/dev/token', LOOPBACK_ONLY, async ({ body }) => ({
    token: await sampleToken(app.get(Database), parseInput(tokenRequest, body).role),
  }));
}
