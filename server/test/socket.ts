import { once } from 'node:events';
import { vi } from 'vitest';
import { WebSocket } from 'ws';

export class TestSocket {
  readonly events: any[] = [];
  /** Settles with the close code. */
  readonly closed: Promise<number>;

  private constructor(readonly ws: WebSocket) {
    ws.on('message', (data) => this.events.push(JSON.parse(data.toString())));
    this.closed = new Promise((resolve) => ws.on('close', resolve));
  }

  static async open(serverUrl: string, ticket: string) {
    const socket = new TestSocket(new WebSocket(`${serverUrl}/ws?token=${ticket}`));
    await once(socket.ws, 'open');
    socket.ws.on('error', () => socket.ws.terminate());
    await socket.waitFor('ready');
    return socket;
  }

  send(frame: unknown) {
    this.ws.send(JSON.stringify(frame));
  }

  received(type: string) {
    return this.events.filter((event) => event.type === type);
  }

  /** The first such event, whether it has come already or comes later. */
  waitFor(type: string, matches: (event: any) => unknown = () => true) {
    return vi.waitUntil(() => this.received(type).find(matches), { timeout: 20_000, interval: 5 });
  }

  close() {
    this.ws.close();
    return this.closed;
  }
}
