import { limits } from '@inhopp/contract/limits';
import { workbookType } from '@inhopp/contract/mediaTypes';
import { countBy, sumBy } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { inDays, password } from '../../../test/chain';
import { figureNames, playAtRandom } from '../../../test/hours';
import { ask, passTimeUntil, placeInTime, take } from '../../../test/schedule';
import { useServer } from '../../../test/server';
import { makePlanner } from '../../../test/terms';
import { sql } from '../../platform/database/sql';

const server = useServer();
const lately = `from=${inDays(-100)}&to=${inDays(100)}`;
const march = 'from=2025-03-01&to=2025-03-31';

async function setUp() {
  const team = await makePlanner(server);
  const { admin, anna, bo, cia, dina } = team;
  const nameOf = (id) => [anna, bo, cia, dina].find((each) => each.id === id)?.name.split(' ')[0];

  /** By first name, without the figures that are 0. */
  async function hours(query = lately, reader = admin) {
    const rows: any[] = await reader.get(`/admin/hours?${query}`);
    return Object.fromEntries(
      rows.map(({ coachId, correctedAt, ...figures }) => [
        nameOf(coachId),
        Object.fromEntries(
          Object.entries({ ...figures, addedAt: null, corrected: !!correctedAt }).filter(
            ([, figure]) => figure,
          ),
        ),
      ]),
    );
  }
  const pass = async (session, from, to) => (await ask(from, session), take(to, session));
  const edit = ({ id }, fields) => admin.patch(`/sessions/${id}`, fields);
  const settle = ({ id }, coachId) => admin.refusal('POST', `/sessions/${id}/settle`, { coachId });
  const annas = (fields = {}) => team.addSession({ coachId: anna.id, ...fields });
  return { ...team, hours, pass, edit, settle, annas };
}

/** Moves them to some weeks ago, as if that time had passed. */
const letEnd = (...sessions) => passTimeUntil(server, sessions, -60 * 24);
const anHour = { sessions: 1, minutes: 60 };

describe('a session counts', () => {
  test('for its real length when the clocks change', async () => {
    const { annas, hours } = await setUp();
    for (const date of ['2025-03-30', '2025-10-26'])
      await annas({ date, startTime: '01:30', endTime: '03:30' });

    expect(await hours(march)).toEqual({ Anna: { sessions: 1, minutes: 60 } });
    expect(await hours('from=2025-10-01&to=2025-10-31')).toEqual({
      Anna: { sessions: 1, minutes: 180 },
    });
  });

  test('on the day that it starts at its gym, on the last night of a month too', async () => {
    const { annas, addSession, bo, hours } = await setUp();
    await annas({ date: '2025-03-31', startTime: '23:30', endTime: '00:45', endsNextDay: true });
    // In UTC this is still March.
    await addSession({ coachId: bo.id, date: '2025-04-01', startTime: '00:15', endTime: '01:15' });

    expect(await hours(march)).toEqual({ Anna: { sessions: 1, minutes: 75 } });
    expect(await hours('from=2025-04-01&to=2025-04-30')).toEqual({ Bo: anHour });
  });

  test('only once it has ended', async () => {
    const { annas, hours } = await setUp();
    const session = await annas();
    await placeInTime(server, [session], -0.9);
    expect(await hours()).toEqual({});
    await placeInTime(server, [session], -1.1);
    expect(await hours()).toEqual({ Anna: anHour });
  });

  test('at its own gym, and an admin sees only the gyms that they run', async () => {
    const { admin, anna, annas, gym, otherGym, addMember, hours } = await setUp();
    const gymIds = [gym.id, otherGym.id];
    await admin.patch(`/admin/coaches/${anna.id}`, { gymIds });
    await annas({ date: '2025-03-03' });
    await annas({ date: '2025-03-04', gymId: otherGym.id, endTime: '18:45' });
    const local = await addMember('Lo', { gymIds, adminGymIds: [otherGym.id] });

    expect(await hours(march)).toEqual({ Anna: { sessions: 2, minutes: 105 } });
    expect(await hours(`${march}&gymId=${gym.id}`)).toEqual({ Anna: anHour });
    expect(await hours(march, local)).toEqual({ Anna: { sessions: 1, minutes: 45 } });
    expect(await local.get(`/admin/coaches/${anna.id}/hours?${march}`)).toMatchObject([
      { minutes: 45 },
    ]);
    for (const path of ['hours', 'hours.xlsx', 'hours/unsettled', `coaches/${anna.id}/hours`]) {
      expect((await local.send('GET', `/admin/${path}?${march}&gymId=${gym.id}`)).status).toBe(404);
      expect(
        await admin.refusal('GET', `/admin/${path}?from=2025-03-02&to=2025-03-01`),
      ).toMatchObject({
        code: 'range_reversed',
      });
    }
  });
});

