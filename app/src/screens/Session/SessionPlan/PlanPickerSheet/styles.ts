import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  links: { columnGap: spacing.lg },
  choices: { gap: spacing.list },
  others: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
