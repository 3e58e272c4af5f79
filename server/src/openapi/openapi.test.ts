import { readFile } from 'node:fs/promises';
import { SAMPLE_PROFILE } from '@rowan/dev/harness/customers';
import { labMessage } from '@rowan/dev/harness/lab';
import { paidOrder } from '@rowan/dev/harness/orders';
import { format } from 'prettier';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { testServer } from '../../test/test-server';
import { serverPath } from '../paths';

const { world } = await testServer();
const document = await world.get('/openapi.json');

const operations = Object.keys(document.paths)
  .sort()
  .flatMap((path) =>
    Object.entries(document.paths[path]).map(([method, operation]) => ({
      route: `${method.toUpperCase()} ${path}`,
      ...operation,
    })),
  );

const operationOf = (name) => operations.find(({ route }) => route === name);

function describedBodyOf(route) {
  const { schema } = operationOf(route).requestBody.content['application/json'];
  return z.fromJSONSchema(schema, { defaultTarget: 'openapi-3.0' });
}

test.each([
  ['PUT /profile', SAMPLE_PROFILE, { sexAtBirth: 'unsure' }],
  ['POST /orders', paidOrder(), { frequencyMonths: 5 }],
  ['PATCH /subscription', { action: 'pause', months: 2 }, { months: 7 }],
  ['POST /lab/results', labMessage({ id: 'K1', markerCodes: ['tsh'] }), { observations: [] }],
])('the description of %s tells a good body from a bad one', (route, good, fault) => {
  const verdicts = [good, { ...good, ...fault }].map(
    (body) => describedBodyOf(route).safeParse(body).success,
  );
  expect(verdicts).toEqual([true, false]);
});

test('query fields are described', () => {
  expect(operationOf('GET /auth/link').parameters).toMatchObject([{ name: 'token', in: 'query' }]);
});

test('every name in a path is described', () => {
  for (const { route, parameters } of operations) {
    const described = parameters.filter((parameter) => parameter.in === 'path');
    const named = route.match(/(?<={)\w+/g) ?? [];
    expect(described.map(({ name }) => name).sort(), route).toEqual(named.sort());
  }
});

test('every reference leads to a schema', () => {
  const references = new Set(JSON.stringify(document).match(/(?<=#\/components\/schemas\/)\w+/g));
  expect([...references]).toEqual(Object.keys(document.components.schemas));
});

test('a route says who may call it', () => {
  expect([operationOf('POST /auth/request'), operationOf('POST /lab/results')]).toMatchObject([
    { 'x-roles': ['anyone'], security: [] },
    { 'x-roles': ['lab'], security: [{ bearer: [] }] },
  ]);
});

test('the route table in the docs is true (run with -u to rewrite it)', async () => {
  const path = serverPath('..', 'docs', 'api.md');
  const rows = operations.map((each) => `| \`${each.route}\` | ${each['x-roles'].join(', ')} |`);
  const table = ['| Route | Open to |', '|-|-|', ...rows].join('\n');
  const page = (await readFile(path, 'utf8')).replace(/^\| Route .*/ms, table);
  await expect(await format(page, { parser: 'markdown' })).toMatchFileSnapshot(path);
});
