import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { makeChain, type TestChain, type TestMember } from '../../../test/chain';
import { addPlan, editOf, editPlan, hoursFromNow, planInput } from '../../../test/plans';
import { useServer } from '../../../test/server';

const server = useServer();
let chain: TestChain;
let maja: TestMember;
let plan: any;

beforeEach(async () => {
  chain = await makeChain(server);
  maja = await chain.addMember('Maja Lind');
  plan = await addPlan(maja, { shared: true, updatedAt: hoursFromNow(-2) });
});

const titlesOf = async (coach: TestMember): Promise<string[]> =>
  (await coach.get('/plans')).map((each: any) => each.title).sort();

test('a time in the future counts as now, so it does not block later edits', async () => {
  const ahead = await editPlan(maja, plan, { updatedAt: hoursFromNow(24) });
  expect(ahead.updatedAt < hoursFromNow(1)).toBe(true);
});

test('an edit of the stored version wins even with a clock a day behind', async () => {
  const saved = await editPlan(maja, plan, { title: 'Behind', updatedAt: hoursFromNow(-24) });

  expect(saved.updatedAt > plan.updatedAt).toBe(true);
  expect(await titlesOf(maja)).toEqual(['Behind']);
});

test.each(['1970', '2999'])('a phone that believes it is %s loses no edit', async (year) => {
  const updatedAt = `${year}-01-01T00:00:00.000Z`;
  await editPlan(maja, plan, { title: 'First', updatedAt });
  const next = { title: 'Second', updatedAt: `${year}-01-01T00:05:00.000Z` };
  await editPlan(maja, { ...plan, updatedAt }, next);

  expect(await titlesOf(maja)).toEqual(['Second']);
});

test.each([
  { hours: 24, winner: 'Phone', loser: 'Tablet' },
  { hours: -24, winner: 'Tablet', loser: 'Phone' },
])('with a clock $hours hours wrong, the loser is kept once as a private copy', async (clock) => {
  await editPlan(maja, plan, { title: 'Tablet', updatedAt: hoursFromNow(-1) });
  const queued = editOf(plan, { title: 'Phone', updatedAt: hoursFromNow(clock.hours) });
  const send = () => maja.put(`/plans/${plan.id}`, queued);

  const [saved, retried] = await Promise.all([send(), send()]);

  expect(saved).toMatchObject({ id: plan.id, title: clock.winner, shared: true });
  expect(retried).toEqual(saved);
  expect(await maja.get(`/plans/${saved.conflictCopyId}`)).toMatchObject({
    title: clock.loser,
    shared: false,
    copiedFromId: plan.id,
    fromConflict: true,
  });
  expect(await titlesOf(maja)).toEqual(['Phone', 'Tablet']);
});

test('saving the copy from a conflict makes it an ordinary plan', async () => {
  await editPlan(maja, plan, { title: 'Tablet' });
  const { conflictCopyId } = await editPlan(maja, plan, { title: 'Phone' });

  const kept = await editPlan(maja, await maja.get(`/plans/${conflictCopyId}`));

  expect(kept.fromConflict).toBe(false);
});

test('a retry makes no copy, even after another device has built on the edit', async () => {
  const first = editOf(plan, { title: 'First', updatedAt: hoursFromNow(24) });
  await editPlan(maja, await maja.put(`/plans/${plan.id}`, first), { title: 'Second' });

  expect(await maja.put(`/plans/${plan.id}`, first)).toMatchObject({ title: 'Second' });
  expect(await titlesOf(maja)).toEqual(['Second']);
});

test('a device may build on its own edit without having seen the answer', async () => {
  const first = editOf(plan, { title: 'First', updatedAt: hoursFromNow(-24) });
  await maja.put(`/plans/${plan.id}`, first);

  await editPlan(maja, first, { title: 'Second', updatedAt: hoursFromNow(-23) });

  expect(await titlesOf(maja)).toEqual(['Second']);
});

test('two edits with the same text do not conflict', async () => {
  await editPlan(maja, plan, { title: 'Same', updatedAt: hoursFromNow(-1) });
  const saved = await editPlan(maja, plan, { title: 'Same', shared: false });
  expect(saved).toMatchObject({ shared: false, conflictCopyId: null });
});

test('with no base, a newer edit replaces the plan and an older one is kept as a copy', async () => {
  await editPlan(maja, plan, { title: 'Newer', baseUpdatedAt: undefined });
  const late = { title: 'Older', baseUpdatedAt: undefined, updatedAt: hoursFromNow(-1) };

  expect(await editPlan(maja, plan, late)).toMatchObject({ title: 'Newer' });
  expect(await titlesOf(maja)).toEqual(['Newer', 'Older']);
});

