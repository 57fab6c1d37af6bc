import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/hooks/layout/useReducedMotion';
import { cssMotion, spacing } from '@/theme';

export function RisingView({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[style, !useReducedMotion() && styles.rising]} />;
}

const from = { opacity: 0, transform: `translateY(${spacing.list}px)` };

const styles = StyleSheet.create({
  rising: { animationKeyframes: [{ from }], ...cssMotion.enter } as ViewStyle,
});
