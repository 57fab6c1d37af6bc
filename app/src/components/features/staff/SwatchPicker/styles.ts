import { StyleSheet } from 'react-native';
import { radii, sizes } from '@/theme';

const circle = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.round,
} as const;

export const styles = StyleSheet.create({
  ring: {
    ...circle,
    width: sizes.touch,
    height: sizes.touch,
    borderWidth: sizes.hairline,
    borderColor: 'transparent',
  },
  dot: { ...circle, width: sizes.circle.md, height: sizes.circle.md },
});
