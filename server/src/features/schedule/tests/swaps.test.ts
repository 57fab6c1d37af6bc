import { limits } from '@inhopp/contract/limits';
import { describe, expect, test } from 'vitest';
import { inDays, makeChain } from '../../../../test/chain';
import { addPlan } from '../../../../test/plans';
import {
  ask,
  cardsIn,
  gymSessions,
  inbox,
  makeTeam,
  passTimeUntil,
  refusedTake,
  reread,
  take,
} from '../../../../test/schedule';
import { useServer } from '../../../../test/server';

const server = useServer();

describe('taking', () => {
  test('an unstaffed session becomes mine, the gym sees it at once, and a retry is harmless', async () => {
    const { addSession, anna, bo } = await makeTeam(server);
    const session = await addSession();
    const socket = await bo.socket();

    const taken = await take(anna, session);

    expect(taken).toMatchObject({ status: 'staffed', coachId: anna.id });
    expect(await take(anna, session)).toEqual(taken);
    expect(await anna.get(`/sessions?from=${session.date}&to=${session.date}`)).toEqual([taken]);
    expect(await inbox(anna)).toEqual(['assigned']);
    await socket.waitFor(
      'sessions_changed',
      ({ sessions }) => sessions[0].revision === taken.revision,
    );
    expect(await refusedTake(bo, session)).toMatchObject({
      status: 409,
      message: 'Already taken by Anna Alm',
    });
  });

  test('each refusal has its name', async () => {
    const { addSession, admin, anna, bo, dina, otherGym } = await makeTeam(server);
    const [open, own, cancelled] = [
      await addSession(),
      await addSession({ coachId: bo.id }),
      await addSession(),
    ];
    await admin.post(`/sessions/${cancelled.id}/cancel`);
    await ask(bo, own);

    expect(await refusedTake(dina, open)).toMatchObject({ status: 403, code: 'not_qualified' });
    expect(await refusedTake(bo, open)).toMatchObject({ status: 422, code: 'overlap' });
    expect(await refusedTake(bo, own)).toMatchObject({ code: 'own_swap' });
    expect(await refusedTake(anna, cancelled)).toMatchObject({ code: 'session_cancelled' });
    expect(await refusedTake(anna, await addSession({ date: inDays(-1) }))).toMatchObject({
      code: 'already_started',
    });
    expect(await refusedTake(anna, await addSession({ gymId: otherGym.id }))).toMatchObject({
      status: 404,
    });
  });

  test('a session passes from A to B to C, and an old card never takes a later swap', async () => {
    const { addSession, anna, bo, cia, spinning } = await makeTeam(server);
    const session = await addSession({ coachId: anna.id });
    const first = await ask(anna, session);
    await take(bo, session, first.id);
    expect(await take(bo, session, first.id)).toMatchObject({ coachId: bo.id });
    const second = await ask(bo, session);

    expect(await refusedTake(cia, session, first.id)).toMatchObject({
      message: 'Already taken by Bo Berg',
    });
    expect(await take(cia, session, second.id)).toMatchObject({
      coachId: cia.id,
      status: 'staffed',
    });
    expect(await refusedTake(bo, session, first.id)).toMatchObject({ code: 'swap_ended' });
    expect(await cardsIn(anna, spinning)).toMatchObject([{ takenBy: bo.id }, { takenBy: cia.id }]);
    expect(
      (await anna.get('/notifications')).find(({ kind }) => kind === 'swap_taken').actorId,
    ).toBe(bo.id);
  });

  test('eligibility is checked afresh, whatever the tags say', async () => {
    const { addSession, admin, anna, bo, dina, spinning } = await makeTeam(server);
    const session = await addSession({ coachId: anna.id });
    await ask(anna, session);
    await admin.patch(`/admin/coaches/${bo.id}`, { conceptIds: [] });
    await admin.patch(`/admin/coaches/${dina.id}`, { conceptIds: [spinning.id] });

    expect(await refusedTake(bo, session)).toMatchObject({ code: 'not_qualified' });
    expect(await take(dina, session)).toMatchObject({ coachId: dina.id });
  });
});

