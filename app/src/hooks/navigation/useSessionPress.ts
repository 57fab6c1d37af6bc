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
  const begun = useRef<{ card: Card; id: string | undefined }>(undefined);

  return {
    onPressIn: useStableCallback((card: Card) => {
      begun.current = { card, id: sessionOn(card)?.id };
    }),
    onPress: useStableCallback((card: Card) => {
      const session = sessionOn(card);
      const start = begun.current;
      begun.current = undefined;
      // A screen reader's press has no beginning, and one that became a scroll has no end.
      const replaced = start && start.card === card && start.id !== session?.id;
      if (session && !replaced) open(session);
    }),
  };
}
