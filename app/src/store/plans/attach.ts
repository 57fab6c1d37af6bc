import { plansApi } from '@/api/services/plans';
import { t } from '@/i18n';
import { putSessions } from '../sessions';
import { type Attachment, putChange, queuedChanges } from './queue';

interface Attached {
  /** The session's plan now. It is another if a later choice has been made. */
  planId: string | null;
  /** Tells of the following weeks that keep a plan of their own, if there are any. */
  keptText?: string;
}

export async function sendAttachment(
  planId: string | null,
  { sessionId, scope }: Attachment,
  waitedMs?: number,
): Promise<Attached> {
  const { keptDates, ...session } = await plansApi.attach(sessionId, { planId, scope }, waitedMs);
  putSessions([session]);
  const count = keptDates.length;
  return {
    planId: session.planId,
    keptText: count ? t('planSync.kept', { count }) : undefined,
  };
}

/** With null, leaves the session without a plan. It replaces a choice that waits in the queue. */
export async function attachPlan(planId: string | null, target: Attachment): Promise<Attached> {
  const attached = await sendAttachment(planId, target);
  for (const { attachTo, ...change } of queuedChanges())
    if (attachTo?.sessionId === target.sessionId) putChange(change).catch(console.warn);
  return attached;
}
