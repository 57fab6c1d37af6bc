import { describe, expect, test } from 'vitest';
import { inDays, makeChain } from '../../../../test/chain';
import { addPlan, editPlan } from '../../../../test/plans';
import { gymSessions, inbox, makeTeam, take } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';

const server = useServer();

describe('times', () => {
  test('weekly 18:00 stays 18:00 across the clock change', async () => {
    const chain = await makeChain(server);
    const sessions = await chain.addSessions({ date: '2027-03-23', repeatUntil: '2027-03-30' });
    expect(sessions.map(({ start }) => start)).toEqual([
      '2027-03-23T17:00:00.000Z',
      '2027-03-30T16:00:00.000Z',
    ]);
    expect(sessions[0].seriesId).toBe(sessions[1].seriesId);
  });

  test('a time that exists twice means the first', async () => {
    const chain = await makeChain(server);
    const { start } = await chain.addSession({
      date: '2027-10-31',
      startTime: '02:30',
      endTime: '04:00',
    });
    expect(start).toBe('2027-10-31T00:30:00.000Z');
  });

  test('Sunday 23:30–00:30 is an hour in that week, and Monday 00:30 is in the next', async () => {
    const { addSession, anna, gym } = await makeTeam(server);
    const sunday = await addSession({
      date: '2027-01-03',
      startTime: '23:30',
      endTime: '00:30',
      endsNextDay: true,
      coachId: anna.id,
    });
    const monday = await addSession({
      date: '2027-01-04',
      startTime: '00:30',
      endTime: '01:30',
      coachId: anna.id,
    });

    expect(Date.parse(sunday.end) - Date.parse(sunday.start)).toBe(3_600_000);
    for (const whose of ['', `&gymId=${gym.id}`]) {
      expect(await anna.get(`/sessions?from=2026-12-28&to=2027-01-03${whose}`)).toEqual([sunday]);
      expect(await anna.get(`/sessions?from=2027-01-04&to=2027-01-10${whose}`)).toEqual([monday]);
    }
  });

  test.each([
    [
      { date: '2027-03-28', startTime: '02:30', endTime: '04:00' },
      '02:30 does not exist on 2027-03-28, because the clocks change',
    ],
    [{ endTime: '18:00' }, 'The end time must be after the start time'],
    [{ startTime: '23:30', endTime: '00:30' }, 'The end time must be after the start time'],
    [{ date: '2027-01-12', endsNextDay: true }, 'A session can last at most 24 hours'],
    [{ repeatUntil: inDays(1) }, 'The last day must not be before the first'],
    [{ repeatUntil: inDays(380) }, 'The period can be at most 366 days'],
    [{ date: '2027-02-30' }, expect.stringContaining('date')],
  ])('%j is refused, and nothing is saved', async (fields, message) => {
    const chain = await makeChain(server);
    expect(
      await chain.admin.refusal('POST', '/sessions', chain.sessionInput(fields)),
    ).toMatchObject({ status: 400, message });
    expect(await gymSessions(chain)).toEqual([]);
  });
});

describe('coaches', () => {
  test('17–18 then 18–19 is allowed, and 17:59 overlaps, also at another gym', async () => {
    const { addSession, sessionInput, admin, otherGym } = await makeChain(server);
    await addSession({ coachId: admin.id, startTime: '17:00', endTime: '18:00' });

    const early = sessionInput({ coachId: admin.id, startTime: '17:59', gymId: otherGym.id });
    expect(await admin.refusal('POST', '/sessions', early)).toMatchObject({
      status: 422,
      message: 'You already lead a session at that time',
    });
    expect(await addSession({ coachId: admin.id })).toMatchObject({ status: 'staffed' });
  });

  test('a cancelled session overlaps nothing', async () => {
    const { addSession, admin } = await makeChain(server);
    await admin.post(`/sessions/${(await addSession({ coachId: admin.id })).id}/cancel`);
    expect(await addSession({ coachId: admin.id })).toMatchObject({ status: 'staffed' });
  });

  test('a clash refuses the whole series and names the dates, which can be left unstaffed', async () => {
    const team = await makeTeam(server);
    const { anna, admin } = team;
    await team.addSession({
      coachId: anna.id,
      date: inDays(14),
      startTime: '18:30',
      endTime: '19:30',
    });
    const series = team.sessionInput({ coachId: anna.id, repeatUntil: inDays(28) });

    expect(await admin.refusal('POST', '/sessions', series)).toMatchObject({
      code: 'overlap',
      dates: [inDays(14)],
    });
    expect(await gymSessions(team)).toHaveLength(1);

    const made = await team.addSessions({ ...series, leaveClashesUnstaffed: true });
    expect(made.map(({ status }) => status)).toEqual([
      'staffed',
      'unstaffed',
      'staffed',
      'staffed',
    ]);
    expect(await inbox(anna)).toEqual(['assigned', 'assigned ×3']);
  });

  test('any active member of the gym may be assigned, and nobody else', async () => {
    const { addSession, sessionInput, admin, anna, bo, dina, otherGym } = await makeTeam(server);
    const stranger = (await makeChain(server)).admin;
    await admin.patch(`/admin/coaches/${bo.id}`, { active: false });

    expect(await addSession({ coachId: dina.id })).toMatchObject({ coachId: dina.id });
    for (const fields of [
      { coachId: bo.id },
      { coachId: stranger.id },
      { coachId: anna.id, gymId: otherGym.id },
    ]) {
      expect(await admin.refusal('POST', '/sessions', sessionInput(fields))).toMatchObject({
        code: 'coach_unavailable',
      });
    }
  });

  test('a coach is told of weeks that are already over too, since they are paid for them', async () => {
    const { addSessions, anna } = await makeTeam(server);
    await addSessions({ coachId: anna.id, date: inDays(-9), repeatUntil: inDays(5) });
    expect(await inbox(anna)).toEqual(['assigned ×3']);
  });

  test('the picker is told who is busy, away, unqualified or rushed, and if the room is in use', async () => {
    const { addSession, sessionInput, admin, anna, bo, cia, dina, gym, otherGym, yoga } =
      await makeTeam(server);
    const busy = await addSession({
      coachId: anna.id,
      conceptId: yoga.id,
      room: 'Övre salen',
      startTime: '17:30',
      endTime: '18:30',
    });
    await addSession({
      coachId: admin.id,
      gymId: otherGym.id,
      startTime: '17:00',
      endTime: '17:31',
    });
    await addSession({
      coachId: admin.id,
      gymId: otherGym.id,
      date: inDays(14),
      startTime: '17:00',
      endTime: '17:30',
    });
    await addSession({
      coachId: cia.id,
      startTime: '19:00',
      endTime: '20:00',
      repeatUntil: inDays(14),
    });
    await bo.post('/me/time-away', { from: inDays(10), to: inDays(20) });

    const fit = await admin.post(
      '/admin/availability',
      sessionInput({ room: 'övre salen', repeatUntil: inDays(14) }),
    );

    const free = {
      qualified: true,
      clashes: [],
      awayDates: [],
      usuallyBusyDates: [],
      takenOffDates: [],
      tightDates: [],
    };
    expect(fit).toMatchObject({ count: 2, roomInUseDates: [inDays(7)] });
    expect(new Set(fit.coaches)).toEqual(
      new Set([
        {
          ...free,
          userId: anna.id,
          clashes: [{ date: inDays(7), start: busy.start, conceptId: yoga.id }],
        },
        { ...free, userId: bo.id, awayDates: [inDays(14)] },
        { ...free, userId: cia.id },
        { ...free, userId: dina.id, qualified: false },
        { ...free, userId: admin.id, qualified: false, tightDates: [inDays(7)] },
      ]),
    );
    const own = await admin.post(`/sessions/${busy.id}/availability`, { startTime: '17:45' });
    expect(own.roomInUseDates).toEqual([]);
    expect(own.coaches).toContainEqual({ ...free, userId: anna.id, qualified: false });
    expect(await admin.get(`/admin/gyms/${gym.id}/rooms`)).toEqual(['Studio 1', 'Övre salen']);
  });
});

