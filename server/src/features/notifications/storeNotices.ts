import { askKinds } from '@inhopp/contract/noticePath';
import type { InboxNotice, NoticeItem, NoticeKind } from '@inhopp/contract/notifications';
import { pick, uniq } from 'es-toolkit';
import type { Transaction } from '../../platform/database/database';
import { jsonb, prepared, sql, type Sql } from '../../platform/database/sql';

export interface NewNotice extends Pick<
  InboxNotice,
  'kind' | 'actorId' | 'session' | 'count' | 'removal' | 'away'
> {
  userId: string;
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

/** A `with` query that stores the notices of active users, and leaves their rows in `added`. */
export const insertNotices = (notices: NewNotice[]): Sql => sql`
  added as (
    insert into notifications (
      user_id, kind, actor_id, session, count, session_ids, items, parts, removal, away)
    select * from jsonb_to_recordset(${jsonb(notices.map(toRow))}) as given (
      "userId" uuid, kind text, "actorId" uuid, session jsonb, count integer, "sessionIds" uuid[],
      items jsonb, parts jsonb, removal jsonb, away jsonb)
    where (select active from users where id = given."userId")
    returning *
  )`;

function publishStale(tx: Transaction, userIds: string[]): void {
  if (userIds.length > 0) tx.publish({ userIds: uniq(userIds) }, { type: 'notifications_stale' });
}

/** Takes back the rows of `notifications n` that meet the condition, with their unsent pushes. */
export async function removeNotices(tx: Transaction, condition: Sql): Promise<void> {
  const removed = await tx.all<{ userId: string; ids: string[] }>(sql`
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

/** Takes back the requests and alerts that concern only these deleted sessions. */
export const removeAsksAbout = (tx: Transaction, sessionIds: string[]): Promise<void> =>
  removeNotices(
    tx,
    sql`n.session_ids[1] = any(${sessionIds}) and n.session_ids <@ ${sessionIds}
      and n.kind = any(${[...askKinds, 'request_moved', 'uncovered', 'all_declined', 'swap_opened']})`,
  );

/**
 * Removes the earlier notices that these make obsolete, and returns those that should be added.
 * One that only repeats an unread notice of the last hour is left out, so that it alerts only once.
 */
export async function replaceEarlier(tx: Transaction, notices: NewNotice[]): Promise<NewNotice[]> {
  const repeats = notices.map(toRow).flatMap(({ userId, actorId, session, items }, index) =>
    replaceable.flatMap((kinds) => {
      const ids = items.filter(({ kind }) => kinds.includes(kind)).map(({ id }) => id);
      return ids.length > 0 ? { index, userId, actorId, session, items, kinds, ids } : [];
    }),
  );
  if (repeats.length === 0) return notices;
  const earlier = await tx.all<{ id: string; index: number; isSame: boolean }>(prepared`
    select n.id, given.index, not n.read and n.created_at > now() - interval '1 hour'
      and n.session = given.session and n.items = given.items
      and (n.kind not in ('tagged', 'uncovered') or n.actor_id is not distinct from given."actorId")
      as is_same
    from jsonb_to_recordset(${jsonb(repeats)}) as given (
      index integer, "userId" uuid, "actorId" uuid, session jsonb, items jsonb, kinds text[], ids uuid[]
    ) join notifications n on n.session_ids[1] = any(given.ids) and n.user_id = given."userId"
    where n.kind = any(given.kinds) and jsonb_array_length(n.parts) = 1
      and n.session_ids <@ given.ids and n.count = cardinality(n.session_ids)`);
  const obsolete = earlier.filter(({ isSame }) => !isSame).map(({ id }) => id);
  if (obsolete.length > 0) await removeNotices(tx, sql`n.id = any(${obsolete})`);
  const repeated = new Set(earlier.filter(({ isSame }) => isSame).map(({ index }) => index));
  return notices.filter((_, index) => !repeated.has(index));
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
