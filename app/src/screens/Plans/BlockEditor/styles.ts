import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { colors, fonts, radii, row, shadows, sizes, spacing, textStyles } from '@/theme';

// A browser would otherwise take a finger on the handle for the start of a scroll.
const webHandle = Platform.select<object>({ web: { touchAction: 'none', cursor: 'grab' } });

export const styles = StyleSheet.create({
  lifted: shadows.raised,
  heading: { paddingTop: spacing.sm, paddingRight: spacing.list },
  handle: {
    ...row(spacing.xxs),
    minHeight: sizes.touch,
    paddingLeft: spacing.sm,
    ...webHandle,
  },
  body: { paddingHorizontal: spacing.list },
  fault: { paddingTop: spacing.xs, paddingHorizontal: spacing.xxs },
  fold: {
    ...row(spacing.sm),
    minHeight: sizes.touch,
    paddingHorizontal: spacing.xxs,
  },
  actions: { paddingVertical: spacing.sm },

  titleHolder: { flex: 1 },
  numberHolder: { justifyContent: 'center' },
  input: {
    ...textStyles.input,
    fontFamily: fonts.bold,
    minHeight: sizes.touch,
    paddingVertical: 0,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: sizes.hairline,
    borderColor: colors.surface,
    color: colors.text,
  },
  title: {
    lineHeight: textStyles.strong.lineHeight,
    paddingVertical: spacing.list - sizes.hairline,
  },
  unseen: { opacity: 0 },
  overlaid: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
  empty: { fontFamily: fonts.regular, borderColor: colors.borderStrong },
  number: {
    textAlign: 'right',
    paddingLeft: 0,
    borderRadius: radii.round,
    backgroundColor: colors.well,
  },
  unit: { position: 'absolute', right: spacing.list, pointerEvents: 'none' },
});

/** Three digits, then the unit, at the user's text size. */
export const roomForUnit = (fontScale: number): TextStyle => ({
  width: (sizes.touch + spacing.xl) * fontScale,
  paddingRight: spacing.list + spacing.lg * fontScale,
});