describe('stepping in and giving away', () => {
  test('a trade is both for both', async () => {
    const { anna, bo, annas, addSession, hours } = await setUp();
    const hers = await annas();
    const his = await addSession({ coachId: bo.id, date: inDays(8), endTime: '18:30' });
    await ask(anna, hers, { toUserIds: [bo.id], inReturnId: his.id });
    await take(bo, hers);
    await letEnd(hers, his);

    expect(await hours()).toEqual({
      Anna: { sessions: 1, minutes: 30, steppedIn: 1, gaveAway: 1 },
      Bo: { ...anHour, steppedIn: 1, gaveAway: 1 },
    });
  });

  test('each who passed a session on gave it away once, and sees only their own part', async () => {
    const { anna, bo, cia, dina, annas, pass, hours } = await setUp();
    const session = await annas();
    await pass(session, anna, bo);
    await pass(session, bo, anna);
    await pass(session, anna, cia);
    await letEnd(session);

    expect(await hours()).toEqual({
      Anna: { gaveAway: 1 },
      Bo: { gaveAway: 1 },
      Cia: { ...anHour, steppedIn: 1 },
    });
    expect(
      await Promise.all([bo, cia, dina].map((each) => each.get(`/me/hours?${lately}`))),
    ).toMatchObject([
      [{ part: 'gave_away', minutes: 0 }],
      [{ part: 'stepped_in', minutes: 60, forCoachId: anna.id }],
      [],
    ]);
  });

  test('a session that came back, or that nobody had, is neither', async () => {
    const { anna, bo, cia, annas, addSession, pass, hours } = await setUp();
    const [back, gap] = [await annas(), await addSession()];
    await pass(back, anna, bo);
    await pass(back, bo, anna);
    await take(cia, gap);
    await letEnd(back, gap);

    expect(await hours()).toEqual({ Anna: anHour, Cia: anHour });
    expect(await bo.get(`/me/hours?${lately}`)).toEqual([]);
  });

  test('a take that was undone leaves no trace', async () => {
    const { anna, bo, cia, annas, addSession, pass, hours } = await setUp();
    const sessions = [await annas(), await addSession({ date: inDays(8) })];
    await ask(anna, sessions[0]);
    for (const session of sessions) {
      await take(bo, session);
      await bo.delete(`/sessions/${session.id}/take`);
      await take(cia, session);
    }
    await pass(sessions[0], cia, anna);
    await anna.delete(`/sessions/${sessions[0].id}/take`);
    await cia.delete(`/sessions/${sessions[0].id}/swap`);
    await letEnd(...sessions);

    expect(await hours()).toEqual({
      Anna: { gaveAway: 1 },
      Cia: { sessions: 2, minutes: 120, steppedIn: 1 },
    });
  });

  test('a new regular coach does not step in, and is the one who gives a week away', async () => {
    const { anna, bo, cia, addSessions, edit, pass, hours } = await setUp();
    const weeks = await addSessions({ coachId: anna.id, repeatUntil: inDays(35) });
    await edit(weeks[1], { coachId: null });
    await pass(weeks[2], anna, cia);
    await edit(weeks[1], { coachId: bo.id, scope: 'following' });
    await edit(weeks[4], { coachId: cia.id });
    await letEnd(...weeks);

    expect(await hours()).toEqual({
      Anna: { ...anHour, gaveAway: 1 },
      Bo: { sessions: 2, minutes: 120, gaveAway: 1 },
      Cia: { sessions: 2, minutes: 120, steppedIn: 2 },
    });
  });

  test('a coach who leaves keeps their hours, and gives nothing away', async () => {
    const { admin, anna, bo, cia, annas, otherGym, pass, hours } = await setUp();
    await annas({ date: inDays(-3) });
    const coming = await annas();
    await pass(coming, anna, cia);
    await cia.delete(`/sessions/${coming.id}/take`);
    await admin.patch(`/admin/coaches/${anna.id}`, { gymIds: [otherGym.id] });
    await take(bo, coming);
    await letEnd(coming);
    expect(await anna.get(`/me/hours?${lately}`)).toMatchObject([{ part: 'led', minutes: 60 }]);

    await admin.patch(`/admin/coaches/${anna.id}`, { active: false });
    expect(await hours()).toEqual({ Anna: anHour, Bo: anHour });
  });

  test("a successor does not step in, but whoever covers someone's sick leave does", async () => {
    const { admin, anna, bo, cia, gym, addSessions, hours } = await setUp();
    const weeks = await addSessions({ coachId: anna.id, repeatUntil: inDays(21) });
    const successors = [{ seriesId: weeks[0].seriesId, gymId: gym.id, coachId: bo.id }];
    await admin.patch(`/admin/coaches/${anna.id}`, { active: false, successors });
    await admin.post(`/admin/coaches/${bo.id}/time-away`, { from: inDays(20), to: inDays(22) });
    await take(cia, weeks[2]);
    await letEnd(...weeks);

    expect(await hours()).toEqual({
      Bo: { sessions: 2, minutes: 120, gaveAway: 1 },
      Cia: { ...anHour, steppedIn: 1 },
    });
  });

  test('an import that removed the sessions and was undone changes nothing', async () => {
    const { admin, anna, bo, cia, addSeries, save, batch, pass, hours } = await setUp();
    const weeks = await addSeries({ coachId: anna.id });
    await pass(weeks[0], anna, bo);
    await ask(anna, weeks[1]);
    const yoga = ['Wed;07:00-08:00;Yoga;Sal 2;'];
    await save(yoga);
    const saved = await save(yoga, { remove: [weeks[0].seriesId] });
    expect(saved).toMatchObject({ removed: 3 });
    await admin.delete(batch(saved));
    await take(cia, weeks[1]);
    await letEnd(...weeks);

    const substitute = { ...anHour, steppedIn: 1 };
    expect(await hours()).toEqual({
      Anna: { ...anHour, gaveAway: 2 },
      Bo: substitute,
      Cia: substitute,
    });
  });

  test('a cancelled session is only that, until it is restored', async () => {
    const { admin, anna, bo, annas, pass, hours } = await setUp();
    const session = await annas();
    await pass(session, anna, bo);
    await admin.post(`/sessions/${session.id}/cancel`);
    await letEnd(session);
    expect(await hours()).toEqual({ Bo: { cancelled: 1 } });

    await admin.post(`/sessions/${session.id}/restore`, { withCoach: true });
    expect(await hours()).toEqual({
      Anna: { gaveAway: 1, corrected: true },
      Bo: { ...anHour, steppedIn: 1, corrected: true },
    });
  });
});

