import type pg from 'pg';

/**
 * Until its table is analysed, a prepared statement keeps the plan that suited a much smaller one.
 * This analyses each table that has grown by half since the last time.
 */
export async function analyseGrownTables(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{ name: string }>(`
    select oid::regclass as name from pg_class
    where relkind = 'r' and relnamespace = quote_ident(current_schema())::regnamespace
      and pg_relation_size(oid) / current_setting('block_size')::int > 1.5 * relpages + 10`);
  for (const { name } of rows) if (!pool.ending) await pool.query(`analyze ${name}`);
}
