import { limits } from '@inhopp/contract/limits';
import { describe, expect, test } from 'vitest';
import { inDays, password } from '../../../../test/chain';
import { ask, cardsIn, inbox, lastNotice, makeTeam, reread, take } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';
import { sql } from '../../../platform/database/sql';

const server = useServer();

const leaving: [string, (team: any, coach: any) => Promise<unknown>][] = [
  ['is deactivated', ({ admin }, { id }) => admin.patch(`/admin/coaches/${id}`, { active: false })],
  ['leaves the gym', ({ admin }, { id }) => admin.patch(`/admin/coaches/${id}`, { gymIds: [] })],
  [
    'deletes their account',
    (_, coach) => coach.delete('/me', { password, confirmation: 'DELETE' }),
  ],
];

/** Anna has asked for a swap, and only Bo can take it. */
async function withOneToAsk() {
  const team = await makeTeam(server);
  await team.cia.post('/me/time-away', { from: inDays(1), to: inDays(30) });
  const session = await team.addSession({ coachId: team.anna.id });
  const swap = await ask(team.anna, session);
  expect(swap.taggedUserIds).toEqual([team.bo.id]);
  return { ...team, session, path: `/sessions/${session.id}` };
}

test.each(leaving)('colleagues are asked about the gaps of a coach who %s', async (_, leave) => {
  const team = await makeTeam(server);
  const { admin, anna, bo, dina } = team;
  const series = await team.addSessions({ coachId: anna.id, repeatUntil: inDays(364) });

  await leave(team, anna);

  expect(await bo.get('/notifications')).toMatchObject([
    { kind: 'coach_needed', sessionIds: series.map(({ id }) => id) },
  ]);
  expect([await inbox(admin), await inbox(dina)]).toEqual([['coach_left ×52'], []]);
});

describe('admins are alerted once', () => {
  test.each<(typeof leaving)[number]>([
    ...leaving,
    [
      'loses the concept',
      ({ admin }, { id }) => admin.patch(`/admin/coaches/${id}`, { conceptIds: [] }),
    ],
    ['goes away', (_, bo) => bo.post('/me/time-away', { from: inDays(6), to: inDays(8) })],
    ['is given another session', ({ addSession }, { id }) => addSession({ coachId: id })],
    ['takes another session', async ({ addSession }, bo) => take(bo, await addSession())],
  ])('when the last who was asked %s', async (_, dropOut) => {
    const team = await withOneToAsk();
    const { admin, anna, bo, session, path } = team;

    await dropOut(team, bo);

    expect(await admin.get('/notifications')).toMatchObject([
      { kind: 'uncovered', sessionIds: [session.id] },
    ]);
    expect(await cardsIn(anna, team.spinning)).toMatchObject([{ taggedUserIds: [] }]);
    expect((await reread(anna, session)).swap.asked).toBe(0);

    await admin.post(`/notifications/${(await lastNotice(admin)).id}/read`);
    await admin.patch(path, { endTime: '19:15' });
    expect(await admin.get('/notifications/unread')).toEqual({ unread: 0 });
  });

  test('when a request moves to a time when nobody is free, and those asked hear of it', async () => {
    const { addSession, admin, bo, session, path } = await withOneToAsk();
    await addSession({ coachId: bo.id, date: inDays(8) });

    const [{ start, swap }] = await admin.patch(path, { date: inDays(8) });

    expect(swap.asked).toBe(0);
    expect([await inbox(admin), await inbox(bo)]).toEqual([
      ['uncovered'],
      ['assigned', 'request_moved'],
    ]);
    expect(await lastNotice(bo)).toMatchObject({
      session: { start },
      previousStart: session.start,
    });
  });

  test('when nobody is left for a session that was added without a coach', async () => {
    const { addSession, admin, dina, yoga } = await makeTeam(server);
    const { date } = await addSession({ conceptId: yoga.id });
    expect([await inbox(admin), await inbox(dina)]).toEqual([[], []]);

    await dina.post('/me/time-away', { from: date, to: date });

    expect(await inbox(admin)).toEqual(['uncovered']);
  });

  test('when the only coach calls in sick, who is not asked', async () => {
    const { addSession, admin, dina, yoga } = await makeTeam(server);
    const { id } = await addSession({ conceptId: yoga.id, coachId: dina.id });

    await admin.patch(`/sessions/${id}`, { coachId: null });

    expect([await inbox(admin), await inbox(dina)]).toEqual([
      ['uncovered'],
      ['assigned', 'unassigned'],
    ]);
  });
});

