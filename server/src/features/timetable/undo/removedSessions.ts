import type { Session } from '@inhopp/contract/sessions';
import { groupBy, keyBy, pick } from 'es-toolkit';
import type { Queries } from '../../../platform/database/queries';
import { jsonb, sql } from '../../../platform/database/sql';
import { found } from '../../../platform/problem';
import type { ScheduleChange } from '../../schedule/change';
import { closuresOf, notCancelled } from '../../schedule/closedDays';
import type { StoredEntry } from '../../schedule/history';
import { onceGivenUp } from '../../schedule/hoursFacts';
import { followInsert } from '../../schedule/save';
import type { GymClocks } from '../../schedule/series';
import {
  draftColumns,
  draftRows,
  idsOf,
  type SessionDraft,
  type StoredSession,
} from '../../schedule/storedSessions';
import { isCalledOff, plannedSessions, type PlannedSession } from '../plannedSessions';

/** A session that an import deleted, with all that it takes to put it back. */
export interface RemovedSession
  extends PlannedSession, Pick<StoredSession, 'cancelReason' | 'planId' | 'formerCoachIds'> {
  wasOffered: boolean;
  createdBy: string;
  createdAt: string;
  revision: number;
  history: StoredEntry[];
}

export interface Returning {
  was: RemovedSession;
  session: SessionDraft;
}

type Origin = Pick<RemovedSession, 'id' | 'createdBy' | 'createdAt' | 'revision' | 'planId'>;

/** Its coach has said that they cannot lead it. An offer to trade says no such thing. */
export const isOffered = ({ swapId, inReturnId }: StoredSession): boolean =>
  !!swapId && !inReturnId;

export async function keepForUndo(
  db: Queries,
  sessions: StoredSession[],
): Promise<RemovedSession[]> {
  if (sessions.length === 0) return [];
  const ids = idsOf(sessions);
  const planned = keyBy(await plannedSessions(db, sql`s.id = any(${ids})`), ({ id }) => id);
  // A plan that the coach kept out of their request does not go back for someone else to read.
  const origins = await db.all<Origin>(sql`
    select s.id, s.created_by, s.created_at, s.revision,
      case when w.include_plan is not false or w.in_return_id is not null then s.plan_id end as plan_id
    from sessions s left join swaps w on w.id = s.swap_id where s.id = any(${ids})`);
  const entries = await db.all<StoredEntry & { sessionId: string }>(
    sql`select * from session_history where session_id = any(${ids})`,
  );
  const originOf = keyBy(origins, ({ id }) => id);
  const historyOf = groupBy(entries, ({ sessionId }) => sessionId);
  return sessions.map((session) => ({
    ...found(planned[session.id]),
    ...found(originOf[session.id]),
    cancelReason: session.cancelReason,
    wasOffered: isOffered(session),
    formerCoachIds: isOffered(session) ? onceGivenUp(session) : session.formerCoachIds,
    history: historyOf[session.id] ?? [],
  }));
}

/** The sessions as they would come back, on days that may have closed or reopened since. */
export async function asReturning(
  db: Queries,
  clocks: GymClocks,
  removed: RemovedSession[],
): Promise<Returning[]> {
  const returning = removed.map((was) => ({
    was,
    session: {
      ...pick(was, ['id', 'seriesId', 'cancelled', 'cancelReason', 'gymClosed']),
      ...pick(was.own, ['gymId', 'conceptId', 'room']),
      ...clocks.periodOf(was.own),
      coachId: was.wasOffered ? null : was.own.coachId,
      importKey: was.importKey ?? undefined,
    },
  }));
  const closureOf = await closuresOf(
    db,
    returning.map(({ session }) => session),
  );
  for (const { was, session } of returning)
    if (!isCalledOff(was)) Object.assign(session, closureOf(session) ?? notCancelled);
  return returning;
}

/** The ids of those that have been added again since, by a file or by hand. */
export async function replacedAmong(
  db: Queries,
  batchId: string,
  returning: Returning[],
): Promise<Set<string>> {
  return new Set(
    await db.column<string>(sql`
      select s.id from ${draftRows(returning.map(({ session }) => session))} s
      where exists (select from sessions o where o.import_key = s.import_key) or exists (
        select from sessions o
        where (o.gym_id, o.local_date, o.starts_at, o.concept_id, o.room)
            = (s.gym_id, s.local_date, s.starts_at, s.concept_id, s.room)
          and o.created_at > (select created_at from timetable_batches where id = ${batchId}))`),
  );
}

/** Adds them under their old ids, with their history and, if it still exists, their plan. */
export async function putBack(change: ScheduleChange, returning: Returning[]): Promise<void> {
  if (returning.length === 0) return;
  const { tx } = change;
  const rest = returning.map(({ was }) => ({
    ...pick(was, ['id', 'planId', 'formerCoachIds', 'createdBy', 'createdAt', 'revision']),
    regularDate: was.regular.date === was.own.date ? null : was.regular.date,
  }));
  const sessions = await tx.column<Session>(sql`
    insert into sessions (${draftColumns},
      regular_date, plan_id, plan_content_id, former_coach_ids, created_by, created_at, revision)
    select draft.*, "regularDate", p.id, p.content_id, "formerCoachIds", "createdBy", "createdAt",
      was.revision + 1
    from ${draftRows(returning.map(({ session }) => session))} draft
    join jsonb_to_recordset(${jsonb(rest)}) as was (
      id uuid, "regularDate" date, "planId" uuid, "createdBy" uuid, "createdAt" timestamptz,
      "formerCoachIds" uuid[], revision integer) on was.id = draft.id
    left join plans p on p.id = "planId"
    returning record`);
  await followInsert(change, sessions);
  await tx.run(sql`
    insert into session_history (session_id, action, actor_id, coach_id, previous_start, at)
    select "sessionId", action, "actorId", "coachId", "previousStart", at
    from jsonb_to_recordset(${jsonb(returning.flatMap(({ was }) => was.history))}) as entry (
      id bigint, "sessionId" uuid, action text, "actorId" uuid, "coachId" uuid,
      "previousStart" timestamptz, at timestamptz)
    order by id`);
}
