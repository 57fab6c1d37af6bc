import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '@/theme';

export const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: sizes.qrCode,
    height: sizes.qrCode,
    borderWidth: sizes.hairline,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
});
