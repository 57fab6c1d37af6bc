import type { CoachHours, HoursEntry, LateChanges, Unsettled } from '@inhopp/contract/hours';
import { limits } from '@inhopp/contract/limits';
import type { DateRange, Session } from '@inhopp/contract/sessions';
import type { Queries } from '../../platform/database/queries';
import { sql, type Sql } from '../../platform/database/sql';

export interface HoursScope extends DateRange {
  gymIds: string[];
}

// These are about `sessions s`.
const begunOn = ({ from, to }: DateRange): Sql => sql`s.local_date between ${from} and ${to}`;
/** A swap that is still open is about to expire, and waits for that. */
const endedOn = (period: DateRange): Sql =>
  sql`${begunOn(period)} and s.ends_at <= now() and s.swap_id is null`;
const endedIn = (scope: HoursScope): Sql =>
  sql`s.gym_id = any(${scope.gymIds}) and ${endedOn(scope)}`;

const steppedIn = sql`(not s.cancelled and s.former_coach_ids[1] <> s.coach_id)`;
const coachsPart = sql`
  case when s.cancelled then 'cancelled' when s.coach_id is null then 'unsettled'
    when ${steppedIn} then 'stepped_in' else 'led' end`;
/** Each once. Null if the session is back with the coach who had it first. */
const giverIds = sql`(case when ${steppedIn} then s.former_coach_ids[1]
  || array_remove(array_remove(s.former_coach_ids, s.former_coach_ids[1]), s.coach_id) end)`;
const lastCoachId = sql`s.former_coach_ids[cardinality(s.former_coach_ids)]`;
/** The first half lets the planner use the partial index. */
const wasHadBy = (coachId: string): Sql =>
  sql`(s.former_coach_ids <> '{}' and s.former_coach_ids @> ${[coachId]})`;
const addedAt = sql`case when s.created_at >= s.ends_at then s.created_at end`;
const length = sql`s.ends_at - s.starts_at`;

const isLed = sql`part in ('led', 'stepped_in')`;
const inMinutes = (interval: Sql): Sql =>
  sql`coalesce(extract(epoch from ${interval}) / 60, 0)::integer`;
const countOf = (condition: Sql): Sql => sql`coalesce(sum(count) filter (where ${condition}), 0)`;

/**
 * Sessions that count alike are summed first. That is done a gym at a time, since for many gyms
 * the planner would read every session there is.
 */
export function hoursByCoach(db: Queries, scope: HoursScope): Promise<CoachHours[]> {
  return db.all(sql`
    select coach_id, ${countOf(isLed)} as sessions,
      ${inMinutes(sql`sum(length) filter (where ${isLed})`)} as minutes,
      ${countOf(sql`part = 'stepped_in'`)} as stepped_in,
      ${countOf(sql`part = 'gave_away'`)} as gave_away,
      ${countOf(sql`part = 'cancelled'`)} as cancelled,
      max(corrected_at) as corrected_at, max(added_at) as added_at
    from unnest(${scope.gymIds}::uuid[]) gym (id), lateral (
      select share.*, count, length, corrected_at, added_at from (
        select s.coach_id, s.cancelled, s.former_coach_ids, count(*)::integer as count,
          sum(${length}) as length, max(s.corrected_at) as corrected_at, max(${addedAt}) as added_at
        from sessions s where s.gym_id = gym.id and ${endedOn(scope)} and s.coach_id is not null
        group by 1, 2, 3
      ) s, lateral (
        select s.coach_id, ${coachsPart} union all select unnest(${giverIds}), 'gave_away'
      ) share (coach_id, part)
      union all
      select coach_id, reason, 0, null, corrected_at, null
      from withdrawn_hours s where s.gym_id = gym.id and ${begunOn(scope)}
    ) shares
    group by coach_id order by minutes desc, coach_id`);
}

