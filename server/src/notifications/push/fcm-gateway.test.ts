import { MovableClock } from '@rowan/dev/fakes/movable-clock';
import { addMinutes } from 'date-fns/addMinutes';
import { expect, test } from 'vitest';
import { mockFcm } from '../../../test/push/mock-fcm';
import { SAMPLE_PUSH } from '../../../test/push/mock-gateway';
import { createPushGateway } from './create-push-gateway';

const TOKEN = 'sample:registration-token';
const badGateway = (response) => response.writeHead(502).end('<!DOCTYPE html>');

async function google(otherAccount = {}) {
  const clock = new MovableClock();
  const mock = await mockFcm(clock);
  const serviceAccount = { ...mock.keys.serviceAccount, ...otherAccount };
  const gateway = createPushGateway({ fcm: { ...mock.keys, serviceAccount } }, clock);
  const send = (token = TOKEN) => gateway.send({ platform: 'android', token }, SAMPLE_PUSH);
  return { clock, mock, send };
}

test("an Android phone gets the alert on its kind's channel, with its route", async () => {
  const { mock, send } = await google();
  await send();
  const { id, title, body, route } = SAMPLE_PUSH;
  expect(mock.delivered).toMatchObject([
    {
      token: TOKEN,
      notification: { title, body },
      data: { id, route },
      android: { notification: { channel_id: 'result', tag: id } },
    },
  ]);
});

test('pushes share one access token', async () => {
  const { mock, send } = await google();
  await Promise.all([send(), send(), send()]);
  expect(mock.expiries.size).toBe(1);
});

test('an access token is replaced once it is old', async () => {
  const { clock, send } = await google();
  await send();
  clock.moveTo(addMinutes(clock.now(), 61));
  expect(await send()).toBe('done');
});

test('a revoked access token is replaced on the next try', async () => {
  const { mock, send } = await google();
  await send();
  mock.expiries.clear();
  await expect(send()).rejects.toThrow('401');
  expect(await send()).toBe('done');
});

test('a failure to get an access token is not remembered', async () => {
  const { mock, send } = await google();
  mock.faults.push(badGateway);
  await expect(send()).rejects.toThrow('service account');
  expect(await send()).toBe('done');
});

test('an outage that answers with a web page fails the push with its status', async () => {
  const { mock, send } = await google();
  await send();
  mock.faults.push(badGateway);
  await expect(send()).rejects.toThrow('FCM answered 502');
});

test.each([TOKEN, 'malformed'])('the token %s, which Google refuses, is dead', async (token) => {
  const { mock, send } = await google();
  mock.unregistered.add(TOKEN);
  expect(await send(token)).toBe('dead_token');
});

test('a wrong project fails the push and spares the token', async () => {
  const { send } = await google({ project_id: 'another' });
  await expect(send()).rejects.toThrow('404');
});
