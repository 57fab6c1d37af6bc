import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  line: { flex: 1, width: sizes.outline, backgroundColor: colors.border },
  texts: { paddingBottom: spacing.md },
});
