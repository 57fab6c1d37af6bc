import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  links: { rowGap: 0 },
  choices: { gap: spacing.list },
  others: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
