import { hasDoubts } from '@inhopp/contract/doubts';
import { expect, test } from 'vitest';
import { password } from '../../../../test/chain';
import { addPlan } from '../../../../test/plans';
import { ask, gymSessions, inbox, placeInTime, reread, take } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';
import { day, makePlanner, weeks } from '../../../../test/terms';
import { sql } from '../../../platform/database/sql';

const server = useServer();
const spinning = 'Mon;18-19;Spinning;Sal 1;Anna Alm';
const yoga = 'Wed;07-08;Yoga;Sal 2;Dina Dahl';
const later = 'Mon;18:30-19:30;Spinning;Sal 1;Anna Alm';
const apply = { changed: 'apply' } as const;

/** Anna's three Mondays: she has a plan for the first, Bo took the second, and the third is asked out. */
async function makeLivedInTerm(...more: string[]) {
  const team = await makePlanner(server);
  const { anna, bo } = team;
  const imported = await team.save([spinning, ...more]);
  const mondays = (await gymSessions(team)).filter(({ coachId }) => coachId === anna.id);
  const plan = await addPlan(anna, { conceptId: team.spinning.id });
  await anna.put(`/sessions/${mondays[0].id}/plan`, { planId: plan.id });
  await take(bo, mondays[1], (await ask(anna, mondays[1])).id);
  await ask(anna, mondays[2]);
  return { ...team, imported, mondays, plan };
}

const withoutRevisions = (sessions: any[]) => sessions.map((one) => ({ ...one, revision: 0 }));

test("a weekly row does not change back a substitute's week, or one that was moved", async () => {
  const team = await makeLivedInTerm();
  await team.admin.patch(`/sessions/${team.mondays[0].id}`, { date: day(0, 2), room: 'Pool' });
  for (const line of [spinning, 'Mon;18-19;Spinning;;', 'Mon;18-19;Spinning;sal 1;Nobody Known']) {
    const { rows, missing, totals } = await team.preview([line], apply);
    expect([rows[0].change, missing]).toEqual([undefined, []]);
    expect(totals).toMatchObject({ sessions: 0, changed: 0, existing: 3 });
  }
});

test('a row with another day and time moves its series, which keeps its swaps and plans', async () => {
  const team = await makeLivedInTerm();
  const file = ['Tue;19-20;Spinning;Sal 1;Anna Alm'];
  expect((await team.preview(file)).rows[0].change).toMatchObject({
    aspects: ['day', 'time'],
    was: { date: day(0), startTime: '18:00' },
    moved: true,
  });
  expect(await team.save(file, { changed: 'skip' })).toMatchObject({ sessions: 0, batchId: null });

  expect(await team.save(file, { ...apply, term: weeks(0, 3) })).toMatchObject({
    sessions: 1,
    changed: 3,
  });

  expect(await team.schedule()).toEqual([
    '0.2 19:00 Anna',
    '1.2 19:00 Bo',
    '2.2 19:00 Anna',
    '3.2 19:00 Anna',
  ]);
  const { seriesId } = team.mondays[0];
  expect(await gymSessions(team)).toMatchObject([
    { planId: team.plan.id },
    {},
    { status: 'swap_requested' },
    { seriesId },
  ]);
  expect((await inbox(team.anna)).at(-1)).toMatch(/×3$/);
  expect((await team.preview(file)).rows[0].change).toBeUndefined();
  await team.copy({ weekOf: day(1), term: weeks(10, 10) });
  expect(await team.schedule(10)).toEqual(['10.2 19:00 Anna']);
});

test('with no choice made, an import changes and removes nothing, and a new start is a new class', async () => {
  const team = await makeLivedInTerm(yoga);
  const before = await gymSessions(team);
  expect(await team.save(['Mon;18-19:15;Spinning;Sal 1;Cia Cederberg'])).toMatchObject({
    sessions: 0,
    existing: 3,
  });
  expect(await team.save(['Mon;20-21;Spinning;Sal 1;Anna Alm'])).toMatchObject({
    sessions: 3,
    changed: 0,
    removed: 0,
  });
  expect(await gymSessions(team)).toEqual(expect.arrayContaining(before));
});

