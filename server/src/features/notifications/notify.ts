import type { NoticeNames } from '@inhopp/contract/noticeWording';
import type { InboxNotice } from '@inhopp/contract/notifications';
import type { Transaction } from '../../platform/database/database';
import { prepared } from '../../platform/database/sql';
import { job } from '../../platform/jobs/worker';
import { queueForMail } from './mail/pending';
import { noticeWithNames, pushOfNotice, type NoticeDetails } from './noticePush';
import { pushToDevice } from './pushJobs';
import {
  insertNotices,
  mayReplaceEarlier,
  replaceEarlier,
  type Copy,
  type NewNotice,
} from './storeNotices';

function handOut(tx: Transaction, details: NoticeDetails): void {
  const to = { userIds: [details.userId] };
  tx.publish(to, { type: 'notification', notification: details.notice });
  const push = pushOfNotice(details);
  if (!push) return;
  tx.publish(to, { type: 'push', push });
  for (const signInId of details.signInIds) {
    tx.jobs.push(job(pushToDevice, { signInId, noticeId: push.id }));
  }
}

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
  const fresh = notices.some(mayReplaceEarlier) ? await replaceEarlier(tx, notices) : notices;
  const rows = await tx.all<NoticeNames & { notice: InboxNotice; copies: Copy[] }>(prepared`
    with ${insertNotices(fresh)}, ${queueForMail(causedBy)}
    select ${noticeWithNames}, n.copies from given n`);
  for (const { notice, copies, ...names } of rows) {
    for (const copy of copies)
      handOut(tx, { ...names, ...copy, notice: { ...notice, id: copy.id } });
  }
}
