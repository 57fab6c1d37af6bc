import { StyleSheet } from 'react-native';
import { centred, colors, hues, radii, sizes, spacing } from '@/theme';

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
    ...centred,
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.sm,
  },
  toolOn: { backgroundColor: hues.blue.tint },
});
