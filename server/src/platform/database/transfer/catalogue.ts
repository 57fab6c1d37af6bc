// Read from the system catalogue, so that a new table or column needs no change here.
import type pg from 'pg';

const MIGRATIONS_TABLE = 'migrations';

/** Names are quoted, ready for a statement. */
export interface Table {
  name: string;
  /** Without the generated ones, which come back by themselves. */
  columns: { name: string; type: string }[];
}

export async function listTables(client: pg.ClientBase): Promise<Table[]> {
  const { rows } = await client.query<Table>(
    `select quote_ident(relname) as name,
            json_agg(json_build_object('name', quote_ident(attname),
                                       'type', format_type(atttypid, atttypmod))
                     order by attnum) as columns
     from pg_class join pg_attribute on attrelid = pg_class.oid
     where relnamespace = 'public'::regnamespace and relkind = 'r' and relname <> $1
       and attnum > 0 and not attisdropped and attgenerated = ''
     group by relname order by relname`,
    [MIGRATIONS_TABLE],
  );
  return rows;
}

export async function listSequences(
  client: pg.ClientBase,
): Promise<{ name: string; value: string }[]> {
  const { rows } = await client.query(
    `select quote_ident(sequencename) as name, last_value::text as value from pg_sequences
     where schemaname = 'public' and last_value is not null and not starts_with(sequencename, $1)
     order by 1`,
    [MIGRATIONS_TABLE],
  );
  return rows;
}

export async function listForeignKeys(
  client: pg.ClientBase,
): Promise<{ drop: string; add: string }[]> {
  const { rows } = await client.query(
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
            format('alter table %s add constraint %I %s', conrelid::regclass, conname,
                   pg_get_constraintdef(oid)) as add
     from pg_constraint
     where contype = 'f' and connamespace = 'public'::regnamespace order by oid`,
  );
  return rows;
}

export async function listMigrations(client: pg.ClientBase | pg.Pool): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>(
    `select name from ${MIGRATIONS_TABLE} order by name collate "C"`,
  );
  return rows.map(({ name }) => name);
}
