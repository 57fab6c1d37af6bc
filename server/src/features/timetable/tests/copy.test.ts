import { expect, test } from 'vitest';
import { ask, gymSessions, inbox, placeInTime, take } from '../../../../test/schedule';
import { addPlan } from '../../../../test/plans';
import { useServer } from '../../../../test/server';
import { day, makePlanner, weeks } from '../../../../test/terms';
import { dropOldBatches } from '../undo/batches';

const server = useServer();

test("a copy has each series' regular time and coach, honours closed days and tells once", async () => {
  const team = await makePlanner(server);
  const { admin, anna, bo, cia, gym } = team;
  const [swapped] = await team.addSeries({ coachId: anna.id });
  const [moved] = await team.addSeries({ date: day(0, 2), coachId: bo.id });
  const [cancelled] = await team.addSeries({ date: day(0, 3), coachId: anna.id });
  await take(cia, swapped, (await ask(anna, swapped)).id);
  await admin.patch(`/sessions/${moved.id}`, { date: day(1, 5), startTime: '07:00' });
  await admin.post(`/sessions/${cancelled.id}/cancel`);
  await admin.post('/admin/closures', { gymId: gym.id, from: day(11), to: day(11) });
  const before = await inbox(anna);

  const { totals, version } = await team.previewCopy();
  expect(await team.schedule(10)).toEqual([]);
  expect(await inbox(anna)).toEqual(before);

  expect(await team.copy({ choices: { version } })).toEqual({
    ...totals,
    batchId: expect.any(String),
  });
  expect(await team.schedule(10)).toEqual([
    '10.1 18:00 Anna',
    '10.2 18:00 Bo',
    '10.3 18:00 Anna',
    '11.1 18:00 cancelled',
    '11.2 18:00 Bo',
    '11.3 18:00 Anna',
  ]);
  expect(await inbox(anna)).toEqual([...before, 'assigned ×3']);
  // Week 1 holds two of Bo's Tuesdays, but only its own is copied.
  expect(await team.copy({ weekOf: day(1) })).toMatchObject({
    sessions: 0,
    existing: 6,
    batchId: null,
  });
});

test('a coach who has left is dropped, and what has ended or is retired is left out', async () => {
  const team = await makePlanner(server);
  const { admin, anna, bo, cia, yoga } = team;
  await team.addSeries({ coachId: anna.id });
  await team.addSeries({ date: day(0, 2), conceptId: yoga.id });
  const [ended] = await team.addSeries({ date: day(0, 3) });
  const single = await team.addSession({ date: day(0, 4), coachId: bo.id });
  const mistake = await team.addSession({ date: day(0, 5) });
  await take(cia, single, (await ask(bo, single)).id);
  await admin.patch(`/admin/coaches/${anna.id}`, { active: false });
  await admin.patch(`/admin/concepts/${yoga.id}`, { retired: true });
  await admin.post(`/sessions/${ended.id}/cancel`, { scope: 'following' });
  await admin.post(`/sessions/${mistake.id}/cancel`);

  const { rows } = await team.previewCopy();
  expect(rows.map(({ note }: any) => note)).toEqual([
    'coachLeft',
    'retired',
    'ended',
    'single',
    'cancelled',
  ]);
  const retired = { rows: [{ row: rows[1].sessionId, leftOut: false }] };
  expect((await team.previewCopy({ choices: retired })).rows[1].problems).toMatchObject([
    { code: 'retired_concept' },
  ]);

  await team.copy({ term: weeks(10, 10) });
  expect(await team.schedule(10)).toEqual(['10.1 18:00 unstaffed', '10.4 18:00 Bo']);
});

