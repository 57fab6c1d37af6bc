import { sql, type Sql } from '../../platform/database/sql';

// These pieces of SQL speak of `sessions s`.

const timezone = sql`(select timezone from gyms where id = s.gym_id)`;

export const isNightAtGym = (instant: Sql): Sql =>
  sql`extract(hour from ${instant} at time zone ${timezone}) not between 7 and 20`;

/** So many hours before the start. If that is between 21:00 and 07:00, the 20:00 before it. */
export function reminderTime(hours: number): Sql {
  const exact = sql`(s.starts_at - make_interval(hours => ${hours}))`;
  const evening = sql`((${exact} at time zone ${timezone} - interval '7 hours')::date + time '20:00')`;
  return sql`case when ${isNightAtGym(exact)} then ${evening} at time zone ${timezone} else ${exact} end`;
}

/** From 20:00 to 07:00, on the night when the clocks go back. */
export const maxHoursEarly = 12;
