import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { IncomingHttpHeaders, OutgoingHttpHeaders } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Device, DevicePush } from '@inhopp/contract/notifications';
import { decrypt } from 'http_ece';
import { loopbackCertificate } from './loopbackCertificate';

type Answer = [status: number, headers?: OutgoingHttpHeaders] | 'no answer';

/** One browser's subscription. It emits `push` for each one that is accepted. */
export class StandInBrowser extends EventEmitter<{ push: [] }> {
  /** The body of its `POST /devices`. */
  readonly device: Required<Device>;
  readonly accepted: { headers: IncomingHttpHeaders; body: Buffer }[] = [];
  /** What the next tries meet. */
  readonly upcoming: Answer[] = [];
  tries = 0;
  private readonly privateKey = createECDH('prime256v1');

  constructor(endpoint: string) {
    super();
    const p256dh = this.privateKey.generateKeys('base64url');
    const auth = randomBytes(16).toString('base64url');
    this.device = { platform: 'web', token: endpoint, keys: { p256dh, auth } };
  }

  /** What its service worker would get. */
  get pushes(): DevicePush[] {
    const { privateKey, device } = this;
    const options = { version: 'aes128gcm', privateKey, authSecret: device.keys.auth } as const;
    return this.accepted.map(
      ({ body }) => JSON.parse(decrypt(body, options).toString()) as DevicePush,
    );
  }
}

export interface WebPushService {
  /** The settings of a server that pushes here, and nowhere else. */
  env: Record<string, string>;
  subscribe(): StandInBrowser;
  stop(): void;
}

const MAX_BODY_BYTES = 4096;

/** A push service (RFC 8030) on loopback, over TLS. */
export async function startWebPushService(): Promise<WebPushService> {
  const certificate = loopbackCertificate();
  const pem = await readFile(certificate);
  const browsers = new Map<string | undefined, StandInBrowser>();

  const server = createServer({ key: pem, cert: pem }, (request, response) => {
    function answer(body: Buffer): void {
      const browser = browsers.get(request.url);
      if (!browser) return void response.writeHead(404).end();
      browser.tries += 1;
      const mishap = browser.upcoming.shift();
      if (mishap === 'no answer') return;
      if (mishap) return void response.writeHead(...mishap).end();
      if (body.length > MAX_BODY_BYTES) return void response.writeHead(413).end();
      browser.accepted.push({ headers: request.headers, body });
      browser.emit('push');
      response.writeHead(201).end();
    }
    buffer(request).then(answer, () => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    env: { WEB_PUSH_HOSTS: '127.0.0.1', NODE_EXTRA_CA_CERTS: certificate },
    subscribe() {
      const path = `/${randomUUID()}`;
      const browser = new StandInBrowser(`https://127.0.0.1:${port}${path}`);
      browsers.set(path, browser);
      return browser;
    },
    stop: () => server.close().closeAllConnections(),
  };
}
