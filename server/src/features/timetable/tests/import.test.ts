import { languages } from '@inhopp/contract/choices';
import type { ImportChoices } from '@inhopp/contract/timetable';
import { expect, test } from 'vitest';
import { inDays, makeChain } from '../../../../test/chain';
import { formOf } from '../../../../test/samples';
import { gymSessions, inbox, makeTeam } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';

const server = useServer();
const term = { from: inDays(1), to: inDays(21) };

async function makeImporter() {
  const team = await makeTeam(server);
  const { admin, gym } = team;
  const form = (lines: string[], choices: ImportChoices = {}, gymId = gym.id) =>
    formOf(['Day;Time;Class;Room;Coach;Gym', ...lines].join('\n'), {
      gymId,
      choices: { term, ...choices },
    });
  type Input = Parameters<typeof form>;
  return {
    ...team,
    preview: (...input: Input) => admin.post('/admin/timetable/preview', form(...input)),
    save: (...input: Input) => admin.post('/admin/timetable', form(...input)),
    refusal: (...input: Input) => admin.refusal('POST', '/admin/timetable', form(...input)),
    conceptNames: async () =>
      (await admin.get('/directory')).concepts.map(({ name }: any) => name).sort(),
  };
}

test.each(languages)('the %s sample previews cleanly from a file and a gym', async (language) => {
  const chain = await makeChain(server);
  const sample = await chain.admin.get(`/admin/timetable/sample?language=${language}`);
  const form = formOf(sample, { gymId: chain.gym.id });
  const { rows, needsTerm } = await chain.admin.post('/admin/timetable/preview', form);

  expect(needsTerm).toBe(true);
  expect(rows.map(({ problems }: any) => problems)).toEqual([[], [], [], []]);
  expect(rows[0]).toMatchObject({
    line: 2,
    date: null,
    weekday: 1,
    startTime: '06:30',
    endTime: '07:15',
    concept: 'Spinning',
    coach: 'Åsa Lindqvist',
    gym: '',
  });
});

test('a weekly row keeps to its own dates, and unused times wait for the admin', async () => {
  const { admin, gym } = await makeTeam(server);
  const file = `Day;Time;Class;Start date;End date\nDaily;18-19;Yoga;${inDays(3)};${inDays(12)}\nAlso at 07:00`;
  const form = (choices: ImportChoices) => formOf(file, { gymId: gym.id, choices });
  expect(await admin.refusal('POST', '/admin/timetable', form({ term }))).toMatchObject({
    code: 'doubtful_cells',
  });
  expect(await admin.post('/admin/timetable', form({ term, skipDoubtful: true }))).toMatchObject({
    sessions: 10,
    span: { from: inDays(3), to: inDays(12) },
  });
});

test('a weekday row becomes a series, and its coach gets one summary', async () => {
  const team = await makeImporter();
  const lines = ['Mon;18-19;spinning;;Anna Alm', `${inDays(30)};23:30-00:30;Body Pump`];
  const { totals } = await team.preview(lines, { confirmTimes: true });
  expect(await gymSessions(team)).toEqual([]);
  expect(await team.conceptNames()).toEqual(['Spinning', 'Yoga']);

  expect(await team.save(lines, { confirmTimes: true })).toEqual({
    ...totals,
    batchId: expect.any(String),
  });
  expect(totals).toMatchObject({ sessions: 4, unstaffed: 1, newConcepts: ['Body Pump'] });
  const series = (await gymSessions(team)).map(({ seriesId }) => seriesId);
  expect(series).toEqual([expect.any(String), series[0], series[0], null]);
  expect(await inbox(team.anna)).toEqual(['assigned ×3']);
  expect(await team.conceptNames()).toEqual(['Body Pump', 'Spinning', 'Yoga']);
});

test('times are local across a clock change, and one that is skipped is named', async () => {
  const { admin, gym, save, preview } = await makeImporter();
  const spring = { confirmTimes: true, term: { from: '2027-03-22', to: '2027-03-31' } };
  await save(['Tue;18-19;Yoga', 'Sat;23:30-03:30;Yoga', 'Thu;23:30-00:30;Yoga'], spring);
  const sessions = await admin.get(`/sessions?gymId=${gym.id}&from=2027-03-22&to=2027-03-31`);
  expect(sessions.map(({ start, end }: any) => start.slice(5, 16) + end.slice(7, 16))).toEqual([
    '03-23T17:00-23T18:00',
    '03-25T22:30-25T23:30',
    '03-27T22:30-28T01:30',
    '03-30T16:00-30T17:00',
  ]);
  expect((await preview(['Sun;02:30-04:00;Yoga'], spring)).rows[0].problems).toMatchObject([
    { code: 'time_does_not_exist', value: '2027-03-28' },
  ]);
});