test('a row is left out, or given another time or coach', async () => {
  const team = await makePlanner(server);
  const { admin, anna, bo, otherGym } = team;
  const [first] = await team.addSeries({ coachId: anna.id });
  const [second] = await team.addSeries({ date: day(0, 2) });
  const refusalOf = async (choice: object) => {
    const body = team.copying({ choices: { rows: [{ row: first.id, ...choice }] } });
    return (await admin.refusal('POST', '/admin/timetable/copy', body)).code;
  };
  const outsider = await team.addMember('Eva Ek', { gymIds: [otherGym.id] });
  expect(await refusalOf({ coachId: outsider.id })).toBe('coach_unavailable');
  expect(await refusalOf({ endTime: '17:00' })).toBe('rows_have_problems');

  const rows = [
    { row: first.id, startTime: '23:30', endTime: '00:30', coachId: bo.id },
    { row: second.id, leftOut: true },
  ];
  await team.copy({ choices: { rows } });
  await team.copy({ weekOf: day(11), term: weeks(12, 12) });
  expect(await team.schedule(10)).toEqual(['10.1 23:30 Bo', '11.1 23:30 Bo', '12.1 23:30 Bo']);
});

test('a period that is partly filled gets only what it lacks, also from two presses at once', async () => {
  const team = await makePlanner(server);
  const series = await team.addSeries({ coachId: team.anna.id });
  await team.admin.patch(`/sessions/${series[1].id}`, { date: day(1, 4), startTime: '07:00' });
  await team.admin.post(`/sessions/${series[2].id}/cancel`);
  await team.addSession({ date: day(3), coachId: team.bo.id });

  await Promise.all([team.copy({ term: weeks(0, 4) }), team.copy({ term: weeks(0, 4) })]);

  expect(await team.schedule()).toEqual([
    '0.1 18:00 Anna',
    '1.4 07:00 Anna',
    '2.1 18:00 cancelled',
    '3.1 18:00 Bo',
    '4.1 18:00 Anna',
  ]);
  expect((await gymSessions(team))[4].seriesId).toBe(series[0].seriesId);
});

test("a term that begins midweek leaves the last term's final days alone", async () => {
  const team = await makePlanner(server);
  for (const date of [day(0), day(0, 4)])
    await team.addSeries({ date, repeatUntil: day(2), coachId: team.anna.id });
  await team.copy({ term: { from: day(2, 3), to: day(3, 2) }, choices: { changed: 'apply' } });
  expect(await team.schedule(2)).toEqual(['2.1 18:00 Anna', '2.4 18:00 Anna', '3.1 18:00 Anna']);
});

test('"all my gyms" are those that I run, and only their admin finds and undoes the copy', async () => {
  const team = await makePlanner(server);
  const { gym, otherGym } = team;
  await team.addSeries();
  await team.addSeries({ gymId: otherGym.id });
  const local = await team.addMember('Lo Lund', {
    gymIds: [gym.id, otherGym.id],
    adminGymIds: [gym.id],
  });
  const everywhere = team.copying({ gymId: undefined });
  expect((await local.post('/admin/timetable/copy/preview', everywhere)).totals.sessions).toBe(2);
  expect(await local.get('/admin/timetable/weeks')).toEqual(
    [0, 1, 2].map((week) => ({ monday: day(week), sessions: 1 })),
  );

  const saved = await team.copy(everywhere);

  expect(await team.admin.get('/admin/timetable/batches')).toMatchObject([
    { id: saved.batchId, kind: 'copy', added: 4, from: day(10), to: day(11) },
  ]);
  expect(await local.get('/admin/timetable/batches')).toEqual([]);
  expect((await local.refusal('DELETE', team.batch(saved))).status).toBe(404);
});

