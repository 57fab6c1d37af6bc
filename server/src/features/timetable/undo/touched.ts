import type { Session } from '@inhopp/contract/sessions';
import type { UndoPreview } from '@inhopp/contract/timetableBatches';
import type { Queries } from '../../../platform/database/queries';
import { sql } from '../../../platform/database/sql';
import { found } from '../../../platform/problem';
import type { StoredSession } from '../../schedule/storedSessions';

type Touch = Omit<UndoPreview['touched'][number], 'session'>;

/** What undoing makes of a session. One that it deletes has no `after`. */
interface Fate {
  before: StoredSession;
  after?: StoredSession;
}

function touchOf({ before, after }: Fate, since?: Touch['how']): Touch | undefined {
  const losesCoach = after?.coachId !== before.coachId;
  if (since && (since === 'taken' ? losesCoach : !after)) return { how: since, lost: true };
  if (before.swapId && losesCoach) return { how: 'asked', lost: true };
  if (before.planId && after?.conceptId !== before.conceptId) return { how: 'plan', lost: true };
  return since && { how: since, lost: false };
}

/** What people have done with these sessions since the batch was saved. */
export async function touchedSince(
  db: Queries,
  batchId: string,
  fates: Fate[],
): Promise<UndoPreview['touched']> {
  const inHistory = await db.all<{ id: string; how: Touch['how'] }>(sql`
    select session_id as id,
      case when bool_or(action in ('took', 'traded')) then 'taken' else 'changed' end as how
    from session_history
    where session_id = any(${fates.map(({ before }) => before.id)})
      and action not in ('asked', 'withdrew', 'undid', 'trade_ended')
      and at > (select created_at from timetable_batches where id = ${batchId})
    group by session_id`);
  const since = new Map(inHistory.map(({ id, how }) => [id, how]));
  const touches = new Map<string, Touch>();
  for (const fate of fates) {
    const touch = touchOf(fate, since.get(fate.before.id));
    if (touch) touches.set(fate.before.id, touch);
  }
  const sessions = await db.column<Session>(
    sql`select record from sessions where id = any(${[...touches.keys()]}) order by starts_at, id`,
  );
  return sessions.map((session) => ({ session, ...found(touches.get(session.id)) }));
}
