import { expect, test } from 'vitest';
import { makeChain } from '../../../test/chain';
import type { Reply } from '../../../test/client';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';

const server = useServer();
const rounds = 20;

const statuses = async (...racers: Promise<Reply>[]) =>
  (await Promise.all(racers)).map(({ status }) => status).sort();

async function twoAdmins() {
  const chain = await makeChain(server);
  const gustav = await chain.addMember('Gustav Berg', {
    role: 'admin',
    gymIds: chain.admin.gymIds,
  });
  await chain.addMember('Hugo Ek');
  const adminsLeft = () =>
    server.db.run(
      sql`select from users where chain_id = ${chain.id} and role = 'admin' and active`,
    );
  return { astrid: chain.admin, gustav, adminsLeft };
}

test.each([
  [{ role: 'coach' }, 403],
  [{ active: false }, 401],
])('two admins who send each other %j at once leave one admin', async (edit, refused) => {
  for (let round = 0; round < rounds; round++) {
    const { astrid, gustav, adminsLeft } = await twoAdmins();

    const outcome = await statuses(
      astrid.send('PATCH', `/admin/coaches/${gustav.id}`, edit),
      gustav.send('PATCH', `/admin/coaches/${astrid.id}`, edit),
    );

    expect(outcome).toEqual([200, refused]);
    expect(await adminsLeft()).toBe(1);
  }
});

test('of two admins who step down at once, one is told to stay', async () => {
  for (let round = 0; round < rounds; round++) {
    const { astrid, gustav, adminsLeft } = await twoAdmins();

    const outcome = await statuses(
      ...[astrid, gustav].map((admin) =>
        admin.send('PATCH', `/admin/coaches/${admin.id}`, { role: 'coach' }),
      ),
    );

    expect(outcome).toEqual([200, 409]);
    expect(await adminsLeft()).toBe(1);
  }
});

test.each([{ active: false }, { gymIds: [] }])(
  'a take racing %j never leaves that coach on the session',
  async (edit) => {
    const { admin, addMember, addSession } = await makeChain(server);
    for (let round = 0; round < rounds; round++) {
      const [hugo, session] = [await addMember('Hugo Ek'), await addSession()];
      const take = () => hugo.send('POST', `/sessions/${session.id}/take`);
      const remove = () => admin.send('PATCH', `/admin/coaches/${hugo.id}`, edit);

      const outcome = await (round % 2 ? statuses(take(), remove()) : statuses(remove(), take()));

      expect(outcome[0]).toBe(200);
      expect(outcome[1]).toBeLessThan(500);
      expect((await admin.get(`/sessions/${session.id}`)).coachId).toBeNull();
    }
  },
);

test('one name sent many times at once makes one concept', async () => {
  const { admin } = await makeChain(server);

  const outcome = await statuses(
    ...['Dans', 'dans', 'DANS'].map((name) => admin.send('POST', '/admin/concepts', { name })),
  );

  expect(outcome).toEqual([200, 409, 409]);
});