describe('asking', () => {
  test('the preview, the tags and the openings agree on who is eligible', async () => {
    const { addSession, addMember, admin, anna, bo, cia, dina, spinning, otherGym } =
      await makeTeam(server);
    const [busy, gone] = [await addMember('Busy'), await addMember('Gone')];
    const elsewhere = await addMember('Elsewhere', { gymIds: [otherGym.id] });
    await admin.patch(`/admin/coaches/${gone.id}`, { active: false });
    await addSession({ coachId: busy.id, startTime: '18:59', endTime: '20:00' });
    const before = await addSession({ coachId: cia.id, startTime: '17:00', endTime: '17:55' });
    const session = await addSession({ coachId: anna.id });

    const nextDoor = { away: false, usuallyBusy: false, atGymUntil: before.end, atGymFrom: null };
    expect(await anna.get(`/sessions/${session.id}/candidates`)).toEqual([
      { userId: cia.id, ...nextDoor },
      { userId: bo.id, ...nextDoor, atGymUntil: null },
    ]);
    const swap = await ask(anna, session, { note: 'Dentist' });

    expect(swap).toMatchObject({
      status: 'open',
      note: 'Dentist',
      taggedUserIds: [bo.id, cia.id].sort(),
    });
    expect(await cardsIn(bo, spinning)).toMatchObject([swap]);
    expect(await bo.get(`/sessions/${session.id}/swap`)).toEqual(swap);
    expect(await anna.get('/me/swaps')).toMatchObject([
      { status: 'swap_requested', coachId: anna.id, swap: { id: swap.id, asked: 2 } },
    ]);
    expect(await cia.get('/me/openings')).toMatchObject([
      { session: { id: session.id }, ...nextDoor },
    ]);
    for (const member of [anna, dina, busy, elsewhere])
      expect(await member.get('/me/openings')).toEqual([]);
    expect(await Promise.all([bo, dina, admin].map(inbox))).toEqual([['tagged'], [], []]);
  });

  test('only the coach asks or withdraws, once, and before the start', async () => {
    const { addSession, admin, anna, bo } = await makeTeam(server);
    const session = await addSession({ coachId: anna.id });
    const past = await addSession({ coachId: anna.id, date: inDays(-1) });
    const path = `/sessions/${session.id}/swap`;

    expect(await admin.refusal('POST', path)).toMatchObject({ code: 'not_your_session' });
    expect(await anna.refusal('POST', `/sessions/${past.id}/swap`)).toMatchObject({
      code: 'already_started',
    });
    const swap = await anna.post(path);
    expect(await anna.refusal('POST', path)).toMatchObject({ code: 'swap_already_open' });
    expect(await bo.refusal('DELETE', path)).toMatchObject({ code: 'not_your_session' });

    expect(await anna.delete(path)).toEqual({ ...swap, status: 'withdrawn' });
    expect(await reread(bo, session)).toMatchObject({ status: 'staffed', coachId: anna.id });
    expect(await anna.refusal('DELETE', path)).toMatchObject({ code: 'swap_ended' });
    await anna.post(path);
    expect(await refusedTake(bo, session, swap.id)).toMatchObject({
      status: 409,
      code: 'swap_ended',
    });
  });
});

