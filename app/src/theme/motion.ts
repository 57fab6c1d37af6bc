import { Easing, Platform } from 'react-native';

const useNativeDriver = Platform.OS !== 'web';

/** Settings for `Animated.timing` and `Animated.spring`. */
export const motion = {
  enter: { duration: 220, easing: Easing.out(Easing.cubic), useNativeDriver },
  pulse: { duration: 800, isInteraction: false, useNativeDriver },
  spring: { speed: 40, bounciness: 6, useNativeDriver },
} as const;
