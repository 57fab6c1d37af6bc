import type { HistoryEntry } from '@inhopp/contract/sessions';
import type { Queries } from '../../platform/database/queries';
import { jsonb, sql } from '../../platform/database/sql';

export type HistoryDetails = Partial<Pick<HistoryEntry, 'coachId' | 'previousStart'>>;
export type NewHistory = HistoryDetails & { sessionId: string; action: HistoryEntry['action'] };

export async function insertHistory(
  db: Queries,
  actorId: string | null,
  entries: NewHistory[],
): Promise<void> {
  await db.run(sql`
    insert into session_history (session_id, action, coach_id, previous_start, actor_id)
    select entry.*, ${actorId} from jsonb_to_recordset(${jsonb(entries)})
      as entry ("sessionId" uuid, action text, "coachId" uuid, "previousStart" timestamptz)`);
}

/** "Added" is read from the session's own row, so adding a session writes no history row. */
export function historyOf(db: Queries, sessionId: string): Promise<HistoryEntry[]> {
  return db.all(sql`
    select action, actor_id, coach_id, previous_start, at from (
      select id, action, actor_id, coach_id, previous_start, at
      from session_history where session_id = ${sessionId}
      union all
      select 0, 'added', created_by, null, null, created_at from sessions where id = ${sessionId}
    ) entries order by id`);
}
