import type { SocketAddresses } from './sockets';

/** What the engine's process is started with. */
export interface EngineOptions {
  dataDir: string;
  addresses: SocketAddresses;
  /** Runs slower, in less memory. */
  lowMemory?: boolean;
}

/** What it sends back. It then exits, unless it is ready. */
export type EngineStatus =
  { state: 'ready' | 'created' | 'in use' } | { state: 'failed'; reason: string };
