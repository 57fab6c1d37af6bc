import assert from 'node:assert';
import { generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import http2 from 'node:http2';
import type { AddressInfo, Server, Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { afterAll, beforeAll, expect } from 'vitest';

type Request = http.IncomingMessage | http2.Http2ServerRequest;
type Answer = [status: number, body?: object, headers?: http.OutgoingHttpHeaders];
type Mishap =
  'dead token' | 'bad token' | 'too many' | 'down' | 'back in two minutes' | 'expired sign-in';
type Behaviour = Mishap | 'no answer' | 'hang up';

const apnsAnswers: Partial<Record<Mishap, Answer>> = {
  'dead token': [410, { reason: 'Unregistered', timestamp: 1 }],
  'bad token': [400, { reason: 'BadDeviceToken' }],
  'too many': [429, { reason: 'TooManyRequests' }],
  down: [503, { reason: 'ServiceUnavailable' }],
  'expired sign-in': [403, { reason: 'ExpiredProviderToken' }],
};

const fcmError = (code: number, errorCode: string): Answer => [
  code,
  { error: { code, details: [{ errorCode }] } },
];
const fcmAnswers: Record<Mishap, Answer> = {
  'dead token': fcmError(404, 'UNREGISTERED'),
  'bad token': fcmError(400, 'INVALID_ARGUMENT'),
  'too many': fcmError(429, 'QUOTA_EXCEEDED'),
  down: fcmError(503, 'UNAVAILABLE'),
  'back in two minutes': [503, {}, { 'retry-after': '120' }],
  'expired sign-in': [401, { error: { code: 401, status: 'UNAUTHENTICATED' } }],
};

const pem = (key: KeyObject) => key.export({ type: 'pkcs8', format: 'pem' });

/** What the services know of one device token. */
export class StandInPhone {
  readonly token = randomUUID();
  /** The payloads that were accepted. */
  readonly payloads: any[] = [];
  /** The same, as expo-notifications would hand them to the app. */
  readonly shown: { id: string; title: string; body: string; data: any }[] = [];
  /** What the next tries meet. A promise holds the answer back until it settles. */
  readonly upcoming: (Behaviour | Promise<Behaviour>)[] = [];
  tries = 0;
}

/** APNs and FCM on loopback, as their documentation describes them, with keys made on the spot. */
class PushServices {
  env: Record<string, string> = {};
  accessTokens: string[] = [];
  /** Requests that broke the protocol. */
  readonly faults: unknown[] = [];
  private readonly phones = new Map<string, StandInPhone>();
  private readonly appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly googleKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  private readonly servers: Server[] = [];
  private readonly sockets: Socket[] = [];
  private readonly trusted = new WeakSet<http2.Http2Session>();
  private folder = '';

  addPhone() {
    const phone = new StandInPhone();
    this.phones.set(phone.token, phone);
    return phone;
  }

  async start() {
    this.folder = await mkdtemp(join(tmpdir(), 'inhopp-push-'));
    this.env = {
      APNS_URL: await this.serve(
        http2.createServer({ settings: { maxConcurrentStreams: 1 } }),
        (request, body) => this.apns(request, body),
      ),
      APNS_KEY_FILE: join(this.folder, 'apns.p8'),
      APNS_KEY_ID: 'KEY1234567',
      APNS_TEAM_ID: 'TEAM123456',
      APNS_TOPIC: 'se.inhopp.app',
      FCM_URL: await this.serve(http.createServer(), (request, body) =>
        request.url === '/token' ? this.signIn(body) : this.fcm(request, body),
      ),
      FCM_KEY_FILE: join(this.folder, 'fcm.json'),
    };
    const account = {
      project_id: 'puls',
      client_email: 'push@puls.example',
      token_uri: `${this.env.FCM_URL}/token`,
      private_key: pem(this.googleKey.privateKey),
    };
    await writeFile(this.env.APNS_KEY_FILE, pem(this.appleKey.privateKey));
    await writeFile(this.env.FCM_KEY_FILE, JSON.stringify(account));
  }

  async stop() {
    this.hangUp();
    for (const server of this.servers) server.close();
    await rm(this.folder, { recursive: true });
  }

  private hangUp() {
    for (const socket of this.sockets.splice(0)) socket.destroy();
  }

  private async serve(
    server: Server,
    handle: (request: Request, body: string) => Promise<Answer | undefined>,
  ) {
    this.servers.push(server);
    server.on('connection', (socket) => this.sockets.push(socket));
    server.on('request', async (request: Request, response: http.ServerResponse) => {
      const body = await text(request).catch(() => undefined);
      if (body === undefined) return;
      const answer = await handle(request, body).catch((fault): Answer => {
        this.faults.push(fault);
        return [400];
      });
      if (answer) response.writeHead(answer[0], answer[2]).end(JSON.stringify(answer[1]));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  }

  private async apns({ url, headers, stream }: http2.Http2ServerRequest, body: string) {
    const jwt = headers.authorization!.replace(/^bearer /i, '');
    const signed = await jwtVerify(jwt, this.appleKey.publicKey, {
      issuer: this.env.APNS_TEAM_ID,
      maxTokenAge: '1h',
    });
    assert.equal(signed.protectedHeader.kid, this.env.APNS_KEY_ID);
    // A new connection has one stream, until a request has shown a valid token.
    if (stream.session && !this.trusted.has(stream.session)) {
      this.trusted.add(stream.session);
      stream.session.settings({ maxConcurrentStreams: 1000 });
    }
    assert.equal(headers['apns-topic'], this.env.APNS_TOPIC);
    assert.equal(headers['apns-push-type'], 'alert');
    assert(Buffer.byteLength(body) <= 4096, 'PayloadTooLarge');
    const payload = JSON.parse(body);
    const shown = { id: headers['apns-collapse-id'], ...payload.aps.alert, data: payload.body };
    return this.deliver(url!.replace('/3/device/', ''), payload, shown, apnsAnswers);
  }

  private async signIn(body: string): Promise<Answer> {
    const form = new URLSearchParams(body);
    assert.equal(form.get('grant_type'), 'urn:ietf:params:oauth:grant-type:jwt-bearer');
    const { payload } = await jwtVerify(form.get('assertion')!, this.googleKey.publicKey, {
      issuer: 'push@puls.example',
      audience: `${this.env.FCM_URL}/token`,
    });
    assert.match(String(payload.scope), /auth\/firebase\.messaging$/);
    this.accessTokens.push(randomUUID());
    return [
      200,
      { access_token: this.accessTokens.at(-1), expires_in: 3599, token_type: 'Bearer' },
    ];
  }

  private async fcm({ url, headers }: Request, body: string) {
    assert.equal(url, '/v1/projects/puls/messages:send');
    assert(this.accessTokens.some((token) => headers.authorization === `Bearer ${token}`));
    const { message } = JSON.parse(body);
    const { data } = message;
    assert(Object.values(data).every((value) => typeof value === 'string'));
    assert(Buffer.byteLength(JSON.stringify(data)) <= 4096, 'Message is too big');
    const shown = {
      id: data.tag,
      title: data.title,
      body: data.message,
      data: JSON.parse(data.body),
    };
    return this.deliver(message.token, message, shown, fcmAnswers);
  }

  private async deliver(
    token: string,
    payload: object,
    shown: any,
    answers: Partial<Record<Mishap, Answer>>,
  ): Promise<Answer | undefined> {
    const phone = this.phones.get(token)!;
    phone.tries += 1;
    const behaviour = await phone.upcoming.shift();
    if (behaviour === 'no answer') return;
    if (behaviour === 'hang up') return this.hangUp();
    if (behaviour) return answers[behaviour];
    phone.payloads.push(payload);
    phone.shown.push(shown);
    return [200];
  }
}

/** Call before `useServer`, and give that its `env`. */
export function usePushServices() {
  const services = new PushServices();
  beforeAll(() => services.start());
  afterAll(async () => {
    await services.stop();
    expect(services.faults).toEqual([]);
  });
  return services;
}
