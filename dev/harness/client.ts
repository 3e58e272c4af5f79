/* eslint-disable @typescript-eslint/no-explicit-any -- A reply is whatever JSON the server sent. */

export interface Reply<Body = any> {
  status: number;
  headers: Headers;
  body: Body;
}

/** Calls a running server over HTTP as one person or partner. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** Gives the reply whatever its status. With a `content-type` header, the body goes as it is. */
  async send<Body = any>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply<Body>> {
    const isJson = body !== undefined && !headers['content-type'];
    const response = await fetch(this.url + path, {
      method,
      body: isJson ? JSON.stringify(body) : (body as string | undefined),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    const gaveJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: gaveJson ? JSON.parse(text) : text,
    };
  }

  get<Body = any>(path: string): Promise<Body> {
    return this.succeed('GET', path);
  }

  post<Body = any>(path: string, body?: unknown): Promise<Body> {
    return this.succeed('POST', path, body);
  }

  put<Body = any>(path: string, body?: unknown): Promise<Body> {
    return this.succeed('PUT', path, body);
  }

  patch<Body = any>(path: string, body?: unknown): Promise<Body> {
    return this.succeed('PATCH', path, body);
  }

  delete<Body = any>(path: string, body?: unknown): Promise<Body> {
    return this.succeed('DELETE', path, body);
  }

  /** Gives the reply's body, and throws if the server refuses. */
  async succeed<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const reply = await this.send<Body>(method, path, body);
    if (reply.status >= 400)
      throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }
}
