import type { Member } from '../../../platform/callers';
import type { Transaction } from '../../../platform/database/database';
import { sql } from '../../../platform/database/sql';
import { Problem } from '../../../platform/problem';
import { lockChannels } from '../../chat/channelLock';
import type { ScheduleChange } from '../../schedule/change';
import { changesConcept } from '../../schedule/differences';
import { applyEdits } from '../../schedule/edit';
import { deleteSessions } from '../../schedule/remove';
import { eraseConcept, isUnusedConcept } from '../../schedule/unusedConcepts';
import { setRegularValues } from '../weekEdits';
import { markBatchUndone } from './batches';
import { draftUndo } from './draft';
import { putBack } from './removedSessions';

/** One that a coach has been given since is in use too. */
async function deleteUnusedConcepts(
  tx: Transaction,
  chainId: string,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await lockChannels(tx, sql`c.concept_id = any(${ids})`);
  const unused = await tx.column<string>(sql`
    select id from concepts c where id = any(${ids}) and ${isUnusedConcept}
      and not exists (select from users where chain_id = c.chain_id and c.id = any(concept_ids))`);
  for (const id of unused) await eraseConcept(tx, chainId, id);
}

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
  await applyEdits(change, edits, true);
  await putBack(change, returning);
  await deleteUnusedConcepts(tx, caller.chainId, preview.conceptIds);
  await markBatchUndone(tx, id);
}
