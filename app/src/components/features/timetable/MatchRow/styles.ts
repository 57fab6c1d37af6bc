import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  row: { paddingVertical: spacing.list },
  source: { flexGrow: 2, flexBasis: sizes.field * 2 },
  meaning: { flexGrow: 1, flexBasis: sizes.field * 3.5 },
});
