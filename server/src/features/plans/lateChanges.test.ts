import { describe, expect, test } from 'vitest';
import { inDays } from '../../../test/chain';
import { addPlan, editOf, editPlan, hoursFromNow } from '../../../test/plans';
import { ask, makeTeam, placeInTime, reread, take } from '../../../test/schedule';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';

const server = useServer();
const waited = (hours: number) => `waitedMs=${hours * 3_600_000}`;

/** Anna's plan, written two days ago, on a session that began an hour ago and on a coming one. */
async function afterTheStart({ bySubstitute = false, withPlan = true } = {}) {
  const { anna, bo, addSession } = await makeTeam(server);
  const plan = await addPlan(anna, { title: 'Old', updatedAt: hoursFromNow(-48) });
  const started = await addSession({ coachId: anna.id, date: inDays(3) });
  const coming = await addSession({ coachId: anna.id, date: inDays(4) });
  for (const { id } of withPlan ? [started, coming] : [])
    await anna.put(`/sessions/${id}/plan`, { planId: plan.id });
  if (bySubstitute) await ask(anna, started).then(() => take(bo, started));
  await placeInTime(server, [started], -1);
  const titles = async () => ({
    started: (await reread(bo, started)).plan?.title,
    coming: (await reread(bo, coming)).plan?.title,
  });
  const send = (query: string, fields: object) =>
    anna.put(`/plans/${plan.id}?${query}`, editOf(plan, fields));
  return { anna, plan, started, coming, titles, send };
}

describe('an edit that arrives after the start', () => {
  test.each([
    ['made before it', waited(2), -2, 'New'],
    ['made before it, by an app that sends no waiting time', '', -2, 'New'],
    ['made before it, with a clock a day ahead', waited(2), 22, 'New'],
    ['made after it', waited(0.5), -0.5, 'Old'],
    ['made after it, with a clock a day behind', waited(0), -24, 'Old'],
    ['that claims to be older than the plan', waited(100), -100, 'Old'],
  ])('%s', async (_, query, hours, started) => {
    const { send, titles } = await afterTheStart();
    await send(query, { title: 'New', updatedAt: hoursFromNow(hours) });
    expect(await titles()).toEqual({ started, coming: 'New' });
  });

  test('stays on the session when the next edit follows it', async () => {
    const { anna, send, titles } = await afterTheStart();
    const led = await send(waited(2), { title: 'Led', updatedAt: hoursFromNow(-2) });
    await editPlan(anna, led, { title: 'Next week' });
    expect(await titles()).toEqual({ started: 'Led', coming: 'Next week' });
  });

  test('reaches the session even if it loses to an edit made after the class', async () => {
    const { anna, plan, send, titles } = await afterTheStart();
    await editPlan(anna, plan, { title: 'Laptop' });
    const saved = await send(waited(2), { title: 'Phone', updatedAt: hoursFromNow(-2) });
    await anna.delete(`/plans/${saved.conflictCopyId}`);

    expect(await titles()).toEqual({ started: 'Phone', coming: 'Laptop' });
    expect(
      await server.db.column(
        sql`select title from plan_contents where owner_id = ${anna.id} order by title`,
      ),
    ).toEqual(['Laptop', 'Phone']);
  });

  test('does not replace a newer one that was also made before the start', async () => {
    const { send, titles } = await afterTheStart();
    await send(waited(2), { title: 'Newer', updatedAt: hoursFromNow(-2) });
    await send(waited(3), { title: 'Older', updatedAt: hoursFromNow(-3) });
    expect(await titles()).toEqual({ started: 'Newer', coming: 'Newer' });
  });

  test('leaves the session of a substitute, who never had it', async () => {
    const { send, titles } = await afterTheStart({ bySubstitute: true });
    await send(waited(2), { title: 'New', updatedAt: hoursFromNow(-2) });
    expect(await titles()).toEqual({ started: 'Old', coming: 'New' });
  });
});

test.each([
  [2, undefined],
  [0.5, 'Old'],
])('a deletion that waited %s hours leaves the started session with %s', async (hours, started) => {
  const { anna, plan, titles } = await afterTheStart();
  await anna.delete(`/plans/${plan.id}?${waited(hours)}`);
  expect(await titles()).toEqual({ started, coming: undefined });
});

describe('a choice of plan that waited', () => {
  test('is attached after the start only if it was made before it', async () => {
    const { anna, plan, started } = await afterTheStart({ withPlan: false });
    const [path, body] = [`/sessions/${started.id}/plan`, { planId: plan.id }];

    expect(await anna.refusal('PUT', `${path}?${waited(0.5)}`, body)).toMatchObject({
      code: 'already_started',
    });
    expect(await anna.put(`${path}?${waited(2)}`, body)).toMatchObject({ planId: plan.id });
  });

  test('replaces an older choice, and never a newer one or a newer removal', async () => {
    const { anna, plan, coming } = await afterTheStart({ withPlan: false });
    const other = await addPlan(anna);
    const choose = async (planId: string | null, hours: number) =>
      (await anna.put(`/sessions/${coming.id}/plan?${waited(hours)}`, { planId })).planId;

    expect(await choose(plan.id, 3)).toBe(plan.id);
    expect(await choose(other.id, 1)).toBe(other.id);
    expect(await choose(plan.id, 2)).toBe(other.id);
    expect(await choose(null, 0)).toBeNull();
    expect(await choose(plan.id, 0.5)).toBeNull();
  });
});
