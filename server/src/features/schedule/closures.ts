import type { Closure } from '@inhopp/contract/planning';
import type { Session } from '@inhopp/contract/sessions';
import { requireGym, type Member } from '../../platform/callers';
import { atOnce } from '../../platform/database/atOnce';
import { sql, type Sql } from '../../platform/database/sql';
import { cancelSessions } from './cancel';
import type { ScheduleChange } from './change';
import { closedFor, deleteClosedDays, insertClosedDays } from './closedDays';
import { checkRange } from './localTime';
import { atGym } from './records';
import { restoreSessions } from './restore';
import { notStarted, sessionsWhere } from './storedSessions';

function comingOn(caller: Member, closure: Closure): Sql {
  requireGym(caller, closure.gymId);
  checkRange(closure);
  return sql`${atGym(closure.gymId, closure)} and ${notStarted}`;
}

/** The sessions that closing those days cancels. */
export const closedBy = (caller: Member, closure: Closure): Sql =>
  sql`${comingOn(caller, closure)} and not s.cancelled`;

/** The sessions that reopening those days brings back. One cancelled for its own reasons stays so. */
export const reopenedBy = (caller: Member, closure: Closure): Sql =>
  sql`${comingOn(caller, closure)} and s.gym_closed`;

function announce({ tx, actor }: ScheduleChange, { gymId }: Closure): void {
  tx.publish({ chainId: actor.chainId, gymId }, { type: 'closed_days_changed', gymId });
}

export async function closeDays(
  change: ScheduleChange,
  caller: Member,
  { reason, ...closure }: Closure & { reason: string },
): Promise<Session[]> {
  const affected = sql`${comingOn(caller, closure)} and (s.gym_closed or not s.cancelled)`;
  const [sessions] = await atOnce(
    sessionsWhere(change.tx, affected),
    insertClosedDays(change.tx, closure, reason),
  );
  announce(change, closure);
  return cancelSessions(change, sessions, closedFor(reason));
}

export async function reopenDays(
  change: ScheduleChange,
  caller: Member,
  { withCoach, ...closure }: Closure & { withCoach: boolean },
): Promise<Session[]> {
  const sessions = await sessionsWhere(change.tx, reopenedBy(caller, closure));
  await deleteClosedDays(change.tx, closure);
  announce(change, closure);
  return restoreSessions(change, sessions, withCoach);
}
