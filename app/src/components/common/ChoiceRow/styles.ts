import { StyleSheet } from 'react-native';
import { colors, hues, radii, sizes } from '@/theme';

export const styles = StyleSheet.create({
  tick: {
    width: sizes.toggle.thumb,
    height: sizes.toggle.thumb,
    margin: sizes.hairline,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: sizes.outline,
    borderColor: colors.control,
  },
  square: { borderRadius: radii.xs },
  checked: { backgroundColor: hues.blue.fill, borderColor: hues.blue.fill },
  fixed: { backgroundColor: colors.control },
});
