import { StyleSheet } from 'react-native';
import { radii, spacing } from '@/theme';

export const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '25%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  half: { flexBasis: '50%' },
});
