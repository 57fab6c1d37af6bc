import type { ParsedBodyOf } from '@inhopp/contract/calls';
import type { DateRange } from '@inhopp/contract/sessions';
import type { TimeAway } from '@inhopp/contract/swaps';
import type { Member } from '../../platform/callers';
import { atOnce } from '../../platform/database/atOnce';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { anyOf, prepared, sql, type Sql } from '../../platform/database/sql';
import { found, Problem } from '../../platform/problem';
import { publishToAdmins } from '../directory/users';
import { removeNotices } from '../notifications/storeNotices';
import type { ScheduleChange } from './change';
import { isAway, isQualified } from './eligibility';
import { checkRange } from './localTime';
import { ledByOn } from './records';
import { notStarted, sessionsWhere } from './storedSessions';
import { storeTimeAway } from './storeTimeAway';
import { openSwaps, withdrawSwaps } from './swaps';

export type Leave = DateRange & { id: string };

export function timeAwayWhere(db: Queries, condition: Sql): Promise<TimeAway[]> {
  return db.all(prepared`
    select a.id, a.first_day as from, a.last_day as to, a.by_admin, (
      select count(*) from sessions s
      where s.coach_id = a.user_id and ${notStarted} and s.swap_id is not null
        and s.local_date between a.first_day and a.last_day
    ) as open_swaps
    from time_away a where ${condition} order by a.first_day, a.id`);
}

/** The date at whichever of the caller's gyms is furthest behind. */
export const todayOf = ({ gymIds }: Member): Sql => sql`(
  select coalesce(min(now() at time zone timezone), now() at time zone 'UTC')::date
  from gyms where id = ${anyOf(gymIds)})`;

export async function todayFor(db: Queries, caller: Member): Promise<string> {
  return (await db.one<{ today: string }>(prepared`select ${todayOf(caller)} as today`)).today;
}

export const comingTimeAway = (db: Queries, caller: Member): Promise<TimeAway[]> =>
  timeAwayWhere(db, sql`a.user_id = ${caller.id} and a.last_day >= ${todayOf(caller)}`);

/** The coach's sessions that being away on those days affects. */
export function ledDuring(coach: Member, range: DateRange): Sql {
  checkRange(range);
  return sql`${ledByOn(coach, range)} and not s.cancelled and ${notStarted}`;
}

/** The sessions on those days that the coach is qualified for. */
export const couldTake = (coach: Member, { from, to }: DateRange): Sql => sql`
  s.gym_id = ${anyOf(coach.gymIds)} and s.local_date between ${from} and ${to}
  and exists (select from users u where u.id = ${coach.id} and ${isQualified})`;

export const coachIsAway = sql`(select ${isAway} from users u where u.id = s.coach_id)`;

export function publishTimeAway(tx: Transaction, coach: Member): void {
  tx.publish({ userIds: [coach.id] }, { type: 'time_away_changed' });
  publishToAdmins(tx, coach);
}

/** Removes the notifications that say nothing but that an admin entered the period. */
export const takeBackNews = (tx: Transaction, coach: Member, id: string): Promise<void> =>
  removeNotices(
    tx,
    sql`n.away ->> 'id' = ${id} and n.session is null and n.user_id = any(array(
      select id from users where chain_id = ${coach.chainId} and (role = 'admin' or id = ${coach.id})))`,
  );

/** Tells the admins of the coach's gyms, in place of what was said of the period before. */
export async function tellAdmins(
  change: ScheduleChange,
  coach: Member,
  kind: 'coach_away' | 'coach_back',
  leave: Leave,
): Promise<void> {
  await takeBackNews(change.tx, coach, leave.id);
  const away = { ...leave, coachId: coach.id };
  for (const gymId of coach.gymIds)
    change.outbox.tellOfTimeAway(await change.adminsOf(gymId), { kind, away });
}

export async function addTimeAway(
  change: ScheduleChange,
  caller: Member,
  input: ParsedBodyOf<'POST /me/time-away'>,
): Promise<TimeAway> {
  const { tx } = change;
  const [missed, today] = await atOnce(
    sessionsWhere(tx, ledDuring(caller, input)),
    todayFor(tx, caller),
  );
  if (input.to < today) throw new Problem('range_in_past');
  change.gapsToReview.push(couldTake(caller, input));
  const kept = new Set(input.keepSessionIds);
  const toSwap = missed.filter(({ id, swapId }) => !swapId && !kept.has(id));
  await openSwaps(change, toSwap, { note: '', includePlan: input.includePlan });

  const { id } = await storeTimeAway(tx, caller.id, input);
  publishTimeAway(tx, caller);
  const [timeAway] = await timeAwayWhere(tx, sql`a.id = ${id}`);
  return found(timeAway);
}

export async function removeTimeAway(
  change: ScheduleChange,
  caller: Member,
  id: string,
  withdraw: boolean,
): Promise<void> {
  const { byAdmin, ...range } = found(
    await change.tx.optional<DateRange & { byAdmin: boolean }>(prepared`
      delete from time_away where id = ${id} and user_id = ${caller.id}
      returning first_day as from, last_day as to, by_admin`),
  );
  change.gapsToReview.push(couldTake(caller, range));
  publishTimeAway(change.tx, caller);
  if (byAdmin) await tellAdmins(change, caller, 'coach_back', { ...range, id });
  if (!withdraw) return;
  const open = sql`${ledDuring(caller, range)} and s.swap_id is not null and not ${coachIsAway}`;
  await withdrawSwaps(change, await sessionsWhere(change.tx, open));
}