test('someone who becomes free is asked, and nobody else again', async () => {
  const { anna, bo, cia, spinning } = await withOneToAsk();
  const [away] = await cia.get('/me/time-away');
  await bo.post(`/notifications/${(await lastNotice(bo)).id}/read`);

  await cia.delete(`/me/time-away/${away.id}`);

  expect(await cia.get('/notifications')).toMatchObject([{ kind: 'tagged', actorId: anna.id }]);
  expect(await bo.get('/notifications')).toMatchObject([{ read: true }]);
  expect(await cardsIn(anna, spinning)).toMatchObject([{ taggedUserIds: [bo.id, cia.id].sort() }]);
});

test('a coach who has got out of a session is not asked about another at that time', async () => {
  const { addSession, addMember, anna, bo, cia } = await makeTeam(server);
  const eva = await addMember('Eva Ek');
  const [annas, cias] = [
    await addSession({ coachId: anna.id }),
    await addSession({ coachId: cia.id }),
  ];
  await ask(anna, annas);
  await ask(cia, cias);

  await take(bo, annas);

  expect(await inbox(anna)).toEqual(['assigned', 'swap_taken']);
  expect(await cia.get(`/sessions/${cias.id}/swap`)).toMatchObject({ taggedUserIds: [eva.id] });

  await take(eva, cias);
  expect(await ask(eva, cias)).toMatchObject({ taggedUserIds: [cia.id] });
  expect(await anna.get('/me/openings')).toMatchObject([{ session: { id: cias.id }, away: false }]);
});

describe('a repeated ask', () => {
  test('replaces its earlier notice with the new time', async () => {
    const { admin, bo, session, path } = await withOneToAsk();
    const [earlier, socket] = [await lastNotice(bo), await bo.socket()];

    const [{ start }] = await admin.patch(path, { startTime: '17:30' });

    expect(await bo.get('/notifications')).toMatchObject([
      { kind: 'tagged', session: { start }, previousStart: session.start },
    ]);
    expect((await socket.waitFor('notifications_removed')).ids).toEqual([earlier.id]);
    expect((await socket.waitFor('push')).push.body).toMatch(/17:30 · Södermalm \(was 18:00\)$/);
  });

  test('alerts again only those who had read the first, and has a limit', async () => {
    const { addSession, anna, bo, cia } = await makeTeam(server);
    const session = await addSession({ coachId: anna.id });
    const path = `/sessions/${session.id}/swap`;
    const sockets = [await bo.socket(), await cia.socket()];

    for (let round = 0; round < limits.withdrawalsPerDay; round++) {
      await anna.post(path);
      if (round === 0) await cia.post(`/notifications/${(await lastNotice(cia)).id}/read`);
      await anna.delete(path);
    }

    const refusal = { status: 429, code: 'too_many_withdrawals' };
    const sameDay = { from: session.date, to: session.date };
    expect(await anna.refusal('POST', path)).toMatchObject(refusal);
    expect(await anna.refusal('POST', '/me/time-away', sameDay)).toMatchObject(refusal);
    expect([await inbox(bo), await inbox(cia)]).toEqual([['tagged'], ['tagged']]);
    await expect.poll(() => sockets.map((each) => each.received('push').length)).toEqual([1, 2]);

    await server.db.run(
      sql`update session_history set at = at - interval '24 hours' where session_id = ${session.id}`,
    );
    expect(await anna.post(path)).toMatchObject({ status: 'open' });
  });

  test('leaves a notice that also holds other sessions', async () => {
    const { addSessions, admin, anna, bo } = await makeTeam(server);
    const [first] = await addSessions({ coachId: anna.id, repeatUntil: inDays(14) });
    await anna.post('/me/time-away', { from: inDays(7), to: inDays(14) });

    await admin.patch(`/sessions/${first.id}`, { startTime: '17:30' });

    expect(await inbox(bo)).toEqual(['tagged ×2', 'tagged']);
  });
});
