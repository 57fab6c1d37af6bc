import { useRef, useState } from 'react';
import {
  Animated,
  type GestureResponderEvent,
  type GestureResponderHandlers,
  type ViewStyle,
} from 'react-native';
import { motion, sizes } from '@/theme';

interface Swipe {
  handlers: GestureResponderHandlers;
  style: Animated.WithAnimatedObject<ViewStyle>;
}

const closingDistance = 2 * sizes.touch;

/** Lets a sheet follow the finger, and closes it when it is let go far enough down. */
export function useSwipeDown(onClose: () => void): Swipe {
  const [translateY] = useState(() => new Animated.Value(0));
  const startY = useRef(0);

  function distance(event: GestureResponderEvent): number {
    return Math.max(0, event.nativeEvent.pageY - startY.current);
  }

  function springBack(): void {
    Animated.spring(translateY, { ...motion.spring, bounciness: 0, toValue: 0 }).start();
  }

  return {
    style: { transform: [{ translateY }] },
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: (event) => {
        startY.current = event.nativeEvent.pageY;
      },
      onResponderMove: (event) => translateY.setValue(distance(event)),
      onResponderTerminate: springBack,
      onResponderRelease: (event) => {
        // The sheet's owner may keep it open, to ask about unsaved changes.
        springBack();
        if (distance(event) > closingDistance) onClose();
      },
    },
  };
}
