import { describe, expect, test } from 'vitest';
import { inDays } from '../../../../test/chain';
import {
  ask,
  cardsIn,
  gymSessions,
  inbox,
  makeTeam,
  reread,
  take,
} from '../../../../test/schedule';
import { useServer } from '../../../../test/server';

const server = useServer();

const clock = (instant: string) =>
  new Date(instant).toLocaleTimeString('sv', { timeZone: 'Europe/Stockholm', timeStyle: 'short' });

/** Anna's four weeks of 18:00 spinning. */
async function withSeries(fields = {}) {
  const team = await makeTeam(server);
  const series = await team.addSessions({
    coachId: team.anna.id,
    repeatUntil: inDays(28),
    ...fields,
  });
  const edit = (index: number, body: object): Promise<any[]> =>
    team.admin.patch(`/sessions/${series[index].id}`, body);
  const refusedEdit = (index: number, body: object) =>
    team.admin.refusal('PATCH', `/sessions/${series[index].id}`, body);
  return { ...team, series, edit, refusedEdit };
}

describe('editing', () => {
  test('a change to this and following leaves earlier weeks and single changes alone', async () => {
    const team = await withSeries();
    const { series, edit, anna, bo } = team;
    await take(bo, series[2], (await ask(anna, series[2])).id);
    await edit(3, { room: 'Hall' });

    expect(await edit(1, { startTime: '17:30', scope: 'following' })).toHaveLength(3);

    expect(
      (await gymSessions(team)).map(({ start, end, coachId, room }) => [
        clock(start),
        clock(end),
        coachId,
        room,
      ]),
    ).toEqual([
      ['18:00', '19:00', anna.id, 'Studio 1'],
      ['17:30', '19:00', anna.id, 'Studio 1'],
      ['17:30', '19:00', bo.id, 'Studio 1'],
      ['17:30', '19:00', anna.id, 'Hall'],
    ]);
    expect(await inbox(anna)).toEqual(['assigned ×4', 'swap_taken', 'moved', 'moved ×2']);
    expect(await inbox(bo)).toEqual(['tagged', 'assigned', 'moved']);
  });

  test('a series can move a whole week, onto its own old times', async () => {
    const { edit } = await withSeries();
    const moved = await edit(0, { date: inDays(14), scope: 'following' });
    expect(moved.map(({ date }) => date)).toEqual([14, 21, 28, 35].map(inDays));
  });

  test('an edit that changes nothing keeps an open swap and tells nobody', async () => {
    const { series, edit, anna } = await withSeries();
    await ask(anna, series[0]);
    expect(await edit(0, { coachId: anna.id, startTime: '18:00' })).toEqual([]);
    expect(await reread(anna, series[0])).toMatchObject({ status: 'swap_requested' });
    expect(await inbox(anna)).toEqual(['assigned ×4']);
  });

  test('a night session stays one until its end is after its start', async () => {
    const { edit } = await withSeries({
      date: '2027-01-12',
      repeatUntil: null,
      startTime: '23:30',
      endTime: '00:30',
      endsNextDay: true,
    });
    expect(await edit(0, { startTime: '23:00' })).toMatchObject([
      { end: '2027-01-12T23:30:00.000Z' },
    ]);
    expect(await edit(0, { endTime: '23:45' })).toMatchObject([
      { end: '2027-01-12T22:45:00.000Z' },
    ]);
  });

  test('assigning following sessions names the clashes, or leaves them unstaffed', async () => {
    const { addSession, edit, refusedEdit, anna, bo } = await withSeries();
    await addSession({ coachId: bo.id, date: inDays(21), startTime: '18:30', endTime: '19:30' });
    const toBo = { coachId: bo.id, scope: 'following' };

    expect(await refusedEdit(1, toBo)).toMatchObject({ status: 422, dates: [inDays(21)] });
    const changed = await edit(1, { ...toBo, leaveClashesUnstaffed: true });

    expect(changed.map(({ coachId }) => coachId)).toEqual([bo.id, null, bo.id]);
    expect(await inbox(anna)).toEqual(['assigned ×4', 'unassigned ×3']);
    expect(await inbox(bo)).toEqual(['assigned', 'assigned ×2']);
  });

  test('repeatUntil adds weeks to a series, or makes one of a single session', async () => {
    const { series, edit, addSession, admin } = await withSeries();
    const { seriesId, coachId } = series[0];
    expect(await edit(1, { repeatUntil: inDays(42) })).toMatchObject(
      [35, 42].map((days) => ({ date: inDays(days), seriesId, coachId })),
    );
    expect(await edit(1, { repeatUntil: inDays(42) })).toEqual([]);

    const [first, second] = await admin.patch(`/sessions/${(await addSession()).id}`, {
      repeatUntil: inDays(14),
    });
    expect(second).toMatchObject({
      date: inDays(14),
      seriesId: expect.stringMatching(first.seriesId),
    });
  });

  test('a session moves to another gym only with a coach who works there', async () => {
    const { series, edit, refusedEdit, anna, otherGym } = await withSeries();
    const socket = await anna.socket();
    expect(await refusedEdit(0, { gymId: otherGym.id })).toMatchObject({
      code: 'coach_unavailable',
    });

    await edit(0, { gymId: otherGym.id, coachId: null });

    expect((await socket.waitFor('sessions_left')).ids).toEqual([series[0].id]);
    expect(await anna.refusal('GET', `/sessions/${series[0].id}`)).toMatchObject({ status: 404 });
  });

  test('a sick call unstaffs the session and tells those who could take it', async () => {
    const { edit, anna, bo, cia, dina } = await withSeries();
    await cia.post('/me/time-away', { from: inDays(7), to: inDays(7) });

    expect(await edit(0, { coachId: null })).toMatchObject([{ status: 'unstaffed' }]);

    expect(await Promise.all([anna, bo, cia, dina].map(inbox))).toEqual([
      ['assigned ×4', 'unassigned'],
      ['coach_needed'],
      [],
      [],
    ]);
  });
});

