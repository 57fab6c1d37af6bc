import type pg from 'pg';
import { StartupError } from '../../startupError';
import { listForeignKeys, listMigrations, listTables, type Table } from './catalogue';
import { PORTABLE_TEXT, type BackupRecord } from './records';

/** Names in the statement come from the database itself, and never from the file. */
function insertStatement(tables: Table[], record: Extract<BackupRecord, { kind: 'rows' }>): string {
  const table = tables.find(({ name }) => name === record.table);
  const names = table?.columns.map(({ name }) => name).join();
  if (!table || names !== record.columns.join()) {
    throw new StartupError(`The table ${record.table} is not as Inhopp's migrations make it.`);
  }
  const values = table.columns.map(({ type }, index) => `(value ->> ${index})::${type}`);
  return `insert into ${table.name} (${names}) overriding system value
          select ${values.join()} from jsonb_array_elements($1)`;
}

async function insertAll(
  client: pg.ClientBase,
  tables: Table[],
  records: AsyncIterable<BackupRecord>,
): Promise<number> {
  let count = 0;
  let complete = false;
  // Reads past the last record, since a file's checksum comes after it.
  for await (const record of records) {
    complete = record.kind === 'end';
    if (record.kind === 'sequence') {
      await client.query('select setval($1, $2)', [record.name, record.value]);
    }
    if (record.kind === 'rows') {
      await client.query(insertStatement(tables, record), [JSON.stringify(record.rows)]);
      count += record.rows.length;
    }
  }
  if (!complete) throw new StartupError('The backup is cut short.');
  return count;
}

/** Replaces the database's content with the records, wholly or not at all. Counts the rows. */
export async function loadDatabase(
  pool: pg.Pool,
  migrations: string[],
  records: AsyncIterable<BackupRecord>,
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
    const count = await insertAll(client, tables, records);
    await runAll([
      ...foreignKeys.map(({ add }) => add),
      ...triggers('enable'),
      'commit',
      'analyze',
    ]);
    return count;
  } finally {
    // Closing the connection rolls back whatever was not committed.
    client.release(true);
  }
}
