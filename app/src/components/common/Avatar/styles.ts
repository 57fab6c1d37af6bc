import { StyleSheet } from 'react-native';
import { radii, sizes } from '@/theme';

export const styles = StyleSheet.create({
  large: {
    width: sizes.circle.lg,
    height: sizes.circle.lg,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