describe('an open swap', () => {
  test('ends when the session is reassigned', async () => {
    const { series, edit, anna, bo, spinning } = await withSeries();
    await ask(anna, series[0]);
    expect(await edit(0, { coachId: bo.id })).toMatchObject([{ status: 'staffed', swap: null }]);
    expect(await cardsIn(anna, spinning)).toMatchObject([
      { status: 'taken', takenBy: bo.id, reason: 'assigned' },
    ]);
  });

  test('gets a new time and new tags when the session moves', async () => {
    const { series, edit, addSession, anna, bo, cia, spinning } = await withSeries();
    await addSession({ coachId: bo.id });
    await ask(anna, series[0]);

    const [moved] = await edit(0, { startTime: '07:00', endTime: '08:00' });

    expect(moved.swap.asked).toBe(2);
    expect(await cardsIn(anna, spinning)).toMatchObject([
      { status: 'open', session: { start: moved.start }, taggedUserIds: [bo.id, cia.id].sort() },
    ]);
    expect([await inbox(bo), await inbox(cia)]).toEqual([['assigned', 'tagged'], ['tagged']]);
  });

  test('gets a card in the new channel when the concept changes, and both cards end together', async () => {
    const { series, edit, anna, dina, spinning, yoga } = await withSeries();
    const swap = await ask(anna, series[0]);
    await edit(0, { conceptId: yoga.id });
    expect(await cardsIn(dina, yoga)).toMatchObject([{ id: swap.id, taggedUserIds: [dina.id] }]);

    await take(dina, series[0], swap.id);

    expect([...(await cardsIn(anna, spinning)), ...(await cardsIn(dina, yoga))]).toMatchObject([
      { takenBy: dina.id },
      { takenBy: dina.id },
    ]);
  });
});

