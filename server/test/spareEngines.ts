import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { startEmbeddedDatabase } from '../src/platform/database/embedded';
import { listTables } from '../src/platform/database/transfer/catalogue';

export type Engine = Awaited<ReturnType<typeof startEmbeddedDatabase>>;

// Starting the embedded database takes longer than most files' tests, so a worker reuses its own.
const spares: { engine: Engine; folder: string }[] = [];

export const takeSpareEngine = () => spares.pop();

/** Empties every table. */
export async function keepForNextFile(engine: Engine, folder: string) {
  const client = await engine.pool.removeAllListeners('remove').connect();
  const tables = (await listTables(client)).map(({ name }) => name);
  await client.query(`truncate pgboss.job, ${tables.join()} restart identity`);
  client.release(true);
  await rm(join(folder, 'backups'), { recursive: true, force: true });
  spares.push({ engine, folder });
}
