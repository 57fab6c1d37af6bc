import type { Session } from '@inhopp/contract/sessions';
import { Problem } from '../../platform/problem';
import type { ScheduleChange } from './change';
import { hourMs } from './localTime';
import { updateSessions, type StoredSession } from './storedSessions';
import { closeSwaps, type SwapOutcome } from './storedSwaps';

export interface Edit {
  before: StoredSession;
  after: StoredSession;
}

/** Admins hear of an uncovered session this long before it starts. */
export const alertHours = 24;
/** Those who could take an open swap are reminded this long before it starts. */
export const reminderHours = [48, 12] as const;

export const hoursUntil = ({ now }: ScheduleChange, { start }: StoredSession): number =>
  (Date.parse(start) - Date.parse(now)) / hourMs;

export const edited = (before: StoredSession, fields: Partial<StoredSession> = {}): Edit => ({
  before,
  after: { ...before, ...fields },
});

/** The sessions as the edits leave them, less the cancelled ones. */
export const standingAfter = (edits: Edit[]): StoredSession[] =>
  edits.map(({ after }) => after).filter(({ cancelled }) => !cancelled);

export const isMoved = ({ before, after }: Edit): boolean =>
  before.start !== after.start || before.end !== after.end || before.gymId !== after.gymId;

export function requireUpcoming({ now }: ScheduleChange, session: StoredSession): void {
  if (session.cancelled) throw new Problem('session_cancelled');
  if (session.start <= now) throw new Problem('already_started');
}

/**
 * Ends the swap of a session that is cancelled or changes coach. The new coach does not get a plan
 * that the requester chose to leave out.
 */
async function endSwaps(
  change: ScheduleChange,
  edits: Edit[],
  outcome: SwapOutcome,
): Promise<void> {
  const ended: string[] = [];
  for (const { before, after } of edits) {
    if (after.cancelled || after.coachId !== before.coachId) after.swapId = null;
    if (!after.swapId) after.askedIds = [];
    if (before.swapId && !after.swapId) ended.push(before.swapId);
    const swapId = before.swapId ?? after.swapId;
    if (swapId) change.swapIds.add(swapId);
  }
  if (ended.length === 0) return;
  const withoutPlan = new Set(await closeSwaps(change.tx, ended, outcome, change.actor.id));
  for (const { before, after } of edits) {
    if (!withoutPlan.has(after.id) || after.coachId === before.coachId || outcome === 'expired')
      continue;
    after.planId = after.planContentId = null;
  }
}

/** Admins hear once of each gap in the next day, and again only if it is a new gap. */
async function alertAdmins(change: ScheduleChange, { before, after }: Edit): Promise<void> {
  const isUncovered = !after.cancelled && (!after.coachId || after.swapId);
  const isSameGap =
    after.start === before.start &&
    after.gymId === before.gymId &&
    after.coachId === before.coachId;
  if (!isUncovered || !isSameGap) after.adminsAlerted = false;
  const hoursLeft = hoursUntil(change, after);
  if (!isUncovered || after.adminsAlerted || hoursLeft <= 0 || hoursLeft > alertHours) return;
  after.adminsAlerted = true;
  change.outbox.tell(await change.adminsOf(after.gymId), 'uncovered', after);
}

/** Writes edited sessions, with what follows from any edit for their swaps and for the admins. */
export async function saveEdits(
  change: ScheduleChange,
  edits: Edit[],
  outcome: SwapOutcome = 'withdrawn',
): Promise<Session[]> {
  if (edits.length === 0) return [];
  await endSwaps(change, edits, outcome);
  for (const edit of edits) await alertAdmins(change, edit);
  return change.announce(
    await updateSessions(
      change.tx,
      edits.map(({ after }) => after),
    ),
  );
}

export async function saveEdit(
  change: ScheduleChange,
  edit: Edit,
  outcome?: SwapOutcome,
): Promise<Session> {
  const [session] = await saveEdits(change, [edit], outcome);
  if (!session) throw new Error('The session vanished under the lock');
  return session;
}
