import type { Scope } from '@inhopp/contract/sessions';
import { plansApi } from '@/api/services/plans';
import { putSessions } from '../sessions';

export interface Attachment {
  sessionId: string;
  scope?: Scope;
}

/** With null, leaves the session without a plan. */
export async function attachPlan(
  planId: string | null,
  { sessionId, scope }: Attachment,
): Promise<void> {
  putSessions([await plansApi.attach(sessionId, { planId, scope })]);
}
