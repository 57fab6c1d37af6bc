import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import type { SocketAddresses } from './sockets';

// A command that was suspended must not keep the gym waiting for ever.
const IDLE_TIMEOUT_MS = 20_000;

async function proxyConnection(
  pool: pg.Pool,
  command: Socket,
  engineAddress: string,
): Promise<void> {
  const client = await pool.connect();
  const engine = connect(engineAddress);
  command.setTimeout(IDLE_TIMEOUT_MS, () => command.destroy());
  try {
    await pipeline(command, engine, command);
  } finally {
    engine.destroy();
    // The command has discarded this connection's prepared statements.
    client.release(true);
  }
}

/**
 * Lets commands use the database while the server runs. A command queues for the pool's one
 * connection like any request, and has the engine to itself until it disconnects.
 */
export async function startCommandProxy(
  pool: pg.Pool,
  addresses: SocketAddresses,
): Promise<() => Promise<void>> {
  await rm(addresses.proxy, { force: true });
  const proxy = createServer((command) => {
    const disconnect = (): Socket => command.destroy();
    command.on('error', disconnect);
    proxyConnection(pool, command, addresses.engine).catch(disconnect);
  }).listen(addresses.proxy);
  await once(proxy, 'listening');
  return async () => {
    await once(proxy.close(), 'close');
  };
}
