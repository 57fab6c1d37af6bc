import type { Language } from '@inhopp/contract/choices';
import { wordNotice, type NoticeNames } from '@inhopp/contract/noticeWording';
import type { InboxNotice, Push, PushSwitches } from '@inhopp/contract/notifications';
import { isWanted } from '@inhopp/contract/pushSwitches';
import type { Queries } from '../../platform/database/queries';
import { sql, type Sql } from '../../platform/database/sql';
import type { UsersPush } from './devicePush';
import { deviceSignIns } from './devices';
import { noticeJson } from './inbox';

export interface Recipient {
  userId: string;
  language: Language;
  switches: PushSwitches | null;
  signInIds: string[];
}

/** A notice with all that it takes to push it. */
export interface NoticeDetails extends NoticeNames, Recipient {
  notice: InboxNotice;
}

/** A Recipient, from `users u`. */
export const recipientColumns = sql`
  u.id as "userId", u.language, array(${deviceSignIns}) as "signInIds",
  (select to_json(p) from notification_prefs p where p.user_id = u.id) as switches`;

/** The `notice` and its NoticeNames, from `notifications n`. */
export const noticeWithNames = sql`
  ${noticeJson} as notice, (select name from users where id = n.actor_id) as actor,
  (select name from users where id = (coalesce(n.removal, n.away) ->> 'coachId')::uuid) as coach,
  coalesce(
    (select name from concepts where id = (n.session ->> 'conceptId')::uuid),
    (select string_agg(name, ', ' order by name) from concepts
     where id in (select jsonb_array_elements_text(n.removal -> 'conceptIds')::uuid))) as concept,
  (select to_json(g) from gyms g where id = (n.session ->> 'gymId')::uuid) as gym`;

/** Selects the NoticeDetails for each of those rows of `notifications`. */
export const noticeDetails = (notifications: Sql): Sql => sql`
  select ${noticeWithNames}, ${recipientColumns}
  from ${notifications} n join users u on u.id = n.user_id and u.active`;

/** Undefined where the recipient has switched that kind off. */
export function pushOfNotice(row: NoticeDetails): Push | undefined {
  const { notice, userId, language, switches } = row;
  if (!isWanted(notice, switches)) return undefined;
  return {
    id: notice.id,
    ...wordNotice(notice, row, { id: userId, language }),
    subject: { notice },
  };
}

export async function unreadNoticePushes(db: Queries, noticeIds: string[]): Promise<UsersPush[]> {
  const rows = await db.all<NoticeDetails>(
    sql`${noticeDetails(sql`notifications`)} where n.id = any(${noticeIds}) and not n.read`,
  );
  return rows.flatMap((row) => {
    const push = pushOfNotice(row);
    return push ? { userId: row.userId, push } : [];
  });
}
