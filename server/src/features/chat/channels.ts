import type { Channel, ChatEvent, Message, ReadState } from '@inhopp/contract/chat';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { prepared } from '../../platform/database/sql';
import { found } from '../../platform/problem';
import { channelsWithReadState } from '../directory/readState';
import { hasMember } from './membership';
import { asSeenBy, messageColumns } from './messageRecord';

export async function channelsOf(db: Queries, caller: Member): Promise<Channel[]> {
  const rows = await db.all<Message & { channel: Omit<Channel, 'lastMessage'> }>(prepared`
    select ${messageColumns}, json_build_object(
      'id', c.id, 'name', coalesce(gyms.name, concepts.name), 'gymId', c.gym_id,
      'conceptId', c.concept_id, 'unread', state.unread, 'seq', state.seq,
      'readPosition', state.read_position, 'lastPosition', state.last_position,
      'unreadCards', state.unread_cards
    ) as channel
    from ${channelsWithReadState(caller.id)}
    left join gyms on gyms.id = c.gym_id
    left join concepts on concepts.id = c.concept_id
    left join messages m on m.channel_id = c.id and m.position = c.last_position
    order by gyms.name, concepts.name`);
  return rows.map(({ channel, ...last }) => ({
    ...channel,
    lastMessage: channel.lastPosition > 0 ? asSeenBy(caller, last) : null,
  }));
}

export async function unreadEvent(
  db: Queries,
  userId: string,
  channelId: string,
): Promise<ChatEvent> {
  const state = await db.optional<ReadState>(
    prepared`select state.* from ${channelsWithReadState(userId)} where c.id = ${channelId}`,
  );
  return { type: 'unread', channelId, ...found(state) };
}

/** Marks a channel read up to the position, or to its end, and tells all the user's devices. */
export async function markRead(
  tx: Transaction,
  userId: string,
  channelId: string,
  position?: number,
): Promise<void> {
  await tx.run(prepared`
    insert into channel_reads as r (user_id, channel_id, position)
    select ${userId}, c.id, least(c.last_position, ${position})
    from channels c where c.id = ${channelId} and ${hasMember(userId)}
    on conflict (user_id, channel_id)
    do update set position = greatest(r.position, excluded.position)`);
  tx.publish({ userIds: [userId] }, await unreadEvent(tx, userId, channelId));
}
