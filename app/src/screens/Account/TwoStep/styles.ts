import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/theme';

export const styles = StyleSheet.create({
  codes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.well,
  },
  // Two a row, or one where the text is large.
  code: { flexGrow: 1, minWidth: '50%', paddingVertical: spacing.sm },
  half: { flexGrow: 1, minWidth: '40%' },
});
