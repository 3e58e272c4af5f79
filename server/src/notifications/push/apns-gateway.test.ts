import { MovableClock } from '@rowan/dev/fakes/movable-clock';
import { addMinutes } from 'date-fns/addMinutes';
import { expect, test } from 'vitest';
import { mockApns } from '../../../test/push/mock-apns';
import { SAMPLE_PUSH } from '../../../test/push/mock-gateway';
import { createPushGateway } from './create-push-gateway';

const TOKEN = 'ab12'.repeat(16);

async function apple(otherKeys = {}) {
  const clock = new MovableClock();
  const mock = await mockApns(clock);
  const gateway = createPushGateway({ apns: { ...mock.keys, ...otherKeys } }, clock);
  const send = (token = TOKEN, platform = 'ios') => gateway.send({ platform, token }, SAMPLE_PUSH);
  return { clock, mock, send };
}

test('an iPhone gets the alert, with its route where the app reads it', async () => {
  const { mock, send } = await apple();
  await send();
  const { id, title, body, route } = SAMPLE_PUSH;
  expect(mock.delivered).toMatchObject([
    {
      token: TOKEN,
      collapseId: id,
      payload: { aps: { alert: { title, body } }, body: { id, route } },
    },
  ]);
});

test('pushes sent at once share one connection and one provider token', async () => {
  const { mock, send } = await apple();
  await Promise.all([send(), send(), send()]);
  expect([mock.delivered.length, mock.connections]).toEqual([3, 1]);
});

test('over three hours the provider token is renewed neither too soon nor too late', async () => {
  const { clock, mock, send } = await apple();
  for (let push = 0; push < 18; push++) {
    await send();
    clock.moveTo(addMinutes(clock.now(), 10));
  }
  expect(mock.delivered).toHaveLength(18);
});

test('a token that Apple no longer knows is dead', async () => {
  const { mock, send } = await apple();
  mock.unregistered.add(TOKEN);
  expect(await send()).toBe('dead_token');
});

test('a token that Apple cannot read is dead', async () => {
  const { send } = await apple();
  expect(await send('not-hexadecimal')).toBe('dead_token');
});

test.each([
  [{ keyId: 'ANOTHERKEY' }, 'InvalidProviderToken'],
  [{ bundleId: 'uk.rowan.other' }, 'DeviceTokenNotForTopic'],
])('our own wrong setting %j fails the push and spares the token', async (keys, reason) => {
  const { send } = await apple(keys);
  await expect(send()).rejects.toThrow(reason);
});

test.each([
  ['is unavailable', (response) => response.writeHead(503).end('{"reason":"ServiceUnavailable"}')],
  ['drops the connection', (response) => response.stream.session.destroy()],
  ['closes the request unanswered', (response) => response.stream.close()],
])('when Apple %s, the push fails and the next try gets through', async (_fault, fault) => {
  const { mock, send } = await apple();
  mock.faults.push(fault);
  await expect(send()).rejects.toThrow();
  expect(await send()).toBe('done');
});

test('a push for a platform with no keys goes nowhere', async () => {
  const { mock, send } = await apple();
  expect([await send(TOKEN, 'android'), mock.connections]).toEqual(['done', 0]);
});

test('an unreadable private key is refused before anything is sent', async () => {
  await expect(apple({ privateKey: 'not a key' })).rejects.toThrow();
});