test('the same file adds nothing, even after a move, a cancellation and a renaming', async () => {
  const team = await makeImporter();
  const lines = ['Mon;18-19;Spinning;Sal 1;Ana Alm', 'Tue;07-08;Yoga'];
  await team.save(lines);
  const [moved, cancelled] = await gymSessions(team);
  await team.admin.patch(`/sessions/${moved.id}`, { date: inDays(40), room: 'Pool' });
  await team.admin.post(`/sessions/${cancelled.id}/cancel`);
  await team.admin.patch(`/admin/concepts/${team.yoga.id}`, { name: 'Flow' });

  const retyped = ['tisdag;7:00 AM - 8:00 AM;YOGA', 'Måndag;18.00-19.00;Spinning;sal 1;Anna Alm'];
  for (const file of [lines, retyped]) {
    expect(await team.save(file)).toMatchObject({ sessions: 0, existing: 6, newConcepts: [] });
  }
  expect(await team.save(lines, {}, team.otherGym.id)).toMatchObject({ sessions: 6 });
});

test('parallel classes stay apart, and a third is added wherever its row stands', async () => {
  const team = await makeImporter();
  const led = (name: string) => `${inDays(3)};18-19;Spinning;;${name}`;
  expect(await team.save([led('Anna Alm'), led('Bo Berg')])).toMatchObject({ sessions: 2 });
  await team.save([led('Cia Cederberg'), led('Bo Berg'), led('Anna Alm')]);
  expect((await gymSessions(team)).map(({ coachId }) => coachId).sort()).toEqual(
    [team.anna.id, team.bo.id, team.cia.id].sort(),
  );
  const { rows } = await team.preview([led('Bo Berg'), led('Bo Berg')]);
  expect(rows[1].problems).toMatchObject([{ message: 'It repeats line 2' }]);
});

test('a longer term continues the series, and a session added by hand is not doubled', async () => {
  const team = await makeImporter();
  await team.save(['Mon;07-08;Yoga']);
  const longer = { term: { ...term, to: inDays(28) } };
  expect(await team.save(['Mon;07-08;Yoga'], longer)).toMatchObject({ sessions: 1, existing: 3 });
  expect(new Set((await gymSessions(team)).map(({ seriesId }) => seriesId)).size).toBe(1);

  const { date } = await team.addSession();
  expect(await team.save([`${date};18-19;Spinning;Studio 1`])).toMatchObject({ sessions: 0 });
});

test('two saves at once add the sessions once', async () => {
  const team = await makeImporter();
  await Promise.all([team.save(['Mon;07-08;Core']), team.save(['Mon;07-08;Core'])]);
  expect(await gymSessions(team)).toHaveLength(3);
});

test('a coach is matched by email or a full name that only one at the gym has', async () => {
  const { anna, bo, cia, otherGym, addMember, preview } = await makeImporter();
  await addMember('Dina Dahl');
  await addMember('Eva Ek', { gymIds: [otherGym.id] });
  const matched = ['ANNA ALM', bo.email.toUpperCase(), 'Cederberg, Cia'];
  const unsure = ['Anna', 'A. Alm', 'Dina Dahl', 'Eva Ek'];
  const { rows, unmatched } = await preview(
    [...matched, ...unsure].map((name) => `Mon;18-19;Yoga;;${name}`),
  );
  expect(rows.flatMap(({ coachId }: any) => coachId ?? [])).toEqual([anna.id, bo.id, cia.id]);
  expect(unmatched.map(({ name }: any) => name)).toEqual(unsure);
});

test('the admin picks for unknown names, among their own gyms, concepts and coaches', async () => {
  const team = await makeImporter();
  const foreign = await makeChain(server);
  const lines = [`${inDays(3)};18-19;Cykel;;Anna;Söder`];
  const picks = ({ gym = team.gym, concept = team.spinning, coach = team.anna }) => ({
    names: [
      { kind: 'gym' as const, name: 'Söder', gymId: null, id: gym.id },
      { kind: 'concept' as const, name: 'Cykel', gymId: null, id: concept.id },
      { kind: 'coach' as const, name: 'Anna', gymId: team.gym.id, id: coach.id },
    ],
  });
  expect((await team.refusal(lines)).problems).toMatchObject([{ code: 'unknown_gym' }]);
  expect((await team.refusal(lines, picks({ gym: foreign.gym }))).status).toBe(404);
  expect((await team.refusal(lines, picks({ concept: foreign.yoga }))).status).toBe(404);
  expect((await team.refusal(lines, picks({ coach: foreign.admin }))).status).toBe(422);

  await team.save(lines, picks({}), team.otherGym.id);
  expect(await gymSessions(team)).toMatchObject([
    { conceptId: team.spinning.id, coachId: team.anna.id },
  ]);
});

