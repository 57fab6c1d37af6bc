import type { PlanEdit } from '@inhopp/contract/plans';
import type { Scope } from '@inhopp/contract/sessions';
import type { FailureCode } from '@/api/requestError';
import { newId } from '@/services/ids';
import { createKeptList } from '../keptList';
import { heldSessions } from '../sessions/table';
import { currentUser } from '../signIn';

export interface Attachment {
  sessionId: string;
  scope?: Scope;
}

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
  deletedAt?: string;
  /** `chosenAt` is set once a later edit has been merged into this change. */
  attachTo?: Attachment & { chosenAt?: string };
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

/** By this device's clock. A deletion queued by the first release has none, and counts as now. */
export const timeOfChange = ({ edit, deletedAt }: QueuedChange): string =>
  edit?.updatedAt ?? deletedAt ?? new Date().toISOString();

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

function haveLedSince(time: string): boolean {
  const now = new Date().toISOString();
  return [...heldSessions().values()].some(
    ({ coachId, start }) => coachId === currentUser()?.id && time < start && start <= now,
  );
}

/** It may have arrived already, or be the version that a session started with and is to keep. */
const mustBeSent = (change: QueuedChange): boolean =>
  !change.refusal && (!!change.sent || haveLedSince(timeOfChange(change)));

/** The queued edit that made this version, if the next change can take its place. */
const replaceableEdit = (planId: string, updatedAt?: string | null): QueuedChange | undefined =>
  changesTo(planId).find(
    (change) => change.edit && change.edit.updatedAt === updatedAt && !mustBeSent(change),
  );

export function queueEdit(
  planId: string,
  edit: PlanEdit,
  attachTo?: Attachment,
): Promise<QueuedChange | undefined> {
  const replaced = replaceableEdit(planId, edit.baseUpdatedAt);
  if (!replaced) return enqueue({ ...nextPlace(), planId, edit, attachTo });

  const { id, position } = replaced;
  const { baseUpdatedAt, baseConceptId } = replaced.edit ?? {};
  const merged = { ...edit, baseUpdatedAt, baseConceptId };
  const earlier = replaced.attachTo && { chosenAt: timeOfChange(replaced), ...replaced.attachTo };
  return enqueue({ id, position, planId, edit: merged, attachTo: attachTo ?? earlier }, replaced);
}

/** `updatedAt` names the version that the user saw, so that a later one is not lost with it. */
export function queueDeletion(
  planId: string,
  updatedAt: string | undefined,
): Promise<QueuedChange | undefined> {
  const unsent = replaceableEdit(planId, updatedAt)?.edit;
  const deletes = unsent ? (unsent.baseUpdatedAt ?? undefined) : updatedAt;
  for (const change of changesTo(planId)) if (!mustBeSent(change)) dropChange(change.id);
  return enqueue({
    ...nextPlace(),
    planId,
    edit: null,
    deletes,
    deletedAt: new Date().toISOString(),
  });
}

export function discardRefusedChanges(planId: string): void {
  for (const { id, refusal } of changesTo(planId)) if (refusal) dropChange(id);
}
