import type { ClosedDay, Closure } from '@inhopp/contract/planning';
import { uniq } from 'es-toolkit';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { anyOf, prepared, sql } from '../../platform/database/sql';
import { checkRowQuota } from '../../platform/quota';
import type { Edit } from './save';
import type { Cancellation, SessionDraft } from './storedSessions';

export const notCancelled: Cancellation = { cancelled: false, cancelReason: '', gymClosed: false };

export const closedFor = (cancelReason: string): Cancellation => ({
  cancelled: true,
  cancelReason,
  gymClosed: true,
});

export function closedDaysAt(db: Queries, gymId: string): Promise<ClosedDay[]> {
  return db.all(
    prepared`select day as date, reason from closed_days where gym_id = ${gymId} order by day`,
  );
}

export async function insertClosedDays(
  tx: Transaction,
  { gymId, from, to }: Closure,
  reason: string,
): Promise<void> {
  tx.defer(prepared`
    insert into closed_days (gym_id, day, reason)
    select ${gymId}, ${from}::date + days, ${reason}
    from generate_series(0, ${to}::date - ${from}::date) days
    on conflict (gym_id, day) do update set reason = excluded.reason`);
  await checkRowQuota(tx, 'closedDays', sql`from closed_days where gym_id = ${gymId}`);
}

export function deleteClosedDays(db: Queries, { gymId, from, to }: Closure): Promise<number> {
  return db.run(
    prepared`delete from closed_days where gym_id = ${gymId} and day between ${from} and ${to}`,
  );
}

/** Gives the cancellation of each of these sessions that is on a closed day. */
export async function closuresOf(
  db: Queries,
  sessions: SessionDraft[],
): Promise<(session: SessionDraft) => Cancellation | undefined> {
  const dates = uniq(sessions.map(({ date }) => date)).sort();
  const days =
    sessions.length === 0
      ? []
      : await db.all<ClosedDay & { gymId: string }>(prepared`
          select gym_id, day as date, reason from closed_days
          where gym_id = ${anyOf(uniq(sessions.map(({ gymId }) => gymId)))}
            and day between ${dates[0]} and ${dates.at(-1)}`);
  const byDay = new Map(days.map(({ gymId, date, reason }) => [gymId + date, closedFor(reason)]));
  return ({ gymId, date }) => byDay.get(gymId + date);
}

/** They are added as cancelled and not left out, so that reopening the day brings them back. */
export async function cancelOnClosedDays(db: Queries, drafts: SessionDraft[]): Promise<void> {
  const closureOf = await closuresOf(db, drafts);
  for (const draft of drafts) Object.assign(draft, closureOf(draft));
}

/**
 * A session that leaves a closed day comes back. One that lands on a closed day is cancelled if it
 * moves with its series, and held if the admin moves it there by itself.
 */
export async function followClosedDays(
  db: Queries,
  edits: Edit[],
  asSeries: boolean,
): Promise<void> {
  const moved = edits
    .filter(({ before, after }) => before.date !== after.date || before.gymId !== after.gymId)
    .map(({ after }) => after)
    .filter(({ cancelled, gymClosed }) => gymClosed || (asSeries && !cancelled));
  const closureOf = await closuresOf(db, moved);
  for (const session of moved) Object.assign(session, closureOf(session) ?? notCancelled);
}
