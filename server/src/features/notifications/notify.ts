import type { InboxNotice } from '@inhopp/contract/notifications';
import type { Transaction } from '../../platform/database/database';
import { jsonb, prepared, sql } from '../../platform/database/sql';
import { job } from '../../platform/jobs/worker';
import { noticeDetails, pushOfNotice, type NoticeDetails } from './noticePush';
import { pushToPhone } from './phoneJobs';

export type NewNotice = { userId: string } & Pick<
  InboxNotice,
  'kind' | 'actorId' | 'session' | 'count'
>;

/** Callers may hand over a whole Session, with its room and plan title. */
function idsOnly({ session, ...notice }: NewNotice): NewNotice {
  if (!session) return { ...notice, session };
  const { id, gymId, conceptId, start } = session;
  return { ...notice, session: { id, gymId, conceptId, start } };
}

/** Puts the notices in their inboxes and, once the transaction commits, pushes the wanted ones. */
export async function notify(tx: Transaction, notices: NewNotice[]): Promise<void> {
  if (notices.length === 0) return;
  const rows = await tx.all<NoticeDetails>(prepared`
    with added as (
      insert into notifications (user_id, kind, actor_id, session, count)
      select * from jsonb_to_recordset(${jsonb(notices.map(idsOnly))})
        as given ("userId" uuid, kind text, "actorId" uuid, session jsonb, count integer)
      where (select active from users where id = given."userId")
      returning *
    )
    ${noticeDetails(sql`added`)} order by n.position`);
  for (const row of rows) {
    const to = { userIds: [row.userId] };
    tx.publish(to, { type: 'notification', notification: row.notice });
    const push = pushOfNotice(row);
    if (!push) continue;
    tx.publish(to, { type: 'push', push });
    for (const signInId of row.signInIds) {
      tx.jobs.push(job(pushToPhone, { signInId, noticeId: push.id }));
    }
  }
}
