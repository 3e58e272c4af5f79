import { RequestMethod } from '@nestjs/common';
import { METHOD_METADATA, PATH_METADATA, ROUTE_ARGS_METADATA } from '@nestjs/common/constants.js';
import { RouteParamtypes } from '@nestjs/common/enums/route-paramtypes.enum.js';
import { MetadataScanner, ModulesContainer } from '@nestjs/core';
import type { Role } from '@rowan/core/roles';
import type { FastifyInstance, RouteOptions } from 'fastify';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { posix } from 'node:path';
import type { z } from 'zod';
import type { ThrowawayServer } from '../../../dev/server/throwaway-server';
import { createServer } from '../../src/create-server';
import { Settings } from '../../src/platform/settings';

interface Schemas {
  body?: z.ZodType;
  query?: z.ZodType;
}

export interface Route extends Schemas {
  name: string;
  method: string;
  url: string;
  allowed: readonly Role[] | 'anyone';
  rawBodyLimit?: number;
}

function schemasOf(controller: object, handlerName: string): Schemas {
  const parameters = Object.entries<{ schema?: z.ZodType }>(
    Reflect.getMetadata(ROUTE_ARGS_METADATA, controller, handlerName) ?? {},
  );
  const find = (kind: number) => parameters.find(([key]) => key.startsWith(`${kind}:`))?.[1].schema;
  return { body: find(RouteParamtypes.BODY), query: find(RouteParamtypes.QUERY) };
}

function schemasByRoute(modules: ModulesContainer) {
  const schemas = new Map<string, Schemas>();
  const controllers = [...modules.values()].flatMap((module) => [...module.controllers.values()]);
  for (const controller of controllers.map(({ metatype }) => metatype!)) {
    for (const name of new MetadataScanner().getAllMethodNames(controller.prototype)) {
      const handler = controller.prototype[name];
      const method = RequestMethod[Reflect.getMetadata(METHOD_METADATA, handler)];
      const paths = [controller, handler].map((part) => Reflect.getMetadata(PATH_METADATA, part));
      schemas.set(`${method} ${posix.resolve('/', paths.join('/'))}`, schemasOf(controller, name));
    }
  }
  return schemas;
}

/** Every route that the production server gives its router, with the schemas that validate it. */
export async function routesOf({ app, fakes }: ThrowawayServer): Promise<Route[]> {
  const routes: Route[] = [];
  const collect = ({ method: methods, url, config }: RouteOptions) => {
    const { allowed = [], rawBodyLimit } = config ?? {};
    for (const method of [methods].flat().filter((each) => each !== 'HEAD')) {
      routes.push({ name: `${method} ${url}`, method, url, allowed, rawBodyLimit });
    }
  };
  // Fastify announces each new instance, so the hook is there before the very first route.
  const watch = (message: unknown) =>
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', collect);
  subscribe('fastify.initialization', watch);
  const production = await createServer(app.get(Settings), { ...fakes, logOutput: { write() {} } });
  unsubscribe('fastify.initialization', watch);
  await production.init();
  const schemas = schemasByRoute(production.get(ModulesContainer));
  await production.close();

  // Reads come first and deletions last, so that a walk finds each record still there.
  const turnOf = ({ method }: Route) => ['GET', 'PUT', 'POST', 'PATCH', 'DELETE'].indexOf(method);
  return routes
    .map((route) => ({ ...route, ...schemas.get(route.name) }))
    .sort((one, other) => turnOf(one) - turnOf(other));
}

export const isOpenTo = (role: Role) => (route: Route) =>
  route.allowed === 'anyone' || route.allowed.includes(role);
