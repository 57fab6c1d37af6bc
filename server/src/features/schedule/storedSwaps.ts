import type { SwapAsk, SwapCard, SwapRequest } from '@inhopp/contract/swaps';
import type { Queries } from '../../platform/database/queries';
import { jsonb, sql, type Sql } from '../../platform/database/sql';

export type SwapOutcome = Exclude<SwapRequest['status'], 'open'>;
type NewSwap = Pick<SwapRequest, 'sessionId' | 'taggedUserIds'>;
type NewTags = Pick<SwapRequest, 'id' | 'taggedUserIds' | 'messageId'>;

const swapColumns = sql`
  w.id, w.session_id, w.requester_id, w.tagged_user_ids, w.status, w.taken_by, w.message_id,
  w.note, w.include_plan, w.created_at`;

export function swapsWhere(db: Queries, condition: Sql): Promise<SwapRequest[]> {
  return db.all(sql`select ${swapColumns} from swaps w where ${condition} order by w.created_at`);
}

export async function findSwap(db: Queries, id: string | null): Promise<SwapRequest | null> {
  const [swap] = await swapsWhere(db, sql`w.id = ${id}`);
  return swap ?? null;
}

export function insertSwaps(
  db: Queries,
  requesterId: string | null,
  swaps: NewSwap[],
  ask: SwapAsk,
): Promise<SwapRequest[]> {
  return db.all(sql`
    insert into swaps as w
      (id, message_id, session_id, tagged_user_ids, requester_id, note, include_plan)
    select gen_random_uuid(), gen_random_uuid(), n.*, ${requesterId}, ${ask.note}, ${ask.includePlan}
    from jsonb_to_recordset(${jsonb(swaps)}) as n ("sessionId" uuid, "taggedUserIds" uuid[])
    returning ${swapColumns}`);
}

export async function updateTags(db: Queries, swaps: NewTags[]): Promise<void> {
  await db.run(sql`
    update swaps w set tagged_user_ids = n."taggedUserIds", message_id = n."messageId", told_at = now()
    from jsonb_to_recordset(${jsonb(swaps)}) as n (id uuid, "taggedUserIds" uuid[], "messageId" uuid)
    where w.id = n.id`);
}

/** Returns the ids of the sessions whose requester chose to leave the plan out. */
export function closeSwaps(
  db: Queries,
  ids: string[],
  outcome: SwapOutcome,
  actorId: string | null,
): Promise<string[]> {
  return db.column(sql`
    with closed as (
      update swaps set status = ${outcome}, taken_by = ${outcome === 'taken' ? actorId : null}
      where id = any(${ids}) returning session_id, include_plan
    )
    select session_id from closed where not include_plan`);
}

/** Returns the ids of the swaps that had one. */
export function eraseNotes(db: Queries, requesterId: string): Promise<string[]> {
  return db.column(sql`
    update swaps set note = '' where requester_id = ${requesterId} and note <> '' returning id`);
}

export function swapCards(db: Queries, ids: string[]): Promise<SwapCard[]> {
  return db.all(sql`
    select ${swapColumns},
      json_build_object('gymId', s.gym_id, 'conceptId', s.concept_id, 'room', s.room,
        'start', iso(s.starts_at), 'end', iso(s.ends_at)) as session,
      case when w.status = 'open' and w.include_plan then s.record -> 'planSummary' end as plan
    from swaps w join sessions s on s.id = w.session_id
    where w.id = any(${ids}) order by s.starts_at`);
}
