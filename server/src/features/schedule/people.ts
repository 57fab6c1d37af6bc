import type { Session } from '@inhopp/contract/sessions';
import type { SwapRequest, TimeAway } from '@inhopp/contract/swaps';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { sql, type Sql } from '../../platform/database/sql';
import { gymsOf } from '../directory/gyms';
import { changeSchedule, type Actor, type ScheduleChange } from './change';
import { ledBy } from './records';
import { edited, saveEdits } from './save';
import { detachPlansOf } from './sessionPlans';
import { idsOf, notStarted, sessionsWhere } from './storedSessions';
import { eraseNotes, swapsWhere } from './storedSwaps';
import { timeAwayWhere } from './timeAway';

const comingFor = (id: string, gymIds: string[]): Sql =>
  sql`${ledBy({ id, gymIds })} and ${notStarted}`;

async function release(change: ScheduleChange, coachId: string, gymIds: string[]): Promise<void> {
  const sessions = await sessionsWhere(change.tx, comingFor(coachId, gymIds));
  for (const session of sessions.filter(({ cancelled }) => !cancelled)) {
    const admins = (await change.adminsOf(session.gymId)).filter((id) => id !== coachId);
    change.record(session, 'unassigned', { coachId });
    change.outbox.tell(admins, 'coach_left', session, coachId);
  }
  await saveEdits(
    change,
    sessions.map((session) => edited(session, { coachId: null })),
  );
}

/** Unstaffs a coach's coming sessions at those gyms, withdraws their swaps and tells the admins. */
export function releaseCoach(
  tx: Transaction,
  actor: Actor,
  coachId: string,
  gymIds: string[],
): Promise<void> {
  return changeSchedule(tx, actor, (change) => release(change, coachId, gymIds));
}

/** Releases a user everywhere, and erases what they wrote from sessions and cards. */
export function forgetCoach(tx: Transaction, user: Pick<Member, 'id' | 'chainId'>): Promise<void> {
  return changeSchedule(tx, user, async (change) => {
    await release(change, user.id, idsOf(await gymsOf(tx, user.chainId)));
    await detachPlansOf(change, user.id);
    for (const swapId of await eraseNotes(tx, user.id)) change.swapIds.add(swapId);
  });
}

export function countFutureSessions(
  db: Queries,
  userId: string,
  gymIds: string[],
): Promise<number> {
  return db.run(sql`select from sessions s where ${comingFor(userId, gymIds)} and not s.cancelled`);
}

export async function exportSchedule(
  db: Queries,
  userId: string,
): Promise<{ sessions: Session[]; swapRequests: SwapRequest[]; timeAway: TimeAway[] }> {
  return {
    sessions: await db.column(
      sql`select record from sessions where coach_id = ${userId} order by starts_at`,
    ),
    swapRequests: await swapsWhere(db, sql`w.requester_id = ${userId}`),
    timeAway: await timeAwayWhere(db, sql`a.user_id = ${userId}`),
  };
}
