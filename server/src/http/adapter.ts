import { randomUUID } from 'node:crypto';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import {
  type FastifyBaseLogger,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import type { Settings } from '../platform/settings';
import { JSON_BODY_LIMIT, readBodies } from './bodies';
import { sendError } from './error.filter';
import { SECURITY_HEADERS } from './security-headers';

export function createAdapter(settings: Settings, log: FastifyBaseLogger): FastifyAdapter {
  const requestTimeout = settings.requestTimeoutSeconds * 1000;
  const adapter = new FastifyAdapter({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: JSON_BODY_LIMIT,
    requestTimeout,
    connectionTimeout: requestTimeout,
    // Node takes its limit for headers from this one, as the server is made.
    http: { requestTimeout, connectionsCheckingInterval: 1000 },
    // The database stays open until the last request has been answered.
    return503OnClosing: false,
    frameworkErrors: (error: Error, _request: FastifyRequest, reply: FastifyReply) =>
      sendError(error, reply),
    skipMiddie: true,
  });
  const fastify = adapter.getInstance();
  readBodies(fastify);

  fastify.addHook('onRequest', (request, reply, done) => {
    reply
      .headers(SECURITY_HEADERS)
      .header('x-request-id', request.id)
      .header('cache-control', 'no-store');
    done();
  });
  // The route's pattern is logged and never the address, which can hold a token or a marker.
  fastify.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
  return adapter;
}
