import { once } from 'node:events';
import { constants, copyFile, mkdir, readdir, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { partition, sumBy } from 'es-toolkit';
import type pg from 'pg';
import lockfile from 'proper-lockfile';
import { DiskFullError, requireRoomForBackup } from '../../disk';
import { forkScript } from '../../forkScript';
import { StartupError } from '../../startupError';
import type { BackupFailure } from './messages';
import { LOW_MEMORY_FLAGS } from './nodeFlags';

export class BackupUnderWayError extends StartupError {}

/** Gives a test for the log's files that a copy made now can do without. */
async function checkpoint(client: pg.PoolClient): Promise<(name: string) => boolean> {
  await client.query('checkpoint');
  const { rows } = await client.query<{ first: string; last: string }>(`
    select redo_wal_file as first, pg_walfile_name(pg_current_wal_insert_lsn()) as last
    from pg_control_checkpoint()`);
  return (name) =>
    /^[\dA-F]{24}$/.test(name) && rows.some(({ first, last }) => name < first || name > last);
}

async function copyFiles(client: pg.PoolClient, dataDir: string, to: string): Promise<void> {
  const from = join(dataDir, 'database');
  const isSpare = await checkpoint(client);
  const names = (await readdir(from, { recursive: true })).filter(
    (name) => !isSpare(basename(name)),
  );
  const [folders, files] = partition(
    await Promise.all(names.map(async (name) => ({ name, stats: await stat(join(from, name)) }))),
    ({ stats }) => stats.isDirectory(),
  );
  requireRoomForBackup(
    dataDir,
    sumBy(files, ({ stats }) => stats.size),
  );
  for (const { name } of folders) await mkdir(join(to, name), { recursive: true, mode: 0o700 });
  // All at once, since `cp` would take the thousand and more files one by one.
  const copies = files.map(({ name }) =>
    copyFile(join(from, name), join(to, name), constants.COPYFILE_FICLONE),
  );
  await Promise.all(copies).finally(() => Promise.allSettled(copies));
}

/** Copies the database's files to another data folder, holding its one connection meanwhile. */
async function copyDataFolder(pool: pg.Pool, from: string, to: string): Promise<void> {
  await rm(to, { recursive: true, force: true });
  await mkdir(to, { mode: 0o700 });
  const client = await pool.connect();
  // A server takes back a connection that falls silent.
  const heartbeat = setInterval(() => void client.query('select').catch(() => {}), 2_000);
  try {
    // On a full disk, the checkpoint would crash the database.
    requireRoomForBackup(from, 0);
    await copyFiles(client, from, join(to, 'database'));
    // This fails if the connection was lost, in which case the files may have changed under us.
    await client.query('select');
  } finally {
    clearInterval(heartbeat);
    client.release();
  }
}

async function writeFromCopy(copy: string, file: string, signal?: AbortSignal): Promise<void> {
  signal?.throwIfAborted();
  const child = forkScript(import.meta.url, 'backupProcess', [join(copy, 'database'), file], {
    execArgv: LOW_MEMORY_FLAGS,
  });
  let failure = { reason: 'The backup was not saved: its process ended.', diskFull: false };
  child.on('message', (message: BackupFailure) => (failure = message));
  const stop = (): boolean => child.kill();
  signal?.addEventListener('abort', stop);
  const [code] = await once(child, 'close');
  signal?.removeEventListener('abort', stop);
  if (code !== 0) throw new (failure.diskFull ? DiskFullError : StartupError)(failure.reason);
}

/**
 * Backs up a copy of the database, so that a running server waits only while the files are copied.
 * `pool` is not used after `onCopied` is called.
 */
export async function backUpSnapshot(
  pool: pg.Pool,
  dataDir: string,
  file: string,
  { onCopied, signal }: { onCopied?: () => Promise<void>; signal?: AbortSignal },
): Promise<void> {
  const copy = join(dataDir, 'backup-in-progress');
  // By default, a lock that cannot be renewed crashes the process.
  const unlock = await lockfile
    .lock(copy, { realpath: false, onCompromised: () => {} })
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ELOCKED'
        ? new BackupUnderWayError('Another backup is under way.')
        : error;
    });
  try {
    await copyDataFolder(pool, dataDir, copy);
    await onCopied?.();
    await writeFromCopy(copy, file, signal);
  } finally {
    await rm(copy, { recursive: true, force: true });
    await unlock();
  }
}
