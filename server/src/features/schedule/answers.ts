import { askKinds } from '@inhopp/contract/noticePath';
import { runsGym } from '@inhopp/contract/rights';
import type { WhoWasAsked } from '@inhopp/contract/swaps';
import { groupBy, partition } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { anyOf, prepared, sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import type { Services } from '../../platform/services';
import { visiblePhone } from '../directory/phones';
import { hearsOfRequests } from '../notifications/reach';
import type { ScheduleChange } from './change';
import { isGap } from './differences';
import { isQualified, whyUnfit } from './eligibility';
import { asking } from './gaps';
import { storeAnswers } from './storedAnswers';
import {
  idsOf,
  requireSession,
  requireSome,
  uncovered,
  type StoredSession,
} from './storedSessions';
import { whyClosed } from './take';
import { endOffers } from './tradeEndings';

type Gap = Pick<StoredSession, 'id' | 'gymId' | 'coachId'>;

function publishAnswers(tx: Transaction, chainId: string, gaps: Gap[]): void {
  const type = 'answers_changed';
  for (const [gymId, own] of Object.entries(groupBy(gaps, (gap) => gap.gymId)))
    tx.publish({ chainId, adminsOf: [gymId] }, { type, sessionIds: idsOf(own) });
  for (const [coachId, own] of Object.entries(groupBy(gaps, (gap) => gap.coachId ?? '')))
    if (coachId) tx.publish({ userIds: [coachId] }, { type, sessionIds: idsOf(own) });
}

function followAnswers(change: ScheduleChange, caller: Member, gaps: Gap[]): void {
  if (gaps.length === 0) return;
  for (const { id } of gaps) change.answeredIds.add(id);
  change.gapsToReview.push(sql`s.id = ${anyOf(idsOf(gaps))}`);
  publishAnswers(change.tx, caller.chainId, gaps);
  change.tx.publish({ userIds: [caller.id] }, { type: 'declines_changed' });
}

/** Says no to those of the sessions that are open to the caller, and returns how many they were. */
export async function declineSeveral(
  change: ScheduleChange,
  caller: Member,
  sessions: StoredSession[],
): Promise<number> {
  const unfit = await whyUnfit(change.tx, caller.id, sessions);
  const open = sessions.filter(
    (each) => !whyClosed(change, each) && unfit(each) !== 'not_qualified',
  );
  const [offers, gaps] = partition(open, ({ inReturnId }) => !!inReturnId);
  await endOffers(change, offers, 'trade_declined');
  storeAnswers(
    change.tx,
    'declined',
    gaps.map(({ id }) => ({ sessionId: id, userId: caller.id })),
  );
  followAnswers(change, caller, gaps);
  return open.length;
}

export async function decline(
  change: ScheduleChange,
  caller: Member,
  session: StoredSession,
): Promise<void> {
  const code = whyClosed(change, session);
  if (code) throw new Problem(code === 'already_taken' ? 'swap_ended' : code);
  if (!(await declineSeveral(change, caller, [session]))) throw new Problem('not_qualified');
}

export async function takeBackDeclines(
  change: ScheduleChange,
  caller: Member,
  sessions: StoredSession[],
): Promise<void> {
  const ids = await change.tx.column<string>(sql`
    update gap_answers set answer = 'seen'
    where session_id = any(${idsOf(sessions)}) and user_id = ${caller.id} and answer <> 'seen'
    returning session_id`);
  followAnswers(
    change,
    caller,
    sessions.filter(({ id }) => ids.includes(id)),
  );
}

/** It changes no session, so it does not wait for the chain's lock, nor keep a take waiting. */
export async function markSeen(tx: Transaction, caller: Member, ids: string[]): Promise<void> {
  const sessions = await requireSome(tx, caller, ids);
  const gaps = await tx.all<Gap>(sql`
    with asked as (
      select s.id, s.gym_id, s.coach_id, u.id as user_id
      from sessions s join users u on u.id = ${caller.id} and u.id = any(s.asked_ids)
      where s.id = any(${idsOf(sessions)}) and ${uncovered} for key share skip locked
    ), added as (
      insert into gap_answers (session_id, user_id, answer) select id, user_id, 'seen' from asked
      on conflict do nothing returning session_id
    )
    select id, gym_id, coach_id from asked where id in (select session_id from added)`);
  publishAnswers(tx, caller.chainId, gaps);
}

/** Sorted first, so that the search stops at the latest. */
const hasReadRequest = sql`(
  select n.read from (select * from notifications where user_id = u.id order by position desc offset 0) n
  where n.session_ids @> array[s.id] and n.kind = any(${askKinds}) limit 1)`;

export async function whoWasAsked(
  services: Services,
  caller: Member,
  id: string,
): Promise<WhoWasAsked> {
  const session = await requireSession(services.db, caller, id);
  if (session.coachId !== caller.id && !runsGym(caller, session.gymId))
    throw new Problem('not_your_session');
  if (!isGap(session)) return { askedAt: null, coaches: [] };
  return services.db.one(prepared`
    select case when ${asking} then (
      select coalesce(max(at), s.created_at) from session_history
      where session_id = s.id and action in ('asked', 'opened', 'unassigned', 'restored', 'moved')
    ) end as asked_at, (
      select coalesce(json_agg(json_build_object(
        'userId', u.id, 'answer', coalesce(a.answer, case when ${hasReadRequest} then 'seen' end),
        'reachable', ${hearsOfRequests(services)}, 'phone', ${visiblePhone(caller)}
      ) order by u.name, u.id), '[]')
      from users u left join gap_answers a on a.session_id = s.id and a.user_id = u.id
      where ${isQualified} and u.id = any(s.asked_ids || array(
        select user_id from gap_answers where session_id = s.id and answer <> 'seen'))
    ) as coaches
    from sessions s where s.id = ${session.id}`);
}
