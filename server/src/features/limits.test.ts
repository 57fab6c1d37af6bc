import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { limits } from '@inhopp/contract/limits';
import { expect, onTestFinished, test, vi } from 'vitest';
import { inDays, makeChain, password, timezone } from '../../test/chain';
import { addPlan, planInput } from '../../test/plans';
import {
  everyCall,
  fieldNames,
  formOf,
  furnishChain,
  sampleOf,
  sendSample,
} from '../../test/samples';
import { useServer } from '../../test/server';
import { sql } from '../platform/database/sql';

const server = useServer();
const reached = (quota: string) => ({
  status: 409,
  code: 'limit_reached',
  quota,
  limit: limits[quota],
});
const series = (count: number) => sql`generate_series(1, ${count}::int) n`;

test('no call normalises a text that is far too long', async () => {
  const chain = await furnishChain(server);
  const long = 'a' + '\u0301'.repeat(10_000) + '\u0316'.repeat(10_000);
  const normalize = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalize.mockRestore());
  const values = [
    long,
    [long],
    [{ title: long }],
    { names: [{ kind: 'gym', name: long, gymId: null, id: null }] },
  ];

  for (const call of everyCall.filter(({ body }) => body)) {
    const sample = sampleOf(call, chain);
    for (const name of fieldNames(call)) {
      for (const value of values) {
        const input = { ...sample.input, [name]: value };
        expect((await sendSample(chain.admin, call, { ...sample, input })).status).toBeLessThan(
          500,
        );
        const longest = Math.max(...normalize.mock.contexts.map((text) => String(text).length));
        expect.soft(longest, `${call.key} ${name}`).toBeLessThan(long.length);
        normalize.mockClear();
      }
    }
  }
  const { issues } = await server.client().refusal('POST', '/setup', { name: long });
  expect(issues).toContainEqual(expect.objectContaining({ path: 'name', code: 'too_big' }));
});

test('a deeply nested body is refused, also with an Idempotency-Key', async () => {
  const nested = '['.repeat(30_000) + ']'.repeat(30_000);
  const { status } = await server
    .client()
    .send('POST', '/setup', nested, { 'Idempotency-Key': randomUUID() });
  expect(status).toBe(400);
});

test('a name of invisible characters counts as empty', async () => {
  const { admin } = await makeChain(server);
  for (const name of ['\u200B', '\u3164 \u2800', '\u0301\u202E']) {
    expect((await admin.refusal('PATCH', '/me', { name })).issues).toMatchObject([
      { code: 'too_small' },
    ]);
  }
  expect(await admin.patch('/me', { name: '🏋️‍♀️' })).toMatchObject({ name: '🏋️‍♀️' });
});

test("a coach's plans have a size in all, and at it a plan can still be shortened", async () => {
  const coach = await (await makeChain(server)).addMember('Maja Lind');
  const block = { title: 'Backe', minutes: 1, notesHtml: 'x'.repeat(limits.blockNotes) };
  const blocks = Array(limits.blocks).fill(block);
  const first = await addPlan(coach, { blocks, shared: true });
  const copy = () => coach.refusal('POST', `/plans/${first.id}/copy`);
  for (let plans = 1; plans < 69; plans++) expect((await copy()).status).toBe(200);

  expect(await copy()).toMatchObject(reached('planMegabytes'));
  const another = await coach.refusal(
    'PUT',
    `/plans/${randomUUID()}`,
    planInput(coach, { blocks }),
  );
  expect(another).toMatchObject(reached('planMegabytes'));
  await coach.put(
    `/plans/${first.id}`,
    planInput(coach, { baseUpdatedAt: first.updatedAt, shared: true }),
  );
  expect((await copy()).status).toBe(200);
});

