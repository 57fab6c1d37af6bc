import { StyleSheet } from 'react-native';
import { colors, hues, radii, row, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  chip: {
    ...row(spacing.xs + spacing.xxs),
    justifyContent: 'center',
    minHeight: sizes.chip,
    minWidth: sizes.touch,
    paddingHorizontal: spacing.list + spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.well,
  },
  white: { backgroundColor: colors.surface },
  selected: { backgroundColor: hues.blue.fill },
});
