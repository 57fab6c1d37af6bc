import type { Member } from '../../platform/callers';
import { sql, type Sql } from '../../platform/database/sql';

/** The number of `users u`, or null unless they share it or the caller runs one of their gyms. */
export const visiblePhone = ({ adminGymIds }: Member): Sql =>
  sql`case when u.shares_phone or u.gym_ids && ${adminGymIds}::uuid[] then u.phone end`;
