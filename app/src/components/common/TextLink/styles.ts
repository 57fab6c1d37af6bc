import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    borderRadius: radii.sm,
  },
});
