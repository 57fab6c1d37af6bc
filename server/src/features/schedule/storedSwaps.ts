import type { SwapAsk, SwapCard, SwapRequest } from '@inhopp/contract/swaps';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { anyOf, jsonb, prepared, sql, type Sql } from '../../platform/database/sql';
import { idsOf, type StoredSession } from './storedSessions';

export type SwapEnding = Pick<SwapRequest, 'status'> &
  Partial<Pick<SwapRequest, 'takenBy' | 'reason'>>;

export interface NewTags extends Pick<SwapRequest, 'id' | 'taggedUserIds'> {
  /** Everyone tagged is being told, which makes a reminder that is due needless. */
  allTold: boolean;
  /** For a swap that needs a new card. */
  messageId?: string;
}

const swapColumns = sql`
  w.id, w.session_id, w.requester_id, w.tagged_user_ids, w.status, w.taken_by, w.message_id,
  w.to_user_ids, w.in_return_id, w.reason, w.note, w.include_plan, w.created_at`;

export function swapsWhere(db: Queries, condition: Sql): Promise<SwapRequest[]> {
  return db.all(
    prepared`select ${swapColumns} from swaps w where ${condition} order by w.created_at`,
  );
}

export async function findSwap(db: Queries, id: string | null): Promise<SwapRequest | null> {
  const [swap] = await swapsWhere(db, sql`w.id = ${id}`);
  return swap ?? null;
}

export function insertSwaps(
  tx: Transaction,
  swaps: { id: string | null; sessionId: string; coachId: string | null }[],
  ask: SwapAsk,
): void {
  tx.defer(prepared`
    insert into swaps (id, session_id, requester_id, message_id, tagged_user_ids, note, include_plan,
      to_user_ids, in_return_id)
    select n.*, gen_random_uuid(), '{}', ${ask.note}, ${ask.includePlan},
      ${ask.toUserIds ?? []}, ${ask.inReturnId}
    from jsonb_to_recordset(${jsonb(swaps)}) as n (id uuid, "sessionId" uuid, "coachId" uuid)`);
}

export function updateTags(tx: Transaction, swaps: NewTags[]): void {
  tx.defer(prepared`
    update swaps w set tagged_user_ids = n."taggedUserIds",
      message_id = coalesce(n."messageId", w.message_id),
      told_at = case when n."allTold" then now() else w.told_at end
    from jsonb_to_recordset(${jsonb(swaps)})
      as n (id uuid, "taggedUserIds" uuid[], "messageId" uuid, "allTold" boolean)
    where w.id = n.id and w.id = ${anyOf(idsOf(swaps))}`);
}

/** Returns the ids of the sessions whose requester chose to leave the plan out. */
export function closeSwaps(db: Queries, swaps: (SwapEnding & { id: string })[]): Promise<string[]> {
  return db.column(prepared`
    with closed as (
      update swaps w set status = n.status, taken_by = n."takenBy", reason = n.reason
      from jsonb_to_recordset(${jsonb(swaps)}) as n (id uuid, status text, "takenBy" uuid, reason text)
      where w.id = n.id and w.id = ${anyOf(idsOf(swaps))} returning session_id, include_plan
    )
    select session_id from closed where not include_plan`);
}

/** Opens a session's last swap again, with a new card if its card has been deleted. */
export function reopenSwap(
  db: Queries,
  sessionId: string,
): Promise<Pick<StoredSession, 'swapId' | 'chosenIds' | 'inReturnId'>> {
  return db.one(prepared`
    update swaps w set status = 'open', taken_by = null, message_id = coalesce(
      (select id from messages where id = w.message_id and not erased), gen_random_uuid())
    where id = (select id from swaps where session_id = ${sessionId} order by created_at desc limit 1)
    returning id as swap_id, to_user_ids as chosen_ids, in_return_id`);
}

/** Returns the ids of the swaps that had one. */
export function eraseNotes(db: Queries, requesterId: string): Promise<string[]> {
  return db.column(prepared`
    update swaps set note = '' where requester_id = ${requesterId} and note <> '' returning id`);
}

export async function swapCards(db: Queries, ids: string[]): Promise<SwapCard[]> {
  if (ids.length === 0) return [];
  return db.all(prepared`
    select ${swapColumns},
      json_build_object('gymId', s.gym_id, 'conceptId', s.concept_id, 'room', s.room,
        'start', iso(s.starts_at), 'end', iso(s.ends_at)) as session,
      case when w.status = 'open' and w.include_plan then s.record -> 'planSummary' end as plan
    from swaps w join sessions s on s.id = w.session_id
    where w.id = ${anyOf(ids)} order by s.starts_at`);
}
