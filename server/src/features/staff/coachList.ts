import type { Coach } from '@inhopp/contract/staff';
import type { Member } from '../../platform/callers';
import { prepared, sql, type Sql } from '../../platform/database/sql';
import type { Services } from '../../platform/services';
import { lockedUntil } from '../auth/lock';
import { userColumns } from '../directory/users';
import { reachOf } from '../notifications/reach';
import { todayOf } from '../schedule/timeAway';
import { inOutlook } from './coachOverview';
import { isStaffOf } from './permissions';
import { inviteStateOf } from './waitingInvites';

/** The first unbroken run of days away that has not passed, whoever entered them. */
const nextAway = (today: Sql): Sql => sql`(
  select json_build_object('from', lower(days), 'to', upper(days) - 1) from unnest((
    select range_agg(daterange(first_day, last_day, '[]')) from time_away
    where user_id = u.id and last_day >= ${today}
  )) days limit 1)`;

export function listCoaches(services: Services, admin: Member): Promise<Coach[]> {
  return services.db.all(prepared`
    select ${userColumns}, u.temporary_password_until as password_expires_at,
      ${lockedUntil} as locked_until, ${reachOf(services)} as reach,
      ${nextAway(todayOf(admin))} as away, (
        select count(*) filter (where s.gym_id = any(${admin.gymIds})) from sessions s
        where s.coach_id = u.id and ${inOutlook}
      ) as coming_sessions,
      ${inviteStateOf(services)} as invite_state
    from users u where ${isStaffOf(admin)}`);
}
