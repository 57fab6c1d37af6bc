import { calls } from '@inhopp/contract/calls';
import type { CallSpec } from '@inhopp/contract/callSpec';
import { expect } from 'vitest';
import { TestSocket } from './socket';

export interface Reply {
  status: number;
  headers: Headers;
  body: any;
}

/** Every password, token and code that passed through a test. None may reach the log. */
export const secretsSeen = new Set<string>();

function noteSecrets(body: unknown) {
  for (const [key, value] of Object.entries(body ?? {})) {
    if (!/password|token|code|challenge|secret/i.test(key)) continue;
    for (const secret of [value].flat()) {
      // Anything else is too short to be a secret, and could be in the log by chance.
      if (typeof secret === 'string' && /^\d{6}$|.{8}/s.test(secret)) secretsSeen.add(secret);
    }
  }
}

/** Holds each answer to the contract: every field that it names, and no other. */
function checkAgainstContract(method: string, path: string, body: unknown) {
  const key = `${method} ${path.split('?')[0].replace(/[0-9a-f-]{36}/gi, ':id')}`;
  const { answer } = (calls as Record<string, CallSpec>)[key] ?? {};
  if (answer) expect(body, key).toEqual(answer.parse(body));
}

export class Client {
  constructor(
    private readonly server: { url: string; logs?: string[] },
    readonly token?: string,
  ) {}

  /** Any call, with whatever status it gets. FormData and strings are sent as they are. */
  async send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const raw = body instanceof FormData || typeof body === 'string';
    const response = await fetch(this.server.url + path, {
      method,
      headers: { ...(this.token && { authorization: `Bearer ${this.token}` }), ...headers },
      body: raw ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const answer = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    if (!raw) noteSecrets(body);
    if (response.ok && isJson) {
      noteSecrets(answer);
      checkAgainstContract(method, path, answer);
    }
    return { status: response.status, headers: response.headers, body: answer };
  }

  /** These expect success, and return the body. */
  get = (path: string) => this.succeed('GET', path);
  post = (path: string, body?: unknown) => this.succeed('POST', path, body);
  put = (path: string, body?: unknown) => this.succeed('PUT', path, body);
  patch = (path: string, body?: unknown) => this.succeed('PATCH', path, body);
  delete = (path: string, body?: unknown) => this.succeed('DELETE', path, body);

  /** The status beside the refusal's fields, for `toMatchObject({ status, code })`. */
  async refusal(method: string, path: string, body?: unknown) {
    const reply = await this.send(method, path, body);
    return { ...reply.body, status: reply.status };
  }

  async socket() {
    const { token } = await this.post('/auth/socket-ticket');
    return TestSocket.open(this.server.url, token);
  }

  private async succeed(method: string, path: string, body?: unknown) {
    const reply = await this.send(method, path, body);
    if (reply.status < 300) return reply.body;
    const cause = reply.status >= 500 ? this.server.logs?.at(-1) : '';
    throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)} ${cause}`);
  }
}
