import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import type { Role } from '@rowan/core/roles';
import type { FastifyRequest } from 'fastify';

export interface Caller {
  role: Role;
  /** The id of the customer, staff member or partner. */
  id: string;
  /** Names the session or key that this request came with. */
  tokenHash: Buffer;
}

interface BodyOptions {
  /** Hands the route its body as bytes, of any type, up to this many. */
  rawBodyLimit?: number;
}

declare module 'fastify' {
  interface FastifyContextConfig extends BodyOptions {
    allowed?: readonly Role[] | 'anyone';
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Opens a route to these roles. A route with neither this nor `@Public()` is closed to all. */
export function Allow(roles: Role | readonly Role[], body: BodyOptions = {}): MethodDecorator {
  return RouteConfig({ allowed: [roles].flat(), ...body });
}

export function Public(): MethodDecorator {
  return RouteConfig({ allowed: 'anyone' });
}

export const Who = createParamDecorator(
  (_data: unknown, context: ExecutionContext) => context.getArgByIndex<FastifyRequest>(0).caller,
);
