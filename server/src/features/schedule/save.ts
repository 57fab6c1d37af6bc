import { limits } from '@inhopp/contract/limits';
import type { Session } from '@inhopp/contract/sessions';
import { atOnce } from '../../platform/database/atOnce';
import { sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { checkRowQuota } from '../../platform/quota';
import { refuseRetired } from '../directory/concepts';
import type { ScheduleChange } from './change';
import { isGap, isNewGap, type Cause } from './differences';
import { hoursFacts, markWithdrawnHours } from './hoursFacts';
import { hourMs } from './localTime';
import { resetAnswers } from './storedAnswers';
import {
  insertSessions,
  withoutRequest,
  type SessionDraft,
  type StoredSession,
} from './storedSessions';
import { closeSwaps, type SwapEnding } from './storedSwaps';
import { updateSessions } from './updateSessions';

export interface Edit {
  before: StoredSession;
  after: StoredSession;
  /** Its coach changes because its series gets another regular coach, or none. */
  handedOver?: boolean;
}

/** Admins hear of an uncovered session this long before it starts. */
export const alertHours = 24;
/** Those who could take an open swap are reminded this long before it starts. */
export const reminderHours = [48, 12] as const;

const hoursUntil = ({ now }: ScheduleChange, { start }: StoredSession): number =>
  (Date.parse(start) - Date.parse(now)) / hourMs;

export const edited = (before: StoredSession, fields: Partial<StoredSession> = {}): Edit => ({
  before,
  after: { ...before, ...fields },
});

/** The sessions as the edits leave them, less the cancelled ones. */
export const standingAfter = (edits: Edit[]): StoredSession[] =>
  edits.map(({ after }) => after).filter(({ cancelled }) => !cancelled);

export function requireUpcoming({ now }: ScheduleChange, session: StoredSession): void {
  if (session.cancelled) throw new Problem('session_cancelled');
  if (session.start <= now) throw new Problem('already_started');
}

function endingOf({ actor }: ScheduleChange, { before, after }: Edit, cause?: Cause): SwapEnding {
  if (cause === 'expired') return { status: 'expired' };
  if (after.cancelled) return { status: 'withdrawn', reason: 'cancelled' };
  if (!after.coachId) return { status: 'withdrawn', reason: 'unassigned' };
  if (after.coachId !== before.coachId)
    return { status: 'taken', takenBy: after.coachId, reason: cause ? null : 'assigned' };
  return { status: 'withdrawn', reason: actor.id === before.coachId ? null : 'admin_withdrew' };
}

/**
 * Ends the swap of a session that is cancelled or changes coach. The new coach does not get a plan
 * that the requester chose to leave out.
 */
async function endSwaps(change: ScheduleChange, edits: Edit[], cause?: Cause): Promise<void> {
  const ended: (SwapEnding & { id: string })[] = [];
  for (const edit of edits) {
    const { before, after } = edit;
    const { swapId } = before;
    if (!swapId) continue;
    change.swapIds.add(swapId);
    if (after.cancelled || after.coachId !== before.coachId) after.swapId = null;
    if (after.swapId) continue;
    Object.assign(after, withoutRequest);
    ended.push({ id: swapId, ...endingOf(change, edit, cause) });
  }
  if (ended.length === 0) return;
  const withoutPlan = new Set(await closeSwaps(change.tx, ended));
  for (const { before, after } of edits) {
    if (!withoutPlan.has(after.id) || after.coachId === before.coachId || cause === 'expired')
      continue;
    after.planId = after.planContentId = null;
  }
}

/** Who was asked and alerted outlasts a take, for Undo, and is cleared by the next gap. */
function resetGap(edit: Edit, cause?: Cause): void {
  const { before, after } = edit;
  if (isNewGap(edit) && cause !== 'undone')
    Object.assign(after, { askedIds: [], nobodyLeft: false, adminsAlerted: false });
  if (after.start !== before.start) after.adminsAlerted = false;
  if (after.gymId !== before.gymId) after.adminsAlerted = after.nobodyLeft = false;
}

export async function alertAdmins(change: ScheduleChange, gap: StoredSession): Promise<void> {
  gap.adminsAlerted = true;
  change.outbox.tell(await change.adminsOf(gap.gymId), 'uncovered', gap);
}

/** Admins hear once of each gap in the next day. A trade offer leaves nothing uncovered. */
function needsAlert(change: ScheduleChange, session: StoredSession): boolean {
  if (session.inReturnId) return false;
  const hoursLeft = hoursUntil(change, session);
  return isGap(session) && !session.adminsAlerted && hoursLeft > 0 && hoursLeft <= alertHours;
}

export async function saveNew(change: ScheduleChange, drafts: SessionDraft[]): Promise<Session[]> {
  const { tx, actor } = change;
  const [, sessions] = await atOnce(
    refuseRetired(tx, drafts),
    insertSessions(tx, drafts, actor.id),
  );
  return followInsert(change, sessions);
}

const leastRowBytes = 400;

/** Makes sessions that have just been inserted part of the change. */
export async function followInsert(
  change: ScheduleChange,
  sessions: Session[],
): Promise<Session[]> {
  // Counting takes longer than adding, and is needless while the whole table is too small.
  const mayBeFull = sql`(select pg_relation_size('sessions') > ${limits.sessions * leastRowBytes})`;
  // Naming every concept lets the count use the smallest index.
  const concepts = sql`array(select id from concepts where chain_id = ${change.actor.chainId})`;
  for (const gymId of new Set(sessions.map((session) => session.gymId))) {
    await checkRowQuota(
      change.tx,
      'sessions',
      sql`from sessions where concept_id = any(${concepts}) and gym_id = ${gymId} and ${mayBeFull}`,
    );
  }
  change.differences.added.push(...sessions.filter(({ status }) => status !== 'cancelled'));
  return change.announce(sessions);
}

/** Writes edited sessions, with what follows from any edit for their swaps and for the admins. */
export async function saveEdits(
  change: ScheduleChange,
  edits: Edit[],
  cause?: Cause,
): Promise<Session[]> {
  const withNewConcept = edits.filter(({ before, after }) => before.conceptId !== after.conceptId);
  await refuseRetired(
    change.tx,
    withNewConcept.map(({ after }) => after),
  );
  if (edits.length === 0) return [];
  await endSwaps(change, edits, cause);
  resetAnswers(change.tx, edits, cause);
  await markWithdrawnHours(change.tx, edits, change.now);
  for (const edit of edits) {
    resetGap(edit, cause);
    Object.assign(edit.after, hoursFacts({ ...edit, cause }, change.now));
    if (needsAlert(change, edit.after)) await alertAdmins(change, edit.after);
    change.edited({ ...edit, cause });
  }
  return change.announce(
    await updateSessions(
      change.tx,
      edits.map(({ after }) => after),
    ),
  );
}
