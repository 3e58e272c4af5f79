import type { ErrorBody } from '@rowan/core/errors';
import { readToken, writeToken } from './token';

const TIMEOUT_MS = 15_000;

const UNREACHABLE: ErrorBody = {
  code: 'unreachable',
  message: "We couldn't reach Rowan. Check your connection and try again.",
};

/** Every failed request throws one of these, and its message is fit to show. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor({ code, message, fields = {} }: ErrorBody) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

/** A file goes as it is, and may take as long as it needs. Anything else goes as JSON. */
function encode(body: unknown): RequestInit & { headers: Record<string, string> } {
  if (body instanceof Blob) return { body, headers: {} };
  return {
    body: JSON.stringify(body),
    headers: body === undefined ? {} : { 'content-type': 'application/json' },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  };
}

function throwUnreachable(): never {
  throw new ApiError(UNREACHABLE);
}

async function request<Reply>(method: string, path: string, body?: unknown): Promise<Reply> {
  const token = readToken();
  const init = encode(body);
  if (token) init.headers.authorization = `Bearer ${token}`;

  const response = await fetch(path, { method, ...init }).catch(throwUnreachable);
  if (response.status === 401 && token === readToken()) writeToken(null);
  const reply = await response
    .text()
    .then((text) => (text ? JSON.parse(text) : undefined))
    .catch(throwUnreachable);
  if (!response.ok) throw new ApiError(reply ?? UNREACHABLE);
  return reply;
}

const sender =
  (method: string) =>
  <Reply = void>(path: string, body?: unknown): Promise<Reply> =>
    request(method, path, body);

export const api = {
  get: sender('GET'),
  post: sender('POST'),
  put: sender('PUT'),
  patch: sender('PATCH'),
  delete: sender('DELETE'),
};
