import type { Answer } from '@inhopp/contract/swaps';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { anyOf, jsonb, prepared } from '../../platform/database/sql';
import { isGap, isMoved, type Cause, type Difference } from './differences';

export function storeAnswers(
  tx: Transaction,
  answer: Answer,
  rows: { sessionId: string; userId: string | null }[],
): void {
  if (rows.length === 0) return;
  tx.defer(prepared`
    insert into gap_answers (session_id, user_id, answer)
    select given.*, ${answer} from jsonb_to_recordset(${jsonb(rows)}) as given ("sessionId" uuid, "userId" uuid)
    where exists (select from users where id = given."userId")
    on conflict (session_id, user_id) do update set answer = excluded.answer`);
}

/**
 * An answer holds for one gap at one time, and outlasts a take that is undone. A coach who is taken
 * off a session counts as having said no to it.
 */
export function resetAnswers(tx: Transaction, edits: Difference[], cause?: Cause): void {
  if (cause === 'undone' || cause === 'expired') return;
  const gaps = edits.filter(({ after }) => isGap(after));
  const newIds = gaps
    .filter((edit) => isMoved(edit) || !isGap(edit.before))
    .map(({ after }) => after.id);
  if (newIds.length > 0)
    tx.defer(prepared`delete from gap_answers where session_id = ${anyOf(newIds)}`);
  storeAnswers(
    tx,
    'taken_off',
    gaps
      .filter(({ before, after }) => before.coachId && !before.cancelled && !after.coachId)
      .map(({ before }) => ({ sessionId: before.id, userId: before.coachId })),
  );
}

export function answersOf(
  db: Queries,
  userId: string,
): Promise<{ sessionId: string; answer: Answer }[]> {
  return db.all(
    prepared`select session_id, answer from gap_answers where user_id = ${userId} order by 1`,
  );
}
