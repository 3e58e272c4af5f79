import { endSession, useSession } from '@/stores/session';
import { ApiError, OFFLINE, SESSION_CHANGED, TIMED_OUT, UNEXPECTED } from './apiError';
import { useConnection } from './connection';
import { services } from './services';

const ANSWER_TIMEOUT_MS = 10_000;
// Years of results are megabytes, which a weak signal cannot carry in ten seconds.
const DOWNLOAD_TIMEOUT_MS = 60_000;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
  /** The media type of a reply that is wanted as bytes. */
  fileType?: string;
}

interface Answer {
  status: number;
  content: string | Uint8Array;
}

async function contentOf(response: Response, fileType?: string): Promise<Answer['content']> {
  const isFile =
    fileType && response.ok && response.headers.get('content-type')?.startsWith(fileType);
  return isFile ? new Uint8Array(await response.arrayBuffer()) : response.text();
}

async function exchange(
  { method, path, body, fileType }: ApiRequest,
  token: string | null,
): Promise<Answer> {
  const { apiUrl, fetch } = services();
  const timeout = new AbortController();
  let timer = setTimeout(() => timeout.abort(), ANSWER_TIMEOUT_MS);
  try {
    const response = await fetch(apiUrl + path, {
      method,
      body: JSON.stringify(body),
      signal: timeout.signal,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
    });
    clearTimeout(timer);
    timer = setTimeout(() => timeout.abort(), DOWNLOAD_TIMEOUT_MS);
    return { status: response.status, content: await contentOf(response, fileType) };
  } catch {
    throw new ApiError(timeout.signal.aborted ? TIMED_OUT : OFFLINE);
  } finally {
    clearTimeout(timer);
  }
}

/** A proxy or a hotel's Wi-Fi may answer in our server's place, and its status means nothing. */
function readAnswer<Reply>({ status, content }: Answer): Reply {
  if (typeof content !== 'string') return content as Reply;
  let body;
  try {
    body = JSON.parse(content || 'null');
  } catch {
    throw new ApiError(UNEXPECTED);
  }
  if (status < 300) return body;
  throw body?.code && body.message ? new ApiError(body, status) : new ApiError(UNEXPECTED);
}

async function send<Reply>(request: ApiRequest): Promise<Reply> {
  if (request.method !== 'GET' && useConnection.getState().isOffline) throw new ApiError(OFFLINE);

  const { token } = useSession.getState();
  const answer = await exchange(request, token);
  if (useSession.getState().token !== token) throw new ApiError(SESSION_CHANGED);
  try {
    return readAnswer(answer);
  } catch (error) {
    if (token && error instanceof ApiError && error.status === 401) await endSession();
    throw error;
  }
}

/** Every call gives the reply's JSON, or a file's bytes, or throws an `ApiError`. */
export const api = {
  send,
  get: <Reply>(path: string): Promise<Reply> => send({ method: 'GET', path }),
  getFile: (path: string, fileType: string): Promise<Uint8Array> =>
    send({ method: 'GET', path, fileType }),
  post: <Reply>(path: string, body?: unknown): Promise<Reply> =>
    send({ method: 'POST', path, body }),
  put: <Reply>(path: string, body?: unknown): Promise<Reply> => send({ method: 'PUT', path, body }),
  patch: <Reply>(path: string, body?: unknown): Promise<Reply> =>
    send({ method: 'PATCH', path, body }),
  delete: <Reply>(path: string, body?: unknown): Promise<Reply> =>
    send({ method: 'DELETE', path, body }),
};
