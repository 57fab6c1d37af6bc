import { constants, cp, mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type pg from 'pg';

/** Copies the database's files to another data folder, holding its one connection meanwhile. */
export async function copyDataFolder(pool: pg.Pool, from: string, to: string): Promise<void> {
  await rm(to, { recursive: true, force: true });
  await mkdir(to, { mode: 0o700 });
  const client = await pool.connect();
  // A server takes back a connection that falls silent.
  const heartbeat = setInterval(() => void client.query('select').catch(() => {}), 2_000);
  try {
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
