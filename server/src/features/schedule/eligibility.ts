import type { Opening } from '@inhopp/contract/swaps';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql, type Sql } from '../../platform/database/sql';
import { idsOf, notStarted, uncovered } from './storedSessions';

// In these conditions, `u` is a user, `s` a session and `o` another session.

/** `o` comes within so many minutes of `s`. No session outlasts a day, which bounds the search. */
export const isNear = (minutes: number): Sql => sql`
  not o.cancelled and o.id <> s.id
  and o.starts_at > s.starts_at - make_interval(hours => 24, mins => ${minutes})
  and o.starts_at < s.ends_at + make_interval(mins => ${minutes})
  and o.ends_at > s.starts_at - make_interval(mins => ${minutes})`;

export const leadsNear = (minutes: number): Sql => sql`o.coach_id = u.id and ${isNear(minutes)}`;

export const worksAtGym = sql`u.active and u.gym_ids @> array[s.gym_id]`;
export const hasConcept = sql`s.concept_id = any(u.concept_ids)`;
export const isQualified = sql`${worksAtGym} and ${hasConcept} and u.id is distinct from s.coach_id`;

export const isFree = sql`not exists (select from sessions o where ${leadsNear(0)})`;

/** The one rule for tagging, previews, lists and Take. */
const isEligible = sql`${isQualified} and ${isFree}`;

export const isAway = sql`exists (
  select from time_away a
  where a.user_id = u.id and s.local_date between a.first_day and a.last_day)`;

/** `s` overlaps a busy part of the user's usual week, on its own day or past midnight. */
export const usuallyBusy = sql`exists (
  select from busy_parts busy, gyms here, lateral (
    select s.local_date + (busy.weekday - extract(isodow from s.local_date)::int + 7) % 7
  ) next_such (day)
  where busy.user_id = u.id and here.id = s.gym_id
    and next_such.day + busy.starts < s.ends_at at time zone here.timezone
    and next_such.day + busy.ends > s.starts_at at time zone here.timezone)`;

/** The coach whom an admin last took off `s`, if any. They are not suggested for it again. */
export const takenOff = sql`(
  select coach_id from (
    select action, coach_id from session_history
    where session_id = s.id and action not in ('changed', 'undid') order by id desc limit 1
  ) latest where action = 'unassigned')`;

const adjacentMinutes = 45;
const adjacentSessions = sql`sessions o where ${leadsNear(adjacentMinutes)} and o.gym_id = s.gym_id`;

const candidateColumns = sql`
  ${isAway} as away, ${usuallyBusy} as "usuallyBusy",
  (select iso(o.ends_at) from ${adjacentSessions} and o.starts_at < s.starts_at
    order by o.starts_at desc limit 1) as "atGymUntil",
  (select iso(o.starts_at) from ${adjacentSessions} and o.starts_at > s.starts_at
    order by o.starts_at limit 1) as "atGymFrom"`;

/** The Candidates for `s`, as JSON: those at the gym anyway first, those who are away last. */
export const candidateList = (chainId: string): Sql => sql`(
  select coalesce(json_agg(c order by away, "usuallyBusy", coalesce("atGymUntil", "atGymFrom"), "userId"), '[]')
  from (
    select u.id as "userId", ${candidateColumns}
    from users u where u.chain_id = ${chainId} and ${isEligible}
  ) c)`;

/** Looks up whom to ask about each session: the eligible, less the away, busy or taken off. */
export async function coachesToAsk(
  db: Queries,
  chainId: string,
  sessions: { id: string }[],
): Promise<(session: { id: string }) => string[]> {
  const rows =
    sessions.length === 0
      ? []
      : await db.all<{ id: string; userIds: string[] }>(sql`
          select s.id, array(
            select u.id from users u
            where u.chain_id = ${chainId} and ${isEligible} and not ${isAway} and not ${usuallyBusy}
              and u.id is distinct from taken_off.coach_id
            order by u.id
          ) as user_ids
          from sessions s left join lateral ${takenOff} taken_off on true
          where s.id = any(${idsOf(sessions)})`);
  const byId = new Map(rows.map(({ id, userIds }) => [id, userIds]));
  return ({ id }) => byId.get(id) ?? [];
}

export function eligibilityOf(
  db: Queries,
  userId: string,
  sessionId: string,
): Promise<{ qualified: boolean; free: boolean } | undefined> {
  return db.optional(prepared`
    select ${isQualified} as qualified, ${isFree} as free
    from sessions s, users u where s.id = ${sessionId} and u.id = ${userId}`);
}

export function openingsFor(db: Queries, caller: Member): Promise<Opening[]> {
  return db.all(prepared`
    select s.record as session, ${candidateColumns}
    from sessions s join users u on u.id = ${caller.id} and ${isEligible}
    where s.gym_id = any(${caller.gymIds}) and ${uncovered} and ${notStarted}
    order by s.starts_at, s.id`);
}
