import type { User } from '@inhopp/contract/directory';
import type { Session } from '@inhopp/contract/sessions';
import type { Successor } from '@inhopp/contract/staff';
import type { SwapRequest, TimeAway } from '@inhopp/contract/swaps';
import { isSubset, union, xor } from 'es-toolkit';
import { allNamed } from '../../platform/database/atOnce';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { anyOf, jsonb, prepared, sql, type Sql } from '../../platform/database/sql';
import { gymsOf } from '../directory/gyms';
import { removeNotices } from '../notifications/storeNotices';
import { changeSchedule, type Actor, type ScheduleChange } from './change';
import { isQualified } from './eligibility';
import { asking } from './gaps';
import { ledBy } from './records';
import { edited, saveEdits } from './save';
import { detachPlansOf } from './sessionPlans';
import { idsOf, notStarted, sessionsWhere } from './storedSessions';
import { eraseNotes, swapsWhere } from './storedSwaps';
import { handOver } from './succession';
import { timeAwayWhere } from './timeAway';

const comingFor = (id: string, gymIds: string[]): Sql =>
  sql`${ledBy({ id, gymIds })} and ${notStarted}`;

async function release(change: ScheduleChange, coachId: string, gymIds: string[]): Promise<void> {
  const sessions = await sessionsWhere(change.tx, comingFor(coachId, gymIds));
  for (const session of sessions.filter(({ cancelled }) => !cancelled)) {
    const admins = (await change.adminsOf(session.gymId)).filter((id) => id !== coachId);
    change.record(session, 'unassigned', { coachId });
    change.outbox.tell(admins, 'coach_left', session, { actorId: coachId });
  }
  await saveEdits(
    change,
    sessions.map((session) => edited(session, { coachId: null })),
    'left',
  );
}

const qualifies = (coach: User | null): Sql =>
  coach
    ? sql`(
        select ${isQualified} from (
          select ${coach.id}::uuid, ${coach.active}::boolean, ${coach.gymIds}::uuid[], ${coach.conceptIds}::uuid[]
        ) u (id, active, gym_ids, concept_ids))`
    : sql`false`;

/** The gaps that the coach is no longer qualified for, and those that should now ask them. */
function reviewGapsOf(change: ScheduleChange, before: User, after: User | null): void {
  const onlyGymsDiffer =
    before.active === after?.active && xor(before.conceptIds, after.conceptIds).length === 0;
  const gymIds = (onlyGymsDiffer ? xor : union)(before.gymIds, after?.gymIds ?? []);
  if (gymIds.length === 0) return;
  const hasOnlyGained =
    after?.active &&
    isSubset(after.gymIds, before.gymIds) &&
    isSubset(after.conceptIds, before.conceptIds);
  change.gapsToReview.push(sql`
    s.gym_id = ${anyOf(gymIds)} and ${qualifies(before)} <> ${qualifies(after)}
    and ${hasOnlyGained ? asking : sql`(${qualifies(before)} or ${asking})`}`);
}

/**
 * Call it when a coach's gyms, concepts or activity have been saved. They lose
 * their coming sessions at the gyms that they have left, to the successors or else to nobody.
 */
export function followCoachChange(
  tx: Transaction,
  actor: Actor,
  before: User,
  after: User,
  successors: Successor[] = [],
): Promise<void> {
  return changeSchedule(tx, actor, async (change) => {
    reviewGapsOf(change, before, after);
    if (!before.active) return;
    const gymsLeft = before.gymIds.filter((id) => !after.active || !after.gymIds.includes(id));
    if (gymsLeft.length === 0) return;
    await handOver(change, { id: after.id, gymIds: gymsLeft }, successors);
    await release(change, after.id, gymsLeft);
  });
}

/** Call it when coaches have only gained gyms or concepts, with what each of them had before. */
export function followArrivals(
  tx: Transaction,
  actor: Actor,
  coaches: Pick<User, 'id' | 'gymIds' | 'conceptIds'>[],
): Promise<void> {
  const before = coaches.map(({ id, gymIds, conceptIds }) => ({ id, gymIds, conceptIds }));
  const gained = sql`
    from jsonb_to_recordset(${jsonb(before)}) b (id uuid, "gymIds" uuid[], "conceptIds" uuid[])
      join users u using (id), unnest(u.gym_ids) gym_id, unnest(u.concept_ids) concept_id
    where u.active and not (gym_id = any(b."gymIds") and concept_id = any(b."conceptIds"))`;
  return changeSchedule(tx, actor, async (change) => {
    change.gapsToReview.push(sql`
      s.gym_id = any(array(select distinct gym_id ${gained})) and ${asking}
      and (s.gym_id, s.concept_id) = any(array(select distinct (gym_id, concept_id) ${gained}))`);
  });
}

/** Releases a user everywhere, and erases what they wrote from sessions and cards. */
export function forgetCoach(tx: Transaction, user: User): Promise<void> {
  return changeSchedule(tx, user, async (change) => {
    // Their row is deleted only later, and they must not be asked to fill their own gaps.
    tx.defer(prepared`update users set active = false where id = ${user.id}`);
    reviewGapsOf(change, user, null);
    await release(change, user.id, idsOf(await gymsOf(tx, user.chainId)));
    await detachPlansOf(change, user.id);
    for (const swapId of await eraseNotes(tx, user.id)) change.swapIds.add(swapId);
    await removeNotices(
      tx,
      sql`n.away ->> 'coachId' = ${user.id}
        and n.user_id = any(array(select id from users where chain_id = ${user.chainId}))`,
    );
  });
}

export function countFutureSessions(
  db: Queries,
  userId: string,
  gymIds: string[],
): Promise<number> {
  return db.run(
    prepared`select from sessions s where ${comingFor(userId, gymIds)} and not s.cancelled`,
  );
}

export function exportSchedule(
  db: Queries,
  userId: string,
): Promise<{ sessions: Session[]; swapRequests: SwapRequest[]; timeAway: TimeAway[] }> {
  return allNamed({
    sessions: db.column<Session>(
      prepared`select record from sessions where coach_id = ${userId} order by starts_at`,
    ),
    swapRequests: swapsWhere(db, sql`w.requester_id = ${userId}`),
    timeAway: timeAwayWhere(db, sql`a.user_id = ${userId}`),
  });
}
