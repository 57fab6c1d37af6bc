import { limits } from '@inhopp/contract/limits';
import type { DateRange } from '@inhopp/contract/sessions';
import type { Batch } from '@inhopp/contract/timetableBatches';
import type { Member } from '../../../platform/callers';
import type { Queries } from '../../../platform/database/queries';
import { jsonb, sql, type Sql } from '../../../platform/database/sql';
import { found } from '../../../platform/problem';
import type { WeekChange } from '../difference/rowChanges';
import type { RemovedSession } from './removedSessions';

/** What an import or a copy did. It is empty once it has been undone. */
interface BatchContent {
  addedIds: string[];
  addedConceptIds: string[];
  changed: ChangedSession[];
  removed: RemovedSession[];
}

export interface ChangedSession extends WeekChange {
  /** The plan that it lost with its concept. */
  lostPlanId: string | null;
  /** Its coach had asked for a swap, and so does not get it back. */
  wasOffered: boolean;
}

type NewBatch = BatchContent & Pick<Batch, 'kind' | 'gymIds'> & { span: DateRange };

/** Undoing takes an admin of every gym that it touched. */
const runBy = ({ chainId, gymIds }: Member): Sql =>
  sql`chain_id = ${chainId} and gym_ids <@ ${gymIds}`;

export async function insertBatch(
  db: Queries,
  { id: userId, chainId }: Member,
  { kind, gymIds, span, addedIds, addedConceptIds, changed, removed }: NewBatch,
): Promise<string> {
  const { id } = await db.one<{ id: string }>(sql`
    with outdated as (
      delete from timetable_batches where id in (
        select id from timetable_batches where chain_id = ${chainId} and created_by = ${userId}
        order by created_at desc offset ${limits.timetableBatches - 1})
    )
    insert into timetable_batches (
      chain_id, kind, gym_ids, first_day, last_day, added_ids, added_concept_ids, changed, removed,
      created_by)
    values (${chainId}, ${kind}, ${gymIds}, ${span.from}, ${span.to}, ${addedIds},
      ${addedConceptIds}, ${jsonb(changed)}, ${jsonb(removed)}, ${userId})
    returning id`);
  return id;
}

/** Its last day has passed in every time zone. */
const isOver = sql`last_day < current_date - 1`;

export function latestBatches(db: Queries, caller: Member): Promise<Batch[]> {
  return db.all(sql`
    select id, kind, gym_ids, first_day as from, last_day as to, created_by, created_at,
      cardinality(added_ids) as added, jsonb_array_length(changed) as changed,
      jsonb_array_length(removed) as removed
    from timetable_batches where ${runBy(caller)} and not undone and not ${isOver}
    order by created_at desc limit ${limits.timetableBatches}`);
}

/** They hold the history of deleted sessions, which is kept only while it can be put back. */
export async function dropOldBatches({ db }: { db: Queries }): Promise<void> {
  await db.run(sql`delete from timetable_batches where ${isOver}`);
}

export async function batchContent(db: Queries, caller: Member, id: string): Promise<BatchContent> {
  return found(
    await db.optional<BatchContent>(sql`
      select added_ids, added_concept_ids, changed, removed from timetable_batches
      where id = ${id} and ${runBy(caller)}`),
  );
}

export async function markBatchUndone(db: Queries, id: string): Promise<void> {
  await db.run(sql`
    update timetable_batches
    set undone = true, added_ids = '{}', added_concept_ids = '{}', changed = '[]', removed = '[]'
    where id = ${id}`);
}
