import type { Database } from '../platform/database/database';
import { connectOrStartEmbedded } from '../platform/database/embedded';
import { openDatabase } from '../platform/database/open';
import { createLog } from '../platform/log';
import type { Settings } from '../settings';

interface Options {
  openEmbedded?: typeof connectOrStartEmbedded;
  upToMigration?: number;
}

/**
 * Opens the database for a command, whether or not the server runs. A server on the embedded
 * database waits until `work` ends or calls `close`.
 */
export async function withDatabase<T>(
  settings: Settings,
  work: (db: Database, close: () => Promise<void>) => Promise<T>,
  { openEmbedded = connectOrStartEmbedded, upToMigration }: Options = {},
): Promise<T> {
  const log = createLog(settings.LOG_LEVEL, process.stderr);
  const { db, stop } = await openDatabase(settings, log, openEmbedded, upToMigration);
  try {
    return await work(db, stop);
  } finally {
    await stop();
  }
}
