import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Fakes } from '../fakes/fakes';
import { CLOCK_HEADER } from '../fakes/movable-clock';
import { WALLET_HEADER } from '../fakes/payment-behaviour';
import { LOOPBACK_ONLY } from './dev-routes';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Tells the dev phone the time, and lets a browser preview on this machine call the API. */
export function addDevHeaders(app: NestFastifyApplication, { clock, paymentGateway }: Fakes): void {
  const fastify = app.getHttpAdapter().getInstance();

  fastify.options('*', LOOPBACK_ONLY, (_request, reply) => reply.code(204).send());

  // A CORS plugin added now would run after the access check, so a browser could not read a 401.
  fastify.addHook('onSend', ({ headers: { origin = '' } }, reply, _payload, done) => {
    reply.header(CLOCK_HEADER, clock.now().toISOString());
    reply.header(WALLET_HEADER, paymentGateway.switches.wallet);
    // A preview's images and audio are asked for with no origin.
    reply.header('cross-origin-resource-policy', 'same-site');
    if (LOOPBACK_ORIGIN.test(origin)) {
      reply.headers({
        'access-control-allow-origin': origin,
        'access-control-allow-methods': '*',
        'access-control-allow-headers': 'authorization, *',
        'access-control-expose-headers': '*',
        vary: 'origin',
      });
    }
    done();
  });
}
