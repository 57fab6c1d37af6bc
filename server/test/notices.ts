import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { notify } from '../src/features/notifications/notify';
import type { NewNotice } from '../src/features/notifications/storeNotices';
import { sql } from '../src/platform/database/sql';
import type { TestChain, TestMember } from './chain';
import type { TestServer } from './server';

/** Unless told otherwise, the admin assigned them spinning on Tuesday 12 January 2027 at 18:00. */
export const noticeFor = (
  chain: TestChain,
  user: { id: string },
  fields: object = {},
): NewNotice => ({
  userIds: [user.id],
  kind: 'assigned',
  actorId: chain.admin.id,
  session: {
    id: randomUUID(),
    gymId: chain.gym.id,
    conceptId: chain.spinning.id,
    start: '2027-01-12T17:00:00.000Z',
  },
  count: 1,
  ...fields,
});

export const tell = (server: TestServer, ...notices: NewNotice[]) =>
  server.db.transaction((tx) => notify(tx, notices));

/** Posts in a channel, and returns the message's id once it is stored. */
export async function say(sender: TestMember, channel: { id: string }, text: string) {
  const id = randomUUID();
  const socket = await sender.socket();
  socket.send({ type: 'message', channelId: channel.id, id, text });
  socket.send({ type: 'ping' });
  await socket.waitFor('pong');
  expect(socket.received('error')).toEqual([]);
  await socket.close();
  return id;
}

export const waitingJobs = (server: Pick<TestServer, 'db'>) =>
  server.db.column<any>(sql`select data from pgboss.job`);

/** The seconds that each queued job was told to wait. */
export const jobDelays = (server: Pick<TestServer, 'db'>) =>
  server.db.column(sql`select extract(epoch from start_after - created_on)::int from pgboss.job`);

/** Waits until no push is still to come, bringing retries forward to save time. */
export const jobsDone = (server: Pick<TestServer, 'db'>) =>
  expect
    .poll(async () => {
      const due = await server.db.run(
        sql`update pgboss.job set start_after = now() where state = 'retry' or start_after > now()`,
      );
      if (due > 0) server.db.queue.emit('added');
      return waitingJobs(server);
    })
    .toEqual([]);
