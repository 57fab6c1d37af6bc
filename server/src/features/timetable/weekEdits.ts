import type { WeekValues } from '@inhopp/contract/planning';
import { partition, uniq } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';
import { followClosedDays } from '../schedule/closedDays';
import { toEdit } from '../schedule/editDraft';
import type { Edit } from '../schedule/save';
import { gymClocks, rewriteSeries } from '../schedule/series';
import { findSessions } from '../schedule/storedSessions';
import type { WeekChange } from './difference/rowChanges';
import { plannedSessions } from './plannedSessions';

interface RegularWeek {
  id: string;
  seriesId: string | null;
  regular: WeekValues;
}

/** Each change with the edit that makes it. Writes nothing. */
export async function withEdits<Change extends WeekChange>(
  db: Queries,
  caller: Member,
  changes: Change[],
): Promise<(Change & Edit)[]> {
  if (changes.length === 0) return [];
  const clocks = await gymClocks(db, caller.chainId);
  const byId = new Map(changes.map((change) => [change.id, change]));
  const edits = (await findSessions(db, caller, [...byId.keys()])).flatMap((session) => {
    const change = byId.get(session.id);
    return change ? [{ ...change, ...toEdit(clocks, { ...change, session }) }] : [];
  });
  const [withSeries, alone] = partition(
    edits,
    ({ was, becomes }) => was.regular.date !== becomes.regular.date,
  );
  await followClosedDays(db, withSeries, true);
  await followClosedDays(db, alone, false);
  return edits;
}

/**
 * Gives these weeks new regular values, and leaves the other weeks of their series with theirs.
 * Call it before the sessions are written.
 */
export async function setRegularValues(tx: Transaction, weeks: RegularWeek[]): Promise<void> {
  const seriesIds = uniq(weeks.flatMap(({ seriesId }) => seriesId ?? []));
  if (seriesIds.length === 0) return;
  const stored = await plannedSessions(tx, sql`s.series_id = any(${seriesIds})`);
  const all = new Map([...stored, ...weeks].map((week) => [week.id, week]));
  rewriteSeries(
    tx,
    [...all.values()].flatMap(({ seriesId, regular }) =>
      seriesId ? { ...regular, id: seriesId } : [],
    ),
  );
}
