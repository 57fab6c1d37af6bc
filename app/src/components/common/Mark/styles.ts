import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  md: { width: sizes.icon.xl, height: sizes.icon.xl },
  lg: { width: spacing.xxl, height: spacing.xxl },
});
