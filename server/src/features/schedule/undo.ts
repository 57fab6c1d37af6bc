import { limits } from '@inhopp/contract/limits';
import type { Session } from '@inhopp/contract/sessions';
import { jsonb, sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { removeNotices } from '../notifications/storeNotices';
import type { ScheduleChange } from './change';
import { findClashes, withUnavailableCoach } from './clashes';
import { deleteEntry, lastEntries, markUndone, type StoredEntry } from './history';
import { sessionRecord } from './records';
import { edited, requireUpcoming, saveEdits, type Edit } from './save';
import { idsOf, sessionsWhere, type StoredSession } from './storedSessions';
import { reopenSwap } from './storedSwaps';

/** The session as it was before the take or trade that the entry tells of. */
async function reverted(
  { tx }: ScheduleChange,
  session: StoredSession,
  entry: StoredEntry,
): Promise<Edit> {
  const { action, coachId, swapId } = entry;
  const hadRequest = action === 'took' ? coachId : swapId;
  const request = hadRequest ? await reopenSwap(tx, session.id) : {};
  // Read afresh, as its owner may have edited or deleted it meanwhile.
  const plan = entry.planId
    ? await tx.optional<Pick<StoredSession, 'planId' | 'planContentId'>>(sql`
    select id as plan_id, content_id as plan_content_id from plans where id = ${entry.planId}`)
    : undefined;
  return edited(session, { coachId, ...request, planId: null, planContentId: null, ...plan });
}

/** The other half of a trade, unless something has happened to it since. */
async function revertedReturn(change: ScheduleChange, trade: StoredEntry): Promise<Edit> {
  const { tx, actor } = change;
  const [session] = await sessionsWhere(tx, sql`s.id = ${trade.inReturnId}`);
  const entry = session && (await lastEntries(tx, [session.id])).get(session.id);
  const isSameTrade =
    entry?.action === 'traded' && entry.coachId === actor.id && entry.actorId === trade.coachId;
  if (!session || !isSameTrade) throw new Problem('undo_too_late');
  requireUpcoming(change, session);
  await deleteEntry(tx, session.id, entry.id);
  return reverted(change, session, entry);
}

/** Undefined for a second tap or a retry, which succeeds. */
function takeToUndo(
  change: ScheduleChange,
  session: StoredSession,
  last?: StoredEntry,
): StoredEntry | undefined {
  const { actor, now } = change;
  const own = last?.actorId === actor.id ? last : undefined;
  if (own?.action === 'undid') return undefined;
  if (session.coachId !== actor.id) throw new Problem('not_your_session');
  requireUpcoming(change, session);
  // Of the two who trade, only the one who accepted can undo it.
  const wasOwnTap = own?.action === 'took' || (own?.action === 'traded' && own.inReturnId);
  if (!wasOwnTap || Date.parse(now) - Date.parse(own.at) > limits.undoSeconds * 1000)
    throw new Problem('undo_too_late');
  return own;
}

/**
 * Takes back the news of the take. All the notices of one action have its transaction's time, and
 * the taker got one of them. Where part of the take stands, its news does too, and is corrected.
 */
async function correctNews(
  { tx, actor, outbox }: ScheduleChange,
  undone: StoredSession[],
): Promise<void> {
  const items = undone.map(({ id }) => ({ id, kind: 'assigned' }));
  const notice = await tx.optional<{ id: string; taken: number }>(sql`
    select id, parts #> '{0,count}' as taken from notifications
    where user_id = ${actor.id} and kind = 'assigned' and items @> ${jsonb(items)}
    order by position desc limit 1`);
  if (notice?.taken === undone.length) {
    // An offer that the take ended stays ended.
    return removeNotices(
      tx,
      sql`n.actor_id = ${actor.id} and n.kind <> 'trade_ended'
        and n.created_at = (select created_at from notifications where id = ${notice.id})`,
    );
  }
  // Or the correction would count as a repeat of an earlier one, and not be sent.
  await removeNotices(
    tx,
    sql`n.kind = 'take_undone' and n.session_ids[1] = any(${idsOf(undone)}) and n.session_ids <@ ${idsOf(undone)}`,
  );
  for (const session of undone)
    outbox.tell([actor.id], 'given_back', session, { alsoToActor: true });
}

/** Puts sessions back as they were before the actor took them, if nothing has happened to them since. */
export async function undoTakes(
  change: ScheduleChange,
  sessions: StoredSession[],
): Promise<Session[]> {
  const { tx } = change;
  const edits: Edit[] = [];
  const undone: StoredSession[] = [];
  const undoneEarlier: Session[] = [];
  const takeIds: number[] = [];
  const last = await lastEntries(tx, idsOf(sessions));
  for (const session of sessions) {
    const take = takeToUndo(change, session, last.get(session.id));
    if (!take) {
      undoneEarlier.push(await sessionRecord(tx, session.id));
      continue;
    }
    undone.push(session);
    edits.push(await reverted(change, session, take));
    if (take.inReturnId) edits.push(await revertedReturn(change, take));
    takeIds.push(take.id);
  }
  if (undone.length === 0) return undoneEarlier;
  await markUndone(tx, idsOf(undone), takeIds);

  // A requester may have left, or filled the hour with another session.
  const returned = edits.map(({ after }) => after);
  if (
    (await withUnavailableCoach(tx, returned)).length + (await findClashes(tx, returned)).size >
    0
  )
    throw new Problem('undo_blocked');
  await correctNews(change, undone);
  return [...undoneEarlier, ...(await saveEdits(change, edits, 'undone'))];
}
