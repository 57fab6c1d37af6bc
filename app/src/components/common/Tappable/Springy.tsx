import { useState, type ReactElement } from 'react';
import { Animated, Pressable, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/hooks/layout/useReducedMotion';
import { motion } from '@/theme';
import type { TappableProps } from './types';

function pressedStyle(depth: Animated.Value): Animated.WithAnimatedObject<ViewStyle> {
  const inputRange = [0, 1];
  const { opacity, scale } = motion.pressed;
  return {
    opacity: depth.interpolate({ inputRange, outputRange: [1, opacity], extrapolate: 'clamp' }),
    transform: [{ scale: depth.interpolate({ inputRange, outputRange: [1, scale] }) }],
  };
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export function Springy({ onPressIn, style, ...rest }: TappableProps): ReactElement {
  const still = useReducedMotion();
  const [depth] = useState(() => new Animated.Value(0));
  const [pressed] = useState(() => pressedStyle(depth));

  function sinkTo(toValue: number): void {
    if (still) depth.setValue(toValue);
    else Animated.spring(depth, { ...motion.spring, toValue }).start();
  }

  return (
    <AnimatedPressable
      {...rest}
      onPressIn={() => {
        onPressIn?.();
        sinkTo(1);
      }}
      onPressOut={() => sinkTo(0)}
      style={[style, still ? { opacity: pressed.opacity } : pressed]}
    />
  );
}
