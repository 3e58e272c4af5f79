import { fetchAndFollowClock } from '@/dev/phone/serverClock';
import { isConnected } from './fakes/netInfo';

type Handler = (send: () => Promise<Response>) => Promise<Response>;

/** What the app has asked for since it was last launched, as "GET /sync". */
export const requests: string[] = [];

const interceptions: { pattern: string | RegExp; handler: Handler }[] = [];
const inFlight = new Set<(reason: Error) => void>();

export const isNetworkIdle = () => inFlight.size === 0;

/** Takes over the next request that matches. `send` passes it on to the server. */
export function interceptNext(pattern: string | RegExp, handler: Handler) {
  interceptions.push({ pattern, handler });
}

export function failNext(pattern, status = 503) {
  const body = JSON.stringify({ code: 'sample_failure', message: 'That failed, as a sample.' });
  interceptNext(pattern, async () => new Response(body, { status }));
}

/** The server acts on the request, and the phone never hears. */
export function loseNextReply(pattern) {
  interceptNext(pattern, async (send) => {
    await send();
    throw new TypeError('Network request failed');
  });
}

/** The server answers at once, which settles `answered`. The phone hears on `release()`. */
export function holdNextReply(pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const answered = new Promise<void>((resolve) =>
    interceptNext(pattern, async (send) => {
      const response = await send();
      resolve();
      await released;
      return response;
    }),
  );
  return { answered, release };
}

function takeHandler(request: string): Handler {
  const index = interceptions.findIndex(({ pattern }) =>
    typeof pattern === 'string' ? pattern === request : pattern.test(request),
  );
  return index < 0 ? (send) => send() : interceptions.splice(index, 1)[0].handler;
}

/** Reads the body too, so that a request is in flight until the last of it has come. */
async function download(url, init) {
  const response = await fetchAndFollowClock(url, init);
  const body = await response.arrayBuffer();
  return new Response(body.byteLength > 0 ? body : null, response);
}

export function phoneFetch(url, init) {
  const request = `${init.method} ${url.replace(globalThis.serverUrl, '')}`;
  requests.push(request);
  return new Promise<Response>((resolve, reject) => {
    if (!isConnected()) return reject(new TypeError('Network request failed'));
    inFlight.add(reject);
    init.signal?.addEventListener('abort', () => reject(init.signal.reason));
    takeHandler(request)(() => download(url, init))
      .then(resolve, reject)
      .finally(() => inFlight.delete(reject));
  });
}

export function dropRequestsInFlight() {
  inFlight.forEach((reject) => reject(new TypeError('Network request failed')));
  inFlight.clear();
}

export function forgetInterceptions() {
  interceptions.length = 0;
}