test('a deleted plan never comes back, by an edit or by a repeat of its creation', async () => {
  const [path, creation] = [`/plans/${randomUUID()}`, planInput(maja, { title: 'Gone' })];
  const created = await maja.put(path, creation);
  await maja.delete(path);
  await maja.delete(path);

  for (const body of [creation, editOf(created, { updatedAt: hoursFromNow(24) })]) {
    expect(await maja.refusal('PUT', path, body)).toMatchObject({
      status: 410,
      code: 'plan_deleted',
    });
  }
  expect(await titlesOf(maja)).toEqual(['Hill intervals']);
});

test('whatever the clocks and the order, text goes only when its reader overwrites it', async () => {
  const step = fc.record({
    device: fc.nat(2),
    refreshesFirst: fc.boolean(),
    hoursWrong: fc.constantFrom(-24, 0, 24),
    losesAnswer: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 2, maxLength: 8 }),
    async (steps) => {
      const coach = await chain.addMember('Omar Haddad');
      const first = await addPlan(coach, { title: 'Start' });
      const path = `/plans/${first.id}`;
      const shown = [first, first, first];
      const unread = new Set(['Start']);
      const sent = [];

      for (const [index, { device, refreshesFirst, hoursWrong, losesAnswer }] of steps.entries()) {
        if (refreshesFirst) shown[device] = await coach.get(path);
        const edit = editOf(shown[device], {
          title: `Edit ${index}`,
          updatedAt: hoursFromNow(hoursWrong),
        });
        unread.delete(shown[device].title);
        unread.add(edit.title);
        const answer = await coach.put(path, edit);
        shown[device] = losesAnswer ? edit : answer;
        sent.push(edit);
      }

      const kept = await titlesOf(coach);
      expect(kept).toEqual(expect.arrayContaining([...unread]));
      for (const edit of sent) await coach.put(path, edit);
      expect(await titlesOf(coach)).toEqual(kept);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 20 });
});

test('a deletion spares an edit that its device has not seen', async () => {
  const sentAt = hoursFromNow(24);
  await editPlan(maja, plan, { title: 'Tablet', updatedAt: sentAt });
  const version = (base: string) => `/plans/${plan.id}?baseUpdatedAt=${base}`;

  expect(await maja.refusal('DELETE', version(plan.updatedAt))).toMatchObject({
    status: 409,
    code: 'plan_edited',
  });
  expect(await titlesOf(maja)).toEqual(['Tablet']);

  await maja.delete(version(sentAt));
  await maja.delete(version(sentAt));
  expect(await titlesOf(maja)).toEqual([]);
});

test('an offline "stop sharing" holds after a newer change of concept elsewhere', async () => {
  const offline = editOf(plan, { shared: false, updatedAt: hoursFromNow(-1) });
  const elsewhere = await editPlan(maja, plan, { conceptId: chain.yoga.id });

  expect(await maja.put(`/plans/${plan.id}`, offline)).toMatchObject({
    shared: false,
    conceptId: chain.yoga.id,
  });
  expect(await maja.get('/bank')).toEqual([]);
  expect(await editPlan(maja, elsewhere, { title: 'Unaware' })).toMatchObject({
    shared: false,
    conflictCopyId: null,
  });
});

test('offline edits keep a concept that was changed elsewhere, unless they change it too', async () => {
  const { spinning, yoga } = chain;
  await editPlan(maja, plan, { conceptId: yoga.id, updatedAt: hoursFromNow(-1) });
  const unaware = { conceptId: spinning.id, baseConceptId: spinning.id };
  const first = editOf(plan, { ...unaware, shared: false, updatedAt: hoursFromNow(-0.5) });

  expect(await maja.put(`/plans/${plan.id}`, first)).toMatchObject({
    conceptId: yoga.id,
    shared: false,
    conflictCopyId: null,
  });
  const second = await editPlan(maja, first, { title: 'Second' });
  expect(second).toMatchObject({ title: 'Second', conceptId: yoga.id });
  expect(
    await editPlan(maja, second, { conceptId: spinning.id, baseConceptId: yoga.id }),
  ).toMatchObject({ conceptId: spinning.id });
});

test('offline edits do not share a plan that was made private, but one who has seen that can', async () => {
  await editPlan(maja, plan, { shared: false, updatedAt: hoursFromNow(-1) });
  const first = editOf(plan, { title: 'First', updatedAt: hoursFromNow(-0.5) });
  const second = editOf(first, { title: 'Second', updatedAt: hoursFromNow(-0.25) });

  expect(await maja.put(`/plans/${plan.id}`, first)).toMatchObject({ shared: false });
  const seen = await maja.put(`/plans/${plan.id}`, second);
  expect(seen).toMatchObject({ title: 'Second', shared: false });
  expect(await maja.get('/bank')).toEqual([]);

  expect(await editPlan(maja, seen, { shared: true })).toMatchObject({ shared: true });
});
