import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { makeChain, type TestChain, type TestMember } from '../../../test/chain';
import { addPlan, block, editOf, editPlan, hoursFromNow, planInput } from '../../../test/plans';
import { useServer } from '../../../test/server';

const server = useServer();
let chain: TestChain;
let maja: TestMember;
let hugo: TestMember;

beforeEach(async () => {
  chain = await makeChain(server);
  maja = await chain.addMember('Maja Lind');
  hugo = await chain.addMember('Hugo Ek', { gymIds: [chain.otherGym.id] });
});

const refusalOf = (fields: object) =>
  maja.refusal('PUT', `/plans/${randomUUID()}`, planInput(maja, fields));
const titles = (plans: any[]) => plans.map((plan) => plan.title);

describe('own plans', () => {
  test('a new id creates a plan, whose total is the sum of its blocks', async () => {
    const { id } = await addPlan(maja, { totalMinutes: 1, ownerId: hugo.id });

    expect(await maja.get('/plans')).toMatchObject([
      { id, ownerId: maja.id, totalMinutes: 45, shared: false, copiedFromId: null },
    ]);
    expect(await hugo.get('/plans')).toEqual([]);
  });

  test('30 blocks of 5,000 characters are kept whole, and reach the other devices', async () => {
    const [tablet, colleague] = [await maja.socket(), await hugo.socket()];
    const notes = `<p>${'€<br>'.repeat(100)}${'€'.repeat(4493)}</p>`;
    const blocks = Array.from({ length: 30 }, (_, index) => block(`Part ${index}`, 120, notes));

    const plan = await addPlan(maja, { blocks });
    await maja.delete(`/plans/${plan.id}`);

    expect(notes).toHaveLength(5000);
    expect(plan).toMatchObject({ blocks, totalMinutes: 3600 });
    expect((await tablet.waitFor('plan_changed')).plan.blocks).toEqual(blocks);
    expect(await tablet.waitFor('plan_deleted')).toMatchObject({ id: plan.id });
    expect(colleague.received('plan_changed')).toEqual([]);
  });

  test('a 31st block is refused by name', async () => {
    expect(await refusalOf({ blocks: Array(31).fill(block('Climb')) })).toMatchObject({
      status: 400,
      message: expect.stringContaining('A plan can have at most 30 blocks'),
    });
  });

  test.each([
    ['blocks', { blocks: [] }],
    ['blocks', { blocks: undefined }],
    ['title', { title: '  ' }],
    ['title', { title: 'x'.repeat(81) }],
    ['format', { format: 'x'.repeat(121) }],
    ['blocks.0.title', { blocks: [block('x'.repeat(61))] }],
    ['blocks.0.minutes', { blocks: [block('Climb', 0)] }],
    ['blocks.0.minutes', { blocks: [block('Climb', 121)] }],
    ['blocks.0.minutes', { blocks: [block('Climb', 1.5)] }],
    ['blocks.0.notesHtml', { blocks: [block('Climb', 5, 'x'.repeat(5001))] }],
    ['blocks.0.notesHtml', { blocks: [block('Climb', 5, '&'.repeat(1001))] }],
    ['blocks.0.notesHtml', { blocks: [block('Climb', 5, 'half an emoji \ud83d')] }],
    ['updatedAt', { updatedAt: '2027-02-30T10:00:00Z' }],
  ])('a bad %s is refused, and nothing is saved (%#)', async (path, fields) => {
    expect(await refusalOf(fields)).toMatchObject({ status: 400, issues: [{ path }] });
    expect(await maja.get('/plans')).toEqual([]);
  });

  test('notes are sanitised', async () => {
    const notes = '<p onclick="steal()">Stand <script>steal()</script><strong>up</strong></p>';
    const plan = await addPlan(maja, { blocks: [block('Climb', 5, notes)] });
    expect(plan.blocks[0].notesHtml).toBe('<p>Stand <strong>up</strong></p>');
  });

  test("another chain's concept is not found", async () => {
    const { yoga } = await makeChain(server);
    expect(await refusalOf({ conceptId: yoga.id })).toMatchObject({ status: 404 });
  });

  test('nobody else can change a plan, shared or deleted, not even an admin', async () => {
    const [shared, deleted] = [await addPlan(maja, { shared: true }), await addPlan(maja)];
    await maja.delete(`/plans/${deleted.id}`);

    for (const other of [hugo, chain.admin]) {
      for (const plan of [shared, deleted]) {
        const path = `/plans/${plan.id}`;
        expect((await other.send('PUT', path, editOf(plan, { title: 'Mine' }))).status).toBe(404);
        expect((await other.send('DELETE', path)).status).toBe(404);
      }
    }
    expect(titles(await maja.get('/plans'))).toEqual(['Hill intervals']);
  });
});

