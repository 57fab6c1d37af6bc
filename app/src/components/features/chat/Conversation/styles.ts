import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '@/theme';

export const styles = StyleSheet.create({
  toEnd: {
    position: 'absolute',
    bottom: spacing.list,
    right: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
});
