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
import { askForCover, stopAsking, withdrawNeedless } from './leaveRequests';
import { checkRange } from './localTime';
import { ledBy } from './records';
import { notStarted } from './storedSessions';
import { storeTimeAway } from './storeTimeAway';
import {
  couldTake,
  publishTimeAway,
  takeBackNews,
  tellAdmins,
  todayFor,
  type Leave,
} from './timeAway';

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

const atOtherGyms = ({ admin, coach }: Parties): User => ({
  ...coach,
  gymIds: difference(coach.gymIds, admin.gymIds),
});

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
    await withdrawNeedless(change, atAdminsGyms(parties), corrected);
  }
  const leave = await storeTimeAway(tx, coach.id, days, true);
  await stopAsking(change, coach, days);
  const asked = await askForCover(change, atAdminsGyms(parties), days);

  const isAbsorbed = !!corrected && corrected.id !== leave.id;
  if (isAbsorbed) await takeBackNews(tx, coach, corrected.id);
  const isNews =
    isAbsorbed || !known.some(({ from, to }) => from === leave.from && to === leave.to);
  if (isNews) await tellAdmins(change, atOtherGyms(parties), 'coach_away', leave);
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
  await withdrawNeedless(change, atAdminsGyms(parties), leave);
  await tellAdmins(change, atOtherGyms(parties), 'coach_back', leave);
  tellCoach(change, parties.coach, 'away_ended', leave);
}
