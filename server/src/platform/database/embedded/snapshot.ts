import { once } from 'node:events';
import { constants, cp, mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sumBy } from 'es-toolkit';
import type pg from 'pg';
import lockfile from 'proper-lockfile';
import { DiskFullError, requireRoomForBackup } from '../../disk';
import { forkScript } from '../../forkScript';
import { StartupError } from '../../startupError';
import type { BackupFailure } from './messages';
import { LOW_MEMORY_FLAGS } from './nodeFlags';

export class BackupUnderWayError extends StartupError {}

async function folderBytes(folder: string): Promise<number> {
  const names = await readdir(folder, { recursive: true });
  const files = await Promise.all(names.map((name) => stat(join(folder, name))));
  return sumBy(files, ({ size }) => size);
}

/** Copies the database's files to another data folder, holding its one connection meanwhile. */
async function copyDataFolder(pool: pg.Pool, from: string, to: string): Promise<void> {
  await rm(to, { recursive: true, force: true });
  await mkdir(to, { mode: 0o700 });
  const client = await pool.connect();
  // A server takes back a connection that falls silent.
  const heartbeat = setInterval(() => void client.query('select').catch(() => {}), 2_000);
  try {
    requireRoomForBackup(from, await folderBytes(join(from, 'database')));
    await client.query('checkpoint');
    await cp(join(from, 'database'), join(to, 'database'), {
      recursive: true,
      mode: constants.COPYFILE_FICLONE,
    });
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
