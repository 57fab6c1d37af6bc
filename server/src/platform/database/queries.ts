import { memoize } from 'es-toolkit';
import pg from 'pg';
import { Problem } from '../problem';
import { digest } from '../secrets';
import { isLongList, type Sql } from './sql';

const { builtins } = pg.types;
const parseMoment: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text: string) => parseMoment(text).toISOString());
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);
// pg reads an array a character at a time, in case of quotes. Ids have none.
const uuidArray: number = 2951;
types.setTypeParser(uuidArray, (text: string) => text.match(/[^{},]+/g) ?? []);

const statementName = memoize(digest);
const camelCase = memoize((column: string) =>
  column.replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase()),
);

// SQLSTATE classes: lost connection, deadlock, out of resources, shutting down.
const outage = /^(08|40|53|57)/;

/** Anything but the database's own verdict on a statement is worth trying again. */
export function rethrowOutage(error: unknown): never {
  if (error instanceof pg.DatabaseError && !outage.test(error.code ?? '')) throw error;
  throw new Problem('unavailable', {}, { cause: error });
}

/**
 * Runs statements. Rows come back as the API spells them: camelCase keys, instants as
 * ISO strings and dates as yyyy-mm-dd.
 */
export class Queries {
  constructor(readonly client: pg.Pool | pg.PoolClient) {}

  async all<Row>(statement: Sql): Promise<Row[]> {
    const { rows, fields } = await this.execute(statement);
    if (rows.length === 0) return [];
    const keys = fields.map((field) => camelCase(field.name));
    // An object that gains its many keys one by one becomes slow to read and to copy.
    const blank = Object.fromEntries(keys.map((key) => [key, null]));
    return rows.map((cells) => {
      const row: Record<string, unknown> = { ...blank };
      keys.forEach((key, index) => (row[key] = cells[index]));
      return row as Row;
    });
  }

  async optional<Row>(statement: Sql): Promise<Row | undefined> {
    const rows = await this.all<Row>(statement);
    if (rows.length > 1) throw new Error(`Expected at most one row, got ${rows.length}`);
    return rows[0];
  }

  async one<Row>(statement: Sql): Promise<Row> {
    const row = await this.optional<Row>(statement);
    if (!row) throw new Error('Expected one row, got none');
    return row;
  }

  /** The first column of every row. */
  async column<Value>(statement: Sql): Promise<Value[]> {
    return (await this.execute(statement)).rows.map((cells) => cells[0] as Value);
  }

  /** Returns how many rows it touched. */
  async run(statement: Sql): Promise<number> {
    return (await this.execute(statement)).rowCount ?? 0;
  }

  private execute(statement: Sql): Promise<pg.QueryArrayResult<unknown[]>> {
    const values: unknown[] = [];
    const text = statement.compile(values);
    const name = statement.isPrepared && !values.some(isLongList) ? statementName(text) : undefined;
    return this.send({ name, text, values, types, rowMode: 'array' }).catch(rethrowOutage);
  }

  protected send(query: pg.QueryArrayConfig): Promise<pg.QueryArrayResult> {
    return this.client.query(query);
  }
}
