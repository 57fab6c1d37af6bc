import { isDeepStrictEqual } from 'node:util';
import type { SessionEdit } from '@inhopp/contract/planning';
import type { Session } from '@inhopp/contract/sessions';
import type { Member } from '../../platform/callers';
import { addSessions } from './add';
import type { ScheduleChange } from './change';
import { requireActiveCoaches, resolveClashes } from './clashes';
import { isMoved } from './differences';
import { draftEdit } from './editDraft';
import { saveEdits, standingAfter, type Edit } from './save';
import { resumePlans } from './sessionPlans';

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
  for (const edit of edits) recordEdit(change, edit);
  await resumePlans(change, edits);
  await saveEdits(change, edits);
  await addSessions(change, draft.additions, input.leaveClashesUnstaffed);
  return change.changedSessions();
}