test('a new coach gets the weeks of the term that have no substitute, and no week after it', async () => {
  const team = await makeLivedInTerm();
  await team.save([spinning], { term: weeks(0, 3) });
  const file = ['Mon;18-19;Spinning;Sal 1;Cia Cederberg'];
  expect((await team.preview(file)).rows[0].change).toMatchObject({
    aspects: ['coach'],
    was: { coachId: team.anna.id },
    kept: [day(1)],
  });

  const saved = await team.save(file, apply);

  expect(await team.schedule()).toEqual([
    '0.1 18:00 Cia',
    '1.1 18:00 Bo',
    '2.1 18:00 Cia',
    '3.1 18:00 Anna',
  ]);
  const regularIn = async (week: number) =>
    (await team.previewCopy({ weekOf: day(week) })).rows[0].coach;
  expect([await regularIn(1), await regularIn(3)]).toEqual(['Cia Cederberg', 'Anna Alm']);

  // Anna had said that she cannot lead week 2.
  expect(await team.admin.get(team.batch(saved))).toMatchObject({ reverts: 3, unstaffed: 1 });
  await team.admin.delete(team.batch(saved));
  expect(await team.schedule()).toEqual([
    '0.1 18:00 Anna',
    '1.1 18:00 Bo',
    '2.1 18:00 unstaffed',
    '3.1 18:00 Anna',
  ]);
  expect(await regularIn(1)).toBe('Anna Alm');
});

test('the admin chooses row by row, and two coaches can change places', async () => {
  const team = await makePlanner(server);
  await team.save([spinning, 'Mon;18:15-19;Yoga;Sal 2;Bo Berg', yoga], { term: weeks(0, 0) });
  const file = [
    'Mon;18-19;Spinning;Sal 1;Bo Berg',
    'Mon;18:15-19;Yoga;Sal 2;Anna Alm',
    'Wed;09-10;Yoga;Sal 2;Dina Dahl',
    'Fri;09-10;Core',
  ];
  const rows = [
    { row: 2, changed: 'add' as const },
    { row: 3, leftOut: true },
  ];

  expect(await team.save(file, { ...apply, term: weeks(0, 0), rows })).toMatchObject({
    changed: 2,
    newConcepts: [],
  });
  expect(await team.schedule()).toEqual([
    '0.1 18:00 Bo',
    '0.1 18:15 Anna',
    '0.3 07:00 Dina',
    '0.3 09:00 Dina',
  ]);
});

test('a change that double-books a coach is a clash, also for a substitute', async () => {
  const team = await makeLivedInTerm();
  await team.addSession({
    date: day(1),
    startTime: '19:00',
    endTime: '20:00',
    coachId: team.bo.id,
  });
  expect(await team.refusal([later], apply)).toMatchObject({ code: 'overlap', dates: [day(1)] });
  await team.save([later], { ...apply, leaveClashesUnstaffed: true });
  expect(await team.schedule(1)).toEqual(['1.1 18:30 unstaffed', '1.1 19:00 Bo', '2.1 18:30 Anna']);
});

test('what has started is neither changed nor doubled', async () => {
  const team = await makePlanner(server);
  const term = weeks(-4, 1);
  const { sessions, past } = await team.save([spinning], { term });
  const saved = await team.save([later], { ...apply, term });
  expect(past).toBeGreaterThan(1);
  expect(saved).toMatchObject({ sessions: 0, existing: past, changed: sessions - past });
});

test('a class that the file lacks goes only if chosen, and never for a slip in its row', async () => {
  const team = await makeLivedInTerm(yoga);
  await team.addSession({ date: day(1, 6) });
  expect((await team.preview([yoga, 'Mon;late;Spinning;Sal 1;Anna Alm'])).missing).toEqual([]);
  expect((await team.preview(['Fri;12-13;Core'])).missing).toEqual([]);
  const file = [yoga, 'Mon;18:30-19:30;Core;Pool;Anna Alm'];
  const { missing, totals } = await team.preview(file);
  expect(missing).toMatchObject([{ coachId: team.anna.id, dates: [day(0), day(1), day(2)] }]);
  expect(totals).toMatchObject({ removed: 0, clashes: 2 });

  expect(await team.save(file, { remove: [missing[0].id] })).toMatchObject({
    sessions: 3,
    removed: 3,
    clashes: 0,
  });
  expect(await team.schedule(2)).toEqual(['2.1 18:30 Anna', '2.3 07:00 Dina']);
  expect((await inbox(team.bo)).at(-1)).toBe('removed');
});

