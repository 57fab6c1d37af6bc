import { once } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../../settings';
import { JobQueue } from '../jobs/queue';
import { StartupError } from '../startupError';
import { Backups } from './backups';
import { Bus } from './bus';
import { Database } from './database';
import { startEmbeddedDatabase } from './embedded';
import { migrate } from './migrations';
import { SharedBus } from './sharedBus';

interface Connection {
  pool: pg.Pool;
  bus: Bus;
  stop(): Promise<void>;
}

export interface OpenDatabase extends Omit<Connection, 'pool'> {
  db: Database;
}

const oldestPostgres = 15;

const connectionSettings = `
  -- A machine that loses power never hangs up, and would keep its chain locked for hours.
  set idle_in_transaction_session_timeout = '1min';
  -- Compiling a statement takes far longer than running any of ours.
  set jit = off;`;

async function connectToPostgres(connectionString: string, log: Logger): Promise<Connection> {
  const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const pool = new pg.Pool({
    ...config,
    max: 10,
    pipeline: true,
    idleTimeoutMillis: 300_000,
    onConnect: (client) => client.query(connectionSettings),
  });
  // A lost connection fails its query. Without these listeners it would also crash the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  try {
    const { rows } = await pool.query<{ fit: boolean }>(
      `select current_setting('server_version_num')::int >= $1
         and current_setting('server_encoding') = 'UTF8' as fit`,
      [oldestPostgres * 10_000],
    );
    if (!rows[0]?.fit) throw new Error(`it must be PostgreSQL ${oldestPostgres} or later, in UTF8`);
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot use the database in DATABASE_URL: ${message || code}`);
  }
  const bus = new SharedBus(config, log);
  await bus.listen();
  return { pool, bus, stop: () => bus.stop().then(() => pool.end()) };
}

function withLocalBus(embedded: Omit<Connection, 'bus'>): Connection {
  const bus = new Bus();
  // The pool replaces its connection after a command has used the database. The command may have
  // ended sign-ins without this process getting the signal, so every socket must reconnect.
  embedded.pool.on('remove', () => bus.emit('interrupted'));
  return { ...embedded, bus };
}

/** Connects to PostgreSQL, or starts the embedded database, and brings it up to date. */
export async function openDatabase(
  settings: Settings,
  log: Logger,
  openEmbedded: typeof startEmbeddedDatabase = startEmbeddedDatabase,
  upToMigration = Infinity,
): Promise<OpenDatabase> {
  const { pool, bus, stop }: Connection = settings.DATABASE_URL
    ? await connectToPostgres(settings.DATABASE_URL, log)
    : withLocalBus(await openEmbedded(settings.DATA_DIR, log));
  const queue = new JobQueue(pool, log);
  try {
    await migrate(pool, log, upToMigration, Backups.of(settings));
    await queue.open();
  } catch (error) {
    await stop();
    if (error instanceof StartupError) throw error;
    throw new StartupError(`Cannot bring the database up to date: ${(error as Error).message}`);
  }
  const folder = settings.DATABASE_URL ? undefined : settings.DATA_DIR;
  const db = new Database(pool, bus, queue, folder);
  return { db, bus, stop: once(() => queue.close().then(stop)) };
}
