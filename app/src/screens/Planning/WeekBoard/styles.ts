import { StyleSheet } from 'react-native';
import { centred, colors, hues, radii, shadows, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  board: { paddingHorizontal: spacing.md, paddingBottom: spacing.xl },
  column: { flex: 1, minWidth: 0 },
  dayNames: { paddingTop: spacing.list, paddingBottom: spacing.sm, backgroundColor: colors.page },
  dayName: { paddingLeft: spacing.xs },
  card: {
    gap: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radii.md,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  narrowCard: { paddingHorizontal: spacing.xs + spacing.xxs, borderRadius: radii.sm },
  // The outline doubles the border without moving the card's text out of line with its neighbours.
  unstaffed: {
    borderColor: hues.red.fill,
    boxShadow: `inset 0 0 0 ${sizes.hairline}px ${hues.red.fill}`,
  },
  cancelled: { backgroundColor: colors.page },
  struck: { textDecorationLine: 'line-through' },
  staffing: { alignContent: 'center', minHeight: sizes.pill, columnGap: spacing.xs },
  coach: { maxWidth: '100%' },
  add: {
    ...centred,
    minHeight: sizes.touch,
    borderRadius: radii.md,
    borderWidth: sizes.outline,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});
