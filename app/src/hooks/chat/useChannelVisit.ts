import type { ReadState } from '@inhopp/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { isInBackground, onAppStateChange } from '@/services/foreground';
import { onServerEvent, sendFrame } from '@/services/socket';
import { createReadMarker } from '@/store/chat/channels';
import { stopAll } from '@/utils/signal';

/**
 * Asks what is unread whenever the user comes to the channel, or is reconnected. Returns what to
 * call with a position that they have seen, and nothing until the server has answered.
 */
export function useChannelVisit(
  channelId: string,
  onArrival: (state: ReadState) => void,
): ((position: number) => void) | undefined {
  const hidden = useSyncExternalStore(onAppStateChange, isInBackground);
  const looking = useIsFocused() && !hidden;
  const [marker, setMarker] = useState<(position: number) => void>();
  const arrive = useEffectEvent(onArrival);

  useEffect(() => {
    if (!looking) return undefined;
    let answered = false;
    function rejoin(): void {
      answered = false;
      setMarker(undefined);
      sendFrame({ type: 'join', channelId });
    }
    sendFrame({ type: 'join', channelId });
    return stopAll(
      onServerEvent('ready', rejoin),
      onServerEvent('unread', (state) => {
        if (answered || state.channelId !== channelId) return;
        answered = true;
        arrive(state);
        setMarker(() => createReadMarker(channelId, state.readPosition));
      }),
      () => setMarker(undefined),
    );
  }, [channelId, looking]);

  return looking ? marker : undefined;
}