/** Both of the coach's indexes are used, so the gyms are tested in a way that uses none. */
export function entriesOf(
  db: Queries,
  coachId: string,
  { gymIds, ...period }: DateRange & { gymIds?: string[] },
): Promise<HoursEntry[]> {
  const atTheGyms = gymIds ? sql`array[s.gym_id] <@ ${gymIds}` : sql`true`;
  return db.all(sql`
    with standing as (
      select s.id, s.gym_id, s.concept_id, s.local_date, s.starts_at, s.coach_id, part,
        ${inMinutes(sql`case when ${isLed} then ${length} end`)} as minutes,
        ${giverIds}[1] as for_coach_id, s.corrected_at, ${addedAt} as added_at
      from sessions s, lateral (
        select case when s.coach_id <> ${coachId} then 'gave_away' else ${coachsPart} end
      ) share (part)
      where ${endedOn(period)} and ${atTheGyms}
        and s.starts_at
          between (${period.from}::date - 2)::timestamptz and (${period.to}::date + 3)::timestamptz
        and (s.coach_id = ${coachId} or (${wasHadBy(coachId)}
          and (${steppedIn} or (s.status = 'unstaffed' and ${lastCoachId} = ${coachId}))))
    ), withdrawn as (
      select distinct on (session_id) session_id, gym_id, concept_id, local_date, starts_at,
        coach_id, reason, 0, null::uuid, corrected_at, null::timestamptz
      from withdrawn_hours s
      where coach_id = ${coachId} and ${begunOn(period)} and ${atTheGyms}
        and session_id not in (select id from standing)
      order by session_id, corrected_at desc
    )
    select json_build_object('id', id, 'gymId', gym_id, 'conceptId', concept_id,
        'date', local_date, 'start', iso(starts_at), 'coachId', coach_id) as session,
      part, minutes, for_coach_id, corrected_at, added_at
    from (table standing union all table withdrawn) entries order by starts_at, id`);
}

/** Whether they are on an admin's list of coaches, or have had sessions at the admin's gyms. */
export async function isKnownCoach(
  db: Queries,
  coachId: string,
  { chainId, gymIds }: { chainId: string; gymIds: string[] },
): Promise<boolean> {
  const matches = await db.run(sql`
    select from users where id = ${coachId} and chain_id = ${chainId}
      and (gym_ids && ${gymIds} or gym_ids = '{}')
    union all
    select from sessions s where array[s.gym_id] <@ ${gymIds}
      and (s.coach_id = ${coachId} or ${wasHadBy(coachId)})
    limit 1`);
  return matches > 0;
}

export async function unsettledIn(db: Queries, scope: HoursScope): Promise<Unsettled> {
  const rows = await db.all<Unsettled['rows'][number] & { count: number }>(sql`
    select s.record as session, count(*) over () as count,
      ${lastCoachId} as former_coach_id
    from sessions s where ${endedIn(scope)} and s.status = 'unstaffed'
    order by s.starts_at, s.id limit ${limits.unsettledPage}`);
  return {
    count: rows[0]?.count ?? 0,
    rows: rows.map(({ session, formerCoachId }) => ({ session, formerCoachId })),
  };
}

export interface EndedSession
  extends
    Pick<Session, 'gymId' | 'conceptId' | 'room' | 'date' | 'start' | 'end' | 'coachId'>,
    LateChanges {
  outcome: 'led' | 'stepped_in' | 'cancelled' | 'unsettled';
  /** What it adds to its coach's hours. */
  minutes: number;
  giverIds: string[] | null;
  cancelReason: string;
}

export const hasMoreThan = async (
  db: Queries,
  scope: HoursScope,
  count: number,
): Promise<boolean> =>
  (await db.run(sql`select from sessions s where ${endedIn(scope)} offset ${count} limit 1`)) > 0;

export function endedSessions(db: Queries, scope: HoursScope): Promise<EndedSession[]> {
  return db.all(sql`
    select s.gym_id, s.concept_id, s.room, s.local_date as date, iso(s.starts_at) as start,
      iso(s.ends_at) as end, s.coach_id, part as outcome, ${giverIds} as giver_ids,
      ${inMinutes(sql`case when ${isLed} then ${length} end`)} as minutes,
      s.cancel_reason, s.corrected_at, ${addedAt} as added_at
    from sessions s, lateral (select ${coachsPart}) share (part)
    where ${endedIn(scope)} order by s.local_date, s.starts_at, s.id`);
}
