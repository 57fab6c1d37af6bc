import { limits } from '@inhopp/contract/limits';
import type { Availability } from '@inhopp/contract/planning';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { sql, type Sql } from '../../platform/database/sql';
import { hasConcept, isAway, isNear, leadsNear, takenOff, worksAtGym } from './eligibility';
import { draftRows, type SessionDraft } from './storedSessions';

// Leaves out the sessions being edited, so that none clashes with its own old time.
const others = (condition: Sql): Sql =>
  sql`sessions o where ${condition} and o.id not in (select id from draft)`;

const forEveryDraft = (condition: Sql): Sql => sql`(select bool_and(${condition}) from draft s)`;

const datesWhere = (condition: Sql): Sql => sql`(
  select coalesce(json_agg(s.local_date order by s.starts_at), '[]') from draft s where ${condition})`;

async function roomInUseDates(db: Queries, drafts: SessionDraft[]): Promise<string[]> {
  const parallel = await db.all<{ date: string; room: string; otherRoom: string }>(sql`
    with draft as ${draftRows(drafts)}
    select s.local_date as date, s.room, other.room as other_room
    from draft s, lateral (
      select o.room from ${others(sql`
        o.gym_id = s.gym_id and o.local_date between s.local_date - 1 and s.local_date + 1
        and ${isNear(0)}`)} offset 0
    ) other
    where s.room <> '' order by s.starts_at`);
  // Compared here, as the database may not know that Å and å are one letter.
  const taken = parallel.filter(
    ({ room, otherRoom }) => room.toLowerCase() === otherRoom.toLowerCase(),
  );
  return [...new Set(taken.map(({ date }) => date))];
}

function coachFits(
  db: Queries,
  caller: Member,
  drafts: SessionDraft[],
): Promise<Availability['coaches']> {
  const rushed = sql`${leadsNear(limits.travelMinutes)} and not (${isNear(0)}) and o.gym_id <> s.gym_id`;
  return db.all(sql`
    with draft as ${draftRows(drafts)},
      taken_off as materialized (select s.id, t.coach_id from draft s, lateral ${takenOff} t)
    select u.id as user_id, ${forEveryDraft(hasConcept)} as qualified,
      (
        select coalesce(json_agg(clash order by s.starts_at), '[]') from draft s, lateral (
          select s.local_date as date, iso(o.starts_at) as start,
            case when o.gym_id = any(${caller.gymIds}) then o.concept_id end as "conceptId"
          from ${others(leadsNear(0))} order by o.starts_at limit 1
        ) clash
      ) as clashes,
      ${datesWhere(isAway)} as away_dates,
      ${datesWhere(sql`s.id in (select id from taken_off where coach_id = u.id)`)} as taken_off_dates,
      ${datesWhere(sql`exists (select from ${others(rushed)} offset 0)`)} as tight_dates
    from users u
    where u.chain_id = ${caller.chainId} and ${forEveryDraft(worksAtGym)}`);
}

/** What an admin should know before saving these sessions. */
export async function availabilityFor(
  db: Queries,
  caller: Member,
  drafts: SessionDraft[],
): Promise<Availability> {
  return {
    count: drafts.length,
    roomInUseDates: await roomInUseDates(db, drafts),
    coaches: await coachFits(db, caller, drafts),
  };
}

export function roomsAt(db: Queries, gymId: string): Promise<string[]> {
  return db.column(sql`
    select room from (
      select room from sessions
      where gym_id = ${gymId} and room <> '' and not cancelled order by local_date desc limit 1000
    ) latest group by room order by count(*) desc, room limit 30`);
}
