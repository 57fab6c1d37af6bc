import { useEffect, useState } from 'react';
import { type GestureResponderHandlers, PanResponder } from 'react-native';
import { spacing } from '@/theme';
import { createSignal } from '@/utils/signal';

/** A swipe to the left turns forward. Taps and vertical scrolling pass through. */
export function useSideSwipe(onTurn: (step: 1 | -1) => void): GestureResponderHandlers {
  // One responder for the component's life: a new one would forget a swipe in progress.
  const [turned] = useState(() => createSignal<1 | -1>());
  const [responder] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dx, dy }) =>
        Math.abs(dx) > spacing.md && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderRelease: (_, { dx }) => {
        if (Math.abs(dx) > spacing.lg) turned.emit(dx < 0 ? 1 : -1);
      },
    }),
  );
  useEffect(() => turned.listen(onTurn), [turned, onTurn]);
  return responder.panHandlers;
}
