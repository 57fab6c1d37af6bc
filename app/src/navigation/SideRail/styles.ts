import { StyleSheet } from 'react-native';
import { colors, layout, radii, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  rail: {
    minWidth: layout.rail,
    paddingHorizontal: spacing.list,
    backgroundColor: colors.surface,
    borderRightWidth: sizes.hairline,
    borderColor: colors.border,
  },
  brand: { paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.list,
    borderRadius: radii.md,
  },
});