test('undo puts back what was removed, with its substitute, plan and history', async () => {
  const team = await makeLivedInTerm(yoga);
  const { admin, mondays } = team;
  await team.anna.delete(`/sessions/${mondays[2].id}/swap`);
  await admin.patch(`/sessions/${mondays[2].id}`, { date: day(2, 2) });
  const before = await gymSessions(team);
  const history = await admin.get(`/sessions/${mondays[1].id}/history`);
  const saved = await team.save([yoga], { remove: [mondays[0].seriesId] });

  await admin.delete(team.batch(saved));

  const after = await gymSessions(team);
  expect(withoutRevisions(after)).toEqual(withoutRevisions(before));
  expect(after[0].revision).toBeGreaterThan(before[0].revision);
  expect(await admin.get(`/sessions/${mondays[1].id}/history`)).toEqual(history);
  expect((await team.preview([spinning, yoga], apply)).totals).toMatchObject({
    sessions: 0,
    changed: 0,
  });
});

test('undo does not double a class that has been imported again', async () => {
  const team = await makeLivedInTerm(yoga);
  const path = team.batch(await team.save([yoga], { remove: [team.mondays[0].seriesId] }));
  await team.save([spinning]);
  expect(await team.admin.get(path)).toMatchObject({ restores: 0, superseded: 3 });
  await team.admin.delete(path);
  expect(await gymSessions(team)).toHaveLength(6);
});

test("undo reverts a change with the plan that it cost, and keeps a colleague's later change", async () => {
  const team = await makeLivedInTerm();
  const { admin, mondays } = team;
  const reconceived = await team.save(['Mon;18-19;Core;Sal 1;Anna Alm'], apply);
  expect(reconceived).toMatchObject({ changed: 3, newConcepts: ['Core'] });
  expect((await reread(admin, mondays[0])).planId).toBeNull();
  await admin.delete(team.batch(reconceived));
  expect(await reread(admin, mondays[0])).toMatchObject({
    conceptId: team.spinning.id,
    plan: { id: team.plan.id },
  });

  const path = team.batch(await team.save([later], apply));
  await admin.patch(`/sessions/${mondays[2].id}`, { startTime: '17:00' });
  await placeInTime(server, [mondays[0]], -1);
  expect(await admin.get(path)).toMatchObject({ started: 1, touched: [{ how: 'changed' }] });
  await admin.delete(path);
  expect(await team.schedule()).toEqual(['1.1 18:00 Bo', '2.1 17:00 Anna']);
});

test('after an undo the file is imported afresh', async () => {
  const team = await makeLivedInTerm();
  await team.admin.delete(team.batch(team.imported));
  expect(await team.schedule()).toEqual([]);
  await team.save([spinning]);
  expect(await team.schedule()).toEqual(['0.1 18:00 Anna', '1.1 18:00 Anna', '2.1 18:00 Anna']);
});

test('a dated row changes its one session, but does not hand it back to a coach who gave it away', async () => {
  const team = await makeLivedInTerm();
  const file = [
    `${day(0, 4)};18-19;Spinning;Sal 1;Anna Alm`,
    spinning.replace('Mon', day(1)),
    `${day(2)};18-19;Spinning;Sal 1;Cia Cederberg`,
  ];
  expect(await team.save(file, apply)).toMatchObject({ sessions: 0, changed: 2, existing: 1 });
  expect(await team.schedule()).toEqual(['0.4 18:00 Anna', '1.1 18:00 Bo', '2.1 18:00 Cia']);
  expect((await team.preview([spinning])).rows[0].change).toBeUndefined();
});

test('a new dated row is not taken for a like session that has been held', async () => {
  const team = await makePlanner(server);
  const [monday] = await team.addSeries({ coachId: team.anna.id });
  await team.save([yoga]);
  await server.db.run(sql`
    update sessions set starts_at = now() - interval '2 hours', ends_at = now() where id = ${monday.id}`);
  const file = [yoga.replace('Wed', day(0, 3)), spinning.replace('Mon', day(0, 5))];
  expect(await team.save(file, apply)).toMatchObject({ sessions: 1, existing: 1 });
});

test('a row that moved its session does not add it again once it is cancelled', async () => {
  const team = await makePlanner(server);
  const file = [later.replace('Mon', day(0))];
  await team.save([spinning.replace('Mon', day(0))]);
  await team.save(file, apply);
  await team.admin.post(`/sessions/${(await gymSessions(team))[0].id}/cancel`);
  expect(await team.save(file)).toMatchObject({ sessions: 0, existing: 1 });
});