describe('the session bank', () => {
  const search = async (query: Record<string, string>) =>
    titles(await maja.get(`/bank?${new URLSearchParams(query)}`));

  test('it holds the shared plans of the whole chain, and no others', async () => {
    const stranger = await (await makeChain(server)).addMember('Stranger');
    const shared = await addPlan(hugo, { title: 'Alpine stage', shared: true });
    const hidden = [await addPlan(hugo), await addPlan(stranger, { shared: true })];

    expect(await maja.get('/bank')).toMatchObject([
      { id: shared.id, ownerName: 'Hugo Ek', totalMinutes: 45, blockMinutes: [10, 20, 15] },
    ]);
    expect((await maja.get(`/plans/${shared.id}`)).blocks).toEqual(shared.blocks);
    expect(await search({ concept: stranger.conceptIds[0] })).toEqual([]);
    for (const { id } of hidden) {
      expect((await maja.send('GET', `/plans/${id}`)).status).toBe(404);
      expect((await maja.send('POST', `/plans/${id}/copy`)).status).toBe(404);
    }

    await editPlan(hugo, shared, { shared: false });
    expect(await maja.get('/bank')).toEqual([]);
  });

  test('it is filtered by concept and by any part of the title, taken literally', async () => {
    for (const title of ['Överkropp', '100% puls', 'a_b', 'upp\\ner', 'Kväll']) {
      await addPlan(hugo, { title, shared: true });
    }
    const flow = await addPlan(hugo, { title: 'Flow', shared: true, conceptId: chain.yoga.id });
    await editPlan(hugo, flow, { title: 'Kvällsflow' });

    expect(await search({ q: 'över' })).toEqual(['Överkropp']);
    expect(await search({ q: ' O\u0308VERK ' })).toEqual(['Överkropp']);
    expect(await search({ q: '%' })).toEqual(['100% puls']);
    expect(await search({ q: 'puls 100' })).toEqual(['100% puls']);
    expect(await search({ q: 'puls kväll' })).toEqual([]);
    expect(await search({ q: '_' })).toEqual(['a_b']);
    expect(await search({ q: '\\' })).toEqual(['upp\\ner']);
    expect(await search({ q: 'KVÄLL', concept: chain.yoga.id })).toEqual(['Kvällsflow']);
    expect(await search({ q: '', concept: '' })).toHaveLength(6);
  });

  test('pages neither skip nor repeat plans with the same time, while more are shared', async () => {
    const updatedAt = hoursFromNow(-1);
    const ids = [];
    for (let count = 0; count < 35; count++) {
      ids.push((await addPlan(hugo, { shared: true, updatedAt })).id);
    }

    const first = await maja.get('/bank');
    await addPlan(hugo, { shared: true });
    const second = await maja.get(`/bank?before=${updatedAt}&beforeId=${first.at(-1).id}`);

    expect(first).toHaveLength(30);
    expect([...first, ...second].map((entry) => entry.id)).toEqual(ids.sort().reverse());
  });

  test('a copy is private, and outlives edits to the original and its deletion', async () => {
    const original = await addPlan(hugo, { shared: true });

    const copy = await maja.post(`/plans/${original.id}/copy`);
    await editPlan(hugo, original, { title: 'Rewritten', blocks: [block('Other')] });
    await hugo.delete(`/plans/${original.id}`);

    expect(copy).toMatchObject({
      ownerId: maja.id,
      shared: false,
      copiedFromId: original.id,
      blocks: original.blocks,
    });
    expect(await maja.get('/plans')).toEqual([copy]);
    expect(await maja.get('/bank')).toEqual([]);
  });

  test('a copy that is retried with its key is made once', async () => {
    const { id } = await addPlan(hugo, { shared: true });
    const copy = () => maja.send('POST', `/plans/${id}/copy`, {}, { 'Idempotency-Key': id });

    await Promise.all([copy(), copy()]);

    expect(await maja.get('/plans')).toHaveLength(1);
  });
});
