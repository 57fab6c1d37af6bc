import type { CoachOverview } from '@inhopp/contract/coachPage';
import { limits } from '@inhopp/contract/limits';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';
import { isNeedless } from '../schedule/leaveRequests';
import { ledBy } from '../schedule/records';
import { atAdminsGyms, timeAwaySeenBy, type Parties } from '../schedule/sickLeave';
import { notStarted } from '../schedule/storedSessions';
import { todayOf } from '../schedule/timeAway';
import { usualWeekOf } from '../schedule/usualWeek';
import { regularClassesOf } from '../schedule/weeklyClasses';

/** `sessions s` is to be held within the next weeks. */
export const inOutlook = sql`not s.cancelled and ${notStarted}
  and s.starts_at <= now() + make_interval(days => ${limits.outlookDays})`;

export async function overviewOf(db: Queries, parties: Parties): Promise<CoachOverview> {
  const coach = atAdminsGyms(parties);
  return {
    regularClasses: await regularClassesOf(db, coach),
    sessions: await db.column(
      sql`select record from sessions s where ${ledBy(coach)} and ${inOutlook} order by s.starts_at`,
    ),
    timeAway: await timeAwaySeenBy(db, parties, sql`a.last_day >= ${todayOf(coach)}`),
    needlessSwaps: await db.run(sql`select from sessions s where ${isNeedless(coach)}`),
    usualWeek: await usualWeekOf(db, coach.id),
  };
}
