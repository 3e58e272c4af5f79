import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';
import type { ErrorBody } from '@rowan/core/errors';
import type { FastifyContextConfig } from 'fastify';
import { z } from 'zod';
import { labMessageSchema } from '../lab/readers/json';
import { Settings } from '../platform/settings';

export interface Route extends FastifyContextConfig {
  method: string;
  url: string;
}

type Operation = NonNullable<OpenAPIObject['paths'][string]['get']>;

const errorSchema: z.ZodType<ErrorBody> = z.object({
  code: z.string(),
  message: z.string().describe('Fit to show to a person.'),
  fields: z.record(z.string(), z.string()).optional().describe('What is wrong with each field.'),
});

const REFUSAL = {
  description: 'A refusal or a failure.',
  content: { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } },
};

const jsonSchemaOf = (schema: z.ZodType): object =>
  z.toJSONSchema(schema, { target: 'openapi-3.0', io: 'input' });

// These routes take their bodies as bytes, so Nest sees no schema on them.
const LAB_MESSAGE = {
  'application/json': { schema: jsonSchemaOf(labMessageSchema) },
  'application/fhir+json': { schema: { type: 'object' } },
  'x-application/hl7-v2+er7': { schema: { type: 'string' } },
};
const FILE = { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } };

function complete(operation: Operation, { url, allowed = [], rawBodyLimit }: Route): void {
  const roles = [allowed].flat();
  Object.assign(operation, {
    description: `Open to: ${roles.join(', ')}.`,
    'x-roles': roles,
    security: allowed === 'anyone' ? [] : [{ bearer: [] }],
    parameters: operation.parameters?.filter(
      (parameter) => 'in' in parameter && parameter.in !== 'header',
    ),
    responses: { ...operation.responses, default: REFUSAL },
  });
  if (rawBodyLimit) {
    const content = url.startsWith('/lab/') ? LAB_MESSAGE : FILE;
    operation.requestBody = {
      description: `At most ${rawBodyLimit} bytes.`,
      required: true,
      content,
    };
  }
}

/** Inputs come from the schemas that check them, and roles from what the access check reads. */
export function describeApi(app: INestApplication, routes: Route[]): OpenAPIObject {
  const outline = new DocumentBuilder()
    .setTitle('Rowan')
    .addServer(app.get(Settings).publicUrl)
    .addSecurity('bearer', { type: 'http', scheme: 'bearer' })
    .build();
  const { paths, components, ...document } = SwaggerModule.createDocument(app, outline);

  for (const route of routes) {
    const path = paths[route.url.replace(/:(\w+)/g, '{$1}')];
    const operation = path?.[route.method.toLowerCase() as 'get'];
    if (operation) complete(operation, route);
  }
  return {
    ...document,
    paths: Object.fromEntries(Object.entries(paths).filter(([url]) => !url.startsWith('/console'))),
    components: { ...components, schemas: { Error: jsonSchemaOf(errorSchema) } },
  };
}
