import { generateKeyPairSync } from 'node:crypto';
import { createServer } from 'node:http2';
import { buffer } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { listenForTest, toPem } from './mock-gateway';

const ACCOUNT = { teamId: 'SAMPLETEAM', keyId: 'SAMPLEKEY1', bundleId: 'uk.rowan.app' };
const MINUTE = 60_000;

/**
 * The checks and answers that Apple documents for its provider API. Put a function in `faults`
 * to have it answer the next request.
 */
export async function mockApns(clock) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const mock = { delivered: [], unregistered: new Set(), faults: [], connections: 0 };
  let latest;

  async function refuseProvider(authorization = '') {
    const jwt = /^bearer (.+)$/.exec(authorization)?.[1];
    if (!jwt) return [403, 'MissingProviderToken'];
    const rules = { algorithms: ['ES256'], issuer: ACCOUNT.teamId, requiredClaims: ['iat'] };
    const verified = await jwtVerify(jwt, publicKey, rules).catch(() => null);
    if (verified?.protectedHeader.kid !== ACCOUNT.keyId) return [403, 'InvalidProviderToken'];
    if (clock.now() - verified.payload.iat * 1000 > 60 * MINUTE)
      return [403, 'ExpiredProviderToken'];
    if (latest?.jwt === jwt) return;
    if (clock.now() - latest?.at < 20 * MINUTE) return [429, 'TooManyProviderTokenUpdates'];
    latest = { jwt, at: clock.now() };
  }

  function refuseRequest(headers, token, payload) {
    if (headers[':method'] !== 'POST') return [405, 'MethodNotAllowed'];
    if (!token) return [404, 'BadPath'];
    if (!/^[\da-f]+$/i.test(token)) return [400, 'BadDeviceToken'];
    if (headers['apns-topic'] !== ACCOUNT.bundleId) return [400, 'DeviceTokenNotForTopic'];
    if (headers['apns-push-type'] !== 'alert') return [400, 'InvalidPushType'];
    if (headers['apns-collapse-id']?.length > 64) return [400, 'BadCollapseId'];
    if (payload.length > 4096) return [413, 'PayloadTooLarge'];
    if (mock.unregistered.has(token)) return [410, 'Unregistered'];
  }

  const server = createServer(async (request, response) => {
    const { headers } = request;
    const payload = await buffer(request);
    if (mock.faults.length > 0) return mock.faults.shift()(response);

    const token = /^\/3\/device\/(.+)$/.exec(request.url)?.[1];
    const [status, reason] =
      (await refuseProvider(headers.authorization)) ?? refuseRequest(headers, token, payload) ?? [];
    if (reason) return response.writeHead(status).end(JSON.stringify({ reason }));
    mock.delivered.push({
      token,
      collapseId: headers['apns-collapse-id'],
      payload: JSON.parse(payload),
    });
    response.end();
  });
  server.on('session', () => mock.connections++);
  mock.keys = { ...ACCOUNT, url: await listenForTest(server), privateKey: toPem(privateKey) };
  return mock;
}
