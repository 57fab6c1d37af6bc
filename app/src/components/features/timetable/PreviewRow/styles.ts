import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  row: { paddingVertical: spacing.list },
  place: { maxWidth: '50%' },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.thumbnail },
});
