import type { WeeklyClass } from '@inhopp/contract/coachPage';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql, type Sql } from '../../platform/database/sql';
import type { GymMember } from './members';
import { ledBy } from './records';
import { notStarted } from './storedSessions';

/** Nobody who still works at the gym is the regular coach of `series r`. */
export const isVacant = sql`not exists (
  select from users u where u.id = r.coach_id and u.active and r.gym_id = any(u.gym_ids))`;

const regularDay = sql`coalesce(s.regular_date, s.local_date)`;

/**
 * Groups the coming `sessions s` that meet the condition, where `r` holds each one's regular
 * values. Whoever has taken several weeks of a vacant series counts as its regular coach.
 */
function classesWhere(db: Queries, coachId: string, condition: Sql): Promise<WeeklyClass[]> {
  return db.all(prepared`
    select * from (
      select distinct on (s.series_id, s.gym_id) s.series_id, s.gym_id, r.concept_id, r.room,
        ${regularDay} as date, r.start_time, r.end_time, s.id as next_session_id,
        max(${regularDay}) over class as last_date, count(*) over class as weeks,
        bool_or(r.coach_id = ${coachId}) over class is true
          or (count(*) over class > 1 and ${isVacant}) as regular
      from sessions s, lateral (
        select * from series where id = s.series_id
        order by first_day > ${regularDay}, abs(first_day - ${regularDay}) limit 1
      ) r
      where ${notStarted} and not s.cancelled and ${condition}
      window class as (partition by s.series_id, s.gym_id)
      order by s.series_id, s.gym_id, s.starts_at
    ) classes order by extract(isodow from date), start_time, date, series_id`);
}

/** Every series in which the coach leads a coming week. */
export const seriesLedBy = (db: Queries, coach: GymMember): Promise<WeeklyClass[]> =>
  classesWhere(db, coach.id, ledBy(coach));

/** A class stays theirs through the weeks that a substitute has. */
export async function regularClassesOf(db: Queries, coach: GymMember): Promise<WeeklyClass[]> {
  const classes = await classesWhere(
    db,
    coach.id,
    sql`array[s.gym_id] <@ ${coach.gymIds} and ${coach.id} in (s.coach_id, r.coach_id)
      and s.series_id = any(array(
        select id from series r where coach_id = ${coach.id} and not (${isVacant})
        union select series_id from sessions s where ${ledBy(coach)} and ${notStarted}))`,
  );
  return classes.filter(({ regular }) => regular);
}
