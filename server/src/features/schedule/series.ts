import type { WeekValues } from '@inhopp/contract/planning';
import { isEqual, sortBy, uniqBy } from 'es-toolkit';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { jsonb, prepared, sql } from '../../platform/database/sql';
import { found } from '../../platform/problem';
import { gymsOf } from '../directory/gyms';
import { toPeriod, toSlot, type Period } from './localTime';
import { idsOf, sessionsWhere, type SessionDraft, type StoredSession } from './storedSessions';

/** A row of `series`: the regular values from `date` until the series' next row. */
type SeriesRow = WeekValues & { id: string };

/** Converts between a session's instants and the times on its gym's clock. */
export interface GymClocks {
  valuesOf(session: SessionDraft): WeekValues;
  periodOf(values: WeekValues, endsNextDay?: boolean): Period;
}

export const isOvernight = ({ startTime, endTime }: WeekValues): boolean => endTime <= startTime;

export async function gymClocks(db: Queries, chainId: string): Promise<GymClocks> {
  const zones = new Map((await gymsOf(db, chainId)).map(({ id, timezone }) => [id, timezone]));
  return {
    valuesOf({ gymId, conceptId, room, coachId, ...period }) {
      const { date, startTime, endTime } = toSlot(period, found(zones.get(gymId)));
      return { gymId, conceptId, room, date, startTime, endTime, coachId };
    },
    periodOf: (values, endsNextDay = isOvernight(values)) =>
      toPeriod({ ...values, endsNextDay }, found(zones.get(values.gymId))),
  };
}

/** Gives what each week of the series would be if it were regular. A single session is as it is. */
export async function regularValues(
  db: Queries,
  clocks: GymClocks,
  seriesId: string | null,
): Promise<(week: StoredSession) => WeekValues> {
  const rows = seriesId
    ? await db.all<WeekValues>(prepared`
        select gym_id, concept_id, room, first_day as date, start_time, end_time, coach_id
        from series where id = ${seriesId} order by first_day`)
    : [];
  return (week) => {
    const date = week.regularDate ?? week.date;
    const row = rows.findLast((each) => each.date <= date) ?? rows[0];
    return { ...(row ?? clocks.valuesOf(week)), date };
  };
}

export async function lastWeekOf(db: Queries, seriesId: string): Promise<StoredSession> {
  const [last] = await sessionsWhere(
    db,
    sql`s.id = (
      select id from sessions where series_id = ${seriesId}
      order by coalesce(regular_date, local_date) desc limit 1)`,
  );
  return found(last);
}

function writeRows(tx: Transaction, rows: SeriesRow[]): void {
  tx.defer(prepared`
    insert into series (id, first_day, gym_id, concept_id, room, start_time, end_time, coach_id)
    select * from jsonb_to_recordset(${jsonb(rows)}) as given (
      id uuid, date date, "gymId" uuid, "conceptId" uuid, room text, "startTime" text,
      "endTime" text, "coachId" uuid)
    on conflict do nothing`);
}

const whereValuesChange = (weeks: SeriesRow[]): SeriesRow[] =>
  sortBy(weeks, ['id', 'date']).filter(
    (week, index, all) => !isEqual(week, { ...all[index - 1], date: week.date }),
  );

/** Makes these weeks' values the series' regular ones, in place of what it had from `from` on. */
export function replaceRegularValues(
  tx: Transaction,
  { seriesId, from, weeks }: { seriesId: string; from: string; weeks: WeekValues[] },
): void {
  tx.defer(prepared`delete from series where id = ${seriesId} and first_day >= ${from}`);
  writeRows(tx, whereValuesChange(weeks.map((week) => ({ ...week, id: seriesId }))));
}

/** The same for whole series, each of which is given with all its weeks. */
export function rewriteSeries(tx: Transaction, weeks: SeriesRow[]): void {
  const rows = whereValuesChange(weeks);
  tx.defer(prepared`delete from series where id = any(${idsOf(rows)})`);
  writeRows(tx, rows);
}

/** New weeks are regular, so the first of each series says what that means from there on. */
export async function addRegularValues(
  tx: Transaction,
  chainId: string,
  drafts: SessionDraft[],
): Promise<void> {
  const firsts = uniqBy(drafts, ({ seriesId }) => seriesId).flatMap((draft) =>
    draft.seriesId ? { id: draft.seriesId, draft } : [],
  );
  if (firsts.length === 0) return;
  const clocks = await gymClocks(tx, chainId);
  writeRows(
    tx,
    firsts.map(({ id, draft }) => ({ ...clocks.valuesOf(draft), id })),
  );
}
