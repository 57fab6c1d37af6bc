import type { Plan, PlanFields, SavedPlan, Substitute } from '@inhopp/contract/plans';
import { uniq } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { anyOf, jsonb, prepared, sql } from '../../platform/database/sql';
import { searchable } from './bankSql';

export type Owner = Pick<Member, 'id' | 'chainId'>;

/** A row of `plans`. */
export interface PlanRow extends Plan {
  contentId: string;
  sentUpdatedAt: string;
  sentShared: boolean;
  /** When its content was written, by the server's clock. */
  editedAt: string;
}

const planColumns = sql`
  p.id, p.owner_id, p.concept_id, c.title, c.format, c.blocks, c.total_minutes, p.shared,
  p.copied_from_id, p.from_conflict, p.updated_at`;
const withContent = sql`plans p join plan_contents c on c.id = p.content_id`;

export function plansOf(db: Queries, ownerId: string): Promise<Plan[]> {
  return db.all(prepared`
    select ${planColumns} from ${withContent}
    where p.owner_id = ${ownerId} order by p.updated_at desc, p.id`);
}

export function findReadablePlan(
  db: Queries,
  reader: Owner,
  id: string,
): Promise<Plan | undefined> {
  return db.optional(prepared`
    select ${planColumns} from ${withContent}
    where p.id = ${id} and p.chain_id = ${reader.chainId} and (p.shared or p.owner_id = ${reader.id})`);
}

/** Whoever owns it. */
export function findPlanRow(db: Queries, id: string): Promise<PlanRow | undefined> {
  return db.optional(prepared`
    select ${planColumns}, p.content_id, p.sent_updated_at, p.sent_shared,
      coalesce(c.edited_at, p.updated_at) as edited_at
    from ${withContent} where p.id = ${id}`);
}

export function substitutesWith(db: Queries, { id, ownerId }: Plan): Promise<Substitute[]> {
  return db.all(prepared`
    select coach_id, count(*)::int as sessions from sessions
    where plan_id = ${id} and coach_id <> ${ownerId} and not cancelled and starts_at > now()
    group by coach_id order by min(starts_at)`);
}

export async function addContent(
  tx: Transaction,
  ownerId: string,
  { title, format, blocks }: PlanFields,
  editedAt: string,
): Promise<string> {
  const minutes = blocks.map((block) => block.minutes);
  const total = minutes.reduce((sum, length) => sum + length, 0);
  const { id } = await tx.one<{ id: string }>(prepared`
    insert into plan_contents
      (owner_id, title, format, blocks, block_minutes, total_minutes, edited_at)
    values (${ownerId}, ${title}, ${format}, ${jsonb(blocks)}, ${minutes}, ${total}, ${editedAt})
    returning id`);
  return id;
}

/** For a plan's former contents. Each is kept while a plan or a past session still shows it. */
export function deleteUnusedContents(tx: Transaction, ids: string[]): void {
  tx.defer(prepared`
    delete from plan_contents c
    where id = ${anyOf(uniq(ids))}
      and not exists (select from plans where content_id = c.id)
      and not exists (select from sessions where plan_content_id = c.id)`);
}

/** Adds or replaces the owner's row. Returns nothing where the id is someone else's. */
export function putPlanRow(
  tx: Transaction,
  owner: Owner,
  row: Omit<PlanRow, 'ownerId' | 'totalMinutes' | 'editedAt'>,
): Promise<Plan | undefined> {
  return tx.optional(prepared`
    with p as (
      insert into plans (
        id, chain_id, owner_id, concept_id, content_id, shared, copied_from_id, from_conflict,
        search_title, updated_at, sent_updated_at, sent_shared
      ) values (
        ${row.id}, ${owner.chainId}, ${owner.id}, ${row.conceptId}, ${row.contentId}, ${row.shared},
        ${row.copiedFromId}, ${row.fromConflict}, ${searchable(row.title)}, ${row.updatedAt},
        ${row.sentUpdatedAt}, ${row.sentShared}
      )
      on conflict (id) do update set
        concept_id = excluded.concept_id, content_id = excluded.content_id,
        shared = excluded.shared, from_conflict = excluded.from_conflict,
        search_title = excluded.search_title, updated_at = excluded.updated_at,
        sent_updated_at = excluded.sent_updated_at, sent_shared = excluded.sent_shared
      where plans.owner_id = excluded.owner_id
      returning *
    )
    select ${planColumns} from p join plan_contents c on c.id = p.content_id`);
}

export function replaceWithTombstone(tx: Transaction, id: string): void {
  tx.defer(prepared`
    with gone as (delete from plans where id = ${id} returning id, owner_id)
    insert into deleted_plans (id, owner_id) select id, owner_id from gone`);
}

export function findTombstone(db: Queries, id: string): Promise<Pick<Plan, 'ownerId'> | undefined> {
  return db.optional(prepared`select owner_id from deleted_plans where id = ${id}`);
}

export function findEdit(
  db: Queries,
  planId: string,
  hash: string,
): Promise<Pick<SavedPlan, 'conflictCopyId'> | undefined> {
  return db.optional(prepared`
    select conflict_copy_id from plan_edits where plan_id = ${planId} and edit_hash = ${hash}`);
}

export function recordEdit(tx: Transaction, saved: SavedPlan, hash: string): void {
  tx.defer(prepared`
    insert into plan_edits (plan_id, edit_hash, conflict_copy_id)
    values (${saved.id}, ${hash}, ${saved.conflictCopyId})`);
}
