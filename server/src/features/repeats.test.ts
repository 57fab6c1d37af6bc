import { randomUUID } from 'node:crypto';
import { limits, type Quota } from '@inhopp/contract/limits';
import { expect, onTestFinished, test } from 'vitest';
import { inDays, makeChain } from '../../test/chain';
import { addPlan } from '../../test/plans';
import { formOf } from '../../test/samples';
import { gymSessions } from '../../test/schedule';
import { useServer } from '../../test/server';
import { sql } from '../platform/database/sql';
import { limitWrites } from '../platform/http/userLimits';

const server = useServer();

/** Lowers a limit for one test, and gives the refusal past it. */
function lower(quota: Quota, limit: number) {
  const usual = limits[quota];
  Object.assign(limits, { [quota]: limit });
  onTestFinished(() => void Object.assign(limits, { [quota]: usual }));
  return { status: 409, code: 'limit_reached', quota, limit };
}

const invite = (gymId: string, email = `${randomUUID()}@example.com`) => ({
  name: 'Hugo Ek',
  email,
  gymIds: [gymId],
  conceptIds: [],
});

test('at the limit on accounts, a colleague can still be invited to another gym', async () => {
  const { admin, gym, otherGym } = await makeChain(server);
  const refusal = lower('staff', 2);
  const { user } = await admin.post('/admin/coaches', invite(gym.id));
  expect(await admin.refusal('POST', '/admin/coaches', invite(gym.id))).toMatchObject(refusal);
  await admin.post('/admin/coaches', invite(otherGym.id, user.email));
  expect(await admin.get('/admin/coaches')).toHaveLength(2);
});

test('a series that would give a gym too many sessions is refused whole', async () => {
  const chain = await makeChain(server);
  const refusal = lower('sessions', 3);
  const twoWeeks = chain.sessionInput({ repeatUntil: inDays(14) });
  await chain.admin.post('/sessions', twoWeeks);
  expect(await chain.admin.refusal('POST', '/sessions', { ...twoWeeks, room: 'B' })).toMatchObject(
    refusal,
  );
  await chain.addSession({ room: 'C' });
  await chain.addSession({ gymId: chain.otherGym.id });
  expect(await gymSessions(chain)).toHaveLength(3);
});

test('closing too many days closes none, and cancels nothing', async () => {
  const chain = await makeChain(server);
  const refusal = lower('closedDays', 3);
  const session = await chain.addSession();
  const close = (from: number, to: number) =>
    chain.admin.refusal('POST', '/admin/closures', {
      gymId: chain.gym.id,
      from: inDays(from),
      to: inDays(to),
    });
  expect((await close(1, 3)).status).toBe(200);
  expect((await close(2, 3)).status).toBe(200);
  expect(await close(7, 7)).toMatchObject(refusal);
  expect(await gymSessions(chain)).toEqual([session]);
});

test.for([
  ['new-passwords', limits.newPasswordsPerHour, 'POST /admin/coaches', invite],
  ['exports', limits.exportsPerHour, 'GET /me/export', undefined],
  ['test-mails', limits.testMailsPerHour, 'POST /admin/status/test-mail', undefined],
  ['daily-uploads', limits.imagesPerDay, 'POST /uploads', () => formOf('text')],
] as const)('%s are limited to %i for each user', async ([name, limit, key, bodyFor]) => {
  const { admin, gym, addMember } = await makeChain(server);
  const [method, path] = key.split(' ');
  const call = (user = admin) => user.send(method, path, bodyFor?.(gym.id));
  const { status } = await call();
  expect(status).not.toBe(429);
  await server.db.run(
    sql`update rate_limits set points = ${limit - 1} where key like ${`${name}:%`}`,
  );

  expect((await call()).status).toBe(status);
  const refused = await call();
  expect([refused.status, Number(refused.headers.get('Retry-After')) > 60]).toEqual([429, true]);
  expect((await call(await addMember('Bo Berg', { role: 'admin' }))).status).toBe(status);
});

test('a large answer that is stored for a repeat counts as several writes', async () => {
  const coach = await (await makeChain(server)).addMember('Maja Lind');
  const block = { title: 'Backe', minutes: 1, notesHtml: 'x'.repeat(limits.blockNotes) };
  const plan = await addPlan(coach, { blocks: Array(limits.blocks).fill(block), shared: true });
  // Saving the plan counted as 16, so this leaves 8.
  await limitWrites(coach, (limits.writesPerHour - 25) * limits.writeBytes);
  const copy = () =>
    coach.send('POST', `/plans/${plan.id}/copy`, undefined, { 'Idempotency-Key': randomUUID() });
  expect([(await copy()).status, (await copy()).status]).toEqual([200, 429]);
});

test('repeats leave one device for a sign-in, and one calendar link', async () => {
  const coach = await (await makeChain(server)).addMember('Maja Lind');
  await Promise.all(
    [1, 2, 3].flatMap(() => [
      coach.post('/devices', { platform: 'android', token: randomUUID() }),
      coach.post('/me/calendar-link'),
    ]),
  );
  expect(await coach.get('/me/calendar-links')).toHaveLength(1);
  expect(await server.db.column(sql`select platform from device_tokens`)).toEqual(['android']);
});
