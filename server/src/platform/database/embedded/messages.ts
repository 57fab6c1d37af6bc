import type { SocketAddresses } from './sockets';

/** What the engine's process is started with. */
export interface EngineOptions {
  dataDir: string;
  addresses: SocketAddresses;
}

/** What it sends back. It then exits, unless it is ready. */
export type EngineStatus =
  { state: 'ready' | 'created' | 'in use' } | { state: 'failed'; reason: string };

/** What the backup's process sends before it exits with a failure. */
export interface BackupFailure {
  reason: string;
  diskFull: boolean;
}
