import { sql } from '../../platform/database/sql';
import { job, type JobKind } from '../../platform/jobs/worker';
import { sendToDevice } from './devicePush';
import { deviceSignIns, devicesWhere } from './devices';
import { recipients, unreadMessagePush } from './messagePush';
import { unreadNoticePush } from './noticePush';

type Delivery = { signInId: string; waits?: number } & (
  { noticeId: string } | { messageId: string }
);

/** How often a service may tell one push to wait. */
const maxWaits = 12;

/**
 * One push to one device, so that a retry repeats nothing elsewhere. Each try reads everything
 * afresh: by then the device may have changed hands, or the news may have been read.
 */
export const pushToDevice: JobKind<Delivery> = {
  // Stored with the jobs that wait.
  name: 'push to a phone',
  async run(delivery, services, signal) {
    const { db } = services;
    const [device] = await devicesWhere(db, sql`s.id = ${delivery.signInId}`);
    if (!device) return;
    const push = await ('noticeId' in delivery
      ? unreadNoticePush(db, delivery.noticeId)
      : unreadMessagePush(db, delivery.messageId, device.userId));
    if (!push) return;
    const outcome = await sendToDevice(services, device, push, signal);
    const waits = (delivery.waits ?? 0) + 1;
    if (typeof outcome === 'string' || !outcome.waitSeconds || waits > maxWaits) return;
    return [{ ...job(pushToDevice, { ...delivery, waits }), afterSeconds: outcome.waitSeconds }];
  },
};

/** Spares the sender of a message from waiting while a job is written for every device. */
export const pushToChannel: JobKind<{ messageId: string }> = {
  name: 'push to a channel',
  async run({ messageId }, { db }) {
    const signInIds = await db.column<string>(
      sql`select unnest(array(${deviceSignIns})) ${recipients(messageId)}`,
    );
    return signInIds.map((signInId) => job(pushToDevice, { signInId, messageId }));
  },
};