test('a row says what the schedule keeps in spite of it, until the admin chooses a coach', async () => {
  const team = await makeLivedInTerm();
  const { anna, bo } = team;
  const firstRow = async (line: string) => (await team.preview([line], apply)).rows[0];
  const givenAway = spinning.replace('Mon', day(1));
  expect((await firstRow(spinning)).keeps).toBeUndefined();
  expect((await firstRow('Mon;18-19;Spinning;;')).keeps).toMatchObject({
    aspects: ['room', 'coach'],
    values: { room: 'Sal 1', coachId: anna.id },
    dates: [],
  });
  expect((await firstRow(givenAway)).keeps).toMatchObject({
    aspects: ['coach'],
    values: { coachId: bo.id },
  });

  await team.save([givenAway], { ...apply, rows: [{ row: 0, coachId: anna.id }] });
  await team.admin.post(`/sessions/${team.mondays[2].id}/cancel`);
  await team.save([spinning], apply);

  expect((await firstRow(spinning)).cancelled).toEqual([day(2)]);
  expect(await team.schedule(1)).toEqual(['1.1 18:00 Anna', '2.1 18:00 cancelled']);
});

test("a file with only some rooms, concepts or days does not say that the others' classes are gone", async () => {
  const team = await makePlanner(server);
  const kept = [spinning, 'Mon;06-07;Yoga;Sal 1;Dina Dahl'];
  await team.save([
    ...kept,
    'Mon;10-11;Spinning;Sal 1;Bo Berg',
    'Mon;12-13;Spinning;Sal 2;Bo Berg',
    'Mon;14-15;Core;Sal 1;Bo Berg',
    'Tue;16-17;Spinning;Sal 1;Bo Berg',
  ]);
  await team.addSeries({ gymId: team.otherGym.id });
  for (const file of [kept, kept.map((line) => line.replace('Sal 1', ''))]) {
    const { missing, totals } = await team.preview(file);
    expect(totals).toMatchObject({ sessions: 0, existing: 6 });
    expect(missing.map(({ startTime, covered }: any) => [startTime, covered])).toEqual([
      ['10:00', true],
      ['12:00', false],
      ['14:00', false],
      ['16:00', false],
    ]);
  }
});

test('dated rows that change the rest of a series change what is regular, and so the next term', async () => {
  const team = await makePlanner(server);
  const { admin, anna, bo } = team;
  const series = await team.addSeries({ coachId: anna.id, room: 'Sal 1', repeatUntil: day(4) });
  await take(bo, series[2], (await ask(anna, series[2])).id);
  await admin.post(`/sessions/${series[4].id}/cancel`);
  const file = (...numbers: number[]) =>
    numbers.map(
      (week) => `${day(week)};19-20;Spinning;Sal 1;${week === 2 ? 'Bo Berg' : 'Cia Cederberg'}`,
    );
  const regularIn = async (week: number) => {
    const [{ weekday, startTime, coach, concept }] = (await team.previewCopy({ weekOf: day(week) }))
      .rows;
    return `${weekday} ${startTime} ${concept} ${coach}`;
  };
  const regulars = () => Promise.all([0, 1, 2, 4].map(regularIn));
  const old = '1 18:00 Spinning Anna Alm';

  const forTwoWeeks = await team.save(file(0, 1), apply);
  expect(await regulars()).toEqual([old, old, old, old]);
  await admin.delete(team.batch(forTwoWeeks));

  expect((await team.preview(file(1, 2, 3), apply)).rows[0].change.lasting).toBe(true);
  const forGood = await team.save(file(1, 2, 3), apply);
  expect(await regulars()).toEqual([old, ...Array(3).fill('1 19:00 Spinning Cia Cederberg')]);
  expect(await team.schedule(2)).toEqual(['2.1 19:00 Bo', '3.1 19:00 Cia', '4.1 19:00 cancelled']);
  await admin.delete(team.batch(forGood));
  expect(await regulars()).toEqual([old, old, old, old]);

  const asRows = (weekday: number, concept: string) =>
    [2, 3].map(
      (week) =>
        `${day(week, weekday)};18-19;${concept};Sal 1;${week === 2 ? 'Bo Berg' : 'Anna Alm'}`,
    );
  await team.save(asRows(1, 'Core'), apply);
  await team.save([spinning.replace('Mon', day(1)), ...asRows(2, 'Core')], apply);
  expect(await regulars()).toEqual([old, old, ...Array(2).fill('2 18:00 Core Anna Alm')]);
});

