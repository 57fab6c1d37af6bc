import type { User } from '@inhopp/contract/directory';
import type { PlannedWeek } from '@inhopp/contract/timetable';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';

export type Coach = Pick<User, 'id' | 'name' | 'email' | 'gymIds'>;

export function activeCoaches(db: Queries, { chainId, gymIds }: Member): Promise<Coach[]> {
  return db.all(sql`
    select id, name, email, gym_ids from users
    where chain_id = ${chainId} and active and gym_ids && ${gymIds}`);
}

export function plannedWeeks(db: Queries, gymIds: string[]): Promise<PlannedWeek[]> {
  return db.all(sql`
    select date_trunc('week', local_date::timestamp)::date as monday, sum(count)::int as sessions
    from (
      select local_date, count(*) from sessions
      where gym_id = any(${gymIds}) and not cancelled
        and local_date >= (select date_trunc('week', localtimestamp - interval '1 year')::date)
      group by local_date
    ) days group by monday order by monday`);
}
