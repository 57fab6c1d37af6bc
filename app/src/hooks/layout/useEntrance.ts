import { useEffect, useMemo, useState } from 'react';
import { Animated, type ViewStyle } from 'react-native';
import { motion } from '@/theme';
import { useReducedMotion } from './useReducedMotion';

/** A style that fades a view in, and raises it by `rise` points, when it mounts. */
export function useEntrance(rise: number): Animated.WithAnimatedObject<ViewStyle> {
  const still = useReducedMotion() || rise === 0;
  const [progress] = useState(() => new Animated.Value(still ? 1 : 0));

  useEffect(() => {
    if (still) return progress.setValue(1);
    const animation = Animated.timing(progress, { ...motion.enter, toValue: 1 });
    animation.start();
    return () => animation.stop();
  }, [progress, still]);

  return useMemo(() => {
    const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
    return { opacity: progress, transform: [{ translateY }] };
  }, [progress, rise]);
}
