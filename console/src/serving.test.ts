import { expect, test } from 'vitest';
import { testServer } from '../../server/test/test-server';

const { world } = await testServer();

test("any page's address gives the console, never cached and under the content policy", async () => {
  const { body, headers } = await world.send('GET', '/console/reviews/anything');
  expect(body).toContain('<title>Rowan console</title>');
  expect(headers.get('cache-control')).toMatch(/max-age=0|no-store/);
  expect(headers.get('content-security-policy')).toContain("script-src 'self';");
});

test('its script may be cached for good', async () => {
  const [, script] = (await world.get('/console/')).match(/src="(.+?\.js)"/);
  expect((await world.send('GET', script)).headers.get('cache-control')).toContain('immutable');
});

test.each(['missing.js', '..%2F..%2Fpackage.json', '%00'])(
  'the asset %s is refused',
  async (name) => {
    expect((await world.send('GET', `/console/assets/${name}`)).status).toBeOneOf([400, 403, 404]);
  },
);
