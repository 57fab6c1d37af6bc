import type { Transaction } from '../../platform/database/database';
import { prepared, sql } from '../../platform/database/sql';
import { job } from '../../platform/jobs/worker';
import { noticeDetails, pushOfNotice, type NoticeDetails } from './noticePush';
import { pushToDevice } from './pushJobs';
import { insertNotices, replaceEarlier, type NewNotice } from './storeNotices';

/** Puts the notices in their inboxes and, once the transaction commits, pushes the wanted ones. */
export async function notify(tx: Transaction, notices: NewNotice[]): Promise<void> {
  if (notices.length === 0) return;
  const rows = await tx.all<NoticeDetails>(prepared`
    with ${insertNotices(await replaceEarlier(tx, notices))}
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
