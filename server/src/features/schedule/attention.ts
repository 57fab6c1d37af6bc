import { limits } from '@inhopp/contract/limits';
import type { Cover, LaterGaps, LaterGapsPage } from '@inhopp/contract/swaps';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { anyOf, sql, type Sql } from '../../platform/database/sql';
import { coverWhere } from './cover';
import { notStarted, uncovered } from './storedSessions';

/** A session that is offered in a trade has a coach either way. */
const isGapFor = ({ gymIds }: Member): Sql =>
  sql`s.gym_id = ${anyOf(gymIds)} and ${uncovered} and s.in_return_id is null`;

const endOfUpcoming = sql`now() + make_interval(days => ${limits.upcomingDays})`;

export const upcomingGaps = (db: Queries, caller: Member): Promise<Cover[]> =>
  coverWhere(
    db,
    caller,
    sql`${isGapFor(caller)} and ${notStarted} and s.starts_at <= ${endOfUpcoming}`,
  );

/** A term that was imported date by date has no series, so there the weekly slot stands in. */
const seriesOrSlot = sql`s.series_id, case when s.series_id is null then concat_ws(
  ' ', to_char(s.starts_at at time zone g.timezone, 'ID HH24:MI'), s.gym_id, s.concept_id, s.room
) end collate "C"`;

/** Who is free is left out: it costs a search for each session, and a term may have thousands. */
export function laterGaps(
  db: Queries,
  caller: Member,
  { after, afterId }: LaterGapsPage,
): Promise<LaterGaps[]> {
  return db.all(sql`
    with grouped as (
      select min(s.starts_at) as starts_at, array_agg(s.id order by s.starts_at, s.id) as ids
      from sessions s join gyms g on g.id = s.gym_id
      where ${isGapFor(caller)} and s.starts_at > ${endOfUpcoming}
      group by ${seriesOrSlot}
    ), page as (
      select * from grouped
      where (starts_at, ids[1]) > (${after ?? '-infinity'}::timestamptz, ${afterId ?? null}::uuid)
      order by starts_at, ids[1] limit ${limits.gapPage}
    )
    select s.record as session,
      (select json_agg(
          json_build_object('id', w.id, 'date', w.local_date, 'status', w.status)
          order by w.starts_at, w.id)
        from sessions w where w.id = any(page.ids)) as weeks,
      s.series_id is not null and (
        select bool_and(o.coach_id is null) from sessions o
        where o.series_id = s.series_id and o.starts_at >= s.starts_at and not o.cancelled
      ) as rest_of_series
    from page join sessions s on s.id = page.ids[1]
    order by s.starts_at, s.id`);
}
