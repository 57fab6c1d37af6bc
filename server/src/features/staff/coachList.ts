import type { Coach } from '@inhopp/contract/staff';
import type { Member } from '../../platform/callers';
import { sql } from '../../platform/database/sql';
import type { Services } from '../../platform/services';
import { lockedUntil } from '../auth/lock';
import { userColumns } from '../directory/users';
import { reachOf } from '../notifications/reach';
import { isStaffOf } from './permissions';

export function listCoaches(services: Services, admin: Member): Promise<Coach[]> {
  return services.db.all(sql`
    select ${userColumns}, u.temporary_password_until as password_expires_at,
      ${lockedUntil} as locked_until, ${reachOf(services)} as reach
    from users u where ${isStaffOf(admin)}`);
}
