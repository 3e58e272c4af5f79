import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { listenForTest, toPem } from './mock-gateway';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const ACCOUNT = {
  project_id: 'sample',
  client_email: 'push@example.com',
  private_key: toPem(privateKey),
};
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const FCM_ERROR = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';

function refusal(code, status, errorCode) {
  const details = errorCode && [{ '@type': FCM_ERROR, errorCode }];
  return [code, { error: { code, status, details } }];
}

/**
 * The checks and answers that Google documents for its token endpoint and the FCM HTTP v1 API.
 * Put a function in `faults` to have it answer the next request.
 */
export async function mockFcm(clock) {
  const mock = { delivered: [], unregistered: new Set(), faults: [], expiries: new Map() };

  async function grant(form) {
    const { payload } = await jwtVerify(form.get('assertion'), publicKey, {
      algorithms: ['RS256'],
      issuer: ACCOUNT.client_email,
      audience: mock.keys.serviceAccount.token_uri,
      currentDate: clock.now(),
    }).catch(() => ({}));
    const isGranted =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload?.scope === SCOPE &&
      payload.exp - payload.iat <= 3600;
    if (!isGranted) return [400, { error: 'invalid_grant' }];

    const token = randomUUID();
    mock.expiries.set(`Bearer ${token}`, +clock.now() + 3_600_000);
    return [200, { access_token: token, token_type: 'Bearer', expires_in: 3600 }];
  }

  function deliver({ message }) {
    const isAllText = Object.values(message.data).every((value) => typeof value === 'string');
    if (!isAllText) return refusal(400, 'INVALID_ARGUMENT');
    if (!message.token.includes(':')) return refusal(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT');
    if (mock.unregistered.has(message.token)) return refusal(404, 'NOT_FOUND', 'UNREGISTERED');
    mock.delivered.push(message);
    return [200, { name: `projects/sample/messages/${mock.delivered.length}` }];
  }

  function answer({ method, url, headers }, body) {
    const route = `${method} ${url}`;
    if (route === 'POST /token') return grant(new URLSearchParams(body));
    if (route !== 'POST /v1/projects/sample/messages:send') return refusal(404, 'NOT_FOUND');
    const isAuthorised = mock.expiries.get(headers.authorization) > clock.now();
    return isAuthorised ? deliver(JSON.parse(body)) : refusal(401, 'UNAUTHENTICATED');
  }

  const server = createServer(async (request, response) => {
    const body = await text(request);
    if (mock.faults.length > 0) return mock.faults.shift()(response);
    const [status, reply] = await answer(request, body);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
  });
  const url = await listenForTest(server);
  mock.keys = { url, serviceAccount: { ...ACCOUNT, token_uri: `${url}/token` } };
  return mock;
}
