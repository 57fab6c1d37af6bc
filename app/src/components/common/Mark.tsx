import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { sizes, spacing } from '@/theme';

/** Inhopp's mark: an "i" whose dot hops in. */
export function Mark({ size = 'md' }: { size?: keyof typeof styles }): ReactElement {
  return <Image aria-hidden source={require('../../../assets/mark.png')} style={styles[size]} />;
}

const styles = StyleSheet.create({
  md: { width: sizes.icon.xl, height: sizes.icon.xl },
  lg: { width: spacing.xxl, height: spacing.xxl },
});
