import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Route } from './document';

/** The document, and the library that writes it, are loaded only when someone first asks. */
export function serveOpenApi(app: NestFastifyApplication): void {
  const fastify = app.getHttpAdapter().getInstance();
  const routes: Route[] = [];
  fastify.addHook('onRoute', ({ method, url, config }) => {
    routes.push({ method: String(method), url, ...config });
  });

  let json: Promise<string> | undefined;
  fastify.get('/openapi.json', { config: { allowed: 'anyone' } }, (_request, reply) => {
    json ??= import('./document').then(({ describeApi }) =>
      JSON.stringify(describeApi(app, routes)),
    );
    reply.type('application/json');
    return json;
  });
}
