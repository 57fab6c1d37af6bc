import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  underTitle: { paddingLeft: sizes.circle.sm + spacing.list },
});
