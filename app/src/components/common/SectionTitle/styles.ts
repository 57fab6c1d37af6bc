import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs },
  title: { maxWidth: '100%' },
  texts: { columnGap: spacing.sm, rowGap: spacing.xxs },
  // The link's touch target reaches into the gaps, so that it does not make the row taller.
  action: { marginVertical: -spacing.list },
});
