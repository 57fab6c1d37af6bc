import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql, type Sql } from '../../platform/database/sql';
import { found } from '../../platform/problem';
import { visiblePhone } from '../directory/phones';

/** A condition on `channels c`. */
export const hasMember = (userId: string): Sql =>
  sql`exists (select from users u where u.id = ${userId} and is_member(u, c))`;

/** A channel outside the user's own does not exist, as far as they can tell. */
export async function requireMember(db: Queries, userId: string, channelId: string): Promise<void> {
  found(
    await db.optional(
      prepared`select c.id from channels c where c.id = ${channelId} and ${hasMember(userId)}`,
    ),
  );
}

export function memberIdsOf(db: Queries, channelId: string): Promise<string[]> {
  return db.column(prepared`
    select u.id from channels c join users u on is_member(u, c) where c.id = ${channelId}`);
}

export function memberPhonesOf(
  db: Queries,
  caller: Member,
  channelId: string,
): Promise<{ userId: string; phone: string }[]> {
  return db.all(prepared`
    select u.id as user_id, u.phone from channels c join users u on is_member(u, c)
    where c.id = ${channelId} and u.id <> ${caller.id} and ${visiblePhone(caller)} is not null`);
}