test('a later correction is marked with its time for both coaches, and so is a late addition', async () => {
  const { anna, bo, annas, edit, hours } = await setUp();
  const [wrong, right] = [await annas(), await annas({ date: inDays(8) })];
  await edit(right, { endTime: '18:45' });
  await letEnd(wrong, right);
  const before = Date.now() - 1_000;
  await edit(wrong, { coachId: bo.id });
  await annas({ date: inDays(-2) });

  expect(await hours()).toEqual({
    Anna: { sessions: 2, minutes: 105, gaveAway: 1, corrected: true },
    Bo: { ...anHour, steppedIn: 1, corrected: true },
  });
  const justNow = expect.toSatisfy((instant) => Date.parse(instant) > before);
  expect(await anna.get(`/me/hours?${lately}`)).toMatchObject([
    { correctedAt: justNow },
    { correctedAt: null },
    { correctedAt: null, addedAt: justNow },
  ]);
});

describe('hours that a correction takes away are marked', () => {
  const marked = { corrected: true };
  /** As if it had been added in good time. */
  async function ledInMarch({ annas }, date = '2025-03-03') {
    const session = await annas({ date });
    await server.db.run(
      sql`update sessions set created_at = '2025-01-01Z' where id = ${session.id}`,
    );
    return session;
  }

  test('in the month and at the gym that the session left, as it was there', async () => {
    const team = await setUp();
    const { admin, anna, gym, otherGym, edit, hours } = team;
    await admin.patch(`/admin/coaches/${anna.id}`, { gymIds: [gym.id, otherGym.id] });
    const session = await ledInMarch(team);
    await edit(session, { gymId: otherGym.id });
    expect(await hours(`${march}&gymId=${gym.id}`)).toEqual({ Anna: marked });
    expect(await anna.get(`/me/hours?${march}`)).toMatchObject([{ part: 'led' }]);

    await edit(session, { date: inDays(7) });
    await admin.delete(`/sessions/${session.id}`);
    expect(await hours(march)).toEqual({ Anna: marked });
    expect(
      await admin.get(`/admin/coaches/${anna.id}/hours?${march}&gymId=${gym.id}`),
    ).toMatchObject([
      { part: 'moved', minutes: 0, session: { gymId: gym.id, start: session.start } },
    ]);
  });

  test('for a coach who was taken off, whatever then becomes of the session', async () => {
    const team = await setUp();
    const { anna, bo, edit, settle, hours } = team;
    const cancelled = await ledInMarch(team);
    await edit(cancelled, { coachId: null });
    await settle(cancelled, null);
    expect(await hours(march)).toEqual({ Anna: marked });

    const returned = await ledInMarch(team, '2025-03-04');
    for (const { id } of [bo, anna]) await edit(returned, { coachId: id });
    expect(await hours(march)).toEqual({ Anna: { ...anHour, ...marked }, Bo: marked });
    expect(await bo.get(`/me/hours?${march}`)).toMatchObject([{ part: 'taken_off', minutes: 0 }]);
  });
});