describe('plans', () => {
  async function withPlan() {
    const team = await makeTeam(server);
    const series = await team.addSessions({ coachId: team.anna.id, repeatUntil: inDays(28) });
    const plan = await addPlan(team.anna);
    const attach = (index: number, body: object, who = team.anna) =>
      who.send('PUT', `/sessions/${series[index].id}/plan`, body);
    return { ...team, series, plan, attach };
  }

  test('a coach attaches their own plan to their own following sessions', async () => {
    const team = await withPlan();
    const { series, plan, attach, admin, bo } = team;
    await admin.patch(`/sessions/${series[2].id}`, { coachId: bo.id });

    expect((await attach(1, { planId: plan.id, scope: 'following' })).body.plan).toMatchObject({
      id: plan.id,
      blocks: plan.blocks,
    });

    expect((await gymSessions(team)).map(({ planId }) => planId)).toEqual([
      null,
      plan.id,
      null,
      plan.id,
    ]);
    expect((await attach(1, { planId: null }, admin)).body.code).toBe('not_your_session');
    expect((await attach(2, { planId: plan.id }, bo)).status).toBe(404);
    expect((await attach(1, { planId: null })).body).toMatchObject({
      plan: null,
      planSummary: null,
    });
  });

  test.each([true, false])(
    'with includePlan %s, the card and the substitute agree',
    async (includePlan) => {
      const { series, plan, attach, anna, bo, spinning } = await withPlan();
      await attach(0, { planId: plan.id });
      await ask(anna, series[0], { includePlan });
      const expected = { plan: includePlan ? { title: plan.title } : null };

      expect(await cardsIn(bo, spinning)).toMatchObject([expected]);
      await take(bo, series[0]);
      expect(await reread(bo, series[0])).toMatchObject(expected);
    },
  );

  test('a plan that was left out is still there after a withdrawal', async () => {
    const { series, plan, attach, anna } = await withPlan();
    await attach(0, { planId: plan.id });
    await ask(anna, series[0], { includePlan: false });
    await anna.delete(`/sessions/${series[0].id}/swap`);
    expect((await anna.get('/me/upcoming')).map((session) => session.plan?.id)).toEqual([
      plan.id,
      undefined,
    ]);
  });
});

describe('time away', () => {
  test('asks for all the swaps at once, with one notification a colleague, and can be ended', async () => {
    const { addSessions, anna, bo } = await makeTeam(server);
    const series = await addSessions({ coachId: anna.id, repeatUntil: inDays(35) });
    const range = { from: inDays(7), to: inDays(28) };
    const preview = await anna.get(`/me/time-away/preview?${new URLSearchParams(range)}`);
    expect(preview.map(({ candidates }) => candidates.length)).toEqual([2, 2, 2, 2]);

    const away = await anna.post('/me/time-away', { ...range, keepSessionIds: [series[1].id] });
    const overlapping = await anna.post('/me/time-away', { from: inDays(27), to: inDays(29) });

    expect(await anna.get('/me/time-away')).toEqual([overlapping]);
    expect(overlapping).toMatchObject({
      id: away.id,
      from: range.from,
      to: inDays(29),
      openSwaps: 3,
    });
    expect(await inbox(bo)).toEqual(['tagged ×3']);
    await take(bo, series[0]);
    expect(await bo.refusal('DELETE', `/me/time-away/${away.id}`)).toMatchObject({ status: 404 });
    await anna.delete(`/me/time-away/${away.id}`, { withdrawSwaps: false });
    const shorter = await anna.post('/me/time-away', { from: inDays(20), to: inDays(22) });
    await anna.delete(`/me/time-away/${shorter.id}`);
    expect(await anna.get('/me/swaps')).toMatchObject([{ id: series[3].id }]);
    expect(await reread(anna, series[0])).toMatchObject({ coachId: bo.id });
    expect(await anna.get('/me/time-away')).toEqual([]);
  });

  test('someone away is marked and not told, but may still take', async () => {
    const { addSession, anna, bo, cia } = await makeTeam(server);
    await bo.post('/me/time-away', { from: inDays(0), to: inDays(9) });
    const session = await addSession({ coachId: anna.id });
    await ask(anna, session);
    await passTimeUntil(server, [session], 40);

    expect(await anna.get(`/sessions/${session.id}/candidates`)).toMatchObject([
      { userId: cia.id, away: false },
      { userId: bo.id, away: true },
    ]);
    expect([await inbox(bo), await inbox(cia)]).toEqual([[], ['tagged', 'swap_reminder']]);
    expect(await take(bo, session)).toMatchObject({ coachId: bo.id });
  });

  test('how many were asked does not change with an unrelated save', async () => {
    const { addSession, admin, anna, bo } = await makeTeam(server);
    const session = await addSession({ coachId: anna.id });
    await ask(anna, session);
    await bo.post('/me/time-away', { from: session.date, to: session.date });
    const { swap } = await reread(anna, session);

    expect(await admin.patch(`/sessions/${session.id}`, { room: 'Hall' })).toMatchObject([
      { swap },
    ]);
  });

  test('days that have passed are refused', async () => {
    const { admin } = await makeChain(server);
    expect(
      await admin.refusal('POST', '/me/time-away', { from: inDays(-5), to: inDays(-1) }),
    ).toMatchObject({ code: 'range_in_past' });
  });
});

