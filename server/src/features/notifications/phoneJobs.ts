import { sql } from '../../platform/database/sql';
import { job, type JobKind } from '../../platform/jobs/worker';
import { deviceOf, dropDeadToken, phoneSignIns } from './devices';
import { recipients, unreadMessagePush } from './messagePush';
import { unreadNoticePush } from './noticePush';

type Delivery = { signInId: string } & ({ noticeId: string } | { messageId: string });

/**
 * One push to one phone, so that a retry repeats nothing elsewhere. Each try reads everything
 * afresh: by then the phone may have changed hands, or the news may have been read.
 */
export const pushToPhone: JobKind<Delivery> = {
  name: 'push to a phone',
  async run(delivery, { db, log, pushSenders }, deadline) {
    const device = await deviceOf(db, delivery.signInId);
    const sender = device && pushSenders[device.platform];
    if (!sender) return;
    const push = await ('noticeId' in delivery
      ? unreadNoticePush(db, delivery.noticeId)
      : unreadMessagePush(db, delivery.messageId, device.userId));
    if (!push) return;
    const outcome = await sender.send(device.token, push, deadline);
    if (outcome === 'dead token') await dropDeadToken(db, device.token);
    else if (outcome !== 'sent') log.warn({ reason: outcome.refused }, 'A push was refused');
  },
};

/** Spares the sender of a message from waiting while a job is written for every phone. */
export const pushToChannel: JobKind<{ messageId: string }> = {
  name: 'push to a channel',
  async run({ messageId }, { db, pushSenders }) {
    if (!pushSenders.ios && !pushSenders.android) return;
    const signInIds = await db.column<string>(
      sql`select unnest(array(${phoneSignIns})) ${recipients(messageId)}`,
    );
    return signInIds.map((signInId) => job(pushToPhone, { signInId, messageId }));
  },
};
