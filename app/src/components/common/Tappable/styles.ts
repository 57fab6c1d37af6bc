import type { Animated, ViewStyle } from 'react-native';

export function pressedStyle(depth: Animated.Value): Animated.WithAnimatedObject<ViewStyle> {
  const inputRange = [0, 1];
  return {
    opacity: depth.interpolate({ inputRange, outputRange: [1, 0.7], extrapolate: 'clamp' }),
    transform: [{ scale: depth.interpolate({ inputRange, outputRange: [1, 0.98] }) }],
  };
}
