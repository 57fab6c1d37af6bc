import type { PlanEdit } from '@inhopp/contract/plans';
import type { FailureCode } from '@/api/requestError';
import { newId } from '@/services/ids';
import { createKeptList } from '../keptList';
import type { Attachment } from './attach';

/** A save or a deletion that the server has not accepted yet. */
export interface QueuedChange {
  id: string;
  /** Orders the queue, since the clock may be wrong or be set back. */
  position: number;
  planId: string;
  /** Null deletes the plan. */
  edit: PlanEdit | null;
  /** The `updatedAt` of the version that a deletion is meant for. */
  deletes?: string;
  attachTo?: Attachment;
  /** It may have reached the server, so it must be sent again exactly as it is. */
  sent?: boolean;
  /** It waits for the user to decide. */
  refusal?: FailureCode;
}

export const {
  useItems: useQueue,
  put: putChange,
  drop: dropChange,
} = createKeptList<QueuedChange>('planChange:', { order: (a, b) => a.position - b.position });

export const queuedChanges = useQueue.getState;

export const changesTo = (planId: string): QueuedChange[] =>
  queuedChanges().filter((change) => change.planId === planId);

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
    else dropChange(change.id);
    return undefined;
  }
}

const mayHaveArrived = ({ sent, refusal }: QueuedChange): boolean => !!sent && !refusal;

/** The queued edit that made this version, if it has not been sent. */
const unsentEdit = (planId: string, updatedAt?: string | null): QueuedChange | undefined =>
  changesTo(planId).find(
    (change) => change.edit && change.edit.updatedAt === updatedAt && !mayHaveArrived(change),
  );

export function queueEdit(
  planId: string,
  edit: PlanEdit,
  attachTo?: Attachment,
): Promise<QueuedChange | undefined> {
  const replaced = unsentEdit(planId, edit.baseUpdatedAt);
  if (!replaced) return enqueue({ ...nextPlace(), planId, edit, attachTo });

  const { id, position } = replaced;
  const merged = { ...edit, baseUpdatedAt: replaced.edit?.baseUpdatedAt };
  return enqueue(
    { id, position, planId, edit: merged, attachTo: attachTo ?? replaced.attachTo },
    replaced,
  );
}

/** `updatedAt` names the version that the user saw, so that a later one is not lost with it. */
export function queueDeletion(
  planId: string,
  updatedAt: string | undefined,
): Promise<QueuedChange | undefined> {
  const unsent = unsentEdit(planId, updatedAt)?.edit;
  const deletes = unsent ? (unsent.baseUpdatedAt ?? undefined) : updatedAt;
  for (const change of changesTo(planId)) if (!mayHaveArrived(change)) dropChange(change.id);
  return enqueue({ ...nextPlace(), planId, edit: null, deletes });
}

export function discardRefusedChanges(planId: string): void {
  for (const { id, refusal } of changesTo(planId)) if (refusal) dropChange(id);
}
