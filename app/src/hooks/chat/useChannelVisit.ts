import type { ReadState } from '@inhopp/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { isInBackground, onForeground, onLeavingForeground } from '@/services/foreground';
import { onServerEvent, sendFrame } from '@/services/socket';
import { markRead } from '@/store/chat/channels';
import { stopAll } from '@/utils/signal';

const onAppStateChange = (listener: () => void): (() => void) =>
  stopAll(onForeground(listener), onLeavingForeground(listener));

function nowAndOnReconnect(send: () => void): () => void {
  send();
  return onServerEvent('ready', send);
}

/**
 * While the channel is in front of the user, marks it read up to `seenPosition`. Returns what was
 * unread when they came to it, or last came back.
 */
export function useChannelVisit(channelId: string, seenPosition?: number): ReadState | undefined {
  const hidden = useSyncExternalStore(onAppStateChange, isInBackground);
  const looking = useIsFocused() && !hidden;
  const [missed, setMissed] = useState<ReadState>();

  // Frames are answered in order, so this gets the read position before it is moved below.
  useEffect(() => {
    if (!looking) return undefined;
    const stop = stopAll(
      nowAndOnReconnect(() => sendFrame({ type: 'join', channelId })),
      onServerEvent('unread', (query) => {
        if (query.channelId !== channelId) return;
        if (query.unread > 0) setMissed(query);
        stop();
      }),
    );
    return stop;
  }, [channelId, looking]);

  useEffect(() => {
    if (!looking || !seenPosition) return undefined;
    return nowAndOnReconnect(() => markRead(channelId, seenPosition));
  }, [channelId, looking, seenPosition]);

  return missed;
}
