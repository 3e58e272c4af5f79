import 'reflect-metadata';
import staticFiles from '@fastify/static';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AccessService } from './access/access.service';
import { AppModule } from './app.module';
import { createAdapter } from './http/adapter';
import { ErrorFilter } from './http/error.filter';
import { validationPipe } from './http/validation';
import { serveOpenApi } from './openapi/serve-openapi';
import { createLog } from './platform/log';
import { PlatformModule } from './platform/platform.module';
import type { Services } from './platform/services';
import type { Settings } from './platform/settings';

/** The whole server, not yet listening and not yet working the job queue. */
export async function createServer(
  settings: Settings,
  services: Services,
): Promise<NestFastifyApplication> {
  const log = createLog(services.logOutput);
  const adapter = createAdapter(settings, log);
  const app = await NestFactory.create<NestFastifyApplication>(
    { module: AppModule, imports: [PlatformModule.with(settings, services, log)] },
    adapter,
    { logger: false, bodyParser: false, abortOnError: false },
  );
  await app.register(staticFiles, { serve: false });

  // A hook and not a Nest guard, because guards run only after the body has been read.
  const access = app.get(AccessService);
  adapter.getInstance().decorateRequest('caller', null);
  adapter.getInstance().addHook('onRequest', (request) => access.admit(request));

  serveOpenApi(app);
  return app.useGlobalPipes(validationPipe).useGlobalFilters(new ErrorFilter());
}
