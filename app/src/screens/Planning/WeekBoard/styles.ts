import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { centred, colors, hues, radii, shadows, sizes, spacing, textStyles } from '@/theme';

const hourWidth = sizes.icon.md;

// In a browser every view and text is a layer to paint, and the board has hundreds that never overlap.
const flat = Platform.select<object>({ web: { position: 'static', zIndex: 'auto' }, default: {} });

export const styles = StyleSheet.create({
  flat,
  board: { paddingLeft: spacing.sm, paddingRight: spacing.md, paddingBottom: spacing.xl },
  columns: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  narrowColumns: { flexDirection: 'row', gap: spacing.xs },
  column: { ...flat, flex: 1, minWidth: 0, gap: spacing.xs },
  indented: { paddingLeft: hourWidth },
  band: {
    gap: spacing.xs,
    paddingLeft: hourWidth,
    paddingVertical: spacing.xs,
    borderTopWidth: sizes.hairline,
    borderColor: colors.borderStrong,
  },
  hour: { position: 'absolute', left: 0, top: spacing.list + spacing.xxs },
  dayNames: { paddingTop: spacing.list, paddingBottom: spacing.sm, backgroundColor: colors.page },
  inset: { paddingLeft: spacing.xs },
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
  staffing: { columnGap: spacing.xs },
  // As high as a pill, so that cards with and without a coach are level.
  coach: {
    ...flat,
    maxWidth: '100%',
    marginVertical: (sizes.pill - textStyles.caption.lineHeight) / 2,
  },
  add: {
    ...centred,
    flex: 1,
    marginTop: spacing.xs,
    minHeight: sizes.touch,
    borderRadius: radii.md,
    borderWidth: sizes.outline,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});

export const columnsFor = (roomy: boolean): ViewStyle =>
  roomy ? styles.columns : styles.narrowColumns;
