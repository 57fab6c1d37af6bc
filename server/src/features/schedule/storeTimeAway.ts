import type { DateRange } from '@inhopp/contract/sessions';
import type { Transaction } from '../../platform/database/database';
import { prepared, sql } from '../../platform/database/sql';
import { checkRowQuota } from '../../platform/quota';
import { checkRange } from './localTime';

/**
 * Merges the days with the periods that they overlap, under the id of the earliest of those. What
 * admins enter is kept apart from the coach's own, so that ending sick leave ends no holiday.
 */
export async function storeTimeAway(
  tx: Transaction,
  userId: string,
  { from, to }: DateRange,
  byAdmin = false,
): Promise<DateRange & { id: string }> {
  const merged = await tx.one<DateRange & { id: string }>(prepared`
    with overlapped as (
      delete from time_away where user_id = ${userId} and by_admin = ${byAdmin}
        and first_day <= ${to} and last_day >= ${from}
      returning id, first_day, last_day
    )
    insert into time_away (id, user_id, by_admin, first_day, last_day)
    select coalesce((array_agg(id order by first_day))[1], gen_random_uuid()), ${userId},
      ${byAdmin}, least(min(first_day), ${from}), greatest(max(last_day), ${to})
    from overlapped
    returning id, first_day as from, last_day as to`);
  checkRange(merged);
  await checkRowQuota(
    tx,
    'timeAway',
    sql`from time_away where user_id = ${userId} and last_day >= current_date`,
  );
  return merged;
}
