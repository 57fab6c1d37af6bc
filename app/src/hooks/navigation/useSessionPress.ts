import type { Session } from '@inhopp/contract/sessions';
import { useRef } from 'react';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { useOpenSession } from './useOpenSession';

export interface SessionPress<Card = void> {
  onPressIn: (card: Card) => void;
  onPress: (card: Card) => void;
}

/**
 * Opens sessions from cards that are reused from week to week. A press is dropped if its card has
 * been given another session since it began.
 */
export function useSessionPress<Card = void>(
  sessionOn: (card: Card) => Session | undefined,
): SessionPress<Card> {
  const open = useOpenSession();
  const pressedId = useRef<string>(undefined);

  return {
    onPressIn: useStableCallback((card: Card) => {
      pressedId.current = sessionOn(card)?.id;
    }),
    onPress: useStableCallback((card: Card) => {
      const session = sessionOn(card);
      // A screen reader's press has no beginning.
      if (session && (pressedId.current ?? session.id) === session.id) open(session);
      pressedId.current = undefined;
    }),
  };
}
