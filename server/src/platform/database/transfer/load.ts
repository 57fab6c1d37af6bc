import type pg from 'pg';
import { StartupError } from '../../startupError';
import { listForeignKeys, listMigrations, listTables, type Table } from './catalogue';
import { PORTABLE_TEXT, type Entry } from './entries';

/** Names in the statement come from the database itself, and never from the file. */
function insertStatement(tables: Table[], entry: Extract<Entry, { kind: 'rows' }>): string {
  const table = tables.find(({ name }) => name === entry.table);
  const names = table?.columns.map(({ name }) => name).join();
  if (!table || names !== entry.columns.join()) {
    throw new StartupError(`The table ${entry.table} is not as Inhopp's migrations make it.`);
  }
  const values = table.columns.map(({ type }, index) => `(value ->> ${index})::${type}`);
  return `insert into ${table.name} (${names}) overriding system value
          select ${values.join()} from jsonb_array_elements($1)`;
}

async function insertAll(
  client: pg.ClientBase,
  tables: Table[],
  entries: AsyncIterable<Entry>,
): Promise<number> {
  let count = 0;
  let whole = false;
  // Reads past the last entry, since a file's checksum comes after it.
  for await (const entry of entries) {
    whole = entry.kind === 'end';
    if (entry.kind === 'sequence') {
      await client.query('select setval($1, $2)', [entry.name, entry.value]);
    }
    if (entry.kind === 'rows') {
      await client.query(insertStatement(tables, entry), [JSON.stringify(entry.rows)]);
      count += entry.rows.length;
    }
  }
  if (!whole) throw new StartupError('The backup is cut short.');
  return count;
}

/** Replaces the database's content with the entries, wholly or not at all. Counts the rows. */
export async function loadDatabase(
  pool: pg.Pool,
  migrations: string[],
  entries: AsyncIterable<Entry>,
): Promise<number> {
  const client = await pool.connect();
  const runAll = (statements: string[]): Promise<unknown> => client.query(statements.join(';'));
  try {
    if ((await listMigrations(client)).join() !== migrations.join()) {
      throw new StartupError(
        'The data is from another version of Inhopp. Load it into a new database, with that version or a later one.',
      );
    }
    const tables = await listTables(client);
    const foreignKeys = await listForeignKeys(client);
    const triggers = (state: string): string[] =>
      tables.map(({ name }) => `alter table ${name} ${state} trigger user`);

    // Rows go in untouched and in any order. Unlike replica mode, this needs no superuser.
    await runAll([
      'begin',
      PORTABLE_TEXT,
      'set constraints all immediate',
      `truncate ${tables.map(({ name }) => name).join()}`,
      ...foreignKeys.map(({ drop }) => drop),
      ...triggers('disable'),
    ]);
    const count = await insertAll(client, tables, entries);
    await runAll([
      ...foreignKeys.map(({ add }) => add),
      ...triggers('enable'),
      'commit',
      'analyze',
    ]);
    return count;
  } finally {
    // Hanging up rolls back whatever was not committed.
    client.release(true);
  }
}
