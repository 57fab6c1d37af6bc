import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  holder: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  yielding: { flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.pill,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
  },
});
