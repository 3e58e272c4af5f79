import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world } = await testServer();

const post = (body, type = 'application/json') =>
  world.send('POST', '/auth/request', body, { 'content-type': type });

test('JSON with a byte-order mark and a charset is read', async () => {
  const reply = await post(
    '\ufeff{"email":"sample@example.com"}',
    'Application/JSON; charset=utf-8',
  );
  expect(reply.status).toBe(204);
});

test.each([
  ['cut short', '{"email":', 400, /not valid JSON/],
  ['deeply nested', '['.repeat(50_000) + ']'.repeat(50_000), 400, /32 levels/],
  ['too large', JSON.stringify({ email: 'a'.repeat(140_000) }), 413, /too large/],
])('a body that is %s is refused with the cause', async (_fault, body, status, cause) => {
  expect(await post(body)).toMatchObject({
    status,
    body: { message: expect.stringMatching(cause) },
  });
});

test('a body of another type is refused', async () => {
  expect((await post('email=a', 'application/x-www-form-urlencoded')).status).toBe(415);
});

test.each([
  ['/nowhere', 404],
  ['/profile%ff', 400],
])('the address %s gets an error in the usual shape', async (path, status) => {
  const reply = await world.send('GET', path);
  expect([reply.status, Object.keys(reply.body)]).toEqual([status, ['code', 'message']]);
});
