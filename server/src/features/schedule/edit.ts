import { isDeepStrictEqual } from 'node:util';
import type { SessionEdit } from '@inhopp/contract/planning';
import type { Session } from '@inhopp/contract/sessions';
import type { Member } from '../../platform/callers';
import { addSessions } from './add';
import type { ScheduleChange } from './change';
import { requireActiveCoaches, resolveClashes } from './clashes';
import { draftEdit } from './editDraft';
import { eligibleFor } from './eligibility';
import { isMoved, saveEdits, standingAfter, type Edit } from './save';
import { resumePlans } from './sessionPlans';
import { idsOf } from './storedSessions';
import { retagSwaps } from './swaps';

function recordEdit(change: ScheduleChange, edit: Edit): void {
  const { before, after } = edit;
  if (isMoved(edit)) change.record(after, 'moved', { previousStart: before.start });
  if (after.room !== before.room || after.conceptId !== before.conceptId)
    change.record(after, 'changed');
  if (after.coachId === before.coachId) return;
  change.record(after, after.coachId ? 'assigned' : 'unassigned', {
    coachId: after.coachId ?? before.coachId,
  });
}

function tellCoaches({ outbox, now }: ScheduleChange, edit: Edit): void {
  const { before, after } = edit;
  if (after.cancelled || (before.end <= now && after.end <= now)) return;
  if (after.coachId !== before.coachId) {
    outbox.tell([before.coachId], 'unassigned', before);
    outbox.tell([after.coachId], 'assigned', after);
  } else if (isMoved(edit) || after.room !== before.room || after.conceptId !== before.conceptId) {
    outbox.tell([after.coachId], 'moved', after);
  }
}

/** The sick call: when a coming session loses its coach, those who could take it are told. */
async function callForCover(change: ScheduleChange, edits: Edit[]): Promise<void> {
  const vacated = standingAfter(
    edits.filter(
      ({ before, after }) => before.coachId && !after.coachId && after.start > change.now,
    ),
  );
  const eligible = await eligibleFor(change.tx, change.actor.chainId, vacated);
  for (const session of vacated)
    change.outbox.tell(eligible(session).present, 'coach_needed', session);
}

function announceDepartures({ tx, actor }: ScheduleChange, edits: Edit[], newGymId: string): void {
  const leaving = edits.map(({ before }) => before).filter(({ gymId }) => gymId !== newGymId);
  for (const gymId of new Set(leaving.map((session) => session.gymId))) {
    tx.publish(
      { chainId: actor.chainId, gymId, outsideGymId: newGymId },
      { type: 'sessions_left', ids: idsOf(leaving.filter((session) => session.gymId === gymId)) },
    );
  }
}

export async function editSessions(
  change: ScheduleChange,
  caller: Member,
  id: string,
  input: SessionEdit,
): Promise<Session[]> {
  const { tx, now } = change;
  const draft = await draftEdit(tx, caller, id, input);
  // A past session may keep a coach who has left since.
  const needingCoach = draft.edits.filter(
    ({ before, after }) => after.coachId !== before.coachId || after.start > now,
  );
  await requireActiveCoaches(tx, standingAfter(needingCoach));
  await resolveClashes(tx, standingAfter(draft.edits), input.leaveClashesUnstaffed);

  const edits = draft.edits.filter(({ before, after }) => !isDeepStrictEqual(before, after));
  for (const edit of edits) {
    recordEdit(change, edit);
    tellCoaches(change, edit);
  }
  await resumePlans(change, edits);
  await saveEdits(change, edits);
  await addSessions(change, draft.additions, input.leaveClashesUnstaffed);
  await retagSwaps(change, edits);
  await callForCover(change, edits);
  if (input.gymId) announceDepartures(change, edits, input.gymId);
  return change.changedSessions();
}
