import type { ClientFrame, ServerEvent } from '@inhopp/contract/socket';
import { timing } from '@/config/timing';
import { createSignal, stopAll } from '@/utils/signal';
import { onBackOnline, checkServer } from './connectivity';
import { onForeground } from './foreground';
import { serverAddress } from './serverAddress';

const signInEndedCode = 4401;
const events = createSignal<ServerEvent>();
/** Set from the server's `ready` until the connection is lost. */
let live: WebSocket | undefined;

/** Listens across reconnects and sign-ins. Returns a function that stops listening. */
export function onServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  handler: (event: Extract<ServerEvent, { type: Type }>) => void,
): () => void {
  return events.listen((event) => {
    if (event.type === type) handler(event as Extract<ServerEvent, { type: Type }>);
  });
}

export const isSocketOpen = (): boolean => live !== undefined;

/** False if there is no connection. Nothing is queued: send it again at the next `ready`. */
export function sendFrame(frame: ClientFrame): boolean {
  // A socket is closing for a moment before it says that it has closed.
  if (!live || live.readyState >= WebSocket.CLOSING) return false;
  live.send(JSON.stringify(frame));
  return true;
}

/** Connects, and reconnects until the returned function is called. */
export function keepSocketOpen(fetchTicket: () => Promise<{ token: string }>): () => void {
  let socket: WebSocket | undefined;
  let attempt = 0;
  let failures = 0;
  // One timer serves the next attempt, the next heartbeat and the wait for an answer.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(delay: number, step: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
  }

  function hangUp(): void {
    attempt += 1;
    clearTimeout(timer);
    if (socket) {
      socket.onmessage = socket.onclose = null;
      socket.close();
    }
    socket = live = undefined;
  }

  function retry(): void {
    if (live) checkServer();
    hangUp();
    const longest = Math.min(timing.firstReconnect * 2 ** failures, timing.slowestReconnect);
    failures += 1;
    // Jitter keeps a whole chain's phones from returning at once after a restart.
    after((longest * (1 + Math.random())) / 2, connect);
  }

  function ping(): void {
    if (sendFrame({ type: 'ping' })) after(timing.suspicion, doubt);
  }

  function doubt(): void {
    checkServer();
    after(timing.probe, retry);
  }

  function open(ticket: string): void {
    socket = new WebSocket(
      `${serverAddress()?.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(ticket)}`,
    );
    after(timing.request, retry);
    socket.onmessage = ({ data }) => {
      const event = JSON.parse(data) as ServerEvent;
      if (event.type === 'ready') {
        live = socket;
        failures = 0;
      }
      if (live) after(timing.heartbeat, ping);
      events.emit(event);
    };
    // When the sign-in has ended, the refusal of a new ticket says why and signs the user out.
    socket.onclose = ({ code }) => (live && code === signInEndedCode ? connect() : retry());
  }

  function connect(): void {
    hangUp();
    const mine = attempt;
    fetchTicket()
      .then(({ token }) => mine === attempt && open(token))
      .catch(() => mine === attempt && retry());
  }

  const wake = (): void => (live ? ping() : connect());
  connect();
  return stopAll(onForeground(wake), onBackOnline(wake), hangUp);
}
