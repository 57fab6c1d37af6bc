import { Platform, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  input: {
    minHeight: 0,
    maxHeight: sizes.field * 3,
    alignSelf: 'center',
    textAlignVertical: 'center',
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
  button: { height: sizes.field, justifyContent: 'center', marginHorizontal: -spacing.xxs },
  attachment: {
    marginBottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
  preview: { width: sizes.circle.lg, height: sizes.circle.lg, borderRadius: radii.sm },
});
