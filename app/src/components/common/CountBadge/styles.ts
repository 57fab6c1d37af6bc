import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.badge,
    minHeight: sizes.badge,
    paddingHorizontal: spacing.xs + spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
