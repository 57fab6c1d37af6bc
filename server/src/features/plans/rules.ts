import { randomUUID } from 'node:crypto';
import {
  planFieldsSchema,
  type Plan,
  type PlanEdit,
  type PlanFields,
  type SavedPlan,
} from '@inhopp/contract/plans';
import type { Transaction } from '../../platform/database/database';
import { found, parseInput, Problem } from '../../platform/problem';
import { digest } from '../../platform/secrets';
import { lockChain } from '../directory/chainLock';
import { requireConcepts } from '../directory/concepts';
import { isCurrentVersion, resolveEdit, nextUpdatedAt, sameContent, timeOfEdit } from './conflicts';
import { sanitiseNotes } from './notes';
import {
  addContent,
  replaceWithTombstone,
  deleteContentIfUnused,
  findTombstone,
  findEdit,
  findPlanRow,
  findReadablePlan,
  putPlanRow,
  recordEdit,
  type Owner,
  type PlanRow,
} from './planSql';

/** Points the plan's future sessions at new content, or with null detaches them. */
export type FollowPlanChange = (
  tx: Transaction,
  actor: Owner,
  planId: string,
  contentId: string | null,
) => Promise<unknown>;

interface Write {
  tx: Transaction;
  caller: Owner;
}

interface WriteWithSessions extends Write {
  followPlanChange: FollowPlanChange;
}

type Version = PlanFields & Pick<PlanRow, 'id' | 'copiedFromId' | 'updatedAt'>;
type StoreOptions = Partial<Pick<PlanRow, 'contentId' | 'sentUpdatedAt' | 'fromConflict'>>;

/** Stores the version and sends it to the owner's devices. */
async function store(
  { tx, caller }: Write,
  version: Version,
  { contentId, sentUpdatedAt = version.updatedAt, fromConflict = false }: StoreOptions = {},
): Promise<Plan> {
  contentId ??= await addContent(tx, caller.id, version);
  const row = { ...version, contentId, sentUpdatedAt, fromConflict };
  const plan = found(await putPlanRow(tx, caller, row));
  tx.publish({ userIds: [caller.id] }, { type: 'plan_changed', plan });
  return plan;
}

/** The caller's plan, 'deleted', or nothing where the id is free. Anyone else's is not found. */
async function ownPlan(
  { tx, caller }: Write,
  id: string,
): Promise<PlanRow | 'deleted' | undefined> {
  const stored = await findPlanRow(tx, id);
  const known = stored ?? (await findTombstone(tx, id));
  if (!known) return undefined;
  if (known.ownerId !== caller.id) throw new Problem('not_found');
  return stored ?? 'deleted';
}

/** Escaping can lengthen notes, so they are checked again: too long is refused, never cut. */
export function sanitiseEdit(edit: PlanEdit): PlanEdit {
  const blocks = edit.blocks.map((block) => ({
    ...block,
    notesHtml: sanitiseNotes(block.notesHtml),
  }));
  return { ...edit, ...parseInput(planFieldsSchema, { ...edit, blocks }) };
}

async function replace(
  write: WriteWithSessions,
  stored: PlanRow,
  edit: PlanEdit,
  editedAt: string,
): Promise<Plan> {
  const { tx, caller, followPlanChange } = write;
  const { id, copiedFromId } = stored;
  const rewritten = !sameContent(stored, edit);
  const contentId = rewritten ? await addContent(tx, caller.id, edit) : stored.contentId;
  const plan = await store(
    write,
    { ...edit, id, copiedFromId, updatedAt: nextUpdatedAt(stored, editedAt) },
    // Versions are identified by time, so the new one must not reuse the old one's.
    {
      contentId,
      sentUpdatedAt: isCurrentVersion(stored, edit.updatedAt) ? undefined : edit.updatedAt,
    },
  );
  if (rewritten) {
    await followPlanChange(tx, caller, id, contentId);
    await deleteContentIfUnused(tx, stored.contentId);
  }
  return plan;
}

async function reconcile(
  write: WriteWithSessions,
  stored: PlanRow,
  edit: PlanEdit,
  editedAt: string,
): Promise<SavedPlan> {
  const { editWins, conflict } = resolveEdit(stored, edit, editedAt);
  const plan = editWins
    ? await replace(write, stored, edit, editedAt)
    : found(await findReadablePlan(write.tx, write.caller, stored.id));
  if (!conflict) return { ...plan, conflictCopyId: null };

  const loser = editWins ? stored : { ...edit, updatedAt: editedAt };
  const copy = await store(
    write,
    { ...loser, id: randomUUID(), copiedFromId: stored.id, shared: false },
    { fromConflict: true },
  );
  return { ...plan, conflictCopyId: copy.id };
}

async function create(
  write: Write,
  id: string,
  edit: PlanEdit,
  editedAt: string,
): Promise<SavedPlan> {
  const plan = await store(
    write,
    { ...edit, id, copiedFromId: null, updatedAt: editedAt },
    { sentUpdatedAt: edit.updatedAt },
  );
  return { ...plan, conflictCopyId: null };
}

export async function savePlan(
  write: WriteWithSessions,
  id: string,
  edit: PlanEdit,
): Promise<SavedPlan> {
  const { tx, caller } = write;
  const editedAt = timeOfEdit(edit, await lockChain(tx, caller.chainId));
  const stored = await ownPlan(write, id);
  if (stored === 'deleted') throw new Problem('plan_deleted');

  const hash = digest(JSON.stringify(edit));
  const repeated = stored && (await findEdit(tx, id, hash));
  if (repeated) return { ...found(await findReadablePlan(tx, caller, id)), ...repeated };

  await requireConcepts(tx, caller.chainId, [edit.conceptId]);
  const saved = stored
    ? await reconcile(write, stored, edit, editedAt)
    : await create(write, id, edit, editedAt);
  await recordEdit(tx, saved, hash);
  return saved;
}

export async function deletePlan(
  write: WriteWithSessions,
  id: string,
  baseUpdatedAt?: string,
): Promise<void> {
  const { tx, caller, followPlanChange } = write;
  await lockChain(tx, caller.chainId);
  const stored = found(await ownPlan(write, id));
  if (stored === 'deleted') return;
  if (baseUpdatedAt && !isCurrentVersion(stored, baseUpdatedAt)) throw new Problem('plan_edited');
  await followPlanChange(tx, caller, id, null);
  await replaceWithTombstone(tx, id);
  await deleteContentIfUnused(tx, stored.contentId);
  tx.publish({ userIds: [caller.id] }, { type: 'plan_deleted', id });
}

export async function copyPlan(write: Write, id: string): Promise<Plan> {
  const updatedAt = await lockChain(write.tx, write.caller.chainId);
  const original = await findReadablePlan(write.tx, write.caller, id);
  if (!original?.shared) throw new Problem('not_found');
  return store(write, {
    ...original,
    id: randomUUID(),
    copiedFromId: id,
    shared: false,
    updatedAt,
  });
}
