import { describe, expect, test } from 'vitest';
import { inDays } from '../../../../test/chain';
import { ask, cardsIn, inbox, lastNotice, makeTeam, reread, take } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';

const server = useServer();
const ids = (sessions: any[]) => sessions.map(({ id }) => id);

describe('one notice leaves nothing out', () => {
  test('of a series that moves an hour earlier, with one week that clashes', async () => {
    const { addSession, addSessions, admin, anna } = await makeTeam(server);
    const series = await addSessions({ coachId: anna.id, repeatUntil: inDays(35) });
    const earlier = { startTime: '17:00', endTime: '18:00' };
    await addSession({ coachId: anna.id, date: inDays(21), room: 'Hall', ...earlier });
    const socket = await anna.socket();

    await admin.patch(`/sessions/${series[0].id}`, {
      ...earlier,
      scope: 'following',
      leaveClashesUnstaffed: true,
    });

    const notice = await lastNotice(anna);
    expect(await inbox(anna)).toHaveLength(3);
    expect(notice).toMatchObject({ count: 5, sessionIds: ids(series) });
    expect((await socket.waitFor('push')).push).toMatchObject({
      title: 'Astrid Admin changed 5 of your sessions',
      body: expect.stringMatching(/^1 is no longer yours. 4 are moved or changed. First: .* 17:00/),
    });
    expect((await anna.get(`/notifications/${notice.id}/sessions`)).items).toMatchObject(
      series.map(({ id, start }, week) => ({
        kind: week === 2 ? 'unassigned' : 'moved',
        was: { start },
        session: { id, end: start, coachId: week === 2 ? null : anna.id },
      })),
    );
  });

  test('and alerts if any of it is switched on', async () => {
    const { addSession, admin, anna, bo } = await makeTeam(server);
    const own = await addSession({ coachId: anna.id });
    const bos = await addSession({ coachId: bo.id, room: 'Hall' });
    await ask(bo, bos);
    await anna.patch('/me/notification-prefs', { assigned: false });
    const socket = await anna.socket();

    await admin.post(`/sessions/${own.id}/cancel`);

    expect((await socket.waitFor('push')).push).toMatchObject({
      title: 'Your session is cancelled',
      body: expect.stringMatching(/Södermalm. A colleague asks for a swap$/),
      subject: { notice: { session: { id: own.id }, count: 2 } },
    });
  });

  test('and lists what a coach had at a gym that they can no longer see', async () => {
    const { addSessions, admin, anna } = await makeTeam(server);
    const series = await addSessions({ coachId: anna.id, repeatUntil: inDays(28) });

    await admin.patch(`/admin/coaches/${anna.id}`, { gymIds: [] });

    const { items } = await anna.get(`/notifications/${(await lastNotice(anna)).id}/sessions`);
    expect(items).toMatchObject(
      series.map(({ id, start }) => ({ id, kind: 'unassigned', was: { start }, session: null })),
    );
  });
});

test('restoring a session tells its former coach, and asks the others', async () => {
  const { addSession, admin, anna, bo, dina } = await makeTeam(server);
  const { id } = await addSession({ coachId: anna.id });
  await admin.post(`/sessions/${id}/cancel`);

  await admin.post(`/sessions/${id}/restore`);

  expect(await Promise.all([anna, bo, dina].map(inbox))).toEqual([
    ['assigned', 'cancelled', 'restored_without_you'],
    ['coach_needed'],
    [],
  ]);
});

test('restoring a session with its coach tells them, and asks nobody', async () => {
  const { addSession, admin, anna, bo } = await makeTeam(server);
  const { id } = await addSession({ coachId: anna.id });
  await admin.post(`/sessions/${id}/cancel`);

  await admin.post(`/sessions/${id}/restore`, { withCoach: true });

  expect([await inbox(anna), await inbox(bo)]).toEqual([['assigned', 'cancelled', 'restored'], []]);
});

test('deleting a session takes back its requests, and its coach can still see what it was', async () => {
  const { addSession, admin, anna, bo } = await makeTeam(server);
  const { id, start } = await addSession({ coachId: anna.id });
  await ask(anna, { id });

  await admin.delete(`/sessions/${id}`);

  expect(await inbox(bo)).toEqual([]);
  expect(await anna.get(`/notifications/${(await lastNotice(anna)).id}/sessions`)).toMatchObject({
    items: [{ kind: 'removed', was: { start }, session: null }],
  });
});

test('a coach is told when a past session is taken from them or cancelled, and nobody is asked', async () => {
  const { addSessions, admin, anna, bo } = await makeTeam(server);
  const past = await addSessions({ coachId: anna.id, date: inDays(-9), repeatUntil: inDays(-2) });

  await admin.patch(`/sessions/${past[0].id}`, { coachId: null });
  await admin.post(`/sessions/${past[1].id}/cancel`);

  expect(await Promise.all([anna, bo, admin].map(inbox))).toEqual([
    ['assigned ×2', 'unassigned', 'cancelled'],
    [],
    [],
  ]);
});

test('a coach is told of a past session that is added for them', async () => {
  const { addSession, anna } = await makeTeam(server);
  await addSession({ coachId: anna.id, date: inDays(-2) });
  expect(await inbox(anna)).toEqual(['assigned']);
});

test.each([
  ['assigns another', 'assigned', 'taken', 'swap_taken'],
  ['takes the coach off', 'unassigned', 'withdrawn', 'excused'],
  ['cancels', 'cancelled', 'withdrawn', 'cancelled'],
])(
  'when an admin %s, the card and the requester are told just that',
  async (_, reason, status, kind) => {
    const { addSession, admin, anna, bo, spinning } = await makeTeam(server);
    const session = await addSession({ coachId: anna.id });
    await ask(anna, session);
    const coachId = reason === 'assigned' ? bo.id : null;

    if (reason === 'cancelled') await admin.post(`/sessions/${session.id}/cancel`);
    else await admin.patch(`/sessions/${session.id}`, { coachId });

    expect(await cardsIn(anna, spinning)).toMatchObject([{ status, reason, takenBy: coachId }]);
    expect(await lastNotice(anna)).toMatchObject({ kind, actorId: coachId ?? admin.id });
  },
);

test('after a change of time zone, notices and ended cards show the same hour, and nobody is told', async () => {
  const { addSession, admin, anna, bo, gym, spinning } = await makeTeam(server);
  const session = await addSession({ coachId: anna.id });
  await admin.patch(`/sessions/${session.id}`, { startTime: '17:00', endTime: '18:00' });
  await take(bo, session, (await ask(anna, session)).id);
  await ask(bo, session);
  const before = await Promise.all([anna, bo].map(inbox));
  const socket = await anna.socket();

  await admin.patch(`/admin/gyms/${gym.id}`, { timezone: 'Europe/London' });

  const { start, end } = await reread(anna, session);
  expect(start).toBe(session.start);
  expect(await Promise.all([anna, bo].map(inbox))).toEqual(before);
  expect(await anna.get('/notifications')).toMatchObject([
    { kind: 'tagged', session: { start } },
    { kind: 'swap_taken', session: { start } },
    // It began at 18:00, which is when it now ends.
    { kind: 'moved', session: { start }, previousStart: end },
    { kind: 'assigned', session: { start: end } },
  ]);
  expect(await cardsIn(anna, spinning)).toMatchObject(
    ['taken', 'open'].map((status) => ({ status, session: { start, end } })),
  );
  await socket.waitFor('notifications_stale');
});
