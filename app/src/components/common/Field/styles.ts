import { StyleSheet } from 'react-native';
import { colors, hues, radii, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.list + spacing.xxs,
    borderRadius: radii.md,
    borderWidth: sizes.hairline,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: hues.blue.fill,
    outlineColor: hues.blue.fill,
    outlineStyle: 'solid',
    outlineWidth: sizes.hairline,
  },
  invalid: { borderColor: hues.red.fill, outlineColor: hues.red.fill },
  disabled: { backgroundColor: colors.page },
});