test('undo deletes the concepts that the import added, unless they have come into use', async () => {
  const team = await makePlanner(server);
  const { admin, anna } = team;
  const file = ['Mon;18-19;Spining', 'Tue;18-19;Core', 'Wed;18-19;Step'];
  const path = team.batch(await team.save(file));
  const [, core, step] = await gymSessions(team);
  await admin.patch(`/admin/coaches/${anna.id}`, { conceptIds: [core.conceptId] });
  await team.addSession({ date: day(5), conceptId: step.conceptId });
  expect((await admin.get(path)).conceptIds).toHaveLength(3);
  await admin.delete(path);
  expect((await team.preview(file)).totals.newConcepts).toEqual(['Spining']);
});

test('undo gives no session back to a coach who has since fallen ill or deleted their account', async () => {
  const team = await makePlanner(server);
  const { admin, anna, dina } = team;
  await team.save([spinning, yoga, 'Fri;12-13;Core;Pool;Anna Alm'], { term: weeks(0, 1) });
  const [, wednesday, friday] = await gymSessions(team);
  const saved = await team.save([spinning.replace('Anna Alm', 'Cia Cederberg')], {
    ...apply,
    term: weeks(0, 1),
    remove: [wednesday.seriesId, friday.seriesId],
  });
  await admin.post(`/admin/coaches/${anna.id}/time-away`, weeks(1, 1));
  await dina.delete('/me', { password, confirmation: 'DELETE' });

  expect(await admin.get(team.batch(saved))).toMatchObject({ unstaffed: 4 });
  await admin.delete(team.batch(saved));

  expect(await team.schedule()).toEqual([
    '0.1 18:00 Anna',
    '0.3 07:00 unstaffed',
    '0.5 12:00 Anna',
    '1.1 18:00 unstaffed',
    '1.3 07:00 unstaffed',
    '1.5 12:00 unstaffed',
  ]);
});

test('undo says which later takes, requests and plans it costs, and which it keeps', async () => {
  const team = await makePlanner(server);
  const { admin, bo, cia, dina } = team;
  await team.save([spinning, yoga.replace('Yoga', 'Spinning')]);
  const saved = await team.save([spinning.replace('Anna Alm', 'Cia Cederberg'), yoga], apply);
  const [asked, planned, taken] = await gymSessions(team);
  await ask(cia, asked);
  const plan = await addPlan(dina, { conceptId: team.yoga.id });
  await dina.put(`/sessions/${planned.id}/plan`, { planId: plan.id });
  await take(bo, taken, (await ask(cia, taken)).id);

  expect((await admin.get(team.batch(saved))).touched).toMatchObject([
    { how: 'asked', lost: true },
    { how: 'plan', lost: true },
    { how: 'taken', lost: false },
  ]);
});

test('undo ends an offer to trade for a session that it deletes, and names one that was traded', async () => {
  const team = await makePlanner(server);
  const { admin, anna, bo } = team;
  const bos = await team.addSeries({ date: day(0, 2), coachId: bo.id });
  const path = team.batch(await team.save([spinning]));
  const annas = (await gymSessions(team)).filter(({ coachId }) => coachId === anna.id);
  const offer = (week: number) =>
    ask(bo, bos[week], { toUserIds: [anna.id], inReturnId: annas[week].id });
  await take(anna, bos[0], (await offer(0)).id);
  await offer(1);

  expect((await admin.get(path)).touched).toMatchObject([{ how: 'taken', lost: true }]);
  await admin.delete(path);

  expect(await team.schedule()).toEqual(['0.2 18:00 Anna', '1.2 18:00 Bo', '2.2 18:00 Bo']);
  expect((await reread(admin, bos[1])).status).toBe('staffed');
});

test('neither an undo nor a new regular coach changes who has stepped in for whom', async () => {
  const team = await makeLivedInTerm(yoga);
  const { admin, mondays } = team;
  const formerCoaches = () =>
    server.db.column(
      sql`select former_coach_ids from sessions where gym_id = ${team.gym.id} order by starts_at`,
    );
  const before = await formerCoaches();
  expect(before).toContainEqual([team.anna.id]);
  // A week with an open request would come back without its coach.
  await team.anna.delete(`/sessions/${mondays[2].id}/swap`);
  await admin.delete(team.batch(await team.save([yoga], { remove: [mondays[0].seriesId] })));
  await admin.delete(
    team.batch(await team.save([`${day(0)};18-19;Spinning;Sal 1;Cia Cederberg`], apply)),
  );
  expect(await formerCoaches()).toEqual(before);
  await team.save([spinning.replace('Anna Alm', 'Cia Cederberg')], apply);
  expect(await formerCoaches()).toEqual(before);
});

