import { randomUUID } from 'node:crypto';
import type { Message, MessageFrame } from '@inhopp/contract/chat';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { prepared, sql } from '../../platform/database/sql';
import { found } from '../../platform/problem';
import { pushChatMessage } from '../notifications/chatPush';
import { advanceCounters, lockChannels } from './channelLock';
import { placeImage } from './images';
import { hasMember } from './membership';
import { messageColumns, publishMessage } from './messageRecord';

type Draft = Pick<MessageFrame, 'channelId'> & Partial<MessageFrame>;

/** Posts a message. One whose id is already posted is returned as it stands, and told to nobody. */
export async function postMessage(
  tx: Transaction,
  { id: senderId, chainId }: Pick<Member, 'id' | 'chainId'>,
  { id = randomUUID(), channelId, text = '', imageId = null }: Draft,
): Promise<{ message: Message; isRepeat: boolean }> {
  const [locked] = await lockChannels(tx, sql`c.id = ${channelId} and c.chain_id = ${chainId}`);
  const channel = found(locked);
  // Membership is read after the lock, and so after any account deletion that held it.
  const ownChannel = sql`channels c where c.id = ${channelId} and ${hasMember(senderId)}`;
  const message = await tx.optional<Message>(prepared`
    with written as (
      insert into messages (id, channel_id, position, seq, sender_id, text, image_id)
      select ${id}, c.id, c.last_position + 1, c.last_seq + 1, ${senderId}, ${text}, ${imageId}
      from ${ownChannel}
      on conflict (id) do nothing returning *
    ), ${advanceCounters}
    select ${messageColumns} from written m`);

  if (!message) {
    const first = await tx.optional<Message>(prepared`
      select ${messageColumns} from messages m
      where m.id = ${id} and m.sender_id = ${senderId} and m.swap_id is null
        and m.channel_id = (select c.id from ${ownChannel})`);
    return { message: found(first), isRepeat: true };
  }
  if (imageId) await placeImage(tx, senderId, imageId, channelId);
  publishMessage(tx, channel, 'message', message);
  await pushChatMessage(tx, id);
  return { message, isRepeat: false };
}
