import type { Session } from '@inhopp/contract/sessions';
import { sortBy } from 'es-toolkit';
import { batchRows, inBatches } from '../../platform/database/inBatches';
import type { Queries } from '../../platform/database/queries';
import { anyOf, isLongList, jsonb, prepared, sql, type Sql } from '../../platform/database/sql';
import { idsOf, type StoredSession } from './storedSessions';

/** The list steers the planner to the index, but may be gone through again for every row. */
const isListed = (sessions: StoredSession[]): Sql =>
  isLongList(sessions) ? sql`true` : sql`s.id = ${anyOf(idsOf(sessions))}`;

export async function updateSessions(db: Queries, sessions: StoredSession[]): Promise<Session[]> {
  // A session may move onto the time that one in a later batch leaves.
  if (sessions.length > batchRows)
    await db.run(sql`set constraints one_session_at_a_time deferred`);
  return sortBy(await inBatches(sessions, (batch) => updateBatch(db, batch)), ['start', 'id']);
}

function updateBatch(db: Queries, sessions: StoredSession[]): Promise<Session[]> {
  return db.column(prepared`
    update sessions s set gym_id = n."gymId", concept_id = n."conceptId", room = n.room,
      local_date = n.date, starts_at = n.start, ends_at = n.end, coach_id = n."coachId",
      series_id = n."seriesId", cancelled = n.cancelled, swap_id = n."swapId",
      regular_date = n."regularDate", cancel_reason = n."cancelReason", gym_closed = n."gymClosed",
      chosen_ids = n."chosenIds", in_return_id = n."inReturnId",
      former_coach_ids = n."formerCoachIds", corrected_at = n."correctedAt",
      plan_id = n."planId", plan_content_id = n."planContentId", plan_chosen_at = n."planChosenAt",
      asked_ids = n."askedIds", nobody_left = n."nobodyLeft", admins_alerted = n."adminsAlerted"
    from jsonb_to_recordset(${jsonb(sessions)}) as n (
      id uuid, "gymId" uuid, "conceptId" uuid, room text, date date, start timestamptz,
      "end" timestamptz, "coachId" uuid, "seriesId" uuid, cancelled boolean, "swapId" uuid,
      "regularDate" date, "cancelReason" text, "gymClosed" boolean,
      "planId" uuid, "planContentId" uuid, "askedIds" uuid[], "nobodyLeft" boolean,
      "adminsAlerted" boolean, "chosenIds" uuid[], "inReturnId" uuid,
      "formerCoachIds" uuid[], "correctedAt" timestamptz, "planChosenAt" timestamptz)
    where s.id = n.id and ${isListed(sessions)}
    returning s.record`);
}

/** Saves only who is asked, and whether anybody is left. */
export async function updateAsked(db: Queries, gaps: StoredSession[]): Promise<Session[]> {
  const saved = await inBatches(gaps, (batch) => {
    const rows = batch.map(({ id, askedIds, nobodyLeft }) => ({ id, askedIds, nobodyLeft }));
    return db.column<Session>(prepared`
      update sessions s set asked_ids = n."askedIds", nobody_left = n."nobodyLeft"
      from jsonb_to_recordset(${jsonb(rows)}) as n (id uuid, "askedIds" uuid[], "nobodyLeft" boolean)
      where s.id = n.id and ${isListed(batch)}
      returning s.record`);
  });
  return sortBy(saved, ['start', 'id']);
}
