import { expect, test } from 'vitest';
import { makeTeam } from '../../../test/schedule';
import { useServer } from '../../../test/server';
import { Problem } from '../problem';
import { atOnce } from './atOnce';
import type { Transaction } from './database';
import { prepared } from './sql';

const server = useServer();

const rename = (id: string, name: string) =>
  prepared`update users set name = ${name} where id = ${id}`;
const nameOf = (id: string) => prepared`select name from users where id = ${id}`;
const failing = prepared`select 1 / ${0}::int`;

test.each<[string, (tx: Transaction, id: string) => Promise<unknown>]>([
  ['is the last', async () => {}],
  ['is followed by a read', (tx, id) => tx.one(nameOf(id))],
  ['is followed by a refusal', () => Promise.reject(new Problem('not_found'))],
])('a deferred write that fails and %s saves nothing and tells nobody', async (_, goOn) => {
  const { anna } = await makeTeam(server);
  const socket = await anna.socket();

  for (const isLong of [false, true]) {
    const saving = server.db.transaction(
      async (tx) => {
        tx.defer(rename(anna.id, 'Lost'));
        tx.defer(failing);
        tx.defer(rename(anna.id, 'Lost too'));
        tx.publish({ userIds: [anna.id] }, { type: 'time_away_changed' });
        await goOn(tx, anna.id);
      },
      { isLong },
    );
    await expect(saving).rejects.toThrow('division by zero');
  }

  const names = await server.db.transaction((tx) => {
    tx.publish({ userIds: [anna.id] }, { type: 'declines_changed' });
    return atOnce(
      tx.column(nameOf(anna.id)),
      tx.run(rename(anna.id, 'Kept')),
      tx.column(nameOf(anna.id)),
    );
  });
  expect(names).toEqual([[anna.name], 1, ['Kept']]);
  await socket.waitFor('declines_changed');
  expect(socket.received('time_away_changed')).toEqual([]);
});

test('a write that is sent along with a refused check is undone, however many steps it has', async () => {
  const { anna } = await makeTeam(server);

  const saving = server.db.transaction((tx) =>
    atOnce(
      tx.one(nameOf(anna.id)).then(() => Promise.reject(new Problem('not_found'))),
      Promise.reject(new Problem('admin_only')),
      (async () => {
        for (const name of ['One', 'Two', 'Three']) await tx.run(rename(anna.id, name));
      })(),
    ),
  );

  await expect(saving).rejects.toMatchObject({ body: { code: 'not_found' } });
  expect(await server.db.column(nameOf(anna.id))).toEqual([anna.name]);
});
