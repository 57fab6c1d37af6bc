import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/hooks/layout/useReducedMotion';
import { cssMotion, motion } from '@/theme';
import type { TappableProps } from './types';

/** In a browser, Animated renders each frame through React. A transition needs no script. */
export function Springy({ style, ...rest }: TappableProps): ReactElement {
  const still = useReducedMotion();

  return (
    <Pressable
      {...rest}
      style={({ pressed }) => [
        style,
        !still && styles.springing,
        pressed && styles.dimmed,
        pressed && !still && styles.sunk,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  springing: { transitionProperty: 'opacity, transform', ...cssMotion.spring } as ViewStyle,
  dimmed: { opacity: motion.pressed.opacity },
  sunk: { transform: [{ scale: motion.pressed.scale }] },
});
