import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { makeChain } from '../../../test/chain';
import { noticeFor, tell } from '../../../test/notices';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';
import { notify } from './notify';

const server = useServer();

async function setUp() {
  const chain = await makeChain(server);
  const maja = await chain.addMember('Maja Lind');
  const numbered = (length: number) =>
    Array.from({ length }, (_, index) => noticeFor(chain, maja, { count: index + 1 }));
  return { chain, maja, numbered };
}

test('a notice reaches its own inbox and socket, and holds ids only', async () => {
  const { chain, maja } = await setUp();
  const socket = await maja.socket();
  const { session } = noticeFor(chain, maja);

  await tell(server, noticeFor(chain, maja, { session: { ...session, room: 'Studio 1' } }));

  const inbox = await maja.get('/notifications');
  expect(inbox).toMatchObject([{ kind: 'assigned', actorId: chain.admin.id, read: false }]);
  expect(inbox[0].session).toEqual(session);
  expect((await socket.waitFor('notification')).notification).toEqual(inbox[0]);
  expect(await chain.admin.get('/notifications')).toEqual([]);
});

test('a transaction that fails tells nobody', async () => {
  const { chain, maja } = await setUp();
  const socket = await maja.socket();

  const failing = server.db.transaction(async (tx) => {
    await notify(tx, [noticeFor(chain, maja, { kind: 'cancelled' })]);
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  await tell(server, noticeFor(chain, maja));

  expect((await socket.waitFor('push')).push.subject.notice.kind).toBe('assigned');
  expect(await maja.get('/notifications')).toHaveLength(1);
});

test('deleted and deactivated people are passed over', async () => {
  const { chain, maja } = await setUp();
  const erik = await chain.addMember('Erik Berg');
  await server.db.run(sql`update users set active = false where id = ${erik.id}`);

  await tell(server, ...[erik, { id: randomUUID() }, maja].map((user) => noticeFor(chain, user)));

  const told = await server.db.column(
    sql`select user_id from notifications where actor_id = ${chain.admin.id}`,
  );
  expect(told).toEqual([maja.id]);
});

test('pages hold every notice once, newest first, while more arrive', async () => {
  const { chain, maja, numbered } = await setUp();
  await tell(server, ...numbered(120));

  const counts = [];
  for (let page = await maja.get('/notifications'); page.length > 0;) {
    expect(page.length).toBeLessThanOrEqual(50);
    counts.push(...page.map((notice) => notice.count));
    await tell(server, noticeFor(chain, maja));
    page = await maja.get(`/notifications?before=${page.at(-1).id}`);
  }

  expect(counts).toEqual(
    numbered(120)
      .map(({ count }) => count)
      .reverse(),
  );
  expect(await maja.get('/notifications/unread')).toEqual({ unread: 123 });
});

test('reading one tells my other devices', async () => {
  const { maja, numbered } = await setUp();
  await tell(server, ...numbered(3));
  const otherDevice = await maja.socket();
  const [, middle] = await maja.get('/notifications');

  await maja.post(`/notifications/${middle.id}/read`);

  expect(await otherDevice.waitFor('notifications_read')).toMatchObject({ ids: [middle.id] });
  expect((await maja.get('/notifications')).map(({ read }) => read)).toEqual([false, true, false]);
});

test('marking all as read spares one that arrived meanwhile, and other inboxes', async () => {
  const { chain, maja, numbered } = await setUp();
  await tell(server, noticeFor(chain, chain.admin), ...numbered(60));
  const [newestSeen] = await maja.get('/notifications');
  await tell(server, noticeFor(chain, maja));

  await maja.post(`/notifications/${newestSeen.id}/read`, { andOlder: true });

  expect(await maja.get('/notifications/unread')).toEqual({ unread: 1 });
  expect(await chain.admin.get('/notifications/unread')).toEqual({ unread: 1 });
});

test("a colleague's notice cannot be marked or paged from", async () => {
  const { chain, maja } = await setUp();
  await tell(server, noticeFor(chain, chain.admin), noticeFor(chain, maja));
  const [{ id }] = await maja.get('/notifications');

  expect(await chain.admin.refusal('POST', `/notifications/${id}/read`)).toMatchObject({
    status: 404,
  });
  expect(await chain.admin.get(`/notifications?before=${id}`)).toEqual([]);
});

test('notices go after 90 days', async () => {
  const { maja, numbered } = await setUp();
  await tell(server, ...numbered(2));
  await server.db.run(sql`
    update notifications set created_at = now() - make_interval(days => 93 - 2 * count)
    where user_id = ${maja.id}`);

  await server.stop();
  await server.start();

  await expect.poll(() => maja.get('/notifications')).toMatchObject([{ count: 2 }]);
});
