import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm, rowGap: spacing.xs },
  wrap: { flexWrap: 'wrap' },
});