test('after random calls, every figure agrees with a count of their answers', async () => {
  const team = await setUp();
  const { admin, gym, otherGym } = team;
  const { coaches, periods, count } = await playAtRandom(server, team, 1);

  for (const period of periods)
    for (const gymId of [undefined, gym.id, otherGym.id]) {
      const query = new URLSearchParams({ ...period, ...(gymId && { gymId }) });
      const rows: any[] = await admin.get(`/admin/hours?${query}`);
      for (const { id } of coaches) {
        const row = rows.find(({ coachId }) => coachId === id);
        expect(figureNames.map((name) => row?.[name] ?? 0)).toEqual(count(id, period, gymId));
      }
    }

  const query = new URLSearchParams(periods[0]);
  const [summary, sessions] = await readXlsxFile(await admin.get(`/admin/hours.xlsx?${query}`));
  for (const figure of figureNames.keys())
    expect(sumBy(coaches, ({ id }) => count(id, periods[0])[figure])).toBeGreaterThan(0);
  for (const coach of coaches) {
    const counted = count(coach.id, periods[0]);
    const row = summary.data.find(([name]) => name === coach.name);
    expect([2, 3, 6, 7, 8].map((column) => row[column])).toEqual(counted);
    const own = sessions.data.filter((cells) => cells[4] === coach.name);
    expect(sumBy(own, (cells) => Number(cells[3]))).toBe(counted[1]);

    const entries: any[] = await coach.get(`/me/hours?${query}`);
    const {
      led = 0,
      stepped_in = 0,
      gave_away = 0,
      cancelled = 0,
    } = countBy(entries, ({ part }) => part);
    const minutes = sumBy(entries, (entry) => entry.minutes);
    expect([led + stepped_in, minutes, stepped_in, gave_away, cancelled]).toEqual(counted);
  }
});

describe('settling', () => {
  test('an expired swap suggests its coach, who is paid even after being deactivated', async () => {
    const { admin, anna, annas, addSession, settle, hours } = await setUp();
    const [expired, gap] = [await annas(), await addSession({ date: inDays(8) })];
    await ask(anna, expired);
    await letEnd(expired, gap);
    expect(await anna.get(`/me/hours?${lately}`)).toMatchObject([
      { part: 'unsettled', minutes: 0, correctedAt: null },
    ]);
    await admin.patch(`/admin/coaches/${anna.id}`, { active: false });
    expect(await hours()).toEqual({});
    expect(await admin.get(`/admin/hours/unsettled?${lately}`)).toMatchObject({
      count: 2,
      rows: [{ session: { id: expired.id }, formerCoachId: anna.id }, { formerCoachId: null }],
    });

    await settle(expired, anna.id);
    await settle(gap, null);
    expect(await hours()).toEqual({ Anna: { ...anHour, corrected: true } });
    expect(await admin.get(`/admin/hours/unsettled?${lately}`)).toEqual({ count: 0, rows: [] });
  });

  test('may be repeated, but overrules nobody and books nobody twice', async () => {
    const { anna, bo, cia, annas, addSession, addMember, otherGym, settle } = await setUp();
    const gap = await addSession({ date: inDays(-3) });
    await annas({ date: inDays(-3) });
    const stranger = await addMember('Sam', { gymIds: [otherGym.id] });

    expect(await settle(await addSession(), bo.id)).toMatchObject({ code: 'not_ended' });
    expect(await settle(gap, stranger.id)).toMatchObject({ code: 'coach_unavailable' });
    expect(await settle(gap, anna.id)).toMatchObject({ code: 'overlap' });
    const settled = await settle(gap, bo.id);
    expect(settled).toMatchObject({ status: 200, coachId: bo.id });
    expect(await settle(gap, bo.id)).toEqual(settled);
    for (const coachId of [cia.id, null])
      expect(await settle(gap, coachId)).toMatchObject({ code: 'already_settled' });
  });
});