describe('repeated calls', () => {
  test('an Idempotency-Key adds once, and belongs to one user and request', async () => {
    const chain = await makeChain(server);
    const other = await chain.addMember('Olle Admin', { role: 'admin' });
    const add = (who = chain.admin, fields = {}) =>
      who.send('POST', '/sessions', chain.sessionInput(fields), { 'Idempotency-Key': 'one' });

    const [first, second] = await Promise.all([add(), add()]);

    expect(second.body).toEqual(first.body);
    expect(await gymSessions(chain)).toEqual(first.body);
    expect((await add(chain.admin, { room: 'Hall' })).body.code).toBe('key_reused');
    await add(other);
    expect(await gymSessions(chain)).toHaveLength(2);
  });

  test('an unchanged week is 304 until something in it changes', async () => {
    const { addSession, anna, bo, gym } = await makeTeam(server);
    const session = await addSession();
    const path = `/sessions?gymId=${gym.id}&from=${inDays(5)}&to=${inDays(11)}`;
    const seen = { 'If-None-Match': (await anna.send('GET', path)).headers.get('etag')! };

    expect((await anna.send('GET', path, undefined, seen)).status).toBe(304);
    expect((await bo.send('GET', path, undefined, seen)).status).toBe(200);
    await take(bo, session);
    expect((await anna.send('GET', path, undefined, seen)).body).toMatchObject([
      { coachId: bo.id },
    ]);
  });

  test('saving a plan changes the ETag only if a session has that plan', async () => {
    const { addSession, anna } = await makeTeam(server);
    const session = await addSession({ coachId: anna.id });
    const path = `/sessions?from=${session.date}&to=${session.date}`;
    const etag = async () => (await anna.send('GET', path)).headers.get('etag');
    const before = await etag();

    const plan = await editPlan(anna, await addPlan(anna), { title: 'Private' });
    expect(await etag()).toBe(before);

    await anna.put(`/sessions/${session.id}/plan`, { planId: plan.id });
    const attached = await etag();
    await editPlan(anna, plan, { title: 'Shown' });
    expect(await etag()).not.toBe(attached);
  });

  test('a coach who leaves a gym is not told that their past week is unchanged', async () => {
    const { addSession, admin, anna } = await makeTeam(server);
    const { date } = await addSession({ coachId: anna.id, date: inDays(-3) });
    const path = `/sessions?from=${date}&to=${date}`;
    const seen = { 'If-None-Match': (await anna.send('GET', path)).headers.get('etag')! };

    await admin.patch(`/admin/coaches/${anna.id}`, { gymIds: [] });

    expect((await anna.send('GET', path, undefined, seen)).body).toEqual([]);
  });
});

test("another chain's concept does not exist", async () => {
  const { admin, sessionInput, addSession } = await makeChain(server);
  const foreign = { conceptId: (await makeChain(server)).yoga.id };
  const session = await addSession();

  expect((await admin.send('POST', '/sessions', sessionInput(foreign))).status).toBe(404);
  expect((await admin.send('PATCH', `/sessions/${session.id}`, foreign)).status).toBe(404);
});
