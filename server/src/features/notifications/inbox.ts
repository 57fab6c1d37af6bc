import { limits } from '@inhopp/contract/limits';
import type { InboxNotice, NoticeItem } from '@inhopp/contract/notifications';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { limit, prepared, sql, type Sql } from '../../platform/database/sql';
import { jsonList, type JsonText } from '../../platform/http/jsonText';
import { found } from '../../platform/problem';
import type { Services } from '../../platform/services';

/** An InboxNotice, from `notifications n`. */
export const noticeJson = sql`(
  select row_to_json(notice) from (
    select n.id, n.kind, n.actor_id as "actorId", n.session, n.count, n.session_ids as "sessionIds",
      n.parts, n.removal, n.away, n.read, iso(n.created_at) as "createdAt",
      case n.count when 1 then nullif(n.items #>> '{0,was,start}', n.session ->> 'start') end
        as "previousStart"
  ) notice)`;

const positionOf = (userId: string, id: string): Sql =>
  prepared`select position from notifications where id = ${id} and user_id = ${userId}`;

export async function readInbox(db: Queries, userId: string, before?: string): Promise<JsonText> {
  const notices = await db.column<string>(prepared`
    select ${noticeJson}::text from notifications n
    where n.user_id = ${userId} ${before ? sql`and n.position < (${positionOf(userId, before)})` : sql``}
    order by n.position desc ${limit(limits.inboxPage)}`);
  return jsonList(notices);
}

/** A notice, and each of its sessions as it is now. */
export async function readNotice(
  db: Queries,
  caller: Member,
  id: string,
): Promise<{ notice: InboxNotice; items: NoticeItem[] }> {
  return found(
    await db.optional<{ notice: InboxNotice; items: NoticeItem[] }>(prepared`
      select ${noticeJson} as notice, (
        select coalesce(jsonb_agg(item || jsonb_build_object('session', (
          select record from sessions
          where id = (item ->> 'id')::uuid and array[gym_id] <@ ${caller.gymIds}
        )) order by place), '[]')
        from jsonb_array_elements(n.items) with ordinality as items (item, place)
      ) as items
      from notifications n where n.id = ${id} and n.user_id = ${caller.id}`),
  );
}

export function countUnread(db: Queries, userId: string): Promise<{ unread: number }> {
  return db.one(
    prepared`select count(*) as unread from notifications where user_id = ${userId} and not read`,
  );
}

/** "Mark all" names the newest that the user saw, so one that arrives meanwhile stays unread. */
export async function markRead(
  tx: Transaction,
  userId: string,
  id: string,
  andOlder: boolean,
): Promise<void> {
  const { position } = found(await tx.optional<{ position: number }>(positionOf(userId, id)));
  const ids = await tx.column<string>(prepared`
    update notifications set read = true
    where user_id = ${userId} and not read and position between ${andOlder ? 0 : position} and ${position}
    returning id`);
  if (ids.length > 0) tx.publish({ userIds: [userId] }, { type: 'notifications_read', ids });
}

export async function dropOldNotices({ db }: Services): Promise<void> {
  await db.run(prepared`
    delete from notifications where created_at < now() - make_interval(days => ${limits.inboxDays})`);
}
