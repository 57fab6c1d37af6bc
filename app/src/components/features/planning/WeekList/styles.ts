import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  // The link's touch target reaches into the space around it.
  unfold: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: -spacing.list,
    marginBottom: -spacing.list,
  },
});
