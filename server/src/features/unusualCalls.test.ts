import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { inDays } from '../../test/chain';
import { ask, makeTeam } from '../../test/schedule';
import { useServer } from '../../test/server';
import { sql } from '../platform/database/sql';

// What the app never sends, but another program may.

const server = useServer();

const upper = ({ id }: { id: string }) => id.toUpperCase();

test('ids mean the same in upper case', async () => {
  const { admin, anna, bo, gym, spinning, addSession } = await makeTeam(server);
  const fields = { gymId: upper(gym), conceptId: upper(spinning), coachId: upper(anna) };
  const session = await addSession(fields);
  const swap = await ask(anna, { id: upper(session) });
  await bo.post(`/sessions/${upper(session)}/take`, { swapId: upper(swap) });
  await admin.patch(`/admin/coaches/${upper(bo)}`, { gymIds: [upper(gym), gym.id] });

  const day = `from=${session.date}&to=${session.date}`;
  expect(await bo.get(`/sessions?${day}&gymId=${upper(gym)}`)).toMatchObject([{ coachId: bo.id }]);
  expect(await bo.get('/me')).toMatchObject({ gymIds: [gym.id] });

  const socket = await bo.socket();
  const id = randomUUID();
  socket.send({ type: 'message', id: upper({ id }), channelId: upper(gym), text: 'Hej' });
  expect(await socket.waitFor('message')).toMatchObject({ id, channelId: gym.id });
});

test('a period of many years is listed, unless it holds too many sessions', async () => {
  const { admin, gym, addSession } = await makeTeam(server);
  const session = await addSession({ date: inDays(-900) });
  const list = (from: string, to: string) => `/sessions?gymId=${gym.id}&from=${from}&to=${to}`;
  const century = list('2000-01-01', '2099-12-31');
  expect(await admin.get(century)).toEqual([session]);
  expect(await admin.refusal('GET', list(inDays(1), inDays(0)))).toMatchObject({
    code: 'range_reversed',
  });

  await server.db.run(sql`
    insert into sessions (gym_id, concept_id, room, local_date, starts_at, ends_at, created_by)
    select gym_id, concept_id, room, local_date, starts_at, ends_at, created_by
    from sessions, generate_series(1, 20000) where id = ${session.id}`);
  expect(await admin.refusal('GET', century)).toMatchObject({ code: 'range_too_long' });
});

test.each(['UTC', 'CET', 'europe/stockholm', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a gym in %s has its sessions on their own day',
  async (timezone) => {
    const { admin, addSession } = await makeTeam(server);
    const { id: gymId } = await admin.post('/admin/gyms', { name: 'Far away', timezone });
    const fields = { gymId, coachId: admin.id, date: inDays(7) };
    const sessions = [
      await addSession({ ...fields, startTime: '00:00', endTime: '00:01' }),
      await addSession({ ...fields, startTime: '23:59', endTime: '00:00', endsNextDay: true }),
    ];
    expect(await admin.get(`/sessions?from=${fields.date}&to=${fields.date}`)).toEqual(sessions);
  },
);

test.each(['BST', 'ist'])('the abbreviation %s is no time zone', async (timezone) => {
  const { admin } = await makeTeam(server);
  expect(await admin.refusal('POST', '/admin/gyms', { name: 'Far away', timezone })).toMatchObject({
    issues: [{ path: 'timezone' }],
  });
});
