import type { ParsedBodyOf } from '@inhopp/contract/calls';
import { partition } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import { atOnce } from '../../platform/database/atOnce';
import type { Transaction } from '../../platform/database/database';
import { prepared, sql, type Sql } from '../../platform/database/sql';
import { found, Problem } from '../../platform/problem';
import { timeBefore } from '../plans/conflicts';
import type { PlanChange } from '../plans/rules';
import { changeSchedule, type Actor, type ScheduleChange } from './change';
import { changesConcept } from './differences';
import { edited, saveEdits, type Edit } from './save';
import { sessionsWhere, type StoredSession } from './storedSessions';

type Attachment = Pick<StoredSession, 'planId' | 'planContentId'>;
type Choice = ParsedBodyOf<'PUT /sessions/:id/plan'> & { waitedMs?: number };

const attachmentColumns = sql`id as plan_id, content_id as plan_content_id`;
const noPlan: Attachment = { planId: null, planContentId: null };

/** Returns the dates of the following weeks that keep a plan of their own. */
export async function attachPlan(
  change: ScheduleChange,
  caller: Member,
  session: StoredSession,
  { planId, scope, waitedMs }: Choice,
): Promise<string[]> {
  const { tx, now } = change;
  const chosenAt = timeBefore(now, waitedMs);
  if (session.coachId !== caller.id) throw new Problem('not_your_session');
  if (session.cancelled) throw new Problem('session_cancelled');
  if (session.start <= chosenAt) throw new Problem('already_started');
  const ownPlan = prepared`
    select ${attachmentColumns} from plans where id = ${planId} and owner_id = ${caller.id}`;
  const myLaterWeeks = sql`
    s.series_id = ${session.seriesId} and s.starts_at > ${session.start}
    and s.coach_id = ${caller.id} and not s.cancelled`;
  const [plan, laterWeeks] = await atOnce(
    planId ? tx.optional<Attachment>(ownPlan) : noPlan,
    scope === 'following' ? sessionsWhere(tx, myLaterWeeks) : [],
  );
  const attachment = found(plan);
  // A week with the plan that is being replaced has none of its own.
  const [following, kept] = partition(laterWeeks, (week) =>
    [null, session.planId, planId].includes(week.planId),
  );
  const chosen = [session, ...following].filter(
    ({ planChosenAt }) => (planChosenAt ?? '') <= chosenAt,
  );
  await saveEdits(
    change,
    chosen.map((each) => edited(each, { ...attachment, planChosenAt: chosenAt })),
  );
  return kept.map(({ date }) => date);
}

/** Tells any other coach who loses the plan. Returns the sessions as they were. */
async function reattach(
  change: ScheduleChange,
  condition: Sql,
  attachment: Partial<Attachment>,
): Promise<StoredSession[]> {
  const sessions = await sessionsWhere(change.tx, condition);
  for (const session of sessions)
    if (attachment === noPlan && session.start > change.now && !session.cancelled)
      change.outbox.tell([session.coachId], 'plan_removed', session);
  await saveEdits(
    change,
    sessions.map((session) => edited(session, attachment)),
  );
  return sessions;
}

/**
 * Coming sessions follow a plan's edit or deletion. One that has started keeps the plan as its coach
 * had it then, which includes the changes that were waiting on that coach's device.
 */
export function followPlanChange(
  tx: Transaction,
  actor: Actor,
  { planId, contentId, madeAt, superseded = false }: PlanChange,
): Promise<string[]> {
  return changeSchedule(tx, actor, async (change) => {
    const withPlan = sql`s.plan_id = ${planId}`;
    const follows = sql`case
      when s.starts_at > ${change.now} then ${!superseded}
      else s.coach_id = ${actor.id} and s.starts_at > ${madeAt} and not exists (
        select from plan_contents c where c.id = s.plan_content_id and c.edited_at > ${madeAt})
    end`;
    const before = await reattach(
      change,
      sql`${withPlan} and s.plan_content_id is distinct from ${contentId} and ${follows}`,
      contentId ? { planContentId: contentId } : noPlan,
    );
    if (!contentId) await reattach(change, withPlan, { planId: null });
    return before.flatMap(({ planContentId }) => planContentId ?? []);
  });
}

/**
 * A session that is postponed after its start gives up its snapshot, and follows its plan again.
 * A coming one whose concept changes keeps its plan only if that is for the new concept.
 */
export async function resumePlans({ tx, now }: ScheduleChange, edits: Edit[]): Promise<void> {
  const affected = edits.filter(
    (edit) => edit.after.start > now && (edit.before.start <= now || changesConcept(edit)),
  );
  if (affected.length === 0) return;
  const plans = await tx.all<Attachment & { conceptId: string }>(prepared`
    select ${attachmentColumns}, concept_id from plans
    where id = any(${affected.map(({ after }) => after.planId)})`);
  for (const edit of affected) {
    const { after } = edit;
    const plan = plans.find(({ planId }) => planId === after.planId);
    const fits = plan && (!changesConcept(edit) || plan.conceptId === after.conceptId);
    Object.assign(after, fits ? { planContentId: plan.planContentId } : noPlan);
  }
  // A choice that still waits on a device was made for the old concept.
  for (const { after } of affected.filter(changesConcept)) after.planChosenAt = now;
}

/** A deleted account's plans go from past sessions too. */
export async function detachPlansOf(change: ScheduleChange, ownerId: string): Promise<void> {
  const contents = sql`array(select id from plan_contents where owner_id = ${ownerId})`;
  await reattach(change, sql`s.plan_content_id = any(${contents})`, noPlan);
}
