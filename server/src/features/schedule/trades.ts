import { limits } from '@inhopp/contract/limits';
import type { Session } from '@inhopp/contract/sessions';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';
import { found, Problem } from '../../platform/problem';
import type { ScheduleChange } from './change';
import { requireActiveCoaches } from './clashes';
import { isFreeBut, isQualified, leadsNear, whyUnfit } from './eligibility';
import { edited, requireUpcoming, saveEdits } from './save';
import {
  notStarted,
  requireSession,
  sessionsWhere,
  withoutRequest,
  type StoredSession,
} from './storedSessions';
import { endOffers } from './tradeEndings';

/**
 * The sessions that the caller could take in return for theirs, from a coach who could then take it.
 * Without a coach, those at the same time, whose coaches can be asked in no other way.
 */
export async function tradeChoices(
  db: Queries,
  caller: Member,
  sessionId: string,
  coachId?: string,
): Promise<Session[]> {
  const own = await requireSession(db, caller, sessionId);
  if (own.coachId !== caller.id) throw new Problem('not_your_session');
  if (coachId) await requireActiveCoaches(db, [{ ...own, coachId }]);
  const wanted = coachId
    ? sql`u.id = ${coachId} and theirs.starts_at > now()`
    : sql`theirs.id = any(array(select o.id from sessions o where ${leadsNear(0)}))`;
  return db.column(sql`
    select s.record from sessions s join users u on u.id = ${caller.id}
    where ${isQualified} and ${isFreeBut(own.id)} and ${notStarted} and not s.cancelled
      and s.id = any(array(
        select theirs.id from sessions s, users u, sessions theirs
        where s.id = ${own.id} and u.chain_id = ${caller.chainId} and ${isQualified}
          and theirs.coach_id = u.id and ${wanted} and ${isFreeBut(sql`theirs.id`)}))
    order by s.starts_at, s.id limit ${limits.tradeChoices}`);
}

/** Refuses an offer unless the caller could take that session of their colleague's. */
export async function requireInReturn(
  change: ScheduleChange,
  caller: Member,
  own: StoredSession,
  { id, coachId }: { id: string; coachId?: string },
): Promise<void> {
  const inReturn = await requireSession(change.tx, caller, id);
  if (inReturn.coachId !== coachId) throw new Problem('not_their_session');
  requireUpcoming(change, inReturn);
  const code = (await whyUnfit(change.tx, caller.id, [inReturn], own.id))(inReturn);
  if (code) throw new Problem(code, { dates: [inReturn.date] });
}

/** Moves both sessions in one statement. The actor is known to be able to take the offered one. */
export async function acceptTrade(change: ScheduleChange, offer: StoredSession): Promise<Session> {
  const { tx, actor } = change;
  const [stored] = await sessionsWhere(tx, sql`s.id = ${offer.inReturnId}`);
  let own = found(stored);
  requireUpcoming(change, own);
  if ((await whyUnfit(tx, offer.coachId, [own], offer.id))(own)) throw new Problem('trade_blocked');
  if (own.inReturnId) {
    await endOffers(change, [own], 'trade_lapsed');
    own = { ...own, ...withoutRequest };
  }

  const edits = [edited(offer, { coachId: actor.id }), edited(own, { coachId: offer.coachId })];
  for (const { before, after } of edits) {
    const { coachId, planId, swapId, inReturnId } = before;
    change.record(before, 'traded', {
      actorId: after.coachId,
      coachId,
      planId,
      swapId,
      inReturnId,
    });
  }
  return found((await saveEdits(change, edits, 'traded')).find(({ id }) => id === offer.id));
}
