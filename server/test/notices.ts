import { randomUUID } from 'node:crypto';
import { notify, type NewNotice } from '../src/features/notifications/notify';
import type { TestChain } from './chain';
import type { TestServer } from './server';

/** Unless told otherwise, the admin assigned them spinning on Tuesday 12 January 2027 at 18:00. */
export const noticeFor = (
  chain: TestChain,
  user: { id: string },
  fields: object = {},
): NewNotice => ({
  userId: user.id,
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
