import type { Message } from '@inhopp/contract/chat';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import type { LockedChannel } from './channelLock';

/** A Message, from `messages m`. */
export const messageColumns = sql`
  m.id, m.channel_id, m.position, m.seq, m.sender_id, m.text, m.image_id, m.swap, m.erased,
  m.created_at, (
    select json_build_object('width', width, 'height', height) from images where id = m.image_id
  ) as image_size`;

function forOtherGyms(message: Message): Message {
  return { ...message, swap: message.swap && { ...message.swap, plan: null, note: '' } };
}

/** A concept's channel spans the chain, but a card's plan and note are for the session's gym alone. */
export function asSeenBy({ gymIds }: Member, message: Message): Message {
  const { swap } = message;
  return swap && !gymIds.includes(swap.session.gymId) ? forOtherGyms(message) : message;
}

export function publishMessage(
  tx: Transaction,
  { audience }: LockedChannel,
  type: 'message' | 'swap_card_updated',
  message: Message,
): void {
  if (!message.swap) return tx.publish(audience, { type, ...message });
  const { gymId } = message.swap.session;
  tx.publish({ ...audience, gymId }, { type, ...message });
  tx.publish({ ...audience, outsideGymId: gymId }, { type, ...forOtherGyms(message) });
}
