import { StyleSheet } from 'react-native';
import { colors, hues, radii, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  box: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 0,
    paddingHorizontal: 0,
    overflow: 'hidden',
  },
  toolbar: {
    flexDirection: 'row',
    gap: spacing.xxs,
    padding: spacing.xxs,
    borderTopWidth: sizes.hairline,
    borderColor: colors.border,
  },
  tool: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  toolOn: { backgroundColor: hues.blue.tint },
});
