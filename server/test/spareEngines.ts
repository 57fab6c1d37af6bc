import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { startEmbeddedDatabase } from '../src/platform/database/embedded';

export type Engine = Awaited<ReturnType<typeof startEmbeddedDatabase>>;

// Starting the embedded database takes longer than most files' tests, so a worker reuses its own.
const spares: { engine: Engine; folder: string }[] = [];

export const takeSpareEngine = () => spares.pop();

/** Empties the database, schema and all. */
export async function keepForNextFile(engine: Engine, folder: string) {
  const client = await engine.pool.removeAllListeners('remove').connect();
  await client.query('drop schema public, pgboss cascade; create schema public');
  client.release(true);
  await rm(join(folder, 'backups'), { recursive: true, force: true });
  spares.push({ engine, folder });
}
