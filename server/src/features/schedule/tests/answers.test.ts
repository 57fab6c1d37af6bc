import { expect, test } from 'vitest';
import { inDays, password } from '../../../../test/chain';
import { channelOf } from '../../../../test/chat';
import {
  ask,
  decline,
  inbox,
  lastNotice,
  makeTeam,
  openingIds,
  passTimeUntil,
  slotIn,
  take,
} from '../../../../test/schedule';
import { useServer } from '../../../../test/server';
import { sql } from '../../../platform/database/sql';

const server = useServer();

async function withRequest(fields = {}) {
  const team = await makeTeam(server);
  const session = await team.addSession({ coachId: team.anna.id, ...fields });
  await ask(team.anna, session);
  return { ...team, session, path: `/sessions/${session.id}` };
}

test('a no clears my list and stops my reminders, and I can still take it', async () => {
  const { anna, bo, cia, session } = await withRequest();

  await decline(bo, session);
  await decline(bo, session);
  await passTimeUntil(server, [session], 47);

  expect([await inbox(anna), await inbox(bo), await inbox(cia)]).toEqual([
    ['assigned'],
    ['tagged'],
    ['tagged', 'swap_reminder'],
  ]);
  expect(await openingIds(bo)).toEqual([]);
  expect(await bo.get('/me/openings?include=declined')).toMatchObject([{ declined: true }]);
  expect(await take(bo, session)).toMatchObject({ coachId: bo.id });
});

test('a no is taken back in silence, and does not hold for another time', async () => {
  const { admin, anna, bo, cia, session, path } = await withRequest();
  await bo.post(`/notifications/${(await lastNotice(bo)).id}/read`);
  await decline(bo, session);

  await bo.delete(`${path}/decline`);
  await decline(cia, session);

  expect(await anna.get(`${path}/swap`)).toMatchObject({ taggedUserIds: [bo.id] });
  expect(await bo.get('/notifications')).toMatchObject([{ read: true }]);
  await admin.patch(path, { date: inDays(8) });
  expect(await openingIds(cia)).toEqual([session.id]);
});

test('the last no alerts the admins and the requester, even just after another alert', async () => {
  const { admin, anna, bo, cia, session } = await withRequest(slotIn(10));
  const earlier = await lastNotice(admin);
  await decline(bo, session);
  expect(await lastNotice(admin)).toEqual(earlier);

  await decline(cia, session);

  expect(await admin.get('/notifications')).toMatchObject([{ kind: 'uncovered', actorId: cia.id }]);
  expect(await inbox(anna)).toEqual(['assigned', 'all_declined']);
  expect(await admin.get('/admin/attention')).toMatchObject([
    { candidates: [], whyNobody: 'all_declined' },
  ]);
});

test('a coach who was taken off has said no, until they change their mind', async () => {
  const { addSession, admin, anna } = await makeTeam(server);
  const { id } = await addSession({ coachId: anna.id });
  await admin.patch(`/sessions/${id}`, { coachId: null });

  expect(await openingIds(anna)).toEqual([]);
  expect((await admin.get(`/sessions/${id}/asked`)).coaches.map(({ answer }) => answer)).toEqual([
    'taken_off',
    null,
    null,
  ]);

  await anna.delete(`/sessions/${id}/decline`);
  expect(await openingIds(anna)).toEqual([id]);
});

test('only what I could take can be declined', async () => {
  const { anna, bo, cia, dina, session, path } = await withRequest();
  const refusal = async (coach) => (await coach.refusal('POST', `${path}/decline`)).code;

  expect([await refusal(anna), await refusal(dina)]).toEqual(['own_swap', 'not_qualified']);
  await take(bo, session);
  expect(await refusal(cia)).toBe('swap_ended');
});

test('the requester and the admins see who was asked, with the numbers that each may see', async () => {
  const { addMember, addSession, admin, anna, bo, cia, dina } = await makeTeam(server);
  const [eva, filip] = [await addMember('Eva Ek'), await addMember('Filip Falk')];
  const session = await addSession({ coachId: anna.id });
  const path = `/sessions/${session.id}/asked`;
  await bo.patch('/me', { phone: '070-111 11 11', sharesPhone: true });
  await cia.patch('/me', { phone: '070-222 22 22' });
  await ask(anna, session);
  const socket = await anna.socket();

  for (const coach of [bo, dina])
    await coach.post('/me/openings/seen', { sessionIds: [session.id] });
  expect(await socket.waitFor('answers_changed')).toMatchObject({ sessionIds: [session.id] });
  await cia.post(`/notifications/${(await lastNotice(cia)).id}/read`);
  await decline(eva, session);

  expect(await anna.get(path)).toEqual({
    askedAt: expect.any(String),
    coaches: [
      { userId: bo.id, answer: 'seen', reachable: false, phone: '070-111 11 11' },
      { userId: cia.id, answer: 'seen', reachable: false, phone: null },
      { userId: eva.id, answer: 'declined', reachable: false, phone: null },
      { userId: filip.id, answer: null, reachable: false, phone: null },
    ],
  });
  expect((await admin.get(path)).coaches[1].phone).toBe('070-222 22 22');
  expect(await bo.refusal('GET', path)).toMatchObject({ status: 403 });
});

test('my answers are in my export, and go with my account', async () => {
  const { bo, session } = await withRequest();
  await decline(bo, session);
  expect((await bo.get('/me/export')).answers).toEqual([
    { sessionId: session.id, answer: 'declined' },
  ]);

  await bo.delete('/me', { password, confirmation: 'DELETE' });

  expect(await server.db.run(sql`select from gap_answers where user_id = ${bo.id}`)).toBe(0);
});

test('a card is unread only while it asks me', async () => {
  const { addMember, addSession, anna, bo, cia, otherGym, spinning } = await makeTeam(server);
  const outsider = await addMember('Eva Ek', { gymIds: [otherGym.id] });
  const session = await addSession({ coachId: anna.id });
  const unread = () =>
    Promise.all(
      [anna, bo, cia, outsider].map(async (each) => (await channelOf(each, spinning.id)).unread),
    );

  await ask(anna, session, { toUserIds: [bo.id] });
  expect(await unread()).toEqual([0, 1, 0, 0]);
  expect(await channelOf(bo, spinning.id)).toMatchObject({ unreadCards: [1] });
  await decline(bo, session);
  expect(await unread()).toEqual([0, 0, 1, 0]);
  await take(bo, session);
  expect(await unread()).toEqual([0, 0, 0, 0]);
});
