import { limits } from '@inhopp/contract/limits';
import type { Session } from '@inhopp/contract/sessions';
import { sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { removeNotices } from '../notifications/storeNotices';
import type { ScheduleChange } from './change';
import { isFree, worksAtGym } from './eligibility';
import { lastEntry, markUndone } from './history';
import { sessionRecord } from './records';
import { edited, requireUpcoming, saveEdit } from './save';
import type { StoredSession } from './storedSessions';
import { reopenSwap } from './storedSwaps';

/** The requester may have left, or filled the hour with another session. */
async function requireStillAble(
  { tx }: ScheduleChange,
  coachId: string,
  session: StoredSession,
): Promise<void> {
  const isAble = await tx.run(sql`
    select from sessions s, users u
    where s.id = ${session.id} and u.id = ${coachId} and ${worksAtGym} and ${isFree}`);
  if (!isAble) throw new Problem('undo_blocked');
}

/** All the notices of one action have its transaction's time, and the taker got one of them. */
function removeNewsOfTake({ tx, actor }: ScheduleChange, session: StoredSession): Promise<void> {
  return removeNotices(
    tx,
    sql`n.actor_id = ${actor.id} and n.created_at = (
      select created_at from notifications
      where user_id = ${actor.id} and kind = 'assigned' and session ->> 'id' = ${session.id}
      order by position desc limit 1)`,
  );
}

/** Puts a session back as it was before the actor took it, if nothing has happened to it since. */
export async function undoTake(change: ScheduleChange, session: StoredSession): Promise<Session> {
  const { tx, actor, now } = change;
  const last = await lastEntry(tx, session.id);
  const own = last?.actorId === actor.id ? last : undefined;
  // A second tap or a retry succeeds.
  if (own?.action === 'undid') return sessionRecord(tx, session.id);
  if (session.coachId !== actor.id) throw new Problem('not_your_session');
  requireUpcoming(change, session);
  if (own?.action !== 'took' || Date.parse(now) - Date.parse(own.at) > limits.undoSeconds * 1000)
    throw new Problem('undo_too_late');

  const { coachId } = own;
  if (coachId) await requireStillAble(change, coachId, session);
  const swapId = coachId && (await reopenSwap(tx, session.id));
  // Read afresh, as its owner may have edited or deleted it meanwhile.
  const { planId = null, planContentId = null } =
    (await tx.optional<Pick<StoredSession, 'planId' | 'planContentId'>>(sql`
      select id as plan_id, content_id as plan_content_id from plans where id = ${own.planId}`)) ??
    {};

  await markUndone(tx, session.id, own.id);
  await removeNewsOfTake(change, session);
  return saveEdit(change, edited(session, { coachId, swapId, planId, planContentId }), 'undone');
}
