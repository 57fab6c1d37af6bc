import type { NoticeItem } from '@inhopp/contract/notifications';
import type { Queries } from '../../../platform/database/queries';
import { sql, type Sql } from '../../../platform/database/sql';
import type { Services } from '../../../platform/services';
import { noticeDetails, type NoticeDetails } from '../noticePush';
import { emailState, workingDevices } from '../reach';

/** Time to read the notice in an open app. */
const waitWithoutDevice = sql`interval '20 seconds'`;
const waitWithDevice = sql`interval '15 minutes'`;
/** Someone who was pushed to is mailed only about sessions that start this soon. */
const soon = sql`interval '48 hours'`;
const giveUpAfter = sql`interval '1 day'`;

export interface PendingItem extends NoticeItem {
  /** Whether the reader is among those who are asked to take the session now. */
  isAsked: boolean;
  /** For a trade that ended: whether another has since been offered for the session, or made. */
  hasLaterTrade: boolean;
  coach: string | null;
}

export interface PendingNotice extends NoticeDetails {
  items: PendingItem[];
  /** Whether it is reason enough for a mail. Otherwise it only goes along with one. */
  isDue: boolean;
  /** Whether it tells of removed concepts, all of which the coach has again. */
  isGivenBack: boolean;
}

/** A `with` query that queues the notices in `added`. `two_step_off` has a mail of its own. */
export const queueForMail = (causedBy?: string | null): Sql => sql`
  queued as (
    insert into pending_mail select id from added
    where user_id is distinct from actor_id and user_id is distinct from ${causedBy}
      and kind <> 'two_step_off'
  )`;

export async function dropUnmailable(services: Services): Promise<void> {
  await services.db.run(sql`
    delete from pending_mail m using notifications n join users u on u.id = n.user_id
    where n.id = m.notice_id and (
      n.read or n.created_at < now() - ${giveUpAfter} or not u.active
      or ${emailState(services)} in ('off', 'unavailable'))`);
}

export async function dropPending(db: Queries, notices: PendingNotice[]): Promise<void> {
  const ids = notices.map(({ notice }) => notice.id);
  if (ids.length > 0) await db.run(sql`delete from pending_mail where notice_id = any(${ids})`);
}

const isSoon = (start: Sql): Sql =>
  sql`${start} between n.created_at - interval '1 hour' and n.created_at + ${soon}`;

// A session that was moved away from tomorrow is as urgent as one that was moved there.
const isUrgent = sql`(n.kind = 'backup_failed' or exists (
  select from jsonb_array_elements(n.items) item left join sessions s on s.id = (item ->> 'id')::uuid
  where ${isSoon(sql`s.starts_at`)} or ${isSoon(sql`(item #>> '{was,start}')::timestamptz`)}))`;

const isDue = (services: Services): Sql => sql`case when exists (${workingDevices(services)})
  then n.created_at <= now() - ${waitWithDevice} and ${isUrgent}
  else n.created_at <= now() - ${waitWithoutDevice} end`;

/** Those with a notice that has waited long enough, and who may be mailed again. */
export function usersDue(services: Services): Promise<string[]> {
  return services.db.column(sql`
    select u.id
    from pending_mail m join notifications n on n.id = m.notice_id join users u on u.id = n.user_id
    left join mail_recipients r on r.user_id = u.id
    where coalesce(r.next_mail_at <= now(), true) and ${isDue(services)}
    group by u.id order by min(n.created_at)`);
}

const hasLaterTrade = sql`(exists (
    select from sessions offer join swaps w on w.id = offer.swap_id
    where (offer.id = s.id or offer.in_return_id = s.id)
      and offer.in_return_id is not null and w.created_at > n.created_at
  ) or exists (
    select from session_history where session_id = s.id and action = 'traded' and at > n.created_at
  ))`;

/** All of the user's, due or not, oldest first, with each session as it is now. */
export function pendingFor(services: Services, userId: string): Promise<PendingNotice[]> {
  return services.db.all(sql`
    select details.*, ${isDue(services)} as is_due,
      exists (select from users coach where coach.id = (n.removal ->> 'coachId')::uuid
        and to_jsonb(coach.concept_ids) @> (n.removal -> 'conceptIds')) as is_given_back,
      (select coalesce(jsonb_agg(item || jsonb_build_object(
          'session', s.record, 'isAsked', n.user_id = any(s.asked_ids),
          'hasLaterTrade', item ->> 'kind' = 'trade_ended' and ${hasLaterTrade},
          'coach', (select name from users where id = s.coach_id))), '[]')
        from jsonb_array_elements(n.items) item
        left join sessions s on s.id = (item ->> 'id')::uuid) as items
    from pending_mail m join notifications n on n.id = m.notice_id join users u on u.id = n.user_id,
      lateral (${noticeDetails(sql`(select n.*)`)}) details
    where u.id = ${userId} and not n.read order by n.position`);
}

/**
 * Keeps every server from mailing the user for so long, and gives their unsubscribe token. Of
 * servers that try together, the others get nothing.
 */
export async function claimUser(
  db: Queries,
  userId: string,
  seconds: number,
): Promise<string | undefined> {
  const [token] = await db.column<string>(sql`
    insert into mail_recipients as r (user_id, next_mail_at)
    select id, now() + make_interval(secs => ${seconds}) from users where id = ${userId} for key share
    on conflict (user_id) do update set next_mail_at = excluded.next_mail_at
    where r.next_mail_at <= now() returning unsubscribe_token`);
  return token;
}

/** After a mail that failed. */
export async function tryAgainIn(db: Queries, userId: string, seconds: number): Promise<void> {
  await db.run(sql`
    update mail_recipients set next_mail_at = now() + make_interval(secs => ${seconds})
    where user_id = ${userId}`);
}
