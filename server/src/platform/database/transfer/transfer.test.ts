import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { freshDatabase } from '../../../../test/server';
import { withDatabase } from '../../../commands/withDatabase';
import { readSettings } from '../../../settings';
import { readBackup, writeBackup } from './backupFile';
import { dumpDatabase } from './dump';
import { loadDatabase } from './load';

it('keeps a table that no migration has yet, whatever its columns', async () => {
  const env = await freshDatabase({ migrated: true });
  onTestFinished(() => rm(env.DATA_DIR, { recursive: true }));
  const file = join(env.DATA_DIR, 'odd.backup');

  await withDatabase(readSettings(env), async ({ pool }) => {
    await pool.query(String.raw`
      create table "Odd" (
        id bigint generated always as identity primary key,
        next bigint references "Odd", "order" text, value jsonb, picture bytea, tags text[],
        during tstzrange, share float8, done boolean,
        size int generated always as (length(picture)) stored);
      insert into "Odd" ("order", value, picture, tags, during, share, done)
      select e'rad\n\\N\t"å"💪', 'null', decode(repeat(md5(n::text), 4000), 'hex'), '{"a,b",NULL}',
             tstzrange(clock_timestamp(), null), 1.0 / n, n % 2 = 0
      from generate_series(1, 24) n;
      insert into "Odd" default values;
      update "Odd" set next = id % 25 + 1`);
    const read = async () =>
      (await pool.query('select md5(o::text) from "Odd" o order by id')).rows;
    const before = await read();

    await writeBackup(file, dumpDatabase(pool));
    await pool.query('truncate "Odd" restart identity');
    const records = readBackup(file);
    await loadDatabase(pool, (await records.next()).value.migrations, records);

    expect(await read()).toEqual(before);
    const added = await pool.query('insert into "Odd" default values returning id::int');
    expect(added.rows).toEqual([{ id: 26 }]);
  });
});
