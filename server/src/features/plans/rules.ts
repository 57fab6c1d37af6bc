import { randomUUID } from 'node:crypto';
import {
  planFieldsSchema,
  type Plan,
  type PlanEdit,
  type PlanFields,
  type SavedPlan,
} from '@inhopp/contract/plans';
import { atOnce } from '../../platform/database/atOnce';
import type { Transaction } from '../../platform/database/database';
import { found, parseInput, Problem } from '../../platform/problem';
import { digest } from '../../platform/secrets';
import { lockChain } from '../directory/chainLock';
import { requireConcepts } from '../directory/concepts';
import {
  believableTime,
  isCurrentVersion,
  justAfter,
  nextUpdatedAt,
  resolveEdit,
  sameContent,
  timeBefore,
  timeOfEdit,
} from './conflicts';
import { sanitiseNotes } from './notes';
import {
  addContent,
  replaceWithTombstone,
  deleteUnusedContents,
  findTombstone,
  findEdit,
  findPlanRow,
  findReadablePlan,
  putPlanRow,
  recordEdit,
  type Owner,
  type PlanRow,
} from './planSql';
import { checkPlanQuota } from './quota';

export interface PlanChange {
  planId: string;
  /** Null for a deletion. */
  contentId: string | null;
  /** When the owner made it, by the server's clock. */
  madeAt: string;
  /** The plan already has a newer edit, which its coming sessions keep. */
  superseded?: boolean;
}

/** Brings the plan's sessions in line with the change. Returns the contents that they left. */
export type FollowPlanChange = (
  tx: Transaction,
  actor: Owner,
  change: PlanChange,
) => Promise<string[]>;

interface Write {
  tx: Transaction;
  caller: Owner;
}

interface WriteWithSessions extends Write {
  followPlanChange: FollowPlanChange;
}

type Version = PlanFields & Pick<PlanRow, 'id' | 'copiedFromId' | 'updatedAt' | 'contentId'>;
type StoreOptions = Partial<Pick<PlanRow, 'sentUpdatedAt' | 'sentShared' | 'fromConflict'>>;

interface TimedEdit extends PlanEdit {
  /** `updatedAt`, or now if that is in the future. It decides conflicts. */
  orderedAt: string;
  /** By the server's clock. It decides which started sessions get the edit. */
  madeAt: string;
}

