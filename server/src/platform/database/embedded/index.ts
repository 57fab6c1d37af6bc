import { resolve } from 'node:path';
import type pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../../startupError';
import { startCommandProxy } from './commandProxy';
import { scheduleMaintenance } from './maintenance';
import { createSinglePool } from './singlePool';
import { isListening, prepareSockets, type Sockets } from './sockets';
import { folderInUse, superviseEngine } from './supervisor';

interface EmbeddedDatabase {
  pool: pg.Pool;
  /** Ends the pool too. */
  stop(): Promise<void>;
}

function prepareFolder(dataDir: string): Promise<Sockets> {
  return prepareSockets(dataDir).catch((error: Error) => {
    throw new StartupError(
      `DATA_DIR must be a folder that Inhopp can write to (${error.message}).`,
    );
  });
}

/** Starts the database in a data folder, and refuses a folder that another process has open. */
export async function startEmbeddedDatabase(
  dataDir: string,
  log?: Logger,
): Promise<EmbeddedDatabase> {
  const { addresses, release } = await prepareFolder(dataDir);
  let stopEngine: () => Promise<void>;
  try {
    // The folder is unlocked while a server restarts its engine, but is still that server's.
    if (await isListening(addresses.proxy)) throw folderInUse(dataDir);
    stopEngine = await superviseEngine({ dataDir: resolve(dataDir), addresses }, log);
  } catch (error) {
    await release();
    throw error;
  }
  const pool = createSinglePool(addresses.engine);
  const stopProxy = await startCommandProxy(pool, addresses);
  const stopMaintenance = scheduleMaintenance(pool);

  async function shutDown(): Promise<void> {
    stopMaintenance();
    await stopProxy();
    await pool.end();
    await stopEngine();
    await release();
  }
  let stopped: Promise<void> | undefined;
  return { pool, stop: () => (stopped ??= shutDown()) };
}

/**
 * The database for a short command: borrowed from the server where one runs, and started otherwise.
 * The server's requests wait from the command's first query until it stops.
 */
export async function connectOrStartEmbedded(dataDir: string): Promise<EmbeddedDatabase> {
  const { addresses, release } = await prepareFolder(dataDir);
  if (!(await isListening(addresses.proxy))) {
    await release();
    return startEmbeddedDatabase(dataDir);
  }
  const pool = createSinglePool(addresses.proxy);
  return { pool, stop: () => pool.end().finally(release) };
}