describe('cancelling', () => {
  test('this and following closes swaps, tells each coach once and leaves the past whole', async () => {
    const team = await withSeries({ date: inDays(-10), repeatUntil: inDays(18) });
    const { series, edit, admin, anna, bo, spinning } = team;
    await edit(4, { coachId: bo.id });
    await ask(anna, series[3]);

    await admin.post(`/sessions/${series[0].id}/cancel`, { scope: 'following' });

    const sessions = await gymSessions(team);
    expect(sessions.slice(0, 2)).toEqual(series.slice(0, 2));
    expect(sessions.slice(2).map(({ status }) => status)).toEqual([
      'cancelled',
      'cancelled',
      'cancelled',
    ]);
    expect(await cardsIn(anna, spinning)).toMatchObject([{ status: 'withdrawn' }]);
    expect(await inbox(anna)).toEqual(['assigned ×5', 'unassigned', 'cancelled ×2']);
    expect(await inbox(bo)).toEqual(['assigned', 'tagged', 'cancelled']);
  });

  test('closing days cancels what the preview showed, at that gym only', async () => {
    const { series, addSession, admin, gym, otherGym } = await withSeries({
      date: inDays(-3),
      repeatUntil: inDays(18),
    });
    const elsewhere = await addSession({ gymId: otherGym.id });
    const closure = { gymId: gym.id, from: inDays(-5), to: inDays(11) };

    expect(await admin.get(`/admin/closures/preview?${new URLSearchParams(closure)}`)).toEqual(
      series.slice(1, 3),
    );
    expect(await admin.post('/admin/closures', closure)).toMatchObject(
      series.slice(1, 3).map(({ id }) => ({ id, status: 'cancelled' })),
    );
    expect(await admin.post('/admin/closures', closure)).toEqual([]);
    expect(await reread(admin, elsewhere)).toMatchObject({ status: 'unstaffed' });
  });

  test('a cancelled session follows its series, and is restored unstaffed by default', async () => {
    const { series, edit, refusedEdit, admin, bo } = await withSeries({ date: inDays(-3) });
    const restore = (index: number) => admin.send('POST', `/sessions/${series[index].id}/restore`);
    for (const index of [0, 2]) await admin.post(`/sessions/${series[index].id}/cancel`);
    expect(await refusedEdit(2, { room: 'Hall' })).toMatchObject({ code: 'session_cancelled' });
    await edit(1, { room: 'Hall', coachId: bo.id, scope: 'following' });

    const { body: restored } = await restore(2);

    expect(restored).toMatchObject({ status: 'unstaffed', coachId: null, room: 'Hall' });
    expect((await restore(2)).body).toEqual(restored);
    expect((await restore(0)).body.status).toBe('unstaffed');
  });
});

test('history tells who did what, in order', async () => {
  const { series, edit, admin, anna, bo } = await withSeries();
  const path = `/sessions/${series[0].id}`;
  await ask(anna, series[0]);
  await anna.delete(`${path}/swap`);
  await take(bo, series[0], (await ask(anna, series[0])).id);
  await edit(0, { startTime: '17:00', room: 'Hall' });
  await edit(0, { coachId: null });
  await admin.post(`${path}/cancel`);
  await admin.post(`${path}/restore`);

  expect(await bo.get(`${path}/history`)).toMatchObject([
    { action: 'added', actorId: admin.id },
    { action: 'assigned', actorId: admin.id, coachId: anna.id },
    { action: 'asked', actorId: anna.id },
    { action: 'withdrew', actorId: anna.id },
    { action: 'asked', actorId: anna.id },
    { action: 'took', actorId: bo.id, coachId: anna.id },
    { action: 'moved', previousStart: series[0].start },
    { action: 'changed' },
    { action: 'unassigned', coachId: bo.id },
    { action: 'cancelled' },
    { action: 'restored' },
  ]);
});

test('a change to over 100 sessions tells the gym to fetch again', async () => {
  const { admin, anna, gym, addSessions } = await makeTeam(server);
  for (const room of ['One', 'Two']) await addSessions({ room, repeatUntil: inDays(365) });
  const socket = await anna.socket();

  await admin.post('/admin/closures', { gymId: gym.id, from: inDays(0), to: inDays(365) });

  expect(await socket.waitFor('schedule_stale')).toMatchObject({ gymId: gym.id });
  expect(socket.received('sessions_changed')).toEqual([]);
});
