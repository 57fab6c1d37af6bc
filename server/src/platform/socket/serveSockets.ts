import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { limits } from '@inhopp/contract/limits';
import { WebSocketServer, type WebSocket } from 'ws';
import { hasSignIn } from '../callers';
import type { Bus } from '../database/bus';
import { reportProblem } from '../log';
import { Problem } from '../problem';
import type { Services } from '../services';
import { receiveFrames, type FrameHandlers } from './frames';
import { closeCodes, Hub, send, type Peer } from './hub';
import { scopesWhere } from './scope';
import { redeemTicket, type TicketHolder } from './tickets';

const heartbeatMs = 30_000;
const closeTimeoutMs = 1_000;

/** Serves /ws on the HTTP server. Returns the function that closes every socket. */
export function serveSockets(
  http: Server,
  bus: Bus,
  handlers: FrameHandlers,
  services: Services,
): () => void {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: limits.frameBytes });
  const hub = new Hub();
  const awaitingPong = new WeakSet<WebSocket>();

  // The scope is read after joining the hub, so that no change to it can fall in between.
  async function admit(peer: Peer): Promise<void> {
    const [member] = await scopesWhere(services.db, hasSignIn(peer.signInId));
    if (!member) return peer.socket.close(closeCodes.signedOut);
    peer.member ??= member;
    send(peer, { type: 'ready' });
  }

  function open(socket: WebSocket, holder: TicketHolder): void {
    const peer: Peer = { socket, ...holder };
    socket.on('error', (err) =>
      services.log.debug({ err }, 'Closed a socket that broke the protocol'),
    );
    socket.on('pong', () => awaitingPong.delete(socket));
    hub.add(peer);
    const admitted = admit(peer).catch(() => socket.close(closeCodes.restarting));
    receiveFrames(peer, admitted, handlers, services);
  }

  async function upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    const [path, query] = (request.url ?? '').split('?');
    if (path !== '/ws') throw new Problem('not_found');
    const holder = await redeemTicket(services.db, new URLSearchParams(query).get('token') ?? '');
    if (!holder) throw new Problem('signed_out');
    if (!bus.listening) throw new Problem('unavailable');
    if (hub.socketsOf(holder.userId) >= limits.sockets) {
      throw new Problem('too_many_requests', { seconds: heartbeatMs / 1000 });
    }
    sockets.handleUpgrade(request, stream, head, (socket) => open(socket, holder));
  }

  http.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    upgrade(request, stream, head).catch((error: unknown) => {
      const { status } = reportProblem(services.log, error, 'socket upgrade');
      stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () =>
        stream.destroy(),
      );
    });
  });

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (awaitingPong.has(socket)) socket.terminate();
      awaitingPong.add(socket);
      socket.ping();
    }
  }, heartbeatMs);

  // Clients reconnect and catch up, which is what they must do after missing events.
  const closeAll = (): void =>
    sockets.clients.forEach((socket) => socket.close(closeCodes.restarting));
  bus.on('signals', (signals) => hub.deliver(signals)).on('interrupted', closeAll);

  return () => {
    clearInterval(heartbeat);
    sockets.close();
    closeAll();
    setTimeout(
      () => sockets.clients.forEach((socket) => socket.terminate()),
      closeTimeoutMs,
    ).unref();
  };
}