test("a colleague's change after the review stops the save, unless it changes nothing in it", async () => {
  const team = await makePlanner(server);
  const { admin, anna, bo } = team;
  const [first] = await team.addSeries({ coachId: anna.id });
  const reviewed = async () =>
    team.copying({ choices: { version: (await team.previewCopy()).version } });

  const outdated = await reviewed();
  await admin.patch(`/sessions/${first.id}`, { startTime: '17:00', scope: 'following' });
  expect(await admin.refusal('POST', '/admin/timetable/copy', outdated)).toMatchObject({
    status: 409,
    code: 'review_outdated',
  });
  expect(await team.schedule(10)).toEqual([]);

  const current = await reviewed();
  await take(bo, first, (await ask(anna, first)).id);
  const press = () =>
    admin.send('POST', '/admin/timetable/copy', current, { 'Idempotency-Key': 'one' });
  const { body } = await press();
  expect(body.sessions).toBe(2);
  expect((await press()).body).toEqual(body);
});

test('undo says what has happened since, leaves what has started, and tells once', async () => {
  const team = await makePlanner(server);
  const { admin, anna, bo, spinning } = team;
  await team.addSeries({ coachId: anna.id });
  const path = team.batch(await team.copy({ term: weeks(10, 15) }));
  const untouched = await admin.get(path);
  expect(untouched).toMatchObject({ deletes: 6, started: 0, touched: [] });

  const [started, taken, asked, moved, planned] = (await gymSessions(team)).slice(3);
  await placeInTime(server, [started], -1);
  await take(bo, taken, (await ask(anna, taken)).id);
  await ask(anna, asked);
  await admin.patch(`/sessions/${moved.id}`, { room: 'Pool' });
  await anna.put(`/sessions/${planned.id}/plan`, {
    planId: (await addPlan(anna, { conceptId: spinning.id })).id,
  });
  expect((await admin.refusal('DELETE', `${path}?version=${untouched.version}`)).code).toBe(
    'review_outdated',
  );
  const { touched, version, ...counts } = await admin.get(path);
  expect(counts).toMatchObject({ deletes: 5, started: 1 });
  expect(touched.map(({ how }: any) => how)).toEqual(['taken', 'asked', 'changed', 'plan']);

  await admin.delete(`${path}?version=${version}`);
  await admin.delete(`${path}?version=${version}`);

  expect(await team.schedule(3)).toEqual([]);
  expect((await admin.get(`/sessions/${started.id}`)).coachId).toBe(anna.id);
  expect((await inbox(anna)).filter((kind) => kind.startsWith('removed'))).toEqual(['removed ×4']);
  expect((await inbox(bo)).at(-1)).toBe('removed');
  expect(await admin.get('/admin/timetable/batches')).toEqual([]);
});

test('a vacant series goes to the coach who took its weeks, but not to one who stepped in', async () => {
  const team = await makePlanner(server);
  const { anna, bo, cia } = team;
  const repeatUntil = day(3, 7);
  const taken = await team.addSeries({ repeatUntil });
  const [helpedOut] = await team.addSeries({ date: day(0, 2), repeatUntil });
  const left = await team.addSeries({ date: day(0, 3), repeatUntil, coachId: anna.id });
  await team.admin.patch(`/admin/coaches/${anna.id}`, { active: false });
  for (const session of [...taken, helpedOut, ...left]) await take(bo, session);
  for (const session of [taken[0], taken[3]]) await take(cia, session, (await ask(bo, session)).id);

  const { rows } = await team.previewCopy();
  await team.copy({ term: weeks(10, 10) });

  expect(rows.map(({ note }: any) => note)).toEqual(['takenOver', undefined, 'takenOver']);
  expect(await team.schedule(10)).toEqual([
    '10.1 18:00 Bo',
    '10.2 18:00 unstaffed',
    '10.3 18:00 Bo',
  ]);
});

test("a copy is in its admin's own data, and is forgotten once its last day has passed", async () => {
  const team = await makePlanner(server);
  await team.addSeries();
  const ids = [(await team.copy({ term: weeks(-6, -5) })).batchId, (await team.copy()).batchId];
  const exported = async () =>
    (await team.admin.get('/me/export')).timetableBatches.map(({ id }: any) => id);
  expect(await exported()).toEqual(ids);
  await dropOldBatches(server);
  expect(await exported()).toEqual(ids.slice(1));
});
