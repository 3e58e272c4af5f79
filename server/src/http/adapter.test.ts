import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world, logLines, addInstance } = await testServer();
const impatient = await addInstance({ requestTimeoutSeconds: 1 });

function logOf(reply) {
  const id = reply.headers.get('x-request-id');
  return logLines.map((line) => JSON.parse(line)).filter(({ reqId }) => reqId === id);
}

/** Sends `start`, then `drip` again and again. Gives what the server said before it hung up. */
function dawdle(start, drip) {
  const socket = connect(Number(new URL(impatient.world.url).port), '127.0.0.1');
  socket.write(start);
  const dripping = setInterval(() => socket.write(drip), 50);
  let heard = '';
  socket.on('data', (bytes) => (heard += bytes)).on('error', () => socket.destroy());
  return new Promise((resolve) => socket.on('close', () => resolve(heard))).finally(() =>
    clearInterval(dripping),
  );
}

test('a request is logged once, as JSON, under the id in its reply', async () => {
  const reply = await world.send('GET', '/results/sample?marker=sample');
  await expect
    .poll(() => logOf(reply))
    .toMatchObject([{ method: 'GET', route: '/results/:id', status: 401 }]);
});

test('a caller cannot choose its request id', async () => {
  const reply = await world.send('GET', '/health/live', undefined, { 'x-request-id': 'mine' });
  expect(reply.headers.get('x-request-id')).toMatch(/^[\da-f-]{36}$/);
});

test.each(['/health/live', '/profile', '/nowhere'])('%s has the security headers', async (path) => {
  const { headers } = await world.send('GET', path);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age=31536000'),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
  });
});

const HEAD = 'POST /auth/request HTTP/1.1\r\nhost: rowan\r\ncontent-type: application/json\r\n';

test.each([
  ['says nothing', '', ''],
  ['drips its headers', `${HEAD}x-sample: `, 'a'],
  ['drips its body', `${HEAD}content-length: 100000\r\n\r\n`, ' '],
])('the server hangs up on a client that %s', async (_how, start, drip) => {
  expect(await dawdle(start, drip)).toMatch(/^HTTP\/1.1 408|^$/);
});
