import type { SocketAddresses } from './sockets';

/** What the engine's process is started with. */
export interface EngineOptions {
  dataDir: string;
  addresses: SocketAddresses;
}

/** The one message that it sends back. */
export type EngineStatus =
  { state: 'ready' } | { state: 'in use' } | { state: 'failed'; reason: string };
