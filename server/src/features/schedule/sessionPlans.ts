import type { ParsedBodyOf } from '@inhopp/contract/calls';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { sql, type Sql } from '../../platform/database/sql';
import { found } from '../../platform/problem';
import { changeSchedule, type Actor, type ScheduleChange } from './change';
import { edited, saveEdits, type Edit } from './save';
import { notStarted, sessionsInScope, sessionsWhere, type StoredSession } from './storedSessions';
import { requireOwnUpcoming } from './swaps';

type Attachment = Pick<StoredSession, 'planId' | 'planContentId'>;

const attachmentColumns = sql`id as plan_id, content_id as plan_content_id`;
const noPlan: Attachment = { planId: null, planContentId: null };

export async function attachPlan(
  change: ScheduleChange,
  caller: Member,
  session: StoredSession,
  { planId, scope }: ParsedBodyOf<'PUT /sessions/:id/plan'>,
): Promise<void> {
  const { tx } = change;
  requireOwnUpcoming(change, session);
  const ownPlan = sql`
    select ${attachmentColumns} from plans where id = ${planId} and owner_id = ${caller.id}`;
  const attachment = planId ? found(await tx.optional<Attachment>(ownPlan)) : noPlan;
  const inScope = await sessionsInScope(tx, caller, session, scope);
  const own = inScope.filter(({ coachId, cancelled }) => coachId === caller.id && !cancelled);
  await saveEdits(
    change,
    own.map((each) => edited(each, attachment)),
  );
}

async function reattach(
  change: ScheduleChange,
  condition: Sql,
  attachment: Partial<Attachment>,
): Promise<void> {
  const sessions = await sessionsWhere(change.tx, condition);
  await saveEdits(
    change,
    sessions.map((session) => edited(session, attachment)),
  );
}

/** Coming sessions follow a plan's edit or deletion. Those that have started keep their content. */
export function followPlanChange(
  tx: Transaction,
  actor: Actor,
  planId: string,
  planContentId: string | null,
): Promise<void> {
  return changeSchedule(tx, actor, async (change) => {
    const withPlan = sql`s.plan_id = ${planId}`;
    await reattach(
      change,
      sql`${withPlan} and ${notStarted}`,
      planContentId ? { planContentId } : noPlan,
    );
    if (!planContentId) await reattach(change, withPlan, { planId: null });
  });
}

/** A session that is postponed after its start gives up its snapshot, and follows its plan again. */
export async function resumePlans({ tx, now }: ScheduleChange, edits: Edit[]): Promise<void> {
  const postponed = edits
    .filter(({ before, after }) => before.start <= now && after.start > now)
    .map(({ after }) => after);
  if (postponed.length === 0) return;
  const plans = await tx.all<Attachment>(sql`
    select ${attachmentColumns} from plans where id = any(${postponed.map(({ planId }) => planId)})`);
  for (const session of postponed) {
    Object.assign(session, plans.find(({ planId }) => planId === session.planId) ?? noPlan);
  }
}

/** A deleted account's plans go from past sessions too. */
export function detachPlansOf(change: ScheduleChange, ownerId: string): Promise<void> {
  const contents = sql`array(select id from plan_contents where owner_id = ${ownerId})`;
  return reattach(change, sql`s.plan_content_id = any(${contents})`, noPlan);
}
