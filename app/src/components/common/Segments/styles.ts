import { StyleSheet } from 'react-native';
import { colors, hues, radii, row, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.well,
  },
  target: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touch + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  // Words and then segments that do not fit move to a second line, so no label is ever cut.
  shrinking: { flexShrink: 1 },
  wrapping: { flexWrap: 'wrap' },
  twoLines: { flexBasis: '40%' },
  segment: {
    ...row(spacing.xs),
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: sizes.touch + spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: hues.blue.fill },
});
