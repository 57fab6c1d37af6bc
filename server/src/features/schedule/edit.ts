import type { Session } from '@inhopp/contract/sessions';
import { isEqual } from 'es-toolkit';
import { atOnce } from '../../platform/database/atOnce';
import { addSessions } from './add';
import type { ScheduleChange } from './change';
import {
  dropUnavailableCoaches,
  findClashes,
  refuseOrUnstaff,
  requireActiveCoaches,
} from './clashes';
import { isMoved } from './differences';
import type { EditDraft } from './editDraft';
import { withFreeCoach } from './restore';
import { saveEdits, standingAfter, type Edit } from './save';
import { replaceRegularValues } from './series';
import { resumePlans } from './sessionPlans';

export const isRestored = ({ before, after }: Edit): boolean =>
  before.cancelled && !after.cancelled;

/** A week that stays put while its series moves only gets a new regular date, which nobody sees. */
export const isNoticeable = ({ before, after }: Edit): boolean =>
  !isEqual(before, { ...after, regularDate: before.regularDate });

function recordEdit(change: ScheduleChange, edit: Edit): void {
  const { before, after } = edit;
  if (isMoved(edit)) change.record(after, 'moved', { previousStart: before.start });
  if (after.room !== before.room || after.conceptId !== before.conceptId)
    change.record(after, 'changed');
  if (after.cancelled !== before.cancelled)
    change.record(after, after.cancelled ? 'cancelled' : 'restored');
  if (after.coachId === before.coachId) return;
  change.record(after, after.coachId ? 'assigned' : 'unassigned', {
    coachId: after.coachId ?? before.coachId,
  });
}

/** A coach who cannot lead a standing session stops the save. A cancelled one just loses them. */
async function settleCoaches(
  { tx, now }: ScheduleChange,
  edits: Edit[],
  leaveClashesUnstaffed?: boolean,
): Promise<void> {
  const sessions = edits.map(({ after }) => after);
  const returning = standingAfter(edits.filter(isRestored));
  const alongside = sessions.filter((session) => !returning.includes(session));
  const free = await withFreeCoach(tx, returning, alongside);
  for (const session of returning) if (!free.has(session.id)) session.coachId = null;

  // A past session may keep a coach who has left since.
  const checked = edits.filter(
    ({ before, after }) => after.coachId !== before.coachId || after.start > now,
  );
  const [clashes] = await atOnce(
    findClashes(tx, sessions),
    requireActiveCoaches(tx, standingAfter(checked)),
    dropUnavailableCoaches(
      tx,
      checked.map(({ after }) => after).filter(({ cancelled }) => cancelled),
    ),
  );
  refuseOrUnstaff(sessions, clashes, leaveClashesUnstaffed);
}

/** Saves an admin's edits with their history. Returns the sessions that look different. */
export async function applyEdits(
  change: ScheduleChange,
  drafted: Edit[],
  leaveClashesUnstaffed?: boolean,
): Promise<Session[]> {
  await settleCoaches(change, drafted, leaveClashesUnstaffed);

  const edits = drafted.filter(({ before, after }) => !isEqual(before, after));
  const noticeable = new Set(edits.filter(isNoticeable).map(({ after }) => after.id));
  for (const edit of edits) recordEdit(change, edit);
  await resumePlans(change, edits);
  return (await saveEdits(change, edits)).filter(({ id }) => noticeable.has(id));
}

export async function editSessions(
  change: ScheduleChange,
  draft: EditDraft,
  leaveClashesUnstaffed?: boolean,
): Promise<Session[]> {
  const saved = await applyEdits(change, draft.edits, leaveClashesUnstaffed);
  if (draft.series) replaceRegularValues(change.tx, draft.series);
  const added = await addSessions(change, draft.additions, leaveClashesUnstaffed);
  return [...saved, ...added];
}
