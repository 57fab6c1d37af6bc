import { StyleSheet } from 'react-native';
import { radii, row, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  row: {
    ...row(spacing.list),
    minHeight: sizes.field,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.sm,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  // A long detail wraps before it pushes what trails it onto a line of its own.
  wrapping: { flexBasis: '55%', paddingVertical: spacing.xxs },
});
