import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import type { SocketAddresses } from './sockets';

// A command that was suspended must not keep the gym waiting for ever.
const SILENCE_LIMIT_MS = 20_000;

async function lendTurn(pool: pg.Pool, guest: Socket, engineAddress: string): Promise<void> {
  const turn = await pool.connect();
  const engine = connect(engineAddress);
  guest.setTimeout(SILENCE_LIMIT_MS, () => guest.destroy());
  try {
    await pipeline(guest, engine, guest);
  } finally {
    engine.destroy();
    // The guest has discarded this connection's prepared statements.
    turn.release(true);
  }
}

/**
 * Lets commands use the database while the server runs. A guest queues for the pool's one
 * connection like any request, and has the engine to itself until it hangs up.
 */
export async function admitGuests(
  pool: pg.Pool,
  addresses: SocketAddresses,
): Promise<() => Promise<void>> {
  const door = createServer((guest) => {
    const dismiss = (): Socket => guest.destroy();
    guest.on('error', dismiss);
    lendTurn(pool, guest, addresses.engine).catch(dismiss);
  }).listen(addresses.guests);
  await once(door, 'listening');
  return async () => {
    await once(door.close(), 'close');
  };
}
