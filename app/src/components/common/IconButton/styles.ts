import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  count: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs },
});
