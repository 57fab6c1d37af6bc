import { askKinds } from '@inhopp/contract/noticePath';
import type { InboxNotice, NoticeItem, NoticeKind } from '@inhopp/contract/notifications';
import { difference, groupBy, pick, uniq } from 'es-toolkit';
import type { Transaction } from '../../platform/database/database';
import { jsonb, prepared, sql, type Sql } from '../../platform/database/sql';
import { recipientColumns, type Recipient } from './noticePush';

export interface NewNotice extends Pick<
  InboxNotice,
  'kind' | 'actorId' | 'session' | 'count' | 'removal' | 'away'
> {
  /** Each gets a copy. */
  userIds: string[];
  /** Soonest first. By default `session` alone. */
  items?: Omit<NoticeItem, 'session'>[];
  parts?: InboxNotice['parts'];
}

function toRow({ session, ...notice }: NewNotice): Required<NewNotice> & { sessionIds: string[] } {
  const { kind, count } = notice;
  const { items = session ? [{ id: session.id, kind }] : [] } = notice;
  return {
    parts: session ? [{ kind, count }] : [],
    removal: null,
    away: null,
    ...notice,
    items,
    sessionIds: items.map(({ id }) => id),
    // Callers may hand over a whole Session, with its room and plan title.
    session: session && pick(session, ['id', 'gymId', 'conceptId', 'start']),
  };
}

/** One user's copy of a notice. */
export type Copy = Recipient & { id: string };

/**
 * `with` queries that store a copy for each active user, and leave those rows in `added`. `given`
 * has each notice once, with the columns of `notifications` and its `copies`.
 */
export const insertNotices = (notices: NewNotice[]): Sql => sql`
  given as (
    select *, "actorId" as actor_id, "sessionIds" as session_ids, null as id, false as read,
      now() as created_at
    from jsonb_to_recordset(${jsonb(notices.map(toRow))}) as notice (
      "userIds" uuid[], kind text, "actorId" uuid, session jsonb, count integer, "sessionIds" uuid[],
      items jsonb, parts jsonb, removal jsonb, away jsonb
    ), lateral (
      select json_agg(copy) as copies, array_agg(id) as ids, array_agg("userId") as user_ids from (
        select gen_random_uuid() as id, ${recipientColumns}
        from users u where u.id = any("userIds") and u.active
      ) copy having count(*) > 0
    ) copies
  ), added as (
    insert into notifications (
      id, user_id, kind, actor_id, session, count, session_ids, items, parts, removal, away)
    select unnest(ids), unnest(user_ids), kind, actor_id, session, count, session_ids, items, parts,
      removal, away
    from given returning id, user_id, kind, actor_id
  )`;

function publishStale(tx: Transaction, userIds: string[]): void {
  if (userIds.length > 0) tx.publish({ userIds: uniq(userIds) }, { type: 'notifications_stale' });
}

/** Takes back the rows of `notifications n` that meet the condition, with their unsent pushes. */
export async function removeNotices(tx: Transaction, condition: Sql): Promise<void> {
  const removed = await tx.all<{ userId: string; ids: string[] }>(prepared`
    with removed as (delete from notifications n where ${condition} returning id, user_id)
    select user_id, array_agg(id) as ids from removed group by user_id`);
  for (const { userId, ids } of removed)
    tx.publish({ userIds: [userId] }, { type: 'notifications_removed', ids });
}

/** Within each group, the latest news of a session makes the earlier news of it obsolete. */
const replaceable: NoticeKind[][] = [
  ['tagged', 'coach_needed', 'request_moved'],
  ['uncovered'],
  ['all_declined'],
  ['take_undone'],
];

export const mayReplaceEarlier = (notice: NewNotice): boolean =>
  (notice.parts ?? [notice]).some(({ kind }) => replaceable.some((kinds) => kinds.includes(kind)));

