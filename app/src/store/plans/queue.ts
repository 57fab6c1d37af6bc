import type { PlanEdit } from '@inhopp/contract/plans';
import type { FailureCode } from '@/api/requestError';
import { newId } from '@/services/ids';
import { kept } from '@/services/userStorage';
import { withItem, withoutId } from '@/utils/lists';
import { createUserStore } from '../lifecycle';
import type { Attachment } from './attach';

/** A save or a deletion that the server has not accepted yet. */
export interface QueuedChange {
  id: string;
  /** Orders the queue, since the clock may be wrong or be set back. */
  position: number;
  planId: string;
  /** Null deletes the plan. */
  edit: PlanEdit | null;
  attachTo?: Attachment;
  /** It may have reached the server, so it must be sent again exactly as it is. */
  sent?: boolean;
  /** It waits for the user to decide. */
  refusal?: FailureCode;
}

const prefix = 'planChange:';

export const useQueue = createUserStore(() => ({
  changes: kept
    .keys(prefix)
    .flatMap((key) => kept.read<QueuedChange>(key) ?? [])
    .sort((a, b) => a.position - b.position),
}));

export const queuedChanges = (): QueuedChange[] => useQueue.getState().changes;

export const changesTo = (planId: string): QueuedChange[] =>
  queuedChanges().filter((change) => change.planId === planId);

/** It is in the queue at once. Rejects if the device could not store it. */
export function putChange(change: QueuedChange): Promise<void> {
  useQueue.setState({ changes: withItem(queuedChanges(), change) });
  return kept.write(prefix + change.id, change);
}

export function dropChange({ id }: QueuedChange): void {
  useQueue.setState({ changes: withoutId(queuedChanges(), id) });
  kept.remove(prefix + id).catch(console.warn);
}

const nextPlace = (): Pick<QueuedChange, 'id' | 'position'> => ({
  id: newId(),
  position: (queuedChanges().at(-1)?.position ?? 0) + 1,
});

/** Resolves with nothing, and leaves the queue as it was, if the device has no room. */
async function enqueue(
  change: QueuedChange,
  replaced?: QueuedChange,
): Promise<QueuedChange | undefined> {
  try {
    await putChange(change);
    return change;
  } catch {
    if (replaced) await putChange(replaced).catch(console.warn);
    else dropChange(change);
    return undefined;
  }
}

export function queueEdit(
  planId: string,
  edit: PlanEdit,
  attachTo?: Attachment,
): Promise<QueuedChange | undefined> {
  // An edit that the server knows nothing of gives way to the one that was built on it.
  const replaced = changesTo(planId).find(
    (change) =>
      (!change.sent || change.refusal) &&
      change.edit &&
      change.edit.updatedAt === edit.baseUpdatedAt,
  );
  if (!replaced) return enqueue({ ...nextPlace(), planId, edit, attachTo });

  const { id, position } = replaced;
  const merged = { ...edit, baseUpdatedAt: replaced.edit?.baseUpdatedAt };
  return enqueue(
    { id, position, planId, edit: merged, attachTo: attachTo ?? replaced.attachTo },
    replaced,
  );
}

export function queueDeletion(planId: string): Promise<QueuedChange | undefined> {
  for (const change of changesTo(planId)) {
    // A creation that may still be on its way must arrive first, or it would outlive the deletion.
    const creating = change.sent && !change.refusal && change.edit && !change.edit.baseUpdatedAt;
    if (!creating) dropChange(change);
  }
  return enqueue({ ...nextPlace(), planId, edit: null });
}

export function discardRefusedChanges(planId: string): void {
  changesTo(planId)
    .filter(({ refusal }) => refusal)
    .forEach(dropChange);
}