/** Stores the version and sends it to the owner's devices. */
async function store(
  { tx, caller }: Write,
  version: Version,
  {
    sentUpdatedAt = version.updatedAt,
    sentShared = version.shared,
    fromConflict = false,
  }: StoreOptions = {},
): Promise<Plan> {
  const row = { ...version, sentUpdatedAt, sentShared, fromConflict };
  const [, saved] = await atOnce(checkPlanQuota(tx, caller.id, row), putPlanRow(tx, caller, row));
  const plan = found(saved);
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

function replace(
  write: Write,
  stored: PlanRow,
  edit: TimedEdit,
  { contentId, shared }: Pick<Version, 'contentId' | 'shared'>,
): Promise<Plan> {
  const { id, copiedFromId } = stored;
  // Versions are identified by time. One that is not what the device sent gets a time of its own.
  const orderedAt = shared === edit.shared ? edit.orderedAt : justAfter(edit.orderedAt);
  return store(
    write,
    { ...edit, id, copiedFromId, contentId, shared, updatedAt: nextUpdatedAt(stored, orderedAt) },
    isCurrentVersion(stored, edit.updatedAt)
      ? {}
      : { sentUpdatedAt: edit.updatedAt, sentShared: edit.shared },
  );
}

/** Devices that hold the version before this one can still build on it without a conflict. */
const unshare = (write: Write, stored: PlanRow): Promise<Plan> =>
  store(
    write,
    { ...stored, shared: false, updatedAt: justAfter(stored.updatedAt) },
    { sentUpdatedAt: stored.updatedAt, sentShared: true, fromConflict: stored.fromConflict },
  );

async function reconcile(
  write: WriteWithSessions,
  stored: PlanRow,
  edit: TimedEdit,
): Promise<SavedPlan> {
  const { tx, caller, followPlanChange } = write;
  const { madeAt, orderedAt } = edit;
  const { editWins, conflict, shared } = resolveEdit(stored, edit, orderedAt);
  const rewritten = !sameContent(stored, edit);
  const contentId = rewritten ? await addContent(tx, caller.id, edit, madeAt) : stored.contentId;

  let plan: Plan;
  if (editWins) plan = await replace(write, stored, edit, { contentId, shared });
  else if (stored.shared && !shared) plan = await unshare(write, stored);
  else plan = found(await findReadablePlan(tx, caller, stored.id));

  const loser = editWins ? stored : { ...edit, contentId, updatedAt: orderedAt };
  const copy = { ...loser, id: randomUUID(), copiedFromId: stored.id, shared: false };
  if (conflict) await store(write, copy, { fromConflict: true });

  const left = await followPlanChange(tx, caller, {
    planId: plan.id,
    contentId,
    madeAt,
    superseded: !editWins,
  });
  deleteUnusedContents(tx, [stored.contentId, ...left]);
  return { ...plan, conflictCopyId: conflict ? copy.id : null };
}

async function create(write: Write, id: string, edit: TimedEdit): Promise<SavedPlan> {
  const contentId = await addContent(write.tx, write.caller.id, edit, edit.madeAt);
  const plan = await store(
    write,
    { ...edit, id, contentId, copiedFromId: null, updatedAt: edit.orderedAt },
    { sentUpdatedAt: edit.updatedAt },
  );
  return { ...plan, conflictCopyId: null };
}

export async function savePlan(
  write: WriteWithSessions,
  id: string,
  edit: PlanEdit,
  waitedMs?: number,
): Promise<SavedPlan> {
  const { tx, caller } = write;
  const [now, stored] = await atOnce(lockChain(tx, caller.chainId), ownPlan(write, id));
  if (stored === 'deleted') throw new Problem('plan_deleted');

  const hash = digest(JSON.stringify(edit));
  const repeated = stored && (await findEdit(tx, id, hash));
  if (repeated) return { ...found(await findReadablePlan(tx, caller, id)), ...repeated };

  const { conceptId } = stored && edit.conceptId === edit.baseConceptId ? stored : edit;
  await requireConcepts(tx, caller.chainId, [conceptId]);
  const orderedAt = timeOfEdit(edit, now);
  const claimed = waitedMs === undefined ? orderedAt : timeBefore(now, waitedMs);
  const madeAt = stored ? believableTime(claimed, now, stored, edit.baseUpdatedAt) : claimed;
  const timed = { ...edit, conceptId, orderedAt, madeAt };
  const saved = stored ? await reconcile(write, stored, timed) : await create(write, id, timed);
  recordEdit(tx, saved, hash);
  return saved;
}

export async function deletePlan(
  write: WriteWithSessions,
  id: string,
  { baseUpdatedAt, waitedMs }: { baseUpdatedAt?: string; waitedMs?: number },
): Promise<void> {
  const { tx, caller, followPlanChange } = write;
  const [now, stored] = await atOnce(lockChain(tx, caller.chainId), ownPlan(write, id).then(found));
  if (stored === 'deleted') return;
  if (baseUpdatedAt && !isCurrentVersion(stored, baseUpdatedAt)) throw new Problem('plan_edited');
  const madeAt = believableTime(timeBefore(now, waitedMs), now, stored, now);
  const left = await followPlanChange(tx, caller, { planId: id, contentId: null, madeAt });
  replaceWithTombstone(tx, id);
  deleteUnusedContents(tx, [stored.contentId, ...left]);
  tx.publish({ userIds: [caller.id] }, { type: 'plan_deleted', id });
}

export async function copyPlan(write: Write, id: string): Promise<Plan> {
  const { tx, caller } = write;
  const [updatedAt, original] = await atOnce(
    lockChain(tx, caller.chainId),
    findReadablePlan(tx, caller, id),
  );
  if (!original?.shared) throw new Problem('not_found');
  return store(write, {
    ...original,
    id: randomUUID(),
    contentId: await addContent(tx, caller.id, original, updatedAt),
    copiedFromId: id,
    shared: false,
    updatedAt,
  });
}
