import type { Member } from '../../../platform/callers';
import { Problem } from '../../../platform/problem';
import type { ScheduleChange } from '../../schedule/change';
import { changesConcept } from '../../schedule/differences';
import { applyEdits } from '../../schedule/edit';
import { deleteSessions } from '../../schedule/remove';
import { setRegularValues } from '../weekEdits';
import { markBatchUndone } from './batches';
import { draftUndo } from './draft';
import { putBack } from './removedSessions';

/** Undoes an import or a copy. Undoing it again does nothing. */
export async function undoBatch(
  change: ScheduleChange,
  caller: Member,
  id: string,
  version?: string,
): Promise<void> {
  const { tx, now } = change;
  const { deletions, edits, returning, preview } = await draftUndo(tx, caller, id, now);
  const hasWork = deletions.length + edits.length + returning.length > 0;
  if (hasWork && version && version !== preview.version) throw new Problem('review_outdated');

  // The edit keeps a plan only if it still exists and is for the session's concept.
  for (const { after, lostPlanId } of edits.filter(changesConcept))
    after.planId = lostPlanId ?? after.planId;

  await deleteSessions(change, deletions);
  await setRegularValues(tx, [
    ...edits.map(({ after, becomes }) => ({ ...after, regular: becomes.regular })),
    ...returning.map(({ was }) => was),
  ]);
  await applyEdits(
    change,
    edits.map(({ before, after }) => ({ before, after })),
    true,
  );
  await putBack(change, returning);
  await markBatchUndone(tx, id);
}
