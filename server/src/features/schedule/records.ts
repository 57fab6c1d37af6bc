import { daysBetween } from '@inhopp/contract/days';
import { limits } from '@inhopp/contract/limits';
import type { DateRange, Session, SessionDetail } from '@inhopp/contract/sessions';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql, type Sql } from '../../platform/database/sql';
import { jsonList, type JsonText } from '../../platform/http/jsonText';
import { found } from '../../platform/problem';
import { checkRange } from './localTime';
import { visibleSession } from './storedSessions';

/** A list of Sessions by start, which passes from the database to the client unparsed. */
export async function sessionList(db: Queries, condition: Sql): Promise<JsonText> {
  const records = await db.column<string | null>(prepared`
    select string_agg(s.record::text, ',' order by s.starts_at, s.id) as records
    from sessions s where ${condition}`);
  return jsonList(records);
}

/** A long period is refused only if it holds more sessions than one answer should. */
export async function checkListSize(db: Queries, range: DateRange, condition: Sql): Promise<void> {
  const isTooMany =
    daysBetween(range.from, range.to) > limits.rangeDays &&
    (await db.run(
      prepared`select from sessions s where ${condition} offset ${limits.sessionsPerSave} limit 1`,
    )) > 0;
  checkRange(range, isTooMany ? limits.rangeDays : Infinity);
}

export async function sessionRecord(db: Queries, id: string): Promise<Session> {
  return (await db.one<{ record: Session }>(prepared`select record from sessions where id = ${id}`))
    .record;
}

export const atGym = (gymId: string, { from, to }: DateRange): Sql =>
  sql`s.gym_id = ${gymId} and s.local_date between ${from} and ${to}`;

// `<@` instead of `= any` keeps the planner off the gym's index, which holds every coach's sessions.
export const ledBy = ({ id, gymIds }: Pick<Member, 'id' | 'gymIds'>): Sql =>
  sql`s.coach_id = ${id} and array[s.gym_id] <@ ${gymIds}`;

/** The coach's index is on `starts_at`, so that is bounded too, with a margin for any time zone. */
export const ledByOn = (coach: Pick<Member, 'id' | 'gymIds'>, { from, to }: DateRange): Sql => sql`
  ${ledBy(coach)} and s.local_date between ${from} and ${to}
  and s.starts_at between (${from}::date - 2)::timestamptz and (${to}::date + 3)::timestamptz`;

async function sessionDetails(db: Queries, condition: Sql): Promise<SessionDetail[]> {
  const rows = await db.all<{ record: Session; plan: SessionDetail['plan'] }>(prepared`
    select s.record, (
      select json_build_object('id', s.plan_id, 'ownerId', c.owner_id, 'title', c.title,
        'format', c.format, 'blocks', c.blocks, 'totalMinutes', c.total_minutes,
        'shared', exists (select from plans p where p.id = s.plan_id and p.shared))
      from plan_contents c where c.id = s.plan_content_id
    ) as plan
    from sessions s where ${condition} order by s.starts_at, s.id`);
  return rows.map(({ record, plan }) => ({ ...record, plan }));
}

export async function sessionDetail(
  db: Queries,
  caller: Member,
  id: string,
): Promise<SessionDetail> {
  const [detail] = await sessionDetails(db, visibleSession(caller, id));
  return found(detail);
}

export function upcomingDetails(db: Queries, caller: Member): Promise<SessionDetail[]> {
  // One day more, so that the whole of the last day is there.
  return sessionDetails(
    db,
    sql`
    ${ledBy(caller)} and s.ends_at > now() and s.starts_at
      between now() - interval '24 hours' and now() + make_interval(days => ${limits.upcomingDays + 1})`,
  );
}
