import { expect, test } from 'vitest';
import { inDays } from '../../../test/chain';
import { addPlan, block, editPlan } from '../../../test/plans';
import {
  ask,
  cardsIn,
  gymSessions,
  inbox,
  makeTeam,
  placeInTime,
  reread,
  take,
} from '../../../test/schedule';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';

const server = useServer();

test('coming sessions and their cards follow a plan, while a started one keeps it as it was', async () => {
  const { anna, bo, spinning, addSession } = await makeTeam(server);
  const plan = await addPlan(anna);
  const started = await addSession({ coachId: anna.id, date: inDays(3) });
  const coming = await addSession({ coachId: anna.id });
  for (const { id } of [started, coming])
    await anna.put(`/sessions/${id}/plan`, { planId: plan.id });
  await ask(anna, coming);
  await placeInTime(server, [started], -0.25);
  const storedTitles = () =>
    server.db.column(
      sql`select title from plan_contents where owner_id = ${anna.id} order by title`,
    );

  const between = await editPlan(anna, plan, { title: 'In between' });
  await editPlan(anna, between, { title: 'Flat out', blocks: [block('Sprint', 30)] });

  expect((await reread(bo, coming)).plan).toMatchObject({ title: 'Flat out', totalMinutes: 30 });
  expect(await cardsIn(bo, spinning)).toMatchObject([{ plan: { title: 'Flat out' } }]);
  expect(await storedTitles()).toEqual(['Flat out', 'Hill intervals']);

  await anna.delete(`/plans/${plan.id}`);

  expect(await reread(bo, coming)).toMatchObject({ planId: null, plan: null });
  expect(await cardsIn(bo, spinning)).toMatchObject([{ plan: null }]);
  expect((await reread(bo, started)).plan).toMatchObject({
    title: plan.title,
    blocks: plan.blocks,
  });
  expect(await storedTitles()).toEqual(['Hill intervals']);
});

test('"the following weeks too" leaves those with a plan of their own, and names them', async () => {
  const team = await makeTeam(server);
  const { anna } = team;
  await team.addSession({ coachId: anna.id, date: inDays(3), repeatUntil: inDays(24) });
  const weeks = await gymSessions(team);
  const attach = async (week: number, title: string | null, scope?: string) =>
    anna.put(`/sessions/${weeks[week].id}/plan`, {
      planId: title && (await addPlan(anna, { title })).id,
      scope,
    });
  const titles = async () => (await gymSessions(team)).map((week) => week.planSummary?.title);
  await attach(2, 'Lucia');

  expect((await attach(0, 'Autumn', 'following')).keptDates).toEqual([weeks[2].date]);
  expect(await titles()).toEqual(['Autumn', 'Autumn', 'Lucia', 'Autumn']);
  await attach(1, 'Winter', 'following');
  expect(await titles()).toEqual(['Autumn', 'Winter', 'Lucia', 'Winter']);
  await attach(1, null, 'following');
  expect(await titles()).toEqual(['Autumn', undefined, 'Lucia', undefined]);
});

test("a session whose concept changes keeps its plan only if that is the new concept's", async () => {
  const { admin, anna, yoga, addSession } = await makeTeam(server);
  const [ride, flow] = [await addPlan(anna), await addPlan(anna, { conceptId: yoga.id })];
  async function turnIntoYoga(planId: string, days: number) {
    const session = await addSession({ coachId: anna.id, date: inDays(days) });
    await anna.put(`/sessions/${session.id}/plan?waitedMs=120000`, { planId });
    await admin.patch(`/sessions/${session.id}`, { room: 'Loft' });
    expect((await reread(anna, session)).planId).toBe(planId);
    await admin.patch(`/sessions/${session.id}`, { conceptId: yoga.id });
    return reread(anna, session);
  }

  expect(await turnIntoYoga(flow.id, 3)).toMatchObject({ planId: flow.id });
  expect((await anna.get('/notifications'))[0].kind).toBe('moved');
  const emptied = await turnIntoYoga(ride.id, 4);
  expect(emptied).toMatchObject({ planId: null, plan: null });
  expect((await anna.get('/notifications'))[0]).toMatchObject({
    kind: 'moved_without_plan',
    sessionIds: [emptied.id],
  });
  expect(
    await anna.put(`/sessions/${emptied.id}/plan?waitedMs=60000`, { planId: ride.id }),
    'chosen offline, for the old concept',
  ).toMatchObject({ planId: null });
});

test('the owner can see who else leads from a plan, and they are told when it is deleted', async () => {
  const { anna, bo, addSession } = await makeTeam(server);
  const plan = await addPlan(anna, { shared: true });
  const taken = await addSession({ coachId: anna.id, date: inDays(3) });
  const own = await addSession({ coachId: anna.id, date: inDays(4) });
  for (const { id } of [taken, own]) await anna.put(`/sessions/${id}/plan`, { planId: plan.id });
  await ask(anna, taken);
  await take(bo, taken);
  const path = `/plans/${plan.id}/substitutes`;

  expect(await anna.get(path)).toEqual([{ coachId: bo.id, sessions: 1 }]);
  expect(await bo.refusal('GET', path)).toMatchObject({ status: 404 });

  await anna.delete(`/plans/${plan.id}`);
  expect((await bo.get('/notifications'))[0]).toMatchObject({
    kind: 'plan_removed',
    sessionIds: [taken.id],
  });
  expect(await inbox(anna)).not.toContain('plan_removed');
});