describe('the workbook', () => {
  test('has real numbers and dates, sums three 20-minute classes to an hour, and keeps text as text', async () => {
    const { admin, addMember, addSession } = await setUp();
    const coach = await addMember('=1+1');
    for (const hour of [10, 11, 12]) {
      const times = { startTime: `${hour}:00`, endTime: `${hour}:20` };
      await addSession({ coachId: coach.id, date: '2025-03-03', room: '007', ...times });
    }
    const off = await addSession({ coachId: coach.id, date: '2025-03-04' });
    await admin.post(`/sessions/${off.id}/cancel`, { reason: '@<b>&' });
    await addSession({ date: '2025-03-05' });

    const { body, headers } = await admin.send('GET', `/admin/hours.xlsx?${march}`);
    expect(headers.get('content-type')).toBe(workbookType);
    expect(headers.get('content-disposition')).toContain('hours-2025-03-01-2025-03-31.xlsx');
    const [summary, sessions] = await readXlsxFile(body);
    const aDate = expect.any(Date);
    expect(summary.data[1]).toEqual(['=1+1', coach.email, 3, 60, 1, aDate, 0, 0, 1, aDate, aDate]);
    expect(summary.data.map((row) => row.slice(0, 2))).toEqual(
      expect.arrayContaining([
        ['From', new Date('2025-03-01')],
        ['Sessions with no coach', 1],
      ]),
    );
    expect(sessions.data.slice(1).map((row) => [0, 3, 4, 7, 9, 13].map((at) => row[at]))).toEqual([
      ...Array(3).fill([new Date('2025-03-03'), 20, '=1+1', '007', 'Led', null]),
      [new Date('2025-03-04'), 0, '=1+1', 'Studio 1', 'Cancelled', '@<b>&'],
      [new Date('2025-03-05'), 0, null, 'Studio 1', 'No coach', null],
    ]);
    const xml = strFromU8(unzipSync(body)['xl/worksheets/sheet2.xml']);
    expect(xml).not.toContain('<f>');
    // Noon by the gym's clock.
    expect(xml).toMatch(/r="B4"[^>]*><v>0\.5</);
  });

  test('keeps two deleted accounts apart, in the language of the admin', async () => {
    const { admin, anna, bo, annas, addSession, hours } = await setUp();
    await annas({ date: '2025-03-03' });
    await addSession({ coachId: bo.id, date: '2025-03-04', endTime: '18:30' });
    for (const coach of [anna, bo]) await coach.delete('/me', { password, confirmation: 'DELETE' });
    await admin.patch('/me', { language: 'sv' });

    expect(await hours(march)).toEqual({ Anna: anHour, Bo: { sessions: 1, minutes: 30 } });
    expect(await admin.get(`/admin/coaches/${bo.id}/hours?${lately}`)).toEqual([]);
    const [summary] = await readXlsxFile(await admin.get(`/admin/hours.xlsx?${march}`));
    expect(summary.data.slice(1, 4).map((row) => row.slice(0, 5))).toEqual([
      ['Tidigare instruktör 1', null, 1, 60, 1],
      ['Tidigare instruktör 2', null, 1, 30, 0.5],
      ['Totalt', null, 2, 90, 1.5],
    ]);
  });

  test('is refused past its limit', async () => {
    const { admin, gym, spinning } = await setUp();
    await server.db.run(sql`
      insert into sessions (gym_id, concept_id, room, local_date, starts_at, ends_at, created_by)
      select ${gym.id}, ${spinning.id}, '', '2025-03-03', '2025-03-03 10:00Z', '2025-03-03 11:00Z', ${admin.id}
      from generate_series(0, ${limits.hoursExportSessions}::integer)`);

    expect(await admin.refusal('GET', `/admin/hours.xlsx?${march}`)).toMatchObject({
      status: 400,
      code: 'too_many_to_export',
    });
  });
});
