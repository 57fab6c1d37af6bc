import { uniq } from 'es-toolkit';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';
import { job, type JobKind } from '../../platform/jobs/worker';
import { sendToDevice, type UsersPush } from './devicePush';
import { deviceSignIns, devicesWhere } from './devices';
import { recipients, unreadMessagePushes } from './messagePush';
import { unreadNoticePushes } from './noticePush';

type Delivery = { signInId: string; waits?: number } & (
  { noticeId: string } | { messageId: string }
);

/** How often a service may tell one push to wait. */
const maxWaits = 12;

async function unreadPushes(
  db: Queries,
  deliveries: Delivery[],
  userIds: string[],
): Promise<UsersPush[]> {
  const noticeIds = deliveries.flatMap((each) => ('noticeId' in each ? each.noticeId : []));
  const messageIds = deliveries.flatMap((each) => ('messageId' in each ? each.messageId : []));
  const pushes = noticeIds.length > 0 ? await unreadNoticePushes(db, noticeIds) : [];
  for (const id of uniq(messageIds)) pushes.push(...(await unreadMessagePushes(db, id, userIds)));
  return pushes;
}

/**
 * One push to one device, so that a retry repeats nothing elsewhere. Each try reads everything
 * afresh: by then the device may have changed hands, or the news may have been read.
 */
export const pushToDevice: JobKind<Delivery> = {
  // Stored with the jobs that wait.
  name: 'push to a phone',
  async prepare(services, deliveries) {
    const { db } = services;
    const signInIds = deliveries.map(({ signInId }) => signInId);
    const devices = await devicesWhere(db, sql`s.id = any(${signInIds})`);
    const pushes = await unreadPushes(
      db,
      deliveries,
      devices.map(({ userId }) => userId),
    );
    return {
      async run(delivery, signal) {
        const id = 'noticeId' in delivery ? delivery.noticeId : delivery.messageId;
        const device = devices.find(({ signInId }) => signInId === delivery.signInId);
        const push = pushes.find(
          (each) => each.push.id === id && each.userId === device?.userId,
        )?.push;
        if (!device || !push) return;
        const outcome = await sendToDevice(services, device, push, signal);
        const waits = (delivery.waits ?? 0) + 1;
        if (typeof outcome === 'string' || !outcome.waitSeconds || waits > maxWaits) return;
        return [
          { ...job(pushToDevice, { ...delivery, waits }), afterSeconds: outcome.waitSeconds },
        ];
      },
    };
  },
};

/** Spares the sender of a message from waiting while a job is written for every device. */
export const pushToChannel: JobKind<{ messageId: string }> = {
  name: 'push to a channel',
  prepare: async ({ db }) => ({
    async run({ messageId }) {
      const signInIds = await db.column<string>(
        sql`select unnest(array(${deviceSignIns})) ${recipients(messageId)}`,
      );
      return signInIds.map((signInId) => job(pushToDevice, { signInId, messageId }));
    },
  }),
};