test('admins see the next 14 days of gaps, soonest first, with who is free or why nobody is', async () => {
  const { addSession, admin, anna, dina, yoga, otherGym } = await makeTeam(server);
  await addSession({ date: inDays(16) });
  await addSession({ date: inDays(-1) });
  await ask(anna, await addSession({ date: inDays(3), coachId: anna.id }));
  await addSession({ date: inDays(4), gymId: otherGym.id });
  await addSession({ date: inDays(5), conceptId: yoga.id });
  await addSession({ date: inDays(5), conceptId: yoga.id, coachId: dina.id });
  await addSession({ date: inDays(6), conceptId: yoga.id });
  await dina.post('/me/time-away', { from: inDays(6), to: inDays(6) });

  const gaps = await admin.get('/admin/attention');

  expect(gaps.map(({ candidates, whyNobody }) => [candidates.length, whyNobody])).toEqual([
    [2, null],
    [0, 'nobody_qualified'],
    [0, 'all_busy'],
    [1, 'all_away'],
  ]);
});

describe('gaps beyond 14 days', () => {
  const later = (admin, query = '') => admin.get(`/admin/attention/later${query}`);
  const datesOf = ({ weeks }) => weeks.map(({ date }) => date);

  test('are grouped by series, and begin where the next 14 days end', async () => {
    const team = await makeTeam(server);
    const { admin, anna, addSession } = team;
    await addSession({ date: inDays(3), repeatUntil: inDays(38) });
    await addSession({ date: inDays(4), repeatUntil: inDays(88), coachId: anna.id });
    const sessions = await gymSessions(team);
    const on = (days) => sessions.find(({ date }) => date === inDays(days));
    await admin.post(`/sessions/${on(31).id}/cancel`, {});
    await admin.patch(`/sessions/${on(60).id}`, { coachId: null, room: 'Loft' });
    await ask(anna, on(67));

    const [vacant, summer, ...others] = await later(admin);

    expect(await admin.get('/admin/attention')).toHaveLength(2);
    expect(datesOf(vacant)).toEqual([17, 24, 38].map((days) => inDays(days)));
    expect(vacant).toMatchObject({ session: on(17), restOfSeries: true });
    expect(summer).toMatchObject({
      restOfSeries: false,
      weeks: [
        { id: on(60).id, status: 'unstaffed' },
        { id: on(67).id, status: 'swap_requested' },
      ],
    });
    expect(others).toEqual([]);
  });

  test('without a series are grouped by weekly slot, across a change of the clocks', async () => {
    const { admin, addSession } = await makeChain(server);
    const weekly = [20, 111, 202, 293].map((days) => inDays(days));
    for (const date of [...weekly, inDays(21)]) await addSession({ date });

    const groups = await later(admin);

    expect(groups.map(datesOf)).toEqual([weekly, [inDays(21)]]);
    expect(groups[0].restOfSeries).toBe(false);
  });

  test('come a page at a time, also when they start together', async () => {
    const { admin, addSession } = await makeChain(server);
    for (let room = 0; room <= limits.gapPage; room++)
      await addSession({ date: inDays(20), room: `Studio ${room}` });

    const first = await later(admin);
    const { start, id } = first.at(-1).session;
    const second = await later(admin, `?after=${start}&afterId=${id}`);

    expect([first.length, second.length]).toEqual([limits.gapPage, 1]);
    expect(first).not.toContainEqual(second[0]);
  });

  test('are shown only for the gyms that the admin runs', async () => {
    const { admin, addMember, addSession, gym, otherGym } = await makeChain(server);
    const eva = await addMember('Eva Ek', { gymIds: [gym.id, otherGym.id] });
    await admin.patch(`/admin/coaches/${eva.id}`, { adminGymIds: [otherGym.id] });
    await addSession({ date: inDays(20) });
    const session = await addSession({ date: inDays(21), gymId: otherGym.id });

    expect(await later(eva)).toMatchObject([{ session: { id: session.id } }]);
  });
});
