import { expect, test } from 'vitest';
import { inDays } from '../../../../test/chain';
import { makeTeam } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';
import { sql } from '../sql';

const server = useServer();
const isLong = true;
const rooms = sql`select room from sessions where room like 'Long %' order by room`;

test('during a long write, calls read the data as it was, and writes wait', async () => {
  const { anna, gym, addSession } = await makeTeam(server);
  const kept = await addSession({ room: 'Long 1' });
  const deleted = await addSession({ room: 'Long 2' });
  const week = `/sessions?gymId=${gym.id}&from=${inDays(0)}&to=${inDays(30)}`;
  const paths = [week, `/sessions/${deleted.id}`, '/me/openings', '/directory', '/channels'];
  const readAll = () => Promise.all(paths.map((path) => anna.get(path)));
  const before = await readAll();
  await server.db.run(sql`update sign_ins set used_at = now() - interval '2 days'`);
  const text = `it's 100% $1 \\ %L "å"`;
  let writes;

  await server.db.transaction(
    async (tx) => {
      await tx.run(sql`update sessions set room = 'Long 3' where id = ${kept.id}`);
      writes = Promise.all([
        anna.post(`/sessions/${kept.id}/take`, {}),
        server.db.column(sql`
          with named as (update gyms set name = 'Kista' where id = ${gym.id} returning name)
          select name from named`),
      ]);
      expect(await readAll()).toEqual(before);
      await tx.run(sql`delete from sessions where id = ${deleted.id}`);
      expect(await readAll()).toEqual(before);
      expect(
        await server.db.one(
          sql`select ${text} as text, ${[text]}::text[] as list, ${null}::int as none`,
        ),
      ).toEqual({ text, list: [text], none: null });
      expect(await tx.column(rooms)).toEqual(['Long 3']);
    },
    { isLong },
  );

  expect(await writes).toMatchObject([{ room: 'Long 3', coachId: anna.id }, ['Kista']]);
  expect(await server.db.column(rooms)).toEqual(['Long 3']);
});

test('nobody sees the rows of a long write that fails, also while another is in line', async () => {
  const names = () => server.db.column(sql`select name from chains where name like 'Long %'`);
  const add = (name, divisor) =>
    server.db.transaction(
      async (tx) => {
        await tx.run(sql`insert into chains (name) values (${name})`);
        const [seen] = await Promise.all([names(), tx.run(sql`select 1 / ${divisor}`), names()]);
        return seen;
      },
      { isLong },
    );

  expect(await Promise.allSettled([add('Long A', 0), add('Long B', 1), names()])).toMatchObject([
    { reason: { message: 'division by zero' } },
    { value: [] },
    { value: [] },
  ]);
  expect(await names()).toEqual(['Long B']);
});

test('reads that fail or lock leave a long write whole', async () => {
  const names = sql`select name from chains where name like 'Whole %' order by name`;
  const reads = [
    sql`select no_such_column from chains`,
    sql`select 1 / (n - 2) from generate_series(1, 3) n`,
    sql`select ${'no id'}::uuid`,
    sql`${names} for update`,
  ];
  let outcomes;

  await server.db.transaction(
    async (tx) => {
      await tx.run(sql`insert into chains (name) values ('Whole 1')`);
      outcomes = Promise.allSettled(reads.map((read) => server.db.column(read)));
      expect(await server.db.column(names)).toEqual([]);
      await tx.run(sql`insert into chains (name) values ('Whole 2')`);
    },
    { isLong },
  );

  expect(await outcomes).toMatchObject([
    { reason: { code: '42703' } },
    { reason: { code: '22012' } },
    { reason: { code: '22P02' } },
    { value: ['Whole 1', 'Whole 2'] },
  ]);
});
