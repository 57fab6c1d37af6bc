import { inBatches } from '../../platform/database/inBatches';
import { sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { eraseSwapCards } from '../chat/erase';
import type { ScheduleChange } from './change';
import { idsOf, type StoredSession } from './storedSessions';

/** Deletes sessions that were added by mistake, with their history, requests and cards. */
export async function deleteSessions(
  change: ScheduleChange,
  sessions: StoredSession[],
): Promise<{ ids: string[] }> {
  const { tx, now } = change;
  // What has been led is somebody's pay.
  if (sessions.some(({ start }) => start <= now)) throw new Problem('already_started');
  const ids = idsOf(sessions);
  const swapIds = await tx.column<string>(
    sql`delete from swaps where session_id = any(${ids}) returning id`,
  );
  await eraseSwapCards(tx, swapIds);
  await tx.run(sql`delete from session_history where session_id = any(${ids})`);
  await inBatches(ids, (batch) => tx.run(sql`delete from sessions where id = any(${batch})`));
  await tx.run(sql`
    delete from series where id = any(${sessions.map(({ seriesId }) => seriesId)})
      and first_day > all(
        select coalesce(regular_date, local_date) from sessions where series_id = series.id)`);
  change.removed(sessions);
  return { ids };
}
