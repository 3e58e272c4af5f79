import { newEmail } from '@rowan/dev/harness/customers';
import { beforeEach, expect, test } from 'vitest';
import { testServer } from '../../test/test-server';
import { rateLimits } from './sign-in.tables';

const { db, addInstance, ...direct } = await testServer({ codeRequestsPerCallerPerHour: 1 });
const proxied = await addInstance({ trustedProxies: ['127.0.0.1'] });
const bypassed = await addInstance({ trustedProxies: ['192.0.2.0/24'] });

beforeEach(() => db.delete(rateLimits));

async function statusesOf({ world }, forwardedFor) {
  const statuses = [];
  for (const address of forwardedFor) {
    const headers = { 'x-forwarded-for': address };
    const reply = await world.send('POST', '/auth/request', { email: newEmail() }, headers);
    statuses.push(reply.status);
  }
  return statuses;
}

test.each([
  ['203.0.113.1', '203.0.113.2'],
  ['::ffff:203.0.113.1', '::ffff:203.0.113.2'],
  ['203.0.113.1:5001', '203.0.113.2:5001'],
  ['2001:db8:0:100::1', '2001:db8:0:200::1'],
])('behind the proxy, %s and %s each have their own limit', async (...callers) => {
  expect(await statusesOf(proxied, callers)).toEqual([204, 204]);
});

test.each([
  ['a header of its own', '198.51.100.1, 203.0.113.1', '198.51.100.2, 203.0.113.1'],
  ['the low bits of IPv6', '2001:db8:0:100::1', '2001:DB8:0:1ff:a:b:c:d'],
  ['IPv4 written as IPv6', '203.0.113.1', '::ffff:203.0.113.1'],
  ['a new port', '[2001:db8::1]:5001', '2001:db8::1'],
  ['words for an address', 'one', 'another'],
])('behind the proxy, a caller gains nothing from %s', async (_trick, ...callers) => {
  expect(await statusesOf(proxied, callers)).toEqual([204, 429]);
});

test.each([
  ['no proxy is set', direct],
  ['the caller is not the proxy', bypassed],
])('the forwarding header is ignored when %s', async (_case, instance) => {
  expect(await statusesOf(instance, ['203.0.113.1', '203.0.113.2'])).toEqual([204, 429]);
});
