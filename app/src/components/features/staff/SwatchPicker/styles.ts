import { StyleSheet } from 'react-native';
import { radii, sizes } from '@/theme';

export const styles = StyleSheet.create({
  ring: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: sizes.hairline,
    borderColor: 'transparent',
  },
});
