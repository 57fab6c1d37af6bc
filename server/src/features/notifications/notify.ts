import type { Transaction } from '../../platform/database/database';
import { prepared, sql } from '../../platform/database/sql';
import { job } from '../../platform/jobs/worker';
import { queueForMail } from './mail/pending';
import { noticeDetails, pushOfNotice, type NoticeDetails } from './noticePush';
import { pushToDevice } from './pushJobs';
import { insertNotices, replaceEarlier, type NewNotice } from './storeNotices';

/**
 * Puts the notices in their inboxes and hands them to every route: the socket, each device's push
 * service, and mail, which leaves out the user who caused them. Nothing leaves before the commit.
 */
export async function notify(
  tx: Transaction,
  notices: NewNotice[],
  causedBy?: string | null,
): Promise<void> {
  if (notices.length === 0) return;
  const rows = await tx.all<NoticeDetails>(prepared`
    with ${insertNotices(await replaceEarlier(tx, notices))}, ${queueForMail(causedBy)}
    ${noticeDetails(sql`added`)} order by n.position`);
  for (const row of rows) {
    const to = { userIds: [row.userId] };
    tx.publish(to, { type: 'notification', notification: row.notice });
    const push = pushOfNotice(row);
    if (!push) continue;
    tx.publish(to, { type: 'push', push });
    for (const signInId of row.signInIds) {
      tx.jobs.push(job(pushToDevice, { signInId, noticeId: push.id }));
    }
  }
}
