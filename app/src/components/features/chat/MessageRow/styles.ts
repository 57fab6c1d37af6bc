import { StyleSheet } from 'react-native';
import { hues, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  apart: { paddingTop: spacing.list },
  close: { paddingTop: spacing.xs },
  rule: { flex: 1, height: sizes.hairline, backgroundColor: hues.blue.bright },
});
