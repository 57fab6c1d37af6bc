import { StyleSheet } from 'react-native';
import { hues, radii, spacing } from '@/theme';

export const styles = StyleSheet.create({
  unread: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: hues.blue.fill,
  },
});
