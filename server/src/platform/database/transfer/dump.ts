import type pg from 'pg';
import { listMigrations, listSequences, listTables, type Table } from './catalogue';
import { PORTABLE_TEXT, type BackupRecord } from './records';

async function* dumpTable(client: pg.ClientBase, table: Table): AsyncGenerator<BackupRecord> {
  const columns = table.columns.map(({ name }) => name);
  // An image is a row too, so few of those are held in memory at once.
  const batch = table.columns.some(({ type }) => type === 'bytea') ? 2 : 200;
  await client.query(
    `declare dumping cursor for
     select ${columns.map((name) => `${name}::text`).join(', ')} from only ${table.name}`,
  );
  for (;;) {
    const { rows } = await client.query({ text: `fetch ${batch} from dumping`, rowMode: 'array' });
    if (rows.length === 0) break;
    yield { kind: 'rows', table: table.name, columns, rows };
  }
  await client.query('close dumping');
}

/** Everything in the database as of one moment. */
export async function* dumpDatabase(pool: pg.Pool): AsyncGenerator<BackupRecord> {
  const client = await pool.connect();
  try {
    await client.query(`begin isolation level repeatable read read only; ${PORTABLE_TEXT}`);
    yield { kind: 'start', migrations: await listMigrations(client) };
    for (const table of await listTables(client)) yield* dumpTable(client, table);
    for (const sequence of await listSequences(client)) yield { kind: 'sequence', ...sequence };
  } finally {
    // Closing the connection ends the transaction, and lets a waiting server go on.
    client.release(true);
  }
  yield { kind: 'end' };
}
