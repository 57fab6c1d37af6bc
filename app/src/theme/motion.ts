import { Easing, Platform } from 'react-native';

const useNativeDriver = Platform.OS !== 'web';

/** Settings for `Animated.timing` and `Animated.spring`. */
export const motion = {
  enter: { duration: 220, easing: Easing.out(Easing.cubic), useNativeDriver },
  pulse: { duration: 800, isInteraction: false, useNativeDriver },
  spring: { speed: 40, bounciness: 6, useNativeDriver },
  pressed: { opacity: 0.7, scale: 0.98 },
} as const;

/** The same movements, for a browser to run by itself. */
export const cssMotion = {
  enter: {
    animationDuration: `${motion.enter.duration}ms`,
    animationTimingFunction: 'cubic-bezier(0.33, 1, 0.68, 1)',
  },
  spring: {
    transitionDuration: '160ms',
    transitionTimingFunction: 'cubic-bezier(0.3, 0.6, 0.4, 1.2)',
  },
} as const;
