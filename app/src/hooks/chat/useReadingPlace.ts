import type { ReadState } from '@inhopp/contract/chat';
import { useRef, useState } from 'react';
import { useChannel } from '@/store/chat/channels';
import { firstUnread } from '@/store/chat/rules';
import { lastPositionOf, type Transcript } from '@/store/chat/transcript';
import { useMe } from '@/store/signIn';
import { useChannelVisit } from './useChannelVisit';

interface ReadingPlace {
  /** The message under the "New messages" line. */
  firstUnreadId: string | undefined;
  /** The message to scroll to. */
  revealId: string | undefined;
  /** A position to go to that must be loaded first. */
  missing: number | undefined;
  goToLatest: () => void;
  /** Undefined while what is in view is not yet where the user will be reading. */
  markSeen: ((position: number) => void) | undefined;
}

/** Opens a channel at the linked position, or else at its first unread message. */
export function useReadingPlace(
  channelId: string,
  transcript: Transcript,
  { linked, atEnd }: { linked: number | undefined; atEnd: boolean },
): ReadingPlace {
  const { messages, hasLater } = transcript;
  const me = useMe();
  // The device's own figures serve until the server has given its.
  const channel = useChannel(channelId);
  const [visit, setVisit] = useState<ReadState | undefined>(channel);
  const [wanted, setWanted] = useState(
    linked ?? (visit?.unread ? visit.readPosition + 1 : undefined),
  );
  const [revealId, setRevealId] = useState<string>();
  const hasArrived = useRef(false);

  const markSeen = useChannelVisit(channelId, (state) => {
    const isFirst = !hasArrived.current;
    hasArrived.current = true;
    // Someone who is reading further up stays there.
    if (!isFirst && !(atEnd && state.unread > 0)) return;
    setVisit(state);
    if (isFirst && linked) setWanted(Math.min(linked, state.lastPosition));
    else if (state.unread > 0) setWanted(state.readPosition + 1);
    else if (hasLater || revealId || wanted) setWanted(state.lastPosition);
  });

  const firstUnreadId = visit && firstUnread(messages, visit, me.id)?.id;
  const first = messages[0]?.position ?? 1;
  const last = lastPositionOf(transcript);
  const target = wanted && messages[wanted - first];
  // Without the messages after it, the list would be at its end, and follow them as they came.
  if (target && (hasLater || (visit && last >= visit.lastPosition))) {
    const isFirstUnread = wanted !== linked && visit?.readPosition === wanted - 1;
    setRevealId((isFirstUnread && firstUnreadId) || target.id);
    setWanted(undefined);
  }

  return {
    firstUnreadId,
    revealId,
    missing: wanted && (wanted < first || (hasLater && wanted > last)) ? wanted : undefined,
    goToLatest: () => setWanted((channel ?? visit)?.lastPosition),
    markSeen: wanted ? undefined : markSeen,
  };
}
