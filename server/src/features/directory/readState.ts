import { sql, type Sql } from '../../platform/database/sql';

/**
 * The user's `channels c`, each with a ReadState as `state`. Positions have no gaps, so the unread
 * count is a subtraction: only cards, erased messages and the user's own are counted one by one.
 */
export const channelsWithReadState = (userId: string | Sql): Sql => sql`
  users u
  join channels c on u.id = ${userId} and is_member(u, c)
  left join channel_reads r on r.user_id = u.id and r.channel_id = c.id
  cross join lateral (select coalesce(r.position, 0) as position) seen
  cross join lateral (
    select count(*), coalesce(json_agg(position), '[]') as positions from messages
    where channel_id = c.id and position > seen.position
      and swap ->> 'status' = 'open' and swap -> 'taggedUserIds' ? u.id::text
  ) asking_cards
  cross join lateral (
    select seen.position as read_position, c.last_position, c.last_seq as seq,
      asking_cards.positions as unread_cards,
      c.last_position - seen.position + asking_cards.count
      - (select count(*) from messages
         where channel_id = c.id and position > seen.position and erased)
      - (select count(*) from messages
         where channel_id = c.id and position > seen.position and not erased and sender_id = u.id)
      - (select count(*) from messages
         where channel_id = c.id and position > seen.position and swap_id is not null
           and sender_id <> u.id)
      as unread
  ) state`;
