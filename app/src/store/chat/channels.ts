import type { Channel, Message } from '@inhopp/contract/chat';
import type { ServerEvent } from '@inhopp/contract/socket';
import { throttle } from 'es-toolkit/function/throttle';
import { chatApi } from '@/api/services/chat';
import { timing } from '@/config/timing';
import { sendFrame } from '@/services/socket';
import { defineResource, useHeld } from '../loader';
import { currentUser } from '../signIn';
import { countsAsUnread } from './rules';

export const channelList = defineResource({ name: 'channels', load: chatApi.channels });
export const channelMembers = defineResource({ name: 'channelMembers', load: chatApi.members });

export const useUnreadTotal = (): number =>
  useHeld(channelList)?.reduce((sum, { unread }) => sum + unread, 0) ?? 0;

export const useChannel = (id: string): Channel | undefined =>
  useHeld(channelList)?.find((channel) => channel.id === id);

const seqOf = (id: string): number =>
  channelList.peek()?.find((channel) => channel.id === id)?.seq ?? 0;

function changeChannel(id: string, change: (channel: Channel) => Channel): void {
  channelList.patch((list) =>
    list.map((channel) => (channel.id === id ? change(channel) : channel)),
  );
}

// The server sends everyone the same frame, so each device keeps its own count from the changes.
function withChange(channel: Channel, message: Message): Channel {
  if (message.seq !== channel.seq + 1) return channel;
  const { position } = message;
  const myId = currentUser()?.id;
  const isUnseen = position > channel.readPosition;
  const counts = isUnseen && countsAsUnread(message, myId);
  const wasUnreadText = isUnseen && message.erased && message.senderId !== myId;
  const counted = wasUnreadText || channel.unreadCards.includes(position);
  const otherCards = channel.unreadCards.filter((card) => card !== position);
  return {
    ...channel,
    seq: message.seq,
    unread: Math.max(0, channel.unread + Number(counts) - Number(counted)),
    unreadCards: counts && message.swap ? [...otherCards, position] : otherCards,
    ...(message.position >= channel.lastPosition && {
      lastPosition: message.position,
      lastMessage: message,
    }),
  };
}

function markRead(channelId: string, position: number): void {
  if (!sendFrame({ type: 'read', channelId, position })) return;
  changeChannel(channelId, (channel) =>
    position === channel.lastPosition
      ? { ...channel, unread: 0, unreadCards: [], readPosition: position }
      : channel,
  );
}

/** Returns a function to call with each position that comes into view. */
export function createReadMarker(channelId: string, readPosition: number): (seen: number) => void {
  let furthest = readPosition;
  const report = throttle(() => markRead(channelId, furthest), timing.readReport);
  return (seen) => {
    if (seen <= furthest) return;
    furthest = seen;
    report();
  };
}

export function countMessage(message: Message): void {
  changeChannel(message.channelId, (channel) => withChange(channel, message));
  if (seqOf(message.channelId) < message.seq) channelList.invalidate();
}

export function putUnread(event: Extract<ServerEvent, { type: 'unread' }>): void {
  const { channelId, seq, unread, unreadCards, readPosition } = event;
  changeChannel(channelId, (channel) => {
    const isCurrent = seq === channel.seq && readPosition >= channel.readPosition;
    return isCurrent ? { ...channel, unread, unreadCards, readPosition } : channel;
  });
  if (seqOf(channelId) !== seq) channelList.invalidate();
}

/** Not stored, so that a number that is no longer shared does not linger. */
export const memberPhones = defineResource({
  name: 'memberPhones',
  stored: false,
  load: chatApi.phones,
});
