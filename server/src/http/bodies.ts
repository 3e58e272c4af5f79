import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError, invalidField } from './api-error';

export const JSON_BODY_LIMIT = 128 * 1024;
const MAX_NESTING = 32;

const utf8 = new TextDecoder('utf-8', { fatal: true });

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((child) => nestsDeeperThan(levels - 1, child));
}

export function parseJson(bytes: Buffer): unknown {
  let value: unknown;
  try {
    value = JSON.parse(utf8.decode(bytes));
  } catch {
    throw invalidField('body', 'The body is not valid JSON in UTF-8.');
  }
  if (nestsDeeperThan(MAX_NESTING, value)) {
    throw invalidField('body', `The body is nested more than ${MAX_NESTING} levels deep.`);
  }
  return value;
}

async function readBody(request: FastifyRequest, bytes: Buffer): Promise<unknown> {
  if (request.routeOptions.config.rawBodyLimit) return bytes;
  if (bytes.length === 0) return undefined;
  if (request.mediaType === 'application/json') return parseJson(bytes);
  throw new ApiError(415, {
    code: 'unsupported_type',
    message: 'Send the body as application/json.',
  });
}

/** A route with a `rawBodyLimit` gets its body as bytes. Every other route takes JSON alone. */
export function readBodies(fastify: FastifyInstance): void {
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser('*', { parseAs: 'buffer' }, readBody);
  fastify.addHook('onRoute', (route) => {
    route.bodyLimit = route.config?.rawBodyLimit;
  });
}
