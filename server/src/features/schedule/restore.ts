import type { Restorable } from '@inhopp/contract/planning';
import type { Scope, Session } from '@inhopp/contract/sessions';
import { partition } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { anyOf, prepared, sql } from '../../platform/database/sql';
import type { ScheduleChange } from './change';
import { checkSessions } from './checks';
import { findClashes } from './clashes';
import { closuresOf, notCancelled } from './closedDays';
import { isAway, worksAtGym } from './eligibility';
import { sessionRecord } from './records';
import { edited, saveEdits, type Edit } from './save';
import { slotRows } from './slotRows';
import { idsOf, notStarted, sessionsInScope, type StoredSession } from './storedSessions';

/** Its coach's request for a swap was open when `s` was cancelled. */
const askedToSwap = sql`exists (
  select from (
    select action, coalesce(coach_id, actor_id) as requester_id from session_history
    where session_id = s.id and action not in ('cancelled', 'changed', 'moved', 'undid')
    order by id desc limit 1
  ) latest where action = 'asked' and requester_id = s.coach_id)`;

/**
 * The ids of those returning sessions whose coach can lead them again: still at the gym, not away,
 * not asking for a swap, and leading nothing else. For a past session only the last counts.
 * `alongside` are saved with them.
 */
export async function withFreeCoach(
  db: Queries,
  returning: StoredSession[],
  alongside: StoredSession[] = [],
): Promise<Set<string>> {
  if (returning.length === 0) return new Set();
  const free = new Set(
    await db.column<string>(prepared`
      select s.id from ${slotRows(returning)} s left join users u on u.id = s.coach_id
      where s.coach_id is not null
        and (not ${notStarted} or (${worksAtGym} and not ${isAway} and not ${askedToSwap}))`),
  );
  const present = returning
    .filter(({ id }) => free.has(id))
    .map((session) => ({ ...session, ...notCancelled }));
  for (const id of await findClashes(db, [...alongside, ...present])) free.delete(id);
  return free;
}

export async function previewRestoring(
  db: Queries,
  caller: Member,
  sessions: StoredSession[],
): Promise<Restorable[]> {
  const free = await withFreeCoach(db, sessions);
  const returning = sessions.map((session) => ({ ...session, ...notCancelled }));
  const checks = await checkSessions(db, caller, returning, 'own');
  return checks.map(({ session: { id, date, conceptId, coachId }, roomInUse, coaches }) => ({
    id,
    date,
    conceptId,
    coachId,
    coachIsFree: free.has(id),
    roomInUse,
    unqualified: coaches.some(({ unqualified }) => unqualified),
    tight: coaches.some(({ tight }) => tight),
  }));
}

export async function restoreSessions(
  change: ScheduleChange,
  cancelled: StoredSession[],
  withCoach: boolean,
): Promise<Session[]> {
  const free = await withFreeCoach(change.tx, withCoach ? cancelled : []);
  for (const session of cancelled) change.record(session, 'restored');
  return saveEdits(
    change,
    cancelled.map((session) =>
      edited(session, { ...notCancelled, coachId: free.has(session.id) ? session.coachId : null }),
    ),
  );
}

/** One cancellation writes its history in the order of the weeks, so its later weeks are not these. */
function cancelledBefore(
  db: Queries,
  session: StoredSession,
  weeks: StoredSession[],
): Promise<string[]> {
  return db.column(prepared`
    select session_id from session_history
    where session_id = ${anyOf(idsOf(weeks))} and action = 'cancelled'
    group by session_id having max(id) < all(
      select id from session_history where session_id = ${session.id} and action = 'cancelled'
      order by id desc limit 1)`);
}

/**
 * The cancelled sessions in scope. A week that was cancelled earlier had its own reason, and stays
 * so. A series' weeks on closed days wait for those to reopen.
 */
export async function restorableInScope(
  db: Queries,
  caller: Member,
  session: StoredSession,
  scope: Scope,
): Promise<{ restorable: StoredSession[]; waiting: Edit[] }> {
  const inScope = await sessionsInScope(db, caller, session, scope);
  const earlier = scope === 'one' ? [] : await cancelledBefore(db, session, inScope);
  const cancelled = inScope.filter((each) => each.cancelled && !earlier.includes(each.id));
  const closureOf = await closuresOf(
    db,
    scope === 'following' && session.seriesId ? cancelled : [],
  );
  const [restorable, closed] = partition(cancelled, (week) => !closureOf(week));
  return { restorable, waiting: closed.map((week) => edited(week, closureOf(week))) };
}

export async function restoreInScope(
  change: ScheduleChange,
  caller: Member,
  session: StoredSession,
  { scope, withCoach }: { scope: Scope; withCoach: boolean },
): Promise<Session> {
  const { restorable, waiting } = await restorableInScope(change.tx, caller, session, scope);
  await saveEdits(change, waiting);
  const restored = await restoreSessions(change, restorable, withCoach);
  return restored.find(({ id }) => id === session.id) ?? sessionRecord(change.tx, session.id);
}