/** Takes back the requests and alerts that concern only these deleted sessions. */
export const removeAsksAbout = (tx: Transaction, sessionIds: string[]): Promise<void> =>
  removeNotices(
    tx,
    sql`n.id = any(array(select id from notifications where session_ids[1] = any(${sessionIds})))
      and n.session_ids <@ ${sessionIds}
      and n.kind = any(${[...askKinds, 'request_moved', 'uncovered', 'all_declined', 'swap_opened']})`,
  );

interface Earlier {
  id: string;
  userId: string;
  /** Of the new notice that replaces it. */
  index: number;
  isSame: boolean;
}

/**
 * Removes the earlier notices that these make obsolete, and returns those that should be added.
 * One that only repeats an unread notice of the last hour is left out, so that it alerts only once.
 */
export async function replaceEarlier(tx: Transaction, notices: NewNotice[]): Promise<NewNotice[]> {
  const repeats = notices.map(toRow).flatMap(({ userIds, actorId, session, items }, index) =>
    replaceable.flatMap((kinds) => {
      const ids = items.filter(({ kind }) => kinds.includes(kind)).map(({ id }) => id);
      return ids.length > 0 ? { index, userIds, actorId, session, items, kinds, ids } : [];
    }),
  );
  const earlier = await tx.all<Earlier>(prepared`
    select n.id, n.user_id, given.index, not n.read and n.created_at > now() - interval '1 hour'
      and n.session = given.session and n.items = given.items
      and (n.kind not in ('tagged', 'uncovered') or n.actor_id is not distinct from given."actorId")
      as is_same
    from jsonb_to_recordset(${jsonb(repeats)}) as given (
      index integer, "userIds" uuid[], "actorId" uuid, session jsonb, items jsonb, kinds text[],
      ids uuid[]
    ), unnest(given.ids) session_id, lateral (
      select * from notifications where session_ids[1] = session_id offset 0
    ) n
    where array[n.user_id] <@ given."userIds"
      and n.kind = any(given.kinds) and jsonb_array_length(n.parts) = 1
      and n.session_ids <@ given.ids and n.count = cardinality(n.session_ids)`);
  const obsolete = earlier.filter(({ isSame }) => !isSame).map(({ id }) => id);
  if (obsolete.length > 0) await removeNotices(tx, sql`n.id = any(${obsolete})`);
  const repeated = groupBy(
    earlier.filter(({ isSame }) => isSame),
    ({ index }) => index,
  );
  return notices.map((notice, index) => ({
    ...notice,
    userIds: difference(notice.userIds, repeated[index]?.map(({ userId }) => userId) ?? []),
  }));
}

/** Notices hold instants. Those of a gym's coming sessions must show the same hour in a new zone. */
export async function keepNoticeTimes(
  tx: Transaction,
  gym: { id: string; chainId: string; timezone: string },
  newTimezone: string,
): Promise<void> {
  const isComing = (session: Sql): Sql =>
    sql`${session} ->> 'gymId' = ${gym.id} and (${session} ->> 'start')::timestamptz > now()`;
  const shifted = (instant: Sql): Sql =>
    sql`iso((${instant})::timestamptz at time zone ${gym.timezone} at time zone ${newTimezone})`;
  const converted = (session: Sql): Sql => sql`
    case when ${isComing(session)} then ${session} || jsonb_strip_nulls(jsonb_build_object(
      'start', ${shifted(sql`${session} ->> 'start'`)}, 'end', ${shifted(sql`${session} ->> 'end'`)}))
    else ${session} end`;
  const userIds = await tx.column<string>(sql`
    update notifications n set session = ${converted(sql`n.session`)}, items = (
      select jsonb_agg(jsonb_strip_nulls(
        item || jsonb_build_object('was', ${converted(sql`(item -> 'was')`)})) order by place)
      from jsonb_array_elements(n.items) with ordinality as items (item, place))
    where n.user_id in (select id from users where chain_id = ${gym.chainId}) and n.items <> '[]'
      and (${isComing(sql`n.session`)} or n.items @> ${jsonb([{ was: { gymId: gym.id } }])})
    returning user_id`);
  publishStale(tx, userIds);
}
