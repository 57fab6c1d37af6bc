import { StyleSheet } from 'react-native';
import { colors, radii, row, shadows, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  table: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  body: { flexGrow: 0 },
  row: { paddingHorizontal: spacing.md },
  pointedAt: { backgroundColor: colors.page },
  cells: { flexDirection: 'row', gap: spacing.list, minHeight: spacing.xxl },
  ruled: { borderTopWidth: sizes.hairline, borderColor: colors.border },
  cell: { flexBasis: 0, minWidth: 0, justifyContent: 'center', paddingVertical: spacing.xxs },
  sorter: { ...row(spacing.xs), minHeight: sizes.touch, borderRadius: radii.xs },
  opener: { justifyContent: 'center', minHeight: sizes.touch, borderRadius: radii.xs },
});
