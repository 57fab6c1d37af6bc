import { StyleSheet } from 'react-native';
import { colors, hues, radii, sizes } from '@/theme';

const { width, height, thumb } = sizes.toggle;

export const travel = width - height;

export const styles = StyleSheet.create({
  track: {
    width,
    height,
    padding: (height - thumb) / 2,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  on: { backgroundColor: hues.green.fill },
  disabled: { opacity: 0.45 },
  thumb: {
    width: thumb,
    height: thumb,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
