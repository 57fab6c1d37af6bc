import { sql, unsized, type Sql } from '../../platform/database/sql';
import type { SessionDraft } from './storedSessions';

/**
 * Who leads what, where and when in each draft, as a table with those columns of `sessions`. It has
 * no statistics, so the planner would join it to every session. `offset 0` in a subquery keeps that
 * to one index lookup for each draft.
 */
export function slotRows(drafts: SessionDraft[]): Sql {
  // Arrays are read several times as fast as JSON, and none of these values needs quotes.
  const list = (key: keyof SessionDraft, type = sql`uuid`): Sql =>
    unsized(`{${drafts.map((draft) => draft[key] ?? 'null').join()}}`, type);
  return sql`(
    select * from unnest(
      ${list('id')}, ${list('gymId')}, ${list('conceptId')}, ${list('date', sql`date`)},
      ${list('start', sql`timestamptz`)}, ${list('end', sql`timestamptz`)}, ${list('coachId')}
    ) as slot (id, gym_id, concept_id, local_date, starts_at, ends_at, coach_id))`;
}
