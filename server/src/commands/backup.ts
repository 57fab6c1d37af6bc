import { resolve } from 'node:path';
import { hasChain } from '../features/auth/setupCodes';
import type { Database } from '../platform/database/database';
import { startEmbeddedDatabase } from '../platform/database/embedded';
import { backUpSnapshot } from '../platform/database/embedded/snapshot';
import {
  backupName,
  readBackup,
  refuseToOverwrite,
  writeBackup,
} from '../platform/database/transfer/backupFile';
import { dumpDatabase } from '../platform/database/transfer/dump';
import type { BackupRecord } from '../platform/database/transfer/records';
import { loadDatabase } from '../platform/database/transfer/load';
import { StartupError } from '../platform/startupError';
import type { Settings } from '../settings';
import { signOutAll } from './signOutAll';
import { withDatabase } from './withDatabase';

/** A nightly job with the wrong settings must fail, and not save an empty database for years. */
async function requireGym(db: Database, settings: Settings): Promise<void> {
  if (await hasChain(db)) return;
  const place = settings.DATABASE_URL ? 'the database in DATABASE_URL' : settings.DATA_DIR;
  throw new StartupError(`There is no gym in ${place}. Run this with the server's settings.`);
}

async function fillEmptyDatabase(
  settings: Settings,
  records: AsyncGenerator<BackupRecord, undefined>,
): Promise<number> {
  try {
    const { value: start } = await records.next();
    if (start?.kind !== 'start') throw new StartupError('That is not a backup made by Inhopp.');
    const load = async (db: Database): Promise<number> => {
      if (!(await hasChain(db))) return loadDatabase(db.pool, start.migrations, records);
      const setting = settings.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
      throw new StartupError(`The database already holds a gym. Set ${setting} to a new one.`);
    };
    // Older data is loaded into the tables of its day, and the next opening migrates it.
    const upToMigration = Number.parseInt(start.migrations.at(-1) ?? '');
    return await withDatabase(settings, load, {
      openEmbedded: startEmbeddedDatabase,
      upToMigration,
    });
  } finally {
    await records.return(undefined);
  }
}

/** A backup taken just before an upgrade must not itself upgrade the database. */
const AS_IT_IS = { upToMigration: 1 };

export async function backUp(
  settings: Settings,
  file = backupName(),
  signal?: AbortSignal,
): Promise<void> {
  const path = resolve(file);
  refuseToOverwrite(path);
  async function save(db: Database, close: () => Promise<void>): Promise<void> {
    await requireGym(db, settings);
    const { pool, folder } = db;
    if (folder) await backUpSnapshot(pool, folder, path, { onCopied: close, signal });
    else await writeBackup(path, dumpDatabase(pool), signal);
  }
  await withDatabase(settings, save, AS_IT_IS);
  console.log(`Saved ${path}`);
}

export async function restore(settings: Settings, file: string): Promise<void> {
  const rows = await fillEmptyDatabase(settings, readBackup(file));
  // Devices hold data that is newer than the backup, and some of its sign-ins have ended since.
  await signOutAll(settings);
  console.log(`Restored ${rows} rows. Start Inhopp with the same settings.`);
}

export async function moveToPostgres(settings: Settings): Promise<void> {
  if (!settings.DATABASE_URL) {
    throw new StartupError('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  }
  const source = { ...settings, DATABASE_URL: undefined };
  async function move(db: Database): Promise<number> {
    await requireGym(db, source);
    return fillEmptyDatabase(settings, dumpDatabase(db.pool));
  }
  // Not borrowed from a running server, whose later writes would be left behind.
  const rows = await withDatabase(source, move, { openEmbedded: startEmbeddedDatabase });
  console.log(`Copied ${rows} rows from ${settings.DATA_DIR}. Start Inhopp with DATABASE_URL set.`);
}
