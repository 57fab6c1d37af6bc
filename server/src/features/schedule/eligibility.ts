import type { Opening } from '@inhopp/contract/swaps';
import type { Member } from '../../platform/callers';
import { inBatches } from '../../platform/database/inBatches';
import type { Queries } from '../../platform/database/queries';
import { anyOf, prepared, sql, type Sql } from '../../platform/database/sql';
import { idsOf, notStarted, uncovered } from './storedSessions';

// In these conditions, `u` is a user, `s` a session and `o` another session. A subquery that does
// not mention `u` is run once for each session, and not for each coach.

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

/** A session that is given up in a trade is not in the way. */
export const isFreeBut = (givenUpId: Sql | string | null): Sql =>
  sql`not exists (select from sessions o where ${leadsNear(0)} and o.id is distinct from ${givenUpId})`;
export const isFree = isFreeBut(sql`s.in_return_id`);

/** The one rule for tagging, previews, lists and Take. */
const isEligible = sql`${isQualified} and ${isFree}`;

export const isAway = sql`exists (
  select from time_away a
  where a.user_id = u.id and s.local_date between a.first_day and a.last_day)`;

/** Away, or out of another session at that time: free, but hardly available. */
const isExcused = sql`(${isAway} or u.id = any(array(
  select unnest(o.former_coach_ids) from sessions o
  where o.former_coach_ids <> '{}' and ${isNear(0)})))`;

/** `s` overlaps a busy part of the user's usual week, on its own day or past midnight. */
export const usuallyBusy = sql`exists (
  select from busy_parts busy, gyms here, lateral (
    select s.local_date + (busy.weekday - extract(isodow from s.local_date)::int + 7) % 7
  ) next_such (day)
  where busy.user_id = u.id and here.id = s.gym_id
    and next_such.day + busy.starts < s.ends_at at time zone here.timezone
    and next_such.day + busy.ends > s.starts_at at time zone here.timezone)`;

/** Those who have said that they can't make it, or were taken off it. */
export const decliners = sql`array(
  select a.user_id from gap_answers a where a.session_id = s.id and a.answer <> 'seen' and ${uncovered})`;
export const hasDeclined = sql`(u.id = any(${decliners}))`;

const isForEveryone = sql`s.chosen_ids = '{}'`;
const isChosen = sql`u.id = any(s.chosen_ids)`;

const adjacentMinutes = 45;
const adjacentSessions = sql`sessions o where ${leadsNear(adjacentMinutes)} and o.gym_id = s.gym_id`;

const candidateColumns = sql`
  ${usuallyBusy} as "usuallyBusy",
  (select iso(o.ends_at) from ${adjacentSessions} and o.starts_at < s.starts_at
    order by o.starts_at desc limit 1) as "atGymUntil",
  (select iso(o.starts_at) from ${adjacentSessions} and o.starts_at > s.starts_at
    order by o.starts_at limit 1) as "atGymFrom"`;

/** The Candidates for `s`, as JSON: those at the gym anyway first, those who are away last. */
export const candidateList = (chainId: string): Sql => sql`(
  select coalesce(json_agg(c order by away, "usuallyBusy", coalesce("atGymUntil", "atGymFrom"), "userId"), '[]')
  from (
    select u.id as "userId", ${isExcused} as away, ${candidateColumns}
    from users u where u.chain_id = ${chainId} and ${isEligible}
    offset 0 -- Otherwise each column is worked out again for the sorting.
  ) c)`;

/** Those who are chosen by name are asked even when they are away or usually busy. */
export const isToBeAsked = sql`${isEligible} and not ${hasDeclined} and (
  ${isChosen} or (${isForEveryone} and not ${isExcused} and not ${usuallyBusy}))`;

/** Looks up whom to ask about each session. It stops when it has found `atMost`. */
export async function coachesToAsk(
  db: Queries,
  chainId: string,
  sessions: { id: string }[],
  atMost?: number,
): Promise<(session: { id: string }) => string[]> {
  const rows = await inBatches(sessions, (batch) =>
    db.all<{ id: string; userIds: string[] }>(prepared`
      select s.id, array(
        select u.id from users u where u.chain_id = ${chainId} and ${isToBeAsked}
        ${atMost ? sql`limit ${atMost}` : sql``}
      ) as user_ids
      from sessions s where s.id = ${anyOf(idsOf(batch))}`),
  );
  const byId = new Map(rows.map(({ id, userIds }) => [id, userIds.sort()]));
  return ({ id }) => byId.get(id) ?? [];
}

type Unfit = 'not_qualified' | 'overlap';

/** Looks up why the user cannot lead each of the sessions, if they cannot. */
export async function whyUnfit(
  db: Queries,
  userId: string | null,
  sessions: { id: string }[],
  givenUpId: string | null = null,
): Promise<(session: { id: string }) => Unfit | undefined> {
  const rows = await db.all<{ id: string; code: Unfit | null }>(prepared`
    select s.id, case
      when not (${isQualified}) then 'not_qualified'
      when not ${isFreeBut(givenUpId)} then 'overlap' end as code
    from sessions s, users u where s.id = ${anyOf(idsOf(sessions))} and u.id = ${userId}`);
  const byId = new Map(rows.map(({ id, code }) => [id, code ?? undefined]));
  // An account that was deleted while the call waited for the lock has no row.
  return ({ id }) => (byId.has(id) ? byId.get(id) : 'not_qualified');
}

export function openingsFor(db: Queries, caller: Member, withDeclined = false): Promise<Opening[]> {
  return db.all(prepared`
    select s.record as session, ${hasDeclined} as declined, ${isAway} as away, ${candidateColumns}
    from sessions s join users u on u.id = ${caller.id} and ${isQualified}
    where s.gym_id = ${anyOf(caller.gymIds)} and ${uncovered} and ${notStarted}
      and (${isForEveryone} or ${isChosen})
      and case when ${hasDeclined} then ${withDeclined} else ${isFree} end
    order by s.starts_at, s.id`);
}
