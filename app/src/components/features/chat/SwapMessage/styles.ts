import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  options: { position: 'absolute', top: spacing.list, right: spacing.xs },
  clearOfOptions: { paddingRight: spacing.lg },
});
