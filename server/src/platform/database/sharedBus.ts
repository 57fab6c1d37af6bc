import { chunk, range } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Signal } from '../socket/signals';
import { Bus } from './bus';

// NOTIFY takes under 8,000 bytes.
const pieceLength = 7900;
const signalsPerPayload = 100;
const retryMs = 500;
const checkMs = 10_000;

/** Base64 needs no quoting, so the notifications and the commit can be one text. */
function toNotifications(signals: Signal[]): string[] {
  const payload = Buffer.from(JSON.stringify(signals)).toString('base64');
  return range(0, payload.length, pieceLength).map(
    (start, index, all) =>
      `notify inhopp, '${all.length - index - 1}:${payload.slice(start, start + pieceLength)}';`,
  );
}

/**
 * Carries signals between servers by LISTEN/NOTIFY. PostgreSQL delivers a transaction's
 * notifications together and in order, so a long payload can travel in numbered pieces.
 */
export class SharedBus extends Bus {
  override listening = false;
  private listener?: pg.Client;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly connection: pg.ClientConfig,
    private readonly log: Logger,
  ) {
    super();
  }

  override async commit(client: pg.PoolClient, signals: Signal[]): Promise<void> {
    // The first signals reach the sockets without waiting for thousands more to be read.
    const notifications = chunk(signals, signalsPerPayload).flatMap(toNotifications);
    await client.query(`${notifications.join('')}commit`);
  }

  async listen(): Promise<void> {
    const listener = new pg.Client({ ...this.connection, query_timeout: checkMs });
    this.listener = listener;
    let payload = '';
    listener.on('notification', (notification) => {
      const [piecesLeft, piece] = (notification.payload ?? '').split(':');
      payload += piece;
      if (piecesLeft !== '0') return;
      const json = Buffer.from(payload, 'base64').toString();
      payload = '';
      this.emit('signals', JSON.parse(json) as Signal[]);
    });
    const lost = (error: unknown): void => this.replace(listener, error);
    listener.on('error', lost);
    try {
      await listener.connect();
      await listener.query('listen inhopp');
    } catch (error) {
      return lost(error);
    }
    if (this.listener !== listener) return;
    this.listening = true;
    // A connection that the network silently dropped raises no error until it is used.
    this.timer = setInterval(() => void listener.query('select').catch(lost), checkMs);
  }

  async stop(): Promise<void> {
    const { listener } = this;
    this.listener = undefined;
    this.listening = false;
    clearTimeout(this.timer);
    await listener?.end();
  }

  private replace(listener: pg.Client, err: unknown): void {
    if (this.listener !== listener) return;
    if (this.listening) this.log.warn({ err }, 'Lost the database; reconnecting');
    void this.stop();
    this.emit('interrupted');
    this.timer = setTimeout(() => void this.listen(), retryMs);
  }
}
