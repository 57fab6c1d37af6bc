import type { Scope, Session } from '@inhopp/contract/sessions';
import { sortBy, uniq } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import { inBatches } from '../../platform/database/inBatches';
import type { Queries } from '../../platform/database/queries';
import { anyOf, jsonb, prepared, sql, type Sql } from '../../platform/database/sql';
import { found } from '../../platform/problem';

export interface Cancellation {
  cancelled: boolean;
  cancelReason: string;
  /** Cancelled only because its day is closed. */
  gymClosed: boolean;
}

/** A session that is about to be added. */
export interface SessionDraft
  extends
    Pick<
      Session,
      'id' | 'gymId' | 'conceptId' | 'room' | 'date' | 'start' | 'end' | 'coachId' | 'seriesId'
    >,
    Partial<Cancellation> {
  importKey?: string;
}

/** The columns that the rules read and write. The rest of a Session follows from them. */
export interface StoredSession
  extends Omit<SessionDraft, 'importKey' | keyof Cancellation>, Cancellation {
  /** The day that its series gives it, if it has been moved to another. */
  regularDate: string | null;
  swapId: string | null;
  /** The only ones who may take its open request. Empty if everyone may. */
  chosenIds: string[];
  /** Its open request offers a trade for this session of the chosen one's. */
  inReturnId: string | null;
  planId: string | null;
  planContentId: string | null;
  /** A choice of plan that was made before this, and arrives late, is ignored. */
  planChosenAt: string | null;
  /** The coaches who were asked to take it, and still can. */
  askedIds: string[];
  /** Nobody is left to ask, and the admins have been told so. */
  nobodyLeft: boolean;
  /** The admins have been told that it starts soon. */
  adminsAlerted: boolean;
  /** Who has had it and given it up. The first had it first, and the last had it last. */
  formerCoachIds: string[];
  /** The last change that was made after it had ended. */
  correctedAt: string | null;
}

export const withoutRequest = { swapId: null, chosenIds: [], inReturnId: null };

/** Conditions on `sessions s`. */
export const notStarted = sql`s.starts_at > statement_timestamp()`;
export const uncovered = sql`s.status in ('unstaffed', 'swap_requested')`;
export const inChain = (chainId: string): Sql =>
  sql`s.gym_id = any(array(select id from gyms where chain_id = ${chainId}))`;

export function sessionsWhere(db: Queries, condition: Sql): Promise<StoredSession[]> {
  return db.all(prepared`
    select s.id, s.gym_id, s.concept_id, s.room, s.local_date as date, s.starts_at as start,
      s.ends_at as end, s.coach_id, s.series_id, s.regular_date,
      s.cancelled, s.cancel_reason, s.gym_closed, s.swap_id, s.plan_id,
      s.plan_content_id, s.asked_ids, s.nobody_left, s.admins_alerted, s.chosen_ids,
      s.in_return_id, s.former_coach_ids, s.corrected_at, s.plan_chosen_at
    from sessions s where ${condition} order by s.starts_at, s.id`);
}

export const visibleSession = (caller: Member, id: string): Sql =>
  sql`s.id = ${id} and s.gym_id = any(${caller.gymIds})`;

/** Those of the sessions that exist at the caller's gyms. */
export const findSessions = (
  db: Queries,
  caller: Member,
  ids: string[],
): Promise<StoredSession[]> =>
  sessionsWhere(db, sql`s.id = ${anyOf(ids)} and array[s.gym_id] <@ ${caller.gymIds}`);

/** As `findSessions`, but refuses if there is none. */
export async function requireSome(
  db: Queries,
  caller: Member,
  ids: string[],
): Promise<StoredSession[]> {
  const sessions = await findSessions(db, caller, ids);
  found(sessions[0]);
  return sessions;
}

export async function requireSession(
  db: Queries,
  caller: Member,
  id: string,
): Promise<StoredSession> {
  const [session] = await sessionsWhere(db, visibleSession(caller, id));
  return found(session);
}

/**
 * The session alone, or those of its series from it on that have not started. Weeks that were moved
 * to a gym outside the caller's are left out.
 */
export async function sessionsInScope(
  db: Queries,
  caller: Member,
  session: StoredSession,
  scope: Scope,
): Promise<StoredSession[]> {
  if (scope === 'one' || !session.seriesId) return [session];
  return sessionsWhere(
    db,
    sql`
    s.series_id = ${session.seriesId} and s.starts_at >= ${session.start} and ${notStarted}
    and array[s.gym_id] <@ ${caller.gymIds}`,
  );
}

/** Drafts as a table with the `draftColumns`. */
export const draftRows = (drafts: SessionDraft[]): Sql => sql`(
  select id, "gymId" as gym_id, "conceptId" as concept_id, room, date as local_date,
    start as starts_at, "end" as ends_at, "coachId" as coach_id, "seriesId" as series_id,
    "importKey" as import_key, cancelled is true as cancelled,
    coalesce("cancelReason", '') as cancel_reason, "gymClosed" is true as gym_closed
  from jsonb_to_recordset(${jsonb(drafts)}) as draft (
    id uuid, "gymId" uuid, "conceptId" uuid, room text, date date, start timestamptz,
    "end" timestamptz, "coachId" uuid, "seriesId" uuid, "importKey" text, cancelled boolean,
    "cancelReason" text, "gymClosed" boolean))`;

export const draftColumns = sql`
  id, gym_id, concept_id, room, local_date, starts_at, ends_at, coach_id, series_id, import_key,
  cancelled, cancel_reason, gym_closed`;

/** Stores them by gym and time, so that a week's rows lie together on the disk. */
export function insertSessions(
  db: Queries,
  drafts: SessionDraft[],
  createdBy: string | null,
): Promise<Session[]> {
  return inBatches(sortBy(drafts, ['gymId', 'start']), (batch) =>
    db.column<Session>(prepared`
      insert into sessions (${draftColumns}, created_by)
      select draft.*, ${createdBy} from ${draftRows(batch)} draft returning record`),
  );
}

/** Instants are all spelled alike, so they compare as text. */
export const byStart = (a: { start: string }, b: { start: string }): number =>
  Number(a.start > b.start) - Number(a.start < b.start);

export const idsOf = (records: { id: string }[]): string[] => records.map(({ id }) => id);

/** Their times, as the text of a `tstzmultirange`. */
export const hoursOf = (sessions: SessionDraft[]): string =>
  `{${uniq(sessions.map(({ start, end }) => `[${start},${end})`)).join()}}`;
