import { readdir } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { difference } from 'es-toolkit';
import { runner } from 'node-pg-migrate';
import type pg from 'pg';
import type { Logger } from 'pino';
import { packageRoot } from '../paths';
import { StartupError } from '../startupError';
import type { Backups } from './backups';
import { writeBackup } from './transfer/backupFile';
import { listMigrations } from './transfer/catalogue';
import { dumpDatabase } from './transfer/dump';

const dir = join(packageRoot, 'server', 'migrations');

/** The number of the first migration that the database lacks. Refuses one that is ahead of us. */
async function firstPending(pool: pg.Pool): Promise<number | undefined> {
  const { rows } = await pool.query(`select where to_regclass('migrations') is not null`);
  const applied = rows.length > 0 ? await listMigrations(pool) : [];
  const known = (await readdir(dir)).map((file) => parse(file).name).sort();
  if (difference(applied, known).length > 0) {
    throw new StartupError(
      'The database is from a newer Inhopp. Install that version again, or restore a backup from before the upgrade.',
    );
  }
  const [pending] = difference(known, applied);
  return pending ? Number.parseInt(pending) : undefined;
}

async function backUpBefore(
  migration: number,
  pool: pg.Pool,
  log: Logger,
  backups: Backups,
): Promise<void> {
  if (migration === 1 || (await pool.query('select from chains limit 1')).rowCount === 0) return;
  try {
    const file = await backups.save(`before-upgrade-${migration}`, (path) =>
      writeBackup(path, dumpDatabase(pool)),
    );
    log.info({ file }, 'Saved a backup before upgrading the database');
  } catch (error) {
    throw new StartupError(
      `The database is upgraded only after a backup to BACKUP_DIR. ${(error as Error).message}`,
    );
  }
}

export async function migrate(
  pool: pg.Pool,
  log: Logger,
  upTo: number,
  backups?: Backups | null,
): Promise<void> {
  const pending = await firstPending(pool);
  if (!pending || pending > upTo) return;
  if (backups) await backUpBefore(pending, pool, log, backups);

  const dbClient = await pool.connect();
  try {
    await runner({
      dbClient,
      dir,
      direction: 'up',
      // With `timestamp`, the count is the number in a file's name.
      timestamp: true,
      count: upTo,
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (line) => log.trace(line),
    });
  } finally {
    dbClient.release();
  }
}