test("a week at another gym is not shown, and another gym's series is not continued", async () => {
  const team = await makePlanner(server);
  const { admin, gym, otherGym } = team;
  const file = [yoga.replace('Wed', day(0, 3))];
  await team.save(file);
  await admin.patch(`/sessions/${(await gymSessions(team))[0].id}`, {
    gymId: otherGym.id,
    coachId: null,
  });
  const [row] = (await team.preview(file, apply)).rows;
  expect([row.existing, row.keeps, row.change]).toEqual([1, undefined, undefined]);

  const [visiting] = await team.addSeries({ gymId: otherGym.id, room: 'Sal 1' });
  await admin.patch(`/sessions/${visiting.id}`, { gymId: gym.id });
  await team.save([spinning], apply);

  expect((await gymSessions(team)).map(({ seriesId }) => seriesId === visiting.seriesId)).toEqual([
    true,
    false,
    false,
  ]);
  expect((await team.previewCopy({ gymId: otherGym.id })).rows).toMatchObject([
    { coachId: null },
    {},
  ]);
});

test('undo keeps a series as it was split since, and two imports are undone in any order', async () => {
  const team = await makePlanner(server);
  const { admin } = team;
  const first = await team.save([spinning, 'Fri;12-13;Core']);
  const [, friday, secondMonday] = await gymSessions(team);
  const retimed = await team.save([later], apply);
  await admin.patch(`/sessions/${secondMonday.id}`, { startTime: '17:00', scope: 'following' });
  await admin.delete(team.batch(retimed));
  const regularIn = async (week: number) =>
    (await team.previewCopy({ weekOf: day(week) })).rows[0].startTime;
  expect([await regularIn(0), await regularIn(2)]).toEqual(['18:00', '17:00']);

  await admin.patch(`/sessions/${friday.id}`, { conceptId: team.yoga.id });
  const second = await team.save([spinning], { changed: 'skip', remove: [friday.seriesId] });
  await admin.delete(team.batch(first));
  await admin.delete(team.batch(second));
  expect(await team.schedule()).toEqual([]);
});

test.each(['en', 'sv'])('an export in %s imports as unchanged', async (language) => {
  const team = await makePlanner(server);
  const { admin, anna, bo, gym, otherGym, addSession } = team;
  await admin.patch('/me', { language });
  const namesake = await team.addMember('Anna Alm');
  const reversed = await team.addMember('Berg, Bo');
  // The clocks change on 31 March and 27 October.
  const series = await team.addSessions({
    date: '2086-03-18',
    repeatUntil: '2086-04-15',
    coachId: anna.id,
  });
  await take(bo, series[0], (await ask(anna, series[0])).id);
  await admin.post(`/sessions/${series[1].id}/cancel`);
  await admin.patch(`/sessions/${series[2].id}`, { date: series[1].date });
  await admin.post('/admin/closures', { gymId: gym.id, from: series[3].date, to: series[3].date });
  const overnight = (date: string, startTime: string, endTime: string) =>
    addSession({ date, startTime, endTime, endsNextDay: true, coachId: namesake.id });
  await overnight('2086-03-30', '23:30', '03:30');
  await overnight('2086-04-02', '23:00', '00:00');
  await overnight('2086-04-05', '20:00', '08:00');
  await addSession({
    date: '2086-10-27',
    startTime: '02:30',
    endTime: '03:15',
    room: '=1+1',
    coachId: reversed.id,
  });
  await addSession({ date: '2086-05-02', startTime: '00:00', endTime: '01:00', room: '-' });
  for (const gymId of [gym.id, gym.id, otherGym.id])
    await addSession({ date: '2086-05-01', room: '', gymId });

  const file = await admin.get('/admin/timetable.xlsx?from=2086-01-01&to=2086-12-31');
  const { rows, missing, unmatched, totals, ...reading } = await team.preview(file);

  expect(rows.filter(({ change, problems }: any) => change || problems[0])).toEqual([]);
  expect([missing, unmatched]).toEqual([[], []]);
  expect(rows.filter(({ coachId }: any) => coachId === namesake.id)).toHaveLength(3);
  expect(hasDoubts(reading)).toBe(false);
  expect(totals).toMatchObject({ sessions: 0, existing: 11 });
});
