import type { Message, ReadState } from '@inhopp/contract/chat';
import type { User } from '@inhopp/contract/directory';
import { moderatesChannel } from '@inhopp/contract/rights';
import type { SwapCard } from '@inhopp/contract/swaps';
import { minutesBetween } from '@/utils/days';
import type { Outgoing } from './outbox';

/** What a row of the conversation shows. */
export type ChatLine = Message | Outgoing;

const runMinutes = 5;

export const isPosted = (line: ChatLine): line is Message => 'position' in line;

/** One person's messages in quick succession stand together, under one name and time. */
export function continuesRun(line: ChatLine, previous: ChatLine | undefined): boolean {
  if (previous?.senderId !== line.senderId || (isPosted(previous) && previous.swap)) return false;
  return minutesBetween(previous.createdAt, line.createdAt) < runMinutes;
}

export function mayDelete(me: User, { senderId, channelId, erased, swap }: Message): boolean {
  return (
    !erased && swap?.status !== 'open' && (senderId === me.id || moderatesChannel(me, channelId))
  );
}

export const asksMe = ({ status, taggedUserIds }: SwapCard, myId: string | undefined): boolean =>
  status === 'open' && taggedUserIds.some((id) => id === myId);

export const countsAsUnread = (
  { senderId, erased, swap }: Message,
  myId: string | undefined,
): boolean => (swap ? asksMe(swap, myId) : senderId !== myId && !erased);

/** Undefined if there is none, or if it may be older than the loaded messages. */
export function firstUnread(
  messages: Message[],
  { readPosition, lastPosition }: ReadState,
  myId: string,
): Message | undefined {
  const from = readPosition + 1 - (messages[0]?.position ?? 1);
  if (from < 0) return undefined;
  return messages
    .slice(from, from + lastPosition - readPosition)
    .find((message) => countsAsUnread(message, myId));
}
