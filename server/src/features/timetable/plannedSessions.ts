import type { WeekValues } from '@inhopp/contract/planning';
import { limits } from '@inhopp/contract/limits';
import type { DateRange } from '@inhopp/contract/sessions';
import type { Queries } from '../../platform/database/queries';
import { sql, type Sql } from '../../platform/database/sql';
import type { Week } from '../schedule/seriesEdit';
import { notStarted, type StoredSession } from '../schedule/storedSessions';

/** A session as a timetable sees it: by its gym's clock, beside what it regularly is. */
export interface PlannedSession
  extends Week, Pick<StoredSession, 'id' | 'seriesId' | 'cancelled' | 'gymClosed'> {
  importKey: string | null;
  started: boolean;
  /** Those who gave it away in a swap or a trade, the first one first. */
  giverIds: string[];
}

type Row = Omit<PlannedSession, 'regular'> & { regular: WeekValues | null };

/** As the clock of the gym `g` shows it. */
export const onGymClock = (instant: Sql): Sql =>
  sql`to_char(${instant} at time zone g.timezone, 'HH24:MI')`;

/** The day that its series gives `s`. */
export const regularDay = sql`coalesce(s.regular_date, s.local_date)`;

/** `s` is on one of those days, or was moved from one. The first bound is for the index. */
export const inPeriod = (gymIds: string[], { from, to }: DateRange): Sql => sql`
  s.gym_id = any(${gymIds})
  and s.local_date between ${from}::date - ${limits.repeatDays}::int and ${to}::date + ${limits.repeatDays}::int
  and (s.local_date between ${from} and ${to} or s.regular_date between ${from} and ${to})`;

export async function plannedSessions(db: Queries, condition: Sql): Promise<PlannedSession[]> {
  const rows = await db.all<Row>(sql`
    select s.id, s.series_id, s.import_key, s.cancelled, s.gym_closed, not ${notStarted} as started,
      json_build_object('gymId', s.gym_id, 'conceptId', s.concept_id, 'room', s.room,
        'date', s.local_date, 'coachId', s.coach_id,
        'startTime', ${onGymClock(sql`s.starts_at`)},
        'endTime', ${onGymClock(sql`s.ends_at`)}) as own,
      (
        select json_build_object('gymId', r.gym_id, 'conceptId', r.concept_id, 'room', r.room,
          'date', ${regularDay}, 'coachId', r.coach_id,
          'startTime', r.start_time, 'endTime', r.end_time)
        from series r where r.id = s.series_id
        order by r.first_day > ${regularDay}, abs(r.first_day - ${regularDay}) limit 1
      ) as regular,
      array(
        select coach_id from (
          select requester_id as coach_id, created_at as at from swaps
          where session_id = s.id and (status in ('taken', 'expired') or reason = 'unassigned')
          union all
          select coach_id, at from session_history
          where session_id = s.id and action in ('took', 'traded') and coach_id is not null
        ) former where s.revision > 1 order by at
      ) as giver_ids
    from sessions s join gyms g on g.id = s.gym_id
    where ${condition} order by s.starts_at, s.id`);
  return rows.map((row) => Object.assign(row, { regular: row.regular ?? row.own }));
}

/** A session on a closed day only waits for it to reopen. */
export const isCalledOff = ({ cancelled, gymClosed }: PlannedSession): boolean =>
  cancelled && !gymClosed;

/** Whether a weekly timetable speaks of the session. One that was added by hand for a day is extra. */
export const isTimetabled = ({ seriesId, importKey }: PlannedSession): boolean =>
  !!(seriesId ?? importKey);
