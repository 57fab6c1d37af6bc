import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  cards: { gap: spacing.list },
  line: { width: '75%', height: sizes.bar, borderRadius: radii.xs, backgroundColor: colors.well },
  short: { width: '40%' },
  spinner: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
});