test('a problem or a clash saves nothing, until the admin says what to do', async () => {
  const team = await makeImporter();
  const { date } = await team.addSession({ coachId: team.anna.id });
  const lines = [`${date};18:30-19:30;Core;;Anna Alm`, 'Mon;late;Pilates'];
  expect((await team.preview(lines)).rows[0].clashes).toEqual([date]);

  expect(await team.refusal(lines)).toMatchObject({ code: 'rows_have_problems', line: 3 });
  expect(await team.refusal(lines, { skipProblems: true })).toMatchObject({
    code: 'overlap',
    dates: [date],
  });
  expect(await gymSessions(team)).toHaveLength(1);
  expect(await team.conceptNames()).toEqual(['Spinning', 'Yoga']);

  await team.save(lines, { skipProblems: true, leaveClashesUnstaffed: true });
  expect((await gymSessions(team)).map(({ status }) => status)).toEqual(['staffed', 'unstaffed']);
  expect(await team.conceptNames()).toEqual(['Core', 'Spinning', 'Yoga']);
});

test("each row gets the form's warnings, also for what another row books", async () => {
  const team = await makeImporter();
  const { admin, anna, bo, gym, otherGym } = team;
  const { date } = await team.addSession({ room: 'Övre salen' });
  await anna.post('/me/time-away', { from: date, to: date });
  await admin.patch(`/admin/coaches/${bo.id}`, { gymIds: [gym.id, otherGym.id] });
  const expected = {
    '18:30-19:30;Spinning;övre salen;Anna Alm': ['roomInUse', 'away'],
    '07:00-08:00;Spinning;Pool;Dina Dahl': ['roomInUse', 'unqualified'],
    '07:30-08:30;Spinning;Pool;': ['roomInUse'],
    '08:30-09:30;Spinning;Pool;Bo Berg': ['tight'],
    [`09:45-10:30;Spinning;Pool;Bo Berg;${otherGym.name}`]: ['tight'],
    '12:00-13:00;Core;Pool;Cia Cederberg': [],
  };

  const { rows } = await team.preview(Object.keys(expected).map((line) => `${date};${line}`));

  expect(rows.map(({ warnings }: any) => warnings)).toEqual(
    Object.values(expected).map((codes) => codes.map((code) => ({ code, dates: [date] }))),
  );
});

test('what falls on a closed day is added as cancelled, and the series knows its values', async () => {
  const team = await makeImporter();
  const { admin, anna, gym } = team;
  await admin.post('/admin/closures', { gymId: gym.id, from: inDays(1), to: inDays(7) });
  const lines = ['Mon;18-19;Spinning;;Anna Alm', `${inDays(1)};07-08;Yoga`];
  const { rows } = await team.preview(lines);
  expect(rows[1].warnings).toEqual([{ code: 'closed', dates: [inDays(1)] }]);

  expect(await team.save(lines)).toMatchObject({ sessions: 4, closed: 2, unstaffed: 0 });

  const sessions = await gymSessions(team);
  expect(sessions.map(({ status }) => status)).toEqual([
    'cancelled',
    'cancelled',
    'staffed',
    'staffed',
  ]);
  await admin.patch(`/sessions/${sessions[3].id}`, { coachId: null });
  expect(
    await admin.patch(`/sessions/${sessions[3].id}`, { repeatUntil: inDays(28) }),
  ).toMatchObject([{ coachId: anna.id }]);
});

test('a session that waits for its day to reopen is not doubled', async () => {
  const team = await makeImporter();
  const { date, gymId } = await team.addSession();
  await team.admin.post('/admin/closures', { gymId, from: date, to: date });
  expect(await team.save([`${date};18-19;Spinning;Studio 1`])).toMatchObject({ sessions: 0 });
});

test('what is past a limit is refused by name', async () => {
  const { refusal } = await makeImporter();
  const many = Array.from({ length: 400 }, (_, number) => `Mon;18-19;Class ${number}`);
  const until = (days: number) => ({ term: { ...term, to: inDays(days) } });

  expect(await refusal(many, { term: undefined })).toMatchObject({ code: 'term_needed' });
  expect(await refusal(many, until(400))).toMatchObject({ code: 'range_too_long' });
  expect(await refusal(many, until(364))).toMatchObject({ code: 'too_many_sessions' });
  expect(await refusal(many)).toMatchObject({ code: 'too_many_concepts' });
  expect(await refusal(['x'.repeat(5 * 1024 * 1024)])).toMatchObject({ status: 413, megabytes: 5 });
});
