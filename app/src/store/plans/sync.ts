import type { PlanEdit } from '@inhopp/contract/plans';
import { asRequestError, type RequestError } from '@/api/requestError';
import { plansApi } from '@/api/services/plans';
import { sessionsApi } from '@/api/services/sessions';
import { timing } from '@/config/timing';
import { t } from '@/i18n';
import { isOnline, onBackOnline, onConnectivityChange } from '@/services/connectivity';
import { onForeground } from '@/services/foreground';
import { createSignal, stopAll } from '@/utils/signal';
import { explain } from '../failures';
import { toast } from '../feedback';
import { holdSessions } from '../sessions';
import { sendAttachment } from './attach';
import { showsOnSession } from './onSession';
import {
  type Attachment,
  changesTo,
  dropChange,
  putChange,
  type QueuedChange,
  queuedChanges,
  timeOfChange,
} from './queue';
import { dropPlan, putPlan, savedPlans } from './saved';

/** After `warned` (saved, with a warning) and `refused`, the user has been told already. */
type SyncOutcome = 'synced' | 'warned' | 'refused' | 'waiting';

const settled = createSignal<{ change: QueuedChange; outcome: SyncOutcome }>();
/** The plans that have a request in flight. Plans sync independently, so none blocks another. */
let syncing = new Set<string>();
let retryTimer: ReturnType<typeof setTimeout> | undefined;
/** By plan. After a few it waits for the timer, so a save that takes us offline cannot loop. */
const failures = new Map<string, number>();
const maxFailures = 2;
const failuresOf = (planId: string): number => failures.get(planId) ?? 0;

/** Checked after each await: another tab may have sent it, or the user signed out. */
const isQueued = ({ id, planId }: QueuedChange): boolean =>
  changesTo(planId).some((change) => change.id === id);

/** A rate limit or an ended sign-in is retried, like a network failure. */
const isFinal = ({ retryable, status }: RequestError): boolean =>
  !retryable && status !== 401 && status !== 429;

const msSince = (time: string): number => Math.max(0, Date.now() - Date.parse(time));

/** A change stays queued until its sessions have it, so a lost signal brings no old plan back. */
async function rereadSessions(change: QueuedChange): Promise<void> {
  if (!showsOnSession(change)) return;
  const sessions = await sessionsApi.upcoming();
  if (isQueued(change)) holdSessions(sessions);
}

async function attachSaved(
  planId: string,
  target: Attachment,
  chosenAt: string,
): Promise<SyncOutcome> {
  try {
    const attached = await sendAttachment(planId, target, msSince(chosenAt));
    if (attached.planId !== planId)
      toast.error(t('planSync.chosenSince'), { title: t('planSync.notAttached') });
    else if (attached.keptText) toast.success(attached.keptText, { title: t('planSync.attached') });
    else return 'synced';
    return 'warned';
  } catch (error) {
    if (!isFinal(asRequestError(error))) throw error;
    toast.error(explain(error), { title: t('planSync.notAttached') });
    return 'warned';
  }
}

async function sendEdit(change: QueuedChange, edit: PlanEdit): Promise<SyncOutcome> {
  const { planId, attachTo } = change;
  const { conflictCopyId, ...plan } = await plansApi.save(planId, edit, msSince(edit.updatedAt));
  if (!isQueued(change)) return 'synced';
  putPlan(plan);
  // An attachment's answer brings its session.
  if (!attachTo) await rereadSessions(change);
  const outcome = attachTo
    ? await attachSaved(planId, attachTo, attachTo.chosenAt ?? edit.updatedAt)
    : 'synced';
  const warnings = [
    conflictCopyId && t('planSync.conflict'),
    edit.shared && !plan.shared && t('planSync.staysPrivate'),
  ].filter(Boolean);
  if (warnings.length === 0) return outcome;
  if (conflictCopyId) savedPlans.invalidate();
  toast.info(warnings.join(' '), { title: edit.title });
  return 'warned';
}

async function sendDeletion(change: QueuedChange): Promise<SyncOutcome> {
  const { planId, deletes } = change;
  await plansApi.remove(planId, deletes, msSince(timeOfChange(change))).catch((error: unknown) => {
    // The plan never reached the server.
    if (asRequestError(error).code !== 'not_found') throw error;
  });
  dropPlan(planId);
  await rereadSessions(change);
  return 'synced';
}

function markRefused(change: QueuedChange, error: RequestError): void {
  const { planId, edit } = change;
  if (error.code === 'plan_deleted') dropPlan(planId);
  // Nothing is lost by dropping a deletion, or an edit that a later change builds on.
  const superseded = changesTo(planId).some(
    (other) =>
      other.id !== change.id && (!other.edit || other.edit.baseUpdatedAt === edit?.updatedAt),
  );
  if (!edit || superseded) dropChange(change.id);
  else putChange({ ...change, refusal: error.code }).catch(console.warn);
  const plan = edit ?? savedPlans.peek()?.find(({ id }) => id === planId);
  if (!superseded) toast.error(explain(error), { title: plan?.title });
}

async function send(change: QueuedChange): Promise<SyncOutcome> {
  if (!change.sent) await putChange({ ...change, sent: true }).catch(console.warn);
  if (!isQueued(change)) return 'refused';
  try {
    const outcome = await (change.edit ? sendEdit(change, change.edit) : sendDeletion(change));
    dropChange(change.id);
    return outcome;
  } catch (thrown) {
    const error = asRequestError(thrown);
    if (!isFinal(error)) return 'waiting';
    if (isQueued(change)) markRefused(change, error);
    return 'refused';
  }
}

async function syncPlan(planId: string, inFlight: Set<string>): Promise<void> {
  const next = (): QueuedChange | undefined =>
    inFlight === syncing ? changesTo(planId).find(({ refusal }) => !refusal) : undefined;
  inFlight.add(planId);
  for (let change = next(); change; change = next()) {
    const outcome = await send(change);
    settled.emit({ change, outcome });
    if (outcome === 'waiting') {
      failures.set(planId, failuresOf(planId) + 1);
      clearTimeout(retryTimer);
      retryTimer = setTimeout(syncPlans, timing.planSyncRetry);
      break;
    }
  }
  inFlight.delete(planId);
}

function resume(): void {
  if (!isOnline()) return;
  for (const { planId } of queuedChanges())
    if (!syncing.has(planId) && failuresOf(planId) < maxFailures) void syncPlan(planId, syncing);
}

function syncPlans(): void {
  failures.clear();
  resume();
}

/** Sends the queue now. Resolves as soon as this change is settled, or known to have to wait. */
export function syncChange({ id, planId }: QueuedChange): Promise<SyncOutcome> {
  if (!isOnline()) return Promise.resolve('waiting');
  return new Promise((resolve) => {
    const stop = stopAll(
      onConnectivityChange(() => finish('waiting')),
      settled.listen(({ change, outcome }) => {
        if (change.id === id || (change.planId === planId && outcome === 'waiting'))
          finish(outcome);
      }),
    );
    function finish(outcome: SyncOutcome): void {
      stop();
      resolve(outcome);
    }
    syncPlans();
    // A sync that was already running may have sent it while it was being stored.
    if (!syncing.has(planId)) finish(changesTo(planId).length ? 'refused' : 'synced');
  });
}

export function keepPlansSynced(): () => void {
  syncPlans();
  return stopAll(onBackOnline(resume), onForeground(syncPlans), () => {
    clearTimeout(retryTimer);
    syncing = new Set();
  });
}
