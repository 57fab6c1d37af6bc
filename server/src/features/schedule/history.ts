import { limits } from '@inhopp/contract/limits';
import type { HistoryEntry } from '@inhopp/contract/sessions';
import { chunk } from 'es-toolkit';
import type { Transaction } from '../../platform/database/database';
import { batchRows } from '../../platform/database/inBatches';
import type { Queries } from '../../platform/database/queries';
import { anyOf, jsonb, prepared } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';

export interface StoredEntry extends HistoryEntry {
  id: number;
  /** The plan that the session had when it was taken. */
  planId: string | null;
  /** For a trade: the request that it ended. */
  swapId: string | null;
  /** For the session whose trade was accepted: the one that was given for it. */
  inReturnId: string | null;
}

export type HistoryDetails = Partial<Omit<StoredEntry, 'id' | 'action' | 'at'>>;
export type NewHistory = HistoryDetails & { sessionId: string; action: HistoryEntry['action'] };

export async function insertHistory(
  tx: Transaction,
  actorId: string | null,
  entries: NewHistory[],
): Promise<void> {
  const rows = entries.map((entry) => ({ actorId, ...entry }));
  for (const [index, batch] of chunk(rows, batchRows).entries()) {
    // Others get to read the embedded database between the batches.
    if (index > 0) await tx.flush();
    tx.defer(prepared`
      insert into session_history (
        session_id, action, coach_id, previous_start, plan_id, swap_id, in_return_id, actor_id)
      select * from jsonb_to_recordset(${jsonb(batch)}) as entry (
        "sessionId" uuid, action text, "coachId" uuid, "previousStart" timestamptz, "planId" uuid,
        "swapId" uuid, "inReturnId" uuid, "actorId" uuid)`);
  }
}

/** By the id of their session. */
export async function lastEntries(
  db: Queries,
  sessionIds: string[],
): Promise<Map<string, StoredEntry>> {
  const entries = await db.all<StoredEntry & { sessionId: string }>(prepared`
    select distinct on (session_id) id, session_id, action, actor_id, coach_id, previous_start, at,
      plan_id, swap_id, in_return_id
    from session_history where session_id = ${anyOf(sessionIds)} order by session_id, id desc`);
  return new Map(entries.map((entry) => [entry.sessionId, entry]));
}

/** A take and its undoing are one entry, so that no count of takes includes it. */
export async function markUndone(
  db: Queries,
  sessionIds: string[],
  entryIds: number[],
): Promise<void> {
  await db.run(prepared`
    update session_history set action = 'undid'
    where session_id = ${anyOf(sessionIds)} and array[id] <@ ${entryIds}`);
}

export async function deleteEntry(db: Queries, sessionId: string, entryId: number): Promise<void> {
  await db.run(
    prepared`delete from session_history where session_id = ${sessionId} and id = ${entryId}`,
  );
}

type Repeats = [
  db: Queries,
  actorId: string | null,
  takenBack: 'withdrew' | 'undid',
  sessionIds: string[],
];

/** The sessions on which someone has taken that back many times in a day, longest wait first. */
export function overRepeated(
  ...[db, actorId, takenBack, sessionIds]: Repeats
): Promise<{ id: string; seconds: number }[]> {
  return db.all(prepared`
    select session_id as id,
      ceil(extract(epoch from min(at) + interval '24 hours' - now()))::integer as seconds
    from session_history
    where session_id = ${anyOf(sessionIds)} and action = ${takenBack} and actor_id = ${actorId}
      and at > now() - interval '24 hours'
    group by session_id having count(*) >= ${limits.withdrawalsPerDay} order by seconds desc`);
}

export async function limitRepeats(...repeats: Repeats): Promise<void> {
  const [worst] = await overRepeated(...repeats);
  if (worst) throw new Problem('too_many_withdrawals', { seconds: worst.seconds });
}

/** "Added" is read from the session's own row, so adding a session writes no history row. */
export function historyOf(db: Queries, sessionId: string): Promise<HistoryEntry[]> {
  return db.all(prepared`
    select action, actor_id, coach_id, previous_start, at from (
      select id, action, actor_id, coach_id, previous_start, at
      from session_history where session_id = ${sessionId}
      union all
      select 0, 'added', created_by, null, null, created_at from sessions where id = ${sessionId}
    ) entries order by id`);
}