test('plans, time away, events, gyms and concepts each have a greatest number', async () => {
  const { id, admin, gym, addMember } = await makeChain(server);
  const coach = await addMember('Maja Lind');
  const plan = await addPlan(coach, { shared: true });
  for (const statement of [
    sql`insert into plans select (jsonb_populate_record(p, jsonb_build_object('id', gen_random_uuid()))).*
      from plans p, ${series(limits.plans - 2)} where p.id = ${plan.id}`,
    sql`insert into time_away (user_id, first_day, last_day)
      select ${coach.id}, current_date + 20 + n, current_date + 20 + n from ${series(limits.timeAway - 1)}`,
    sql`insert into events (gym_id, title, starts_at, ends_at, place, description)
      select ${gym.id}, n, now(), now() + interval '1 day', '', '' from ${series(limits.events - 1)}`,
    sql`insert into gyms (chain_id, name, timezone)
      select ${id}, n, ${timezone} from ${series(limits.gyms - 3)}`,
    sql`insert into concepts (chain_id, name, color, icon)
      select ${id}, n, 'blue', 'run' from ${series(limits.concepts - 3)}`,
  ]) {
    await server.db.run(statement);
  }
  const event = { gymId: gym.id, title: 'Fest', startTime: '18:00', endTime: '19:00' };
  const adders = {
    plans: () => coach.refusal('POST', `/plans/${plan.id}/copy`),
    timeAway: (day: string) => coach.refusal('POST', '/me/time-away', { from: day, to: day }),
    events: (date: string) => admin.refusal('POST', '/events', { ...event, date, endDate: date }),
    gyms: (name: string) => admin.refusal('POST', '/admin/gyms', { name, timezone }),
    concepts: (name: string) => admin.refusal('POST', '/admin/concepts', { name }),
  };
  for (const [quota, add] of Object.entries(adders)) {
    expect(await add(inDays(3)), quota).toMatchObject({ status: 200 });
    expect(await add(inDays(5))).toMatchObject(reached(quota));
  }
});

test('time away that overlaps becomes one period', async () => {
  const coach = await (await makeChain(server)).addMember('Maja Lind');
  const range = (from: number, to: number) => ({ from: inDays(from), to: inDays(to) });
  const { id } = await coach.post('/me/time-away', range(3, 5));
  for (const days of [range(3, 5), range(10, 12), range(14, 14), range(5, 10)]) {
    await coach.post('/me/time-away', days);
  }
  const tooLong = await coach.refusal('POST', '/me/time-away', range(12, 410));
  expect(tooLong.code).toBe('range_too_long');
  expect(await coach.get('/me/time-away')).toMatchObject([{ id, ...range(3, 12) }, range(14, 14)]);
});

test('a user can open only so many sockets, and others are not affected', async () => {
  const { admin, addMember } = await makeChain(server);
  const coach = await addMember('Maja Lind');
  const tries = await Promise.allSettled(
    Array.from({ length: limits.sockets + 5 }, () => coach.socket()),
  );
  const open = tries.flatMap((each) => (each.status === 'fulfilled' ? each.value : []));
  expect(open).toHaveLength(limits.sockets);
  await expect(coach.socket()).rejects.toThrow('429');
  await admin.socket();

  await open[0].close();
  await vi.waitFor(() => coach.socket());
});

test('one sign-in too many ends the one that has been unused for longest', async () => {
  const { admin } = await makeChain(server);
  await server.db.run(sql`
    insert into sign_ins (token_hash, user_id)
    select gen_random_uuid(), ${admin.id} from ${series(limits.signIns - 1)}`);
  await admin.get('/me');
  const { token } = await server.client().post('/auth/login', { email: admin.email, password });
  await server.client(token).get('/me');
  expect((await admin.refusal('GET', '/me')).code).toBe('signed_out');
});

test("a user's writes are limited by their size, and reading goes on", async () => {
  const { admin, addMember } = await makeChain(server);
  const coach = await addMember('Maja Lind');
  const large = JSON.stringify({ name: 'Maja' }).padEnd(99 * limits.writeBytes);
  for (let used = 0; used < limits.writesPerHour; used += 100) await coach.patch('/me', large);

  const { status, headers } = await coach.send('PATCH', '/me', { name: 'Maja Berg' });
  expect([status, Number(headers.get('Retry-After')) > 0]).toEqual([429, true]);
  expect(await coach.get('/me')).toMatchObject({ name: 'Maja' });
  await admin.patch('/me', { name: 'Astrid' });
});

test('uploads that are given up leave their places to the next', async () => {
  const { admin } = await makeChain(server);
  const headers = {
    Authorization: `Bearer ${admin.token}`,
    'Content-Type': 'multipart/form-data; boundary=x',
    'Content-Length': 1000,
  };
  const stalled = Array.from({ length: limits.uploadsAtOnce * 3 }, () =>
    request(`${server.url}/uploads`, { method: 'POST', headers }).on('error', () => {}),
  );
  await Promise.all(stalled.map((each) => new Promise((sent) => each.write('--x', sent))));
  await admin.get('/me');

  const next = admin.refusal('POST', '/uploads', formOf('text'));
  for (const each of stalled) each.destroy();
  expect((await next).code).toBe('not_an_image');
});
