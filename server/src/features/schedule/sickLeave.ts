// Time away that an admin enters. It holds at all of the coach's gyms, but sessions change only
// at those that the admin runs.
import type { CoachOverview } from '@inhopp/contract/coachPage';
import type { User } from '@inhopp/contract/directory';
import type { DateRange } from '@inhopp/contract/sessions';
import type { TimeAway } from '@inhopp/contract/swaps';
import { difference, omit } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { sql, type Sql } from '../../platform/database/sql';
import { found, Problem } from '../../platform/problem';
import type { ScheduleChange } from './change';
import { checkRange } from './localTime';
import { openToEveryone } from './openToEveryone';
import { ledBy } from './records';
import { idsOf, notStarted, sessionsWhere } from './storedSessions';
import { storeTimeAway } from './storeTimeAway';
import { openSwaps, withdrawSwaps } from './swaps';
import {
  coachIsAway,
  couldTake,
  ledDuring,
  publishTimeAway,
  takeBackNews,
  todayFor,
} from './timeAway';

export type Leave = DateRange & { id: string };

export interface Parties {
  admin: Member;
  coach: User;
}

/** The coach, as if they worked only at the admin's gyms. */
export const atAdminsGyms = ({ admin, coach }: Parties): User => ({
  ...coach,
  gymIds: admin.gymIds,
});

/** The coach's periods, counting only the sessions at the admin's gyms. */
export function timeAwaySeenBy(
  db: Queries,
  parties: Parties,
  condition: Sql,
): Promise<CoachOverview['timeAway']> {
  return db.all(sql`
    select a.id, a.first_day as from, a.last_day as to, a.by_admin, counted.*
    from time_away a, lateral (
      select count(s.swap_id) as open_swaps, count(*) - count(s.swap_id) as unasked from sessions s
      where ${ledBy(atAdminsGyms(parties))} and ${notStarted} and not s.cancelled
        and s.local_date between a.first_day and a.last_day
    ) counted
    where a.user_id = ${parties.coach.id} and ${condition} order by a.first_day, a.id`);
}

/** Puts each of their sessions to everyone who can take it. Returns how many got a new request. */
async function askForCover(change: ScheduleChange, coach: User, days: DateRange): Promise<number> {
  const { tx } = change;
  // A trade is no request for cover, and may even give them a session on those days.
  const offers = await sessionsWhere(
    tx,
    sql`${ledBy(coach)} and ${notStarted} and s.in_return_id is not null and exists (
      select from sessions o
      where o.id in (s.id, s.in_return_id) and o.local_date between ${days.from} and ${days.to})`,
  );
  await withdrawSwaps(change, offers);
  change.gapsToReview.push(sql`s.id = any(${idsOf(offers)})`);

  const missed = await sessionsWhere(tx, ledDuring(coach, days));
  const unasked = missed.filter(({ swapId }) => !swapId);
  await openToEveryone(
    change,
    missed.filter(({ chosenIds }) => chosenIds.length > 0),
  );
  await openSwaps(change, unasked, { note: '', includePlan: true, byAdmin: true });
  return unasked.length;
}

const askedByAdmin = sql`(
  select coach_id is not null from session_history
  where session_id = s.id and action = 'asked' order by id desc limit 1)`;

/** A request that the coach made for a reason of their own stays open. */
async function withdrawCover(change: ScheduleChange, coach: User, days: DateRange): Promise<void> {
  const needless = sql`
    ${ledDuring(coach, days)} and s.swap_id is not null and ${askedByAdmin} and not ${coachIsAway}`;
  await withdrawSwaps(change, await sessionsWhere(change.tx, needless));
}

/** Takes back what was said of the period before, and tells the admins of the coach's other gyms. */
async function tellOtherGyms(
  change: ScheduleChange,
  { admin, coach }: Parties,
  kind: 'coach_away' | 'coach_back',
  leave: Leave,
): Promise<void> {
  await takeBackNews(change.tx, coach, leave.id);
  const away = { ...leave, coachId: coach.id };
  for (const gymId of difference(coach.gymIds, admin.gymIds))
    change.outbox.tellOfTimeAway(await change.adminsOf(gymId), { kind, away });
}

function tellCoach(
  { tx, outbox }: ScheduleChange,
  coach: User,
  kind: 'away_entered' | 'away_ended',
  leave: Leave,
): void {
  outbox.tellOfTimeAway([coach.id], { kind, away: { ...leave, coachId: coach.id } });
  publishTimeAway(tx, coach);
}

/** Enters the days, in place of the `corrected` period if there is one. */
export async function enterLeave(
  change: ScheduleChange,
  parties: Parties,
  days: DateRange,
  corrected?: Leave,
): Promise<TimeAway> {
  const { tx } = change;
  const { coach } = parties;
  checkRange(days);
  if (!coach.active) throw new Problem('coach_unavailable', { coachId: coach.id });
  if (days.to < (await todayFor(tx, coach))) throw new Problem('range_in_past');
  const known = await timeAwaySeenBy(tx, parties, sql`a.by_admin`);

  if (corrected) {
    await tx.run(sql`
      update time_away set first_day = ${days.from}, last_day = ${days.to} where id = ${corrected.id}`);
    change.gapsToReview.push(couldTake(coach, corrected));
    await withdrawCover(change, atAdminsGyms(parties), corrected);
  }
  const leave = await storeTimeAway(tx, coach.id, days, true);
  change.gapsToReview.push(couldTake(coach, days));
  const asked = await askForCover(change, atAdminsGyms(parties), days);

  const isAbsorbed = !!corrected && corrected.id !== leave.id;
  if (isAbsorbed) await takeBackNews(tx, coach, corrected.id);
  const isNews =
    isAbsorbed || !known.some(({ from, to }) => from === leave.from && to === leave.to);
  if (isNews) await tellOtherGyms(change, parties, 'coach_away', leave);
  if (isNews || asked > 0) tellCoach(change, coach, 'away_entered', leave);
  const [stored] = await timeAwaySeenBy(tx, parties, sql`a.id = ${leave.id}`);
  return omit(found(stored), ['unasked']);
}

export async function endLeave(
  change: ScheduleChange,
  parties: Parties,
  leave: Leave,
): Promise<void> {
  await change.tx.run(sql`delete from time_away where id = ${leave.id}`);
  change.gapsToReview.push(couldTake(parties.coach, leave));
  await withdrawCover(change, atAdminsGyms(parties), leave);
  await tellOtherGyms(change, parties, 'coach_back', leave);
  tellCoach(change, parties.coach, 'away_ended', leave);
}
